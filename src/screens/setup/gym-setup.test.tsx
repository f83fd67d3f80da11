import { screen } from '@testing-library/react-native';
import { installBackButton } from '../../../test/back-button';
import {
  buildBelt,
  buildGym,
  buildStudent,
  TEST_BELT_ID,
} from '../../../test/builders';
import {
  createGymServer,
  installFakeClock,
  listRequests,
} from '../../../test/kiosk-fixture';
import { renderApp } from '../../../test/render-app';
import { buildErrorReply } from '../../../test/server';
import {
  chooseOption,
  createServerWithPin,
  fillField,
  openStaffTab,
  pressButton,
  submitSignIn,
} from '../../../test/staff-actions';

installFakeClock();

async function renderFirstSetup(deviceTimeZone = 'America/Chicago') {
  const server = createGymServer({
    gym: buildGym({ name: 'New gym', timeZone: 'UTC' }),
    belts: [],
    slots: [],
    students: [],
  });
  const localization = {
    getLanguageTags: () => ['en-GB'],
    getTimeZone: () => deviceTimeZone,
    uses24HourClock: () => true,
  };
  await renderApp({
    server,
    isSignedIn: false,
    adapterOverrides: { localization },
  });
  await submitSignIn();
  return server;
}

/** The gym has White and Blue, and each student holds White. */
async function renderGymAndBelts(students = [buildStudent()]) {
  const belts = [
    buildBelt({ id: TEST_BELT_ID }),
    buildBelt({ name: 'Blue', order: 1 }),
  ];
  const server = createServerWithPin({ belts, students });
  await renderApp({ server });
  await openStaffTab('Settings');
  await pressButton(/^Gym and belts/);
  return server;
}

async function fillGymDetails(pin = '2468', confirmation = pin) {
  await fillField('Gym name', 'Harbour Dojo');
  await fillField('Staff PIN', pin);
  await fillField('Repeat the PIN', confirmation);
}

describe('the first setup', () => {
  it("preselects the device's time zone", async () => {
    await renderFirstSetup('America/Chicago');

    expect(screen.getByLabelText('Time zone, Chicago')).toBeOnTheScreen();
  });

  it("keeps the gym's time zone when the device's is unknown", async () => {
    await renderFirstSetup('GMT+05:30');

    expect(screen.getByLabelText('Time zone, UTC')).toBeOnTheScreen();
  });

  it.each([
    ['123', '123', 'Use 4 to 6 digits'],
    ['1234567', '1234567', 'Use 4 to 6 digits'],
    ['2468', '2469', "The two PINs don't match"],
  ])(
    'refuses the PIN %s repeated as %s',
    async (pin, confirmation, expectedMessage) => {
      const server = await renderFirstSetup();
      await fillGymDetails(pin, confirmation);

      await pressButton('Save and continue');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(listRequests(server, '/setup')).toEqual([]);
    },
  );

  it('refuses an empty ladder', async () => {
    await renderFirstSetup();
    await fillGymDetails();
    await chooseOption('Blank');

    await pressButton('Save and continue');

    expect(screen.getByText('Add at least one belt')).toBeOnTheScreen();
  });

  it('keeps the input when the server is unreachable', async () => {
    const server = await renderFirstSetup();
    await fillGymDetails();
    server.switches.isOffline = true;

    await pressButton('Save and continue');

    expect(screen.getByText(/^Can't reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Gym name')).toHaveDisplayValue(
      'Harbour Dojo',
    );
  });

  it('asks before a starting ladder replaces edited belts', async () => {
    await renderFirstSetup();
    await pressButton('Reorder');
    await pressButton('Move Blue up');

    await chooseOption('Judo');

    expect(screen.getByText('Replace your belts?')).toBeOnTheScreen();
  });

  it('lets the owner sign out', async () => {
    await renderFirstSetup();

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });
});

describe('a gym that has been saved', () => {
  it('is prefilled, with no PIN fields, when its owner signs in before it has a schedule', async () => {
    await renderApp({
      server: createServerWithPin({ slots: [] }),
      isSignedIn: false,
    });

    await submitSignIn();

    expect(screen.getByLabelText('Gym name')).toHaveDisplayValue(
      'Riverside Jiu-Jitsu',
    );
    expect(screen.queryByLabelText('Repeat the PIN')).toBeNull();
  });

  it('offers no starting ladder once students hold its belts', async () => {
    await renderGymAndBelts();

    expect(screen.getByText('Belts')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Judo' })).toBeNull();
  });

  it("asks before Android's back button discards a change", async () => {
    const pressBack = installBackButton();
    await renderGymAndBelts();
    await fillField('Gym name', 'Harbour Dojo');

    await pressBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows a belt from another device after a refused save', async () => {
    const server = await renderGymAndBelts();
    server.updateGym(record => {
      record.belts.push(buildBelt({ name: 'Purple', order: 2 }));
    });
    server.registerRoute('PUT', '/gyms/{gymId}/setup', () =>
      buildErrorReply(409, 'ladder_changed'),
    );

    await pressButton('Save');
    expect(screen.getByText(/changed on another device/)).toBeOnTheScreen();
    await pressButton('Back');
    await pressButton(/^Gym and belts/);

    expect(screen.getByText(/^Purple/)).toBeOnTheScreen();
  });

  it('goes back without a question when nothing changed', async () => {
    await renderGymAndBelts();

    await pressButton('Back');

    expect(screen.queryByLabelText('Gym name')).toBeNull();
  });
});

describe('a belt', () => {
  it('cannot be deleted while students hold it, inactive ones included', async () => {
    await renderGymAndBelts([buildStudent(), buildStudent({ active: false })]);
    await pressButton(/^White/);

    await pressButton('Delete belt');

    expect(screen.getByText(/^2 students hold it/)).toBeOnTheScreen();
  });

  it('cannot have fewer stripes than a holder', async () => {
    await renderGymAndBelts([
      buildStudent({ stripes: 2 }),
      buildStudent({ stripes: 3 }),
    ]);
    await pressButton(/^White/);

    await chooseOption('2');
    await pressButton('Done');

    expect(screen.getByText(/^1 student has more stripes/)).toBeOnTheScreen();
  });

  it('gets a promotion count when it loses its stripes', async () => {
    await renderGymAndBelts();
    await pressButton(/^Blue/);

    await chooseOption('0');
    await pressButton('Done');

    expect(screen.getByText('30 classes to promotion')).toBeOnTheScreen();
  });

  it("cannot take another belt's name", async () => {
    await renderGymAndBelts();
    await pressButton('Add belt');

    await fillField('Belt name', ' blue ');
    await pressButton('Done');

    expect(
      screen.getByText('Another belt already has this name'),
    ).toBeOnTheScreen();
  });

  it('refuses a custom colour that is not a hex code', async () => {
    await renderGymAndBelts();
    await pressButton(/^Blue/);
    await chooseOption('Custom colour');

    await fillField('Colour code', 'teal');
    await pressButton('Done');

    expect(screen.getByText(/^Enter a hex code/)).toBeOnTheScreen();
  });
});

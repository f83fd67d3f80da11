import { screen } from '@testing-library/react-native';
import { checkIn, tapElement } from '../../../test/kiosk-actions';
import { ERIN, installFakeClock } from '../../../test/kiosk-fixture';
import {
  advanceAppTime,
  launchApp,
  PHONE_WINDOW,
  renderApp,
} from '../../../test/render-app';
import { buildErrorReply } from '../../../test/server';
import {
  chooseOption,
  createServerWithPin,
  fillField,
  openStaffTab,
  pressButton,
  STAFF_PIN,
  submitSignIn,
} from '../../../test/staff-actions';
import { ACTIVE_REFRESH_INTERVAL_MS } from '../../constants/sync';

installFakeClock();

async function renderSettings(server = createServerWithPin()) {
  const app = await renderApp({ server, window: PHONE_WINDOW });
  await openStaffTab('Settings');
  return app;
}

it("hides the owner's settings from an instructor", async () => {
  await renderSettings(createServerWithPin({ role: 'instructor' }));

  expect(screen.getByText('Single-app lock')).toBeOnTheScreen();
  expect(
    screen.queryAllByText(/^(Gym and belts|Staff PIN|Instructors|Devices)$/),
  ).toEqual([]);
});

it("closes an owner's section when an instructor signs in again", async () => {
  const { server } = await renderSettings();
  const instructor = server.addAccount({
    email: 'instructor@example.com',
    password: 'an instructor password',
    rolesByGymId: { [server.gymId]: 'instructor' },
  });
  await pressButton('Instructors');
  server.expireSessions();
  await advanceAppTime(ACTIVE_REFRESH_INTERVAL_MS);
  await tapElement(screen.getByRole('tab', { name: 'Schedule' }));
  await pressButton('Sign in');
  await submitSignIn(instructor);

  await tapElement(screen.getByRole('tab', { name: 'Settings' }));

  expect(screen.queryByText('Instructors')).toBeNull();
});

it('keeps the theme across a restart', async () => {
  const { adapters } = await renderSettings();
  await pressButton(/^Theme/);
  await chooseOption('Light');
  await advanceAppTime(100);

  screen.unmount();
  await launchApp(adapters);
  await openStaffTab('Settings');

  expect(screen.getByRole('button', { name: 'Theme' })).toHaveTextContent(
    /Light/,
  );
});

it('selects a language', async () => {
  await renderSettings();
  await pressButton(/^Language/);

  await chooseOption('Español');

  expect(screen.getByRole('radio', { name: 'Español' })).toBeChecked();
});

it('shows a single-app lock that starts while the page is open', async () => {
  const { adapters } = await renderSettings();
  await pressButton(/^Single-app lock/);

  adapters.singleAppLock.state = 'locked';
  await advanceAppTime(1000);

  expect(screen.getByText("Students can't leave BowIn.")).toBeOnTheScreen();
});

it('refuses a new password that is repeated differently', async () => {
  await renderSettings();
  await pressButton(/^Account/);
  await pressButton('Change password');
  await fillField('Current password', 'correct horse battery');
  await fillField('New password', 'first long password');
  await fillField('Repeat the new password', 'second long password');

  await pressButton('Save password');

  expect(screen.getByText("The two passwords don't match")).toBeOnTheScreen();
});

it('keeps the typed device name when the server is unreachable', async () => {
  const { server } = await renderSettings();
  await pressButton(/^Device name/);
  await fillField('Device name', 'Mat side');
  server.switches.isOffline = true;

  await pressButton('Save');

  expect(screen.getByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Mat side')).toBeOnTheScreen();
});

describe('sign-out', () => {
  async function submitSignOut(pin: string) {
    await renderSettings();
    await pressButton('Sign out');
    await fillField('Staff PIN', pin);
    await pressButton('Sign out');
  }

  it('is refused for a wrong PIN', async () => {
    await submitSignOut('9999');

    expect(screen.getByText('Wrong PIN')).toBeOnTheScreen();
  });

  it('leads to the sign-in screen', async () => {
    await submitSignOut(STAFF_PIN);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('sync status', () => {
  async function openSyncSection() {
    await openStaffTab('Settings');
    await pressButton(/^Sync/);
  }

  async function renderRefusedCheckIn() {
    const { server } = await renderApp({ server: createServerWithPin() });
    server.switches.interceptRequest = request =>
      request.path === '/checkins'
        ? buildErrorReply(404, 'not_found')
        : undefined;
    await checkIn(ERIN);
    await openSyncSection();
  }

  it('gives both times when the device clock is wrong', async () => {
    const server = createServerWithPin();
    server.clock.offsetMs = 10 * 60_000;
    await renderApp({ server });

    await openSyncSection();

    expect(screen.getByText(/2027, 17:50.*2027, 18:00/)).toBeOnTheScreen();
  });

  it('reports an unreadable queue entry', async () => {
    const { server, adapters } = await renderApp({
      server: createServerWithPin(),
    });
    server.switches.isOffline = true;
    await checkIn(ERIN);
    screen.unmount();
    const { queue } = adapters.storage;
    queue.set(queue.writtenKeys.at(-1)!, '{"version":');
    await launchApp(adapters);

    await openSyncSection();

    expect(
      screen.getByText(/1 saved check-in can't be read/),
    ).toBeOnTheScreen();
  });

  it('says so when a retry is refused again', async () => {
    await renderRefusedCheckIn();

    await pressButton('Try again');

    expect(screen.getByText('The server refused it again')).toBeOnTheScreen();
  });

  it('dismisses a refused check-in after a confirmation', async () => {
    await renderRefusedCheckIn();
    await pressButton('Dismiss');
    expect(
      screen.getByText('Dismiss the check-in for Erin Walsh?'),
    ).toBeOnTheScreen();

    await pressButton('Dismiss');

    expect(screen.queryByText('Check-in for Erin Walsh')).not.toBeOnTheScreen();
  });
});

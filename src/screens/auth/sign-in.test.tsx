import { screen } from '@testing-library/react-native';
import { buildGym, createTestId } from '../../../test/builders';
import { checkIn, listTileNames } from '../../../test/kiosk-actions';
import {
  createGymServer,
  ERIN,
  installFakeClock,
  listRequests,
  MAYA,
} from '../../../test/kiosk-fixture';
import { renderApp } from '../../../test/render-app';
import { buildErrorReply, TEST_CREDENTIALS } from '../../../test/server';
import {
  createServerWithPin,
  isKioskShown,
  isStaffAreaOpen,
  openPinPad,
  openStaffArea,
  pressButton,
  submitSignIn,
} from '../../../test/staff-actions';

installFakeClock();

function renderSignIn(server = createServerWithPin()) {
  return renderApp({ server, isSignedIn: false });
}

describe('sign-in', () => {
  it('hides the splash screen', async () => {
    const { adapters } = await renderSignIn();

    expect(adapters.splashScreen.isHidden).toBe(true);
  });

  it('sends nothing while a field is invalid', async () => {
    const { server } = await renderSignIn();

    await submitSignIn({ email: 'coach', password: 'secret' });

    expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
    expect(listRequests(server, '/auth/login')).toEqual([]);
  });

  it('says so when the password is wrong', async () => {
    await renderSignIn();

    await submitSignIn({ ...TEST_CREDENTIALS, password: 'wrong' });

    expect(screen.getByText('Wrong email or password')).toBeOnTheScreen();
  });

  it('says so when the account has no gym', async () => {
    const { server } = await renderSignIn();
    server.account.rolesByGymId = {};

    await submitSignIn();

    expect(screen.getByText('No gym linked to this account')).toBeOnTheScreen();
  });

  it('says so when the server is unreachable', async () => {
    const { server } = await renderSignIn();
    server.switches.isOffline = true;

    await submitSignIn();

    expect(screen.getByText(/Can't reach the server/)).toBeOnTheScreen();
  });

  it('says so after too many attempts', async () => {
    const { server } = await renderSignIn();
    server.switches.interceptRequest = () =>
      buildErrorReply(429, 'rate_limited');

    await submitSignIn();

    expect(screen.getByText(/Too many attempts/)).toBeOnTheScreen();
  });

  it('opens the gym that is picked', async () => {
    const { server } = await renderSignIn();
    const gym = buildGym({ id: createTestId(), name: 'Hilltop Judo' });
    server.addGym({ gym, students: [MAYA], slots: server.record.slots });
    server.account.rolesByGymId[gym.id] = 'instructor';
    await submitSignIn();

    await pressButton(/Hilltop Judo/);

    expect(listTileNames()).toEqual(['Maya Chen']);
  });
});

describe('the first screen after sign-in', () => {
  it('is Kiosk Home when the gym has a schedule', async () => {
    await renderSignIn();

    await submitSignIn();

    expect(isKioskShown()).toBe(true);
  });

  it('is Gym Setup for an owner with no schedule', async () => {
    await renderSignIn(createServerWithPin({ slots: [] }));

    await submitSignIn();

    expect(screen.getByText('Gym Setup')).toBeOnTheScreen();
  });

  it('is Schedule for an instructor with no schedule', async () => {
    await renderSignIn(createServerWithPin({ slots: [], role: 'instructor' }));

    await submitSignIn();

    expect(screen.getByText('No classes yet')).toBeOnTheScreen();
  });

  it('is the locked kiosk when the first snapshot fails', async () => {
    const { server } = await renderSignIn();
    server.switches.losesReply = request => request.path.endsWith('/snapshot');

    await submitSignIn();

    expect(isKioskShown()).toBe(true);
  });
});

describe('a gym with no PIN', () => {
  it('stays locked for a wrong password', async () => {
    await renderApp({ server: createGymServer() });
    await openPinPad();

    await submitSignIn({ ...TEST_CREDENTIALS, password: 'wrong' });

    expect(screen.getByText('Staff only')).toBeOnTheScreen();
  });

  it("opens Gym Setup for the owner's password", async () => {
    await renderApp({ server: createGymServer() });
    await openPinPad();

    await submitSignIn();

    expect(screen.getByText('Gym Setup')).toBeOnTheScreen();
  });
});

describe('an ended session', () => {
  async function openStaffAreaWithEndedSession() {
    const { server } = await renderApp({ server: createServerWithPin() });
    server.expireSessions();
    await checkIn(ERIN);
    await openStaffArea();
    return server;
  }

  it('sends the queue after signing in again', async () => {
    const server = await openStaffAreaWithEndedSession();

    await submitSignIn();

    expect(server.listActiveCheckIns()).toHaveLength(1);
  });

  it('lets staff postpone signing in', async () => {
    await openStaffAreaWithEndedSession();

    await pressButton('Not now');

    expect(isStaffAreaOpen()).toBe(true);
  });

  it("refuses another gym's account", async () => {
    const server = await openStaffAreaWithEndedSession();
    const credentials = { email: 'sam@example.com', password: 'other secret' };
    server.addAccount({ ...credentials, rolesByGymId: {} });

    await submitSignIn(credentials);

    expect(screen.getByText(/isn't on the staff of/)).toBeOnTheScreen();
  });
});

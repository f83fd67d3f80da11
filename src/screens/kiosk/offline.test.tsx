import { act, screen } from '@testing-library/react-native';
import { createTestAdapters } from '../../../test/adapters';
import { storeSession } from '../../../test/device';
import { checkIn, isTicked, tapTile } from '../../../test/kiosk-actions';
import {
  createGymServer,
  ERIN,
  installFakeClock,
  JOAO,
  MAYA,
  SESSION_ID,
  startKiosk,
} from '../../../test/kiosk-fixture';
import { advanceAppTime, launchApp, renderApp } from '../../../test/render-app';
import { DAY_MS } from '../../constants/time';

installFakeClock();

async function renderOfflineApp() {
  const app = await renderApp();
  app.server.switches.isOffline = true;
  return app;
}

describe('without a connection', () => {
  it('confirms at once, with the syncing note', async () => {
    await renderOfflineApp();

    await tapTile(ERIN);

    expect(
      screen.getByText('Checked in · Adults BJJ 18:00 (syncing)'),
    ).toBeOnTheScreen();
    expect(screen.getByText('2 classes to your next stripe')).toBeOnTheScreen();
  });

  it('shows 3 pending, and sends all three within a minute of the network returning', async () => {
    const { server } = await renderOfflineApp();
    await checkIn(ERIN, JOAO, MAYA);
    await advanceAppTime(20 * 60_000);
    expect(screen.getByText('3 pending')).toBeOnTheScreen();

    server.switches.isOffline = false;
    await advanceAppTime(60_000);

    expect(screen.queryByText(/pending/)).toBeNull();
    expect(server.listActiveCheckIns()).toHaveLength(3);
  });

  it('keeps the ticks and the pending count across a restart', async () => {
    const { adapters } = await renderOfflineApp();
    await checkIn(ERIN, JOAO, MAYA);

    screen.unmount();
    await launchApp(adapters);

    expect([ERIN, JOAO, MAYA].map(isTicked)).toEqual([true, true, true]);
    expect(screen.getByText('3 pending')).toBeOnTheScreen();
  });

  it('asks to reconnect after 7 days and still takes a check-in', async () => {
    const { adapters } = await renderOfflineApp();
    screen.unmount();
    jest.setSystemTime(Date.now() + 7 * DAY_MS + 60_000);
    await launchApp(adapters);

    await checkIn(ERIN);

    expect(
      screen.getByText('Reconnect to refresh the student list'),
    ).toBeOnTheScreen();
    expect(isTicked(ERIN)).toBe(true);
  });

  it('ends with one check-in when another offline device took the same student', async () => {
    const { server } = await renderOfflineApp();
    const otherKiosk = await act(() => startKiosk(server));
    otherKiosk.network.isOffline = true;
    otherKiosk.checkIn(ERIN);
    await checkIn(ERIN);

    server.switches.isOffline = false;
    otherKiosk.network.isOffline = false;
    await advanceAppTime(60_000);
    await tapTile(ERIN);

    expect(server.listActiveCheckIns()).toHaveLength(1);
    expect(screen.getByText('8 of 10 classes')).toBeOnTheScreen();
  });

  it('offers to try again when there is no cached student list', async () => {
    const server = createGymServer();
    const adapters = createTestAdapters({
      httpAdapter: server.createHttpAdapter(),
    });
    await storeSession(adapters);
    adapters.storage.cache.values.clear();
    server.switches.isOffline = true;

    await launchApp(adapters);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('with a connection', () => {
  it('adds the syncing note only when the reply takes more than 1.5 s', async () => {
    const { server } = await renderApp();
    server.switches.latencyMs = 4000;
    await tapTile(ERIN);

    await advanceAppTime(1499);
    expect(screen.queryByText(/syncing/)).toBeNull();
    await advanceAppTime(1);
    expect(screen.getByText(/syncing/)).toBeOnTheScreen();
  });

  it('shows a tick from another kiosk', async () => {
    const { server } = await renderApp();

    server.addCheckIn({ studentId: MAYA.id, sessionId: SESSION_ID });
    await advanceAppTime(30_000);

    expect(isTicked(MAYA)).toBe(true);
  });

  it('asks staff to sign in again and keeps checking students in', async () => {
    const { server } = await renderApp();
    server.expireSessions();

    await checkIn(ERIN, JOAO);

    expect(
      screen.getByText(/please sign this device in again/),
    ).toBeOnTheScreen();
    expect(screen.getByText('2 pending')).toBeOnTheScreen();
  });

  it("tells staff when the device's clock is more than 2 min off", async () => {
    const { server } = await renderApp();

    server.clock.offsetMs = 3 * 60_000;
    await advanceAppTime(30_000);

    expect(screen.getByText(/clock is wrong/)).toBeOnTheScreen();
  });
});

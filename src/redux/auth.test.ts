import { createTestAdapters } from '../../test/adapters';
import { buildGym, createTestId, TEST_GYM_ID } from '../../test/builders';
import { signInDevice, startDevice } from '../../test/device';
import {
  advanceTime,
  createGymServer,
  ERIN,
  installFakeClock,
  listRequests,
  startKiosk,
} from '../../test/kiosk-fixture';
import { buildErrorReply, TEST_CREDENTIALS } from '../../test/server';
import {
  requestSync,
  signIn,
  signOut,
  unlockStaffArea,
  updatePreferences,
} from './actions';
import {
  selectAccount,
  selectAuthStatus,
  selectHasSnapshot,
  selectIsOwner,
  selectIsStaffUnlocked,
  selectPreferences,
  selectSyncStatus,
} from './selectors';

installFakeClock();

async function startSignedOutDevice() {
  const server = createGymServer();
  const adapters = createTestAdapters({
    httpAdapter: server.createHttpAdapter(),
  });
  return { ...(await startDevice(adapters)), server, adapters };
}

describe('the first launch', () => {
  it('is signed out', async () => {
    const device = await startSignedOutDevice();

    expect(selectAuthStatus(device.getState())).toBe('signedOut');
  });

  it('clears tokens that an earlier installation left behind', async () => {
    const adapters = createTestAdapters();
    adapters.secureStore.secret = '{"accessToken":"a","refreshToken":"r"}';

    await startDevice(adapters);
    await advanceTime();

    expect(adapters.secureStore.secret).toBeNull();
  });
});

describe('signing in', () => {
  it("gives the account's gyms", async () => {
    const device = await startSignedOutDevice();

    expect(await device.dispatch(signIn(TEST_CREDENTIALS))).toEqual([
      { id: TEST_GYM_ID, name: 'Riverside Jiu-Jitsu', role: 'owner' },
    ]);
  });

  it('rejects a wrong password with only a status and a code', async () => {
    const device = await startSignedOutDevice();

    await expect(
      device.dispatch(signIn({ ...TEST_CREDENTIALS, password: 'wrong' })),
    ).rejects.toEqual({
      kind: 'refused',
      status: 401,
      code: 'invalid_credentials',
    });
  });

  it.each(['isOffline', 'hasCaptivePortal'] as const)(
    'rejects as unreachable with %s',
    async name => {
      const device = await startSignedOutDevice();
      device.server.switches[name] = true;

      await expect(device.dispatch(signIn(TEST_CREDENTIALS))).rejects.toEqual({
        kind: 'unreachable',
      });
    },
  );

  it('has the account and the snapshot once the gym is selected', async () => {
    const device = await startSignedOutDevice();

    await signInDevice(device);

    expect(selectAccount(device.getState())).toMatchObject({
      gymId: TEST_GYM_ID,
      user: { email: TEST_CREDENTIALS.email },
    });
    expect(selectIsOwner(device.getState())).toBe(true);
    expect(selectHasSnapshot(device.getState())).toBe(true);
  });

  it('registers the device under its name', async () => {
    const device = await startSignedOutDevice();
    device.dispatch(updatePreferences({ deviceName: 'Door' }));

    await signInDevice(device);

    expect(device.server.record.deviceNamesById).toEqual({
      'test-device': 'Door',
    });
  });

  it('adopts the name that the gym already knows the device by', async () => {
    const device = await startSignedOutDevice();
    device.server.record.deviceNamesById['test-device'] = 'Mat 2';

    await signInDevice(device);

    expect(selectPreferences(device.getState()).deviceName).toBe('Mat 2');
  });

  it('reports a failed first snapshot until a later one succeeds', async () => {
    const device = await startSignedOutDevice();
    device.server.switches.interceptRequest = request =>
      request.method === 'GET'
        ? buildErrorReply(500, 'internal_error')
        : undefined;
    await signInDevice(device);
    expect(selectSyncStatus(device.getState()).hasFirstSnapshotFailed).toBe(
      true,
    );

    device.server.switches.interceptRequest = null;
    await advanceTime(30_000);

    expect(selectSyncStatus(device.getState()).hasFirstSnapshotFailed).toBe(
      false,
    );
  });
});

describe('a restart', () => {
  it('locks the staff area', async () => {
    const kiosk = await startKiosk();
    kiosk.dispatch(unlockStaffArea());
    await advanceTime(10);

    await kiosk.restart();

    expect(selectIsStaffUnlocked(kiosk.getState())).toBe(false);
  });

  it('keeps the preferences', async () => {
    const kiosk = await startKiosk();
    kiosk.dispatch(updatePreferences({ theme: 'light', language: 'pt-BR' }));
    await advanceTime(10);

    await kiosk.restart();

    expect(selectPreferences(kiosk.getState())).toEqual({
      theme: 'light',
      language: 'pt-BR',
      deviceName: null,
    });
  });
});

describe('signing out', () => {
  async function signOutWithUnsentCheckIn() {
    const kiosk = await startKiosk();
    kiosk.network.isOffline = true;
    kiosk.checkIn(ERIN);
    await kiosk.dispatch(signOut());
    kiosk.network.isOffline = false;
    return kiosk;
  }

  it('sends the queue first', async () => {
    const kiosk = await startKiosk();
    kiosk.network.isOffline = true;
    kiosk.checkIn(ERIN);
    await advanceTime();
    kiosk.network.isOffline = false;

    await kiosk.dispatch(signOut());

    expect(kiosk.server.listActiveCheckIns()).toHaveLength(1);
  });

  it('ends the session on the device and on the server', async () => {
    const kiosk = await startKiosk();

    await kiosk.dispatch(signOut());

    expect(kiosk.adapters.secureStore.secret).toBeNull();
    expect(kiosk.server.getSessionCount()).toBe(0);
  });

  it('locks the staff area', async () => {
    const kiosk = await startKiosk();
    kiosk.dispatch(unlockStaffArea());

    await kiosk.dispatch(signOut());

    expect(selectIsStaffUnlocked(kiosk.getState())).toBe(false);
  });

  it('clears the stored cache', async () => {
    const kiosk = await startKiosk();

    await kiosk.dispatch(signOut());

    expect(
      [...kiosk.adapters.storage.cache.values.values()].join(),
    ).not.toContain('Erin');
  });

  it('discards a snapshot that arrives afterwards', async () => {
    const kiosk = await startKiosk();
    kiosk.server.updateGym(() => {});
    kiosk.network.latencyMs = 5000;
    void kiosk.dispatch(requestSync());
    await advanceTime();
    kiosk.network.latencyMs = 0;

    await kiosk.dispatch(signOut());
    await advanceTime(5000);

    expect(selectHasSnapshot(kiosk.getState())).toBe(false);
  });

  it('keeps an unsent check-in for the next sign-in to its gym', async () => {
    const kiosk = await signOutWithUnsentCheckIn();
    await kiosk.restart();

    await signInDevice(kiosk);
    await advanceTime();

    expect(kiosk.server.listActiveCheckIns()).toMatchObject([
      { studentId: ERIN.id },
    ]);
  });

  it('does not send that check-in under another gym', async () => {
    const kiosk = await signOutWithUnsentCheckIn();
    const gymId = createTestId();
    kiosk.server.addGym({ gym: buildGym({ id: gymId }) });
    kiosk.server.account.rolesByGymId[gymId] = 'owner';

    await signInDevice(kiosk, { gymId });
    await advanceTime(60_000);

    expect(listRequests(kiosk.server, '/checkins')).toEqual([]);
    expect(kiosk.getSyncStatus().pendingOperationCount).toBe(0);
  });
});

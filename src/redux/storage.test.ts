import { createTestAdapters } from '../../test/adapters';
import { startDevice } from '../../test/device';
import storedFormat from '../../test/fixtures/device-storage-v1.json';
import {
  advanceTime,
  captureWarnings,
  ERIN,
  installFakeClock,
  JOAO,
  listRequests,
  MAYA,
  startKiosk,
} from '../../test/kiosk-fixture';
import { requestSync, signOut, undoCheckIn } from './actions';
import {
  selectAccount,
  selectActiveRoster,
  selectHasSnapshot,
  selectIsCheckedIn,
  selectPreferences,
  selectSetAsideOperations,
  selectSyncStatus,
  selectUnreadableEntryCount,
} from './selectors';

installFakeClock();

describe('after a restart', () => {
  async function restartAfterThreeOfflineTaps() {
    const kiosk = await startKiosk();
    kiosk.network.isOffline = true;
    [ERIN, JOAO, MAYA].forEach(student => kiosk.checkIn(student));
    await kiosk.restart();
    return kiosk;
  }

  it('three offline taps are ticked and pending', async () => {
    const kiosk = await restartAfterThreeOfflineTaps();

    expect(
      [ERIN, JOAO, MAYA].map(student => kiosk.isCheckedIn(student)),
    ).toEqual([true, true, true]);
    expect(kiosk.getSyncStatus().pendingOperationCount).toBe(3);
  });

  it('three offline taps become three rows', async () => {
    const kiosk = await restartAfterThreeOfflineTaps();

    kiosk.network.isOffline = false;
    await kiosk.dispatch(requestSync());

    expect(kiosk.server.listActiveCheckIns()).toHaveLength(3);
  });

  it('an acknowledged check-in that the cache lacks keeps its tick and is not sent again', async () => {
    const kiosk = await startKiosk();
    kiosk.checkIn(ERIN);
    await advanceTime();
    kiosk.network.losesReply = () => true;

    await kiosk.restart();

    expect(kiosk.isCheckedIn(ERIN)).toBe(true);
    expect(listRequests(kiosk.server, '/checkins')).toHaveLength(1);
  });

  it('an undo follows its check-in whatever the order of the stored keys', async () => {
    const kiosk = await startKiosk();
    kiosk.network.isOffline = true;
    kiosk.dispatch(undoCheckIn(kiosk.checkIn(ERIN).checkInId));
    await advanceTime();
    const { queue } = kiosk.adapters.storage;
    queue.values = new Map([...queue.values].reverse());

    kiosk.network.isOffline = false;
    await kiosk.restart();

    expect(kiosk.server.record.checkIns).toMatchObject([{ status: 'undone' }]);
  });
});

describe.each([
  ['truncated', '{"version":1,"operation":{"opId"'],
  ['from a later format', '{"version":2,"operation":{}}'],
])('a queue entry that is %s', (_title, json) => {
  async function restartWithEntry() {
    const kiosk = await startKiosk();
    kiosk.network.isOffline = true;
    kiosk.adapters.storage.queue.set('operation:unreadable', json);
    kiosk.checkIn(ERIN);
    await advanceTime();
    kiosk.network.isOffline = false;
    await kiosk.restart();
    return kiosk;
  }

  it('is reported and kept', async () => {
    const kiosk = await restartWithEntry();

    expect(selectUnreadableEntryCount(kiosk.getState())).toBe(1);
    expect(kiosk.adapters.storage.queue.getString('operation:unreadable')).toBe(
      json,
    );
  });

  it('does not stop the other entries', async () => {
    const kiosk = await restartWithEntry();

    expect(kiosk.server.listActiveCheckIns()).toHaveLength(1);
  });
});

describe.each([
  ['truncated', '{"snapshot":"{\\"revision'],
  [
    'not a snapshot',
    JSON.stringify({ snapshot: '{}', _persist: '{"version":1}' }),
  ],
  [
    'from a later format',
    JSON.stringify({ snapshot: 'null', _persist: '{"version":2}' }),
  ],
])('a cache that is %s', (_title, json) => {
  async function restartWithCache() {
    const warnings = captureWarnings();
    const kiosk = await startKiosk();
    kiosk.adapters.storage.cache.set('persist:cache', json);
    await kiosk.restart();
    return { kiosk, warnings };
  }

  it('is reported and kept', async () => {
    const { kiosk, warnings } = await restartWithCache();

    expect(warnings).toHaveBeenCalledWith(
      expect.stringContaining('cache is unreadable'),
    );
    expect(kiosk.adapters.storage.cache.getString('unreadable:cache')).toBe(
      json,
    );
  });

  it('is fetched again', async () => {
    const { kiosk } = await restartWithCache();

    expect(selectHasSnapshot(kiosk.getState())).toBe(true);
  });

  it('is deleted at sign-out', async () => {
    const { kiosk } = await restartWithCache();

    await kiosk.dispatch(signOut());

    expect(
      kiosk.adapters.storage.cache.getString('unreadable:cache'),
    ).toBeUndefined();
  });
});

it('sends the queue while the device storage is full', async () => {
  captureWarnings();
  const kiosk = await startKiosk();
  kiosk.checkIn(ERIN);
  kiosk.checkIn(JOAO);

  kiosk.adapters.storage.queue.failsWrites = true;
  await advanceTime();

  expect(kiosk.server.listActiveCheckIns()).toHaveLength(2);
  expect(kiosk.getSyncStatus().pendingOperationCount).toBe(0);
});

// Every later release must open this fixture. Add a new one for a new format; never edit it.
describe('storage in format version 1', () => {
  async function openFixture() {
    const accessTokens: unknown[] = [];
    const adapters = createTestAdapters({
      httpAdapter: async config => {
        accessTokens.push(config.headers.Authorization);
        throw new Error('offline');
      },
    });
    for (const name of ['cache', 'queue', 'device'] as const) {
      adapters.storage[name].values = new Map(
        Object.entries(storedFormat[name]),
      );
    }
    adapters.secureStore.secret = storedFormat.secret;
    const device = await startDevice(adapters);
    await advanceTime();
    return { state: device.getState(), accessTokens };
  }

  it('restores the session', async () => {
    const { state, accessTokens } = await openFixture();

    expect(selectAccount(state)).toMatchObject({
      gymName: 'Riverside Jiu-Jitsu',
      role: 'owner',
      deviceId: 'test-device',
    });
    expect(accessTokens[0]).toBe(
      `Bearer ${JSON.parse(storedFormat.secret).accessToken}`,
    );
  });

  it('restores the preferences', async () => {
    const { state } = await openFixture();

    expect(selectPreferences(state)).toEqual({
      theme: 'light',
      language: 'es',
      deviceName: 'Door',
    });
  });

  it('restores the roster with its ticks', async () => {
    const { state } = await openFixture();

    const ticks = selectActiveRoster(state).map(({ student }) => [
      student.displayName,
      selectIsCheckedIn(state, storedFormat.sessionId, student.id),
    ]);

    expect(ticks).toEqual([
      ['Erin Walsh', true],
      ['João Lima', false],
      ['Maya Chen', true],
    ]);
  });

  it('restores every operation', async () => {
    const { state } = await openFixture();

    expect(selectSyncStatus(state).pendingOperationCount).toBe(2);
    expect(selectSetAsideOperations(state)).toHaveLength(1);
    expect(selectUnreadableEntryCount(state)).toBe(0);
  });
});

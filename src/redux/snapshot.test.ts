import { buildBelt, buildSlot, TEST_NOW_MS } from '../../test/builders';
import {
  advanceTime,
  createGymServer,
  ERIN,
  installFakeClock,
  JOAO,
  listRequests,
  SESSION_ID,
  startKiosk,
  type Kiosk,
} from '../../test/kiosk-fixture';
import { DAY_MS } from '../constants/time';
import { lockStaffArea, requestSync, unlockStaffArea } from './actions';
import {
  selectAccount,
  selectActiveRoster,
  selectBelts,
  selectRoster,
  selectSlots,
} from './selectors';

installFakeClock();

async function countSnapshotRequests(kiosk: Kiosk, durationMs: number) {
  kiosk.server.requests.length = 0;
  await advanceTime(durationMs);
  return listRequests(kiosk.server, '/snapshot').length;
}

function listActiveNames(kiosk: Kiosk) {
  return selectActiveRoster(kiosk.getState()).map(
    entry => entry.student.displayName,
  );
}

describe('the snapshot refreshes', () => {
  it('every 30 s while a window is open', async () => {
    expect(await countSnapshotRequests(await startKiosk(), 240_000)).toBe(8);
  });

  it('every 2 min while no window is open', async () => {
    const kiosk = await startKiosk(createGymServer({ slots: [] }));

    expect(await countSnapshotRequests(kiosk, 240_000)).toBe(2);
  });

  it('every 30 s while an operation is pending', async () => {
    const kiosk = await startKiosk(createGymServer({ slots: [] }));
    kiosk.network.losesReply = request => request.path === '/checkins';

    kiosk.checkIn(ERIN);

    expect(await countSnapshotRequests(kiosk, 240_000)).toBe(8);
  });

  it('on leaving the staff area', async () => {
    const kiosk = await startKiosk();
    kiosk.dispatch(unlockStaffArea());

    kiosk.dispatch(lockStaffArea());

    expect(await countSnapshotRequests(kiosk, 0)).toBe(1);
  });

  it('no more after the runtime stops', async () => {
    const kiosk = await startKiosk();
    kiosk.network.isOffline = true;
    kiosk.checkIn(ERIN);
    await advanceTime(10);

    kiosk.stop();

    expect(jest.getTimerCount()).toBe(0);
    expect(kiosk.adapters.getListenerCount()).toBe(0);
  });
});

describe('a change made elsewhere', () => {
  it('adds a slot to an idle kiosk', async () => {
    const kiosk = await startKiosk(createGymServer({ slots: [] }));
    const slot = buildSlot();

    kiosk.server.updateGym(record => record.slots.push(slot));
    await advanceTime(120_000);

    expect(selectSlots(kiosk.getState())).toEqual([slot]);
  });

  it('ticks a student who checked in on another kiosk', async () => {
    const kiosk = await startKiosk();

    kiosk.server.addCheckIn({ studentId: JOAO.id, sessionId: SESSION_ID });
    await advanceTime(30_000);

    expect(kiosk.isCheckedIn(JOAO)).toBe(true);
  });

  it("removes the tick of this device's check-in when staff remove it", async () => {
    const kiosk = await startKiosk();
    kiosk.checkIn(ERIN);
    await advanceTime();

    kiosk.server.updateGym(record => {
      record.checkIns[0]!.status = 'removed';
    });
    await advanceTime(30_000);

    expect(kiosk.isCheckedIn(ERIN)).toBe(false);
    expect(kiosk.getClassCount(ERIN)).toBe(7);
  });

  it('removes a deactivated student from the active roster only', async () => {
    const kiosk = await startKiosk();

    kiosk.server.updateStudent(JOAO.id, { active: false });
    await kiosk.dispatch(requestSync());

    expect(listActiveNames(kiosk)).toEqual(['Erin Walsh', 'Maya Chen']);
    expect(selectRoster(kiosk.getState())).toHaveLength(3);
  });

  it("renames the account's gym", async () => {
    const kiosk = await startKiosk();

    kiosk.server.updateGym(record => {
      record.gym = { ...record.gym, name: 'Harbor Judo' };
    });
    await kiosk.dispatch(requestSync());

    expect(selectAccount(kiosk.getState())?.gymName).toBe('Harbor Judo');
  });
});

it('orders belts by their order field', async () => {
  const belts = [
    buildBelt({ name: 'Blue', order: 1 }),
    buildBelt({ name: 'White', order: 0 }),
  ];
  const kiosk = await startKiosk(createGymServer({ belts }));

  expect(selectBelts(kiosk.getState()).map(belt => belt.name)).toEqual([
    'White',
    'Blue',
  ]);
});

describe('the stored cache', () => {
  it('is not written for a tap', async () => {
    const kiosk = await startKiosk();
    kiosk.adapters.storage.cache.writtenKeys.length = 0;

    kiosk.checkIn(ERIN);
    await advanceTime(1000);

    expect(kiosk.adapters.storage.cache.writtenKeys).toEqual([]);
  });

  it('is not written for an unchanged snapshot', async () => {
    const kiosk = await startKiosk();
    kiosk.adapters.storage.cache.writtenKeys.length = 0;

    await advanceTime(31_000);

    expect(kiosk.adapters.storage.cache.writtenKeys).toEqual(['persist:sync']);
  });

  it('is not written back after a restart', async () => {
    const kiosk = await startKiosk();
    kiosk.adapters.storage.cache.writtenKeys.length = 0;

    await kiosk.restart();
    await advanceTime(1000);

    expect(kiosk.adapters.storage.cache.writtenKeys).not.toContain(
      'persist:cache',
    );
  });

  it('opens with no network after 8 days, and reports when it was last confirmed', async () => {
    const kiosk = await startKiosk();
    await advanceTime(30_000);
    kiosk.network.isOffline = true;
    jest.setSystemTime(TEST_NOW_MS + 8 * DAY_MS);

    await kiosk.restart();

    expect(listActiveNames(kiosk)).toHaveLength(3);
    expect(kiosk.getSyncStatus().snapshotConfirmedAt).toBe(
      TEST_NOW_MS + 30_000,
    );
  });

  it.each([
    [
      'an HTML page',
      { status: 200, headers: { 'content-type': 'text/html' }, body: '<html>' },
    ],
    ['unrelated JSON', { status: 200, body: { students: [] } }],
  ])('is kept when the reply is %s', async (_title, reply) => {
    const kiosk = await startKiosk();
    kiosk.network.interceptRequest = () => reply;

    await advanceTime(30_000);

    expect(listActiveNames(kiosk)).toHaveLength(3);
    expect(kiosk.getSyncStatus()).toMatchObject({
      snapshotConfirmedAt: TEST_NOW_MS,
      isOffline: true,
    });
  });
});

describe('a snapshot with an older revision', () => {
  it('is ignored when it arrives once', async () => {
    const kiosk = await startKiosk();
    const staleSnapshot = kiosk.server.getSnapshot();
    kiosk.checkIn(ERIN);
    await kiosk.dispatch(requestSync());

    kiosk.network.interceptRequest = () => ({
      status: 200,
      body: staleSnapshot,
    });
    await kiosk.dispatch(requestSync());

    expect(kiosk.isCheckedIn(ERIN)).toBe(true);
  });

  it('is accepted when it persists, as after a database restore', async () => {
    const kiosk = await startKiosk();
    kiosk.server.record.revision = 50;
    await kiosk.dispatch(requestSync());

    Object.assign(kiosk.server.record, { revision: 10, students: [ERIN] });
    await advanceTime(90_000);

    expect(listActiveNames(kiosk)).toEqual(['Erin Walsh']);
  });

  it('makes the device resend the check-ins that the restore lost', async () => {
    const kiosk = await startKiosk();
    kiosk.server.record.revision = 50;
    await kiosk.dispatch(requestSync());
    kiosk.checkIn(ERIN);
    await advanceTime();

    Object.assign(kiosk.server.record, { revision: 10, checkIns: [] });
    await advanceTime(90_000);

    expect(kiosk.server.listActiveCheckIns()).toMatchObject([
      { studentId: ERIN.id },
    ]);
  });

  it('does not hide a new tap whose acknowledgement has an older revision too', async () => {
    const kiosk = await startKiosk();
    kiosk.server.record.revision = 50;
    await kiosk.dispatch(requestSync());
    kiosk.server.record.revision = 10;

    kiosk.checkIn(ERIN);
    await advanceTime();

    expect(kiosk.isCheckedIn(ERIN)).toBe(true);
  });
});

it('refreshes as soon as a retry succeeds', async () => {
  const kiosk = await startKiosk();
  kiosk.network.isOffline = true;
  kiosk.checkIn(ERIN);
  await advanceTime();
  kiosk.server.addCheckIn({ studentId: JOAO.id, sessionId: SESSION_ID });
  kiosk.network.isOffline = false;

  await advanceTime(2000);

  expect(kiosk.isCheckedIn(JOAO)).toBe(true);
});

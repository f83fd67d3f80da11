import { buildSlot, buildStudent, TEST_DATE } from '../../test/builders';
import {
  advanceTime,
  createGymServer,
  ERIN,
  installFakeClock,
  JOAO,
  listRequests,
  MAYA,
  SESSION_ID,
  SLOT,
  startKiosk,
} from '../../test/kiosk-fixture';
import { getSessionId } from '../utils/class-windows';
import { requestSync, undoCheckIn } from './actions';
import {
  selectCheckInCount,
  selectIsCheckInPending,
  selectPendingCheckIns,
} from './selectors';

installFakeClock();

describe('a check-in', () => {
  it('is ticked, counted and stored before any request is sent', async () => {
    const kiosk = await startKiosk();

    const { checkInId } = kiosk.checkIn(ERIN);

    expect(kiosk.isCheckedIn(ERIN)).toBe(true);
    expect(kiosk.getClassCount(ERIN)).toBe(8);
    expect([...kiosk.adapters.storage.queue.values.values()].join()).toContain(
      checkInId,
    );
    expect(listRequests(kiosk.server, '/checkins')).toEqual([]);
  });

  it('reaches the server under the id that the device made', async () => {
    const kiosk = await startKiosk();

    const { checkInId, createdAt } = kiosk.checkIn(ERIN);
    await advanceTime();

    expect(kiosk.server.listActiveCheckIns()).toMatchObject([
      {
        id: checkInId,
        createdAt,
        studentId: ERIN.id,
        sessionId: SESSION_ID,
        deviceId: 'test-device',
      },
    ]);
  });

  it('throws and leaves no tick when the queue cannot be written', async () => {
    const kiosk = await startKiosk();
    kiosk.adapters.storage.queue.failsWrites = true;

    expect(() => kiosk.checkIn(ERIN)).toThrow();
    expect(kiosk.isCheckedIn(ERIN)).toBe(false);
  });

  it('is made once for three taps on one name', async () => {
    const kiosk = await startKiosk();

    const first = kiosk.checkIn(ERIN);
    const repeats = [kiosk.checkIn(ERIN), kiosk.checkIn(ERIN)];
    await advanceTime();

    expect(repeats).toEqual([first, first]);
    expect(kiosk.server.record.checkIns).toHaveLength(1);
  });

  it('keeps its tick and count at every step until a snapshot includes it', async () => {
    const kiosk = await startKiosk();
    kiosk.network.latencyMs = 700;
    kiosk.checkIn(ERIN);
    const observedStates = new Set<string>();
    kiosk.store.subscribe(() =>
      observedStates.add(
        `${kiosk.isCheckedIn(ERIN)} ${kiosk.getClassCount(ERIN)}`,
      ),
    );

    await advanceTime(60_000);

    expect([...observedStates]).toEqual(['true 8']);
    expect(kiosk.adapters.storage.queue.getAllKeys()).toEqual([]);
  });

  it('keeps its tick when a snapshot from before it arrives after the acknowledgement', async () => {
    const kiosk = await startKiosk();
    kiosk.server.addCheckIn({ studentId: JOAO.id, sessionId: SESSION_ID });
    kiosk.network.latencyMs = 5000;
    void kiosk.dispatch(requestSync());
    await advanceTime();
    kiosk.network.latencyMs = 0;

    kiosk.checkIn(ERIN);
    await advanceTime(5000);

    expect(kiosk.isCheckedIn(JOAO)).toBe(true);
    expect(kiosk.isCheckedIn(ERIN)).toBe(true);
  });

  it('counts once when a snapshot holds it before it is acknowledged', async () => {
    const kiosk = await startKiosk();
    kiosk.network.losesReply = request => request.path === '/checkins';

    kiosk.checkIn(ERIN);
    await advanceTime(30_000);

    expect(kiosk.getSyncStatus().pendingOperationCount).toBe(1);
    expect(kiosk.getClassCount(ERIN)).toBe(8);
  });

  it('is pending until the server acknowledges it', async () => {
    const kiosk = await startKiosk();
    const { checkInId } = kiosk.checkIn(ERIN);
    expect(selectIsCheckInPending(kiosk.getState(), checkInId)).toBe(true);

    await advanceTime();

    expect(selectIsCheckInPending(kiosk.getState(), checkInId)).toBe(false);
  });

  it('belongs to its own session only', async () => {
    const nextSlot = buildSlot({ startTime: '19:00', endTime: '20:00' });
    const kiosk = await startKiosk(
      createGymServer({ slots: [SLOT, nextSlot] }),
    );

    kiosk.checkIn(ERIN);

    expect(kiosk.isCheckedIn(ERIN, getSessionId(nextSlot.id, TEST_DATE))).toBe(
      false,
    );
  });

  it('counts for only one of two students with the same name', async () => {
    const first = buildStudent({ displayName: 'Lucas Silva' });
    const second = buildStudent({ displayName: 'Lucas Silva' });
    const kiosk = await startKiosk(
      createGymServer({ students: [first, second] }),
    );

    kiosk.checkIn(first);

    expect([kiosk.getClassCount(first), kiosk.getClassCount(second)]).toEqual([
      1, 0,
    ]);
  });

  it('does not count when an award made elsewhere follows the offline tap', async () => {
    const kiosk = await startKiosk();
    kiosk.network.isOffline = true;
    kiosk.checkIn(ERIN);
    await advanceTime(60_000);
    kiosk.server.awardStripe(ERIN.id);

    kiosk.network.isOffline = false;
    await kiosk.dispatch(requestSync());

    expect(kiosk.server.listActiveCheckIns()).toHaveLength(1);
    expect(kiosk.getClassCount(ERIN)).toBe(0);
  });

  it('does not count while it is still queued and the snapshot has a later award', async () => {
    const kiosk = await startKiosk();
    kiosk.network.interceptRequest = request =>
      request.path === '/checkins' ? { status: 502 } : undefined;
    kiosk.checkIn(ERIN);
    await advanceTime(1000);

    kiosk.server.awardStripe(ERIN.id);
    await kiosk.dispatch(requestSync());

    expect(kiosk.getClassCount(ERIN)).toBe(0);
  });

  it('counts after an award although the device clock is behind', async () => {
    const kiosk = await startKiosk();
    kiosk.server.clock.offsetMs = 3_600_000;
    kiosk.server.awardStripe(ERIN.id);
    await kiosk.dispatch(requestSync());
    await advanceTime(5000);

    kiosk.checkIn(ERIN);

    expect(kiosk.getClassCount(ERIN)).toBe(1);
  });
});

describe('a session', () => {
  it('counts each student once across the snapshot and the queue', async () => {
    const kiosk = await startKiosk();
    kiosk.server.addCheckIn({ studentId: ERIN.id, sessionId: SESSION_ID });
    await kiosk.dispatch(requestSync());
    kiosk.network.isOffline = true;

    kiosk.checkIn(ERIN);
    kiosk.checkIn(JOAO);
    kiosk.dispatch(undoCheckIn(kiosk.checkIn(MAYA).checkInId));

    expect(selectCheckInCount(kiosk.getState(), SESSION_ID)).toBe(2);
  });

  it('lists the pending check-ins that are not undone', async () => {
    const kiosk = await startKiosk();
    kiosk.network.isOffline = true;

    const checkIn = kiosk.checkIn(JOAO);
    kiosk.dispatch(undoCheckIn(kiosk.checkIn(MAYA).checkInId));

    expect(selectPendingCheckIns(kiosk.getState(), SESSION_ID)).toEqual([
      { ...checkIn, studentId: JOAO.id },
    ]);
  });
});

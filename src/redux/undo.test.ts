import {
  advanceTime,
  ERIN,
  installFakeClock,
  listRequests,
  startKiosk,
} from '../../test/kiosk-fixture';
import { requestSync, undoCheckIn } from './actions';
import { selectSetAsideOperations } from './selectors';

installFakeClock();

describe('an undo', () => {
  it('removes the tick and restores the count at once', async () => {
    const kiosk = await startKiosk();
    const { checkInId } = kiosk.checkIn(ERIN);

    kiosk.dispatch(undoCheckIn(checkInId));

    expect(kiosk.isCheckedIn(ERIN)).toBe(false);
    expect(kiosk.getClassCount(ERIN)).toBe(7);
  });

  it('works offline after a snapshot has included the check-in', async () => {
    const kiosk = await startKiosk();
    const { checkInId } = kiosk.checkIn(ERIN);
    await kiosk.dispatch(requestSync());
    kiosk.network.isOffline = true;

    kiosk.dispatch(undoCheckIn(checkInId));

    expect(kiosk.isCheckedIn(ERIN)).toBe(false);
    expect(kiosk.getClassCount(ERIN)).toBe(7);
  });

  it('is accepted hours later', async () => {
    const kiosk = await startKiosk();
    const { checkInId } = kiosk.checkIn(ERIN);
    await advanceTime(9000);
    kiosk.network.isOffline = true;
    kiosk.dispatch(undoCheckIn(checkInId));
    await advanceTime(3 * 3_600_000);

    kiosk.network.isOffline = false;
    await kiosk.dispatch(requestSync());

    expect(kiosk.server.record.checkIns).toMatchObject([{ status: 'undone' }]);
  });

  it('is accepted when the button stayed up slightly longer than the limit', async () => {
    const kiosk = await startKiosk();
    const { checkInId } = kiosk.checkIn(ERIN);
    await advanceTime(10_200);

    kiosk.dispatch(undoCheckIn(checkInId));
    await advanceTime();

    expect(selectSetAsideOperations(kiosk.getState())).toEqual([]);
    expect(kiosk.server.listActiveCheckIns()).toEqual([]);
  });

  it('is queued once for a double tap', async () => {
    const kiosk = await startKiosk();
    const { checkInId } = kiosk.checkIn(ERIN);

    kiosk.dispatch(undoCheckIn(checkInId));
    kiosk.dispatch(undoCheckIn(checkInId));
    await advanceTime();

    expect(listRequests(kiosk.server, '/undo')).toHaveLength(1);
  });

  it('throws and keeps the tick when the queue cannot be written', async () => {
    const kiosk = await startKiosk();
    const { checkInId } = kiosk.checkIn(ERIN);
    await advanceTime();
    kiosk.adapters.storage.queue.failsWrites = true;

    expect(() => kiosk.dispatch(undoCheckIn(checkInId))).toThrow();
    expect(kiosk.isCheckedIn(ERIN)).toBe(true);
  });

  it('lets the student check in again', async () => {
    const kiosk = await startKiosk();
    kiosk.dispatch(undoCheckIn(kiosk.checkIn(ERIN).checkInId));

    const { checkInId } = kiosk.checkIn(ERIN);
    await kiosk.dispatch(requestSync());

    expect(kiosk.getClassCount(ERIN)).toBe(8);
    expect(kiosk.server.listActiveCheckIns()).toMatchObject([
      { id: checkInId },
    ]);
  });
});

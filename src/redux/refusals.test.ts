import {
  advanceTime,
  ERIN,
  installFakeClock,
  JOAO,
  startKiosk,
  type Kiosk,
} from '../../test/kiosk-fixture';
import { buildErrorReply } from '../../test/server';
import {
  dismissOperation,
  requestSync,
  retryOperation,
  undoCheckIn,
} from './actions';
import { selectSetAsideOperations } from './selectors';

installFakeClock();

function listSetAside(kiosk: Kiosk) {
  return selectSetAsideOperations(kiosk.getState());
}

describe('a refused check-in', () => {
  async function startKioskWithRefusal() {
    const kiosk = await startKiosk();
    kiosk.network.interceptRequest = request =>
      request.body?.studentId === ERIN.id
        ? buildErrorReply(404, 'not_found')
        : undefined;
    const { checkInId } = kiosk.checkIn(ERIN);
    await advanceTime();
    return { kiosk, checkInId, opId: listSetAside(kiosk)[0]!.opId };
  }

  it('is set aside with its error code, and loses its tick', async () => {
    const { kiosk, checkInId } = await startKioskWithRefusal();

    expect(listSetAside(kiosk)).toMatchObject([
      { checkInId, lastError: 'not_found', attempts: 1 },
    ]);
    expect(kiosk.isCheckedIn(ERIN)).toBe(false);
  });

  it("does not block the next student's check-in", async () => {
    const { kiosk } = await startKioskWithRefusal();

    kiosk.checkIn(JOAO);
    await advanceTime();

    expect(kiosk.server.listActiveCheckIns()).toMatchObject([
      { studentId: JOAO.id },
    ]);
  });

  it('stays set aside after a restart', async () => {
    const { kiosk } = await startKioskWithRefusal();
    kiosk.network.interceptRequest = null;

    await kiosk.restart();

    expect(listSetAside(kiosk)).toHaveLength(1);
  });

  it('is sent again when staff retry it', async () => {
    const { kiosk, opId } = await startKioskWithRefusal();
    kiosk.network.interceptRequest = null;

    await kiosk.dispatch(retryOperation(opId));

    expect(kiosk.server.listActiveCheckIns()).toHaveLength(1);
    expect(listSetAside(kiosk)).toEqual([]);
  });

  it('is deleted when staff dismiss it', async () => {
    const { kiosk, opId } = await startKioskWithRefusal();

    kiosk.dispatch(dismissOperation(opId));
    await kiosk.restart();

    expect(listSetAside(kiosk)).toEqual([]);
  });

  it('is deleted when the student undoes it, so staff cannot retry it', async () => {
    const { kiosk, checkInId } = await startKioskWithRefusal();

    kiosk.dispatch(undoCheckIn(checkInId));
    await advanceTime();

    expect(kiosk.adapters.storage.queue.getAllKeys()).toEqual([]);
  });
});

describe('two devices that check in one student', () => {
  async function checkInOnTwoDevices() {
    const first = await startKiosk();
    const second = await startKiosk(first.server);
    const firstId = first.checkIn(ERIN).checkInId;
    await advanceTime();
    const secondId = second.checkIn(ERIN).checkInId;
    await advanceTime();
    return { first, second, firstId, secondId };
  }

  it('make one active check-in', async () => {
    const { first, firstId } = await checkInOnTwoDevices();

    expect(first.server.listActiveCheckIns()).toMatchObject([{ id: firstId }]);
  });

  it('drop the duplicate silently and keep its tick', async () => {
    const { second } = await checkInOnTwoDevices();

    expect(second.getSyncStatus().pendingOperationCount).toBe(0);
    expect(listSetAside(second)).toEqual([]);
    expect(second.isCheckedIn(ERIN)).toBe(true);
  });

  it('count one class', async () => {
    const { second } = await checkInOnTwoDevices();

    await second.dispatch(requestSync());

    expect(second.getClassCount(ERIN)).toBe(8);
  });

  it.each(['first', 'second'] as const)(
    'keep the student checked in when the %s is undone',
    async name => {
      const devices = await checkInOnTwoDevices();

      devices[name].dispatch(undoCheckIn(devices[`${name}Id`]));
      await advanceTime(30_000);

      expect([
        devices.first.isCheckedIn(ERIN),
        devices.second.isCheckedIn(ERIN),
      ]).toEqual([true, true]);
    },
  );
});

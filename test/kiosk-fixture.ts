import { checkInStudent } from '../src/redux/actions';
import {
  selectClassCount,
  selectIsCheckedIn,
  selectSyncStatus,
} from '../src/redux/selectors';
import type { Student } from '../src/types/api';
import { getSessionId } from '../src/utils/class-windows';
import { createTestAdapters } from './adapters';
import { buildSlot, buildStudent, TEST_DATE, TEST_NOW_MS } from './builders';
import { signInDevice, startDevice } from './device';
import {
  createInMemoryServer,
  createNetworkSwitches,
  type GymSeed,
  type InMemoryServer,
} from './server';

export const SLOT = buildSlot();
export const SESSION_ID = getSessionId(SLOT.id, TEST_DATE);
export const ERIN = buildStudent({
  displayName: 'Erin Walsh',
  classesSinceLastAward: 7,
});
export const JOAO = buildStudent({ displayName: 'João Lima' });
export const MAYA = buildStudent({ displayName: 'Maya Chen' });

/** Runs each test of the calling file under fake timers, inside the window of `SLOT`. */
export function installFakeClock() {
  beforeEach(() => {
    jest.useFakeTimers({ now: TEST_NOW_MS });
  });
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
    jest.restoreAllMocks();
  });
}

/** Advances the clock, and runs every promise that is not waiting for a later timer. */
export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

export function createGymServer(seed: GymSeed = {}) {
  return createInMemoryServer({
    slots: [SLOT],
    students: [ERIN, JOAO, MAYA],
    ...seed,
  });
}

export function listRequests(server: InMemoryServer, pathSuffix: string) {
  return server.requests.filter(request => request.path.endsWith(pathSuffix));
}

/** A signed-in device with a network of its own. */
export async function startKiosk(server = createGymServer()) {
  const network = createNetworkSwitches();
  const adapters = createTestAdapters({
    httpAdapter: server.createHttpAdapter(network),
  });
  const kiosk = {
    ...(await startDevice(adapters)),
    server,
    network,
    adapters,
    checkIn: (student: Student, sessionId = SESSION_ID) =>
      kiosk.dispatch(checkInStudent({ studentId: student.id, sessionId })),
    isCheckedIn: (student: Student, sessionId = SESSION_ID): boolean =>
      selectIsCheckedIn(kiosk.getState(), sessionId, student.id),
    getClassCount: (student: Student): number =>
      selectClassCount(kiosk.getState(), student.id),
    getSyncStatus: (): ReturnType<typeof selectSyncStatus> =>
      selectSyncStatus(kiosk.getState()),
    async restart() {
      kiosk.stop();
      Object.assign(kiosk, await startDevice(adapters));
      await advanceTime();
    },
  };
  await signInDevice(kiosk);
  await advanceTime();
  return kiosk;
}

export type Kiosk = Awaited<ReturnType<typeof startKiosk>>;

/** Captures the warnings that the test expects. */
export function captureWarnings() {
  return jest.spyOn(console, 'warn').mockImplementation(() => {});
}

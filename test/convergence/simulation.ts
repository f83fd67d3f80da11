import FakeTimers from '@sinonjs/fake-timers';
import fc from 'fast-check';
import times from 'lodash/times';
import {
  IDLE_REFRESH_INTERVAL_MS,
  UNDO_TIMEOUT_MS,
} from '../../src/constants/sync';
import {
  checkInStudent,
  requestSync,
  signInAgain,
  undoCheckIn,
} from '../../src/redux/actions';
import {
  selectIsCheckedIn,
  selectIsSignInRequired,
} from '../../src/redux/selectors';
import { rethrowUnlessApiFailure } from '../../src/services/api/api-failure';
import type { Snapshot } from '../../src/types/api';
import { getSessionId } from '../../src/utils/class-windows';
import { buildSlot, buildStudent, TEST_DATE, TEST_NOW_MS } from '../builders';
import {
  createInMemoryServer,
  type InMemoryServer,
  TEST_CREDENTIALS,
} from '../server';
import {
  type Action,
  actionsArbitrary,
  DEVICE_COUNT,
  SESSION_COUNT,
  STUDENT_COUNT,
} from './actions';
import {
  assertConvergence,
  assertLocalConsistency,
  type Simulation,
  type Tap,
} from './invariants';
import { type SimulatedDevice, startSimulatedDevice } from './simulated-device';

interface Run extends Simulation {
  clock: FakeTimers.InstalledClock;
  /** The server's snapshot before each action. */
  snapshots: Snapshot[];
  /** As on the kiosk, only the latest tap since the app started can be undone. */
  undoableTaps: Map<SimulatedDevice, Tap>;
}

function tapName(
  run: Run,
  device: SimulatedDevice,
  studentId: string,
  sessionId: string,
) {
  const { dispatch, getState } = device.runtime;
  if (selectIsCheckedIn(getState(), sessionId, studentId)) {
    return;
  }
  const { checkInId } = dispatch(checkInStudent({ studentId, sessionId }));
  const tap = {
    device,
    checkInId,
    studentId,
    sessionId,
    tappedAtMs: Date.now(),
    isUndone: false,
  };
  run.taps.push(tap);
  run.undoableTaps.set(device, tap);
}

function undoLatestTap(run: Run, device: SimulatedDevice) {
  const tap = run.undoableTaps.get(device);
  if (tap && Date.now() - tap.tappedAtMs <= UNDO_TIMEOUT_MS) {
    device.runtime.dispatch(undoCheckIn(tap.checkInId));
    tap.isUndone = true;
  }
}

function signInIfRequired({ runtime }: SimulatedDevice) {
  if (selectIsSignInRequired(runtime.getState())) {
    runtime
      .dispatch(signInAgain(TEST_CREDENTIALS))
      .catch(rethrowUnlessApiFailure);
  }
}

/** Syncs, then syncs again and gets the snapshot from `actionAge` actions ago. */
function syncWithStaleSnapshot(
  run: Run,
  device: SimulatedDevice,
  actionAge: number,
) {
  const { dispatch } = device.runtime;
  const [staleSnapshot] = run.snapshots.slice(-actionAge);
  void dispatch(requestSync()).then(() => {
    device.serveStaleSnapshot(staleSnapshot!);
    return dispatch(requestSync());
  });
}

async function applyAction(run: Run, action: Action) {
  const device = run.devices['deviceIndex' in action ? action.deviceIndex : 0]!;
  switch (action.type) {
    case 'tap':
      return tapName(
        run,
        device,
        run.students[action.studentIndex]!.id,
        run.sessionIds[action.sessionIndex]!,
      );
    case 'undo':
      return undoLatestTap(run, device);
    case 'setNetwork':
      return device.setNetwork(action.mode);
    case 'sync':
      // Not awaited: the following actions overlap with its requests.
      void device.runtime.dispatch(requestSync());
      return undefined;
    case 'restart':
      run.undoableTaps.delete(device);
      return device.restart();
    case 'serveStaleSnapshot':
      return syncWithStaleSnapshot(run, device, action.actionAge);
    case 'signInAgain':
      return signInIfRequired(device);
    case 'wait':
      return run.clock.tickAsync(action.durationMs);
    case 'expireAccessTokens':
    case 'expireSessions':
      return run.server[action.type]();
  }
}

/** Repairs the network and signs in where the kiosk asks for it. Nothing else prompts the devices. */
async function recoverDevices({ clock, devices }: Run) {
  devices.forEach(device => device.setNetwork('healthy'));
  await clock.tickAsync(IDLE_REFRESH_INTERVAL_MS);
  devices.forEach(signInIfRequired);
  await clock.tickAsync(IDLE_REFRESH_INTERVAL_MS);
}

async function runActions(
  actions: Action[],
  alterServer?: (server: InMemoryServer) => void,
) {
  const clock = FakeTimers.install({
    now: TEST_NOW_MS,
    toFake: [
      'Date',
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
    ],
  });
  const slots = times(SESSION_COUNT, index =>
    buildSlot({ startTime: `${18 + index}:00`, endTime: `${19 + index}:00` }),
  );
  const students = times(STUDENT_COUNT, index =>
    buildStudent({ classesSinceLastAward: index }),
  );
  const run: Run = {
    clock,
    server: createInMemoryServer({ slots, students }),
    students,
    sessionIds: slots.map(slot => getSessionId(slot.id, TEST_DATE)),
    devices: [],
    taps: [],
    snapshots: [],
    undoableTaps: new Map(),
  };
  alterServer?.(run.server);

  try {
    for (let index = 0; index < DEVICE_COUNT; index += 1) {
      run.devices.push(
        await startSimulatedDevice(run.server, `device-${index}`),
      );
    }
    for (const action of actions) {
      run.snapshots.push(run.server.getSnapshot());
      await applyAction(run, action);
      assertLocalConsistency(run);
      await clock.tickAsync(0);
      assertLocalConsistency(run);
    }
    await recoverDevices(run);
    assertConvergence(run);
  } finally {
    run.devices.forEach(device => device.kill());
    clock.uninstall();
  }
}

export interface SeedOptions {
  alterServer?(server: InMemoryServer): void;
  /** Reports the failing actions as generated, without searching for a shorter list. */
  skipsShrinking?: boolean;
}

/** Runs the scenario of `seed`. A failure lists the shortest sequence of actions that was found to fail. */
export function checkSeed(
  seed: number,
  { alterServer, skipsShrinking = false }: SeedOptions = {},
) {
  return fc.assert(
    fc.asyncProperty(actionsArbitrary, actions =>
      runActions(actions, alterServer),
    ),
    {
      seed,
      numRuns: 1,
      unbiased: true,
      endOnFailure: skipsShrinking,
      includeErrorInReport: true,
    },
  );
}

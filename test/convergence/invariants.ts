import assert from 'node:assert/strict';
import {
  selectCheckInCount,
  selectClassCount,
  selectIsCheckedIn,
} from '../../src/redux/selectors';
import type { Student } from '../../src/types/api';
import type { InMemoryServer } from '../server';
import type { SimulatedDevice } from './simulated-device';

/** What a student did, recorded independently of the code under test. */
export interface Tap {
  device: SimulatedDevice;
  checkInId: string;
  studentId: string;
  sessionId: string;
  tappedAtMs: number;
  isUndone: boolean;
}

export interface Simulation {
  server: InMemoryServer;
  devices: SimulatedDevice[];
  students: Student[];
  sessionIds: string[];
  taps: Tap[];
}

function listTaps({ taps }: Simulation, sessionId: string, studentId: string) {
  return taps.filter(
    tap => tap.sessionId === sessionId && tap.studentId === studentId,
  );
}

/** Holds after every action, whatever the state of the network. */
export function assertLocalConsistency(simulation: Simulation) {
  for (const device of simulation.devices) {
    const state = device.runtime.getState();
    for (const student of simulation.students) {
      let tickCount = 0;
      for (const sessionId of simulation.sessionIds) {
        const taps = listTaps(simulation, sessionId, student.id);
        const isTicked = selectIsCheckedIn(state, sessionId, student.id);
        if (taps.some(tap => tap.device === device && !tap.isUndone)) {
          assert(isTicked, 'a tap has no tick on its own device');
        } else if (taps.every(tap => tap.device === device)) {
          assert(!isTicked, 'a tick has no tap');
        }
        tickCount += Number(isTicked);
      }
      assert.equal(
        selectClassCount(state, student.id),
        student.classesSinceLastAward + tickCount,
        'the class count differs from the starting count plus the ticks',
      );
    }
  }
}

function assertServerMatchesTaps(simulation: Simulation) {
  const activeCheckIns = simulation.server.listActiveCheckIns();
  for (const sessionId of simulation.sessionIds) {
    for (const { id: studentId } of simulation.students) {
      const hasTap = listTaps(simulation, sessionId, studentId).some(
        tap => !tap.isUndone,
      );
      assert.equal(
        activeCheckIns.filter(
          row => row.sessionId === sessionId && row.studentId === studentId,
        ).length,
        hasTap ? 1 : 0,
        'the active check-ins differ from the taps that were not undone',
      );
    }
  }
}

function assertDeviceMatchesServer(
  { server, sessionIds }: Simulation,
  device: SimulatedDevice,
) {
  const state = device.runtime.getState();
  for (const student of server.getSnapshot().students) {
    assert.equal(
      selectClassCount(state, student.id),
      student.classesSinceLastAward,
      "a device's class count differs from the server's",
    );
  }
  for (const sessionId of sessionIds) {
    assert.equal(
      selectCheckInCount(state, sessionId),
      server.listActiveCheckIns().filter(row => row.sessionId === sessionId)
        .length,
      "a device's check-in count differs from the server's",
    );
  }
  assert.deepEqual([...device.queueStore.getAllKeys()], []);
}

/** Holds after the last sync. */
export function assertConvergence(simulation: Simulation) {
  assertServerMatchesTaps(simulation);
  simulation.devices.forEach(device =>
    assertDeviceMatchesServer(simulation, device),
  );
}

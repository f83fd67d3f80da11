import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
import { isPending } from '../../services/sync/operation';
import {
  computeClassCount,
  createOverlay,
  findEffectiveCheckIn,
} from '../../services/sync/overlay';
import type { SnapshotCheckIn } from '../../types/api';
import type { StoreState } from '../types';
import {
  selectRevision,
  selectSnapshotSessions,
  selectStudentsById,
} from './snapshot-selectors';
import { selectOperations, selectPendingOperations } from './sync-selectors';

// These selectors show the snapshot plus the local operations that it does not include yet.

export interface PendingCheckIn {
  checkInId: string;
  studentId: string;
  createdAt: string;
}

const NO_CHECK_INS: SnapshotCheckIn[] = [];

const selectOverlay = createSelector(
  [selectOperations, selectRevision],
  createOverlay,
);

const selectSessionsById = createSelector([selectSnapshotSessions], sessions =>
  keyBy(sessions, session => session.id),
);

const indexByStudentId = weakMapMemoize(
  (checkIns: SnapshotCheckIn[]) =>
    new Map(checkIns.map(checkIn => [checkIn.studentId, checkIn])),
);

/** By student id. */
function selectSnapshotCheckIns(
  state: StoreState,
  sessionId: string,
): Map<string, SnapshotCheckIn> {
  return indexByStudentId(
    selectSessionsById(state)[sessionId]?.checkIns ?? NO_CHECK_INS,
  );
}

function selectSessionId(_state: StoreState, sessionId: string): string {
  return sessionId;
}

export function selectIsCheckedIn(
  state: StoreState,
  sessionId: string,
  studentId: string,
): boolean {
  const checkIn = findEffectiveCheckIn(
    sessionId,
    selectSnapshotCheckIns(state, sessionId).get(studentId),
    selectOverlay(state).get(studentId),
  );
  return checkIn !== undefined;
}

/** Classes since the student's last award. */
export function selectClassCount(state: StoreState, studentId: string): number {
  const student = selectStudentsById(state)[studentId];
  const studentOperations = selectOverlay(state).get(studentId);
  if (!student || !studentOperations) {
    return student?.classesSinceLastAward ?? 0;
  }
  return computeClassCount({
    student,
    studentOperations,
    clockOffsetMs: state.sync.clockOffsetMs,
    getSnapshotCheckIn: sessionId =>
      selectSnapshotCheckIns(state, sessionId).get(studentId),
  });
}

export const selectCheckInCount = createSelector(
  [selectOverlay, selectSnapshotCheckIns, selectSessionId],
  (overlay, snapshotCheckIns, sessionId): number => {
    let checkInCount = snapshotCheckIns.size;
    overlay.forEach((operations, studentId) => {
      const snapshotCheckIn = snapshotCheckIns.get(studentId);
      const checkIn = findEffectiveCheckIn(
        sessionId,
        snapshotCheckIn,
        operations,
      );
      checkInCount += (checkIn ? 1 : 0) - (snapshotCheckIn ? 1 : 0);
    });
    return checkInCount;
  },
);

/** This device's unacknowledged check-ins that add a student to the session. */
export const selectPendingCheckIns = createSelector(
  [
    selectPendingOperations,
    selectOverlay,
    selectSnapshotCheckIns,
    selectSessionId,
  ],
  (pendingOperations, overlay, snapshotCheckIns, sessionId): PendingCheckIn[] =>
    pendingOperations
      .filter(operation => {
        const { studentId } = operation.payload;
        return (
          operation ===
          findEffectiveCheckIn(
            sessionId,
            snapshotCheckIns.get(studentId),
            overlay.get(studentId),
          )
        );
      })
      .map(({ checkInId, payload }) => ({
        checkInId,
        studentId: payload.studentId,
        createdAt: payload.occurredAt,
      })),
);

export function selectIsCheckInPending(
  state: StoreState,
  checkInId: string,
): boolean {
  return selectOperations(state).some(
    operation => operation.checkInId === checkInId && isPending(operation),
  );
}

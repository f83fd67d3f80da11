import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import uniq from 'lodash/uniq';
import {
  isIncludedInRevision,
  isPending,
  isSetAside,
  type Operation,
} from '../../services/sync/operation';
import type { SnapshotCheckIn } from '../../types/api';
import type { StoreState } from '../types';
import {
  selectRevision,
  selectSnapshotSessions,
  selectStudentsById,
} from './snapshot-selectors';
import { selectOperations, selectPendingOperations } from './sync-selectors';

// These selectors show the snapshot plus the overlay: the local operations that it does not include yet.

export interface PendingCheckIn {
  checkInId: string;
  studentId: string;
  createdAt: string;
}

const selectOverlayByStudentId = createSelector(
  [selectOperations, selectRevision],
  (operations, revision): Record<string, Operation[]> =>
    groupBy(
      operations.filter(
        operation =>
          !isSetAside(operation) && !isIncludedInRevision(operation, revision),
      ),
      operation => operation.payload.studentId,
    ),
);

const selectSessionsById = createSelector([selectSnapshotSessions], sessions =>
  keyBy(sessions, session => session.id),
);

const indexByStudentId = weakMapMemoize((checkIns: SnapshotCheckIn[]) =>
  keyBy(checkIns, checkIn => checkIn.studentId),
);

function selectSnapshotCheckIn(
  state: StoreState,
  sessionId: string,
  studentId: string,
): SnapshotCheckIn | undefined {
  const session = selectSessionsById(state)[sessionId];
  return session && indexByStudentId(session.checkIns)[studentId];
}

function isUndone(operations: Operation[], checkInId: string): boolean {
  return operations.some(
    operation => operation.type === 'undo' && operation.checkInId === checkInId,
  );
}

/** The snapshot's check-in unless it is undone locally, else the earliest local one that is not undone. */
function selectEffectiveCheckIn(
  state: StoreState,
  sessionId: string,
  studentId: string,
): SnapshotCheckIn | Operation | undefined {
  const snapshotCheckIn = selectSnapshotCheckIn(state, sessionId, studentId);
  const operations = selectOverlayByStudentId(state)[studentId];
  if (!operations) {
    return snapshotCheckIn;
  }
  if (snapshotCheckIn && !isUndone(operations, snapshotCheckIn.id)) {
    return snapshotCheckIn;
  }
  return operations.find(
    operation =>
      operation.payload.sessionId === sessionId &&
      !isUndone(operations, operation.checkInId),
  );
}

export function selectIsCheckedIn(
  state: StoreState,
  sessionId: string,
  studentId: string,
): boolean {
  return selectEffectiveCheckIn(state, sessionId, studentId) !== undefined;
}

/** Classes since the student's last award. */
export function selectClassCount(state: StoreState, studentId: string): number {
  const student = selectStudentsById(state)[studentId];
  const operations = selectOverlayByStudentId(state)[studentId];
  if (!student || !operations) {
    return student?.classesSinceLastAward ?? 0;
  }

  const lastAwardMs = student.lastAwardAt ? Date.parse(student.lastAwardAt) : 0;
  function countClass(checkIn?: SnapshotCheckIn | Operation): number {
    if (!checkIn) {
      return 0;
    }
    const serverTimeMs =
      'payload' in checkIn
        ? Date.parse(checkIn.payload.occurredAt) + state.sync.clockOffsetMs
        : Date.parse(checkIn.createdAt);
    return serverTimeMs > lastAwardMs ? 1 : 0;
  }

  let classCount = student.classesSinceLastAward;
  for (const sessionId of uniq(
    operations.map(operation => operation.payload.sessionId),
  )) {
    classCount +=
      countClass(selectEffectiveCheckIn(state, sessionId, studentId)) -
      countClass(selectSnapshotCheckIn(state, sessionId, studentId));
  }
  return Math.max(0, classCount);
}

export function selectCheckInCount(
  state: StoreState,
  sessionId: string,
): number {
  const snapshotCheckIns = selectSessionsById(state)[sessionId]?.checkIns ?? [];
  const studentIds = new Set(
    snapshotCheckIns.map(checkIn => checkIn.studentId),
  );
  for (const { payload } of selectOperations(state)) {
    if (payload.sessionId === sessionId) {
      studentIds.add(payload.studentId);
    }
  }
  return [...studentIds].filter(studentId =>
    selectIsCheckedIn(state, sessionId, studentId),
  ).length;
}

/** This device's unacknowledged check-ins that add a student to the session. */
export const selectPendingCheckIns = createSelector(
  [
    selectPendingOperations,
    selectOverlayByStudentId,
    (state: StoreState, sessionId: string) =>
      selectSessionsById(state)[sessionId]?.checkIns,
    (_state: StoreState, sessionId: string) => sessionId,
  ],
  (pendingOperations, overlay, snapshotCheckIns, sessionId): PendingCheckIn[] =>
    pendingOperations
      .filter(({ checkInId, payload }) => {
        if (payload.sessionId !== sessionId) {
          return false;
        }
        const operations = overlay[payload.studentId] ?? [];
        const snapshotCheckIn =
          snapshotCheckIns &&
          indexByStudentId(snapshotCheckIns)[payload.studentId];
        return (
          !isUndone(operations, checkInId) &&
          (!snapshotCheckIn || isUndone(operations, snapshotCheckIn.id))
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

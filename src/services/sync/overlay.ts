import uniq from 'lodash/uniq';
import type { SnapshotCheckIn, Student } from '../../types/api';
import { isIncludedInRevision, isSetAside, type Operation } from './operation';

/** The local operations that the cached snapshot does not include yet, by student id. */
export type Overlay = Map<string, Operation[]>;

/** A check-in from the snapshot, or the create operation of a local one. */
type EffectiveCheckIn = SnapshotCheckIn | Operation;

export function createOverlay(
  operations: Operation[],
  revision: number,
): Overlay {
  const overlay: Overlay = new Map();
  for (const operation of operations) {
    if (isSetAside(operation) || isIncludedInRevision(operation, revision)) {
      continue;
    }
    const { studentId } = operation.payload;
    const studentOperations = overlay.get(studentId);
    if (studentOperations) {
      studentOperations.push(operation);
    } else {
      overlay.set(studentId, [operation]);
    }
  }
  return overlay;
}

function isUndone(operations: Operation[], checkInId: string): boolean {
  return operations.some(
    operation => operation.type === 'undo' && operation.checkInId === checkInId,
  );
}

/**
 * The snapshot's check-in unless it is undone locally, else the earliest local one that is not undone.
 * `studentOperations` and `snapshotCheckIn` belong to one student.
 */
export function findEffectiveCheckIn(
  sessionId: string,
  snapshotCheckIn: SnapshotCheckIn | undefined,
  studentOperations: Operation[] = [],
): EffectiveCheckIn | undefined {
  if (snapshotCheckIn && !isUndone(studentOperations, snapshotCheckIn.id)) {
    return snapshotCheckIn;
  }
  return studentOperations.find(
    operation =>
      operation.payload.sessionId === sessionId &&
      !isUndone(studentOperations, operation.checkInId),
  );
}

export interface ClassCountInput {
  student: Student;
  studentOperations: Operation[];
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
  getSnapshotCheckIn(sessionId: string): SnapshotCheckIn | undefined;
}

/** The snapshot's count, adjusted for each session that has a local operation. */
export function computeClassCount({
  student,
  studentOperations,
  clockOffsetMs,
  getSnapshotCheckIn,
}: ClassCountInput): number {
  const lastAwardMs = student.lastAwardAt ? Date.parse(student.lastAwardAt) : 0;

  function countClass(checkIn: EffectiveCheckIn | undefined): number {
    if (!checkIn) {
      return 0;
    }
    const serverTimeMs =
      'payload' in checkIn
        ? Date.parse(checkIn.payload.occurredAt) + clockOffsetMs
        : Date.parse(checkIn.createdAt);
    return serverTimeMs > lastAwardMs ? 1 : 0;
  }

  const sessionIds = uniq(
    studentOperations.map(({ payload }) => payload.sessionId),
  );
  let classCount = student.classesSinceLastAward;
  for (const sessionId of sessionIds) {
    const snapshotCheckIn = getSnapshotCheckIn(sessionId);
    classCount +=
      countClass(
        findEffectiveCheckIn(sessionId, snapshotCheckIn, studentOperations),
      ) - countClass(snapshotCheckIn);
  }
  return Math.max(0, classCount);
}

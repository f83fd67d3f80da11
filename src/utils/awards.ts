import { v5 as createNameBasedUuid } from 'uuid';
import type { AwardKind, Belt, Student } from '../types/api';
import type { Progress } from './progress';

const AWARD_ID_NAMESPACE = '6f0c1f0e-5d0b-4a63-9a57-3c8e1b7d42a9';

export interface PlannedAward {
  id: string;
  studentId: string;
  kind: AwardKind;
  /** The rank after the award. */
  belt: Belt;
  stripes: number;
}

/** `ladder` is sorted by `order`. Undefined for the top belt. */
export function findNextBelt(belt: Belt, ladder: Belt[]): Belt | undefined {
  const index = ladder.findIndex(({ id }) => id === belt.id);
  return index === -1 ? undefined : ladder[index + 1];
}

/** What the student is working towards. Null with every stripe of the top belt. */
export function getNextAward(
  progress: Progress,
  belt: Belt,
  ladder: Belt[],
): AwardKind | null {
  if (progress.kind === 'stripe') {
    return 'stripe';
  }
  return findNextBelt(belt, ladder) ? 'belt' : null;
}

/** The next award, once the student has attended enough classes for it. */
export function getDueAward(
  progress: Progress,
  belt: Belt,
  ladder: Belt[],
): AwardKind | null {
  return progress.isAwardDue ? getNextAward(progress, belt, ladder) : null;
}

/**
 * `belt` is the belt after the award. The id is derived from the student's
 * state, so the server awards once for a retry, for a dialog reopened after a
 * lost reply, and for two instructors who record the same award.
 */
export function planAward(
  student: Student,
  kind: AwardKind,
  belt: Belt,
): PlannedAward {
  const stripes = kind === 'stripe' ? student.stripes + 1 : 0;
  const name = [student.id, student.updatedAt, belt.id, stripes].join('/');
  return {
    id: createNameBasedUuid(name, AWARD_ID_NAMESPACE),
    studentId: student.id,
    kind,
    belt,
    stripes,
  };
}

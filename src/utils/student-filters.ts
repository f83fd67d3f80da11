import sortBy from 'lodash/sortBy';
import type { AwardKind, Belt, Student } from '../types/api';
import { getDayDifference, getGymDate } from './gym-time';
import type { RosterEntry } from './names';
import type { Progress } from './progress';

export const STUDENT_FILTERS = [
  'active',
  'ready',
  'absent',
  'inactive',
] as const;
export type StudentFilter = (typeof STUDENT_FILTERS)[number];

export const ABSENCE_THRESHOLDS_DAYS = [14, 30, 60] as const;

export interface StudentSummary extends RosterEntry {
  belt: Belt;
  progress: Progress;
  dueAward: AwardKind | null;
}

export interface GymDay {
  /** `yyyy-MM-dd` in `timeZone`. */
  today: string;
  timeZone: string;
}

export function countDaysSince(timestamp: string, day: GymDay): number {
  const date = getGymDate(Date.parse(timestamp), day.timeZone);
  return Math.max(0, getDayDifference(date, day.today));
}

/** Days since the last class, or since joining for a student who has had none. */
export function countDaysAbsent(student: Student, day: GymDay): number {
  return student.lastClassDate
    ? getDayDifference(student.lastClassDate, day.today)
    : countDaysSince(student.createdAt, day);
}

function isAbsent(
  { student, progress }: StudentSummary,
  thresholdDays: number,
  day: GymDay,
): boolean {
  const hasUnsyncedCheckIn =
    progress.classCount > student.classesSinceLastAward;
  return (
    !hasUnsyncedCheckIn &&
    countDaysAbsent(student, day) >= thresholdDays &&
    countDaysSince(student.createdAt, day) >= thresholdDays
  );
}

/** Each list keeps the order of `summaries`, except `absent`, which has the longest absence first. */
export function applyStudentFilters(
  summaries: StudentSummary[],
  absenceThresholdDays: number,
  day: GymDay,
): Record<StudentFilter, StudentSummary[]> {
  const active = summaries.filter(({ student }) => student.active);
  return {
    active,
    ready: active.filter(({ dueAward }) => dueAward !== null),
    absent: sortBy(
      active.filter(summary => isAbsent(summary, absenceThresholdDays, day)),
      ({ student }) => -countDaysAbsent(student, day),
    ),
    inactive: summaries.filter(({ student }) => !student.active),
  };
}

import type { TFunction } from 'i18next';
import type { Student } from '../../types/api';
import { roundDuration } from '../../utils/durations';
import { countDaysSince, type GymDay } from '../../utils/student-filters';

/** "Last award 3 months ago" */
export function describeLastAward(
  t: TFunction,
  { lastAwardAt }: Student,
  day: GymDay,
): string {
  if (lastAwardAt === null) {
    return t('students.lastAward.none');
  }
  const { unit, count } = roundDuration(countDaysSince(lastAwardAt, day));
  return count === 0
    ? t('students.lastAward.today')
    : t(`students.lastAward.${unit}`, { count });
}

import chunk from 'lodash/chunk';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { DAYS_PER_WEEK } from '../constants/time';
import type { AttendanceDayCount, StudentAttendance } from '../types/api';
import { addDays, getDayDifference } from './gym-time';

/** A month's label is about three columns wide. */
const MONTH_LABEL_WEEK_COUNT = 3;

export interface MonthLabel {
  weekIndex: number;
  date: string;
}

/** Every day of the period, by week. The last week ends at `to`. */
export function buildHeatmapWeeks({
  from,
  to,
  days,
}: StudentAttendance): AttendanceDayCount[][] {
  const countsByDate = new Map(days.map(day => [day.date, day.checkInCount]));
  const allDays = range(getDayDifference(from, to) + 1).map(dayIndex => {
    const date = addDays(from, dayIndex);
    return { date, checkInCount: countsByDate.get(date) ?? 0 };
  });
  return chunk(allDays, DAYS_PER_WEEK);
}

/** The weeks in which a month starts, except those too near the end to hold a label. */
export function listMonthLabels(weeks: AttendanceDayCount[][]): MonthLabel[] {
  return weeks
    .slice(0, 1 - MONTH_LABEL_WEEK_COUNT)
    .flatMap((week, weekIndex) =>
      week
        .filter(({ date }) => date.endsWith('-01'))
        .map(({ date }) => ({ weekIndex, date })),
    );
}

/** The weekly average leaves out the time before the student joined or first attended. */
export function summarizeAttendance(
  { from, to, days }: StudentAttendance,
  joinDate: string,
): { classCount: number; classesPerWeek: number } {
  const firstClassDate = days[0]?.date ?? to;
  const firstDate = joinDate < firstClassDate ? joinDate : firstClassDate;
  const dayCount =
    getDayDifference(firstDate > from ? firstDate : from, to) + 1;
  const classCount = sumBy(days, day => day.checkInCount);
  return {
    classCount,
    classesPerWeek: classCount / Math.max(1, dayCount / DAYS_PER_WEEK),
  };
}

import { addDays } from '../../utils/gym-time';

export const PERIODS = [
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const;
export type Period = (typeof PERIODS)[number];

/** `yyyy-MM-dd` in the gym's time zone; both days are included. */
export interface DateRange {
  from: string;
  to: string;
}

function getMonthUpTo(to: string): DateRange {
  return { from: `${to.slice(0, 7)}-01`, to };
}

function getYearUpTo(to: string): DateRange {
  return { from: `${to.slice(0, 4)}-01-01`, to };
}

export function getPeriodRange(period: Period, today: string): DateRange {
  switch (period) {
    case 'thisMonth':
      return getMonthUpTo(today);
    case 'lastMonth':
      return getMonthUpTo(addDays(getMonthUpTo(today).from, -1));
    case 'thisYear':
      return getYearUpTo(today);
    case 'lastYear':
      return getYearUpTo(addDays(getYearUpTo(today).from, -1));
  }
}

import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScheduleEntry } from '../../utils/week-schedule';

export interface EntryTexts {
  timeRange: string;
  /** Undefined for a class that is neither open nor cancelled. */
  statusText: string | undefined;
  /** Includes the weekday, which sighted users read from the layout. */
  accessibilityLabel: string;
}

export function useEntryTexts({
  slot,
  date,
  status,
}: ScheduleEntry): EntryTexts {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange, formatWeekday } = useFormatters();
  const timeRange = formatTimeRange(slot.startTime, slot.endTime);
  const statusText = {
    open: t('schedule.checkInOpen'),
    cancelled: t('schedule.cancelledOn', {
      date: formatDate(date, 'dayMonth'),
    }),
    scheduled: undefined,
  }[status];
  const weekdayName = formatWeekday(slot.weekday, 'long');
  return {
    timeRange,
    statusText,
    accessibilityLabel: compact([
      slot.title,
      weekdayName,
      timeRange,
      statusText,
    ]).join(', '),
  };
}

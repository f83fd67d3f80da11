import { useTranslation } from 'react-i18next';
import type { DateFormat } from '../i18n/formatters';
import { getGymDate, getGymTime } from '../utils/gym-time';
import { useFormatters } from './useFormatters';
import { useScheduleState } from './useScheduleState';

type FormatInstant = (instantMs: number, dateFormat?: DateFormat) => string;

/** Formats epoch milliseconds in the gym's time zone. Without `dateFormat`, the date is relative: "Today, 17:52". */
export function useInstantFormatter(): FormatInstant {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate, formatTime } = useFormatters();
  const { timeZone, today } = useScheduleState();
  return function formatInstant(instantMs, dateFormat) {
    const date = getGymDate(instantMs, timeZone);
    return t('common.dateTime', {
      date: dateFormat
        ? formatDate(date, dateFormat)
        : formatRelativeDate(date, today),
      time: formatTime(getGymTime(instantMs, timeZone)),
    });
  };
}

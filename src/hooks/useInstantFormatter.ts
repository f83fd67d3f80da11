import { useTranslation } from 'react-i18next';
import { getGymDate, getGymTime } from '../utils/gym-time';
import { useFormatters } from './useFormatters';
import { useScheduleState } from './useScheduleState';

/** Formats epoch milliseconds in the gym's time zone: "Today, 17:52". */
export function useInstantFormatter(): (instantMs: number) => string {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatters();
  const { timeZone, today } = useScheduleState();
  return instantMs =>
    t('settings.dateTime', {
      date: formatRelativeDate(getGymDate(instantMs, timeZone), today),
      time: formatTime(getGymTime(instantMs, timeZone)),
    });
}

import { useMemo } from 'react';
import { useScheduleState } from '../../hooks/useScheduleState';
import type { GymDay } from '../../utils/student-filters';

/** Keeps its identity until the gym's date or time zone changes. */
export function useGymDay(): GymDay {
  const { today, timeZone } = useScheduleState();
  return useMemo(() => ({ today, timeZone }), [today, timeZone]);
}

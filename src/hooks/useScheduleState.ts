import { useEffect, useMemo, useState } from 'react';
import { useStoreSelector } from '../redux/hooks';
import {
  selectCancellations,
  selectGym,
  selectSlots,
} from '../redux/selectors';
import { getScheduleState, type ScheduleState } from '../utils/class-windows';
import { getGymDate } from '../utils/gym-time';
import { useAdapters } from './useAdapters';

const TICK_INTERVAL_MS = 30_000;

export interface CurrentSchedule extends ScheduleState {
  nowMs: number;
  timeZone: string;
  /** `yyyy-MM-dd` in the gym's time zone. */
  today: string;
}

/** The open and next classes, re-evaluated every 30 s, at each window boundary and on foreground. */
export function useScheduleState(): CurrentSchedule {
  const { appLifecycle } = useAdapters();
  const slots = useStoreSelector(selectSlots);
  const cancellations = useStoreSelector(selectCancellations);
  const timeZone = useStoreSelector(
    state => selectGym(state)?.timeZone ?? 'UTC',
  );
  const [nowMs, setNowMs] = useState(Date.now);

  const schedule = useMemo(
    () => ({
      ...getScheduleState({ slots, cancellations, timeZone, nowMs }),
      nowMs,
      timeZone,
      today: getGymDate(nowMs, timeZone),
    }),
    [slots, cancellations, timeZone, nowMs],
  );

  // Windows open and close on whole minutes, so ticks aligned to the clock land on every boundary.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick(): void {
      timer = setTimeout(
        updateNow,
        TICK_INTERVAL_MS - (Date.now() % TICK_INTERVAL_MS),
      );
    }
    function updateNow(): void {
      clearTimeout(timer);
      setNowMs(Date.now());
      scheduleTick();
    }
    scheduleTick();
    const unsubscribe = appLifecycle.subscribeToForeground(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appLifecycle]);

  return schedule;
}

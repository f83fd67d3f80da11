import { createContext, useCallback, useEffect, useRef, useState } from 'react';
import {
  RELOCK_NOTICE_DURATION_MS,
  STAFF_IDLE_TIMEOUT_MS,
  SYSTEM_DIALOG_IDLE_TIMEOUT_MS,
} from '../constants/staff-lock';
import { lockStaffArea } from '../redux/actions';
import { useStoreDispatch } from '../redux/hooks';
import { useAdapters } from './useAdapters';

const CHECK_INTERVAL_MS = 1000;

/** The seconds until the staff area locks, or null until the notice is due. */
export const RelockCountdownContext = createContext<number | null>(null);

/** True while a file picker or a share sheet is open. */
export const SystemDialogContext = createContext(false);

export interface RelockCountdown {
  secondsLeft: number | null;
  isSystemDialogOpen: boolean;
  reportActivity(): void;
  /** Applies the longer timeout until `systemDialog` settles. */
  waitForSystemDialog<Result>(systemDialog: Promise<Result>): Promise<Result>;
}

/**
 * Locks the staff area when it is idle. It compares timestamps, because timers
 * are suspended in the background and that time must count.
 */
export function useRelockCountdown(isEnabled: boolean): RelockCountdown {
  const dispatch = useStoreDispatch();
  const { appLifecycle } = useAdapters();
  const idlePeriodRef = useRef<{ startMs: number; timeoutMs: number }>(null);
  const [secondsLeft, setSecondsLeft] = useState<number | null>(null);
  const [isSystemDialogOpen, setIsSystemDialogOpen] = useState(false);

  /** Returns true while the staff area stays unlocked. */
  const checkIdlePeriod = useCallback((): boolean => {
    if (!idlePeriodRef.current) {
      return false;
    }
    const { startMs, timeoutMs } = idlePeriodRef.current;
    // The absolute value keeps a clock that is set back from extending the period.
    const remainingMs = timeoutMs - Math.abs(Date.now() - startMs);
    if (remainingMs <= 0) {
      dispatch(lockStaffArea());
      return false;
    }
    const isNoticeDue = remainingMs <= RELOCK_NOTICE_DURATION_MS;
    setSecondsLeft(isNoticeDue ? Math.ceil(remainingMs / 1000) : null);
    return true;
  }, [dispatch]);

  const restartIdlePeriod = useCallback(
    (timeoutMs: number): void => {
      if (checkIdlePeriod()) {
        idlePeriodRef.current = { startMs: Date.now(), timeoutMs };
        setSecondsLeft(null);
      }
    },
    [checkIdlePeriod],
  );

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    idlePeriodRef.current = {
      startMs: Date.now(),
      timeoutMs: STAFF_IDLE_TIMEOUT_MS,
    };
    const timer = setInterval(checkIdlePeriod, CHECK_INTERVAL_MS);
    const unsubscribe = appLifecycle.subscribeToForeground(checkIdlePeriod);
    return () => {
      clearInterval(timer);
      unsubscribe();
      idlePeriodRef.current = null;
      setSecondsLeft(null);
    };
  }, [isEnabled, appLifecycle, checkIdlePeriod]);

  const reportActivity = useCallback(() => {
    // The app receives a touch only when no system dialog covers it.
    setIsSystemDialogOpen(false);
    restartIdlePeriod(STAFF_IDLE_TIMEOUT_MS);
  }, [restartIdlePeriod]);
  const waitForSystemDialog = useCallback(
    <Result>(systemDialog: Promise<Result>): Promise<Result> => {
      setIsSystemDialogOpen(true);
      restartIdlePeriod(SYSTEM_DIALOG_IDLE_TIMEOUT_MS);
      return systemDialog.finally(reportActivity);
    },
    [restartIdlePeriod, reportActivity],
  );

  return {
    secondsLeft: isEnabled ? secondsLeft : null,
    isSystemDialogOpen,
    reportActivity,
    waitForSystemDialog,
  };
}

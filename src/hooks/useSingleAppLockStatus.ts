import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { SingleAppLockState } from '../adapters/types';
import { reportError } from '../services/report-error';
import { useAdapters } from './useAdapters';

const POLL_INTERVAL_MS = 1000;

export interface SingleAppLockStatus {
  /** `unknown` until the first reading, and after a failed one. */
  state: SingleAppLockState | 'unknown';
  isProvisioned: boolean;
}

/** Polls while the screen is focused, because neither platform reports a change. */
export function useSingleAppLockStatus(): SingleAppLockStatus {
  const { singleAppLock } = useAdapters();
  const [state, setState] = useState<SingleAppLockStatus['state']>('unknown');
  const [isProvisioned, setIsProvisioned] = useState(false);

  useFocusEffect(
    useCallback(() => {
      async function readStatus(): Promise<void> {
        try {
          setIsProvisioned(await singleAppLock.isProvisioned());
          setState(await singleAppLock.getState());
        } catch (error) {
          reportError('Reading the single-app lock state failed', error);
          setState('unknown');
        }
      }
      void readStatus();
      const timer = setInterval(readStatus, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [singleAppLock]),
  );

  return { state, isProvisioned };
}

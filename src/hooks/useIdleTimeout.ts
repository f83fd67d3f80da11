import debounce from 'lodash/debounce';
import { createContext, useContext, useEffect, useMemo } from 'react';
import { useStableCallback } from './useStableCallback';

/** Restarts the nearest idle timeout. Sheets, dialogs and text fields call it. */
export const ActivityContext = createContext<() => void>(() => {});

export function useActivityReporter(): () => void {
  return useContext(ActivityContext);
}

/**
 * Calls `onIdle` once `timeoutMs` have passed since mounting or since the last
 * call of the returned function.
 */
export function useIdleTimeout(
  timeoutMs: number,
  onIdle: () => void,
): () => void {
  const handleIdle = useStableCallback(onIdle);
  const restartTimeout = useMemo(
    () => debounce(handleIdle, timeoutMs),
    [handleIdle, timeoutMs],
  );
  useEffect(() => {
    restartTimeout();
    return restartTimeout.cancel;
  }, [restartTimeout]);

  return restartTimeout;
}

import { useEffect, useReducer } from 'react';
import { SYNCING_NOTICE_DELAY_MS } from '../constants/sync';
import { useStoreSelector } from '../redux/hooks';
import { selectIsOffline } from '../redux/selectors';

/**
 * Whether to tell users that an operation is unsent. On a healthy connection it
 * is acknowledged first, so nothing flashes. `pendingSinceMs` is null when none is pending.
 */
export function useIsSyncDelayed(pendingSinceMs: number | null): boolean {
  const isOffline = useStoreSelector(selectIsOffline);
  const [renderCount, requestRender] = useReducer(
    (count: number) => count + 1,
    0,
  );
  const isPending = pendingSinceMs !== null;
  const isOverdue =
    isPending && Date.now() - pendingSinceMs >= SYNCING_NOTICE_DELAY_MS;

  useEffect(() => {
    if (pendingSinceMs === null || isOverdue) {
      return undefined;
    }
    const timer = setTimeout(
      requestRender,
      pendingSinceMs + SYNCING_NOTICE_DELAY_MS - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [pendingSinceMs, isOverdue, renderCount]);

  return isPending && (isOffline || isOverdue);
}

import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that keeps its identity and always calls the latest `callback`. Not for use during rendering. */
export function useStableCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args: Args) => callbackRef.current(...args), []);
}

import { useEffect, useRef } from 'react';
import { TAP_GUARD_DURATION_MS } from '../constants/kiosk';

/** Returns a function that runs `action` unless it ran another within the guard duration. */
export function useTapGuard(): (action: () => void) => void {
  // A timer, not a timestamp, so that a change of the device clock cannot extend the guard.
  const timerRef = useRef<ReturnType<typeof setTimeout> | undefined>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  return action => {
    if (timerRef.current !== undefined) {
      return;
    }
    timerRef.current = setTimeout(() => {
      timerRef.current = undefined;
    }, TAP_GUARD_DURATION_MS);
    action();
  };
}

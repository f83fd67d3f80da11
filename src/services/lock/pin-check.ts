import type { KeyValueStore } from '../../adapters/types';
import { getRemainingLockoutMs, verifyPin } from '../../utils/staff-pin';
import { reportError } from '../report-error';
import {
  clearPinAttempts,
  loadPinAttempts,
  savePinAttempts,
} from './pin-attempt-store';

/**
 * After the clock has been set back, the lockout restarts from the current
 * time. Otherwise it would last until the clock reached the stored time again.
 */
export function readRemainingLockoutMs(store: KeyValueStore): number {
  const nowMs = Date.now();
  const attempts = loadPinAttempts(store);
  if (attempts.lastFailureAt > nowMs) {
    try {
      savePinAttempts(store, { ...attempts, lastFailureAt: nowMs });
    } catch (error) {
      reportError('Restarting the PIN lockout failed', error);
    }
  }
  return getRemainingLockoutMs(attempts, nowMs);
}

/**
 * Stores the attempt as a failure before it compares the PIN, so a restart
 * during the comparison gains no attempt. Rejects when that write fails.
 */
export async function attemptPin(
  store: KeyValueStore,
  pin: string,
  pinHash: string,
): Promise<boolean> {
  if (readRemainingLockoutMs(store) > 0) {
    return false;
  }
  savePinAttempts(store, {
    failureCount: loadPinAttempts(store).failureCount + 1,
    lastFailureAt: Date.now(),
  });
  const isCorrect = await verifyPin(pin, pinHash);
  if (isCorrect) {
    clearPinAttempts(store);
  }
  return isCorrect;
}

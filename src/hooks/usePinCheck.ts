import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PIN_FAILURE_COUNT } from '../constants/staff-lock';
import { SECOND_MS } from '../constants/time';
import { loadPinAttempts } from '../services/lock/pin-attempt-store';
import { attemptPin, readRemainingLockoutMs } from '../services/lock/pin-check';
import { reportError } from '../services/report-error';
import { useAdapters } from './useAdapters';

const COUNTDOWN_INTERVAL_MS = 1000;
const ATTEMPT_WARNING_COUNT = 2;

export interface PinCheck {
  /** Resolves to true for the correct PIN, and never rejects. */
  checkPin(pin: string, pinHash: string): Promise<boolean>;
  isLockedOut: boolean;
  /** Why the last PIN was refused, or the remaining lockout. */
  errorMessage: string | undefined;
  clearError(): void;
}

function formatCountdown(durationMs: number): string {
  const seconds = Math.ceil(durationMs / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Checks the staff PIN offline, under the device's attempt limit. */
export function usePinCheck(): PinCheck {
  const { t } = useTranslation();
  const store = useAdapters().storage.device;
  const [lockoutMs, setLockoutMs] = useState(() =>
    readRemainingLockoutMs(store),
  );
  const [refusalMessage, setRefusalMessage] = useState<string>();
  const isLockedOut = lockoutMs > 0;

  useEffect(() => {
    if (!isLockedOut) {
      return undefined;
    }
    const timer = setInterval(
      () => setLockoutMs(readRemainingLockoutMs(store)),
      COUNTDOWN_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isLockedOut, store]);

  function describeWrongPin(): string | undefined {
    const count = MAX_PIN_FAILURE_COUNT - loadPinAttempts(store).failureCount;
    if (count <= 0) {
      return undefined;
    }
    return count <= ATTEMPT_WARNING_COUNT
      ? t('access.pin.wrongWithTriesLeft', { count })
      : t('access.pin.wrong');
  }

  async function checkPin(pin: string, pinHash: string): Promise<boolean> {
    try {
      const isCorrect = await attemptPin(store, pin, pinHash);
      setRefusalMessage(isCorrect ? undefined : describeWrongPin());
      setLockoutMs(readRemainingLockoutMs(store));
      return isCorrect;
    } catch (error) {
      reportError('Checking the staff PIN failed', error);
      setRefusalMessage(t('access.pin.checkFailed'));
      return false;
    }
  }

  return {
    checkPin,
    isLockedOut,
    errorMessage: isLockedOut
      ? t('access.pin.lockedOut', { time: formatCountdown(lockoutMs) })
      : refusalMessage,
    clearError: () => setRefusalMessage(undefined),
  };
}

import { z } from 'zod';
import type { KeyValueStore } from '../../adapters/types';
import type { PinAttempts } from '../../utils/staff-pin';
import { parseStoredJson } from '../stored-json';

const PIN_ATTEMPTS_KEY = 'pinAttempts';
const FORMAT_VERSION = 1;

const NO_ATTEMPTS: PinAttempts = { failureCount: 0, lastFailureAt: 0 };

const pinAttemptsSchema = z.object({
  failureCount: z.int().nonnegative(),
  lastFailureAt: z.number(),
});

export function loadPinAttempts(store: KeyValueStore): PinAttempts {
  const json = store.getString(PIN_ATTEMPTS_KEY);
  const attempts = json ? parseStoredJson(json, pinAttemptsSchema) : null;
  return attempts ?? NO_ATTEMPTS;
}

/** Throws when the write fails. */
export function savePinAttempts(
  store: KeyValueStore,
  attempts: PinAttempts,
): void {
  store.set(
    PIN_ATTEMPTS_KEY,
    JSON.stringify({ version: FORMAT_VERSION, ...attempts }),
  );
}

export function clearPinAttempts(store: KeyValueStore): void {
  store.remove(PIN_ATTEMPTS_KEY);
}

import { MINUTE_MS } from './time';

export const CORNER_HOLD_DURATION_MS = 3000;

export const MAX_PIN_FAILURE_COUNT = 5;
/** Doubles with each failure after the first lockout. */
export const MIN_PIN_LOCKOUT_MS = 30_000;
export const MAX_PIN_LOCKOUT_MS = 15 * MINUTE_MS;

/** Longer than the first lockout, so that staff can wait for its end at the pad. */
export const PIN_PAD_IDLE_TIMEOUT_MS = 35_000;
/** For a password form that covers the kiosk. */
export const UNLOCK_FORM_IDLE_TIMEOUT_MS = 60_000;

export const STAFF_IDLE_TIMEOUT_MS = 2 * MINUTE_MS;
/** Applies while a file picker or share sheet is open, because the app receives none of its touches. */
export const SYSTEM_DIALOG_IDLE_TIMEOUT_MS = 5 * MINUTE_MS;
export const RELOCK_NOTICE_DURATION_MS = 15_000;

export const ERROR_NOTICE_DURATION_MS = 3000;

import { API_LIMITS } from './api-limits.generated';
import { DAY_MS, MINUTE_MS, SECOND_MS } from './time';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
/** For requests that upload or download a file. */
export const FILE_REQUEST_TIMEOUT_MS = MINUTE_MS;

export const MIN_RETRY_DELAY_MS = 2 * SECOND_MS;
export const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Applies while a check-in window is open or the queue holds an operation. */
export const ACTIVE_REFRESH_INTERVAL_MS = 30 * SECOND_MS;
export const IDLE_REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

/** Consecutive replies with an older revision that indicate a restored database, not a stale reply. */
export const ROLLBACK_REPLY_COUNT = 3;

export const SIGN_OUT_SYNC_TIMEOUT_MS = 15 * SECOND_MS;

/** The server refuses an undo whose `undoneAt` is more than this after `createdAt`. */
export const UNDO_TIMEOUT_MS = API_LIMITS.undoTimeoutMs;

/** An operation that is unacknowledged for less than this is not shown as pending. */
export const SYNCING_NOTICE_DELAY_MS = 1500;
export const STALE_SNAPSHOT_AGE_MS = 7 * DAY_MS;
export const CLOCK_WARNING_OFFSET_MS = 2 * MINUTE_MS;
/** The `Date` header has a resolution of 1 s, so a smaller change of the offset is noise. */
export const CLOCK_OFFSET_TOLERANCE_MS = 2 * SECOND_MS;

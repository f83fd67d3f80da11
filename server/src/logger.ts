import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Drizzle's wrapper lists the bound parameters in its message; its cause does not. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function serializeError(thrown: unknown): Record<string, unknown> {
  const error = unwrapQueryError(thrown);
  if (error instanceof pg.DatabaseError) {
    // PostgreSQL quotes row values in `message` and `detail`, so only identifiers are logged.
    const { code, routine, table, constraint } = error;
    return { type: 'DatabaseError', code, routine, table, constraint };
  }
  return error instanceof Error
    ? { type: error.name, stack: error.stack }
    : { type: typeof error };
}

/** Log an exception under the key `error`, which masks the values that it may hold. */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

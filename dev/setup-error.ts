/** A fault in the developer's environment. Its message is one sentence that includes the fix. */
export class SetupError extends Error {}

export function describeCause(error: unknown): string {
  if (error instanceof AggregateError) {
    return describeCause(error.errors[0]);
  }
  return error instanceof Error ? error.message : String(error);
}

export function createDatabaseSetupError(cause: unknown): SetupError {
  return new SetupError(
    `PostgreSQL is not usable (${describeCause(cause)}): start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE for a user who may create databases.`,
  );
}

/** Prints a `SetupError` as its sentence, and any other error with its stack. */
export function reportFailure(error: unknown): void {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}

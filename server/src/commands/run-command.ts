import pg from 'pg';
import { unwrapQueryError } from '../logger.js';

const UNDEFINED_TABLE_SQLSTATE = '42P01';

function describeFailure(error: unknown): string {
  if (error instanceof AggregateError) {
    return error.errors.map(describeFailure).join('; ');
  }
  if (
    error instanceof pg.DatabaseError &&
    error.code === UNDEFINED_TABLE_SQLSTATE
  ) {
    return `${error.message}; run "npm run migrate" first`;
  }
  return error instanceof Error ? error.message : String(error);
}

/** Reports a failure as one line and exit code 1, instead of a stack trace. */
export async function runCommand(run: () => Promise<void>): Promise<void> {
  try {
    await run();
  } catch (error) {
    console.error(`error: ${describeFailure(unwrapQueryError(error))}`);
    process.exitCode = 1;
  }
}

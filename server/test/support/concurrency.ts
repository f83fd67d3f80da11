import pg from 'pg';
import { expect } from 'vitest';
import { runQuery } from './test-database.js';

const POLL_TIMEOUT_MS = 10_000;

export function runConcurrently<Result>(
  count: number,
  run: (index: number) => PromiseLike<Result>,
) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}

async function countBlockedQueries(databaseUrl: string) {
  const { rowCount } = await runQuery(
    databaseUrl,
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount;
}

/** Locks the rows of `tableName` until each of `requests` waits for them, so they overlap in that order. */
export async function runInLockOrder<Result>(
  databaseUrl: string,
  tableName: string,
  requests: (() => PromiseLike<Result>)[],
) {
  const client = new pg.Client({ connectionString: databaseUrl });
  const results: Promise<Result>[] = [];
  await client.connect();
  try {
    await client.query(`begin; select from ${tableName} for update`);
    for (const sendRequest of requests) {
      results.push(Promise.resolve(sendRequest()));
      await expect
        .poll(() => countBlockedQueries(databaseUrl), {
          timeout: POLL_TIMEOUT_MS,
        })
        .toBe(results.length);
    }
  } finally {
    await client.end();
  }
  return Promise.all(results);
}

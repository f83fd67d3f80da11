import type pg from 'pg';
import {
  BEGIN_STATEMENTS,
  getOnlyRow,
  runTransaction,
  type Database,
  type Executor,
} from './database.js';

// Every write to a gym's rows goes through this module. Incrementing the revision locks the gym's
// row, so the write sees every earlier one and runs alone, across all server processes.

export const INCREMENT_REVISION_SQL =
  'update gyms set revision = revision + 1 where id = $1 returning revision';

async function incrementRevision(
  client: Executor['$client'],
  gymId: string,
): Promise<number> {
  const { rows } = await client.query<{ revision: string }>({
    name: 'increment_revision',
    text: INCREMENT_REVISION_SQL,
    values: [gymId],
  });
  return Number(getOnlyRow(rows).revision);
}

/** `write` must query through `transaction` only: taking a second connection can exhaust the pool. */
export function runGymTransaction<Result>(
  database: Database,
  gymId: string,
  write: (transaction: Executor, revision: number) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async transaction =>
    write(transaction, await incrementRevision(transaction.$client, gymId)),
  );
}

/**
 * The same transaction for a single statement. All of it is sent at once, and PostgreSQL runs it in
 * order, so the gym's lock is not held across round trips. After a failure, `commit` rolls back.
 */
export async function runGymStatement<Row extends pg.QueryResultRow>(
  database: Database,
  gymId: string,
  statement: pg.QueryConfig,
): Promise<{ rows: Row[]; revision: number }> {
  const client = await database.$client.connect();
  let hasFailed = true;
  try {
    const [, revision, { rows }] = await Promise.all([
      client.query(BEGIN_STATEMENTS.readWrite),
      incrementRevision(client, gymId),
      client.query<Row>(statement),
      client.query('commit'),
    ]);
    hasFailed = false;
    return { rows, revision };
  } finally {
    // After a failure, replies may still be outstanding, so the connection is discarded.
    client.release(hasFailed);
  }
}

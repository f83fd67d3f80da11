import { eq, sql } from 'drizzle-orm';
import {
  definePreparedQuery,
  getOnlyRow,
  runTransaction,
  type Database,
  type Executor,
} from './database.js';
import { gyms } from './schema.js';

const incrementRevisionQuery = definePreparedQuery(executor =>
  executor
    .update(gyms)
    .set({ revision: sql`${gyms.revision} + 1` })
    .where(eq(gyms.id, sql.placeholder('gymId')))
    .returning({ revision: gyms.revision })
    .prepare('increment_revision'),
);

/**
 * Every write to a gym's rows goes through here. Incrementing the revision locks the gym's row,
 * so `write` sees every earlier write and runs alone, across all server processes.
 * `write` must query through `transaction` only: taking a second connection can exhaust the pool.
 */
export function runGymTransaction<Result>(
  database: Database,
  gymId: string,
  write: (transaction: Executor, revision: number) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async transaction => {
    const { revision } = getOnlyRow(
      await incrementRevisionQuery(transaction).execute({ gymId }),
    );
    return write(transaction, revision);
  });
}

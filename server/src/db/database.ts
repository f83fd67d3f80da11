import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** The pool, or the connection of an open transaction. */
export type Executor = NodePgDatabase & { $client: Pick<pg.Pool, 'query'> };
export type Database = NodePgDatabase & { $client: pg.Pool };

export function createDatabase(config: Config, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    application_name: 'bowin-server',
    max: config.DATABASE_POOL_SIZE,
    keepAlive: true,
    pipeline: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: config.STATEMENT_TIMEOUT_MS,
    // Releases the gym's row lock if a process freezes in the middle of a transaction.
    idle_in_transaction_session_timeout: config.STATEMENT_TIMEOUT_MS,
    // Drizzle parses dates from text. JIT compilation takes longer than any of these queries.
    options: '-c DateStyle=ISO -c TimeZone=UTC -c jit=off',
  });
  // An 'error' event with no listener ends the process. The pool emits it for idle connections only.
  pool.on('error', () => logger.warn('idle database connection discarded'));
  pool.on('connect', client => {
    client.on('error', error =>
      logger.warn({ error }, 'database connection lost'),
    );
  });
  return drizzle(pool, DRIZZLE_OPTIONS);
}

function memoize<Key extends object, Value>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return key => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}

const getConnectionExecutor = memoize((client: pg.PoolClient): Executor =>
  drizzle(client, DRIZZLE_OPTIONS),
);

/** Builds a prepared query once for each connection, instead of once for each request. */
export function definePreparedQuery<Query>(
  buildQuery: (executor: Executor) => Query,
): (executor: Executor) => Query {
  return memoize(buildQuery);
}

export const BEGIN_STATEMENTS = {
  readWrite: 'begin isolation level read committed',
  consistentRead: 'begin isolation level repeatable read read only',
};

/** Unlike Drizzle's `transaction`, this keeps one executor for each connection, which prepared queries rely on. */
export async function runTransaction<Result>(
  database: Database,
  run: (transaction: Executor) => Promise<Result>,
  mode: keyof typeof BEGIN_STATEMENTS = 'readWrite',
): Promise<Result> {
  const client = await database.$client.connect();
  let isConnectionBroken = false;
  try {
    await client.query(BEGIN_STATEMENTS[mode]);
    const result = await run(getConnectionExecutor(client));
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

/** For a query that always returns a row, such as an insert with `returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`expected 1 row, received ${rows.length}`);
  }
  return row;
}

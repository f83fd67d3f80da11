import { randomUUID } from 'node:crypto';
import {
  Client,
  DatabaseError,
  escapeIdentifier,
  type QueryResultRow,
} from 'pg';
import { DATABASE_URL } from '../settings';
import { createDatabaseSetupError } from '../setup-error';

const CONNECTION_TIMEOUT_MS = 10_000;
const MISSING_DATABASE_SQLSTATE = '3D000';

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement on its own connection. */
export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  statement: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** The keys of the first row name the columns. The other columns get their defaults. */
export async function insertRows(
  databaseUrl: string,
  tableName: string,
  rows: object[],
): Promise<void> {
  const table = escapeIdentifier(tableName);
  const columns = Object.keys(rows[0] ?? {})
    .map(escapeIdentifier)
    .join(', ');
  await queryDatabase(
    databaseUrl,
    `insert into ${table} (${columns})
     select ${columns} from json_populate_recordset(null::${table}, $1)`,
    [JSON.stringify(rows)],
  );
}

async function createDatabase(databaseName: string): Promise<void> {
  await queryDatabase(
    getDatabaseUrl('postgres'),
    `create database ${escapeIdentifier(databaseName)}`,
  ).catch((error: unknown) => {
    throw createDatabaseSetupError(error);
  });
}

export async function createDevelopmentDatabaseIfMissing(): Promise<void> {
  try {
    await queryDatabase(DATABASE_URL, 'select 1');
  } catch (error) {
    const isMissing =
      error instanceof DatabaseError &&
      error.code === MISSING_DATABASE_SQLSTATE;
    if (!isMissing) {
      throw createDatabaseSetupError(error);
    }
    await createDatabase(decodeURI(new URL(DATABASE_URL).pathname.slice(1)));
  }
}

/** An empty database on the PostgreSQL server of `DATABASE_URL`. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const databaseName = `bowin_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(databaseName);
  return {
    url: getDatabaseUrl(databaseName),
    async drop() {
      await queryDatabase(
        getDatabaseUrl('postgres'),
        `drop database ${databaseName} with (force)`,
      );
    },
  };
}

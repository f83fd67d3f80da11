import { randomUUID } from 'node:crypto';
import pg from 'pg';

const POSTGRES_URL =
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@127.0.0.1:5432/bowin_dev';

export interface TestDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

function getDatabaseUrl(name: string): string {
  const url = new URL(POSTGRES_URL);
  url.pathname = `/${name}`;
  return url.href;
}

export async function runQuery(
  url: string,
  text: string,
  values?: unknown[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: url });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** An empty database on the server that DATABASE_URL names. The database in that URL is never opened. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `bowin_test_${randomUUID().replaceAll('-', '')}`;
  const maintenanceUrl = getDatabaseUrl('postgres');
  await runQuery(maintenanceUrl, `create database ${name}`);
  async function drop(): Promise<void> {
    await runQuery(maintenanceUrl, `drop database ${name} with (force)`);
  }
  return { name, url: getDatabaseUrl(name), drop };
}

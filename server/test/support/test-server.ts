import { afterAll, beforeEach } from 'vitest';
import { parseConfig } from '../../src/config.js';
import { createContext } from '../../src/context.js';
import { migrateDatabase } from '../../src/db/migrate-database.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';
import { createTestDatabase } from './test-database.js';

/** Monday 4 January 2027, 18:05 in New York. */
export const START_TIME = '2027-01-04T23:05:00.000Z';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * Serves a throwaway database on a loopback port until the file's tests end. Call it at the top level.
 * The clock stands still, and returns to START_TIME before each test.
 */
export async function startTestServer(
  environment: Record<string, string> = {},
) {
  const database = await createTestDatabase();
  await migrateDatabase(database.url);
  let nowMs = Date.parse(START_TIME);
  const clock = {
    getNow: () => new Date(nowMs),
    set: (time: string) => void (nowMs = Date.parse(time)),
    advance: (durationMs: number) => void (nowMs += durationMs),
  };
  const logLines: string[] = [];
  const context = createContext(
    parseConfig({
      DATABASE_URL: database.url,
      PORT: '0',
      ACCESS_TOKEN_TTL_SECONDS: '86400',
      ...environment,
    }),
    createLogger('info', { write: line => logLines.push(line) }),
    clock.getNow,
  );
  const { port, stop } = await startServer(context);

  beforeEach(() => clock.set(START_TIME));
  afterAll(async () => {
    await stop();
    await database.drop();
  });
  return {
    url: `http://127.0.0.1:${port}`,
    context,
    database,
    clock,
    logLines,
  };
}

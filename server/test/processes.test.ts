import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createApiClient } from './support/http-client.js';
import { spawnServer } from './support/child-processes.js';
import { createTestDatabase, runQuery } from './support/test-database.js';
import { createEmail, createTestGym, login } from './support/test-gym.js';
import { startTestServer } from './support/test-server.js';

const STUDENT_COUNT = 80;
const DEVICE_COUNT = 8;
const POLL_OPTIONS = { timeout: 30_000, interval: 20 };

const server = await startTestServer();
const { database } = server;

/** Child processes use the real clock, so the tokens must be issued on it too. */
function createGymAtRealTime() {
  server.clock.set(new Date().toISOString());
  return createTestGym(server);
}

function terminateConnections() {
  return runQuery(
    database.url,
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and pid <> pg_backend_pid()',
    [database.name],
  );
}

describe('two server processes on one database', () => {
  it('lose and double no check-in when one is killed and all connections are cut', async () => {
    const gym = await createGymAtRealTime();
    const students = await Promise.all(
      Array.from({ length: STUDENT_COUNT }, () => gym.addStudent()),
    );
    const queue = students.map(student => gym.buildCheckIn(student.id));
    const [killedServer, survivingServer] = await Promise.all([
      spawnServer(database.url),
      spawnServer(database.url),
    ]);
    const acknowledgedIds: string[] = [];
    let attemptCount = 0;

    // Like a device, it retries a failure and never sends an acknowledged check-in again.
    async function sendQueue() {
      for (let checkIn = queue.pop(); checkIn; checkIn = queue.pop()) {
        await vi.waitFor(() => {
          const { url } =
            !killedServer.child.killed && attemptCount++ % 2 === 0
              ? killedServer
              : survivingServer;
          return createApiClient(url, gym.accessToken)
            .post('/checkins', checkIn)
            .expect(({ status }) => expect([200, 201]).toContain(status))
            .then();
        }, POLL_OPTIONS);
        if (acknowledgedIds.push(checkIn.id) === STUDENT_COUNT / 4) {
          killedServer.child.kill('SIGKILL');
          await terminateConnections();
        }
      }
    }
    await Promise.all(Array.from({ length: DEVICE_COUNT }, sendQueue));

    const { rows } = await runQuery(
      database.url,
      'select id, status from check_ins where gym_id = $1 order by id',
      [gym.gymId],
    );
    expect(rows).toHaveLength(STUDENT_COUNT);
    expect(rows).toEqual(
      acknowledgedIds.toSorted().map(id => ({ id, status: 'active' })),
    );
  });

  it('share the limit on sign-in attempts', async () => {
    const email = createEmail();
    const [firstServer, secondServer] = await Promise.all([
      spawnServer(database.url),
      spawnServer(database.url),
    ]);
    for (let index = 0; index < 5; index++) {
      await login(firstServer, email).expect(401);
      await login(secondServer, email).expect(401);
    }
    expect((await login(firstServer, email)).status).toBe(429);
  });
});

describe('one server process', () => {
  it('finishes a request in progress on SIGTERM, then exits with 0', async () => {
    const gym = await createGymAtRealTime();
    const student = await gym.addStudent();
    const { child, exitCode, url } = await spawnServer(database.url);
    const lockHolder = new pg.Client({ connectionString: database.url });
    await lockHolder.connect();
    await lockHolder.query('begin; select from gyms for update');

    const response = createApiClient(url, gym.accessToken)
      .post('/checkins', gym.buildCheckIn(student.id))
      .then();
    const waitingQuery =
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
    await vi.waitUntil(
      async () => (await runQuery(database.url, waitingQuery)).rowCount,
      POLL_OPTIONS,
    );
    child.kill('SIGTERM');
    await vi.waitFor(
      () => expect(createApiClient(url).get('/health')).rejects.toThrow(),
      POLL_OPTIONS,
    );
    await lockHolder.end();

    expect([(await response).status, await exitCode]).toEqual([201, 0]);
  });

  it('reports 503 while its database has no tables', async () => {
    const emptyDatabase = await createTestDatabase();
    onTestFinished(emptyDatabase.drop);
    const { url } = await spawnServer(emptyDatabase.url);
    expect(
      (await createApiClient(url).get('/health').expect(503)).body.code,
    ).toBe('database_unavailable');
  });
});

import { describe, expect, it, onTestFinished } from 'vitest';
import { migrateDatabase } from '../src/db/migrate-database.js';
import { runCommand } from './support/child-processes.js';
import { createTestDatabase, runQuery } from './support/test-database.js';
import {
  createEmail,
  createUnconfiguredGym,
  login,
  PASSWORD,
} from './support/test-gym.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

function runCreateOwner(
  email: string,
  input = `${PASSWORD}\n`,
  extraArguments: string[] = [],
) {
  return runCommand(
    'create-owner',
    server.database.url,
    ['--email', email, '--name', 'Dana Reyes', ...extraArguments],
    input,
  );
}

describe('create-owner', () => {
  it('creates an owner with the password from standard input', async () => {
    const email = createEmail();
    await runCreateOwner(email, `${PASSWORD}\r\n`);
    expect((await login(server, email)).body.gyms).toMatchObject([
      { role: 'owner' },
    ]);
  });

  it('refuses a short password', async () => {
    expect(await runCreateOwner(createEmail(), 'short\n')).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^error: password: .*8/),
    });
  });

  it('says to migrate a database that has no tables', async () => {
    const database = await createTestDatabase();
    onTestFinished(database.drop);
    const { output } = await runCommand(
      'create-owner',
      database.url,
      ['--email', createEmail(), '--name', 'Dana Reyes'],
      PASSWORD,
    );
    expect(output).toContain('npm run migrate');
  });

  it('refuses an email that has an account', async () => {
    const { email } = await createUnconfiguredGym(server);
    expect(await runCreateOwner(email)).toEqual({
      exitCode: 1,
      output: expect.stringContaining('already exists'),
    });
  });

  it('gives an existing account another gym with --add-gym', async () => {
    const { email } = await createUnconfiguredGym(server);
    await runCreateOwner(email, PASSWORD, ['--add-gym']);
    expect((await login(server, email)).body.gyms).toHaveLength(2);
  });
});

describe('reset-password', () => {
  it('replaces the password', async () => {
    const { email } = await createUnconfiguredGym(server);
    await runCommand(
      'reset-password',
      server.database.url,
      ['--email', email],
      'a new password\n',
    );
    expect((await login(server, email, 'a new password')).status).toBe(200);
  });
});

describe('migrate', () => {
  it('makes runs that start in the same instant wait for each other', async () => {
    const database = await createTestDatabase();
    onTestFinished(database.drop);
    const results = await Promise.allSettled([
      migrateDatabase(database.url),
      migrateDatabase(database.url),
    ]);
    expect(results.map(result => result.status)).toEqual([
      'fulfilled',
      'fulfilled',
    ]);
  });

  it('applies each migration once when two processes run at once', async () => {
    const database = await createTestDatabase();
    onTestFinished(database.drop);
    const results = await Promise.all([
      runCommand('migrate', database.url),
      runCommand('migrate', database.url),
    ]);
    const listMigrations = (url: string) =>
      runQuery(
        url,
        'select hash from drizzle.__drizzle_migrations order by id',
      );
    expect(results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
    expect((await listMigrations(database.url)).rows).toEqual(
      (await listMigrations(server.database.url)).rows,
    );
  });
});

describe('start', () => {
  it('names DATABASE_URL when it is missing', async () => {
    expect(await runCommand('start', undefined)).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^error: DATABASE_URL/),
    });
  });
});

import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import type { Credentials } from '../../dev/server/messages';
import type { ServerProcess } from '../../dev/server/start-server';
import { SERVER_DIRECTORY } from '../../dev/settings';

/** Creates an owner as an operator does, with `npm run create-owner`. */
export function runCreateOwnerCommand(server: ServerProcess): Credentials {
  const email = `owner-${randomUUID()}@example.com`;
  const password = randomUUID();
  execFileSync(
    'npm',
    ['run', 'create-owner', '--', '--email', email, '--name', 'Marta Reis'],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: server.databaseUrl },
      input: `${password}\n`,
    },
  );
  return { email, password };
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** The process is killed when the test ends, if it is still running. */
function spawnCommand(
  name: string,
  databaseUrl: string | undefined,
  commandArguments: string[] = [],
) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', `src/commands/${name}.ts`, ...commandArguments],
    {
      cwd: SERVER_DIRECTORY,
      env: { PATH: process.env.PATH, DATABASE_URL: databaseUrl, PORT: '0' },
    },
  );
  const exitCode = once(child, 'exit').then(([code]): number | null => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });
  return { child, exitCode };
}

export async function runCommand(
  name: string,
  databaseUrl: string | undefined,
  commandArguments: string[] = [],
  input = '',
) {
  const { child, exitCode } = spawnCommand(name, databaseUrl, commandArguments);
  child.stdin.end(input);
  const output = await Promise.all([text(child.stdout), text(child.stderr)]);
  return { exitCode: await exitCode, output: output.join('') };
}

export async function spawnServer(databaseUrl: string) {
  const { child, exitCode } = spawnCommand('start', databaseUrl);
  const [firstLine] = await once(createInterface(child.stdout), 'line');
  return {
    child,
    exitCode,
    url: `http://127.0.0.1:${JSON.parse(firstLine).port}`,
  };
}

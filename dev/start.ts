import { setTimeout } from 'node:timers/promises';
import concurrently from 'concurrently';
import { getFreePort } from './ports';
import { createDevelopmentDatabaseIfMissing } from './server/database';
import { startServerProcess } from './server/start-server';
import {
  DATABASE_URL,
  LOOPBACK_HOST,
  PROJECT_DIRECTORY,
  SERVER_DIRECTORY,
} from './settings';
import { reportFailure } from './setup-error';
import { addTestLogins, describeTestLogins } from './test-logins';

const HEALTH_POLL_INTERVAL_MS = 250;

type Ports = Record<'server' | 'metro' | 'preview', number>;

/** Creates, migrates and seeds the database, and returns the lines that describe its test logins. */
async function prepareDatabase(): Promise<string[]> {
  await createDevelopmentDatabaseIfMissing();
  const server = await startServerProcess(DATABASE_URL);
  try {
    await addTestLogins(server);
    return await describeTestLogins(server);
  } finally {
    await server.stop();
  }
}

/** Resolves after a signal or when any process exits, and stops the others first. */
async function runProcesses(host: string, ports: Ports): Promise<void> {
  const { result } = concurrently(
    [
      {
        name: 'server',
        command: 'tsx watch --clear-screen=false src/commands/start.ts',
        cwd: SERVER_DIRECTORY,
        env: {
          DATABASE_URL,
          HOST: host,
          PORT: ports.server,
          LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
        },
      },
      {
        name: 'metro',
        command: `react-native start --no-interactive --host ${host} --port ${ports.metro}`,
        cwd: PROJECT_DIRECTORY,
      },
      {
        name: 'preview',
        command: 'tsx dev/preview/serve-sources.ts',
        cwd: PROJECT_DIRECTORY,
        env: { PORT: ports.preview, API_URL: `http://${host}:${ports.server}` },
      },
    ],
    { killOthersOn: ['success', 'failure'] },
  );
  // concurrently has already printed the exit codes.
  await result.catch(() => {
    process.exitCode = 1;
  });
}

async function waitUntilHealthy(apiUrl: string): Promise<void> {
  const isHealthy = (): Promise<boolean> =>
    fetch(`${apiUrl}/health`).then(
      response => response.ok,
      () => false,
    );
  while (!(await isHealthy())) {
    // The timer must not keep this process alive after the server has failed to start.
    await setTimeout(HEALTH_POLL_INTERVAL_MS, null, { ref: false });
  }
}

async function printSummaryWhenReady(
  host: string,
  ports: Ports,
  testLoginLines: string[],
): Promise<void> {
  const serverUrl = `http://${host}:${ports.server}`;
  const previewUrl = `http://${LOOPBACK_HOST}:${ports.preview}`;
  await waitUntilHealthy(serverUrl);
  await waitUntilHealthy(`${previewUrl}/api`);
  const lines = [
    `Browser preview  ${previewUrl}`,
    `Server           ${serverUrl}`,
    `Metro            http://${host}:${ports.metro}`,
    '',
    ...testLoginLines,
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

async function startDevelopment(): Promise<void> {
  const host = process.env.HOST || LOOPBACK_HOST;
  const ports = {
    server: await getFreePort('PORT', 3000, host),
    metro: await getFreePort('METRO_PORT', 8081, host),
    preview: await getFreePort('PREVIEW_PORT', 5173, LOOPBACK_HOST),
  };
  const testLoginLines = await prepareDatabase();
  void printSummaryWhenReady(host, ports, testLoginLines);
  await runProcesses(host, ports);
}

startDevelopment().catch(reportFailure);

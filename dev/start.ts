import { setTimeout } from 'node:timers/promises';
import concurrently from 'concurrently';
import { getFreePort } from './ports';
import { startDevelopmentPreview } from './preview/preview-server';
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

/** Resolves after a signal or when either process exits, and stops the other one first. */
async function runServerAndMetro(
  host: string,
  serverPort: number,
  metroPort: number,
): Promise<void> {
  const { result } = concurrently(
    [
      {
        name: 'server',
        command: 'tsx watch --clear-screen=false src/commands/start.ts',
        cwd: SERVER_DIRECTORY,
        env: {
          DATABASE_URL,
          HOST: host,
          PORT: serverPort,
          LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
        },
      },
      {
        name: 'metro',
        command: `react-native start --no-interactive --host ${host} --port ${metroPort}`,
        cwd: PROJECT_DIRECTORY,
      },
    ],
    { killOthersOn: ['success', 'failure'] },
  );
  // concurrently has already printed the exit codes.
  await result.catch(() => {
    process.exitCode = 1;
  });
}

async function waitUntilHealthy(serverUrl: string): Promise<void> {
  const isHealthy = (): Promise<boolean> =>
    fetch(`${serverUrl}/health`).then(
      response => response.ok,
      () => false,
    );
  while (!(await isHealthy())) {
    // The timer must not keep this process alive after the server has failed to start.
    await setTimeout(HEALTH_POLL_INTERVAL_MS, null, { ref: false });
  }
}

async function startDevelopment(): Promise<void> {
  const host = process.env.HOST || LOOPBACK_HOST;
  const serverPort = await getFreePort('PORT', 3000, host);
  const metroPort = await getFreePort('METRO_PORT', 8081, host);
  const previewPort = await getFreePort('PREVIEW_PORT', 5173, LOOPBACK_HOST);
  const testLoginLines = await prepareDatabase();

  const serverUrl = `http://${host}:${serverPort}`;
  const preview = await startDevelopmentPreview(previewPort, serverUrl);
  const summaryLines = [
    `Browser preview  ${preview.url}`,
    `Server           ${serverUrl}`,
    `Metro            http://${host}:${metroPort}`,
    '',
    ...testLoginLines,
  ];
  void waitUntilHealthy(serverUrl).then(() =>
    console.log(`\n${summaryLines.join('\n')}\n`),
  );
  await runServerAndMetro(host, serverPort, metroPort);
  await preview.stop();
}

startDevelopment().catch(reportFailure);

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

async function startDevelopment(): Promise<void> {
  const host = process.env.HOST || LOOPBACK_HOST;
  const serverPort = await getFreePort('PORT', 3000, host);
  const metroPort = await getFreePort('METRO_PORT', 8081, host);
  const previewPort = await getFreePort('PREVIEW_PORT', 5173, LOOPBACK_HOST);
  const testLoginLines = await prepareDatabase();

  const serverUrl = `http://${host}:${serverPort}`;
  const preview = await startDevelopmentPreview(previewPort, serverUrl);
  const processesStopped = runServerAndMetro(host, serverPort, metroPort);
  console.log(
    [
      '',
      `Browser preview  ${preview.url}`,
      `Server           ${serverUrl}`,
      `Metro            http://${host}:${metroPort}`,
      '',
      ...testLoginLines,
      '',
    ].join('\n'),
  );
  await processesStopped;
  await preview.stop();
}

startDevelopment().catch(reportFailure);

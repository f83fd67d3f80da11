import { fork, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { LOOPBACK_HOST, SERVER_DIRECTORY } from '../settings';
import { SetupError } from '../setup-error';
import { createThrowawayDatabase } from './database';
import type { NewOwner, Owner, ServerReply, ServerRequest } from './messages';

export interface ServerProcess {
  url: string;
  databaseUrl: string;
  /** An owner with an unconfigured gym. The defaults give a new account on each call. */
  createOwner(overrides?: Partial<NewOwner>): Promise<Owner>;
  /** The server's clock keeps running from `instantMs`. */
  setTime(instantMs: number): Promise<void>;
  getTimeMs(): number;
  stop(): Promise<void>;
}

function assertServerPackagesInstalled(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules', 'express'))) {
    throw new SetupError(
      'The server\'s packages are missing: run "npm ci --prefix server".',
    );
  }
}

function receiveReply<Result>(child: ChildProcess): Promise<Result> {
  return new Promise((resolve, reject) => {
    function handleExit(exitCode: number | null): void {
      reject(new Error(`the server exited with code ${exitCode}`));
    }
    child.once('exit', handleExit);
    child.once('message', (reply: ServerReply<Result>) => {
      child.off('exit', handleExit);
      if ('result' in reply) {
        resolve(reply.result);
      } else {
        reject(new Error(reply.errorMessage));
      }
    });
  });
}

/** Migrates `databaseUrl` and starts the server as a child process on a free loopback port. */
export async function startServerProcess(
  databaseUrl: string,
  environment: Record<string, string> = {},
): Promise<ServerProcess> {
  assertServerPackagesInstalled();
  const child = fork(path.join(__dirname, 'entry.mts'), {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', 'tsx'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: LOOPBACK_HOST,
      PORT: '0',
      LOG_LEVEL: 'error',
      ...environment,
    },
  });
  const exit = new Promise(resolve => child.once('exit', resolve));
  const port = await receiveReply<number>(child);

  let clockOffsetMs = 0;
  let previousRequest: Promise<unknown> = Promise.resolve();

  // One request at a time, so that each reply belongs to the latest request.
  function sendRequest<Result>(request: ServerRequest): Promise<Result> {
    const reply = previousRequest.then(() => {
      child.send(request);
      return receiveReply<Result>(child);
    });
    previousRequest = Promise.allSettled([reply]);
    return reply;
  }

  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    databaseUrl,
    async createOwner(overrides) {
      const owner = {
        email: `owner-${randomUUID().slice(0, 8)}@example.com`,
        displayName: 'Marta Reis',
        password: randomUUID(),
        ...overrides,
      };
      const ids = await sendRequest<Pick<Owner, 'userId' | 'gymId'>>({
        type: 'createOwner',
        owner,
      });
      return { ...owner, ...ids };
    },
    async setTime(instantMs) {
      clockOffsetMs = instantMs - Date.now();
      await sendRequest({ type: 'setClockOffset', offsetMs: clockOffsetMs });
    },
    getTimeMs: () => Date.now() + clockOffsetMs,
    async stop() {
      if (child.connected) {
        child.disconnect();
      }
      await exit;
    },
  };
}

/** The server on a database of its own, which `stop` drops. */
export async function startThrowawayServer(
  environment?: Record<string, string>,
): Promise<ServerProcess> {
  const database = await createThrowawayDatabase();
  try {
    const server = await startServerProcess(database.url, environment);
    return { ...server, stop: () => server.stop().finally(database.drop) };
  } catch (error) {
    await database.drop();
    throw error;
  }
}

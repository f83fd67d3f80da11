import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import { createApp } from './app.js';
import { deleteExpiredCredentials } from './auth/auth-sessions.js';
import type { AppContext } from './context.js';

const CLEANUP_INTERVAL_MS = 3_600_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const SHUTDOWN_POLL_INTERVAL_MS = 50;
/** Longer than the 60 s after which common proxies drop an idle connection, so that the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  port: number;
  /** Finishes the requests in progress, then closes the database pool. */
  stop: () => Promise<void>;
}

export async function startServer(context: AppContext): Promise<RunningServer> {
  const { config, database, logger } = context;
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(context),
  );
  await once(server.listen(config.PORT, config.HOST), 'listening');
  const address = server.address();
  const port =
    typeof address === 'object' && address ? address.port : config.PORT;
  logger.info({ host: config.HOST, port }, 'listening');

  function runCleanup(): Promise<void> {
    return deleteExpiredCredentials(database, context.getNow()).catch(
      (error: unknown) =>
        logger.error({ error }, 'deleting expired credentials failed'),
    );
  }
  const initialCleanup = runCleanup();
  const cleanupTimer = setInterval(
    () => void runCleanup(),
    CLEANUP_INTERVAL_MS,
  );

  async function stop(): Promise<void> {
    clearInterval(cleanupTimer);
    const idleTimer = setInterval(
      () => server.closeIdleConnections(),
      SHUTDOWN_POLL_INTERVAL_MS,
    );
    const abortTimer = setTimeout(
      () => server.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS,
    );
    await promisify(server.close.bind(server))();
    clearInterval(idleTimer);
    clearTimeout(abortTimer);
    await initialCleanup;
    await database.$client.end();
    logger.info('stopped');
  }

  return { port, stop };
}

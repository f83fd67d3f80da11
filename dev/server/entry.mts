// The real server, with a clock that the parent process can set. Started by `start-server.ts`.
import { subscribe } from 'node:diagnostics_channel';
import { ServerResponse } from 'node:http';
import { parseConfig } from '../../server/src/config.js';
import { createContext } from '../../server/src/context.js';
import { migrateDatabase } from '../../server/src/db/migrate-database.js';
import { createLogger } from '../../server/src/logger.js';
import { startServer } from '../../server/src/server.js';
import { createOwner } from '../../server/src/staff/operator-accounts.js';
import type { ServerReply, ServerRequest } from './messages.js';

let clockOffsetMs = 0;

function getNow(): Date {
  return new Date(Date.now() + clockOffsetMs);
}

function sendReply(reply: ServerReply<unknown>): void {
  process.send?.(reply);
}

// The app reads the server's time from the Date header, which Node takes from the system clock.
subscribe('http.server.request.start', message => {
  const response: unknown = Reflect.get(Object(message), 'response');
  if (response instanceof ServerResponse) {
    response.setHeader('Date', getNow().toUTCString());
  }
});

const config = parseConfig(process.env);
await migrateDatabase(config.DATABASE_URL);
const context = createContext(config, createLogger(config.LOG_LEVEL), getNow);
const server = await startServer(context);

async function handleRequest(request: ServerRequest): Promise<unknown> {
  if (request.type === 'createOwner') {
    return createOwner(context, request.owner);
  }
  clockOffsetMs = request.offsetMs;
  return null;
}

process.on('message', (request: ServerRequest) => {
  handleRequest(request).then(
    result => sendReply({ result }),
    (error: unknown) => sendReply({ errorMessage: String(error) }),
  );
});
// The channel also closes when the parent is killed, so the server never outlives it.
process.on('disconnect', () => void server.stop());
sendReply({ result: server.port });

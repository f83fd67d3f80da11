import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import type { InMemoryServer } from './in-memory-server';
import { serializeReply } from './router';
import type { ServerRequest } from './types';

const LOOPBACK_HOST = '127.0.0.1';

async function readRequest(message: IncomingMessage): Promise<ServerRequest> {
  const url = new URL(message.url ?? '/', `http://${LOOPBACK_HOST}`);
  const json = await readText(message);
  return {
    method: message.method ?? 'GET',
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: message.headers as ServerRequest['headers'],
    body: json === '' ? undefined : JSON.parse(json),
  };
}

/** Serves `server` over HTTP on a free loopback port. Request bodies must be JSON. */
export async function listenOverHttp(server: InMemoryServer) {
  const httpServer = createServer(async (message, response) => {
    const reply = serializeReply(
      server.handleRequest(await readRequest(message)),
    );
    response.writeHead(reply.status, reply.headers).end(reply.text);
  });
  await once(httpServer.listen(0, LOOPBACK_HOST), 'listening');

  return {
    url: `http://${LOOPBACK_HOST}:${(httpServer.address() as AddressInfo).port}`,
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}

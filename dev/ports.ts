import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { describeCause, SetupError } from './setup-error';

/** Reads the port from the environment variable `variableName`, and checks that it is free. */
export async function getFreePort(
  variableName: string,
  defaultPort: number,
  host: string,
): Promise<number> {
  const port = Number(process.env[variableName] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new SetupError(`Set ${variableName} to a port from 1 to 65535.`);
  }
  const server = createServer().listen(port, host);
  await once(server, 'listening').catch((error: unknown) => {
    throw new SetupError(
      `Port ${port} is not available (${describeCause(error)}): stop the program that uses it, or set ${variableName} to another port.`,
    );
  });
  await promisify(server.close.bind(server))();
  return port;
}

import { parseConfig } from '../config.js';
import { createContext } from '../context.js';
import { startServer } from '../server.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const stopSignal = new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  const server = await startServer(createContext(parseConfig(process.env)));
  await stopSignal;
  await server.stop();
});

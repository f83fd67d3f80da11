// `npm run dev` runs this as its own process, because Vite exits its process on SIGTERM.
import { createServer } from 'vite';
import { LOOPBACK_HOST } from '../settings';
import { createApiProxy, createViteConfig } from './vite-config';

async function serveSources(port: number, apiUrl: string): Promise<void> {
  const server = await createServer({
    ...createViteConfig('development'),
    server: {
      host: LOOPBACK_HOST,
      port,
      strictPort: true,
      proxy: createApiProxy(apiUrl),
    },
  });
  await server.listen();
}

void serveSources(Number(process.env.PORT), String(process.env.API_URL));

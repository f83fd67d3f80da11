import { build, createServer, preview, type ViteDevServer } from 'vite';
import { LOOPBACK_HOST } from '../settings';
import { createApiProxy, createViteConfig } from './vite-config';

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

function toPreviewServer(
  server: Pick<ViteDevServer, 'resolvedUrls' | 'close'>,
): PreviewServer {
  const url = server.resolvedUrls?.local[0];
  if (!url) {
    throw new Error('Vite resolved no local URL for the preview');
  }
  return { url: new URL(url).origin, stop: () => server.close() };
}

/** Serves the sources, and reloads the page when one changes. */
export async function startDevelopmentPreview(
  port: number,
  apiUrl: string,
): Promise<PreviewServer> {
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
  return toPreviewServer(server);
}

/** Keeps function names, so that stack traces and CPU profiles stay readable. */
export async function buildPreview(outputDirectory: string): Promise<void> {
  const config = createViteConfig('production');
  await build({
    ...config,
    build: {
      ...config.build,
      outDir: outputDirectory,
      emptyOutDir: true,
      minify: false,
    },
  });
}

/** Serves the output of `buildPreview` on a free port. */
export async function servePreviewBuild(
  buildDirectory: string,
  apiUrl: string,
): Promise<PreviewServer> {
  const server = await preview({
    ...createViteConfig('production'),
    build: { outDir: buildDirectory },
    preview: { host: LOOPBACK_HOST, port: 0, proxy: createApiProxy(apiUrl) },
  });
  return toPreviewServer(server);
}

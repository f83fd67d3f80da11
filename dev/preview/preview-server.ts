import { build, preview } from 'vite';
import { LOOPBACK_HOST } from '../settings';
import { createApiProxy, createViteConfig } from './vite-config';

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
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
  const url = server.resolvedUrls?.local[0];
  if (!url) {
    throw new Error('Vite resolved no local URL for the preview');
  }
  return { url: new URL(url).origin, stop: () => server.close() };
}

import type { InlineConfig, ProxyOptions } from 'vite';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];

// Libraries ship their browser implementations as `.web.*` files. The app has none.
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
];

// React Native libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

export function createViteConfig(
  mode: 'development' | 'production',
): InlineConfig {
  return {
    configFile: false,
    root: __dirname,
    mode,
    logLevel: 'warn',
    clearScreen: false,
    define: { __DEV__: mode === 'development', global: 'globalThis' },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
    build: {
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
    },
  };
}

/** Serves the API under the preview's own origin, so that the server keeps CORS closed. */
export function createApiProxy(apiUrl: string): Record<string, ProxyOptions> {
  return {
    '/api': { target: apiUrl, rewrite: path => path.replace(/^\/api/, '') },
  };
}

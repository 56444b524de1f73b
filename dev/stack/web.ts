import path from 'node:path';
import type { InlineConfig } from 'vite';
import { onStop } from './command';
import { LOOPBACK } from './emulators';
import type { Ports } from './ports';

const ROOT = 'dev/browser';
const APP_ENTRY = 'dev/browser/main.ts';

// Libraries ship browser twins of their files. The app's own source has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.jsx',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

function createViteConfig(
  mode: 'development' | 'production',
  ports: Ports,
  outDir?: string,
  entry = APP_ENTRY,
): InlineConfig {
  return {
    mode,
    configFile: false,
    root: ROOT,
    cacheDir: path.resolve('.cache/vite'),
    logLevel: 'error',
    define: {
      global: 'globalThis',
      'import.meta.env.ENTRY': JSON.stringify(`./${path.relative(ROOT, entry)}`),
      'process.env.BUNTING_PORT': String(ports.web),
      __DEV__: String(mode === 'development'),
    },
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: {
      // The dependency scanner does not substitute %ENTRY% in index.html.
      entries: path.relative(ROOT, entry),
      extensions: ['.jsx', '.tsx'],
      rolldownOptions: { resolve: { extensions }, moduleTypes },
    },
    build: {
      outDir: outDir && path.resolve(outDir),
      emptyOutDir: true,
      rolldownOptions: { moduleTypes },
    },
  };
}

/** Serves the app from its source, reloading it on each edit. */
export async function serveSource(ports: Ports, host: string): Promise<void> {
  const { createServer } = await import('vite');
  const server = await createServer({
    ...createViteConfig('development', ports),
    server: { host, port: ports.web, strictPort: true },
  });
  onStop(() => server.close());
  await server.listen();
}

/** Builds the module `entry` for production and serves it on a free port. Resolves to its URL. */
export async function serveBuild(ports: Ports, outDir: string, entry?: string): Promise<string> {
  const { build, preview } = await import('vite');
  const config = createViteConfig('production', ports, outDir, entry);
  await build(config);
  const server = await preview({
    ...config,
    preview: { host: LOOPBACK, port: 0 },
  });
  onStop(() => server.close());
  return server.resolvedUrls!.local[0]!;
}

import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import manifest from '../package.json';

/** How an entry point becomes `lib/index.js` in a functions folder. */
export function bundleOptions(entry: string, folder: string): BuildOptions {
  return {
    entryPoints: [entry],
    outfile: path.join(folder, manifest.main),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    logLevel: 'warning',
  };
}

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ID } from '../../dev/stack/ports';

const OUTPUT_DIRECTORY = '.cache/release';
export const TEST_SETTINGS = {
  FIREBASE_API_KEY: 'test',
  FIREBASE_PROJECT_ID: PROJECT_ID,
  MAPBOX_ACCESS_TOKEN: 'test',
  PRIVACY_URL: 'https://bunting.example/privacy',
  SUPPORT_EMAIL: 'support@bunting.example',
  TERMS_URL: 'https://bunting.example/terms',
};

export const PLATFORMS = ['android', 'ios'];

/** Builds the minified release JavaScript of `entryFile` with Metro, and lists its source files. */
export function buildReleaseBundle(platform, entryFile = 'index.js') {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${path.parse(entryFile).name}.${platform}.js`);
  const options = {
    platform,
    dev: false,
    minify: true,
    config: 'test/release/metro.config.js',
    'entry-file': entryFile,
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)]);
  execFileSync('npx', ['react-native', 'bundle', ...flags], {
    env: { ...process.env, ...TEST_SETTINGS },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return {
    bundlePath,
    megabytes: statSync(bundlePath).size / 1e6,
    sourceMap,
    sourcePaths: sourceMap.sources.map(source => path.relative('.', source)),
  };
}

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const FOLDER = '.cache/release';

/** Makes a platform's release JavaScript as its native build would, and lists the files in it. */
export function bundleForPhone(platform, entry = 'index.js') {
  mkdirSync(FOLDER, { recursive: true });
  const file = path.join(FOLDER, `${path.parse(entry).name}.${platform}.js`);
  const options = {
    platform,
    dev: false,
    minify: true,
    'entry-file': entry,
    'bundle-output': file,
    'sourcemap-output': `${file}.map`,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)]);
  execFileSync('npx', ['react-native', 'bundle', ...flags], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const { sources } = JSON.parse(readFileSync(`${file}.map`, 'utf8'));
  return { file, sources: sources.map(source => path.relative('.', source)) };
}

import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import type { Ports } from './ports';

/** A problem that one line explains, with no stack trace. */
export class SetupError extends Error {}

function findProgram(...names: string[]): string | undefined {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return names.flatMap(name => folders.map(folder => path.join(folder, name))).find(existsSync);
}

export function requireEmulatorTools(): void {
  if (!findProgram('java')) throw new SetupError('Java is missing. Install Java 17 or newer.');
  if (!findProgram('firebase'))
    throw new SetupError('The Firebase CLI is missing. Run: npm install -g firebase-tools@14');
}

export function chromiumPath(): string {
  const found =
    process.env.CHROMIUM_PATH ?? findProgram('chromium', 'chromium-browser', 'google-chrome');
  if (!found) throw new SetupError('Chromium is missing. Put it on PATH, or set CHROMIUM_PATH.');
  return found;
}

export async function requireFreePorts(host: string, ports: Ports, setting: string): Promise<void> {
  for (const port of Object.values(ports)) {
    await new Promise((resolve, reject) => {
      const probe = createServer();
      probe.once('error', () =>
        reject(
          new SetupError(
            `Port ${port} is busy. Free it, or move all nine ports with ${setting}=${ports.web + 1000}.`,
          ),
        ),
      );
      probe.listen(port, host, () => probe.close(resolve));
    });
  }
}

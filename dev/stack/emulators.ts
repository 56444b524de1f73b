import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import {
  copyFileSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { context } from 'esbuild';
import project from '../../firebase.json';
import { bundleOptions } from '../../functions/scripts/bundle';
import { buildData } from '../../functions/scripts/data';
import { fail, onStop } from './command';
import { functionsUrlOf, PROJECT_ID, type Ports } from './ports';
import { requireEmulatorTools, requireFreePorts, SetupError } from './prerequisites';

export const LOOPBACK = '127.0.0.1';
/** Long enough for the CLI to download the Firestore emulator on first use. */
const START_WITHIN = 10 * 60_000;

interface EmulatorOptions {
  /** Names the stack's folder under `.dev`. */
  name: string;
  ports: Ports;
  /** The environment variable that moves the ports. */
  portSetting: string;
  host?: string;
  functionsEntry?: string;
  /** Keeps the data from one run to the next, and rebuilds the functions as they are edited. */
  lasting?: boolean;
}

/** Points firebase-admin, in this process and its children, at a stack's emulators. */
export function pointAt(ports: Ports): void {
  Object.assign(process.env, {
    BUNTING_PORT: String(ports.web),
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  });
}

/** Starts Auth, Firestore and Functions, and resolves once the functions answer. */
export async function startEmulators(options: EmulatorOptions): Promise<void> {
  const { name, ports, host = LOOPBACK, lasting } = options;
  requireEmulatorTools();
  await requireFreePorts(host, ports, options.portSetting);

  const folder = path.join('.dev', name);
  // The emulator does not notice edits inside a folder whose name starts with a dot.
  const source = path.join('build', `${name}-functions`);
  const temporary = mkdtempSync(path.join(tmpdir(), 'bunting-'));
  const data = path.join(folder, 'data');
  const log = path.join(folder, 'emulators.log');
  onStop(() => rmSync(temporary, { recursive: true, force: true }));
  mkdirSync(folder, { recursive: true });
  await buildFunctions(options, source);

  // The CLI takes the folder of its configuration file for the project's root.
  const config = `firebase.${name}.json`;
  writeFileSync(config, JSON.stringify(configFor(source, host, ports)));
  onStop(() => rmSync(config, { force: true }));

  const args = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    `--config=${config}`,
  ];
  if (lasting)
    args.push(`--export-on-exit=${data}`, ...(existsSync(data) ? [`--import=${data}`] : []));
  const output = openSync(log, 'w');
  // In its own process group, the CLI gets exactly one interrupt. A second would skip the export.
  const cli = spawn('firebase', args, {
    detached: true,
    stdio: ['ignore', output, output],
    env: cliEnvironment(temporary),
  });
  const exited = once(cli, 'exit');
  void exited.then(() => fail(new SetupError(`The emulators stopped. See ${log}.`)));
  const watchdog = startWatchdog(cli);
  onStop(() => {
    watchdog.stdin.end();
    return exited;
  });

  await untilAnswering(`${functionsUrlOf(LOOPBACK, ports)}/marketplace`, log);
  pointAt(ports);
}

/**
 * Starts a process that interrupts `cli` when its stdin closes. That also happens if this process
 * is killed: tsx sends it SIGKILL when it is too busy to handle SIGINT or SIGTERM within 60 ms.
 */
function startWatchdog(cli: ChildProcess) {
  const watchdog = spawn('sh', ['-c', `read line; kill -INT ${cli.pid}`], {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  cli.on('exit', () => watchdog.kill());
  return watchdog;
}

async function buildFunctions(
  { functionsEntry = 'dev/functions/index.ts', lasting }: EmulatorOptions,
  source: string,
) {
  const build = await context(bundleOptions(functionsEntry, source));
  onStop(() => build.dispose());
  await build.rebuild();
  await buildData(path.join(source, 'lib'));
  copyFileSync('functions/package.json', path.join(source, 'package.json'));
  if (lasting) await build.watch();
}

function configFor(source: string, host: string, { web, firestoreSocket, ...ports }: Ports) {
  const emulators = Object.fromEntries(
    Object.entries(ports).map(([name, port]) => [name, { host, port }]),
  );
  return {
    firestore: project.firestore,
    functions: { source },
    emulators: {
      ...emulators,
      firestore: { ...emulators.firestore, websocketPort: firestoreSocket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

function cliEnvironment(temporary: string) {
  return {
    JAVA_TOOL_OPTIONS: '-Xmx1g -XX:+UseSerialGC',
    ...process.env,
    // The CLI finds the stack to export through a file in this folder, so each stack has its own.
    TMPDIR: temporary,
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
  };
}

/** A callable that has loaded turns down an empty request with status 400. */
async function untilAnswering(url: string, log: string) {
  const deadline = Date.now() + START_WITHIN;
  while (Date.now() < deadline) {
    const ready = readFileSync(log, 'utf8').includes('All emulators ready');
    if (ready && (await fetch(url, { method: 'POST' })).status === 400) return;
    if (ready) break;
    await sleep(250);
  }
  throw new SetupError(`The functions did not load. See ${log}.`);
}

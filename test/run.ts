import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { range } from 'es-toolkit';
import { seedOnce } from '../dev/seed/seedOnce';
import { onStop, runCommand } from '../dev/stack/command';
import { pointAt, startEmulators } from '../dev/stack/emulators';
import { DEV_PORT, portsFrom, PROJECT_ID, TEST_PORT } from '../dev/stack/ports';
import { chromiumPath, SetupError } from '../dev/stack/prerequisites';
import { serveBuild } from '../dev/stack/web';
import { assertIndexesDeclared } from './indexes/indexUsage';

// npm test -- [--attach] [suite] [arguments for the suite's runner]
const isAttached = process.argv.includes('--attach');
const [suiteName, ...runnerArgs] = process.argv.slice(2).filter(arg => arg !== '--attach');

const { BUNTING_PORT = DEV_PORT, BUNTING_TEST_PORT = TEST_PORT } = process.env;
const FIRST_PORT = Number(isAttached ? BUNTING_PORT : BUNTING_TEST_PORT);
const PORTS_PER_STACK = 10;
const BROWSER_WORKER_COUNT = availableParallelism() >= 4 ? 3 : 2;

const startups = [];

/** Starts the emulator stack at `index` unless it is running, and resolves to its ports. */
async function startStack(index = 0) {
  const ports = portsFrom(FIRST_PORT + PORTS_PER_STACK * index);
  const options = { name: `test${index}`, ports, portSetting: 'BUNTING_TEST_PORT' };
  startups[index] ??= isAttached ? pointAt(ports) : startEmulators(options);
  await startups[index];
  return ports;
}

/** Resolves to whether `program`, from node_modules, exited with status 0. */
async function runProgram(program, args, env = {}) {
  const child = spawn(program, args, {
    stdio: 'inherit',
    // A production build of the app leaves NODE_ENV changed in this process.
    env: { ...process.env, ...env, NODE_ENV: 'test' },
  });
  onStop(() => child.kill('SIGINT'));
  const [status] = await once(child, 'exit');
  return status === 0;
}

const runJest = (...projects) =>
  runProgram('jest', [...runnerArgs, '--selectProjects', ...projects]);

const SUITES = {
  unit: () => runJest('unit'),

  async server() {
    await startStack();
    return runJest('server');
  },

  async phone() {
    await startStack();
    await seedOnce();
    const hasPassed = await runJest('android', 'ios');
    await assertIndexesDeclared(PROJECT_ID);
    return hasPassed;
  },

  // The emulator reruns every listener on every write, so each worker gets a stack of its own.
  async browser() {
    const workerIndexes = range(isAttached ? 1 : BROWSER_WORKER_COUNT);
    const stacks = [];
    for (const ports of await Promise.all(workerIndexes.map(startStack))) {
      const appUrl = await serveBuild(ports, `.dev/web${ports.web}`);
      stacks.push({ ports, appUrl, keepsData: isAttached });
    }
    return runProgram('playwright', ['test', `--workers=${stacks.length}`, ...runnerArgs], {
      BUNTING_STACKS: JSON.stringify(stacks),
    });
  },
};

runCommand(async () => {
  if (suiteName && !SUITES[suiteName])
    throw new SetupError(`The suites are: ${Object.keys(SUITES).join(', ')}.`);
  const suiteNames = suiteName ? [suiteName] : Object.keys(SUITES);
  if (suiteNames.includes('browser')) chromiumPath();

  const failedNames = [];
  for (const name of suiteNames) if (!(await SUITES[name]())) failedNames.push(name);
  if (failedNames.length > 0) throw new SetupError(`Failed: ${failedNames.join(', ')}.`);
  return 0;
});

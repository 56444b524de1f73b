import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { seedOnce } from '../dev/seed/seedOnce';
import { onStop, runCommand } from '../dev/stack/command';
import { pointAt, startEmulators } from '../dev/stack/emulators';
import { DEV_PORT, portsFrom, PROJECT_ID, TEST_PORT } from '../dev/stack/ports';
import { chromiumPath, SetupError } from '../dev/stack/prerequisites';
import { serveBuild } from '../dev/stack/web';
import { assertIndexesDeclared } from './indexes/indexUsage';

const jest =
  (...projects) =>
  args => ['jest', ...args, '--selectProjects', ...projects];
const SUITES = {
  unit: jest('unit'),
  server: jest('server'),
  browser: args => ['playwright', 'test', ...args],
  phone: jest('android', 'ios'),
};

async function run(command) {
  // A production build of the app leaves NODE_ENV changed in this process.
  const child = spawn('npx', command, {
    stdio: 'inherit',
    env: { ...process.env, NODE_ENV: 'test' },
  });
  onStop(() => child.kill());
  const [code] = await once(child, 'exit');
  return code === 0;
}

// npm test -- [--attach] [suite] [arguments for the suite's runner]
runCommand(async () => {
  const given = process.argv.slice(2);
  const attach = given.includes('--attach');
  const [suite, ...args] = given.filter(arg => arg !== '--attach');
  if (suite && !SUITES[suite])
    throw new SetupError(`The suites are: ${Object.keys(SUITES).join(', ')}.`);
  const suites = suite ? [suite] : Object.keys(SUITES);
  if (suites.includes('browser')) chromiumPath();

  const { BUNTING_PORT = DEV_PORT, BUNTING_TEST_PORT = TEST_PORT } = process.env;
  const ports = portsFrom(Number(attach ? BUNTING_PORT : BUNTING_TEST_PORT));
  if (attach) {
    pointAt(ports);
  } else if (suite !== 'unit') {
    await startEmulators({ name: 'test', ports, portSetting: 'BUNTING_TEST_PORT' });
    if (suite !== 'server') await seedOnce();
  }
  if (suites.includes('browser')) process.env.APP_URL = await serveBuild(ports, '.dev/test/web');

  const failed = [];
  for (const name of suites) if (!(await run(SUITES[name](args)))) failed.push(name);
  if (failed.length > 0) throw new SetupError(`Failed: ${failed.join(', ')}.`);
  // The browser and phone suites share this project. Each server test checks its own.
  if (suite !== 'unit') await assertIndexesDeclared(PROJECT_ID);
  return 0;
});

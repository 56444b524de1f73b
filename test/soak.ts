import './support/muteGatewayWarnings';
import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { countBy, isEqual, range } from 'es-toolkit';
import { runCommand } from '../dev/stack/command';
import { startEmulators } from '../dev/stack/emulators';
import { portsFrom, TEST_PORT } from '../dev/stack/ports';
import { SetupError } from '../dev/stack/prerequisites';
import { checkModel } from './model/checkModel';
import { RACES } from './model/races';
import { runRace } from './model/runRace';
import { Statistics } from './model/statistics';

const ROUNDS_PER_RACE = 20;
const CONCURRENT_HISTORIES = 4;
const CONCURRENT_ROUNDS = 5;
const RACE_OFFSETS_MS = [0, 5, -5, 20, -20, 60, -60];

const runConcurrently = (workerCount, runWorker) => Promise.all(range(workerCount).map(runWorker));

function parseOptions() {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: String(randomInt(1e9)) },
      actions: { type: 'string', default: '10000' },
    },
  });
  for (const [name, value] of Object.entries(values))
    if (!/^\d+$/.test(value))
      throw new SetupError(`--${name} must be a whole number, got "${value}".`);
  return { firstSeed: Number(values.seed), minActionCount: Number(values.actions) };
}

/** Runs histories with consecutive seeds until they total `minActionCount` distinct requests. */
async function soakModel({ firstSeed, minActionCount }) {
  const statistics = new Statistics();
  const countActions = () => statistics.getTotal('accepted') + statistics.getTotal('refused');
  let nextSeed = firstSeed;
  await runConcurrently(CONCURRENT_HISTORIES, async () => {
    while (countActions() < minActionCount) {
      const seed = nextSeed++;
      await checkModel(seed, statistics);
      console.log(`Seed ${seed} passed: ${countActions()} actions so far`);
    }
  });
  console.table(Object.fromEntries(Object.entries(statistics.actions).sort()));
  console.table(statistics.occurrences);
  console.table(statistics.deepStates);
  const totals = ['accepted', 'refused', 'repeated'].map(
    column => `${statistics.getTotal(column)} ${column}`,
  );
  console.log(`${nextSeed - firstSeed} histories: ${totals.join(', ')}`);
}

async function soakRace(name, race) {
  const rounds = range(ROUNDS_PER_RACE).values();
  const results = [];
  await runConcurrently(CONCURRENT_ROUNDS, async () => {
    for (const round of rounds) {
      const result = await runRace(race, RACE_OFFSETS_MS[round % RACE_OFFSETS_MS.length]);
      const isValid = race.validResults.some(validResult => isEqual(validResult, result));
      assert(isValid, `Race "${name}" ended with ${JSON.stringify(result)}`);
      results.push(result);
    }
  });
  console.log(
    name,
    countBy(results, ([first, second]) => `${first} / ${second}`),
  );
}

// npm run soak -- [--seed N] [--actions N]
runCommand(async () => {
  const options = parseOptions();
  console.log(`Seed: ${options.firstSeed}`);
  const ports = portsFrom(Number(process.env.BUNTING_TEST_PORT ?? TEST_PORT));
  await startEmulators({ name: 'soak', ports, portSetting: 'BUNTING_TEST_PORT' });
  await soakModel(options);
  for (const [name, race] of Object.entries(RACES)) await soakRace(name, race);
  console.log(`No invariant was violated. Seed: ${options.firstSeed}`);
  return 0;
});

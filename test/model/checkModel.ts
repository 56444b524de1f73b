import fc from 'fast-check';
import { assertIndexesDeclared } from '../indexes/indexUsage';
import { createRandom } from './random';
import { Simulation } from './simulation';

const STEP_COUNT = 120;
const REPORTED_TRACE_LINES = 40;

async function runSimulation(generate, statistics) {
  const simulation = new Simulation(createRandom(generate), statistics);
  try {
    await simulation.createAccounts();
    for (let step = 0; step < STEP_COUNT; step += 1) await simulation.runStep();
    await simulation.runToQuiescence();
    await assertIndexesDeclared(simulation.market.projectId);
  } catch (cause) {
    const trace = simulation.trace.slice(-REPORTED_TRACE_LINES).join('\n');
    throw new Error(`${cause.message}\n\nEnd of the trace:\n${trace}`, { cause });
  } finally {
    await simulation.market.close();
  }
}

/** Runs the one history that `seed` determines, and adds what it did to `statistics`. */
export async function checkModel(seed, statistics) {
  const property = fc.asyncProperty(fc.gen(), generate => runSimulation(generate, statistics));
  // Shrinking would replay hundreds of histories on the emulator, so a failure reports its trace.
  const { failed, errorInstance } = await fc.check(property, {
    seed,
    numRuns: 1,
    unbiased: true,
    endOnFailure: true,
  });
  if (failed)
    throw new Error(`Seed ${seed} failed. ${errorInstance.message}`, {
      cause: errorInstance.cause,
    });
}

import assert from 'node:assert/strict';
import { sortBy } from 'es-toolkit';
import { runJob } from '../../functions/src/jobs/runJobs';
import { ignoreInjectedFault, injectCrash } from '../support/faults';
import { assertSameState } from './invariants/assertions';

const CRASH_PROBABILITY = 0.08;
const DUPLICATE_PROBABILITY = 0.08;
const MAX_ROUNDS = 30;

/** A duplicate run may requeue a job, and the local adapters store the time of each call. */
const CHANGED_BY_DUPLICATE = ['jobs', 'localMail', 'localCharges'];

const getSortKey = ({ kind, payload, runAt, attempts }) =>
  [kind, ...Object.values(payload).sort(), runAt, attempts].join();

/** The `[id, job]` pairs that are due. Ids are random, so they are sorted by content instead. */
export function listDueJobs({ state, now }) {
  const dueJobs = state.listEntries('jobs').filter(([, { runAt }]) => runAt <= now);
  return sortBy(dueJobs, [([, job]) => getSortKey(job)]);
}

/** Delivers a job as a trigger may: after a run that crashed part-way, or more than once. */
async function deliverJob(simulation, jobId, job) {
  const { market, random } = simulation;
  const runOnce = label => {
    simulation.recordOccurrence(label, [job.kind, job.payload]);
    return runJob(market.backend, jobId, job).catch(ignoreInjectedFault);
  };

  if (random.drawBoolean(CRASH_PROBABILITY)) {
    const crash = injectCrash(market, { afterCommits: random.choose([1, 2, 3]) });
    await runOnce('job with crash');
    crash.heal();
  }
  await runOnce('job');
  if (random.drawBoolean(DUPLICATE_PROBABILITY)) {
    const before = await simulation.refreshState();
    await runOnce('duplicate job');
    assertSameState(
      await simulation.refreshState(),
      before,
      'A duplicate job wrote',
      CHANGED_BY_DUPLICATE,
    );
  }
}

/** Runs jobs in random order until none is due. One that an outage fails is due again later. */
export async function drainJobs(simulation) {
  for (let round = 0; round < MAX_ROUNDS; round += 1) {
    const dueJobs = new Set(listDueJobs(simulation));
    if (dueJobs.size === 0) return;
    while (dueJobs.size > 0) {
      const entry = simulation.random.choose([...dueJobs]);
      dueJobs.delete(entry);
      await deliverJob(simulation, ...entry);
    }
    await simulation.refreshState();
  }
  assert.fail(`Jobs are still due after ${MAX_ROUNDS} rounds`);
}

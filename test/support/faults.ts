import { runDueJobs } from '../../functions/src/jobs/runJobs';

class InjectedFault extends Error {}

/**
 * Makes one method of an adapter fail a number of `times`. With `when: 'after'` the service does
 * the work and only its answer is lost. The result lists every call's arguments, and can `heal`.
 */
export function injectFault(
  market,
  adapterName,
  method,
  { times = Infinity, when = 'before' } = {},
) {
  const { adapters } = market.backend;
  const adapter = adapters[adapterName];
  const calls = [];
  let left = times;
  adapters[adapterName] = Object.assign(Object.create(adapter), {
    async [method](...args) {
      calls.push(args);
      if (left <= 0) return adapter[method](...args);
      left -= 1;
      if (when === 'after') await adapter[method](...args);
      throw new InjectedFault(`${adapterName}.${method} timed out`);
    },
  });
  return { calls, heal: () => void (left = 0) };
}

/** Awaits `beforeCommit(kind)` ahead of every batch and transaction. The result removes the hook. */
function interceptCommits({ db: { firestore } }, beforeCommit) {
  const { batch: createBatch, runTransaction } = firestore;
  const wrapCommit =
    (kind, commit) =>
    async (...args) => {
      await beforeCommit(kind);
      return commit(...args);
    };
  firestore.runTransaction = wrapCommit('transaction', runTransaction.bind(firestore));
  firestore.batch = () => {
    const batch = createBatch.call(firestore);
    return Object.assign(batch, { commit: wrapCommit('batch', batch.commit.bind(batch)) });
  };
  return () => void Object.assign(firestore, { batch: createBatch, runTransaction });
}

/** Simulates the server process dying: every batch and transaction past `afterCommits` fails. */
export function injectCrash(market, { afterCommits }) {
  let commitCount = 0;
  const heal = interceptCommits(market, () => {
    commitCount += 1;
    if (commitCount > afterCommits)
      throw new InjectedFault(`Crashed after ${afterCommits} commits`);
  });
  return { heal };
}

/** Holds back the next batch until `runConcurrentWork` has finished, as a slow server would. */
export function interleaveBeforeNextBatch(market, runConcurrentWork) {
  let hasRun = false;
  interceptCommits(market, async kind => {
    if (kind !== 'batch' || hasRun) return;
    hasRun = true;
    await runConcurrentWork();
  });
}

export function ignoreInjectedFault(error) {
  if (!(error instanceof InjectedFault)) throw error;
}

/** The arguments of every call that one method of an adapter gets from now on. */
export const callsTo = (market, adapterName, method) =>
  injectFault(market, adapterName, method, { times: 0 }).calls;

/** Lets time pass and runs the work that is due. It gives the number of jobs that an injected fault stopped. */
export async function settleDespiteFaults(market, wait = 0) {
  market.skew += wait;
  let stopped = 0;
  for (;;) {
    const { ran, failures } = await runDueJobs(market.backend);
    failures.forEach(ignoreInjectedFault);
    stopped += failures.length;
    if (ran === 0) return stopped;
  }
}

import { setTimeout as sleep } from 'node:timers/promises';
import type { Backend } from '../../functions/src/core/backend';
import { jobsIn } from '../../functions/src/jobs/enqueue';
import { runJob } from '../../functions/src/jobs/runJobs';

const POLL_INTERVAL_MS = 100;
/** The emulator never retries a trigger, so a job that is still queued after this long is run here. */
const TRIGGER_TIMEOUT_MS = 20_000;

/** Resolves once no untimed job is queued. Rejects with the error of a job that fails. */
export async function waitForJobs(backend: Backend): Promise<void> {
  for (;;) {
    const { docs: queuedJobs } = await jobsIn(backend.db).where('timed', '==', false).get();
    if (queuedJobs.length === 0) return;
    for (const job of queuedJobs) {
      const ageMs = Date.now() - job.createTime.toMillis();
      if (ageMs > TRIGGER_TIMEOUT_MS) await runJob(backend, job.id, job.data());
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

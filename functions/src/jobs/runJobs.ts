import { forEachAsync } from 'es-toolkit';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { HOUR, MINUTE } from '../../../domain/time';
import { JOBS } from '../areas';
import type { Backend } from '../core/backend';
import { isConflict, transact } from '../core/commit';
import { pagesOf } from '../core/database';
import { jobsIn } from './enqueue';
import type { Job, JobHandler, JobKind } from './kinds';

const QUICK_ATTEMPTS = 5;

/** Runs a job and removes it. A failed one stays, for the trigger's retry and the schedule. */
export async function runJob(backend: Backend, jobId: string, job: Job): Promise<void> {
  const ref = jobsIn(backend.db).doc(jobId);
  try {
    await (JOBS[job.kind] as JobHandler<JobKind>)(backend, job.payload);
    await ref.delete();
  } catch (error) {
    const lostRace = isConflict(error) && job.attempts < QUICK_ATTEMPTS;
    await transact(backend, async commit => {
      const stored = await commit.get(ref);
      if (!stored) return;
      const attempts = stored.attempts + 1;
      if (lostRace) {
        // A new document fires the trigger again at once.
        commit.delete(ref);
        commit.set(ref.parent.doc(), { ...stored, attempts, timed: false });
      } else {
        commit.update(ref, {
          attempts,
          runAt: commit.now + Math.min(2 ** attempts * MINUTE, HOUR),
        });
      }
    });
    if (!lostRace) throw error;
  }
}

/** Runs every due job, oldest first and `concurrency` at a time. A failure does not stop the rest. */
export async function runDueJobs(
  backend: Backend,
  { concurrency = 1 } = {},
): Promise<{ ran: number; failures: unknown[] }> {
  const due = jobsIn(backend.db).where('runAt', '<=', backend.clock()).orderBy('runAt');
  const failures: unknown[] = [];
  let ran = 0;
  const runAndRecord = async (job: QueryDocumentSnapshot<Job>) => {
    try {
      await runJob(backend, job.id, job.data());
      ran += 1;
    } catch (error) {
      logger.error(`Job ${job.id} (${job.data().kind}) failed`, error);
      failures.push(error);
    }
  };
  for await (const page of pagesOf(due)) await forEachAsync(page, runAndRecord, { concurrency });
  return { ran, failures };
}

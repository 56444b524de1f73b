import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '../../domain/time';
import { rowsOf, type Database } from '../../functions/src/core/database';
import { jobsIn } from '../../functions/src/jobs/enqueue';

/** Waits for the trigger to finish the work that has been queued. */
export async function untilFollowedUp(db: Database): Promise<void> {
  const deadline = Date.now() + MINUTE;
  for (;;) {
    const queued = await rowsOf(jobsIn(db).where('timed', '==', false));
    if (queued.length === 0) return;
    if (Date.now() > deadline) throw new Error(`Jobs are stuck: ${queued.map(({ kind }) => kind)}`);
    await sleep(40);
  }
}

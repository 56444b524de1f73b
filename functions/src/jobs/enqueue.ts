import type { Writer } from '../core/commit';
import type { Database } from '../core/database';
import type { Job, JobKind, JobPayloads } from './kinds';

export const jobsIn = (db: Database) => db.at<Job>('jobs');

/** Records work in the commit that causes it, to run straight after it or from `runAt`. */
export function enqueue<Kind extends JobKind>(
  writer: Writer,
  kind: Kind,
  payload: JobPayloads[Kind],
  runAt = writer.now,
): void {
  writer.set(jobsIn(writer.db).doc(), {
    kind,
    payload,
    runAt,
    timed: runAt > writer.now,
    attempts: 0,
  });
}

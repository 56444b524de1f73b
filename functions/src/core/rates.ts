import { RATES, type RateName } from '../../../domain/rates';
import { Refused } from '../../../domain/refusals';
import { MINUTE } from '../../../domain/time';
import type { Database } from './database';
import type { CallerCommit, StagedCall } from './handlers';
import { commitOptimistically, updateIfUnchanged } from './optimisticCommit';

interface Usage {
  count: number;
  windowEndsAt: number;
}

export const getUsageRef = (db: Database, userId: string, name: RateName) =>
  db.at<Usage>('usage').doc(`${userId}_${name}`);

/** Returns `stored` with one more use, or refuses with the minutes left to wait. */
function incrementUsage(stored: Usage | undefined, name: RateName, now: number): Usage {
  const usage =
    stored && now < stored.windowEndsAt
      ? stored
      : { count: 0, windowEndsAt: now + RATES[name].window };
  if (usage.count >= RATES[name].limit) {
    const count = Math.ceil((usage.windowEndsAt - now) / MINUTE);
    throw new Refused('rate_limited', { values: { count } });
  }
  return { ...usage, count: usage.count + 1 };
}

/** Counts one use against the caller's rate, or refuses. */
export async function consumeRateLimit(commit: CallerCommit, name: RateName): Promise<void> {
  const ref = getUsageRef(commit.db, commit.user.id, name);
  commit.set(ref, incrementUsage(await commit.get(ref), name, commit.now));
}

/** `consumeRateLimit` in a commit of its own, for a call that has prefetched the usage document. */
export function consumePrefetchedRateLimit(call: StagedCall, name: RateName): Promise<void> {
  const { db, clock } = call.backend;
  const ref = getUsageRef(db, call.user.id, name);
  return commitOptimistically(call, async (documents, writer) => {
    const snapshot = await documents.getSnapshot(ref);
    const usage = incrementUsage(snapshot.data(), name, clock());
    if (snapshot.exists) updateIfUnchanged(writer, snapshot, usage);
    else writer.create(ref, usage);
  });
}

import { RATES, type RateName } from '../../../domain/rates';
import { Refused } from '../../../domain/refusals';
import { MINUTE } from '../../../domain/time';
import type { Database } from './database';
import type { CallerCommit } from './handlers';

interface Usage {
  count: number;
  windowEndsAt: number;
}

export const getUsageRef = (db: Database, userId: string, name: RateName) =>
  db.at<Usage>('usage').doc(`${userId}_${name}`);

/** Counts one use against the caller's rate, or refuses with the minutes left to wait. */
export async function consumeRateLimit(commit: CallerCommit, name: RateName): Promise<void> {
  const ref = getUsageRef(commit.db, commit.user.id, name);
  const stored = await commit.get(ref);
  const usage =
    stored && commit.now < stored.windowEndsAt
      ? stored
      : { count: 0, windowEndsAt: commit.now + RATES[name].window };
  if (usage.count >= RATES[name].limit) {
    const count = Math.ceil((usage.windowEndsAt - commit.now) / MINUTE);
    throw new Refused('rate_limited', { values: { count } });
  }
  commit.set(ref, { ...usage, count: usage.count + 1 });
}

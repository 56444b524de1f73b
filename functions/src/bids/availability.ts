import { difference, isEqual, union } from 'es-toolkit';
import { PROVIDER_LIMITS } from '../../../domain/actions/bids';
import { Refused } from '../../../domain/refusals';
import { DAY, venueDay } from '../../../domain/time';
import type { Handler } from '../core/handlers';
import { consumeRateLimit } from '../core/rates';
import { enqueue } from '../jobs/enqueue';

/** Resuming also brings the requests that were published during the pause and are still open. */
export const setPaused: Handler<'setPaused'> = async (commit, { paused }) => {
  const ref = commit.db.doc('providerProfiles', commit.user.id);
  if ((await commit.find(ref)).paused === paused) return;
  commit.update(ref, { paused });
  if (paused) return;
  await consumeRateLimit(commit, 'serviceArea');
  enqueue(commit, 'matchProvider', { providerId: commit.user.id });
};

export const setCapacity: Handler<'setCapacity'> = async (commit, { capacity }) => {
  const ref = commit.db.doc('providerSettings', commit.user.id);
  if ((await commit.find(ref)).capacity !== capacity) commit.update(ref, { capacity });
};

export const setDaysBlocked: Handler<'setDaysBlocked'> = async (commit, { days, blocked }) => {
  const ref = commit.db.doc('providerSettings', commit.user.id);
  const before = (await commit.find(ref)).blockedDays;
  // Days that have passed in every time zone are dropped, so they never use up the limit.
  const yesterday = venueDay(commit.now - DAY, 'UTC');
  const blockedDays = (blocked ? union : difference)(before, days)
    .filter(day => day >= yesterday)
    .sort();
  const limit = PROVIDER_LIMITS.blockedDays;
  if (blockedDays.length > limit) throw new Refused('too_many_blocked_days', { values: { limit } });
  if (!isEqual(blockedDays, before)) commit.update(ref, { blockedDays });
};

import type { Bid } from '../../../domain/model/bids';
import type { PublishedNeed } from '../../../domain/model/events';
import { isActive, type User } from '../../../domain/model/people';
import { whyClosed } from '../../../domain/offers';
import { Refused } from '../../../domain/refusals';
import { refuseIfBlocked } from '../accounts/blocks';
import type { Commit } from '../core/commit';

export function refuseIfClosed(bid: Bid, need: PublishedNeed, now: number): void {
  const reason = whyClosed(bid, need, now);
  if (reason) throw new Refused(reason);
}

/** A bid's provider, unless they have left or one of the two has blocked the other. */
export async function reachableProvider(commit: Commit, bid: Bid): Promise<User> {
  const [provider] = await Promise.all([
    commit.find(commit.db.doc('users', bid.providerId)),
    refuseIfBlocked(commit, bid.ownerId, bid.providerId),
  ]);
  if (!isActive(provider)) throw new Refused('provider_gone');
  return provider;
}

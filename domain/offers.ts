import type { Bid } from './model/bids';
import type { PublishedNeed } from './model/events';

/** Why an offer can no longer be answered. A bid's status trails its need's, so both are asked. */
export function whyClosed(bid: Bid, need: PublishedNeed, now: number) {
  if (need.status !== 'open' || now >= need.event.endAt) return 'need_closed';
  return bid.status === 'pending' ? null : 'bid_not_pending';
}

/** The date or place has moved since the provider last stood by the offer. */
export const isOutdated = (bid: Bid, need: PublishedNeed) =>
  bid.eventRevision < need.event.revision;

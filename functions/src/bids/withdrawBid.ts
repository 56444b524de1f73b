import { FieldValue } from 'firebase-admin/firestore';
import type { Bid } from '../../../domain/model/bids';
import { Refused } from '../../../domain/refusals';
import type { Commit } from '../core/commit';
import type { Handler } from '../core/handlers';
import { findOwnBid } from './checks';
import { notifyOfBid } from './notices';
import { endBid } from './status';

export const withdrawBid: Handler<'withdrawBid'> = async (commit, { bidId }) => {
  const bid = await findOwnBid(commit, bidId);
  if (bid.status === 'withdrawn') return;
  if (bid.status !== 'pending') throw new Refused('bid_not_pending');
  withdraw(commit, bid);
};

/** Withdraws a bid that this commit has read and found pending. */
export function withdraw(commit: Commit, bid: Bid): void {
  endBid(commit, bid, 'withdrawn');
  commit.update(commit.db.need(bid.needId), { bidCount: FieldValue.increment(-1) });
  notifyOfBid(commit, 'organizer', 'bid_withdrawn', bid);
}

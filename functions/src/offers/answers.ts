import { FieldValue } from 'firebase-admin/firestore';
import { withTurn, type Bid, type PriceTurn } from '../../../domain/model/bids';
import type { PublishedNeed } from '../../../domain/model/events';
import { Refused } from '../../../domain/refusals';
import { listBlockRefs } from '../accounts/blocks';
import { notifyOfBid } from '../bids/notices';
import { endBid } from '../bids/status';
import type { Commit } from '../core/commit';
import type { CallerCommit, Handler } from '../core/handlers';
import { reachableProvider, refuseIfClosed } from './checks';

async function findReceivedBid(commit: CallerCommit, bidId: string): Promise<Bid> {
  const bid = await commit.find(commit.db.doc('bids', bidId));
  if (bid.ownerId !== commit.user.id) throw new Refused('not_found');
  return bid;
}

const findNeed = (commit: Commit, { needId }: Bid) =>
  commit.find(commit.db.need(needId)) as Promise<PublishedNeed>;

export const declineBid: Handler<'declineBid'> = async (commit, { bidId }) => {
  const bid = await findReceivedBid(commit, bidId);
  if (bid.status === 'declined') return;
  refuseIfClosed(bid, await findNeed(commit, bid), commit.now);
  decline(commit, bid);
};

/** Declines a bid that this commit has read and found pending. */
export function decline(commit: Commit, bid: Bid): void {
  endBid(commit, bid, 'declined');
  commit.update(commit.db.need(bid.needId), { bidCount: FieldValue.increment(-1) });
  notifyOfBid(commit, 'provider', 'bid_declined', bid);
}

/** A proposal leaves the bid's price and revision alone: only a provider's own price is accepted. */
export const proposePrice: Handler<'proposePrice'> = async (commit, { bidId, revision, price }) => {
  const { db } = commit;
  const bid = await findReceivedBid(commit, bidId);
  const { ownerId, providerId } = bid;
  commit.prefetch(db.doc('users', providerId), ...listBlockRefs(db, ownerId, providerId));
  refuseIfClosed(bid, await findNeed(commit, bid), commit.now);
  if (bid.revision !== revision) throw new Refused('bid_revised');
  if (price === bid.counterPrice) return;
  if (price === bid.price) throw new Refused('same_price', { field: 'price' });
  await reachableProvider(commit, bid);

  const { currency } = bid;
  const turn: PriceTurn = { by: 'organizer', kind: 'proposed', price, currency, at: commit.now };
  commit.update(db.doc('bids', bidId), {
    counterPrice: price,
    history: withTurn(bid.history, turn),
    seenByOrganizer: true,
  });
  notifyOfBid(commit, 'provider', 'counter_offer', bid, price);
};

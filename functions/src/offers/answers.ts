import { FieldValue } from 'firebase-admin/firestore';
import { withTurn, type PriceTurn } from '../../../domain/model/bids';
import type { PublishedNeed } from '../../../domain/model/events';
import { Refused } from '../../../domain/refusals';
import { notifyOfBid } from '../bids/notices';
import { endBid } from '../bids/status';
import type { Commit } from '../core/commit';
import type { CallerCommit, Handler } from '../core/handlers';
import { reachableProvider, refuseIfClosed } from './checks';

async function openOffer(commit: CallerCommit, bidId: string) {
  const bid = await commit.find(commit.db.doc('bids', bidId));
  if (bid.ownerId !== commit.user.id) throw new Refused('not_found');
  return { bid, need: (await commit.find(commit.db.need(bid.needId))) as PublishedNeed };
}

export const declineBid: Handler<'declineBid'> = async (commit, { bidId }) => {
  const { bid, need } = await openOffer(commit, bidId);
  if (bid.status === 'declined') return;
  refuseIfClosed(bid, need, commit.now);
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
  const { bid, need } = await openOffer(commit, bidId);
  refuseIfClosed(bid, need, commit.now);
  if (bid.revision !== revision) throw new Refused('bid_revised');
  if (price === bid.counterPrice) return;
  if (price === bid.price) throw new Refused('same_price', { field: 'price' });
  await reachableProvider(commit, bid);

  const { currency } = bid;
  const turn: PriceTurn = { by: 'organizer', kind: 'proposed', price, currency, at: commit.now };
  commit.update(commit.db.doc('bids', bidId), {
    counterPrice: price,
    history: withTurn(bid.history, turn),
    seenByOrganizer: true,
  });
  notifyOfBid(commit, 'provider', 'counter_offer', bid, price);
};

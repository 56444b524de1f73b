import type { PriceTurn } from '../../../domain/model/bids';
import type { PublishedNeed } from '../../../domain/model/events';
import { Refused } from '../../../domain/refusals';
import { notifyOfBid } from '../bids/notices';
import type { CallerCommit, Handler } from '../core/handlers';
import { reachableProvider, refuseIfClosed } from './checks';

async function openOffer(commit: CallerCommit, bidId: string) {
  const ref = commit.db.doc('bids', bidId);
  const bid = await commit.find(ref);
  if (bid.ownerId !== commit.user.id) throw new Refused('not_found');
  return { ref, bid, need: (await commit.find(commit.db.need(bid.needId))) as PublishedNeed };
}

export const declineBid: Handler<'declineBid'> = async (commit, { bidId }) => {
  const { ref, bid, need } = await openOffer(commit, bidId);
  if (bid.status === 'declined') return;
  refuseIfClosed(bid, need, commit.now);
  commit.update(ref, { status: 'declined', counterPrice: null, seenByOrganizer: true });
  commit.update(commit.db.need(need.id), { bidCount: need.bidCount - 1 });
  notifyOfBid(commit, 'provider', 'bid_declined', bid);
};

/** A proposal leaves the bid's price and revision alone: only a provider's own price is accepted. */
export const proposePrice: Handler<'proposePrice'> = async (commit, { bidId, revision, price }) => {
  const { ref, bid, need } = await openOffer(commit, bidId);
  refuseIfClosed(bid, need, commit.now);
  if (bid.revision !== revision) throw new Refused('bid_revised');
  if (price === bid.counterPrice) return;
  if (price === bid.price) throw new Refused('same_price', { field: 'price' });
  await reachableProvider(commit, bid);

  const { currency } = bid;
  const turn: PriceTurn = { by: 'organizer', kind: 'proposed', price, currency, at: commit.now };
  commit.update(ref, {
    counterPrice: price,
    history: [...bid.history, turn],
    seenByOrganizer: true,
  });
  notifyOfBid(commit, 'provider', 'counter_offer', bid, price);
};

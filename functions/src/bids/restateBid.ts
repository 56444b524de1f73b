import { isEqual } from 'es-toolkit';
import type { InputOf } from '../../../domain/actions';
import { offerOf, type Offer } from '../../../domain/bidding';
import { withTurn, type Bid, type PriceTurn } from '../../../domain/model/bids';
import type { PublishedNeed } from '../../../domain/model/events';
import { Refused } from '../../../domain/refusals';
import { refuseIfBlocked } from '../accounts/blocks';
import type { CallerCommit } from '../core/handlers';
import { checkOffer, findOwnBid } from './checks';
import { notifyOfBid } from './notices';

/**
 * Stands by a bid, with or without changes to it. Either way it answers a moved event and a
 * counter-offer. With nothing to change or answer, nothing is written.
 */
export async function restateBid(
  commit: CallerCommit,
  { bidId, eventRevision, ...changes }: InputOf<'keepBid'> & Partial<Offer>,
): Promise<void> {
  const { db, now } = commit;
  const before = await findOwnBid(commit, bidId);
  if (before.status !== 'pending') throw new Refused('bid_not_pending');
  const [need] = await Promise.all([
    commit.find(db.need(before.needId)) as Promise<PublishedNeed>,
    refuseIfBlocked(commit, before.providerId, before.ownerId),
  ]);
  const bid: Bid = {
    ...before,
    ...changes,
    eventRevision,
    event: need.event,
    changed: false,
    before: null,
    counterPrice: null,
    seenByOrganizer: false,
  };
  checkOffer(bid, need, now);

  const revised = !isEqual(offerOf(bid), offerOf(before));
  const kind = priceTurnOf(before, bid);
  if (!revised && !kind && eventRevision === before.eventRevision) return;
  if (revised) {
    bid.revision += 1;
    bid.revisedAt = now;
  }
  if (kind) {
    const { price, currency } = bid;
    bid.history = withTurn(bid.history, { by: 'provider', kind, price, currency, at: now });
  }
  commit.set(db.doc('bids', bidId), bid);
  const news = kind === 'took' ? 'counter_taken' : revised ? 'bid_revised' : 'bid_kept';
  notifyOfBid(commit, 'organizer', news, bid);
}

/** What a restated offer adds to the price history, if anything. */
function priceTurnOf(before: Bid, { price, currency }: Offer): PriceTurn['kind'] | null {
  if (currency !== before.currency) return 'revised';
  if (price === before.price) return before.counterPrice === null ? null : 'kept';
  return price === before.counterPrice ? 'took' : 'revised';
}

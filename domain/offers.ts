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

/** How far an offer is above the need's cap. A price in another currency is not compared. */
export function excessOf(
  { price, currency }: Pick<Bid, 'price' | 'currency'>,
  { budgetCap, event }: Pick<PublishedNeed, 'budgetCap' | 'event'>,
): number {
  return budgetCap !== null && currency === event.currency ? Math.max(0, price - budgetCap) : 0;
}

/** Orders offers from cheap to dear within each currency, with the event's currency first. */
export const byPriceIn = (eventCurrency: string) => (a: Bid, b: Bid) => {
  if (a.currency === b.currency) return a.price - b.price;
  if (a.currency === eventCurrency) return -1;
  return b.currency === eventCurrency || a.currency > b.currency ? 1 : -1;
};

import type { Bid } from './model/bids';
import type { EventBrief } from './model/events';
import type { BidTemplate } from './model/providers';
import type { Refusal } from './refusals';
import { coverageOf, type Span } from './time';

/** What a provider states in a bid. */
export type Offer = Pick<Bid, 'price' | 'currency' | 'availableFrom' | 'availableTo' | 'terms'>;

export function offerOf({ price, currency, availableFrom, availableTo, terms }: Offer): Offer {
  return { price, currency, availableFrom, availableTo, terms };
}

/** Why an availability cannot be offered for an event, beside the end of it that has to move. */
export function faultInAvailability(offer: Offer, event: Span): Refusal | null {
  if (offer.availableTo <= event.startAt) return { code: 'no_overlap', field: 'availableTo' };
  if (offer.availableFrom >= event.endAt) return { code: 'no_overlap', field: 'availableFrom' };
  return coverageOf(offer, event) > 0 ? null : { code: 'end_before_start', field: 'availableTo' };
}

/** The offer that a template makes for the whole of an event. */
export function offerFromTemplate(
  { pricing, amount, currency, terms }: BidTemplate,
  { guestCount, startAt, endAt }: EventBrief,
): Offer {
  const price = pricing === 'per_guest' ? amount * guestCount : amount;
  return { price, currency, availableFrom: startAt, availableTo: endAt, terms };
}

import type { Bid } from '../../../../domain/model/bids';
import type { Engagement } from '../../../../domain/model/engagements';
import {
  isPublished,
  type Event,
  type Need,
  type PublishedNeed,
} from '../../../../domain/model/events';
import { byPriceIn } from '../../../../domain/offers';

/** A place in the lineup: a need with its booking, or with the offers that could fill it. */
export interface Spot {
  id: string;
  need: PublishedNeed;
  booking: Engagement | undefined;
  offers: Bid[];
}

export function spotsOf(
  event: Event,
  needs: Need[],
  offers: Bid[],
  bookings: Engagement[],
): Spot[] {
  return event.needIds.flatMap(id => {
    const need = needs.find(candidate => candidate.id === id);
    if (!isPublished(need) || need.status === 'closed') return [];
    const booking = bookings.find(({ needId }) => needId === id);
    const vacant = need.status === 'open' && !booking;
    const candidates = vacant ? offers.filter(({ needId }) => needId === id) : [];
    return [{ id, need, booking, offers: candidates.sort(byPriceIn(event.currency)) }];
  });
}

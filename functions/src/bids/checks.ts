import { faultInAvailability, type Offer } from '../../../domain/bidding';
import type { Bid } from '../../../domain/model/bids';
import type { PublishedNeed } from '../../../domain/model/events';
import { Refused } from '../../../domain/refusals';
import type { CallerCommit } from '../core/handlers';

/** Someone else's bid is reported as missing, so that its id reveals nothing. */
export async function findOwnBid(commit: CallerCommit, bidId: string): Promise<Bid> {
  const bid = await commit.find(commit.db.doc('bids', bidId));
  if (bid.providerId !== commit.user.id) throw new Refused('not_found');
  return bid;
}

/** Refuses an offer unless the need takes bids and the offer fits the event as it now stands. */
export function checkOffer(
  offer: Offer & Pick<Bid, 'eventRevision'>,
  { status, event }: PublishedNeed,
  now: number,
): void {
  if (status !== 'open' || now >= event.endAt) throw new Refused('need_closed');
  if (offer.eventRevision !== event.revision) throw new Refused('event_changed');
  const fault = faultInAvailability(offer, event);
  if (fault) throw new Refused(fault.code, fault);
}

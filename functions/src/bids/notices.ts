import { linkTo } from '../../../domain/links';
import type { Bid } from '../../../domain/model/bids';
import { partyId, type Side } from '../../../domain/model/engagements';
import type { NotificationType } from '../../../domain/model/notifications';
import type { Writer } from '../core/commit';
import { notify } from '../notifications/notify';

/** Tells one side what happened to a bid, with a link to where that side handles it. */
export function notifyOfBid(
  writer: Writer,
  to: Side,
  type: NotificationType,
  bid: Bid,
  amount = bid.price,
): void {
  notify(writer, {
    userId: partyId(bid, to),
    type,
    targetPath: to === 'organizer' ? linkTo.offers(bid.needId) : linkTo.request(bid.needId),
    eventTitle: bid.event.title,
    person: to === 'organizer' ? bid.provider : bid.organizer,
    category: bid.category,
    money: { amount, currency: bid.currency },
  });
}

import * as v from 'valibot';
import { id, listOf, price } from '../fields';
import { ORGANIZERS } from '../roles';
import { seenRevision } from './bids';
import { action } from './define';
import { EVENT_LIMITS } from './events';

export type OfferRefusal =
  'bid_revised' | 'bid_outdated' | 'provider_gone' | 'provider_busy' | 'at_capacity' | 'same_price';

export const SEEN_AT_ONCE = 100;

const roles = ORGANIZERS;
const seenOffer = { bidId: id, revision: seenRevision };

export const offerActions = {
  /** Books one offer or a whole lineup: all of them, or none. */
  acceptBids: action({
    roles,
    input: v.strictObject({
      eventId: id,
      bids: v.pipe(listOf(v.strictObject(seenOffer), EVENT_LIMITS.needs), v.minLength(1)),
    }),
  }),
  declineBid: action({ roles, input: v.strictObject({ bidId: id }) }),
  proposePrice: action({ roles, rate: 'bid', input: v.strictObject({ ...seenOffer, price }) }),
  /** Lets providers know that the organizer has looked at these revisions of their bids. */
  markBidsSeen: action({
    roles,
    input: v.strictObject({ bids: listOf(v.strictObject(seenOffer), SEEN_AT_ONCE) }),
  }),
};

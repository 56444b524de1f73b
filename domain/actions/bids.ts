import * as v from 'valibot';
import { currency, id, instant, needId, price, text, wholeNumber } from '../fields';
import { BIDDERS } from '../roles';
import { action } from './define';

export type BidRefusal =
  | 'not_matched'
  | 'need_closed'
  | 'already_bid'
  | 'no_overlap'
  | 'event_changed'
  | 'bid_not_pending';

export const TERMS_MAX = 1500;

export const offerFields = {
  price,
  currency,
  availableFrom: instant,
  availableTo: instant,
  terms: text(0, TERMS_MAX),
};

/** The revision that the caller was looking at, so nobody agrees to terms they have not seen. */
export const seenRevision = wholeNumber(0, Number.MAX_SAFE_INTEGER);

const roles = BIDDERS;
const seenBid = { bidId: id, eventRevision: seenRevision };

export const bidActions = {
  submitBid: action({
    roles,
    rate: 'bid',
    input: v.strictObject({ ...seenBid, needId, ...offerFields }),
  }),
  /** Also answers a counter-offer: the proposed price takes it, and another price counters it. */
  reviseBid: action({ roles, rate: 'bid', input: v.strictObject({ ...seenBid, ...offerFields }) }),
  /** Stands by a bid after the event moved or the organizer proposed another price. */
  keepBid: action({ roles, input: v.strictObject(seenBid) }),
  withdrawBid: action({ roles, input: v.strictObject({ bidId: id }) }),
};

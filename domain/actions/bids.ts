import * as v from 'valibot';
import {
  currency,
  id,
  instant,
  listOf,
  needId,
  oneOf,
  positiveAmount,
  price,
  text,
  wholeNumber,
} from '../fields';
import { PRICINGS } from '../model/providers';
import { rule } from '../refusals';
import { BIDDERS } from '../roles';
import { venueTimeToInstant } from '../time';
import { action } from './define';

export type BidRefusal =
  | 'not_matched'
  | 'need_closed'
  | 'already_bid'
  | 'no_overlap'
  | 'event_changed'
  | 'bid_not_pending'
  | 'too_many_blocked_days'
  | 'too_many_templates';

export const TERMS_MAX = 1500;
export const PROVIDER_LIMITS = { capacity: 50, blockedDays: 730, templates: 10, templateName: 40 };

export const offerFields = {
  price,
  currency,
  availableFrom: instant,
  availableTo: instant,
  terms: text(0, TERMS_MAX),
};

/** The revision that the caller was looking at, so nobody agrees to terms they have not seen. */
export const seenRevision = wholeNumber(0, Number.MAX_SAFE_INTEGER);

export const templateFields = {
  name: text(1, PROVIDER_LIMITS.templateName),
  pricing: oneOf(PRICINGS),
  amount: positiveAmount,
  currency,
  terms: offerFields.terms,
};

export const capacityLimit = wholeNumber(1, PROVIDER_LIMITS.capacity);

/** A calendar day, as YYYY-MM-DD. */
const day = v.pipe(
  v.string(),
  v.check(value => venueTimeToInstant(`${value}T00:00`, 'UTC').ok, rule('time_invalid')),
);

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

  setPaused: action({ roles, input: v.strictObject({ paused: v.boolean() }) }),
  setCapacity: action({
    roles,
    input: v.strictObject({ capacity: v.nullable(capacityLimit) }),
  }),
  setDaysBlocked: action({
    roles,
    input: v.strictObject({ days: listOf(day, PROVIDER_LIMITS.blockedDays), blocked: v.boolean() }),
  }),
  saveTemplate: action({ roles, input: v.strictObject({ templateId: id, ...templateFields }) }),
  deleteTemplate: action({ roles, input: v.strictObject({ templateId: id }) }),
};

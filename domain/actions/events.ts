import * as v from 'valibot';
import {
  currency,
  id,
  instant,
  listOf,
  needId,
  oneOf,
  place,
  positiveAmount,
  text,
  timeZone,
  wholeNumber,
} from '../fields';
import { CANCEL_REASONS } from '../model/engagements';
import { CATEGORIES, ORGANIZERS } from '../roles';
import { action } from './define';
import { cancelNote } from './engagements';

export type EventRefusal =
  | 'start_in_past'
  | 'end_in_past'
  | 'needs_required'
  | 'already_published'
  | 'edit_conflict'
  | 'not_published'
  | 'event_closed'
  | 'currency_locked'
  | 'category_locked'
  | 'need_filled'
  | 'nothing_to_complete';

export const EVENT_LIMITS = {
  title: 80,
  description: 2000,
  guests: 100_000,
  needs: 20,
  note: 500,
  client: 60,
  basePlans: 10,
};

export const needFields = {
  /** Names the need within its event, see `needIdOf`. */
  key: id,
  category: oneOf(CATEGORIES),
  note: text(0, EVENT_LIMITS.note),
  budgetCap: v.nullable(positiveAmount),
};

export const eventFields = {
  title: text(3, EVENT_LIMITS.title),
  description: text(0, EVENT_LIMITS.description),
  startAt: instant,
  endAt: instant,
  timeZone,
  place: v.nullable(place),
  guestCount: wholeNumber(1, EVENT_LIMITS.guests),
  budget: v.nullable(positiveAmount),
  currency,
  visibility: oneOf(['private', 'public']),
  shareAddress: v.boolean(),
  client: text(0, EVENT_LIMITS.client),
  needs: listOf(v.strictObject(needFields), EVENT_LIMITS.needs),
};

const plan = v.strictObject(eventFields);
export type EventPlan = v.InferOutput<typeof plan>;
export type PlannedNeed = EventPlan['needs'][number];

/**
 * The versions of an event that a plan may replace, oldest first: the one that its form was based on,
 * then the device's own saves that may have reached the server since. Null if they are unknown.
 */
const basePlans = v.nullable(listOf(plan, EVENT_LIMITS.basePlans));
export type BasePlans = v.InferOutput<typeof basePlans>;

const roles = ORGANIZERS;
/** A stored outbox entry may lack `basePlans`, and then replaces any version. */
const plannedEvent = v.strictObject({ eventId: id, plan, basePlans: v.optional(basePlans) });

export const eventActions = {
  saveDraft: action({ roles, input: plannedEvent }),
  deleteDraft: action({ roles, input: v.omit(plannedEvent, ['plan']) }),
  publishEvent: action({ roles, rate: 'publish', input: plannedEvent }),
  /** A need that the plan leaves out stays, since the form may never have seen it. */
  editEvent: action({
    roles,
    rate: 'edit',
    input: v.strictObject({
      ...plannedEvent.entries,
      removedKeys: v.optional(listOf(id, EVENT_LIMITS.needs)),
    }),
  }),
  closeNeed: action({ roles, input: v.strictObject({ needId }) }),
  cancelEvent: action({
    roles,
    input: v.strictObject({
      eventId: id,
      reason: oneOf(CANCEL_REASONS.organizer),
      note: cancelNote,
    }),
  }),
  completeEvent: action({ roles, input: v.strictObject({ eventId: id }) }),
};

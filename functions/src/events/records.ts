import type { EventPlan, PlannedNeed } from '../../../domain/actions/events';
import { getEventTimeZone } from '../../../domain/eventPlan';
import { needIdOf, type Event, type Need } from '../../../domain/model/events';
import type { CallerCommit } from '../core/handlers';

/** The fields of an event that its plan sets. */
export const factsOf = ({ needs, ...facts }: EventPlan) => ({
  ...facts,
  timeZone: getEventTimeZone(facts),
});

export function newEvent({ user, now }: CallerCommit, id: string, plan: EventPlan): Event {
  return {
    ...factsOf(plan),
    id,
    ownerId: user.id,
    clientKey: '',
    status: 'draft',
    ended: false,
    revision: 0,
    cancellation: null,
    needIds: [],
    engagementIds: [],
    openNeedCount: 0,
    unpaidEngagementCount: 0,
    completedEngagementCount: 0,
    interestCount: 0,
    listOrder: 0,
    createdAt: now,
    updatedAt: now,
  };
}

export function newNeed(event: Event, { key, ...fields }: PlannedNeed): Need {
  return {
    ...fields,
    id: needIdOf(event.id, key),
    eventId: event.id,
    ownerId: event.ownerId,
    status: 'open',
    acceptedBidId: null,
    cancelledBidId: null,
    reach: null,
    bidCount: 0,
    hasBids: false,
    search: null,
    event: null,
  };
}

import { EVENT_LIMITS } from '../../../domain/actions/events';
import { boundsOf, type EventGroup } from '../../../domain/eventGroups';
import { TRACKED_STEPS } from '../../../domain/model/engagements';
import { eventIdOf, type Need } from '../../../domain/model/events';
import { caller } from './call';
import { documentAt, documentIn, listAt, listIn, type Filter } from './sources';

export const publishEvent = caller('publishEvent');
export const editEvent = caller('editEvent');
export const closeNeed = caller('closeNeed');
export const cancelEvent = caller('cancelEvent');
export const completeEvent = caller('completeEvent');

const ownedBy = (ownerId: string): Filter => ['ownerId', '==', ownerId];

export const eventById = (eventId: string) => documentIn('events', eventId);

/** An organizer's events by group. A null group or client means all of them. */
export function eventsOf(ownerId: string, group: EventGroup | null, clientKey: string | null) {
  const filters = [ownedBy(ownerId)];
  if (clientKey) filters.push(['clientKey', '==', clientKey]);
  if (group) {
    const { first, last } = boundsOf(group);
    filters.push(['listOrder', '>=', first], ['listOrder', '<=', last]);
  }
  return listIn('events', filters, ['listOrder', 'asc']);
}

export const eventsByClient = (ownerId: string) =>
  listIn(
    'events',
    [ownedBy(ownerId), ['clientKey', '>', '']],
    ['clientKey', 'asc'],
    ['listOrder', 'asc'],
  );

export const needById = (needId: string) =>
  documentAt<Need>(`events/${eventIdOf(needId)}/needs/${needId}`);

export const needsOfEvent = (ownerId: string, eventId: string) =>
  listAt<Need>(`events/${eventId}/needs`, [ownedBy(ownerId)]).first(EVENT_LIMITS.needs);

/** The engagements that are not cancelled: one for each filled need. */
export const bookedForEvent = (ownerId: string, eventId: string) =>
  listIn('engagements', [
    ownedBy(ownerId),
    ['eventId', '==', eventId],
    ['status', 'in', TRACKED_STEPS],
  ]).first(EVENT_LIMITS.needs);

export const timelineOf = (ownerId: string, eventId: string) =>
  listIn(
    'timeline',
    [ownedBy(ownerId), ['eventId', '==', eventId]],
    ['at', 'desc'],
    ['order', 'desc'],
  );

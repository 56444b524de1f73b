import { EVENT_LIMITS } from '../../../domain/actions/events';
import { eventIdOf, type Need } from '../../../domain/model/events';
import { documentAt, documentIn, listAt } from './sources';

export const eventById = (eventId: string) => documentIn('events', eventId);

export const needById = (needId: string) =>
  documentAt<Need>(`events/${eventIdOf(needId)}/needs/${needId}`);

export const needsOfEvent = (ownerId: string, eventId: string) =>
  listAt<Need>(`events/${eventId}/needs`, [['ownerId', '==', ownerId]]).first(EVENT_LIMITS.needs);

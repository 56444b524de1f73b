import type { Side } from '../../../domain/model/engagements';
import type { PublishedNeed } from '../../../domain/model/events';
import { UNDELIVERED } from '../../../domain/workflow';
import { ANYWHERE, listAt, listIn, type Filter } from './sources';

const getWaitingFilters = (userId: string, side: Side): Filter[] => [
  [side === 'organizer' ? 'ownerId' : 'providerId', '==', userId],
  ['waitingOn', 'array-contains', userId],
];

/** Undelivered engagements whose next step `userId` owes, soonest event first. */
export const listStepsBeforeDelivery = (userId: string, side: Side) =>
  listIn(
    'engagements',
    [...getWaitingFilters(userId, side), ['status', 'in', UNDELIVERED]],
    ['event.startAt', 'asc'],
  );

/**
 * The other engagements whose next step `userId` owes: completions to confirm ('delivered' sorts
 * before 'completed' in descending order), then unpaid balances, then reviews.
 */
export const listStepsAfterDelivery = (userId: string, side: Side) =>
  listIn(
    'engagements',
    [...getWaitingFilters(userId, side), ['status', 'not-in', UNDELIVERED]],
    ['status', 'desc'],
    ['balancePaid', 'asc'],
    ['event.startAt', 'asc'],
  );

export const needsWithOffers = (ownerId: string) =>
  listAt<PublishedNeed>(
    `${ANYWHERE}needs`,
    [
      ['ownerId', '==', ownerId],
      ['status', '==', 'open'],
      ['bidCount', '>', 0],
    ],
    ['bidCount', 'desc'],
  );

const pendingBids = (...filters: Filter[]) =>
  listIn('bids', [['status', '==', 'pending'], ...filters]);

/** Offers that have been revised, whose latest terms the organizer has yet to see. */
export const unseenRevisions = (ownerId: string) =>
  pendingBids(['ownerId', '==', ownerId], ['seenByOrganizer', '==', false], ['revision', '>', 0]);

export const counteredBids = (providerId: string) =>
  pendingBids(['providerId', '==', providerId], ['counterPrice', '>', 0]);

export const flaggedBids = (providerId: string) =>
  pendingBids(['providerId', '==', providerId], ['changed', '==', true]);

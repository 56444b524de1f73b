import type { Side } from '../../../domain/model/engagements';
import type { PublishedNeed } from '../../../domain/model/events';
import { ANYWHERE, listAt, listIn, type Filter } from './sources';

export const engagementsWaitingOn = (userId: string, side: Side) =>
  listIn(
    'engagements',
    [
      [side === 'organizer' ? 'ownerId' : 'providerId', '==', userId],
      ['waitingOn', 'array-contains', userId],
    ],
    ['createdAt', 'desc'],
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

import { caller } from './call';
import { listIn, type Filter } from './sources';

const revealedAbout = (userId: string): Filter[] => [
  ['toId', '==', userId],
  ['revealed', '==', true],
];

const oneOn = (engagementId: string, filters: Filter[]) =>
  listIn('reviews', [['engagementId', '==', engagementId], ...filters]).first(1);

export const reviewsAbout = (userId: string) =>
  listIn('reviews', revealedAbout(userId), ['createdAt', 'desc']);

// Queries, because the rules end a watch on a document that is missing or still hidden.
export const reviewWritten = (engagementId: string, userId: string) =>
  oneOn(engagementId, [['fromId', '==', userId]]);
export const reviewReceived = (engagementId: string, userId: string) =>
  oneOn(engagementId, revealedAbout(userId));

export const writeReview = caller('writeReview');

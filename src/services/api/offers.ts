import { BID_STATUSES, type Bid } from '../../../domain/model/bids';
import type { PublishedNeed } from '../../../domain/model/events';
import { caller } from './call';
import { listIn, type Filter } from './sources';

/** The most rows that Firestore lets one live query name. */
const LARGEST_WINDOW = 10_000;

const ORDERS = {
  price: [['price', 'asc']],
  // An unrated provider's mean is zero, which puts them last.
  rating: [
    ['provider.ratingAvg', 'desc'],
    ['provider.ratingCount', 'desc'],
    ['price', 'asc'],
  ],
} satisfies Record<string, Parameters<typeof listIn>[2][]>;

export type OfferOrder = keyof typeof ORDERS;

/** A need's pending offers in the event's currency, those in other currencies, and the rest. */
export function offersOn({ id, ownerId, event }: PublishedNeed, order: OfferOrder) {
  const onNeed: Filter[] = [
    ['ownerId', '==', ownerId],
    ['needId', '==', id],
  ];
  const pending: Filter[] = [...onNeed, ['status', '==', 'pending']];
  const settled = BID_STATUSES.filter(status => status !== 'pending');
  return {
    local: listIn('bids', [...pending, ['currency', '==', event.currency]], ...ORDERS[order]),
    foreign: listIn(
      'bids',
      [...pending, ['currency', '!=', event.currency]],
      ['currency', 'asc'],
      ...ORDERS[order],
    ),
    past: listIn('bids', [...onNeed, ['status', 'in', settled]], ['createdAt', 'desc']),
  };
}

export const pendingOffersOfEvent = (ownerId: string, eventId: string) =>
  listIn('bids', [
    ['ownerId', '==', ownerId],
    ['eventId', '==', eventId],
    ['status', '==', 'pending'],
  ]).first(LARGEST_WINDOW);

/** Names an offer as it stood when the organizer looked at it. */
export const asSeen = ({ id, revision }: Bid) => ({ bidId: id, revision });

export const acceptBids = caller('acceptBids');
export const declineBid = caller('declineBid');
export const proposePrice = caller('proposePrice');
export const markBidsSeen = caller('markBidsSeen');

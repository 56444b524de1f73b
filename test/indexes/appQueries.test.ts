import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc } from 'firebase/firestore';
import { newId } from '../../dev/actors';
import { SIDES } from '../../domain/model/engagements';
import { PERIODS } from '../../domain/outings';
import * as bids from '../../src/services/api/bids';
import { connect } from '../../src/services/api/connection';
import * as engagements from '../../src/services/api/engagements';
import * as events from '../../src/services/api/events';
import * as listings from '../../src/services/api/listings';
import * as matches from '../../src/services/api/matches';
import * as notifications from '../../src/services/api/notifications';
import * as offers from '../../src/services/api/offers';
import * as payments from '../../src/services/api/payments';
import * as photos from '../../src/services/api/photos';
import * as providerSettings from '../../src/services/api/providerSettings';
import * as reviews from '../../src/services/api/reviews';
import * as safety from '../../src/services/api/safety';
import { listIn } from '../../src/services/api/sources';
import * as threads from '../../src/services/api/threads';
import * as todo from '../../src/services/api/todo';
import { PEOPLE } from '../rules/documents';
import { assertIndexesDeclared } from './indexUsage';

// These modules import native code, and no query depends on them.
jest.mock('../../src/services/api/call', () => ({ caller: jest.fn() }));
jest.mock('../../src/services/storage/cache', () => ({}));

const userId = 'user';
const event = { ownerId: userId, eventId: 'gala' };
const need = { id: 'gala-food', ownerId: userId, event: { currency: 'USD' } };
const box = { minLat: 0, maxLat: 1, minLng: 0, maxLng: 1 };

/** Every list of `src/services/api`, with each combination of its filters and orders. */
const listSources = () => [
  ...['all', 'pending'].map(status => bids.bidsBy(userId, status)),
  ...SIDES.flatMap(side => Object.values(engagements.engagementsOf(userId, side))),
  engagements.listCancelledEngagements(userId, 0),
  ...[null, 'open'].flatMap(group =>
    [null, 'acme'].map(clientKey => events.eventsOf(userId, group, clientKey)),
  ),
  events.eventsByClient(userId),
  events.needsOfEvent(userId, 'gala'),
  events.bookedForEvent(userId, 'gala'),
  events.timelineOf(userId, 'gala'),
  ...PERIODS.map(period => listings.listingsIn(box, period, 'UTC')),
  listings.upcomingInterests(userId),
  listings.pastInterests(userId),
  ...Object.values(matches.requestLists(userId, 1, 1)),
  notifications.notificationsOf(userId),
  notifications.unreadNotifications(userId),
  ...['price', 'rating'].flatMap(order => Object.values(offers.offersOn(need, order))),
  offers.pendingOffersOfEvent(userId, 'gala'),
  ...[userId, 'other'].map(ownerId => payments.paymentsOn({ id: 'offer', ownerId }, userId)),
  payments.bookingsBilledTo(event),
  payments.payableDeposits(event),
  payments.chargesFor(userId),
  payments.unpaidBalances(userId),
  photos.albumsOf(userId),
  photos.photosOf(userId),
  photos.photosIn(userId, null),
  providerSettings.bookingsDuring(userId, { startAt: 0, endAt: 1 }),
  reviews.reviewsAbout(userId),
  reviews.reviewWritten('offer', userId),
  reviews.reviewReceived('offer', userId),
  safety.blocksBy(userId),
  safety.blockOf(userId, 'other'),
  threads.threadsOf(userId),
  threads.unreadThreads(userId),
  threads.threadOn('offer', userId),
  threads.messagesOn('offer'),
  ...SIDES.map(side => todo.listStepsBeforeDelivery(userId, side)),
  ...SIDES.map(side => todo.listStepsAfterDelivery(userId, side)),
  todo.needsWithOffers(userId),
  todo.unseenRevisions(userId),
  todo.counteredBids(userId),
  todo.flaggedBids(userId),
];

let environment;

beforeEach(async () => {
  environment = await initializeTestEnvironment({
    projectId: `demo-indexes-${newId()}`,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async context => {
    const db = context.firestore();
    await setDoc(doc(db, 'users', userId), PEOPLE.organizer);
    await setDoc(doc(db, 'profiles', userId), {});
    await setDoc(doc(db, 'bids/offer'), event);
  });
  connect({ firestore: environment.authenticatedContext(userId).firestore() });
});

afterEach(() => environment.cleanup());

function fetchRows(source) {
  return new Promise((resolve, reject) => {
    const unsubscribe = (source.first?.(1) ?? source).watch(rows => {
      unsubscribe();
      resolve(rows);
    }, reject);
  });
}

test('every query of the app passes the rules and has its index', async () => {
  await Promise.all(listSources().map(fetchRows));
  await expect(assertIndexesDeclared(environment.projectId)).resolves.toBeUndefined();
});

test('a query without an index fails the check, which prints the index', async () => {
  await fetchRows(listIn('bids', [['providerId', '==', userId]], ['terms', 'desc']));
  await expect(assertIndexesDeclared(environment.projectId)).rejects.toThrow(
    '{"fieldPath":"terms","order":"DESCENDING"}',
  );
});

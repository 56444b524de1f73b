import { placeAt } from '../../domain/geo';
import { DAY } from '../../domain/time';
import { syncInterests } from '../../functions/src/listings/syncInterests';
import { market, outcomeOf } from '../support/serverTest';

let host, seeker, event;
beforeEach(async () => {
  [host, seeker] = [await market.join('owner'), await market.join('seeker')];
  event = await market.publish(host, {
    visibility: 'public',
    budget: 9000_00,
    needs: [{ category: 'catering', note: 'Tacos', budgetCap: 800_00 }],
  });
});

const mark = (interested = true, who = seeker, eventId = event.id) =>
  who.call('setInterest', { eventId, interested });
const interest = () => market.get('interests', `${event.id}_${seeker.id}`);
const count = async () => (await market.get('events', event.id)).interestCount;
const news = async (who = seeker) =>
  (await market.list('notifications', { userId: who.id })).map(({ type }) => type);

async function edit(changes) {
  await host.call('editEvent', { eventId: event.id, plan: { ...event.plan, ...changes } });
  await market.settle();
}

async function cancel() {
  await host.call('cancelEvent', { eventId: event.id, reason: 'plans_changed', note: '' });
  await market.settle();
}

test('a listing carries no budget or needs, and a private event has none', async () => {
  await market.publish(host);
  await mark();
  const { id, title, description, startAt, endAt, place, revision } = event;
  const listing = { id, ownerId: host.id, title, description, startAt, endAt, place, revision };
  expect(await market.list('listings')).toEqual([listing]);
  expect((await interest()).listing).toEqual(listing);
});

test('a seeker cannot bid, and only a seeker can mark interest', async () => {
  expect(await outcomeOf(market.bid(seeker, event.needId))).toBe('wrong_role');
  expect(await market.list('bids')).toEqual([]);
  expect(await outcomeOf(mark(true, host))).toBe('wrong_role');
});

test("the organizer's count follows marks and unmarks, and a repeat changes nothing", async () => {
  await Promise.all([mark(), mark(), mark(true, await market.join('seeker'))]);
  expect(await count()).toBe(2);
  expect((await market.get('users', seeker.id)).interestIds).toEqual([event.id]);
  await mark(false);
  await mark(false);
  expect(await count()).toBe(1);
  expect(await interest()).toBeUndefined();
  expect((await market.get('users', seeker.id)).interestIds).toEqual([]);
});

test('a private, unknown or ended event cannot be marked', async () => {
  const hidden = await market.publish(host);
  expect(await outcomeOf(mark(true, seeker, hidden.id))).toBe('not_listed');
  expect(await outcomeOf(mark(true, seeker, 'nothing'))).toBe('not_listed');
  await market.travelTo(event.endAt);
  expect(await outcomeOf(mark())).toBe('not_listed');
  expect(await market.list('interests')).toEqual([]);
});

test('interested seekers hear once of a new date or place, and not of a new title', async () => {
  const bystander = await market.join('seeker');
  await mark();
  await edit({ title: 'Harvest supper' });
  expect((await interest()).listing.title).toBe('Harvest supper');
  expect(await news()).toEqual([]);

  const later = { startAt: event.startAt + DAY, endAt: event.endAt + DAY };
  await edit(later);
  await syncInterests(market.backend, { eventId: event.id });
  expect(await news()).toEqual(['listing_moved']);

  await edit({ ...later, place: placeAt(market.town, 'The Old Mill', market.town) });
  expect(await news()).toEqual(['listing_moved', 'listing_moved']);
  expect((await interest()).listing).toEqual(await market.get('listings', event.id));
  expect(await news(bystander)).toEqual([]);
});

test('a cancellation is told once, and the interest can still be removed', async () => {
  await mark();
  await cancel();
  await syncInterests(market.backend, { eventId: event.id });
  expect(await news()).toEqual(['listing_cancelled']);
  expect(await interest()).toMatchObject({ state: 'cancelled' });
  await mark(false);
  expect(await count()).toBe(0);
});

test('nothing of an event reaches its seekers while it is private', async () => {
  await mark();
  const { listing } = await interest();
  const secret = { title: 'Family only', place: placeAt(market.town, '3 Quiet Row', market.town) };
  await edit({ ...secret, visibility: 'private' });
  expect(await interest()).toMatchObject({ state: 'unlisted', listing });
  expect(await news()).toEqual([]);

  await edit(secret);
  expect(await interest()).toMatchObject({ state: 'listed', listing: secret });
  expect(await news()).toEqual(['listing_moved']);
});

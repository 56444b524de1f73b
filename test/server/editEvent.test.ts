import { placeAt } from '../../domain/geo';
import { DAY, HOUR } from '../../domain/time';
import { market, outcomeOf } from '../support/serverTest';

async function edit({ organizer, event }, changes, removedKeys = []) {
  const plan = { ...event.plan, ...changes };
  await organizer.call('editEvent', { eventId: event.id, plan, removedKeys });
  await market.settle();
}

const postponed = ({ startAt, endAt }, by) => ({ startAt: startAt + by, endAt: endAt + by });
const need = (key, category) => ({ key, category, note: '', budgetCap: null });
const news = (person, type) => market.list('notifications', { userId: person.id, type });

/** Catering is booked and paid, a band has bid, and nobody has bid on decor. */
async function busyEvent() {
  const band = await market.join('performer');
  const needs = ['catering', 'performance', 'decor'];
  const booking = await market.booking('deposit_paid', { event: { needs } });
  return { ...booking, band, pending: await market.bid(band, booking.event.needIds[1]) };
}

test('a new date flags pending bids and asks booked providers to reconfirm, once', async () => {
  const busy = await busyEvent();
  const { event, band, provider, pending, engagementId } = busy;
  await edit(busy, postponed(event, DAY));
  await edit(busy, postponed(event, DAY));

  expect(await market.get('events', event.id)).toMatchObject({ revision: 1 });
  expect(await market.get('bids', pending.id)).toMatchObject({ status: 'pending', changed: true });
  expect(await news(band, 'event_moved')).toHaveLength(1);
  expect(await news(provider, 'reconfirm_asked')).toHaveLength(1);
  expect(await market.list('timeline', { kind: 'edited' })).toEqual([]);

  await edit(busy, postponed(event, 2 * DAY));
  expect(await market.get('engagements', engagementId)).toMatchObject({
    status: 'deposit_paid',
    paidAmount: 200_00,
    reconfirmFrom: { startAt: event.startAt },
    event: { startAt: event.startAt + 2 * DAY, revision: 2 },
    waitingOn: [provider.id],
  });
});

test('another street in the same town counts as a move', async () => {
  const booking = await market.booking();
  await edit(booking, { place: placeAt(market.town, '3 Mill Road', market.town) });
  expect(await market.get('engagements', booking.engagementId)).toMatchObject({
    reconfirmFrom: { place: { venue: '12 Orchard Lane' } },
  });
});

test('a rename flags nothing, and a new guest count only tells bidders', async () => {
  const busy = await busyEvent();
  const notified = await market.list('notifications');
  await edit(busy, { title: 'Harvest supper', shareAddress: true });
  expect(await market.list('notifications')).toEqual(notified);

  await edit(busy, { title: 'Harvest supper', guestCount: 120 });
  expect(await news(busy.band, 'guests_changed')).toHaveLength(1);
  expect(await market.get('bids', busy.pending.id)).toMatchObject({
    changed: false,
    event: { title: 'Harvest supper', revision: 0 },
  });
  expect(await market.get('engagements', busy.engagementId)).toMatchObject({ reconfirmFrom: null });
});

test('an added need is matched and takes a confirmed event back to booking; a stale form keeps it', async () => {
  const booking = await market.booking('deposit_paid');
  const { event } = booking;
  const band = await market.join('performer');
  await edit(booking, { needs: [...event.plan.needs, need('music', 'performance')] });
  expect(await news(band, 'new_request')).toHaveLength(1);

  await edit(booking, { title: 'From a form that never saw the band' });
  expect(await market.get('events', event.id)).toMatchObject({
    status: 'booking',
    needIds: [event.needId, `${event.id}-music`],
  });
});

test('removing a need deletes it, closes it if it has bids, and is refused if it is booked', async () => {
  await market.join('vendor', { service: { category: 'decor' } });
  const busy = await busyEvent();
  const [catering, performance, decor] = busy.event.needIds;

  expect(await outcomeOf(edit(busy, { needs: [] }, ['n0']))).toBe('need_filled');
  await edit(busy, { needs: [] }, ['n1', 'n2']);
  expect(await market.get('events', busy.event.id)).toMatchObject({
    status: 'confirmed',
    needIds: [catering, performance],
  });
  expect(await market.get('bids', busy.pending.id)).toMatchObject({ status: 'expired' });
  expect(await market.get('needs', decor)).toBeUndefined();
  expect(await market.list('matches', { needId: decor })).toEqual([]);
});

test('bids fix the currency and their need’s category', async () => {
  const busy = await busyEvent();
  const outcome = changes => outcomeOf(edit(busy, changes));
  expect(await outcome({ currency: 'EUR' })).toBe('currency_locked');
  expect(await outcome({ needs: [need('n1', 'other')] })).toBe('category_locked');
  expect(await outcome({ needs: [need('n2', 'other')] })).toBe('allowed');
});

test('a published event keeps a place, and between one and twenty needs', async () => {
  const organizer = await market.join('owner');
  const event = await market.publish(organizer);
  const outcome = (...change) => outcomeOf(edit({ organizer, event }, ...change));
  const twentyMore = Array.from({ length: 20 }, (_, index) => need(`more${index}`, 'decor'));

  expect(await outcome({ place: null })).toBe('place_required');
  expect(await outcome({ needs: [] }, ['n0'])).toBe('needs_required');
  expect(await outcome({ needs: twentyMore })).toBe('too_many');
  expect(await outcome({ currency: 'EUR' })).toBe('allowed');
});

test('an event under way can be edited but not moved into the past; one that is over cannot', async () => {
  const organizer = await market.join('owner');
  const event = await market.publish(organizer);
  const outcome = changes => outcomeOf(edit({ organizer, event }, changes));

  await market.travelTo(event.startAt + 2 * HOUR);
  expect(await outcome({ description: 'Use the side gate.' })).toBe('allowed');
  expect(await outcome({ startAt: event.startAt + HOUR })).toBe('start_in_past');
  expect(await outcome({ endAt: event.startAt + HOUR })).toBe('end_in_past');

  market.skew += DAY;
  expect(await outcome(postponed(event, 7 * DAY))).toBe('event_closed');
});

test('closing a need expires its bids, once, and leaves a booked need alone', async () => {
  const { organizer, event, band, pending } = await busyEvent();
  const close = (actor, needId) => outcomeOf(actor.call('closeNeed', { needId }));

  expect(await close(await market.join('owner'), pending.needId)).toBe('not_found');
  expect(await close(organizer, event.needId)).toBe('need_filled');
  expect(await close(organizer, pending.needId)).toBe('allowed');
  expect(await close(organizer, pending.needId)).toBe('allowed');
  await market.settle();

  expect(await market.get('needs', pending.needId)).toMatchObject({
    status: 'closed',
    bidCount: 0,
  });
  expect(await news(band, 'bid_expired')).toHaveLength(1);
  expect(await market.list('timeline', { kind: 'need_closed' })).toHaveLength(1);
});

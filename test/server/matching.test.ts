import { placeAt } from '../../domain/geo';
import { matchId } from '../../domain/model/bids';
import { DAY } from '../../domain/time';
import { matchProvider } from '../../functions/src/matching/matchProvider';
import { syncNeed } from '../../functions/src/matching/syncNeed';
import { townAt } from '../support/market';
import { market, outcomeOf } from '../support/serverTest';

let organizer;
beforeEach(async () => {
  organizer = await market.join('owner');
});

const vendor = (km = 0, service = {}) =>
  market.join('vendor', { city: market.townAway(km), service });
const capped = budgetCap => ({ needs: [{ category: 'catering', budgetCap }] });
const requestOf = (provider, { needId }) => market.get('matches', matchId(needId, provider.id));
const newsFor = async ({ id }) =>
  (await market.list('notifications', { userId: id })).map(({ type }) => type).sort();

async function expectReach({ needId }, providers) {
  const matches = await market.list('matches', { needId });
  expect(matches.map(({ providerId }) => providerId).sort()).toEqual(
    providers.map(({ id }) => id).sort(),
  );
  expect((await market.get('needs', needId)).reach).toBe(providers.length);
}

async function act(actor, action, input) {
  await actor.call(action, input);
  await market.settle();
}

function edit(event, changes) {
  event.plan = market.plan({ ...event.plan, ...changes });
  return act(organizer, 'editEvent', { eventId: event.id, plan: event.plan });
}

const changeService = (provider, changes) =>
  act(provider, 'saveProfile', {
    ...provider.profile,
    service: { ...provider.profile.service, ...changes },
  });

describe.each(['before', 'after'])('providers who join %s an event is published', order => {
  async function arrange(facts, join) {
    const early = order === 'before' && (await join());
    const event = await market.publish(organizer, facts);
    return [event, ...(early || (await join()))];
  }

  test('match on category, distance and minimum price, and are told once', async () => {
    const [event, near, atCap, ...others] = await arrange(capped(800_00), async () => [
      await vendor(10),
      await vendor(24.9, { minPrice: 800_00 }),
      await vendor(25.1),
      await vendor(10, { serviceRadiusKm: 5 }),
      await vendor(0, { minPrice: 800_01 }),
      await vendor(0, { category: 'decor' }),
      // Inside the box around the service circle, and outside the circle.
      await market.join('vendor', { city: townAt(market.town.lat + 0.2, market.town.lng + 0.23) }),
    ]);
    await expectReach(event, [near, atCap]);
    expect(await requestOf(near, event)).toMatchObject({
      distanceKm: 10,
      capSkipped: false,
      open: true,
      seen: false,
    });
    expect(await market.list('notifications', { userId: near.id })).toMatchObject([
      { type: 'new_request', targetPath: `requests/${event.needId}` },
    ]);
    expect((await Promise.all(others.map(newsFor))).flat()).toEqual([]);
  });

  test('are not held to a cap in another currency, and the request says so', async () => {
    const [event, inPesos] = await arrange(capped(800_00), async () => [
      await vendor(0, { currency: 'MXN', minPrice: 9_000_00 }),
    ]);
    expect(await requestOf(inPesos, event)).toMatchObject({ capSkipped: true });
  });

  test('match across longitude 180', async () => {
    const inFiji = lng => townAt(-16.8, lng, { timeZone: 'Pacific/Fiji' });
    const [event, across] = await arrange({ place: inFiji(179.95) }, async () => [
      await market.join('vendor', { city: inFiji(-179.95) }),
      await market.join('vendor', { city: inFiji(-179.8) }),
    ]);
    await expectReach(event, [across]);
    expect((await requestOf(across, event)).distanceKm).toBe(10.6);
  });
});

test('a later joiner gets nothing from drafts or from filled and closed needs', async () => {
  await organizer.call('saveDraft', { eventId: 'draft', plan: market.plan() });
  await market.booking('accepted', { organizer });
  await act(organizer, 'closeNeed', { needId: (await market.publish(organizer)).needId });
  const late = await vendor();
  expect(await market.list('matches', { providerId: late.id })).toEqual([]);
});

test("planners get others' planning requests once they offer the service, and never their own", async () => {
  const planner = await market.join('planner');
  const colleague = await market.join('planner', { service: null });
  const event = await market.publish(planner, { needs: ['planning'] });
  await expectReach(event, []);

  await changeService(planner, { serviceRadiusKm: 50 });
  await changeService(colleague, planner.profile.service);
  await expectReach(event, [colleague]);
});

test('an added need is matched, and the first is not announced again', async () => {
  const [caterer, band] = [await vendor(), await market.join('performer')];
  const event = await market.publish(organizer);
  await edit(event, { needs: ['catering', 'performance'] });
  expect(await newsFor(band)).toEqual(['new_request']);
  expect(await newsFor(caterer)).toEqual(['new_request']);
});

test('a changed cap adds and removes requests, but a bidder keeps theirs', async () => {
  const [idle, bidder, dear] = [
    await vendor(),
    await vendor(),
    await vendor(0, { minPrice: 900_00 }),
  ];
  const event = await market.publish(organizer, capped(800_00));
  await market.bid(bidder, event.needId);

  await edit(event, capped(null));
  await expectReach(event, [idle, bidder, dear]);
  await edit(event, capped(400_00));
  await expectReach(event, [bidder]);
  expect((await requestOf(bidder, event)).need.budgetCap).toBe(400_00);
  expect(await outcomeOf(market.bid(idle, event.needId))).toBe('not_matched');
});

test('a moved event finds new providers, and a bidder left behind sees the true distance', async () => {
  const [, bidder, northern] = [await vendor(), await vendor(), await vendor(100)];
  const event = await market.publish(organizer);
  const bid = await market.bid(bidder, event.needId);
  await edit(event, { place: market.townAway(90) });

  await expectReach(event, [bidder, northern]);
  expect(await requestOf(bidder, event)).toMatchObject({
    distanceKm: 90,
    event: { place: { city: 'Northfield' } },
  });
  expect(await market.get('bids', bid.id)).toMatchObject({ distanceKm: 90, changed: true });
});

test('a provider who moves or changes service keeps only the requests they have bid on', async () => {
  const provider = await vendor();
  const [answered, ignored] = [await market.publish(organizer), await market.publish(organizer)];
  const flowers = await market.publish(organizer, { needs: ['decor'], place: market.townAway(60) });
  const bid = await market.bid(provider, answered.needId);

  provider.profile.city = market.townAway(50);
  await changeService(provider, { category: 'decor' });
  await expectReach(answered, [provider]);
  await expectReach(ignored, []);
  await expectReach(flowers, [provider]);
  expect((await market.get('bids', bid.id)).distanceKm).toBe(50);
});

test.each(['organizer', 'provider'])(
  'a block by the %s removes and prevents requests until it is lifted',
  async by => {
    const provider = await vendor();
    const [blocker, { id: userId }] =
      by === 'organizer' ? [organizer, provider] : [provider, organizer];
    const earlier = await market.publish(organizer);
    await act(blocker, 'setBlocked', { userId, blocked: true });
    const later = await market.publish(organizer);
    await expectReach(earlier, []);
    await expectReach(later, []);

    await act(blocker, 'setBlocked', { userId, blocked: false });
    await expectReach(earlier, [provider]);
    await expectReach(later, [provider]);
  },
);

test('a paused provider keeps their requests, gets no new ones, and catches up on resuming', async () => {
  const provider = await vendor();
  const earlier = await market.publish(organizer);
  await act(provider, 'setPaused', { paused: true });
  const later = await market.publish(organizer);
  await edit(earlier, { title: 'Garden supper' });
  await changeService(provider, { serviceRadiusKm: 50 });
  await expectReach(earlier, [provider]);
  await expectReach(later, []);

  await act(provider, 'setPaused', { paused: false });
  await expectReach(later, [provider]);
  expect(await newsFor(provider)).toEqual(['new_request', 'new_request']);
});

describe('the address', () => {
  const hideaway = () => placeAt(market.town, '7 Hidden Hollow', { lat: 30.31415, lng: -97.71828 });

  async function expectNoAddress({ id }) {
    const readable = [
      await market.list('matches', { providerId: id }),
      await market.list('bids', { providerId: id }),
      await market.list('notifications', { userId: id }),
    ];
    expect(JSON.stringify(readable)).not.toMatch(/Hidden Hollow|30\.31415|97\.71828/);
  }

  test('of a private event stays out of all that a bidder can read, distance included', async () => {
    const provider = await vendor(10);
    const event = await market.publish(organizer, { place: hideaway() });
    await market.bid(provider, event.needId);
    await expectNoAddress(provider);
    expect(await requestOf(provider, event)).toMatchObject({
      distanceKm: 10,
      event: { exactPlace: false },
    });
  });

  test('is not shared with a bidder whom the organizer has blocked', async () => {
    const [welcome, unwelcome] = [await vendor(), await vendor()];
    const event = await market.publish(organizer, { place: hideaway() });
    await market.bid(unwelcome, event.needId);
    await act(organizer, 'setBlocked', { userId: unwelcome.id, blocked: true });
    await edit(event, { shareAddress: true });
    expect((await requestOf(welcome, event)).event.exactPlace).toBe(true);
    expect((await requestOf(unwelcome, event)).distanceKm).toBe(0);
    await expectNoAddress(unwelcome);
  });

  test('that was shared is hidden from a bidder for as long as a block lasts', async () => {
    const provider = await vendor();
    const event = await market.publish(organizer, { place: hideaway(), shareAddress: true });
    await market.bid(provider, event.needId);
    await act(organizer, 'setBlocked', { userId: provider.id, blocked: true });
    await expectNoAddress(provider);
    await act(organizer, 'setBlocked', { userId: provider.id, blocked: false });
    expect((await requestOf(provider, event)).event.exactPlace).toBe(true);
  });

  test.each([{ shareAddress: true }, { visibility: 'public' }])(
    'shows with %o, and is taken back with it',
    async openly => {
      const provider = await vendor();
      const event = await market.publish(organizer, { place: hideaway(), ...openly });
      await market.bid(provider, event.needId);
      expect((await requestOf(provider, event)).event).toMatchObject({
        exactPlace: true,
        place: hideaway(),
      });

      await edit(event, { endAt: event.endAt + DAY });
      await edit(event, { shareAddress: false, visibility: 'private' });
      await expectNoAddress(provider);
    },
  );
});

test('matching that runs again finishes what was left undone and repeats nothing', async () => {
  const [reached, missed] = [await vendor(), await vendor()];
  const event = await market.publish(organizer);
  const { db, backend } = market;
  const [kept, lost] = [reached, missed].map(({ id }) => matchId(event.needId, id));
  await db.doc('matches', kept).update({ seen: true, dismissed: true });
  await db.doc('notifications', `${kept}_new_request`).update({ read: true });
  await db.doc('matches', lost).delete();
  await db.doc('notifications', `${lost}_new_request`).delete();

  await syncNeed(backend, { needId: event.needId });
  await syncNeed(backend, { needId: event.needId });
  await matchProvider(backend, { providerId: reached.id });

  await expectReach(event, [reached, missed]);
  expect(await requestOf(reached, event)).toMatchObject({ seen: true, dismissed: true });
  expect(await market.list('notifications', { userId: reached.id })).toMatchObject([
    { read: true },
  ]);
  expect(await newsFor(missed)).toEqual(['new_request']);
});

test('a cancelled booking invites the other bidders back, once, unless they are paused', async () => {
  const [booked, rival, resting, idle] = [
    await vendor(),
    await vendor(),
    await vendor(),
    await vendor(),
  ];
  const event = await market.publish(organizer);
  const lost = await market.bid(rival, event.needId);
  await market.bid(resting, event.needId);
  const engagement = await market.accept(organizer, await market.bid(booked, event.needId));
  expect(await requestOf(rival, event)).toMatchObject({ open: false, bidStatus: 'declined' });
  expect(await requestOf(booked, event)).toMatchObject({ open: false, bidStatus: 'accepted' });

  await resting.call('setPaused', { paused: true });
  const late = await vendor();
  await act(booked, 'cancelEngagement', {
    engagementId: engagement.id,
    reason: 'emergency',
    note: '',
  });
  expect(await requestOf(rival, event)).toMatchObject({ open: true, seen: false });
  expect(await newsFor(rival)).toEqual(['bid_again', 'bid_declined', 'new_request']);
  expect(await newsFor(booked)).toEqual(['accepted', 'new_request']);
  expect(await newsFor(resting)).toEqual(['bid_declined', 'new_request']);
  expect(await newsFor(idle)).toEqual(['new_request']);
  await expectReach(event, [booked, rival, resting, idle, late]);

  const again = await market.bid(rival, event.needId);
  await syncNeed(market.backend, { needId: event.needId });
  expect(await requestOf(rival, event)).toMatchObject({
    seen: true,
    bidId: again.id,
    bidStatus: 'pending',
  });
  expect((await market.get('bids', lost.id)).status).toBe('declined');
  expect(await outcomeOf(market.bid(booked, event.needId))).toBe('allowed');
});

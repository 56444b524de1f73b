import { offerOf } from '../../domain/bidding';
import { matchId } from '../../domain/model/bids';
import { DAY, HOUR } from '../../domain/time';
import { market, outcomeOf } from '../support/serverTest';

let organizer, provider, event;
beforeEach(async () => {
  [organizer, provider] = [await market.join('owner'), await market.join('vendor')];
  event = await market.publish(organizer, { needs: [{ category: 'catering', budgetCap: 800_00 }] });
});

const submit = offer => market.bid(provider, event.needId, offer);
const stored = ({ id }) => market.get('bids', id);
const keep = (bid, eventRevision = 0) => provider.call('keepBid', { bidId: bid.id, eventRevision });
const withdraw = bid => provider.call('withdrawBid', { bidId: bid.id });
const revise = (bid, changes) =>
  provider.call('reviseBid', { ...offerOf(bid), bidId: bid.id, eventRevision: 0, ...changes });
const edit = changes =>
  organizer.call('editEvent', { eventId: event.id, plan: { ...event.plan, ...changes } });
const postpone = by => edit({ startAt: event.startAt + by, endAt: event.endAt + by });
const newsFor = async ({ id }) =>
  (await market.list('notifications', { userId: id })).map(({ type }) => type).sort();
const bidCount = async () => (await market.get('needs', event.needId)).bidCount;
const request = () => market.get('matches', matchId(event.needId, provider.id));

describe('submitting', () => {
  test('a bid over the cap that covers part of the event is stored, counted and announced', async () => {
    const bid = await submit({
      price: 950_00,
      availableTo: event.startAt + HOUR,
      terms: ' Canapés only ',
    });
    expect(bid).toMatchObject({
      status: 'pending',
      price: 950_00,
      terms: 'Canapés only',
      seenByOrganizer: false,
    });
    expect(await request()).toMatchObject({ bidId: bid.id, bidStatus: 'pending', seen: true });
    expect(await bidCount()).toBe(1);
    expect(await newsFor(organizer)).toEqual(['new_bid']);
  });

  test('a bid that cannot stand is refused and leaves nothing behind', async () => {
    const { startAt, endAt } = event;
    const refused = [
      ['no_overlap', { availableFrom: startAt - HOUR, availableTo: startAt }],
      ['no_overlap', { availableFrom: endAt, availableTo: endAt + HOUR }],
      ['end_before_start', { availableFrom: startAt + 2 * HOUR, availableTo: startAt + HOUR }],
      ['amount_zero', { price: 0 }],
      ['price_too_small', { price: 2 }],
      ['too_long', { terms: 'x'.repeat(1501) }],
      ['event_changed', { eventRevision: 1 }],
      ['not_matched', { needId: 'no-such' }],
    ];
    for (const [code, offer] of refused) expect(await outcomeOf(submit(offer))).toBe(code);
    expect(await market.list('bids')).toEqual([]);
    expect(await newsFor(organizer)).toEqual([]);
  });

  test('a provider has one pending bid on a need, even from two phones at once', async () => {
    const outcomes = await Promise.all([outcomeOf(submit()), outcomeOf(submit())]);
    expect(outcomes.sort()).toEqual(['allowed', 'already_bid']);
    expect(await bidCount()).toBe(1);
  });

  test('a closed need and an event that is over take no bids', async () => {
    market.skew = event.endAt - Date.now();
    expect(await outcomeOf(submit())).toBe('need_closed');
    market.skew = 0;
    await organizer.call('closeNeed', { needId: event.needId });
    expect(await outcomeOf(submit())).toBe('need_closed');
  });

  test('a block stops a bid even before the request has left the list', async () => {
    await organizer.call('setBlocked', { userId: provider.id, blocked: true });
    expect(await outcomeOf(submit())).toBe('blocked');
  });

  test('a change of category stops a bid even before the request has left the list', async () => {
    await edit({ needs: [{ ...event.plan.needs[0], category: 'venue' }] });
    expect(await outcomeOf(submit())).toBe('not_matched');
  });
});

test("nobody can revise, keep, withdraw or overwrite a rival's bid", async () => {
  const theirs = await market.bid(await market.join('vendor'), event.needId);
  for (const attempt of [revise, keep, withdraw])
    expect(await outcomeOf(attempt(theirs))).toBe('not_found');
  expect(await outcomeOf(submit({ bidId: theirs.id }))).toBe('already_bid');
  expect(await stored(theirs)).toEqual(theirs);
});

describe('revising', () => {
  test('raises the revision, asks to be seen again, and does nothing when repeated', async () => {
    const bid = await submit();
    await market.db.doc('bids', bid.id).update({ seenByOrganizer: true });
    await revise(bid, { price: 900_00 });
    const revised = await stored(bid);
    expect(revised).toMatchObject({
      price: 900_00,
      revision: 1,
      revisedAt: expect.any(Number),
      seenByOrganizer: false,
      history: [
        { kind: 'bid', price: 1000_00 },
        { kind: 'revised', price: 900_00 },
      ],
    });

    await revise(bid, { price: 900_00 });
    await keep(bid);
    expect(await stored(bid)).toEqual(revised);
    expect(await newsFor(organizer)).toEqual(['bid_revised', 'new_bid']);
  });

  test('new terms alone outdate what the organizer saw, and add no price to the history', async () => {
    const bid = await submit();
    await revise(bid, { terms: 'Staff not included' });
    expect((await stored(bid)).history).toHaveLength(1);
    expect(await outcomeOf(market.accept(organizer, bid))).toBe('bid_revised');
  });

  test('is held to the overlap rule, and ends the moment a rival is accepted', async () => {
    const bid = await submit();
    expect(await outcomeOf(revise(bid, { availableTo: event.startAt }))).toBe('no_overlap');
    const winner = await market.bid(await market.join('vendor'), event.needId);
    await organizer.call('acceptBids', {
      eventId: event.id,
      bids: [{ bidId: winner.id, revision: 0 }],
    });
    expect(await outcomeOf(revise(bid, { price: 700_00 }))).toBe('need_closed');
    expect(await stored(bid)).toEqual(bid);
  });
});

test('an accepted bid can no longer be revised, kept or withdrawn', async () => {
  const bid = await submit();
  await market.accept(organizer, bid);
  for (const attempt of [revise, keep, withdraw])
    expect(await outcomeOf(attempt(bid))).toBe('bid_not_pending');
});

test('withdrawing counts and tells once', async () => {
  const bid = await submit();
  await withdraw(bid);
  await withdraw(bid);
  expect((await stored(bid)).status).toBe('withdrawn');
  expect(await bidCount()).toBe(0);
  expect(await newsFor(organizer)).toEqual(['bid_withdrawn', 'new_bid']);
  expect(await outcomeOf(market.accept(organizer, bid))).toBe('bid_not_pending');
});

test.each([
  ['withdrawn', withdraw],
  ['declined', bid => organizer.call('declineBid', { bidId: bid.id })],
])('after a %s bid, bidding again makes a new one', async (status, end) => {
  const first = await submit();
  await end(first);
  expect((await request()).bidStatus).toBe(status);
  const second = await submit({ price: 700_00 });
  await end(first);
  expect((await stored(first)).status).toBe(status);
  expect(await request()).toMatchObject({ bidId: second.id, bidStatus: 'pending' });
  expect(await bidCount()).toBe(1);
});

test('closing the need expires its bids and takes the request off the list', async () => {
  const bid = await submit();
  await organizer.call('closeNeed', { needId: event.needId });
  await market.settle();
  expect((await stored(bid)).status).toBe('expired');
  expect(await request()).toMatchObject({ open: false, bidStatus: 'expired' });
  expect(await bidCount()).toBe(0);
  expect(await newsFor(provider)).toEqual(['bid_expired', 'new_request']);
});

describe('when the event moves', () => {
  test('the bid remembers what its provider stood by, until they keep it', async () => {
    const bid = await submit();
    for (const by of [HOUR, 2 * HOUR]) {
      await postpone(by);
      await market.settle();
    }
    expect(await stored(bid)).toMatchObject({ changed: true, before: { startAt: event.startAt } });
    expect(await outcomeOf(market.accept(organizer, bid))).toBe('bid_outdated');
    expect(await outcomeOf(keep(bid, 1))).toBe('event_changed');

    await keep(bid, 2);
    await keep(bid, 2);
    expect(await stored(bid)).toMatchObject({ changed: false, before: null, revision: 0 });
    expect(await newsFor(organizer)).toEqual(['bid_kept', 'new_bid']);
    expect(await outcomeOf(market.accept(organizer, bid))).toBe('allowed');
  });

  test('a bid that no longer overlaps has to be revised, and is not flagged afterwards', async () => {
    const bid = await submit();
    await postpone(DAY);
    expect(await outcomeOf(keep(bid, 1))).toBe('no_overlap');
    await revise(bid, { eventRevision: 1, availableTo: event.endAt + DAY });
    await market.settle();
    expect(await stored(bid)).toMatchObject({
      changed: false,
      revision: 1,
      event: { startAt: event.startAt + DAY },
    });
  });
});

describe('a counter-offer', () => {
  const propose = async (bid, price) =>
    organizer.call('proposePrice', {
      bidId: bid.id,
      revision: (await stored(bid)).revision,
      price,
    });

  test.each([
    [
      'taken',
      bid => revise(bid, { price: 850_00 }),
      { kind: 'took', price: 850_00 },
      'counter_taken',
    ],
    [
      'answered',
      bid => revise(bid, { price: 920_00 }),
      { kind: 'revised', price: 920_00 },
      'bid_revised',
    ],
    ['turned down', keep, { kind: 'kept', price: 1000_00 }, 'bid_kept'],
    [
      'answered with the same figure in another currency',
      bid => revise(bid, { price: 850_00, currency: 'EUR' }),
      { kind: 'revised', price: 850_00, currency: 'EUR' },
      'bid_revised',
    ],
  ])('can be %s, once', async (_, answer, turn, news) => {
    const bid = await submit();
    await propose(bid, 850_00);
    await answer(bid);
    await answer(bid);
    const answered = await stored(bid);
    expect(answered).toMatchObject({
      counterPrice: null,
      history: [{ kind: 'bid' }, { kind: 'proposed' }, { by: 'provider', ...turn }],
    });
    expect(await newsFor(organizer)).toEqual([news, 'new_bid']);
    expect((await market.accept(organizer, answered)).price).toBe(turn.price);
  });

  test('that goes on and on keeps the opening bid and the latest turns', async () => {
    const bid = await submit();
    for (let round = 1; round <= 11; round++) {
      await propose(bid, 800_00 + round);
      await revise(bid, { price: 1000_00 - round });
    }
    const { history } = await stored(bid);
    expect(history).toHaveLength(20);
    expect([history[0], ...history.slice(-2)].map(({ price }) => price)).toEqual([
      1000_00, 800_11, 999_89,
    ]);
  });
});

import { blockId } from '../../domain/model/people';
import { DAY, HOUR } from '../../domain/time';
import { revise } from '../support/bidders';
import { market, outcomeOf } from '../support/serverTest';

const acceptAll = (organizer, ...bids) =>
  organizer.call('acceptBids', {
    eventId: bids[0].eventId,
    bids: bids.map(({ id, revision }) => ({ bidId: id, revision })),
  });

const move = (organizer, { id, plan }, by) =>
  organizer.call('editEvent', {
    eventId: id,
    plan: { ...plan, startAt: plan.startAt + by, endAt: plan.endAt + by },
  });

describe('a lineup', () => {
  let organizer, caterer, band, event, food, music;
  beforeEach(async () => {
    organizer = await market.join('owner');
    [caterer, band] = [await market.join('vendor'), await market.join('performer')];
    event = await market.publish(organizer, { needs: ['catering', 'performance'] });
    food = await market.bid(caterer, event.needIds[0], { price: 299_98 });
    music = await market.bid(band, event.needIds[1], { price: 10_003, currency: 'JPY' });
  });

  test('is booked whole, and booking it again changes nothing', async () => {
    await acceptAll(organizer, food, music);
    await market.settle();
    expect(await market.get('engagements', food.id)).toMatchObject({ depositAmount: 60_00 });
    expect(await market.get('engagements', music.id)).toMatchObject({
      depositAmount: 2001,
      currency: 'JPY',
    });
    expect(await market.get('events', event.id)).toMatchObject({
      status: 'booking',
      openNeedCount: 0,
    });

    const stored = () =>
      Promise.all(
        ['events', 'engagements', 'notifications', 'timeline', 'jobs'].map(name =>
          market.list(name),
        ),
      );
    const before = await stored();
    await acceptAll(organizer, food, music);
    expect(await stored()).toEqual(before);
  });

  test.each([
    ['its price rose', 'bid_revised', () => revise(market, band, music, { price: 14_000 })],
    [
      'its terms changed',
      'bid_revised',
      () => revise(market, band, music, { terms: 'One set only' }),
    ],
    ['it was withdrawn', 'bid_not_pending', () => band.call('withdrawBid', { bidId: music.id })],
    ['its need closed', 'need_closed', () => organizer.call('closeNeed', { needId: music.needId })],
    [
      'its provider blocked the organizer',
      'bid_not_pending',
      () => band.call('setBlocked', { userId: organizer.id, blocked: true }),
    ],
    [
      'a block has not withdrawn it',
      'blocked',
      () => market.db.doc('blocks', blockId(organizer.id, band.id)).set({}),
    ],
    ['its provider left', 'provider_gone', () => band.call('deleteAccount', {})],
    [
      'it was not kept after the event moved',
      'bid_outdated',
      () =>
        move(organizer, event, HOUR).then(() =>
          caterer.call('keepBid', { bidId: food.id, eventRevision: 1 }),
        ),
    ],
  ])('books nothing and names the bid when %s', async (_, code, spoil) => {
    await spoil();
    await expect(acceptAll(organizer, food, music)).rejects.toMatchObject({
      refusal: { code, values: { bidId: music.id } },
    });
    expect(await market.list('engagements')).toEqual([]);
    expect(await market.get('bids', food.id)).toMatchObject({ status: 'pending' });
  });

  test('cannot hold two bids for one need, or a bid from another event', async () => {
    const rival = await market.bid(await market.join('vendor'), food.needId);
    const elsewhere = await market.bid(caterer, (await market.publish(organizer)).needId);
    expect(await outcomeOf(acceptAll(organizer, food, rival))).toBe('need_closed');
    expect(await outcomeOf(acceptAll(organizer, food, elsewhere))).toBe('not_found');
    expect(await market.list('engagements')).toEqual([]);
  });

  test('cannot be booked by another organizer, or once the event is over', async () => {
    expect(await outcomeOf(acceptAll(await market.join('owner'), food))).toBe('not_found');
    market.skew = event.endAt - Date.now();
    expect(await outcomeOf(acceptAll(organizer, food))).toBe('need_closed');
  });
});

describe('capacity', () => {
  let venue;
  beforeEach(async () => {
    venue = await market.join('venue');
  });

  /** Another organizer's six-hour event, with the venue's bid on it. */
  async function offerAt(hour, needs = ['venue']) {
    const organizer = await market.join('owner');
    const event = await market.publish(organizer, {
      needs,
      startAt: market.plan().startAt + hour * HOUR,
    });
    const bids = [];
    for (const needId of event.needIds) bids.push(await market.bid(venue, needId));
    return { organizer, event, bids, accept: (bid = bids[0]) => acceptAll(organizer, bid) };
  }

  test('refuses an overlapping event without revealing the other, and allows the next in line', async () => {
    const [first, overlapping, next] = [await offerAt(0), await offerAt(2), await offerAt(6)];
    await first.accept();
    const { refusal } = await overlapping.accept().catch(error => error);
    expect(refusal).toEqual({ code: 'provider_busy', values: { bidId: overlapping.bids[0].id } });
    expect(await outcomeOf(next.accept())).toBe('allowed');
  });

  test('lets one of two organizers win when they accept at once', async () => {
    const rivals = [await offerAt(0), await offerAt(2)];
    const outcomes = await Promise.all(rivals.map(({ accept }) => outcomeOf(accept())));
    expect(outcomes.sort()).toEqual(['allowed', 'provider_busy']);
    expect(await market.list('engagements')).toHaveLength(1);
  });

  test('counts two needs of one event as one slot', async () => {
    const [double, second, third] = [
      await offerAt(0, ['venue', 'venue']),
      await offerAt(1),
      await offerAt(2),
    ];
    await double.accept(double.bids[0]);
    expect(await outcomeOf(double.accept(double.bids[1]))).toBe('allowed');
    await venue.call('setCapacity', { capacity: 2 });
    expect(await outcomeOf(second.accept())).toBe('allowed');
    expect(await outcomeOf(third.accept())).toBe('provider_busy');
  });

  test('holds no slot for a booking that awaits reconfirmation, and frees a cancelled one', async () => {
    const [moved, other] = [await offerAt(0), await offerAt(24)];
    await moved.accept();
    await move(moved.organizer, moved.event, DAY);
    expect(await outcomeOf(other.accept())).toBe('allowed');

    const reconfirm = () =>
      venue.call('reconfirm', { engagementId: moved.bids[0].id, eventRevision: 1 });
    expect(await outcomeOf(reconfirm())).toBe('at_capacity');
    await venue.call('cancelEngagement', {
      engagementId: other.bids[0].id,
      reason: 'unavailable',
      note: '',
    });
    expect(await outcomeOf(reconfirm())).toBe('allowed');
  });
});

import { DAY, HOUR } from '../../domain/time';
import { decideProblem } from '../../functions/src/engagements/problems';
import { market, outcomeOf } from '../support/serverTest';

const text = 'Half of the food never arrived.';
const report = (actor, engagementId) =>
  outcomeOf(actor.call('reportProblem', { engagementId, text }));
const wait = duration => market.travelTo(market.now() + duration);

async function settled(engagementId) {
  await market.settle();
  return market.get('engagements', engagementId);
}

const ENDINGS = {
  'the organizer withdraws': ({ organizer, engagementId }) =>
    organizer.call('withdrawProblem', { engagementId }),
  'the organizer concedes': ({ organizer, engagementId }) =>
    organizer.call('concedeProblem', { engagementId }),
  'the provider withdraws': ({ provider, engagementId }) =>
    provider.call('withdrawProblem', { engagementId }),
  'the provider concedes': ({ provider, engagementId }) =>
    provider.call('concedeProblem', { engagementId }),
  'the operator refunds': ({ engagementId }) => decideProblem(market.backend, engagementId, true),
  'the operator lets the money stay': ({ engagementId }) =>
    decideProblem(market.backend, engagementId, false),
};

describe('a problem with a delivery', () => {
  test.each([
    ['organizer', 'the organizer withdraws', 'completed', 0],
    ['organizer', 'the provider concedes', 'cancelled', 200_00],
    ['organizer', 'the operator refunds', 'cancelled', 200_00],
    ['organizer', 'the operator lets the money stay', 'completed', 0],
    ['provider', 'the provider withdraws', 'completed', 0],
    ['provider', 'the organizer concedes', 'completed', 0],
  ])(
    'reported by the %s holds auto-completion until %s, then ends %s',
    async (reporter, ending, status, refundedAmount) => {
      const booking = await market.booking('delivered');
      await report(booking[reporter], booking.engagementId);
      await wait(8 * DAY);
      expect(await settled(booking.engagementId)).toMatchObject({
        status: 'delivered',
        waitingOn: [],
      });

      await ENDINGS[ending](booking);
      expect(await settled(booking.engagementId)).toMatchObject({ status, refundedAmount });
    },
  );

  test('that ends early leaves the seven days as they were', async () => {
    const { organizer, engagementId } = await market.booking('delivered');
    await report(organizer, engagementId);
    await organizer.call('withdrawProblem', { engagementId });
    await wait(7 * DAY - HOUR);
    expect(await settled(engagementId)).toMatchObject({ status: 'delivered' });
    await wait(HOUR);
    expect(await settled(engagementId)).toMatchObject({ status: 'completed' });
  });

  test('that is upheld refunds the balance too, frees the need and lets the event complete', async () => {
    const [organizer, caterer, band] = [
      await market.join('owner'),
      await market.join('vendor'),
      await market.join('performer'),
    ];
    const event = await market.publish(organizer, { needs: ['catering', 'performance'] });
    const ids = [];
    for (const [index, provider] of [caterer, band].entries()) {
      const { id } = await market.accept(
        organizer,
        await market.bid(provider, event.needIds[index]),
      );
      await organizer.pay(id);
      await provider.call('confirmBooking', { engagementId: id });
      ids.push(id);
    }
    const [food, music] = ids;
    await market.travelTo(event.endAt);
    await caterer.call('markDelivered', { engagementId: food });
    await band.call('markDelivered', { engagementId: music });
    await organizer.call('confirmComplete', { engagementId: music });
    await organizer.pay(food);
    await report(organizer, food);

    await decideProblem(market.backend, food, true);
    expect(await settled(food)).toMatchObject({
      status: 'cancelled',
      cancellation: { by: 'system', reason: 'problem_upheld' },
      problem: { by: 'organizer', text, ending: { how: 'decided', refunded: true } },
      refundedAmount: 1000_00,
    });
    expect(await market.get('needs', event.needId)).toMatchObject({
      status: 'closed',
      acceptedBidId: null,
    });
    expect(await market.get('events', event.id)).toMatchObject({
      status: 'completed',
      engagementIds: [music],
    });
    expect(await market.get('users', caterer.id)).toMatchObject({ completedCount: 0 });
    expect(await outcomeOf(decideProblem(market.backend, food, false))).toBe('wrong_step');
    expect(await market.list('notifications', { type: 'problem_ended' })).toHaveLength(2);
  });

  test('holds completion and the balance, and only the right side can end it each way', async () => {
    const { organizer, provider, engagementId } = await market.booking('delivered');
    const attempt = (actor, action) => outcomeOf(actor.call(action, { engagementId }));
    expect(await attempt(provider, 'concedeProblem')).toBe('wrong_step');
    expect(await outcomeOf(organizer.call('reportProblem', { engagementId, text: 'Bad' }))).toBe(
      'too_short',
    );

    await report(organizer, engagementId);
    expect(await market.list('notifications', { type: 'problem_reported' })).toMatchObject([
      { userId: provider.id },
    ]);
    expect(await attempt(organizer, 'confirmComplete')).toBe('problem_open');
    expect(await outcomeOf(organizer.pay(engagementId))).toBe('problem_open');
    expect(await report(provider, engagementId)).toBe('wrong_step');
    expect(await attempt(provider, 'withdrawProblem')).toBe('wrong_step');
    expect(await attempt(organizer, 'concedeProblem')).toBe('wrong_step');

    expect(await attempt(organizer, 'withdrawProblem')).toBe('allowed');
    expect(await report(organizer, engagementId)).toBe('wrong_step');
    expect(await report(provider, engagementId)).toBe('allowed');
  });

  test.each(['confirmed', 'completed'])('cannot be reported on a %s engagement', async status => {
    const { organizer, engagementId } = await market.booking(status);
    expect(await report(organizer, engagementId)).toBe('wrong_step');
  });
});

describe("an organizer's cancellation after the event began", () => {
  async function cancelledLate() {
    const booking = await market.booking('confirmed');
    await market.start(booking.event);
    await booking.organizer.call('cancelEngagement', {
      engagementId: booking.engagementId,
      reason: 'no_response',
      note: '',
    });
    return booking;
  }

  test('is refunded after 48 hours, when it is too late to report a problem', async () => {
    const { organizer, provider, engagementId } = await cancelledLate();
    expect(await report(organizer, engagementId)).toBe('wrong_step');
    await wait(47 * HOUR);
    expect(await settled(engagementId)).toMatchObject({ refundedAmount: 0 });
    await wait(HOUR);
    expect(await settled(engagementId)).toMatchObject({ refundedAmount: 200_00 });
    expect(await report(provider, engagementId)).toBe('wrong_step');
  });

  test.each([
    ['the provider withdraws', 200_00],
    ['the organizer concedes', 0],
    ['the operator refunds', 200_00],
    ['the operator lets the money stay', 0],
  ])('is held by a problem until %s, then refunds %i', async (ending, refundedAmount) => {
    const booking = await cancelledLate();
    expect(await report(booking.provider, booking.engagementId)).toBe('allowed');
    await wait(3 * DAY);
    expect(await settled(booking.engagementId)).toMatchObject({ refundedAmount: 0 });

    await ENDINGS[ending](booking);
    expect(await settled(booking.engagementId)).toMatchObject({
      status: 'cancelled',
      refundedAmount,
    });
  });
});

import { HOUR, MINUTE } from '../../domain/time';
import { returnMoney } from '../../functions/src/payments/returnMoney';
import { callOff, DECLINED, gatewayBooks, swipe } from '../support/books';
import { injectFault, settleDespiteFaults } from '../support/faults';
import { market } from '../support/serverTest';

jest.mock('firebase-functions/logger');

const pass = time => market.travelTo(market.now() + time);
const refundsOn = async engagementId => (await gatewayBooks(market, engagementId)).refunded;
const refundNotices = () => market.list('notifications', { type: 'refunded' });

test('a refund that fails twice stays pending, and is confirmed on the third try', async () => {
  const { organizer, provider, engagementId } = await market.booking('deposit_paid');
  const { calls } = injectFault(market, 'payments', 'refund', { times: 2 });
  await callOff(provider, engagementId);

  expect([await settleDespiteFaults(market), await settleDespiteFaults(market, HOUR)]).toEqual([
    1, 1,
  ]);
  expect(await market.list('payments')).toMatchObject([{ status: 'succeeded' }]);
  expect(await refundNotices()).toEqual([]);

  await pass(HOUR);
  expect(calls).toEqual([calls[0], calls[0], calls[0]]);
  expect(await refundsOn(engagementId)).toEqual([200_00]);
  expect(await market.list('payments')).toMatchObject([{ status: 'refunded' }]);
  expect(await refundNotices()).toMatchObject([
    { userId: organizer.id, money: { amount: 200_00 } },
  ]);
});

test('a refund whose answer is lost, and whose job then runs twice at once, counts once', async () => {
  const { provider, engagementId } = await market.booking('deposit_paid');
  injectFault(market, 'payments', 'refund', { times: 1, when: 'after' });
  await callOff(provider, engagementId);
  expect(await settleDespiteFaults(market)).toBe(1);
  await Promise.all([pass(HOUR), returnMoney(market.backend, { engagementId })]);

  expect(await market.get('engagements', engagementId)).toMatchObject({ refundedAmount: 200_00 });
  expect((await market.get('earnings', provider.id)).totals).toEqual({
    USD: { paid: 200_00, refunded: 200_00 },
  });
  expect(await refundNotices()).toHaveLength(1);
});

test('a payment that succeeds after cancellation is recorded and refunded', async () => {
  const { organizer, provider, engagementId } = await market.booking();
  const intent = await organizer.call('createIntent', { engagementId });
  await callOff(provider, engagementId);
  await swipe(market, intent);
  await pass(5 * MINUTE);

  expect(await gatewayBooks(market, engagementId)).toEqual({
    charged: [200_00],
    refunded: [200_00],
  });
  expect(await market.list('payments')).toMatchObject([{ status: 'refunded', surplus: true }]);
  expect(await market.get('engagements', engagementId)).toMatchObject({
    status: 'cancelled',
    paidAmount: 200_00,
    refundedAmount: 200_00,
  });
  expect(await market.get('earnings', provider.id)).toBeUndefined();
});

test('a duplicate charge is refunded and the engagement stays paid', async () => {
  const { organizer, provider, engagementId } = await market.booking();
  const leftOpen = await organizer.call('createIntent', { engagementId });
  await organizer.pay(engagementId, DECLINED);
  await organizer.pay(engagementId);
  await swipe(market, leftOpen);
  await pass(5 * MINUTE);

  expect(await gatewayBooks(market, engagementId)).toEqual({
    charged: [200_00, 200_00],
    refunded: [200_00],
  });
  expect(await market.get('engagements', engagementId)).toMatchObject({ status: 'deposit_paid' });
  expect((await market.get('earnings', provider.id)).totals).toEqual({
    USD: { paid: 200_00, refunded: 0 },
  });
});

describe('cancelling after the event began', () => {
  async function cancelLate() {
    const booking = await market.booking('confirmed');
    await market.start(booking.event);
    await callOff(booking.organizer, booking.engagementId);
    return booking;
  }

  test('the refund waits 48 hours, even if its job runs early', async () => {
    const { engagementId } = await cancelLate();
    await pass(47 * HOUR);
    await returnMoney(market.backend, { engagementId });
    expect(await refundsOn(engagementId)).toEqual([]);
    await pass(HOUR);
    expect(await refundsOn(engagementId)).toEqual([200_00]);
  });

  test.each([
    ['organizer', 'concedeProblem', []],
    ['provider', 'withdrawProblem', [200_00]],
  ])(
    "a provider's report holds the refund until the %s calls %s",
    async (side, ending, refunds) => {
      const booking = await cancelLate();
      const { provider, engagementId } = booking;
      await provider.call('reportProblem', { engagementId, text: 'We had already served dinner.' });
      await pass(72 * HOUR);
      expect(await refundsOn(engagementId)).toEqual([]);
      await booking[side].call(ending, { engagementId });
      await market.settle();
      expect(await refundsOn(engagementId)).toEqual(refunds);
    },
  );
});

test('an upheld problem returns deposit and balance, and one failure does not hold back the other', async () => {
  const { organizer, provider, engagementId } = await market.booking('delivered');
  await organizer.pay(engagementId);
  await organizer.call('reportProblem', { engagementId, text: 'Nobody came on the day.' });
  await provider.call('concedeProblem', { engagementId });

  injectFault(market, 'payments', 'refund', { times: 1 });
  await settleDespiteFaults(market);
  expect(await refundsOn(engagementId)).toEqual([800_00]);
  await pass(HOUR);
  expect(await refundsOn(engagementId)).toEqual([200_00, 800_00]);
});

test("a provider's earnings are kept per currency", async () => {
  const { organizer, provider } = await market.booking('deposit_paid');
  const people = { organizer, provider };
  await market.booking('deposit_paid', { ...people, offer: { price: 500_00, currency: 'EUR' } });
  const { engagementId } = await market.booking('deposit_paid', {
    ...people,
    offer: { price: 300_00 },
  });
  await callOff(organizer, engagementId);
  await market.settle();
  expect((await market.get('earnings', provider.id)).totals).toEqual({
    USD: { paid: 260_00, refunded: 60_00 },
    EUR: { paid: 100_00, refunded: 0 },
  });
});

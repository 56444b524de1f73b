import { DAY, HOUR, MINUTE } from '../../domain/time';
import { remindToPay } from '../../functions/src/payments/remindToPay';
import { callOff, DECLINED, gatewayBooks, swipe } from '../support/books';
import { callsTo, injectFault, settleDespiteFaults } from '../support/faults';
import { market, outcomeOf } from '../support/serverTest';

jest.mock('firebase-functions/logger');

const pass = time => market.travelTo(market.now() + time);
const statusOf = async engagementId => (await market.get('engagements', engagementId)).status;
const reconciliations = () => market.list('jobs', { kind: 'reconcilePayment' });

function postpone(organizer, { id, plan }) {
  const moved = { ...plan, startAt: plan.startAt + DAY, endAt: plan.endAt + DAY };
  return organizer.call('editEvent', { eventId: id, plan: moved });
}

describe('amounts', () => {
  test.each([
    ['USD', 299_98, 60_00, 239_98],
    ['JPY', 10_003, 2001, 8002],
    ['KWD', 100_003, 20_001, 80_002],
  ])('a price in %s of %i reaches the gateway as %i and %i', async (currency, price, ...parts) => {
    const requests = callsTo(market, 'payments', 'createIntent');
    const { organizer, provider, engagementId } = await market.booking('delivered', {
      offer: { price, currency },
    });
    await organizer.pay(engagementId);

    expect(requests.flat()).toMatchObject(
      parts.map(amount => ({ amount, currency, payeeId: provider.id })),
    );
    expect(await market.list('payments')).toMatchObject([
      { kind: 'deposit', status: 'succeeded' },
      { kind: 'balance', status: 'succeeded' },
    ]);
    expect(await market.get('engagements', engagementId)).toMatchObject({
      paidAmount: price,
      balancePaid: true,
    });
    expect(await outcomeOf(organizer.pay(engagementId))).toBe('nothing_due');
  });
});

describe('paying', () => {
  test('Pay tapped three times at once makes one charge', async () => {
    const { organizer, provider, engagementId } = await market.booking();
    const intents = await Promise.all(
      [1, 2, 3].map(() => organizer.call('createIntent', { engagementId })),
    );
    for (const intent of intents) await swipe(market, intent);
    await Promise.all(
      intents.map(({ paymentId }) => organizer.call('confirmPayment', { paymentId })),
    );

    expect(await gatewayBooks(market, engagementId)).toEqual({ charged: [200_00], refunded: [] });
    expect(await market.list('notifications', { type: 'deposit_paid' })).toHaveLength(1);
    expect((await market.get('earnings', provider.id)).totals.USD.paid).toBe(200_00);
  });

  test("only the gateway's word pays: a closed sheet and a declined card do not, a retry does", async () => {
    const { organizer, engagementId } = await market.booking();
    const { paymentId } = await organizer.call('createIntent', { engagementId });
    expect(await organizer.call('confirmPayment', { paymentId })).toMatchObject({
      status: 'pending',
      inFlight: false,
    });
    expect(await organizer.pay(engagementId, DECLINED)).toMatchObject({ paymentId, ...DECLINED });
    expect(await statusOf(engagementId)).toBe('accepted');

    expect(await organizer.pay(engagementId)).toMatchObject({ status: 'succeeded' });
    expect(await statusOf(engagementId)).toBe('deposit_paid');
    expect(await market.list('payments')).toMatchObject([DECLINED, { status: 'succeeded' }]);
  });

  test('paying is refused to others, before the balance is due, during a problem and with no gateway', async () => {
    const { organizer, provider, event, engagementId } = await market.booking('confirmed');
    const stranger = await market.join('owner');
    const paymentId = `${engagementId}_1`;
    expect(await outcomeOf(stranger.pay(engagementId))).toBe('not_found');
    expect(await outcomeOf(stranger.call('confirmPayment', { paymentId }))).toBe('not_found');
    expect(await outcomeOf(provider.pay(engagementId))).toBe('wrong_role');
    expect(await outcomeOf(organizer.pay(engagementId))).toBe('nothing_due');

    await market.start(event);
    await provider.call('markDelivered', { engagementId });
    await organizer.call('reportProblem', { engagementId, text: 'Half the food was missing.' });
    expect(await outcomeOf(organizer.pay(engagementId))).toBe('problem_open');

    delete market.backend.adapters.payments;
    expect(await outcomeOf(organizer.pay(engagementId))).toBe('payments_unavailable');
  });

  test('a date change stops new payments, but one already in the sheet counts', async () => {
    const { organizer, event, engagementId } = await market.booking();
    const intent = await organizer.call('createIntent', { engagementId });
    await postpone(organizer, event);
    expect(await outcomeOf(organizer.pay(engagementId))).toBe('awaiting_reconfirmation');

    await swipe(market, intent);
    await organizer.call('confirmPayment', { paymentId: intent.paymentId });
    expect(await statusOf(engagementId)).toBe('deposit_paid');
  });

  test('cancelling while unpaid asks for no refund, and paying is then refused', async () => {
    const refunds = callsTo(market, 'payments', 'refund');
    const { organizer, engagementId } = await market.booking();
    await callOff(organizer, engagementId);
    await market.settle();
    expect(await outcomeOf(organizer.pay(engagementId))).toBe('nothing_due');
    expect(refunds).toEqual([]);
  });
});

describe('reconciling', () => {
  test('the app dies between paying and confirming', async () => {
    const { organizer, engagementId } = await market.booking();
    const intent = await organizer.call('createIntent', { engagementId });
    await swipe(market, intent);
    expect(await organizer.call('createIntent', { engagementId })).toEqual(intent);

    await pass(5 * MINUTE);
    expect(await statusOf(engagementId)).toBe('deposit_paid');
    expect((await gatewayBooks(market, engagementId)).charged).toEqual([200_00]);
    expect(await reconciliations()).toEqual([]);
  });

  test.each(['before', 'after'])('the gateway times out %s making the intent', async when => {
    const { organizer, engagementId } = await market.booking();
    injectFault(market, 'payments', 'createIntent', { times: 1, when });
    expect(await outcomeOf(organizer.pay(engagementId))).toBe('gateway_unreachable');
    expect(await organizer.pay(engagementId)).toMatchObject({ status: 'succeeded' });
    expect(await market.list('localCharges')).toHaveLength(1);
    expect(await market.list('payments')).toHaveLength(1);
  });

  test('the gateway stays silent for hours after charging', async () => {
    const { organizer, engagementId } = await market.booking();
    const outage = injectFault(market, 'payments', 'confirm');
    expect(await outcomeOf(organizer.pay(engagementId))).toBe('gateway_unreachable');
    expect(await settleDespiteFaults(market, 3 * HOUR)).toBe(1);
    expect(await outcomeOf(organizer.pay(engagementId))).toBe('gateway_unreachable');
    expect(await market.list('payments')).toMatchObject([{ status: 'pending', inFlight: true }]);

    outage.heal();
    await pass(HOUR);
    expect(await statusOf(engagementId)).toBe('deposit_paid');
    expect((await gatewayBooks(market, engagementId)).charged).toEqual([200_00]);
  });

  test('a payment stays pending for as long as the bank takes', async () => {
    const { organizer, engagementId } = await market.booking();
    const intent = await organizer.call('createIntent', { engagementId });
    await swipe(market, intent, { status: 'pending' });
    await pass(3 * DAY);
    expect(await market.list('payments')).toMatchObject([{ status: 'pending', inFlight: true }]);

    await swipe(market, intent);
    await pass(6 * HOUR);
    expect(await statusOf(engagementId)).toBe('deposit_paid');
  });

  test('a second card in the same sheet is found though the first was recorded as declined', async () => {
    const { organizer, engagementId } = await market.booking();
    const intent = await organizer.call('createIntent', { engagementId });
    await swipe(market, intent, DECLINED);
    await pass(5 * MINUTE);
    expect(await market.list('payments')).toMatchObject([DECLINED]);

    await swipe(market, intent);
    await pass(HOUR);
    expect(await market.list('payments')).toMatchObject([{ status: 'succeeded', failure: null }]);
  });

  test('an abandoned intent is cancelled after an hour, takes no card and is polled no more', async () => {
    const { organizer, engagementId } = await market.booking();
    const intent = await organizer.call('createIntent', { engagementId });
    await pass(50 * MINUTE);
    expect(await market.list('payments')).toMatchObject([{ status: 'pending' }]);
    await pass(HOUR);
    expect(await market.list('payments')).toMatchObject([
      { status: 'failed', failure: 'abandoned' },
    ]);
    expect(await reconciliations()).toEqual([]);

    await swipe(market, intent);
    await organizer.pay(engagementId);
    expect((await gatewayBooks(market, engagementId)).charged).toEqual([200_00]);
  });

  test('a payment that the gateway never answered is given up too', async () => {
    const { organizer, engagementId } = await market.booking();
    injectFault(market, 'payments', 'createIntent');
    await outcomeOf(organizer.pay(engagementId));
    await pass(HOUR);
    expect(await market.list('payments')).toMatchObject([
      { failure: 'abandoned', providerRef: null },
    ]);
    expect(await reconciliations()).toEqual([]);
  });
});

describe('reminders', () => {
  const reminders = kind => market.list('notifications', { type: `${kind}_reminder` });

  test('an unpaid deposit gets one reminder after a day, however often the job runs', async () => {
    const { organizer, engagementId } = await market.booking();
    await pass(DAY - 5 * MINUTE);
    expect(await reminders('deposit')).toEqual([]);
    await pass(5 * MINUTE);
    const sent = await reminders('deposit');
    expect(sent).toMatchObject([{ userId: organizer.id, money: { amount: 200_00 } }]);

    await remindToPay(market.backend, { engagementId, kind: 'deposit' });
    expect(await reminders('deposit')).toEqual(sent);
  });

  test('the reminder waits while the provider has yet to reconfirm', async () => {
    const { organizer, provider, event, engagementId } = await market.booking();
    await postpone(organizer, event);
    await pass(DAY);
    expect(await reminders('deposit')).toEqual([]);
    await provider.call('reconfirm', { engagementId, eventRevision: event.revision + 1 });
    await pass(DAY);
    expect(await reminders('deposit')).toHaveLength(1);
  });

  test('an unpaid balance gets a reminder, does not stop completion and can still be paid', async () => {
    const { organizer, engagementId } = await market.booking('delivered');
    await pass(8 * DAY);
    expect(await reminders('deposit')).toEqual([]);
    expect(await reminders('balance')).toMatchObject([{ money: { amount: 800_00 } }]);
    expect(await statusOf(engagementId)).toBe('completed');
    expect(await organizer.pay(engagementId)).toMatchObject({ status: 'succeeded' });
  });
});

test('payouts are only those that the gateway reports', async () => {
  const { provider } = await market.booking('deposit_paid');
  const gateway = market.backend.adapters.payments;
  expect(await provider.call('getPayoutAccount', {})).toEqual({
    status: 'not_set_up',
    payouts: [],
  });
  expect(await provider.call('startPayoutSetup', {})).toEqual({
    url: await gateway.payoutSetupUrl(provider.id),
  });

  await gateway.linkBank(provider.id);
  expect(await provider.call('getPayoutAccount', {})).toEqual({ status: 'ready', payouts: [] });
  await gateway.payOut(provider.id);
  await gateway.payOut(provider.id);
  expect((await provider.call('getPayoutAccount', {})).payouts).toMatchObject([
    { amount: 200_00, currency: 'USD' },
  ]);

  injectFault(market, 'payments', 'payoutAccount');
  expect(await outcomeOf(provider.call('getPayoutAccount', {}))).toBe('gateway_unreachable');
});

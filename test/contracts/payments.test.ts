import { newId } from '../../dev/actors';
import { contractOf } from './subject';

contractOf('payments', ({ gateway, payeeId, offerGoodCard, offerDeclinedCard }) => {
  const request = (money = { amount: 60_00, currency: 'USD' }) => ({
    ...money,
    engagementId: newId(),
    payeeId,
    idempotencyKey: newId(),
  });
  const outcomeOf = ({ providerRef }) => gateway.confirm(providerRef);

  test('gives one intent for one key, even at once, and another for another', async () => {
    const charge = request();
    const [first, repeat] = await Promise.all([
      gateway.createIntent(charge),
      gateway.createIntent(charge),
    ]);
    expect(repeat).toEqual(first);
    const other = await gateway.createIntent({ ...charge, idempotencyKey: newId() });
    expect(other.providerRef).not.toBe(first.providerRef);
  });

  test.each([
    { amount: 60_00, currency: 'USD' },
    { amount: 2001, currency: 'JPY' },
  ])('reports $amount $currency as unpaid until a card is offered', async money => {
    const charge = request(money);
    const intent = await gateway.createIntent(charge);
    expect(await outcomeOf(intent)).toEqual({ status: 'unpaid' });
    await offerGoodCard(intent);
    expect(await gateway.createIntent(charge)).toEqual(intent);
    expect(await outcomeOf(intent)).toEqual({ status: 'succeeded' });
  });

  test('reports a declined card with its reason', async () => {
    const intent = await gateway.createIntent(request());
    await offerDeclinedCard(intent);
    expect(await outcomeOf(intent)).toEqual({ status: 'failed', failure: 'card_declined' });
  });

  test.each(['unpaid', 'declined'])(
    'takes no card once an intent that was %s is cancelled',
    async state => {
      const intent = await gateway.createIntent(request());
      if (state === 'declined') await offerDeclinedCard(intent);
      await gateway.cancelIntent(intent.providerRef);
      await gateway.cancelIntent(intent.providerRef);
      await Promise.allSettled([offerGoodCard(intent)]);
      expect(await outcomeOf(intent)).toEqual({ status: 'failed', failure: 'abandoned' });
    },
  );

  test('leaves a paid intent alone when it is cancelled, and accepts a repeated refund', async () => {
    const intent = await gateway.createIntent(request());
    await offerGoodCard(intent);
    await gateway.cancelIntent(intent.providerRef);
    const key = newId();
    await gateway.refund(intent.providerRef, key);
    await gateway.refund(intent.providerRef, key);
    expect(await outcomeOf(intent)).toEqual({ status: 'succeeded' });
  });

  test('confirms no refund of money that it never took', async () => {
    const { providerRef } = await gateway.createIntent(request());
    await expect(gateway.refund(providerRef, newId())).rejects.toThrow();
  });

  test('has a web page for payouts, and reports none before they are set up', async () => {
    expect(await gateway.payoutSetupUrl(payeeId)).toMatch(/^https?:\/\//);
    expect(await gateway.payoutAccount(payeeId)).toEqual({ status: 'not_set_up', payouts: [] });
  });
});

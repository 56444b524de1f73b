import { readFile } from 'node:fs/promises';
import { callOff, swipe } from '../support/books';
import { expect, test } from '../support/browserTest';
import { offerCard, payOnScreen } from '../support/payOnScreen';

const WEDDING = { title: "Maya and Tom's wedding", budget: 6000_00 };

/** The file that a button hands to the share sheet, which is a download in the browser. */
async function sharedBy(phone, button) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

test('acceptance check 8: after a declined card and a retry, the deposit is paid and the event confirmed', async ({
  market,
  phoneOf,
}) => {
  const { organizer, event, engagementId } = await market.booking('accepted', { event: WEDDING });
  const phone = await phoneOf(organizer);
  await phone.open(`bookings/${engagementId}/pay`);
  await phone.sees('Deposit due');
  await phone.inspect('payment');

  await phone.setOffline(true);
  await expect(phone.button('Pay $200.00')).toBeDisabled();
  await phone.sees(/^You're offline$/);
  await phone.setOffline(false);

  await phone.tap('Pay $200.00');
  await expect(phone.button('Pay with test card')).toBeVisible();
  await phone.inspect('payment-sheet');
  await phone.tap('Close');
  await phone.sees("The payment wasn't finished");

  await offerCard(phone, 'No funds');
  await phone.sees("The card doesn't have enough funds. Nothing was charged.");
  await phone.inspect('payment-failed');

  await payOnScreen(phone);
  await phone.tap('View booking');
  await phone.sees('Deposit paid');
  expect(await market.get('engagements', engagementId)).toMatchObject({ status: 'deposit_paid' });
  await phone.open(`events/${event.id}`);
  await phone.sees(/^Confirmed$/);
});

test('an unknown outcome is not paid twice, the next deposit is offered, and the event adds it all up', async ({
  market,
  phoneOf,
}) => {
  const band = await market.join('performer', { name: 'Los Faroles' });
  const { organizer, event, engagementId } = await market.booking('accepted', {
    event: { ...WEDDING, needs: ['catering', 'performance'] },
    offer: { price: 3400_00 },
  });
  await market.accept(
    organizer,
    await market.bid(band, event.needIds[1], { price: 900_00, currency: 'EUR' }),
  );
  const phone = await phoneOf(organizer);

  const intent = await organizer.call('createIntent', { engagementId });
  await swipe(market, intent, { status: 'pending' });
  await phone.open(`bookings/${engagementId}/pay`);
  await phone.sees("Your payment isn't confirmed yet");
  await expect(phone.button('Pay $680.00')).toHaveCount(0);
  await phone.inspect('payment-unknown');
  await swipe(market, intent);
  await phone.tap('Check again');
  await phone.sees('Next deposit for this event');
  await phone.inspect('payment-done');

  await phone.tap('Pay the next deposit');
  await expect(phone.button('Pay €180.00')).toBeVisible();
  await payOnScreen(phone);
  await phone.lacks('Next deposit for this event');

  await phone.open(`events/${event.id}/money`);
  await phone.sees('$2,600.00 of the budget is left');
  await phone.sees('Totals in EUR');
  await expect(phone.card('Fig & Thyme')).toContainText(/Paid\$680\.00Due later\$2,720\.00/);
  await phone.inspect('event-money');
  const csv = await sharedBy(phone, 'Export payments (CSV)');
  expect(csv.name).toBe('bunting-payments.csv');
  expect(csv.text).toMatch(/Fig & Thyme,Deposit,USD,680\.00.*Los Faroles,Deposit,EUR,180\.00/s);
});

test('the balance is unpaid for both sides until it is paid, and a payout shows once it is reported', async ({
  market,
  phoneOf,
}) => {
  const { organizer, provider, engagementId } = await market.booking('delivered', {
    event: WEDDING,
    offer: { price: 3400_00 },
  });
  const [payer, payee] = await Promise.all([phoneOf(organizer), phoneOf(provider)]);
  await payee.open('earnings');
  await expect(payee.card('Olive Hart')).toContainText('$2,720.00Unpaid');
  await payee.sees('Not set up');
  await payee.inspect('earnings-unpaid');

  await payer.open(`bookings/${engagementId}`);
  await payer.text('Due now that the service is delivered.').scrollIntoViewIfNeeded();
  await payer.inspect('booking-balance-due');
  await payer.tap(/^Pay /);
  await payer.sees('Balance due');
  await payOnScreen(payer);
  await payee.sees('$3,400.00');
  await payee.lacks('Unpaid');

  const [gateway] = await Promise.all([
    payee.page.context().waitForEvent('page'),
    payee.tap('Set up payouts'),
  ]);
  await gateway.getByRole('button', { name: 'Link a test bank account' }).click();
  await expect(gateway.getByText('Your test bank account is linked.')).toBeVisible();
  await payee.tap('Check again');
  await payee.sees("The payment service hasn't reported a payout yet.");

  await gateway.getByRole('button', { name: 'Pay out now' }).click();
  await expect(gateway.getByText('Sent $3,400.00')).toBeVisible();
  await gateway.close();
  await payee.tap('Check again');
  await payee.sees('Paid out');
  await payee.inspect('earnings');
  expect((await sharedBy(payee, 'Export payments (CSV)')).text).toContain('Balance,USD,2720.00');
});

test('a booking is shared as a summary and a calendar file, and its refund shows as held, then confirmed', async ({
  market,
  phoneOf,
}) => {
  const title = '<b>Gala</b> {{count}}';
  const { organizer, provider, event, engagementId } = await market.booking('confirmed', {
    event: { title },
  });
  const phone = await phoneOf(provider);
  await phone.open(`bookings/${engagementId}`);

  const summary = await sharedBy(phone, 'Share summary');
  expect(summary.text).toContain(`Event: ${title}\n`);
  expect(summary.text).toContain(`Where: ${event.place.formattedAddress}\n`);
  const calendar = await sharedBy(phone, 'Add to calendar');
  expect(calendar.name).toBe('bunting-booking.ics');
  expect(calendar.text).toContain(`SUMMARY:${title}\r\n`);

  await market.start(event);
  await callOff(organizer, engagementId);
  await phone.sees(/^Refund on hold$/);
  await phone.button('Share summary').scrollIntoViewIfNeeded();
  await phone.inspect('booking-refund-held');
  await provider.call('reportProblem', { engagementId, text: 'We had already set up.' });
  await phone.sees('The refund waits until the reported problem is settled.');
  await provider.call('withdrawProblem', { engagementId });
  await phone.sees(/^Refund confirmed/);
});

import { bringForward } from '../../dev/functions/timeTravel';
import { DAY } from '../../domain/time';
import { expect, test } from '../support/browserTest';
import { payOnScreen } from '../support/payOnScreen';

const PARTY = {
  title: "Maya's 40th birthday",
  description: 'Dinner under the oaks, then dancing.',
};
const BUFFET = { terms: 'Three-course buffet with two servers. We bring plates and clear up.' };

const stepOn = (phone, label) =>
  phone.role('list', 'Progress').getByRole('listitem').filter({ hasText: label });

async function reached(label, ...phones) {
  for (const phone of phones) await expect(stepOn(phone, label)).toContainText(/\d:\d\d/);
}

async function openBooking(phone, text = PARTY.title) {
  await phone.tab('Bookings');
  await phone.card(text).getByRole('button').first().click();
}

test('both sides take a booking from acceptance to completed and reviewed', async ({
  market,
  phoneOf,
}) => {
  const { organizer, provider, event } = await market.booking('accepted', {
    event: PARTY,
    offer: BUFFET,
  });
  const [host, caterer] = await Promise.all([phoneOf(organizer), phoneOf(provider)]);
  await openBooking(host, 'Your turn: Pay deposit');
  await openBooking(caterer);
  await expect(stepOn(caterer, 'Deposit paid')).toContainText('Next');

  await host.tap('Pay deposit');
  await payOnScreen(host);
  await host.tap('View booking');
  await reached('Deposit paid', host, caterer);

  await caterer.tap('Confirm booking');
  await reached('Confirmed', host, caterer);
  await expect(caterer.button('Mark delivered')).toBeDisabled();
  await caterer.sees('This opens when the event starts.');
  await caterer.sees(BUFFET.terms);
  await caterer.sees('12 Orchard Lane');
  await caterer.inspect('booking-confirmed');

  await market.start(event);
  await caterer.tap('Mark delivered');
  await host.tap('Confirm complete');
  await host.sees('neither of you can report a problem');
  await host.tap('Confirm complete');
  await reached('Completed', host, caterer);
  await caterer.sees('The organizer still owes the $800.00 balance.');

  await host.tap('Write a review');
  await host.fill({
    'How did it go? (optional)': 'Our guests are still talking about the brisket.',
  });
  await host.tap('Post review');
  await host.sees('Choose one.');
  await host.tap('Close');
  await host.tap('Write a review');
  await host.choose('4 stars');
  await host.inspect('booking-review-sheet');
  await host.tap('Post review');
  await host.sees('Your review stays hidden until');
  await caterer.sees('You have a review. Write yours to read it now');
  await caterer.lacks('brisket');

  await caterer.tap('Write a review');
  await caterer.choose('5 stars');
  await caterer.fill({ 'How did it go? (optional)': 'A clear brief and a warm welcome.' });
  await caterer.tap('Post review');
  await expect(caterer.card('brisket').getByRole('img', { name: '4 stars' })).toBeVisible();
  await host.sees('A clear brief and a warm welcome.');
  await host.inspect('booking-reviewed');

  await caterer.back();
  await caterer.sees('No active bookings');
  await caterer.choose('Balance due 1');
  await expect(caterer.card(PARTY.title)).toContainText('Balance due: $800.00');
  await caterer.inspect('bookings-provider');
  await caterer.choose('Bids');
  await expect(caterer.role('radio', 'Accepted 1')).toBeVisible();
});

test('after a date change one provider reconfirms and another refuses', async ({
  market,
  phoneOf,
}) => {
  const band = await market.join('performer', { name: 'The Night Owls' });
  const { organizer, provider, event } = await market.booking('accepted', {
    event: { ...PARTY, needs: ['catering', 'performance'] },
  });
  const gig = await market.accept(
    organizer,
    await market.bid(band, event.needIds[1], { price: 1500_00 }),
  );
  await organizer.pay(gig.id);
  const [host, caterer, singer] = await Promise.all(
    [organizer, provider, band].map(actor => phoneOf(actor)),
  );
  await openBooking(host, 'Fig & Thyme');
  await openBooking(caterer);
  await openBooking(singer);

  const plan = { ...event.plan, startAt: event.startAt + 7 * DAY, endAt: event.endAt + 7 * DAY };
  await organizer.call('editEvent', { eventId: event.id, plan });
  await host.sees('The provider has to reconfirm the new date or place first.');
  await expect(host.button('Pay deposit')).toBeDisabled();
  await caterer.sees('Can you still make it?');
  await caterer.inspect('booking-reconfirm');
  await caterer.tap('Reconfirm');
  await expect(host.button('Pay deposit')).toBeEnabled();
  await caterer.lacks('Can you still make it?');

  await host.back();
  await expect(host.card('The Night Owls')).toContainText('Waiting for reconfirmation');
  await host.inspect('bookings-organizer');
  await singer.tap("I can't make it");
  await singer.sees('The $300.00 deposit goes back to the organizer.');
  await singer.tap('Cancel booking');
  await singer.sees('You cancelled this booking');

  await host.choose('Cancelled 1');
  await openBooking(host, 'The Night Owls');
  await host.sees('The Night Owls cancelled this booking');
  await host.sees("Can't make the new date or place");
});

test('cancelling one booking shows the refund first, returns it and reopens the need', async ({
  market,
  phoneOf,
}) => {
  const organizer = await market.join('planner', { name: 'Olive Hart' });
  const { provider, event } = await market.booking('confirmed', { organizer, event: PARTY });
  const [planner, caterer] = await Promise.all([phoneOf(organizer), phoneOf(provider)]);
  await openBooking(caterer);
  await planner.tab('Bookings');
  await planner.choose('Jobs');
  await planner.sees('When an organizer accepts your bid');
  await planner.inspect('bookings-planner-empty');
  await planner.choose('Hired');
  await openBooking(planner);

  await planner.tap('Cancel booking');
  await planner.sees('Your $200.00 deposit will be refunded in full.');
  await planner.fill({ 'Note (optional)': 'The family has decided to cook.' });
  await planner.inspect('booking-cancel');
  await planner.tap('Cancel booking');
  await planner.sees('Choose one.');
  await planner.choose('Plans changed');
  await planner.tap('Cancel booking');

  await expect(planner.text('You cancelled this booking')).toBeInViewport();
  await planner.sees(/^Refunded/);
  await caterer.sees('The family has decided to cook.');
  await caterer.inspect('booking-cancelled');
  await market.settle();
  await caterer.open(`requests/${event.needId}`);
  await expect(caterer.button('Bid again')).toBeEnabled();
});

test('a reported problem holds completion until the provider concedes', async ({
  market,
  phoneOf,
}) => {
  const { organizer, provider, event } = await market.booking('delivered', { event: PARTY });
  const [host, caterer] = await Promise.all([phoneOf(organizer), phoneOf(provider)]);
  await openBooking(host);
  await expect(host.button('Pay balance')).toBeEnabled();

  await host.tap('Report a problem');
  await host.fill({ 'What went wrong?': 'Late' });
  await host.tap('Send report');
  await host.sees('Use at least 10 characters.');
  await host.fill({
    'What went wrong?': 'The food came three hours late, after most guests had left.',
  });
  await host.tap('Send report');
  await host.sees('You reported a problem');
  await bringForward(market.backend, event.id, 8 * DAY);
  await expect(host.button('Confirm complete')).toBeDisabled();
  await host.tap('Withdraw report');
  await host.sees('The provider keeps the $200.00 paid so far.');
  await host.tap('Not now');

  await openBooking(caterer, 'A problem was reported');
  await caterer.sees('three hours late');
  await caterer.inspect('booking-problem');
  await caterer.tap('Concede');
  await caterer.sees('$200.00 goes back to the organizer');
  await caterer.tap('Concede');

  await host.sees('A reported problem was upheld');
  await host.sees(/^Refunded/);
});

import { HOUR } from '../../domain/time';
import { reputedProvider, revise } from '../support/bidders';
import { expect, test } from '../support/browserTest';

const LONG_TERMS =
  'Three-course seasonal menu with vegetarian and gluten-free options, four servers, linen and tableware. We need a power outlet and access two hours before. Final numbers are due a week ahead.';

async function threeCaterers(market) {
  const [owner, fig, smoke, casa] = await Promise.all([
    market.join('owner', { name: 'Olive Hart' }),
    reputedProvider(market, 'vendor', 'Fig & Thyme', {
      stars: 4.9,
      reviews: 38,
      city: market.townAway(6),
    }),
    reputedProvider(market, 'vendor', 'Smokehouse Brothers Barbecue', {
      stars: 4.5,
      reviews: 12,
      city: market.townAway(18),
    }),
    reputedProvider(market, 'vendor', 'Casa Paleta', { city: market.townAway(3) }),
  ]);
  const event = await market.publish(owner, {
    needs: [{ category: 'catering', budgetCap: 950_00, note: 'Buffet dinner, a third vegetarian' }],
  });
  const bid = async () => [
    await market.bid(smoke, event.needId, {
      price: 900_00,
      terms: 'Brisket, ribs and three sides.',
    }),
    await market.bid(fig, event.needId, { price: 1000_00, terms: LONG_TERMS }),
    await market.bid(casa, event.needId, { price: 85_00, availableTo: event.startAt + HOUR }),
  ];
  return { owner, fig, smoke, event, bid };
}

const press = (phone, provider, name) =>
  phone.card(provider).getByRole('button', { name, exact: true }).click();
const cards = phone => phone.role('article');

test('acceptance check 6: offers sort by price or rating, and compare side by side', async ({
  market,
  phoneOf,
}) => {
  const { owner, event, bid } = await threeCaterers(market);
  const phone = await phoneOf(owner);
  await phone.open(`offers/${event.needId}`);
  await phone.sees('Your request reached 3 providers.');
  await phone.inspect('offers-empty');

  await bid();
  await expect
    .poll(() => market.list('bids', { eventId: event.id, seenByOrganizer: true }))
    .toHaveLength(3);
  await phone.choose('Rating');
  await expect(cards(phone)).toContainText(['4.9', '4.5', 'New']);
  await phone.choose('Price');
  await expect(cards(phone)).toContainText(['$85.00', '$900.00', '$1,000.00']);
  await expect(phone.card('Casa Paleta')).toContainText('Covers 1 of 6 hours');
  await expect(phone.card('Fig & Thyme')).toContainText('$50.00 over cap');
  await phone.inspect('offers');

  await phone.card('Casa Paleta').getByRole('checkbox').click();
  await expect(phone.button('Side by side (1)')).toBeDisabled();
  await phone.card('Smokehouse').getByRole('checkbox').click();
  await phone.card('Fig & Thyme').getByRole('checkbox').click();
  await phone.tap('Side by side (3)');
  const rows = {
    Price: [/\$85.00Lowest/, '$900.00', '$1,000.00'],
    'Price per guest': ['$1.06', '$11.25', '$12.50'],
    'Hours covered': ['1 of 6 hours', '6 of 6 hours', '6 of 6 hours'],
    Distance: ['3 km', '18 km', '6 km'],
    Rating: ['New', '4.5', '4.9'],
    'Completed jobs': ['0', '12', '38'],
    Terms: ['No terms stated', 'Brisket', 'Three-course'],
    Photos: [/No photos/, /No photos/, /No photos/],
  };
  for (const [label, cells] of Object.entries(rows))
    await expect(phone.role('group', new RegExp(`^${label}$`)).getByRole('listitem')).toContainText(
      cells,
    );
  await phone.inspect('side-by-side');
  await phone.tap(/Read all/);
  await phone.sees('Final numbers are due a week ahead.');
  await phone.tap('Accept');
  await phone.sees('Book Fig & Thyme?');
});

test('acceptance check 7: accepting needs a connection, declines the others and shows the deposit', async ({
  market,
  phoneOf,
}) => {
  const { owner, event, bid } = await threeCaterers(market);
  await bid();
  const phone = await phoneOf(owner);
  await phone.open(`offers/${event.needId}`);
  await expect(cards(phone)).toHaveCount(3);

  await phone.setOffline(true);
  await expect(phone.button('Accept')).toBeDisabled();
  await expect(phone.card('Fig & Thyme')).toContainText("You're offline");
  await phone.setOffline(false);

  await press(phone, 'Fig & Thyme', 'Accept');
  await expect(phone.role('dialog')).toContainText('Deposit (20%)$200.00');
  await phone.inspect('offer-accept');
  await phone.tap('Accept and continue');
  await expect(phone.button('Pay $200.00')).toBeVisible();

  await phone.back();
  await expect(cards(phone)).toContainText([/\$1,000.00Accepted/, 'Declined', 'Declined']);
  await phone.inspect('offers-filled');
  await press(phone, 'Fig & Thyme', 'Message');
  await expect(phone.page).toHaveURL(/messages\//);
});

test('a counter-offer is taken, and a price raised during Accept is refused and shown', async ({
  market,
  phoneOf,
}) => {
  const { owner, fig, smoke, event, bid } = await threeCaterers(market);
  const [smokeBid, figBid] = await bid();
  const phone = await phoneOf(owner);
  await phone.open(`offers/${event.needId}`);

  await press(phone, 'Casa Paleta', 'Decline');
  await phone.tap('Decline offer');
  await expect(cards(phone)).toContainText(['$900.00', '$1,000.00', /\$85.00Declined/]);

  await press(phone, 'Smokehouse', 'Counter');
  await phone.fill({ 'Your price': '900' });
  await phone.tap('Send counter-offer');
  await phone.sees('That is already their price.');
  await phone.fill({ 'Your price': '$ 820,50' });
  await phone.tap('Send counter-offer');
  await phone.sees('Waiting for an answer to your $820.50');
  await revise(market, smoke, smokeBid, { price: 820_50 });
  await expect(phone.card('Smokehouse').getByRole('listitem')).toContainText([
    'bid $900.00',
    'You proposed $820.50',
    'agreed to $820.50',
  ]);
  await press(phone, 'Smokehouse', 'Counter');
  await phone.inspect('counter-offer');
  await phone.tap('Close');

  await phone.page.route('**/marketplace', async route => {
    if (route.request().postData()?.includes('acceptBids'))
      await revise(market, fig, figBid, { price: 1400_00 });
    await route.continue();
  });
  await press(phone, 'Fig & Thyme', 'Accept');
  await phone.tap('Accept and continue');
  await phone.sees('The provider just changed this offer.');
  await expect(phone.role('dialog')).toContainText('Price now$1,400.00');
  expect(await market.list('engagements', { eventId: event.id })).toEqual([]);
  await phone.inspect('offer-revised');

  await phone.tap('Look again');
  await press(phone, 'Fig & Thyme', 'Accept');
  await phone.tap('Accept and continue');
  await expect(phone.button('Pay $280.00')).toBeVisible();
});

test('sorting holds beyond the first page, keeps currencies apart and marks a changed offer', async ({
  market,
  phoneOf,
}) => {
  const [owner, caterer] = await Promise.all([market.join('owner'), market.join('vendor')]);
  const event = await market.publish(owner);
  const model = await market.bid(caterer, event.needId, { price: 5_00, currency: 'EUR' });
  const copies = Array.from({ length: 24 }, (_, index) => ({
    ...model,
    id: `${model.id}${10 + index}`,
    price: 900_00 - index * 10_00,
    currency: 'USD',
    provider: { ...model.provider, ratingAvg: 5 - index / 10, ratingCount: 10 },
  }));
  await Promise.all(copies.map(copy => market.db.doc('bids', copy.id).set(copy)));
  await market.db.need(event.needId).update({ bidCount: copies.length + 1 });

  const phone = await phoneOf(owner);
  await phone.open(`offers/${event.needId}`);
  await expect(cards(phone).first()).toContainText('$670.00');
  await phone.choose('Rating');
  await expect(cards(phone).first()).toContainText(/5\.0.*\$900\.00/);
  await expect(async () => {
    await cards(phone).last().scrollIntoViewIfNeeded();
    expect(await phone.text('Offers in EUR').count()).toBe(1);
  }).toPass({ intervals: [100] });
  await expect(cards(phone)).toContainText(['$680.00', '$670.00', '€5.00']);

  await owner.call('editEvent', {
    eventId: event.id,
    plan: { ...event.plan, endAt: event.endAt + HOUR },
  });
  await expect(phone.card('€5.00')).toContainText('Event changed');
  await expect(phone.button('Accept')).toBeDisabled();
});

test("an offer shows its provider's Phone verified mark", async ({ market, phoneOf }) => {
  const [owner, provider] = await Promise.all([market.join('owner'), market.join('vendor')]);
  await market.db.doc('users', provider.id).update({ phone: '+15125550123' });
  const event = await market.publish(owner);
  await market.bid(provider, event.needId);
  const phone = await phoneOf(owner);

  await phone.tap(/^Review 1 offer/);

  await expect(phone.card(provider.name)).toContainText('Phone verified');
});

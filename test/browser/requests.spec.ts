import { newId } from '../../dev/actors';
import { placeAt } from '../../domain/geo';
import { DAY, HOUR, instantToVenueTime } from '../../domain/time';
import { expect, test } from '../support/browserTest';

const WEDDING = {
  title: "Maya and Tom's wedding",
  description: 'An outdoor ceremony, then dinner and dancing under the pecan trees.',
  needs: [
    {
      category: 'catering',
      note: 'Buffet dinner, with vegetarian options for 15.',
      budgetCap: 1800_00,
    },
  ],
};
const TERMS = 'Buffet with two servers. Plates, linen and clearing up included.';

async function arrange(market) {
  const [organizer, provider] = await Promise.all([
    market.join('owner', { name: 'Olive Hart' }),
    market.join('vendor', { name: 'Fig & Thyme', city: market.townAway(12) }),
  ]);
  return { organizer, provider, event: await market.publish(organizer, WEDDING) };
}

test('acceptance checks 5 and 9: a bid needs an overlap and a connection; it is then revised and withdrawn', async ({
  market,
  phoneOf,
}) => {
  const { provider, event } = await arrange(market);
  const hoursIn = hours => instantToVenueTime(event.startAt + hours * HOUR, event.timeZone);
  const bids = () => market.list('bids', { providerId: provider.id });
  const phone = await phoneOf(provider);
  await phone.sees(WEDDING.title);
  await phone.setOffline(true);
  await phone.tap(/^Maya and Tom/);
  await expect(phone.button('Submit bid')).toBeDisabled();
  await phone.sees(/^You're offline$/);
  await phone.setOffline(false);

  await phone.sees('0 events completed');
  await phone.sees('the exact address comes with the booking');
  await phone.lacks('Orchard Lane');
  await phone.inspect('request');

  await phone.fill({ Price: '$1,950.00', Terms: TERMS });
  await phone.sees('$150.00 over the budget cap');
  await phone.setTime('Available to', hoursIn(-1));
  await phone.tap('Submit bid');
  await phone.sees("Your availability must overlap the event's times.");
  await phone.inspect('bid-form');
  expect(await bids()).toEqual([]);

  await phone.page.reload();
  await expect(phone.field('Terms')).toHaveValue(TERMS);
  await phone.setTime('Available to', hoursIn(4));
  await phone.sees('Covers 4 of 6 hours');
  await phone.tap('Submit bid');
  await phone.sees('Sent, not seen yet');
  expect(await bids()).toMatchObject([
    { price: 1950_00, availableTo: event.startAt + 4 * HOUR, terms: TERMS },
  ]);

  await phone.tap('Revise bid');
  await phone.fill({ Price: '1.750,50' });
  await phone.tap("Use the event's times");
  await phone.tap('Send revised bid');
  await phone.sees('You revised to $1,750.50');
  await phone.tap('Withdraw bid');
  await phone.sees('Olive Hart will be told');
  await phone.tap('Withdraw bid');
  await phone.sees('Withdrawn');
  expect(await bids()).toMatchObject([
    { status: 'withdrawn', price: 1750_50, availableTo: event.endAt },
  ]);

  await phone.tap('Bid again');
  await phone.tap('Submit bid');
  await phone.sees('Sent, not seen yet');
  expect(await bids()).toHaveLength(2);
});

test('a provider answers a moved event and counter-offers, and follows the bid to its booking', async ({
  market,
  phoneOf,
}) => {
  const { organizer, provider, event } = await arrange(market);
  const { id: bidId } = await market.bid(provider, event.needId, { price: 1800_00, terms: TERMS });
  const propose = (price, revision) => organizer.call('proposePrice', { bidId, revision, price });
  const phone = await phoneOf(provider);
  await phone.tap(/^Maya and Tom/);

  const plan = { ...event.plan, startAt: event.startAt - HOUR };
  await organizer.call('editEvent', { eventId: event.id, plan });
  await phone.sees(/^Was: /);
  await phone.sees('Covers 6 of 7 hours');
  await phone.inspect('bid-event-moved');
  await phone.tap('Keep bid');
  await phone.lacks(/^Was: /);

  await propose(1400_00, 0);
  await phone.sees('Seen by the organizer');
  await phone.tap('Keep my price');
  await phone.sees('You kept $1,800.00');

  await propose(1500_00, 0);
  await phone.tap('Another price');
  await phone.fill({ Price: '1700' });
  await phone.tap('Send revised bid');
  await phone.sees('You revised to $1,700.00');

  await propose(1650_00, 1);
  await phone.sees('Olive Hart proposed $1,650.00');
  await phone.inspect('bid-counter-offer');
  await phone.tap('Agree to $1,650.00');
  await phone.sees('You agreed to $1,650.00');

  expect(await market.accept(organizer, await market.get('bids', bidId))).toMatchObject({
    price: 1650_00,
  });
  await phone.tap('View booking');
  await expect(phone.page).toHaveURL(`/bookings/${bidId}`);
});

test('requests are filtered and dismissed, and a saved template bids in three taps', async ({
  market,
  phoneOf,
}) => {
  const { organizer, provider, event } = await arrange(market);
  await market.bid(provider, event.needId, { price: 1480_00, terms: TERMS });
  await market.publish(organizer, {
    title: 'Spring open house',
    startAt: event.startAt - 20 * DAY,
    guestCount: 40,
  });
  await market.publish(organizer, {
    title: 'Library fundraiser',
    startAt: event.startAt + 40 * DAY,
    guestCount: 120,
    place: placeAt(market.townAway(14), 'Carnegie Hall, 4 Main Street', market.townAway(14)),
    visibility: 'public',
    needs: [
      { category: 'catering', note: 'Standing supper before the auction.', budgetCap: 2500_00 },
    ],
  });
  const phone = await phoneOf(provider);
  const shows = (...titles) =>
    expect(phone.card(/Budget cap/)).toHaveText(titles.map(title => new RegExp(title)));

  await shows('Library', 'Spring', 'Maya');
  await phone.choose(/^New\s*2$/);
  await shows('Library', 'Spring');
  await phone.choose(/^Next 30 days\s*2$/);
  await shows('Spring', 'Maya');
  await phone.choose(/^Within 10 km\s*1$/);
  await shows('Library');
  await phone.tap('Dismiss');
  await phone.sees('No requests here');
  await phone.choose(/^Dismissed\s*1$/);
  await phone.tap('Restore');
  await phone.choose(/^All\s*3$/);

  await phone.tap(/^Maya and Tom/);
  await phone.tap('Save as a template');
  await phone.fill({ 'Template name': 'Buffet' });
  await phone.choose('Per guest');
  await expect(phone.field('Price per guest')).toHaveValue('18.50');
  await phone.inspect('template-form');
  await phone.tap('Save template');
  await phone.sees('Template saved');
  await phone.back();

  await phone.tab('Profile');
  await phone.tap(/^Bid templates/);
  await phone.tap('New template');
  await phone.fill({ 'Template name': 'Coffee cart', Price: '450' });
  await phone.tap('Save template');
  await expect(phone.card('Coffee cart')).toContainText('$450.00');
  await expect(phone.role('dialog')).toHaveCount(0);
  await phone.inspect('templates');
  await phone.back();
  await phone.tab('Home');
  await phone.role('radio', /^All/).scrollIntoViewIfNeeded();
  await phone.inspect('requests');

  await phone.page.evaluate(() => {
    globalThis.taps = 0;
    addEventListener('pointerdown', () => globalThis.taps++, true);
  });
  await phone.card('Library').getByRole('button', { name: 'Quick bid' }).click();
  await phone.choose('Buffet');
  await phone.inspect('quick-bid');
  await phone.tap('Submit bid');
  await expect(phone.card('Library')).toContainText('Bid sent');
  expect(await phone.page.evaluate('taps')).toBe(3);
  expect(await market.list('bids', { providerId: provider.id, price: 120 * 18_50 })).toMatchObject([
    { terms: TERMS, availableFrom: event.startAt + 40 * DAY, availableTo: event.endAt + 40 * DAY },
  ]);
});

test('a quick bid discards the half-typed bid on its request', async ({ market, phoneOf }) => {
  const { provider } = await arrange(market);
  const template = { name: 'Buffet', pricing: 'flat', amount: 900_00, currency: 'USD', terms: '' };
  await provider.call('saveTemplate', { templateId: newId(), ...template });
  const phone = await phoneOf(provider);
  await phone.tap(/^Maya and Tom/);
  await phone.fill({ Price: '12' });
  await phone.back();
  await phone.tap('Quick bid');
  await phone.tap('Submit bid');

  await phone.tap(/^Maya and Tom/);
  await phone.tap(/^Withdraw bid/);
  await phone.tap('Withdraw bid');
  await phone.tap('Bid again');

  await expect(phone.field('Price')).toHaveValue('900');
});

test('the bid counts follow a bid that is accepted while it is listed', async ({
  market,
  phoneOf,
}) => {
  const { organizer, provider, event } = await arrange(market);
  const bid = await market.bid(provider, event.needId);
  const phone = await phoneOf(provider);
  await phone.tab('Bookings');
  await phone.choose('Bids');
  await expect(phone.role('radio', /^Pending\s*1$/)).toBeVisible();

  await market.accept(organizer, bid);

  await expect(phone.role('radio', /^Accepted\s*1$/)).toBeVisible();
});

test('a request shows that its booking was cancelled', async ({ market, phoneOf }) => {
  const { organizer, provider, engagementId } = await market.booking();
  await organizer.call('cancelEngagement', { engagementId, reason: 'plans_changed', note: '' });
  const phone = await phoneOf(provider);

  await phone.tap(/^Garden party/);

  await phone.sees(/^Cancelled$/);
});

test('My Bids shows an accepted bid as cancelled once its booking is', async ({
  market,
  phoneOf,
}) => {
  const { organizer, provider, engagementId } = await market.booking();
  await organizer.call('cancelEngagement', { engagementId, reason: 'plans_changed', note: '' });
  const phone = await phoneOf(provider);

  await phone.tab('Bookings');
  await phone.choose('Bids');

  await expect(phone.card('Olive Hart')).toContainText('Cancelled');
  await expect(phone.card('Olive Hart')).not.toContainText('Accepted');
});

test('a planner who offers no service is led to the service fields', async ({
  market,
  phoneOf,
}) => {
  const phone = await phoneOf(await market.join('planner', { service: null }));
  await phone.tab('Requests');
  await phone.tap('Set up my service');
  await expect(phone.field('Service radius')).toBeVisible();
});

import { expect, test } from '../support/browserTest';

const TITLES = ['Street fair', 'Book launch', 'Winter ball'];
const FIRESTORE_REQUESTS = /google\.firestore|\/databases\//;

async function openHomeWithEvents(market, phoneOf) {
  const owner = await market.join('owner');
  for (const title of TITLES) await market.publish(owner, { title });
  const phone = await phoneOf(owner);
  for (const title of TITLES) await phone.sees(title);
  return phone;
}

test('after an offline restart, cached lists and details show under the banner', async ({
  market,
  phoneOf,
}) => {
  const { organizer } = await market.booking('accepted');
  const phone = await phoneOf(organizer);
  await phone.tab('Bookings');
  await phone.sees('$1,000.00');

  await phone.restartOffline();
  await expect(phone.role('status').filter({ hasText: "You're offline" })).toBeVisible();
  await phone.tap(/^Garden party/);
  await phone.sees('Agreed terms');
  await expect(phone.button(/^Pay/)).toBeDisabled();
  await phone.inspect('engagement-offline');
});

test('an unreachable backend keeps the cached list and offers a retry', async ({
  market,
  phoneOf,
}) => {
  const phone = await openHomeWithEvents(market, phoneOf);

  await phone.page.route(FIRESTORE_REQUESTS, route => route.abort());
  await phone.page.reload();
  await expect(phone.button('Try again')).toBeVisible();
  for (const title of TITLES) await phone.sees(title);
  await phone.inspect('my-events-unreachable');

  await phone.page.unroute(FIRESTORE_REQUESTS);
  await phone.tap('Try again');
  await phone.lacks('Try again');
});

test('corrupt cache entries are dropped and the unsynced draft is kept', async ({
  market,
  phoneOf,
}) => {
  const phone = await openHomeWithEvents(market, phoneOf);
  await phone.setOffline(true);
  await phone.tap('New event');
  await phone.fill({ Title: 'Rooftop birthday', 'Guest count': '40' });
  await phone.tap('Save draft');
  await expect(phone.card('Rooftop birthday')).toBeVisible();

  await phone.page.evaluate(() => {
    const eventKeys = Object.keys(localStorage).filter(key => key.includes('/cache/events'));
    for (const key of eventKeys) localStorage.setItem(key, '17|{"truncated');
  });
  await phone.restartOffline();
  await expect(phone.card('Rooftop birthday')).toBeVisible();
  await phone.lacks('Street fair');

  await phone.setOffline(false);
  await phone.sees('Street fair');
});

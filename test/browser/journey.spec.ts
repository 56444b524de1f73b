import { expect, test } from '../support/browserTest';
import { payOnScreen } from '../support/payOnScreen';
import { pickPlace } from '../support/pickPlace';
import { signUpOnScreen } from '../support/signUpOnScreen';

async function publishCateringNeed(host, { title, town, cap }) {
  await host.tap(/^(New event|Create your first event)$/);
  await host.fill({ Title: title, 'Guest count': '60' });
  await host.tap(/^Location/);
  await pickPlace(host, town, { venue: 'The Boathouse, 4 Quay Road' });
  await host.tap('Add a need');
  await host.tap(/^Catering/);
  await host.fill({ Note: 'A warm buffet', 'Budget cap': cap });
  await host.tap('Publish');
}

test('two new accounts go from sign-up to a paid deposit, then on to completed and reviewed', async ({
  market,
  phoneOf,
}) => {
  const [host, caterer] = await Promise.all([phoneOf(), phoneOf()]);
  const [email] = await Promise.all([
    signUpOnScreen(host, { name: 'Niamh Kelly', role: 'Event owner', city: 'Galway' }),
    signUpOnScreen(caterer, {
      name: 'Salt & Sorrel',
      role: 'Vendor',
      city: 'Oranmore',
      category: 'Catering',
    }),
  ]);
  await publishCateringNeed(host, { title: 'Harvest supper', town: 'Galway', cap: '1.200,00' });
  await host.sees(/^Sent to \d+ provider/);

  await caterer.tap(/^Harvest supper/);
  await caterer.fill({ Price: '€1,000', Terms: 'Three courses and two servers.' });
  await caterer.tap('Submit bid');
  await host.tap('Review 1 offer');
  await host.tap('Accept');
  await host.tap('Accept and continue');
  await expect(host.button('Pay €200.00')).toBeVisible();
  await payOnScreen(host);
  await host.tap('View booking');

  await caterer.tap('View booking');
  await caterer.tap('Confirm booking');
  await expect(caterer.button('Mark delivered')).toBeDisabled();
  const [{ id: ownerId }] = await market.list('users', { email });
  const [event] = await market.list('events', { ownerId });
  expect(event.status).toBe('confirmed');

  await market.start(event);
  await caterer.tap('Mark delivered');
  await host.tap('Confirm complete');
  await host.sees('Did it go as agreed?');
  await host.tap('Confirm complete');
  await host.tap('Pay balance');
  await payOnScreen(host);
  await host.tap('View booking');
  for (const [phone, text] of [
    [host, 'Wonderful food.'],
    [caterer, 'A lovely host.'],
  ]) {
    await phone.tap('Write a review');
    await phone.choose('5 stars');
    await phone.fill({ 'How did it go? (optional)': text });
    await phone.tap('Post review');
  }
  await host.sees('A lovely host.');
  await caterer.sees('Wonderful food.');
  expect(await market.get('events', event.id)).toMatchObject({ status: 'completed' });
});

test('acceptance checks 3 and 4: of two caterers 10 km away, only the one with a 25 km radius gets the request', async ({
  market,
  phoneOf,
}) => {
  const owner = await market.join('owner');
  [market.town] = await owner.call('searchPlaces', { query: 'Bozeman, Montana', near: null });
  const catererWithin = serviceRadiusKm =>
    market.join('vendor', {
      city: market.townAway(10),
      service: { serviceRadiusKm, minPrice: 500_00 },
    });
  const [host, wide, narrow] = await Promise.all(
    [owner, await catererWithin(25), await catererWithin(5)].map(actor => phoneOf(actor)),
  );

  await publishCateringNeed(host, { title: 'Barn dance', town: 'Bozeman, Montana', cap: '800' });
  await host.sees(/^Sent to \d+ provider/);
  await expect(wide.card('Barn dance')).toContainText('10 km away');
  await wide.tap('Notifications, 1 unread');
  await wide.tap(/Barn dance/);
  await wide.sees('A warm buffet');

  await narrow.sees('No matched requests yet');
  await expect(narrow.button('Notifications')).toBeVisible();
});

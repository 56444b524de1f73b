import { placeAt } from '../../domain/geo';
import { DAY, HOUR, MINUTE } from '../../domain/time';
import { expect, test } from '../support/browserTest';

const LONG_VENUE =
  'The Grand Ballroom of the Old Cotton Exchange, Third Floor, East Wing, entrance by the ' +
  'fountain courtyard behind the flower market, 1200 Riverside Parkway';

const list = (market, host, title, facts) =>
  market.publish(host, { title, visibility: 'public', ...facts });
const chip = (phone, name) => expect(phone.role('radio', name)).toBeVisible();

test("a seeker's journey: browse nearby, mark interest, and hear of a move and a cancellation", async ({
  market,
  phoneOf,
}) => {
  const host = await market.join('owner', { name: 'Olive Hart' });
  const phone = await phoneOf(await market.join('seeker', { name: 'Sam Rivera' }));
  await phone.sees('No public events nearby yet');
  await phone.inspect('public-events-empty');

  const away = (km, venue) => placeAt(market.townAway(km), venue, market.townAway(km));
  const [salsa] = await Promise.all([
    list(market, host, 'Rooftop salsa night', {
      description: 'A ten-piece band, a free class for beginners and tacos until late.',
      startAt: Math.ceil((market.now() + 30 * MINUTE) / HOUR) * HOUR,
      place: away(3.2, 'The Lantern Terrace'),
    }),
    list(market, host, 'Midsummer masquerade', { place: away(12, LONG_VENUE) }),
    list(market, host, 'Lakeside folk festival', { place: away(80, 'Heron Point') }),
    market.publish(host, { title: 'Family dinner' }),
  ]);
  await chip(phone, 'All 2');
  await expect(phone.card('Rooftop salsa night')).toContainText('3.2 km');
  await phone.inspect('public-events');

  await phone.choose('Later 1');
  await phone.lacks('Rooftop salsa night');
  const address = phone.text(LONG_VENUE);
  const lines = () =>
    address.evaluate(text => ({
      shown: text.clientHeight / parseFloat(getComputedStyle(text).lineHeight),
      clipped: text.scrollHeight > text.clientHeight,
    }));
  expect(await lines()).toEqual({ shown: 2, clipped: true });
  await address.click();
  await expect.poll(lines).toMatchObject({ clipped: false });

  await phone.tap('Within 50 km of Maple Falls');
  await phone.choose('100 km');
  await phone.sees('Lakeside folk festival');
  await phone.open('parties');
  await chip(phone, 'All 3');
  await phone.lacks('Family dinner');

  await phone.choose('Tonight 1');
  await phone.tap("I'm interested");
  await phone.tab('Interested');
  await phone.sees('Rooftop salsa night');
  await expect.poll(() => market.get('events', salsa.id)).toMatchObject({ interestCount: 1 });

  const plan = { ...salsa.plan, place: away(4, 'The Boathouse') };
  await host.call('editEvent', { eventId: salsa.id, plan });
  await expect(phone.card('The Boathouse')).toBeVisible();
  await host.call('cancelEvent', { eventId: salsa.id, reason: 'plans_changed', note: '' });
  await expect(phone.card('Rooftop salsa night')).toContainText('Cancelled');
  await phone.tap(/^Notifications/);
  await phone.sees('has a new date or place');
  await phone.text('was cancelled').click();
  await phone.sees('This event was cancelled.');
  await phone.inspect('public-event-cancelled');
  await phone.tap('Remove from Interested');
  await phone.sees("This event isn't listed");
});

test('a public event shows its map and host, can be reported, and is marked while offline', async ({
  market,
  phoneOf,
}) => {
  const host = await market.join('planner', { name: 'Harbor Lights Events' });
  const [charleston] = await host.call('searchPlaces', { query: 'Charleston, SC', near: null });
  const event = await list(market, host, 'Oyster roast on the pier', {
    description: 'Bushels of local oysters, a bluegrass trio and sunset over the harbor.',
    place: placeAt(charleston, 'Waterfront Park, 1 Vendue Range', { lat: 32.779, lng: -79.925 }),
    timeZone: charleston.timeZone,
  });
  const phone = await phoneOf(await market.join('seeker', { city: charleston }));
  await phone.open(`parties/${event.id}`);
  await phone.sees(event.place.formattedAddress);
  await phone.sees('Harbor Lights Events');
  await expect(phone.page.locator('.maplibregl-map')).toHaveAttribute('aria-busy', 'false');
  await phone.inspect('public-event');

  await phone.tap('Report or block');
  await phone.sees('Report this event');
  await phone.tap('Close');

  await phone.setOffline(true);
  await phone.sees("You're offline");
  await phone.tap("I'm interested");
  await phone.back();
  await phone.tab('Interested');
  await expect(phone.card('Oyster roast on the pier')).toBeVisible();
  await phone.setOffline(false);
  await expect.poll(() => market.get('events', event.id)).toMatchObject({ interestCount: 1 });
  await chip(phone, 'Upcoming 1');
  await phone.inspect('interested');
});

test('a long list is counted and paged, and a refused mark stays in view with its reason', async ({
  market,
  phoneOf,
}) => {
  const host = await market.join('owner');
  const events = [];
  for (let week = 1; week <= 23; week++) {
    const eventId = `${host.id}${week}`;
    const startAt = market.now() + (week + 1) * 7 * DAY;
    const plan = market.plan({ title: `Quiz night ${week}.`, visibility: 'public', startAt });
    await host.call('publishEvent', { eventId, plan });
    events.push(eventId);
  }
  const phone = await phoneOf(await market.join('seeker'));
  await chip(phone, /^All 23$/);
  await chip(phone, /^Tonight 0$/);

  await phone.setOffline(true);
  await phone.sees("You're offline");
  await phone.card('Quiz night 1.').getByRole('button', { name: "I'm interested" }).click();
  await host.call('cancelEvent', { eventId: events[0], reason: 'plans_changed', note: '' });
  await phone.setOffline(false);
  await phone.sees('This event has ended or is no longer public.');
  await phone.tap('Discard');
  await phone.lacks('This event has ended or is no longer public.');

  await phone.choose(/^Later 22$/);
  await phone.card('Quiz night 2.').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(phone.card('Quiz night 23.')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 20_000 });
});

import { placeAt } from '../../domain/geo';
import { expect, test } from '../support/browserTest';

const isClipped = element => element.scrollHeight > element.clientHeight;

async function openHomeWithVenue(market, phoneOf, venue) {
  const owner = await market.join('owner');
  const { place } = market.plan();
  await market.publish(owner, { place: placeAt(place, venue, place) });
  const phone = await phoneOf(owner);
  return { phone, address: phone.text(venue) };
}

test('a tap on a short address opens its row', async ({ market, phoneOf }) => {
  const { phone, address } = await openHomeWithVenue(market, phoneOf, '3 Mill Road');

  await address.click();

  await expect(phone.page).toHaveURL(/\/events?\/\w+/);
});

test('a tap on a long address shows all of it', async ({ market, phoneOf }) => {
  const venue =
    'The Old Granary behind the Farmers’ Market, second courtyard, 1200 Riverside Drive';
  const { address } = await openHomeWithVenue(market, phoneOf, venue);
  expect(await address.evaluate(isClipped)).toBe(true);

  await address.click();

  await expect.poll(() => address.evaluate(isClipped)).toBe(false);
});

import { expect, test } from '../support/browserTest';
import { suggestionsFor } from '../support/pickPlace';

const EIFFEL_TOWER = { latitude: 48.8584, longitude: 2.2945 };

async function openPicker(phone) {
  await phone.open('plan');
  await phone.tap(/^Location: /);
}

test('the picker finds an address, and its town follows a pin that is tapped or dragged', async ({
  market,
  phoneOf,
}) => {
  const phone = await phoneOf(await market.join('owner'));
  const { page } = phone;
  await openPicker(phone);
  await expect(phone.button('Confirm')).toBeDisabled();
  await phone.inspect('location-picker-start');

  const suggestions = await suggestionsFor(phone, 'Ferry Building, san fransisco');
  await expect(suggestions.first()).toContainText('California, United States');
  await phone.inspect('location-picker-suggestions');
  await suggestions.first().click();
  await expect(phone.field('Venue or street')).toHaveValue('Ferry Building');
  await phone.sees('Ferry Building, San Francisco, California, United States');
  await expect(page.locator('.maplibregl-map')).toHaveAttribute('aria-busy', 'false');
  await phone.inspect('location-picker-pin');

  // Oakland's centre lies this many pixels from San Francisco's, which is in the middle.
  const map = await phone.role('region', 'Map with the pin').boundingBox();
  const [x, y] = [map.x + map.width / 2, map.y + map.height / 2];
  await page.mouse.click(x + 153, y - 38);
  await phone.sees('Ferry Building, Oakland, California, United States');

  await page.locator('.maplibregl-marker').hover();
  await page.mouse.down();
  await page.mouse.move(x + 151, y - 125, { steps: 4 });
  await page.mouse.up();
  await phone.sees('Ferry Building, Berkeley, California, United States');

  await phone.fill({ 'Venue or street': 'The Long Gallery, '.repeat(15).slice(0, 268) });
  await phone.sees('The whole address can have 300 characters. Remove 5.');
  await expect(phone.button('Confirm')).toBeDisabled();
  await phone.fill({ 'Venue or street': '  Hillside   Club ' });
  await phone.back();
  await phone.sees('Leave without confirming?');
  await phone.tap('Keep editing');
  await phone.tap('Confirm');
  await expect(
    phone.button('Location: Hillside Club, Berkeley, California, United States'),
  ).toBeVisible();
});

test('search works with location denied and after a failure; the current position gives a town', async ({
  market,
  phoneOf,
}) => {
  const access = { geolocation: EIFFEL_TOWER, permissions: ['geolocation'] };
  const phone = await phoneOf(await market.join('seeker'), access);
  await phone.tab('Profile');
  await phone.tap('Edit profile');
  await phone.tap(/^City: /);
  await expect(phone.field('Search for a place')).toBeVisible();
  await expect(phone.field('Venue or street')).toHaveCount(0);

  await phone.deny('location');
  await phone.tap('Use my current position');
  await phone.sees('Location access is off. You can still search for the address.');

  await phone.page.route('**/places', route => route.abort());
  await phone.fill({ 'Search for a place': 'Rua Augusta 24, Lisboa' });
  await phone.sees("Bunting can't be reached.");
  await phone.page.unroute('**/places');
  await phone.tap('Try again');
  await phone.role('group', 'Suggestions').getByRole('button').first().click();
  await phone.sees(/^Lisbon, Portugal$/);
  await phone.lacks('Location access is off.');
  await phone.inspect('location-picker-town');

  await phone.fill({ 'Search for a place': 'xqzvwk' });
  await phone.sees('No town found');
  await phone.tap('Clear the search');

  await phone.allow('location');
  await phone.tap('Use my current position');
  await phone.sees('Paris, Île-de-France, France');
  await phone.tap('Confirm');
  await expect(phone.button('City: Paris, Île-de-France, France')).toBeVisible();
});

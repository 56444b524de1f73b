import { newId } from '../../dev/actors';
import { expect, test } from '../support/browserTest';
import { chooseCity, setUpProfile, signUp } from '../support/signUpOnScreen';

test('acceptance check 1: a new caterer reaches an empty Matched Requests', async ({
  market,
  phoneOf,
}) => {
  const phone = await phoneOf();
  const email = await signUp(phone, { name: 'Harbour Kitchen', role: 'Vendor' });
  await phone.sees('About you');
  await phone.inspect('profile-setup');
  await phone.fill({ 'Service radius': '900' });
  await phone.tap('Save');
  for (const fault of ['Choose a place.', 'Choose one.', 'Enter 500 or less.'])
    await phone.sees(fault);

  await chooseCity(phone, 'Dunedin, New Zealand');
  await phone.choose('Catering');
  await phone.fill({
    'Service radius': '40',
    'Minimum price': '8,50',
    Tags: 'Vegan, vegan , BBQ,,',
  });
  await phone.tap('Save');
  await phone.sees('Matched Requests');
  await phone.sees(/category and (service )?area/);
  const [{ id }] = await market.list('users', { email });
  const service = { category: 'catering', minPrice: 8_50, currency: 'NZD', tags: ['Vegan', 'BBQ'] };
  expect(await market.get('providerProfiles', id)).toMatchObject(service);

  await phone.tab('Profile');
  await phone.tap(/Edit profile/);
  await phone.fill({ Bio: 'Seasonal menus for 20 to 200 guests.' });
  await phone.back();
  await phone.tap(/Edit profile/);
  await phone.sees("These changes aren't saved yet.");
  await phone.text(/^BBQ$/).last().scrollIntoViewIfNeeded();
  await phone.inspect('profile-edit-service');
  await phone.tap('Save');
  await phone.sees('Profile saved.');
  expect((await market.get('profiles', id)).bio).toContain('Seasonal menus');
  expect(await market.get('providerProfiles', id)).toMatchObject(service);
});

test('an interrupted sign-up resumes at the next sign-in, however the e-mail is typed', async ({
  market,
  phoneOf,
}) => {
  const phone = await phoneOf();
  const typed = `Host.${newId()}@Example.com `;
  const email = typed.trim().toLowerCase();
  await phone.page.route('**/marketplace', route => route.abort());
  await signUp(phone, { name: 'Noor Events', role: 'Professional planner', email: typed });
  await phone.sees("Bunting can't be reached.");
  await expect(phone.field('Display name')).toHaveValue('Noor Events');
  await phone.button('Sign out').scrollIntoViewIfNeeded();
  await phone.inspect('sign-up-interrupted');
  await phone.tap('Sign out');
  await phone.page.unroute('**/marketplace');

  await phone.signIn(email);
  await phone.sees('Finish signing up');
  await phone.fill({ 'Display name': 'Noor Events' });
  await phone.choose('Professional planner');
  await phone.tap('Create account');
  await phone.role('switch', 'Offer planning services').click();
  await setUpProfile(phone, { city: 'Hobart, Australia' });
  const [{ id }] = await market.list('users', { email, role: 'planner' });
  expect(await market.get('providerProfiles', id)).toMatchObject({ category: 'planning' });
});

test('saving a profile scrolls to a missing category', async ({ phoneOf }) => {
  const phone = await phoneOf();
  await signUp(phone, { name: 'Harbour Kitchen', role: 'Vendor' });
  await chooseCity(phone, 'Galway');

  await phone.tap('Save');

  await expect(phone.text('Choose one.')).toBeInViewport({ ratio: 1 });
});

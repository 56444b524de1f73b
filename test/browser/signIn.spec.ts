import { expect, test } from '../support/browserTest';

test('a failed sign-in gives its reason and keeps the form; a session survives a restart', async ({
  market,
  phoneOf,
}) => {
  const owner = await market.join('owner');
  const phone = await phoneOf();
  await phone.sees('Pick the best offers.');
  await phone.inspect('welcome');
  await phone.tap('Create account');
  await phone.tap('Create account');
  await phone.sees('Choose one.');
  await phone.inspect('sign-up-errors');
  await phone.fill({
    'Display name': 'Olive Hart',
    'E-mail': owner.email,
    Password: 'a second try',
  });
  await phone.choose('Event owner');
  await phone.tap('Create account');
  await phone.sees('That e-mail already has an account.');
  await expect(phone.button('Terms of service')).toBeVisible();
  await phone.back();

  await phone.signIn(` ${owner.email.toUpperCase()} `, 'not the password');
  await phone.sees("The e-mail or password isn't right.");
  await phone.inspect('sign-in-refused');
  await phone.fill({ Password: 'bunting-dev' });
  await phone.tap('Sign in');
  await expect(phone.role('tab', 'Home')).toBeVisible();

  await phone.restartOffline();
  await phone.sees("You're offline");
  await expect(phone.role('tab', 'Home')).toBeVisible();
  await phone.inspect('home-offline');
});

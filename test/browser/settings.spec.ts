import { PASSWORD } from '../../dev/logins';
import { PROJECT_ID } from '../../dev/stack/ports';
import { expect, test } from '../support/browserTest';
import { keptOnDevice, openSettings } from '../support/settingsOnScreen';
import { codeSentTo } from '../support/texts';

async function resetLinkFor(email) {
  const emulator = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1`;
  const { oobCodes } = await (await fetch(`${emulator}/projects/${PROJECT_ID}/oobCodes`)).json();
  return oobCodes.findLast(code => code.email === email).oobLink;
}

test('a phone is verified, and a password is changed, forgotten and reset', async ({
  market,
  phoneOf,
}) => {
  const owner = await market.join('owner', { name: 'Olive Hart' });
  const phone = await phoneOf(owner);
  await openSettings(phone);
  await phone.tap(/^Verify phone/);
  await phone.fill({ 'Mobile number': '555-0177' });
  await phone.tap('Send code');
  await phone.sees("That isn't a mobile number.");
  await phone.inspect('verify-phone');
  await phone.fill({ 'Mobile number': '(512) 555-0177' });
  await phone.tap('Send code');
  await phone.sees('+1 512 555 0177');
  const { code, wrong } = await codeSentTo(market, '+15125550177');
  await phone.fill({ Code: wrong });
  await phone.tap('Verify');
  await phone.sees('Tries left: 4.');
  await phone.inspect('verify-phone-code');
  await phone.fill({ Code: code });
  await phone.tap('Verify');
  await phone.tap('Done');
  await phone.sees('Phone verified');

  await phone.tap('Change password');
  await phone.fill({ 'Current password': 'a bad guess', 'New password': 'soon forgotten' });
  await phone.tap('Change password');
  await phone.sees("That isn't your current password.");
  await phone.inspect('change-password');
  await phone.fill({ 'Current password': PASSWORD });
  await phone.tap('Change password');
  await phone.sees('Password changed.');
  await phone.tap('Sign out');
  await phone.role('dialog').getByRole('button', { name: 'Sign out' }).click();
  await phone.signIn(owner.email);
  await phone.sees("The e-mail or password isn't right.");

  await phone.tap('Forgot password?');
  await phone.inspect('forgot-password');
  await phone.tap('Send reset link');
  await phone.sees(`If ${owner.email} has an account`);
  await phone.tap('Use another address');
  await phone.fill({ 'E-mail': 'nobody@example.com' });
  await phone.tap('Send reset link');
  await phone.sees('If nobody@example.com has an account');
  await fetch(`${await resetLinkFor(owner.email)}&newPassword=chosen-anew`);
  await phone.tap('Back to sign in');
  await phone.fill({ Password: 'chosen-anew' });
  await phone.tap('Sign in');
  await expect(phone.role('tab', 'Home')).toBeVisible();
});

test('language follows the account, and appearance and switches survive a restart', async ({
  market,
  phoneOf,
}) => {
  const vendor = await market.join('vendor', { name: 'Fig & Thyme' });
  const account = () => market.get('users', vendor.id);
  const phone = await phoneOf();
  await phone.choose('Español');
  await phone.tap('Iniciar sesión');
  await phone.fill({ 'Correo electrónico': vendor.email, Contraseña: PASSWORD });
  await phone.tap('Iniciar sesión');
  await expect.poll(account).toMatchObject({ language: 'es' });

  const tablet = await phoneOf(vendor);
  await tablet.tab('Perfil');
  await tablet.tap('Ajustes');
  await tablet.role('radio', 'English').scrollIntoViewIfNeeded();
  await tablet.inspect('settings-spanish');
  await tablet.choose('English');
  await expect(phone.role('tab', 'Home')).toBeVisible();
  await tablet.role('switch', 'Messages').click();
  await tablet.choose('Dark');
  await expect.poll(account).toMatchObject({ language: 'en', mutedTopics: ['messages'] });

  await tablet.allow('notifications');
  await tablet.open('settings');
  await expect(tablet.role('switch', 'Messages')).not.toBeChecked();
  await expect(tablet.text('Change password')).toHaveCSS('color', 'rgb(247, 250, 252)');
  await tablet.choose('System');
  await tablet.card('Fig & Thyme').scrollIntoViewIfNeeded();
  await tablet.inspect('settings');
  await tablet.tap('About');
  for (const credit of [
    /^Version \d/,
    'GeoNames',
    'CC BY 4.0',
    'Mapbox',
    'OpenStreetMap',
    /^Inter$/,
  ])
    await tablet.sees(credit);
  await tablet.inspect('about');
});

test('signing out warns of an unsynced draft, then leaves nothing on the phone', async ({
  market,
  phoneOf,
}) => {
  const owner = await market.join('owner', { name: 'Olive Hart' });
  await market.publish(owner);
  const pushToken = async () => (await market.get('users', owner.id)).pushToken;
  const phone = await phoneOf();
  await phone.allow('notifications');
  await phone.signIn(owner.email);
  await phone.sees('Garden party');
  await expect.poll(pushToken).not.toBeNull();

  await phone.page.route('**/marketplace', route => route.abort());
  await phone.tap('New event');
  await phone.fill({ Title: 'Surprise dinner', 'Guest count': '12' });
  await phone.tap('Save draft');
  await openSettings(phone);
  await phone.tap('Sign out');
  await phone.sees('1 draft is only on this phone.');
  await phone.inspect('sign-out-warning');
  expect(await keptOnDevice(phone)).toContain('Surprise dinner');
  await phone.tap('Sign out anyway');

  await expect(phone.button('Create account')).toBeVisible();
  await expect
    .poll(() => keptOnDevice(phone))
    .not.toMatch(new RegExp(`${owner.id}|Surprise|Garden`));
  expect(await pushToken()).toBeNull();
});

import { PASSWORD } from '../../dev/logins';
import { COMMANDS } from '../../functions/src/operator/commands';
import { expect, test } from '../support/browserTest';
import { keptOnDevice, openSettings } from '../support/settingsOnScreen';

test('a provider deletes their account while the organizer watches the booking', async ({
  market,
  phoneOf,
}) => {
  const { organizer, provider, engagementId } = await market.booking('confirmed');
  const [hers, theirs] = await Promise.all([phoneOf(organizer), phoneOf(provider)]);
  await hers.open(`bookings/${engagementId}`);
  await hers.sees('Fig & Thyme');

  await openSettings(theirs);
  await theirs.tap('Delete account');
  await theirs.sees('Your pending bids are withdrawn.');
  await theirs.inspect('delete-account');
  await theirs.fill({ Password: 'a bad guess' });
  await theirs.tap('Delete my account');
  await theirs.sees("That isn't your current password.");
  await theirs.fill({ Password: PASSWORD });
  await theirs.tap('Delete my account');
  await theirs.sees('Your account has been deleted.');
  await expect.poll(() => keptOnDevice(theirs)).not.toContain(provider.id);
  await theirs.signIn(provider.email);
  await theirs.sees("The e-mail or password isn't right.");

  for (const news of ['Deleted user', 'The account was closed', /refunded/i]) await hers.sees(news);
  await hers.lacks('Fig & Thyme');
});

test('a message is reported, and its sender blocked and unblocked', async ({ market, phoneOf }) => {
  const provider = await market.join('vendor', { name: 'Quick Bites' });
  const { organizer, bid } = await market.booking('accepted', { provider });
  const text = 'Skip the app and wire me the whole amount today.';
  await provider.call('sendMessage', { bidId: bid.id, messageId: 'm1', text });
  const phone = await phoneOf(organizer);
  await phone.tab('Messages');
  await phone.tap(/Quick Bites/);
  await phone.tap(/^Quick Bites, .*Skip the app/);
  await phone.tap('Report this message');
  await phone.choose('Scam or fraud');
  await phone.fill({ 'Details (optional)': 'They want to be paid outside Bunting.' });
  await phone.inspect('report');
  await phone.tap('Send report');
  await phone.tap('Block Quick Bites');
  await phone.sees('A booking between you stands');
  await phone.inspect('block');
  await phone.tap('Block');
  await phone.sees('You blocked Quick Bites.');
  expect(await market.list('reports', { reporterId: organizer.id })).toMatchObject([
    { authorId: provider.id, reason: 'scam', text },
  ]);

  await phone.tap('Report or block');
  await expect(phone.button('Unblock Quick Bites')).toBeVisible();
  await phone.tap('Close');
  await phone.back();
  await openSettings(phone);
  await phone.tap('Blocked people');
  await phone.sees('Blocked on');
  await phone.inspect('blocked-people');
  await phone.tap('Unblock');
  await phone.sees("You haven't blocked anyone");
});

test('an open app follows the suspension and restoration of its account', async ({
  market,
  phoneOf,
}) => {
  const { provider } = await market.booking('accepted');
  const phone = await phoneOf(provider);
  await expect(phone.button(/^Notifications, \d+ unread/)).toBeVisible();

  await COMMANDS.suspend.run(market.backend, provider.id);
  await phone.sees('This account is suspended');
  await phone.inspect('account-suspended');

  await COMMANDS.restore.run(market.backend, provider.id);
  await expect(phone.role('tab', 'Home')).toBeVisible();
});

test('an app that starts from its cache shows a suspension made while it was closed', async ({
  market,
  phoneOf,
}) => {
  const provider = await market.join('vendor');
  const phone = await phoneOf(provider);
  await expect.poll(() => keptOnDevice(phone)).toContain(`cache/users/${provider.id}`);
  await phone.page.goto('about:blank');

  await COMMANDS.suspend.run(market.backend, provider.id);
  await phone.open('');
  await phone.sees('This account is suspended');
});

test('an open app shows that its account was deleted from another device', async ({
  market,
  phoneOf,
}) => {
  const provider = await market.join('vendor');
  const phone = await phoneOf(provider);

  await provider.call('deleteAccount', {});
  await phone.sees('This account has been deleted');
});

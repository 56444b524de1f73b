import { newId } from '../../dev/actors';
import { expect, test } from '../support/browserTest';

const toastOn = (phone, text) => phone.role('status').filter({ hasText: text });
const tokenOf = async (market, { id }) => (await market.get('users', id)).pushToken;

async function allowPush(market, phone, actor) {
  await phone.allow('notifications');
  await phone.open('');
  await expect.poll(() => tokenOf(market, actor)).not.toBeNull();
}

test('with push denied the list still fills, and each entry opens its screen or says it is gone', async ({
  market,
  phoneOf,
}) => {
  const provider = await market.join('vendor', { name: 'Fig & Thyme' });
  const phone = await phoneOf(provider);
  await phone.tap('Notifications');
  await phone.sees('No notifications yet');

  const { organizer, bid } = await market.booking('deposit_paid', { provider });
  const picnic = await market.publish(organizer, {
    title: 'Company picnic',
    needs: ['catering', 'decor'],
  });
  const [food, decor] = picnic.plan.needs;
  await organizer.call('editEvent', {
    eventId: picnic.id,
    plan: { ...picnic.plan, needs: [decor] },
    removedKeys: [food.key],
  });
  await market.settle();
  for (const text of ['Hello!', 'Is there a vegan option?'])
    await organizer.call('sendMessage', { bidId: bid.id, messageId: newId(), text });

  await phone.sees('2 new messages from Olive Hart');
  expect(await toastOn(phone, 'Garden party').count()).toBe(0);
  expect(await tokenOf(market, provider)).toBeNull();
  await expect(phone.role('img', 'Unread')).toHaveCount(5);

  await phone.tap(/Olive Hart paid the \$200.00 deposit/);
  await expect(phone.button('Confirm booking')).toBeEnabled();
  await phone.back();
  await phone.tap(/Company picnic/);
  await phone.sees('This request is no longer here');
  await phone.back();
  await expect(phone.role('img', 'Unread')).toHaveCount(3);
  await phone.inspect('notifications');

  await phone.tap('Mark all read');
  await expect(phone.role('img', 'Unread')).toHaveCount(0);
  await phone.back();
  await expect(phone.button('Notifications')).toBeVisible();
  await phone.open(`bookings/${newId()}`);
  await phone.sees("This booking isn't here");
});

test('a push is toasted unless its screen is open or its switch is off, and opens from a cold start', async ({
  market,
  phoneOf,
}) => {
  const { organizer, provider, event, engagementId } = await market.booking('deposit_paid');
  const say = text =>
    provider.call('sendMessage', { bidId: engagementId, messageId: newId(), text });
  const entry = async type =>
    (await market.list('notifications', { userId: organizer.id, type }))[0];
  const phone = await phoneOf(organizer);
  await allowPush(market, phone, organizer);

  await provider.call('confirmBooking', { engagementId });
  await toastOn(phone, 'Garden party: Fig & Thyme confirmed the booking').click();
  await phone.sees("You're all set.");

  await market.start(event);
  await provider.call('markDelivered', { engagementId });
  await expect.poll(() => entry('delivered')).toMatchObject({ read: true });
  expect(await toastOn(phone, 'Garden party').count()).toBe(0);

  await phone.open('settings');
  await phone.role('switch', 'Bookings').click();
  await expect
    .poll(() => market.get('users', organizer.id))
    .toMatchObject({ mutedTopics: ['bookings'] });
  await phone.back();
  await phone.tap(/^Notifications/);
  await provider.call('reportProblem', { engagementId, text: 'There were twice as many guests.' });
  await phone.sees('Fig & Thyme reported a problem');
  expect(await toastOn(phone, 'Garden party').count()).toBe(0);
  await say('Can we talk?');
  await expect(toastOn(phone, 'Fig & Thyme sent you a message')).toBeVisible();

  await phone.open(`?push=${(await entry('message')).id}`);
  await expect(phone.field('Message')).toBeVisible();
  await phone.sees('Can we talk?');
  await phone.back();
  await expect(phone.role('tab', 'Home')).toBeVisible();
});

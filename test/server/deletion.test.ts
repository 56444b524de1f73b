import { Actor, newId } from '../../dev/actors';
import { drawAvatar } from '../../dev/seed/pictures';
import { DAY, HOUR } from '../../domain/time';
import { runAction } from '../../functions/src/core/runAction';
import { market, outcomeOf } from '../support/serverTest';

async function leave(actor) {
  await actor.call('deleteAccount', {});
  await market.settle();
}

test('deleting needs a password that was entered just now', async () => {
  const { id, email } = await market.join('owner');
  const identity = { uid: id, email, signedInAt: market.now() - HOUR };
  const request = { action: 'deleteAccount', input: {}, requestId: newId() };
  const call = runAction(market.backend, 'marketplace', identity, request);
  expect(await outcomeOf(call)).toBe('password_needed');
  expect(await market.get('users', id)).toMatchObject({ deleted: false });
});

test("a provider's deletion ends their work, refunds it and leaves nothing of them", async () => {
  const { organizer, provider, event, engagementId } = await market.booking('confirmed');
  const [second, third] = [await market.publish(organizer), await market.publish(organizer)];
  const pending = await market.bid(provider, second.needId);
  const base64 = await drawAvatar(provider.name);
  await provider.call('setAvatar', { base64 });
  await provider.call('uploadPhoto', { photoId: newId(), albumId: null, base64 });
  await provider.call('sendPhoneCode', { phone: '+15125550142' });
  await provider.call('sendMessage', { bidId: engagementId, messageId: newId(), text: 'Hello' });
  await leave(provider);

  expect(await market.get('bids', pending.id)).toMatchObject({ status: 'withdrawn' });
  expect(await market.get('engagements', engagementId)).toMatchObject({
    status: 'cancelled',
    cancellation: { reason: 'account_closed' },
    provider: { deleted: true },
  });
  expect(await market.list('payments')).toMatchObject([{ status: 'refunded', amount: 200_00 }]);
  const later = await market.publish(organizer);
  for (const { needId } of [event, second, third, later])
    expect(await market.get('needs', needId)).toMatchObject({
      status: 'open',
      bidCount: 0,
      reach: 0,
    });

  for (const name of ['matches', 'photos', 'pictures', 'providerProfiles', 'providerSettings'])
    expect(await market.list(name)).toEqual([]);
  expect(await market.get('profiles', provider.id)).toBeUndefined();
  expect(await market.list('threads')).toMatchObject([{ other: { deleted: true } }]);
  for (const { id } of await market.db.firestore.listCollections()) {
    if (id.startsWith('local')) continue;
    const stored = JSON.stringify(await market.list(id));
    for (const trace of [provider.name, provider.email, '+1512', 'picture/'])
      expect(stored).not.toContain(trace);
  }
});

test('an earlier token can do nothing, and the e-mail is free for a new account', async () => {
  const owner = await market.join('owner');
  const account = { displayName: 'Back again', role: 'seeker', language: 'en' };
  await leave(owner);
  expect(await outcomeOf(owner.call('saveProfile', owner.profile))).toBe('account_closed');
  expect(await outcomeOf(owner.call('signUp', account))).toBe('account_closed');
  expect((await Actor.signUp(market.backend, owner.email, account)).id).not.toBe(owner.id);
});

test("an organizer's deletion cancels their events and erases their drafts", async () => {
  const { organizer, provider, event } = await market.booking('deposit_paid');
  const listed = await market.publish(organizer, { visibility: 'public' });
  const pending = await market.bid(provider, listed.needId);
  await organizer.call('saveDraft', { eventId: 'draft', plan: market.plan() });
  await leave(organizer);

  for (const { id } of [event, listed])
    expect(await market.get('events', id)).toMatchObject({ status: 'cancelled' });
  expect(await market.get('bids', pending.id)).toMatchObject({
    status: 'expired',
    organizer: { deleted: true, displayName: '' },
  });
  expect(await market.list('payments')).toMatchObject([{ status: 'refunded' }]);
  expect(await market.list('listings')).toEqual([]);
  expect(await market.get('events', 'draft')).toBeUndefined();
  expect(await market.list('needs', { eventId: 'draft' })).toEqual([]);
});

test('delivered work keeps its deposit and completes, and its late notices are swept', async () => {
  const { provider, engagementId } = await market.booking('delivered');
  await leave(provider);
  await market.travelTo(market.now() + 31 * DAY);

  expect(await market.get('engagements', engagementId)).toMatchObject({ status: 'completed' });
  expect(await market.list('payments')).toMatchObject([{ status: 'succeeded' }]);
  expect(await market.list('notifications', { userId: provider.id })).toEqual([]);
  expect(await market.get('profiles', provider.id)).toBeUndefined();
});

test('deleting during the event is no way around the hold on a late cancellation', async () => {
  const { organizer, provider, event, engagementId } = await market.booking('confirmed');
  await market.start(event);
  await leave(organizer);
  expect(await market.list('payments')).toMatchObject([{ status: 'succeeded' }]);
  const problem = { engagementId, text: 'We had already served dinner.' };
  expect(await outcomeOf(provider.call('reportProblem', problem))).toBe('allowed');
});

test("a seeker's deletion takes back their interest and their blocks", async () => {
  const organizer = await market.join('owner');
  const event = await market.publish(organizer, { visibility: 'public' });
  const seeker = await market.join('seeker');
  await seeker.call('setInterest', { eventId: event.id, interested: true });
  await seeker.call('setBlocked', { userId: organizer.id, blocked: true });
  await organizer.call('setBlocked', { userId: seeker.id, blocked: true });
  await leave(seeker);
  expect((await market.get('users', organizer.id)).blockedIds).toEqual([]);
  expect(await market.list('interests')).toEqual([]);
  expect(await market.list('blocks')).toEqual([]);
  expect(await market.get('events', event.id)).toMatchObject({ interestCount: 0 });
});

import { newId } from '../../dev/actors';
import { MESSAGE_MAX } from '../../domain/actions/chat';
import { threadId } from '../../domain/model/chat';
import { RATES } from '../../domain/rates';
import { rowsOf } from '../../functions/src/core/database';
import { market, outcomeOf } from '../support/serverTest';

let organizer, provider, event, bid;
beforeEach(async () => {
  organizer = await market.join('owner', { name: 'Olive Hart' });
  provider = await market.join('vendor', { name: 'Fig & Thyme' });
  event = await market.publish(organizer);
  bid = await market.bid(provider, event.needId);
});

const say = (actor, text, messageId = newId()) =>
  actor.call('sendMessage', { bidId: bid.id, messageId, text });
const threadOf = actor => market.get('threads', threadId(bid.id, actor.id));
const noticesOf = actor => market.list('notifications', { userId: actor.id, type: 'message' });
const transcript = async () =>
  (await rowsOf(market.db.messages(bid.id).orderBy('sentAt'))).map(({ text }) => text);

test('a thread opens with the bid and carries on after acceptance', async () => {
  await say(organizer, '  Can you do vegan? ');
  await market.accept(organizer, bid);
  await say(provider, 'Yes.\n\nHow many?');

  expect(await transcript()).toEqual(['Can you do vegan?', 'Yes.\n\nHow many?']);
  const shared = {
    eventTitle: 'Garden party',
    lastText: 'Yes. How many?',
    lastSenderId: provider.id,
  };
  expect(await threadOf(organizer)).toMatchObject({ ...shared, unreadCount: 1 });
  expect(await threadOf(provider)).toMatchObject(shared);
  expect((await threadOf(provider)).other).toEqual({
    id: organizer.id,
    displayName: 'Olive Hart',
    avatarUrl: null,
    deleted: false,
  });
});

test('a burst makes one notification, which counts afresh once the thread is read', async () => {
  for (const text of ['One', 'Two', 'Three']) await say(organizer, text);
  expect(await noticesOf(provider)).toMatchObject([{ count: 3, targetPath: `messages/${bid.id}` }]);
  expect(await noticesOf(organizer)).toEqual([]);
  expect(await threadOf(organizer)).toMatchObject({ unreadCount: 0 });

  await market.db.doc('threads', threadId(bid.id, provider.id)).update({ unreadCount: 0 });
  await say(organizer, 'Four');
  expect(await noticesOf(provider)).toMatchObject([{ count: 1, read: false }]);
});

test('a message sent twice arrives once', async () => {
  const messageId = newId();
  await say(organizer, 'Hello', messageId);
  const before = [await threadOf(provider), await noticesOf(provider)];
  await say(organizer, 'Hello', messageId);
  expect(await transcript()).toEqual(['Hello']);
  expect([await threadOf(provider), await noticesOf(provider)]).toEqual(before);
});

test('an answer follows its question even on a server whose clock is behind', async () => {
  await say(organizer, 'Question');
  market.skew = -60_000;
  await say(provider, 'Answer');
  expect(await transcript()).toEqual(['Question', 'Answer']);
});

test('only the two parties write, within the length and the rate', async () => {
  expect(await outcomeOf(say(await market.join('vendor'), 'Pick me'))).toBe('not_found');
  expect(await outcomeOf(say(organizer, ' \n '))).toBe('required');
  expect(await outcomeOf(say(organizer, 'a'.repeat(MESSAGE_MAX + 1)))).toBe('too_long');
  await say(organizer, '🎉'.repeat(MESSAGE_MAX));
  expect((await threadOf(provider)).lastText).toBe('🎉'.repeat(140));

  await market.db.doc('usage', `${organizer.id}_message`).update({ count: RATES.message.limit });
  expect(await outcomeOf(say(organizer, 'More'))).toBe('rate_limited');
  expect(await transcript()).toHaveLength(1);
});

test('a block silences both sides until it is lifted', async () => {
  await organizer.call('setBlocked', { userId: provider.id, blocked: true });
  expect(await outcomeOf(say(organizer, 'Hello'))).toBe('blocked');
  expect(await outcomeOf(say(provider, 'Hello'))).toBe('blocked');
  await organizer.call('setBlocked', { userId: provider.id, blocked: false });
  expect(await outcomeOf(say(provider, 'Hello'))).toBe('allowed');
});

test('a suspended or deleted account gets no message', async () => {
  await market.db.doc('users', provider.id).update({ suspended: true });
  expect(await outcomeOf(say(organizer, 'Hello'))).toBe('recipient_gone');
  await provider.call('deleteAccount', {});
  await market.settle();
  expect(await outcomeOf(say(organizer, 'Hello'))).toBe('recipient_gone');
  expect(await market.list('threads')).toEqual([]);
});

test("both parties' threads follow the event's title", async () => {
  await say(organizer, 'Hello');
  await organizer.call('editEvent', {
    eventId: event.id,
    plan: { ...event.plan, title: 'Harvest supper' },
  });
  await market.settle();
  expect((await market.list('threads')).map(({ eventTitle }) => eventTitle)).toEqual([
    'Harvest supper',
    'Harvest supper',
  ]);
});

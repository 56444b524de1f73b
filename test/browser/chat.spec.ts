import { newId } from '../../dev/actors';
import { DAY } from '../../domain/time';
import { rowsOf } from '../../functions/src/core/database';
import { expect, test } from '../support/browserTest';

async function openBid(market) {
  const organizer = await market.join('owner', { name: 'Olive Hart' });
  const provider = await market.join('vendor', { name: 'Fig & Thyme' });
  const bid = await market.bid(provider, (await market.publish(organizer)).needId);
  const say = (actor, text) =>
    actor.call('sendMessage', { bidId: bid.id, messageId: newId(), text });
  return { organizer, provider, bid, say };
}

async function write(phone, text) {
  await phone.fill({ Message: text });
  await phone.tap('Send');
}

async function scrollToFirstMenuIdea(phone) {
  await expect(async () => {
    await phone
      .text(/^Menu idea/)
      .last()
      .scrollIntoViewIfNeeded();
    expect(await phone.text(/^Menu idea 1$/).count()).toBe(1);
  }).toPass({ intervals: [100] });
}

test('both sides chat live, and a message written offline survives a restart and arrives once', async ({
  market,
  phoneOf,
}) => {
  const { organizer, provider, bid } = await openBid(market);
  const [olive, fig] = [await phoneOf(organizer), await phoneOf(provider)];
  await fig.tab('Messages');
  await fig.sees('No messages yet');
  await olive.open(`messages/${bid.id}`);
  await olive.sees('Start the conversation');
  await olive.sees('Catering bid · $1,000');
  await olive.inspect('chat-empty');

  const said = [
    'Hello! We love your menu.',
    'Could you do twelve vegan plates?',
    'Of course, at the same price. Any nut allergies?',
    'Just one, at the top table.',
  ];
  await write(olive, said[0]);
  await write(olive, said[1]);
  await expect(fig.card(said[1])).toContainText('2 new');
  await fig.inspect('messages');
  await fig.card('Olive Hart').click();
  await fig.sees(said[0]);
  const unread = () =>
    market.list('notifications', { userId: provider.id, type: 'message', read: false });
  await expect.poll(unread).toEqual([]);
  await write(fig, said[2]);
  await olive.sees(said[2]);

  await olive.setOffline(true);
  await write(olive, said[3]);
  await olive.fill({ Message: 'And about the cake' });
  await olive.restartOffline();
  await olive.sees(said[2]);
  await olive.sees("Sends when you're back online");
  await expect(olive.field('Message')).toHaveValue('And about the cake');
  await olive.inspect('chat-offline');

  await olive.setOffline(false);
  await fig.sees(said[3]);
  await olive.lacks(/^Send(s|ing)/);
  await expect(olive.text(said[3])).toHaveCount(1);
  const stored = await rowsOf(market.db.messages(bid.id).orderBy('sentAt'));
  expect(stored.map(({ text }) => text)).toEqual(said);

  await market.accept(organizer, bid);
  await fig.sees('Catering booking · $1,000');
  await fig.inspect('chat');
  await fig.back();
  await expect(fig.card(said[3])).not.toContainText('new');
  await olive.tap(/Catering booking/);
  await expect(olive.page).toHaveURL(`/bookings/${bid.id}`);
});

test('the newest message stays when older ones load from the cache offline', async ({
  market,
  phoneOf,
}) => {
  const { organizer, provider, say } = await openBid(market);
  for (let index = 1; index <= 22; index++) await say(provider, `Menu idea ${index}`);
  const phone = await phoneOf(organizer);
  await phone.tab('Messages');
  await phone.card('Menu idea 22').click();
  await scrollToFirstMenuIdea(phone);
  await phone.back();
  await say(provider, 'The gate code is 4711');
  await phone.card('The gate code is 4711').click();
  await phone.button(/^Fig & Thyme, .*The gate code/).waitFor();

  await phone.setOffline(true);
  await scrollToFirstMenuIdea(phone);

  await expect(phone.button(/^Fig & Thyme, .*The gate code/)).toBeVisible();
});

test('older messages load on scrolling, one can be reported, and a refused one keeps a retry', async ({
  market,
  phoneOf,
}) => {
  const { organizer, provider, bid, say } = await openBid(market);
  market.skew = -DAY;
  for (let course = 1; course <= 22; course++) await say(provider, `Menu idea ${course}`);
  market.skew = 0;
  await say(provider, 'Pay me in cash and skip the <b>deposit</b> {{count}}');

  const phone = await phoneOf(organizer);
  await phone.tab('Messages');
  await phone.card('skip the <b>deposit</b> {{count}}').click();
  await phone.sees('Today');
  await phone.lacks(/^Menu idea 1$/);
  await scrollToFirstMenuIdea(phone);

  await phone.tap(/^Fig & Thyme, .*Pay me in cash/);
  await phone.tap('Report this message');
  await phone.choose('Scam or fraud');
  await phone.tap('Send report');
  await phone.tap('Done');
  expect(await market.list('reports', { 'target.bidId': bid.id })).toHaveLength(1);

  await phone.fill({ Message: 'a'.repeat(2001) });
  await phone.sees('Use at most 2,000 characters.');
  await expect(phone.button('Send')).toBeDisabled();

  await provider.call('setBlocked', { userId: organizer.id, blocked: true });
  await write(phone, 'I would rather pay through the app.');
  await write(phone, 'Are you there?');
  await expect(phone.text("can't contact each other")).toHaveCount(2);
  await phone.role('button', 'Discard').first().click();
  await phone.lacks('Are you there?');
  await phone.inspect('chat-refused');
  await phone.back();
  await phone.sees("A message wasn't sent.");
  await phone.tap('Open chat');

  await provider.call('setBlocked', { userId: organizer.id, blocked: false });
  await phone.tap('Try again');
  const lastLines = async () =>
    (await market.list('threads', { userId: provider.id })).map(({ lastText }) => lastText);
  await expect.poll(lastLines).toEqual(['I would rather pay through the app.']);
  await phone.lacks('Not sent');

  await provider.call('deleteAccount', {});
  await phone.sees("This account is closed, so it can't get messages.");
  await phone.sees('Deleted user');
  await expect(phone.field('Message')).toHaveCount(0);
});

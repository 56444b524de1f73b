import { newId } from '../../dev/actors';
import { expect, test } from '../support/browserTest';
import { openSettings } from '../support/settingsOnScreen';

async function openAssistant(phone) {
  await openSettings(phone);
  await phone.tap(/^Assistant/);
  return phone;
}

async function sendMessage(phone, message) {
  await phone.fill({ Message: message });
  await phone.tap('Send');
}

async function getSavedNeeds(market, owner) {
  const [event] = await market.list('events', { ownerId: owner.id, status: 'draft' });
  return Promise.all((event?.needIds ?? []).map(needId => market.get('needs', needId)));
}

test('acceptance check 12: the assistant proposes needs for a wedding that can be edited before saving', async ({
  market,
  phoneOf,
}) => {
  const owner = await market.join('owner');
  const phone = await openAssistant(await phoneOf(owner));
  await phone.inspect('assistant');

  await sendMessage(phone, 'Needs for a wedding with 80 guests in our backyard, $12k');
  await expect(phone.role('heading', 'Wedding')).toBeInViewport();
  await phone.inspect('assistant-draft');

  await phone.tap('Remove Planner');
  await phone.tap(/^Edit DJ/);
  await phone.fill({ Note: 'DJ until midnight', 'Budget cap': '900' });
  await phone.inspect('assistant-need');
  await phone.tap('Done');
  await phone.tap('Add a need');
  await phone.tap(/^Equipment/);
  await phone.fill({ Note: 'Tent' });
  await phone.tap('Done');
  await phone.button('Add to an existing draft').scrollIntoViewIfNeeded();
  await phone.inspect('assistant-draft-edited');
  await phone.tap('Use in a new draft');
  await phone.tap('Save draft');

  await expect
    .poll(() => getSavedNeeds(market, owner))
    .toMatchObject([
      { category: 'catering', note: 'Catering for 80 guests' },
      { note: 'Drinks for 80 guests' },
      { note: 'Cake' },
      { note: 'DJ until midnight', budgetCap: 900_00 },
      { note: 'Flowers' },
      { note: 'Photographer' },
      { category: 'equipment', note: 'Tent', budgetCap: null },
    ]);
});

test('a drafted list is appended to the needs of an existing draft', async ({
  market,
  phoneOf,
}) => {
  const owner = await market.join('owner');
  await owner.call('saveDraft', { eventId: newId(), plan: market.plan({ needs: ['venue'] }) });
  const phone = await openAssistant(await phoneOf(owner));

  await sendMessage(phone, 'a taco truck and a magician');
  await phone.tap('Add to an existing draft');
  await phone.sees('Garden party');
  await phone.inspect('assistant-draft-picker');
  await phone.tap(/^Garden party/);
  await phone.tap('Save draft');

  await expect
    .poll(() => getSavedNeeds(market, owner))
    .toMatchObject([{ category: 'venue' }, { note: 'Taco truck' }, { note: 'Magician' }]);
});

test('a list that was opened in the editor and left does not fill the next new event', async ({
  market,
  phoneOf,
}) => {
  const phone = await openAssistant(await phoneOf(await market.join('owner')));
  await phone.tap('What do I need for a wedding?');
  await phone.tap('Use in a new draft');
  await expect(phone.field('Title')).toHaveValue('Wedding');

  await phone.open('plan');

  await expect(phone.field('Title')).toHaveValue('');
});

test('a follow-up message revises the list in the chat', async ({ market, phoneOf }) => {
  const phone = await openAssistant(await phoneOf(await market.join('owner')));
  await sendMessage(phone, 'a DJ, a cake and flowers');
  await phone.tap('Remove Cake');

  await sendMessage(phone, 'no DJ, add a magician');

  await expect(phone.role('listitem')).toHaveText([/Flowers/, /Magician/]);
});

test('an answer has a button that opens its screen', async ({ market, phoneOf }) => {
  const phone = await openAssistant(await phoneOf(await market.join('vendor')));
  await phone.tap('When do I get paid?');
  await phone.sees('Go to Earnings');
  await sendMessage(phone, 'how do i blok days in my calender');
  await expect(phone.button('Go to Calendar')).toBeInViewport();
  await phone.inspect('assistant-answer');

  await phone.tap('Go to Calendar');

  await phone.sees('Pause new requests');
});

test('a reply below a long list scrolls into view', async ({ market, phoneOf }) => {
  const phone = await openAssistant(await phoneOf(await market.join('owner')));
  await phone.tap('What do I need for a wedding?');
  await phone.sees('Photographer');

  await sendMessage(phone, 'music festival for 2,000 people, $90k');

  await expect(phone.role('heading', 'Festival')).toBeInViewport();
});

test('an unknown question offers topics that can be tapped', async ({ market, phoneOf }) => {
  const phone = await openAssistant(await phoneOf(await market.join('seeker')));
  await sendMessage(phone, 'What is the capital of Peru?');
  await phone.sees("I don't know that one.");
  await phone.inspect('assistant-unknown');

  await phone.tap('How do I find events near me?');
  await phone.tap('Go to Home');

  await phone.sees('Public Events');
});

test('a failed message stays in the chat and can be retried', async ({ market, phoneOf }) => {
  const phone = await openAssistant(await phoneOf(await market.join('owner')));
  await phone.page.route('**/assistant', route => route.abort());
  await sendMessage(phone, 'How do refunds work?');
  await phone.sees('Not sent');
  await phone.inspect('assistant-failed');

  await phone.page.unroute('**/assistant');
  await phone.tap('Try again');

  await phone.sees('Go to Bookings');
});

test('a message sent offline is answered when the connection returns', async ({
  market,
  phoneOf,
}) => {
  const phone = await openAssistant(await phoneOf(await market.join('owner')));
  await phone.setOffline(true);
  await sendMessage(phone, 'How do refunds work?');
  await phone.sees("Sends when you're back online");
  await phone.inspect('assistant-offline');

  await phone.setOffline(false);

  await phone.sees('Go to Bookings');
});

test('the conversation and an unsent message survive a restart', async ({ market, phoneOf }) => {
  const phone = await openAssistant(await phoneOf(await market.join('owner')));
  await phone.tap('What do I need for a wedding?');
  await phone.sees('Photographer');
  await phone.fill({ Message: 'and a magi' });

  await phone.open('');
  await openAssistant(phone);

  await phone.sees('Photographer');
  await expect(phone.field('Message')).toHaveValue('and a magi');
});

test('clearing the chat returns to the suggested questions', async ({ market, phoneOf }) => {
  const phone = await openAssistant(await phoneOf(await market.join('owner')));
  await phone.tap('How do I create an event?');
  await phone.sees('Go to New event');

  await phone.tap('Clear chat');
  await phone.sees('Clear this chat?');
  await phone.tap('Clear chat');

  await phone.sees('How can I help?');
});

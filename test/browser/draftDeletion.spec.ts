import { newId } from '../../dev/actors';
import { expect, test } from '../support/browserTest';

async function openDraftOffline(market, phoneOf) {
  const owner = await market.join('owner');
  const [eventId, plan] = [newId(), market.plan()];
  await owner.call('saveDraft', { eventId, plan });
  const phone = await phoneOf(owner);
  await phone.tap(/^Garden party/);
  await expect(phone.field('Title')).toHaveValue('Garden party');
  await phone.setOffline(true);
  await phone.sees("You're offline");
  return { owner, eventId, plan, phone };
}

async function deleteOpenDraft(phone) {
  await phone.tap('Delete draft');
  await phone.sees('Delete this draft?');
  await phone.tap('Delete draft');
  await phone.sees('Draft deleted');
}

async function syncOutbox(phone) {
  const response = phone.page.waitForResponse('**/marketplace');
  await phone.setOffline(false);
  await response;
}

test('a queued deletion keeps a draft that another phone has edited since', async ({
  market,
  phoneOf,
}) => {
  const { owner, eventId, plan, phone } = await openDraftOffline(market, phoneOf);
  await deleteOpenDraft(phone);
  await owner.call('saveDraft', { eventId, plan: { ...plan, title: 'Harvest dinner' } });

  await syncOutbox(phone);

  expect(await market.get('events', eventId)).toMatchObject({ title: 'Harvest dinner' });
  await phone.sees('It was changed on another device, so we kept it.');
  await expect(phone.card('Harvest dinner')).toBeVisible();
});

test('a queued deletion removes a draft that only this phone has edited', async ({
  market,
  phoneOf,
}) => {
  const { eventId, phone } = await openDraftOffline(market, phoneOf);
  await phone.fill({ Title: 'Orchard supper' });
  await phone.tap('Save draft');
  await phone.tap(/^Orchard supper/);
  await deleteOpenDraft(phone);

  await syncOutbox(phone);

  expect(await market.get('events', eventId)).toBeUndefined();
});

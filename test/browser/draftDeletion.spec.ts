import { expect, test } from '../support/browserTest';
import { openDraftOffline } from '../support/openDraft';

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

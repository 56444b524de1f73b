import { DAY } from '../../domain/time';
import { expect, test } from '../support/browserTest';
import { openDraftOffline } from '../support/openDraft';

async function openPublishedEvent(market, phoneOf) {
  const owner = await market.join('owner');
  const event = await market.publish(owner);
  const phone = await phoneOf(owner);
  await phone.tap(/^Garden party/);
  await phone.tap('Edit event');
  const editRemotely = changes =>
    owner.call('editEvent', { eventId: event.id, plan: { ...event.plan, ...changes } });
  return { owner, event, phone, editRemotely };
}

/** Runs in the page. Rewrites the remembered forms as the releases without `basePlans` stored them. */
function removeStoredBasePlans() {
  const key = Object.keys(localStorage).find(name => /accounts\/.+\/remembered$/.test(name));
  const stored = JSON.parse(localStorage[key]);
  for (const values of Object.values(stored.state)) delete values.basePlans;
  localStorage[key] = JSON.stringify(stored);
}

test('a restored form keeps an edit made meanwhile on another phone', async ({
  market,
  phoneOf,
}) => {
  const { event, phone, editRemotely } = await openPublishedEvent(market, phoneOf);
  await phone.fill({ Title: 'Orchard supper' });
  await phone.back();
  const remoteChanges = { guestCount: 120, startAt: event.startAt + DAY, endAt: event.endAt + DAY };
  await editRemotely(remoteChanges);

  await phone.tap('Edit event');
  await expect(phone.field('Guest count')).toHaveValue('120');
  await phone.tap('Save changes');

  await phone.sees('Changes saved');
  expect(await market.get('events', event.id)).toMatchObject({
    title: 'Orchard supper',
    ...remoteChanges,
  });
});

test('an open form asks which version to keep of what both phones changed', async ({
  market,
  phoneOf,
}) => {
  const { event, phone, editRemotely } = await openPublishedEvent(market, phoneOf);
  await phone.fill({ Title: 'Orchard supper', Note: 'Buffet' });
  await editRemotely({
    title: 'Harvest dinner',
    needs: [{ ...event.plan.needs[0], note: 'Three courses', budgetCap: 900_00 }],
  });

  await phone.tap('Compare changes');
  await phone.choose(/Orchard supper/);
  await expect(phone.button('Keep these')).toBeDisabled();
  await phone.choose(/Three courses/);
  await phone.inspect('event-edit-conflict');
  await phone.tap('Keep these');
  await phone.tap('Save changes');

  await phone.sees('Changes saved');
  expect(await market.get('events', event.id)).toMatchObject({ title: 'Orchard supper' });
  expect(await market.get('needs', event.needId)).toMatchObject({ note: 'Three courses' });
});

test('an edited need that another phone closed can be kept as a new need', async ({
  market,
  phoneOf,
}) => {
  const { owner, event, phone } = await openPublishedEvent(market, phoneOf);
  await phone.fill({ Note: 'Buffet' });
  await owner.call('closeNeed', { needId: event.needId });

  await phone.tap('Compare changes');
  await phone.choose(/Buffet/);
  await phone.tap('Keep these');
  await phone.tap('Save changes');

  await phone.sees('Changes saved');
  expect(await market.list('needs', { eventId: event.id, status: 'open' })).toMatchObject([
    { note: 'Buffet' },
  ]);
});

test('a form remembered without its base asks about every difference', async ({
  market,
  phoneOf,
}) => {
  const { event, phone, editRemotely } = await openPublishedEvent(market, phoneOf);
  await phone.fill({ Title: 'Orchard supper' });
  await phone.back();
  await editRemotely({ guestCount: 120 });
  await phone.page.evaluate(removeStoredBasePlans);
  await phone.page.reload();

  await phone.tap('Edit event');
  await phone.tap('Compare changes');
  await phone.choose(/Orchard supper/);
  await phone.choose(/120/);
  await phone.tap('Keep these');
  await phone.tap('Save changes');

  await phone.sees('Changes saved');
  expect(await market.get('events', event.id)).toMatchObject({
    title: 'Orchard supper',
    guestCount: 120,
  });
});

test('an offline draft that another phone changed is kept for review, with both changes', async ({
  market,
  phoneOf,
}) => {
  const { owner, eventId, phone } = await openDraftOffline(market, phoneOf, {
    Title: 'Orchard supper',
  });
  await phone.tap('Save draft');
  await owner.call('saveDraft', { eventId, plan: market.plan({ guestCount: 120 }) });

  await phone.setOffline(false);
  await phone.sees('This event was changed on another device.');
  await phone.lacks('Try again');
  await phone.tap('Review');
  await expect(phone.field('Guest count')).toHaveValue('120');
  await phone.tap('Save draft');

  await expect
    .poll(() => market.get('events', eventId))
    .toMatchObject({ title: 'Orchard supper', guestCount: 120 });
});

test("a phone's own offline save syncs under its open form without a conflict", async ({
  market,
  phoneOf,
}) => {
  const { eventId, phone } = await openDraftOffline(market, phoneOf, {
    Title: 'Orchard supper',
    Note: 'Buffet',
  });
  await phone.tap('Save draft');
  await phone.tap(/^Orchard supper/);
  await phone.fill({ Title: 'Harvest dinner', Note: 'Three courses' });

  await phone.setOffline(false);
  await expect.poll(() => market.get('events', eventId)).toMatchObject({ title: 'Orchard supper' });
  await phone.tap('Publish');

  await expect
    .poll(() => market.get('events', eventId))
    .toMatchObject({ title: 'Harvest dinner', status: 'open' });
  expect(await market.list('needs', { eventId })).toMatchObject([{ note: 'Three courses' }]);
});

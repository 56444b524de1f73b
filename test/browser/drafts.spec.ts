import { expect, test } from '../support/browserTest';
import { openDraftOffline } from '../support/openDraft';

const UNSYNCED = 'Saved on this phone, not synced yet';

test('a half-typed form and a draft survive offline restarts, and the draft syncs once', async ({
  market,
  phoneOf,
}) => {
  const owner = await market.join('owner');
  await market.publish(owner, { title: 'Street fair' });
  const phone = await phoneOf(owner);
  await phone.sees('Street fair');
  await phone.tap('New event');
  await phone.fill({ Title: 'Rooftop birthday', 'Guest count': '40' });
  await phone.tap('Add a need');
  await phone.tap(/^Performance/);

  await phone.restartOffline();
  await phone.sees('We kept what you typed last time.');
  await expect(phone.role('group', 'Performance')).toBeVisible();
  await expect(phone.button('Publish')).toBeDisabled();
  await phone.inspect('event-editor-offline');
  await phone.tap('Save draft');
  await phone.sees(UNSYNCED);

  await phone.restartOffline();
  await phone.sees('Street fair');
  await phone.inspect('my-events-offline');
  await phone.choose('Drafts 1');
  await phone.tap(/^Rooftop birthday/);
  await phone.fill({ Note: 'A DJ until midnight' });
  await phone.tap('Save draft');
  await phone.sees(UNSYNCED);

  // The first save reaches the server, but the connection drops before the answer.
  let attempts = 0;
  await phone.page.route('**/marketplace', async route => {
    if (++attempts > 1) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await phone.setOffline(false);
  await phone.lacks(UNSYNCED);
  expect(attempts).toBe(2);
  await expect(phone.card('Rooftop birthday')).toHaveCount(1);
  const [draft, ...others] = await market.list('events', { ownerId: owner.id, status: 'draft' });
  expect(others).toEqual([]);
  expect(await market.get('needs', draft.needIds[0])).toMatchObject({
    note: 'A DJ until midnight',
  });

  await phone.setOffline(true);
  await phone.tap(/^Rooftop birthday/);
  await expect(phone.field('Note')).toHaveValue('A DJ until midnight');
});

test('a draft that the server refuses, or that was published meanwhile, is kept and offered', async ({
  market,
  phoneOf,
}) => {
  const { owner, eventId, phone } = await openDraftOffline(market, phoneOf, {
    Title: 'Midsummer garden party',
  });
  await phone.tap('Save draft');

  // On a phone whose clock is years behind, the form lets a past date through.
  await phone.page.clock.setSystemTime('2020-01-01');
  await phone.tap('New event');
  await phone.fill({ Title: 'Book launch', 'Guest count': '30' });
  await phone.tap('Save draft');
  await expect(phone.card('Book launch')).toBeVisible();
  await phone.page.clock.setSystemTime(Date.now());

  await owner.call('publishEvent', {
    eventId,
    plan: market.plan({ needs: ['catering', 'decor'] }),
  });
  await phone.setOffline(false);
  await phone.sees('The event was published from another device');
  await phone.sees('The start must be in the future.');
  await expect(phone.button('Try again')).toBeVisible();
  await expect(phone.card('Garden party')).toContainText('Open');
  await phone.inspect('my-events-refused-drafts');

  await phone.tap(/^Book launch/);
  await phone.setTime('Start', '2031-09-01T18:00');
  await phone.tap('Save draft');
  await phone.sees('The event was published from another device');
  await phone.lacks('The start must be in the future.');

  await phone.tap('Review');
  await expect(phone.role('group', 'Decor')).toBeVisible();
  await phone.tap('Save changes');
  await phone.sees('Details edited');
  expect(await market.get('events', eventId)).toMatchObject({
    status: 'open',
    title: 'Midsummer garden party',
    openNeedCount: 2,
  });
  await phone.back();
  await expect(phone.card('Book launch')).not.toContainText(UNSYNCED);
  await phone.lacks("didn't sync");
});

import { expect, test } from '../support/browserTest';

test('an editor opened before its draft first syncs shows a later edit from another phone', async ({
  market,
  phoneOf,
}) => {
  const owner = await market.join('owner');
  await market.publish(owner);
  const phone = await phoneOf(owner);
  await phone.tap(/^Garden party/);
  const heldRoutes = [];
  await phone.page.route('**/marketplace', route => heldRoutes.push(route));
  await phone.tap(/^Duplicate/);
  await expect(phone.field('Guest count')).toHaveValue('80');
  // Nothing on screen shows that the rules have refused the listener of the missing event.
  await phone.page.waitForTimeout(1000);

  const [saveRoute] = heldRoutes;
  const { eventId, plan } = saveRoute.request().postDataJSON().data.input;
  await saveRoute.fulfill({ response: await saveRoute.fetch() });
  await owner.call('saveDraft', { eventId, plan: { ...plan, guestCount: 120 } });

  await expect(phone.field('Guest count')).toHaveValue('120');
});

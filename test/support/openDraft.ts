import { newId } from '../../dev/actors';
import { expect } from './browserTest';

/** Opens a new owner's synced draft in the editor, types `fieldValues`, and then goes offline. */
export async function openDraftOffline(market, phoneOf, fieldValues = {}) {
  const owner = await market.join('owner');
  const [eventId, plan] = [newId(), market.plan()];
  await owner.call('saveDraft', { eventId, plan });
  const phone = await phoneOf(owner);
  await phone.tap(/^Garden party/);
  await expect(phone.field('Title')).toHaveValue('Garden party');
  await phone.fill(fieldValues);
  await phone.setOffline(true);
  await phone.sees("You're offline");
  return { owner, eventId, plan, phone };
}

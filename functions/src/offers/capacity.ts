import { getHeldSlot, hasRoom } from '../../../domain/capacity';
import type { Slot } from '../../../domain/model/providers';
import { Refused } from '../../../domain/refusals';
import { UNDELIVERED } from '../../../domain/workflow';
import type { CallerCommit } from '../core/handlers';

/**
 * Refuses a booking that the provider has no room for, and says nothing of their other events.
 * Transactions are serializable, queries included, so of two rival claims the later sees the earlier.
 */
export async function claimSlot(
  commit: CallerCommit,
  providerId: string,
  slot: Slot,
): Promise<void> {
  const { db, user } = commit;
  const capacity = (await commit.get(db.doc('providerSettings', providerId)))?.capacity ?? null;
  if (capacity === null) return;
  const overlapping = await commit.query(
    db
      .all('engagements')
      .where('providerId', '==', providerId)
      .where('status', 'in', UNDELIVERED)
      .where('event.endAt', '>', slot.startAt)
      .where('event.startAt', '<', slot.endAt),
  );
  const heldSlots = overlapping.flatMap(engagement => getHeldSlot(engagement) ?? []);
  if (!hasRoom(capacity, slot, heldSlots))
    throw new Refused(user.id === providerId ? 'at_capacity' : 'provider_busy');
}

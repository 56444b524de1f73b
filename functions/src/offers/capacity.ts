import { hasRoom } from '../../../domain/capacity';
import type { Slot } from '../../../domain/model/providers';
import { Refused } from '../../../domain/refusals';
import type { Database } from '../core/database';
import type { CallerCommit } from '../core/handlers';

export const listCapacityRefs = (db: Database, providerId: string) =>
  [db.doc('providerSettings', providerId), db.doc('heldSlots', providerId)] as const;

/**
 * Refuses a booking that the provider has no room for, and says nothing of their other events.
 * Each booking writes `heldSlots` in its own transaction, so of two concurrent claims the later
 * sees the earlier.
 */
export async function claimSlot(
  commit: CallerCommit,
  providerId: string,
  slot: Slot,
): Promise<void> {
  const [settings, heldSlots] = await commit.getAll(...listCapacityRefs(commit.db, providerId));
  if (!hasRoom(settings?.capacity ?? null, slot, Object.values(heldSlots?.byEngagementId ?? {})))
    throw new Refused(commit.user.id === providerId ? 'at_capacity' : 'provider_busy');
}

import { hasRoom } from './capacity';
import { daysTaken } from './days';
import type { Match } from './model/bids';
import type { ProviderSettings, Slot } from './model/providers';

export type Clash = 'booked' | 'blocked';

/** What stands in the way of a request: no room beside the provider's bookings, or a blocked day. */
export function findClash(
  { eventId, event }: Pick<Match, 'eventId' | 'event'>,
  { capacity, blockedDays }: ProviderSettings,
  heldSlots: Slot[],
): Clash | null {
  if (!hasRoom(capacity, { ...event, id: eventId }, heldSlots)) return 'booked';
  return blockedDays.length > 0 && daysTaken(event, blockedDays).length > 0 ? 'blocked' : null;
}

import type { Engagement } from './model/engagements';
import type { Slot } from './model/providers';
import { overlapOf, type Span } from './time';
import { UNDELIVERED } from './workflow';

type Booking = Pick<Engagement, 'eventId' | 'status' | 'reconfirmFrom'> & { event: Span };

/** The slot of an undelivered booking whose times the provider has agreed to, or else null. */
export function getHeldSlot({ eventId, event, status, reconfirmFrom }: Booking): Slot | null {
  if (!UNDELIVERED.includes(status) || reconfirmFrom !== null) return null;
  return { id: eventId, startAt: event.startAt, endAt: event.endAt };
}

/** The most other events that a provider works at any one instant of `slot`. */
function getPeakEventCount(slot: Slot, heldSlots: Slot[]): number {
  const overlapping = heldSlots.filter(held => held.id !== slot.id && overlapOf(held, slot) > 0);
  const countEventsAt = (instant: number) => {
    const running = overlapping.filter(
      ({ startAt, endAt }) => startAt <= instant && instant < endAt,
    );
    return new Set(running.map(({ id }) => id)).size;
  };
  return Math.max(0, ...overlapping.map(({ startAt }) => countEventsAt(startAt)));
}

/** Whether a provider can take `slot` in addition to `heldSlots`. Null capacity means no limit. */
export const hasRoom = (capacity: number | null, slot: Slot, heldSlots: Slot[]) =>
  capacity === null || getPeakEventCount(slot, heldSlots) < capacity;

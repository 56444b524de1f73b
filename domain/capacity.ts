import type { Engagement } from './model/engagements';
import { overlapOf, type Span } from './time';
import { UNDELIVERED } from './workflow';

type Booking = Pick<Engagement, 'eventId' | 'status' | 'reconfirmFrom'> & { event: Span };

/** An event's id with its times. */
export type Slot = Span & { id: string };

/** Work that is still to be done, at times that the provider has agreed to. */
export const holdsSlot = ({ status, reconfirmFrom }: Booking) =>
  UNDELIVERED.includes(status) && reconfirmFrom === null;

/** The most other events that a provider works at any one moment of a slot. */
export function peakDuring(slot: Slot, bookings: Booking[]): number {
  const others = new Map<string, Span>();
  for (const booking of bookings) {
    const { eventId, event } = booking;
    if (eventId !== slot.id && holdsSlot(booking) && overlapOf(event, slot) > 0)
      others.set(eventId, event);
  }
  const spans = [...others.values()];
  const runningAt = (moment: number) =>
    spans.filter(({ startAt, endAt }) => startAt <= moment && moment < endAt).length;
  return Math.max(0, ...spans.map(({ startAt }) => runningAt(startAt)));
}

/** Whether a provider can take a slot beside their bookings. Null capacity means no limit. */
export const hasRoom = (capacity: number | null, slot: Slot, bookings: Booking[]) =>
  capacity === null || peakDuring(slot, bookings) < capacity;

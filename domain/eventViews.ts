import { isLive } from './eventStatus';
import { townOf } from './geo';
import type { Event, EventBrief, WhenAndWhere } from './model/events';
import type { Listing } from './model/listings';

/** What a provider may know of a published event. A booked one always gets the exact address. */
export function briefOf(event: Event, reader: 'matched' | 'booked'): EventBrief {
  const { title, description, startAt, endAt, guestCount, currency, revision, place } = event;
  if (!place) throw new Error(`Event ${event.id} has no place`);
  const exactPlace = reader === 'booked' || event.visibility === 'public' || event.shareAddress;
  const facts = { title, description, startAt, endAt, guestCount, currency, revision };
  return { ...facts, place: exactPlace ? place : townOf(place), exactPlace };
}

/** What party seekers may know of an event, or null when it is not listed. */
export function listingOf(event: Event): Listing | null {
  const { id, ownerId, title, description, startAt, endAt, place, revision } = event;
  const listed = event.visibility === 'public' && isLive(event);
  return listed && place
    ? { id, ownerId, title, description, startAt, endAt, place, revision }
    : null;
}

export const whenAndWhereOf = ({ startAt, endAt, place }: WhenAndWhere): WhenAndWhere => ({
  startAt,
  endAt,
  place,
});

export const datesDiffer = (a: WhenAndWhere, b: WhenAndWhere) =>
  a.startAt !== b.startAt || a.endAt !== b.endAt;

export const placesDiffer = ({ place: a }: WhenAndWhere, { place: b }: WhenAndWhere) =>
  a.formattedAddress !== b.formattedAddress || a.lat !== b.lat || a.lng !== b.lng;

import type { Engagement } from './model/engagements';
import type { Event, EventStatus, Need } from './model/events';

export const LIVE_STATUSES: EventStatus[] = ['open', 'booking', 'confirmed'];

/** Published, and neither completed nor cancelled. */
export const isLive = (event: Pick<Event, 'status'>) => LIVE_STATUSES.includes(event.status);

/** Live with time left, so that it can still be edited and take bids. */
export const isOngoing = (event: Pick<Event, 'status' | 'ended' | 'endAt'>, now: number) =>
  isLive(event) && !event.ended && now < event.endAt;

/** A live event's status. Closed needs and cancelled engagements do not count. */
export function deriveEventStatus(
  needs: Pick<Need, 'status'>[],
  engagements: Pick<Engagement, 'status'>[],
): EventStatus {
  const booked = engagements.filter(({ status }) => status !== 'cancelled');
  if (booked.length === 0) return 'open';
  if (booked.every(({ status }) => status === 'completed')) return 'completed';
  const unfinished =
    needs.some(({ status }) => status === 'open') ||
    booked.some(({ status }) => status === 'accepted');
  return unfinished ? 'booking' : 'confirmed';
}

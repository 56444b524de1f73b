import type { Engagement } from './model/engagements';
import type { Event, EventCounters, EventStatus, Need } from './model/events';

export const LIVE_STATUSES: EventStatus[] = ['open', 'booking', 'confirmed'];

/** Published, and neither completed nor cancelled. */
export const isLive = (event: Pick<Event, 'status'>) => LIVE_STATUSES.includes(event.status);

/** Live with time left, so that it can still be edited and take bids. */
export const isOngoing = (event: Pick<Event, 'status' | 'ended' | 'endAt'>, now: number) =>
  isLive(event) && !event.ended && now < event.endAt;

/** What `needs` and `engagements` contribute to their event's counters. */
export function countRecords(needs: Need[], engagements: Engagement[]): EventCounters {
  return {
    openNeedCount: needs.filter(({ status }) => status === 'open').length,
    unpaidEngagementCount: engagements.filter(({ status }) => status === 'accepted').length,
    completedEngagementCount: engagements.filter(({ status }) => status === 'completed').length,
  };
}

/** A live event's status. Closed needs and cancelled engagements do not count. */
export function deriveEventStatus(
  event: EventCounters & Pick<Event, 'engagementIds'>,
): EventStatus {
  const engagementCount = event.engagementIds.length;
  if (engagementCount === 0) return 'open';
  if (event.completedEngagementCount === engagementCount) return 'completed';
  return event.openNeedCount > 0 || event.unpaidEngagementCount > 0 ? 'booking' : 'confirmed';
}

import { isLive, isOngoing } from './eventStatus';
import type { Event } from './model/events';

const AHEAD = ['draft', 'open', 'booking', 'confirmed'] as const;
const BEHIND = ['ended', 'completed', 'cancelled'] as const;

/** The groups of My Events, in order: the statuses, with live events that have ended set apart. */
export const EVENT_GROUPS = [...AHEAD, ...BEHIND] as const;
export type EventGroup = (typeof EVENT_GROUPS)[number];

/** Wider than the range of instants. */
const GROUP_WIDTH = 1e13;

export const groupOf = (event: Pick<Event, 'status' | 'ended'>): EventGroup =>
  isLive(event) && event.ended ? 'ended' : event.status;

/** What an event's pill says. It goes by the clock, since the schedule can be minutes behind. */
export const shownStatusOf = (event: Pick<Event, 'status' | 'ended' | 'endAt'>, now: number) =>
  groupOf({ status: event.status, ended: !isOngoing(event, now) });

/** The lowest and highest `listOrder` within a group. */
export function boundsOf(group: EventGroup) {
  const first = EVENT_GROUPS.indexOf(group) * GROUP_WIDTH;
  return { first, last: first + GROUP_WIDTH - 1 };
}

/**
 * Sorts by group, then the soonest of the events ahead and the latest of those behind. One number
 * lets one paged query list every group.
 */
export function listOrderOf(event: Pick<Event, 'status' | 'ended' | 'startAt'>): number {
  const group = groupOf(event);
  const { first, last } = boundsOf(group);
  return BEHIND.some(behind => behind === group) ? last - event.startAt : first + event.startAt;
}

export const clientKeyOf = (client: string) =>
  client.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');

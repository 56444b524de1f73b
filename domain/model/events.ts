import type { Category } from '../roles';
import type { Actor, Cancellation, Engagement, EngagementStepKind } from './engagements';
import type { Person } from './people';
import type { Place, Point } from './place';

export const EVENT_STATUSES = [
  'draft',
  'open',
  'booking',
  'confirmed',
  'completed',
  'cancelled',
] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

/** The counters from which an event's status is derived without reading all its records. */
export interface EventCounters {
  openNeedCount: number;
  /** Engagements whose deposit is due. */
  unpaidEngagementCount: number;
  completedEngagementCount: number;
}

/** `events/{id}`: read by the organizer alone. */
export interface Event extends EventCounters {
  id: string;
  ownerId: string;
  title: string;
  description: string;
  startAt: number;
  endAt: number;
  /** The venue's zone, or the organizer's while a draft has no place. */
  timeZone: string;
  place: Place | null;
  guestCount: number;
  budget: number | null;
  currency: string;
  visibility: 'private' | 'public';
  /** Shows a private event's exact address to providers before they are booked. */
  shareAddress: boolean;
  /** A planner's private label. Empty when unused. */
  client: string;
  /** The label without its letter case and extra spaces, for filtering. */
  clientKey: string;
  status: EventStatus;
  /** True once the end time has been processed or the organizer marked the event complete. */
  ended: boolean;
  /** Rises with each change of date or place after publishing. */
  revision: number;
  cancellation: Cancellation | null;
  /** In display order. */
  needIds: string[];
  /** Engagements that are not cancelled. */
  engagementIds: string[];
  interestCount: number;
  /** Its place in My Events, see `listOrderOf`. */
  listOrder: number;
  createdAt: number;
  updatedAt: number;
}

export interface WhenAndWhere {
  startAt: number;
  endAt: number;
  place: Place;
}

/** What a provider may know of an event. */
export interface EventBrief extends WhenAndWhere {
  title: string;
  description: string;
  guestCount: number;
  currency: string;
  /** False when `place` is only the town's centre. */
  exactPlace: boolean;
  revision: number;
}

/** `events/{eventId}/needs/{id}`. Its id starts with the event's, so it is unique everywhere. */
export interface Need {
  id: string;
  eventId: string;
  ownerId: string;
  category: Category;
  note: string;
  budgetCap: number | null;
  status: 'open' | 'filled' | 'closed';
  acceptedBidId: string | null;
  /** The booking whose cancellation last reopened the need. */
  cancelledBidId: string | null;
  /** Providers matched. Null until matching has run. */
  reach: number | null;
  /** Pending bids. */
  bidCount: number;
  /** Whether anyone has ever bid. */
  hasBids: boolean;
  /** What matching queries. Set exactly while the need takes bids. */
  search: (Point & { currency: string; ceiling: number }) | null;
  /** Carried so that matching and bidding read no event. Null in a draft. */
  event: EventBrief | null;
}

export type PublishedNeed = Need & { event: EventBrief };

export const isPublished = (need: Need | undefined): need is PublishedNeed => Boolean(need?.event);

/** An event with its needs and its live engagements. */
export interface EventRecords {
  event: Event;
  needs: Need[];
  engagements: Engagement[];
}

export type EventStepKind =
  | 'published'
  | 'edited'
  | 'moved'
  | 'need_added'
  | 'need_closed'
  | 'need_reopened'
  | 'event_confirmed'
  | 'event_ended'
  | 'event_completed'
  | 'event_cancelled';

/** `timeline/{id}`: one step of an event or of one of its engagements. */
export interface TimelineEntry {
  id: string;
  eventId: string;
  ownerId: string;
  kind: EventStepKind | EngagementStepKind;
  by: Actor;
  category: Category | null;
  provider: Person | null;
  at: number;
  /** Orders entries that share an instant. */
  order: number;
}

export const needIdOf = (eventId: string, key: string) => `${eventId}-${key}`;
export const needKeyOf = (need: Need) => need.id.slice(need.eventId.length + 1);
export const eventIdOf = (needId: string) => needId.slice(0, needId.indexOf('-'));

export interface EventCollections {
  events: Event;
  timeline: TimelineEntry;
}

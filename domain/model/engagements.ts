import type { Category } from '../roles';
import type { EventBrief, WhenAndWhere } from './events';
import type { Person } from './people';

export const SIDES = ['organizer', 'provider'] as const;
export type Side = (typeof SIDES)[number];
export type Actor = Side | 'system';

export const TRACKED_STEPS = [
  'accepted',
  'deposit_paid',
  'confirmed',
  'delivered',
  'completed',
] as const;
export type EngagementStatus = (typeof TRACKED_STEPS)[number] | 'cancelled';

/** What can happen to an engagement. Each is a timeline entry and a notification. */
export type EngagementStepKind =
  | EngagementStatus
  | 'reconfirm_asked'
  | 'reconfirmed'
  | 'balance_paid'
  | 'reviewed'
  | 'problem_reported'
  | 'problem_ended';

export const CANCEL_REASONS = {
  organizer: ['plans_changed', 'budget', 'found_another', 'no_response', 'other'],
  provider: ['unavailable', 'cannot_make_change', 'deposit_unpaid', 'emergency', 'other'],
  system: ['event_ended', 'account_closed', 'problem_upheld', 'content_removed'],
} as const;
export type CancelReason = (typeof CANCEL_REASONS)[Actor][number];

export interface Cancellation {
  by: Actor;
  reason: CancelReason;
  note: string;
}

export interface Problem {
  by: Side;
  text: string;
  reportedAt: number;
  /** Null while the problem is open. */
  ending: { how: 'withdrawn' | 'conceded' | 'decided'; refunded: boolean; at: number } | null;
}

/** `engagements/{bidId}` */
export interface Engagement {
  id: string;
  bidId: string;
  needId: string;
  eventId: string;
  ownerId: string;
  providerId: string;
  category: Category;
  price: number;
  currency: string;
  depositAmount: number;
  terms: string;
  availableFrom: number;
  availableTo: number;
  status: EngagementStatus;
  steps: { status: EngagementStatus; at: number; by: Actor }[];
  /** The date and place last agreed, while the provider has yet to reconfirm new ones. */
  reconfirmFrom: WhenAndWhere | null;
  /** Every attempt to pay, oldest first. */
  paymentIds: string[];
  /** What the gateway has charged, and how much of that it has given back. */
  paidAmount: number;
  refundedAmount: number;
  balancePaid: boolean;
  /** A late cancellation's refund waits until this instant. */
  refundHeldUntil: number | null;
  cancellation: Cancellation | null;
  problem: Problem | null;
  reviewedBy: Side[];
  /** Ids of the parties who owe the next step. */
  waitingOn: string[];
  event: EventBrief;
  organizer: Person;
  provider: Person;
  createdAt: number;
}

/** `reviews/{engagementId_fromId}` */
export interface Review {
  id: string;
  engagementId: string;
  fromId: string;
  toId: string;
  from: Person;
  category: Category;
  stars: number;
  text: string;
  revealed: boolean;
  createdAt: number;
}

type Parties = Pick<Engagement, 'ownerId' | 'providerId'>;

export const otherSide = (side: Side): Side => (side === 'organizer' ? 'provider' : 'organizer');

export const partyId = (parties: Parties, side: Side) =>
  side === 'organizer' ? parties.ownerId : parties.providerId;

export function sideOf(parties: Parties, userId: string): Side | null {
  if (parties.ownerId === userId) return 'organizer';
  return parties.providerId === userId ? 'provider' : null;
}

export const reviewId = (engagement: Engagement, author: Side) =>
  `${engagement.id}_${partyId(engagement, author)}`;

export interface EngagementCollections {
  engagements: Engagement;
  reviews: Review;
}

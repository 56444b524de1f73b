import type { Money } from '../money';
import type { Category } from '../roles';
import type { Person } from './people';

export const PUSH_TOPICS = [
  'requests',
  'bids',
  'bookings',
  'payments',
  'messages',
  'events',
] as const;
export type PushTopic = (typeof PUSH_TOPICS)[number];

/** Every kind of notification, with the Settings switch that governs its push. */
export const TOPIC_OF = {
  new_request: 'requests',
  bid_again: 'requests',
  new_bid: 'bids',
  bid_revised: 'bids',
  bid_kept: 'bids',
  bid_withdrawn: 'bids',
  bid_declined: 'bids',
  bid_expired: 'bids',
  counter_offer: 'bids',
  counter_taken: 'bids',
  event_moved: 'bids',
  guests_changed: 'bids',
  accepted: 'bookings',
  confirmed: 'bookings',
  reconfirm_asked: 'bookings',
  reconfirmed: 'bookings',
  delivered: 'bookings',
  completed: 'bookings',
  cancelled: 'bookings',
  reviewed: 'bookings',
  review_revealed: 'bookings',
  problem_reported: 'bookings',
  problem_ended: 'bookings',
  event_confirmed: 'bookings',
  deposit_paid: 'payments',
  balance_paid: 'payments',
  deposit_reminder: 'payments',
  balance_reminder: 'payments',
  refunded: 'payments',
  message: 'messages',
  listing_moved: 'events',
  listing_cancelled: 'events',
} as const satisfies Record<string, PushTopic>;
export type NotificationType = keyof typeof TOPIC_OF;

/** `notifications/{id}`. It holds facts, and the app words them in the reader's language. */
export interface Notification {
  id: string;
  userId: string;
  type: NotificationType;
  targetPath: string;
  /** The title when the notification was written. */
  eventTitle: string;
  person: Person | null;
  category: Category | null;
  money: Money | null;
  /** How many things this entry stands for, such as messages in a burst. */
  count: number;
  read: boolean;
  createdAt: number;
}

export interface NotificationCollections {
  notifications: Notification;
}

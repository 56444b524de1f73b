import type { Box } from '../geo';
import type { Category, Role } from '../roles';
import type { Span } from '../time';
import type { Point } from './place';

/** `providerProfiles/{uid}`. The point is the town's centre; the box holds the service circle. */
export interface ProviderProfile extends Point, Box {
  userId: string;
  category: Category;
  serviceRadiusKm: number;
  minPrice: number;
  currency: string;
  tags: string[];
  ratingAvg: number;
  ratingCount: number;
  /** A paused provider keeps existing requests and gets no new ones. */
  paused: boolean;
}

export const PRICINGS = ['flat', 'per_guest'] as const;

export interface BidTemplate {
  id: string;
  name: string;
  pricing: (typeof PRICINGS)[number];
  amount: number;
  currency: string;
  terms: string;
}

/** `providerSettings/{uid}`: private, and created with the provider profile. */
export interface ProviderSettings {
  userId: string;
  /** Events the provider can work at once. Null means no limit. */
  capacity: number | null;
  /** Days as YYYY-MM-DD. */
  blockedDays: string[];
  templates: BidTemplate[];
}

export function defaultProviderSettings(userId: string, role: Role): ProviderSettings {
  const capacity = role === 'performer' || role === 'venue' ? 1 : null;
  return { userId, capacity, blockedDays: [], templates: [] };
}

/** An event's id with its times. */
export type Slot = Span & { id: string };

/** `heldSlots/{uid}`: a copy of a provider's booked times, so that a list of requests reads no bookings. */
export interface HeldSlots {
  byEngagementId: Record<string, Slot>;
}

export interface ProviderCollections {
  heldSlots: HeldSlots;
  providerProfiles: ProviderProfile;
  providerSettings: ProviderSettings;
}

import type { Box } from '../geo';
import type { Category, Role } from '../roles';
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

export interface ProviderCollections {
  providerProfiles: ProviderProfile;
  providerSettings: ProviderSettings;
}

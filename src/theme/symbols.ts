import type { BidStatus } from '../../domain/model/bids';
import type { EngagementStatus } from '../../domain/model/engagements';
import type { EventStatus, Need } from '../../domain/model/events';
import type { Category, Role } from '../../domain/roles';
import type { GLYPHS } from './glyphs';
import type { Tone } from './tokens';

export type IconName = keyof typeof GLYPHS;

export const CATEGORY_ICONS: Record<Category, IconName> = {
  planning: 'clipboard-check-outline',
  performance: 'microphone-variant',
  catering: 'silverware-fork-knife',
  decor: 'flower-outline',
  equipment: 'speaker',
  venue: 'home-city-outline',
  promotion: 'bullhorn-outline',
  other: 'shape-outline',
};

export const ROLE_ICONS: Record<Role, IconName> = {
  owner: 'calendar-star',
  planner: CATEGORY_ICONS.planning,
  performer: CATEGORY_ICONS.performance,
  vendor: 'storefront-outline',
  venue: CATEGORY_ICONS.venue,
  influencer: CATEGORY_ICONS.promotion,
  seeker: 'party-popper',
};

export type Status = EventStatus | Need['status'] | BidStatus | EngagementStatus | 'ended';

export const STATUS_TONES: Record<Status, Tone> = {
  draft: 'quiet',
  open: 'primary',
  booking: 'warning',
  confirmed: 'success',
  completed: 'secondary',
  cancelled: 'error',
  ended: 'quiet',
  filled: 'success',
  closed: 'quiet',
  pending: 'warning',
  accepted: 'primary',
  declined: 'error',
  withdrawn: 'quiet',
  expired: 'quiet',
  deposit_paid: 'secondary',
  delivered: 'primary',
};

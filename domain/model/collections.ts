import type { BidCollections } from './bids';
import type { ChatCollections } from './chat';
import type { EngagementCollections } from './engagements';
import type { EventCollections } from './events';
import type { ListingCollections } from './listings';
import type { NotificationCollections } from './notifications';
import type { PaymentCollections } from './payments';
import type { PeopleCollections } from './people';
import type { PhotoCollections } from './photos';
import type { ProviderCollections } from './providers';

/**
 * Each top-level collection that the app reads, with the shape of its documents.
 * Instants are epoch milliseconds and amounts are whole minor units.
 */
export type Collections = BidCollections &
  ChatCollections &
  EngagementCollections &
  EventCollections &
  ListingCollections &
  NotificationCollections &
  PaymentCollections &
  PeopleCollections &
  PhotoCollections &
  ProviderCollections;

import type { WhenAndWhere } from './events';

/** `listings/{eventId}`: a public event as party seekers see it. */
export interface Listing extends WhenAndWhere {
  id: string;
  ownerId: string;
  title: string;
  description: string;
  revision: number;
}

/** `interests/{eventId_seekerId}` */
export interface Interest {
  id: string;
  eventId: string;
  seekerId: string;
  /** The listing as it last stood in public. */
  listing: Listing;
  state: 'listed' | 'cancelled' | 'unlisted';
  createdAt: number;
}

export const interestId = (eventId: string, seekerId: string) => `${eventId}_${seekerId}`;

export interface ListingCollections {
  listings: Listing;
  interests: Interest;
}

import type { Category } from '../roles';
import type { Side } from './engagements';
import type { EventBrief, Need, WhenAndWhere } from './events';
import type { Bidder, Person } from './people';

/** `matches/{needId_providerId}`: a request in a provider's list. */
export interface Match {
  id: string;
  needId: string;
  eventId: string;
  ownerId: string;
  providerId: string;
  event: EventBrief;
  need: Pick<Need, 'category' | 'note' | 'budgetCap' | 'cancelledBidId'>;
  /** To the place that the brief shows, so a private address cannot be worked out. */
  distanceKm: number;
  /** The cap was not tested, because the provider prices in another currency. */
  capSkipped: boolean;
  /** Whether the need still takes bids. */
  open: boolean;
  /** The provider's latest bid on this need. */
  bidId: string | null;
  seen: boolean;
  dismissed: boolean;
  createdAt: number;
}

export const matchId = (needId: string, providerId: string) => `${needId}_${providerId}`;

export const BID_STATUSES = ['pending', 'accepted', 'declined', 'withdrawn', 'expired'] as const;
export type BidStatus = (typeof BID_STATUSES)[number];

export interface PriceTurn {
  by: Side;
  kind: 'bid' | 'revised' | 'proposed' | 'took' | 'kept';
  price: number;
  currency: string;
  at: number;
}

/** `bids/{id}` */
export interface Bid {
  id: string;
  needId: string;
  eventId: string;
  ownerId: string;
  providerId: string;
  category: Category;
  price: number;
  currency: string;
  availableFrom: number;
  availableTo: number;
  terms: string;
  status: BidStatus;
  /** Rises whenever the price, availability or terms change. Accepting names it. */
  revision: number;
  /** The event revision that the provider last stood by. */
  eventRevision: number;
  /** The date or place moved since then; `before` holds the earlier ones. */
  changed: boolean;
  before: WhenAndWhere | null;
  /** The organizer's unanswered proposal. */
  counterPrice: number | null;
  history: PriceTurn[];
  seenByOrganizer: boolean;
  distanceKm: number;
  event: EventBrief;
  provider: Bidder;
  organizer: Person;
  revisedAt: number | null;
  createdAt: number;
}

export interface BidCollections {
  matches: Match;
  bids: Bid;
}

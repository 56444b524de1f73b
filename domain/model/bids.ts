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
  bidStatus: BidStatus | null;
  seen: boolean;
  dismissed: boolean;
  /** When the request arrived, or when its provider was last invited to bid again. */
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

const HISTORY_MAX = 20;

/** A history with one more turn. A long one keeps the opening bid and the latest turns. */
export function withTurn(history: PriceTurn[], turn: PriceTurn): PriceTurn[] {
  return [...history.slice(0, 1), ...[...history.slice(1), turn].slice(1 - HISTORY_MAX)];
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
  /** False again each time the provider revises or keeps the bid. */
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

import type { Money } from '../money';
import type { Category } from '../roles';

export type PaymentKind = 'deposit' | 'balance';

/** An `abandoned` charge was cancelled because nobody paid it. */
export type PaymentFailure =
  'card_declined' | 'insufficient_funds' | 'expired_card' | 'processing_error' | 'abandoned';

/** `payments/{engagementId_attempt}`: one attempt to charge. Never deleted. */
export interface Payment extends Money {
  id: string;
  engagementId: string;
  eventId: string;
  ownerId: string;
  providerId: string;
  kind: PaymentKind;
  /** The title when the payment was started. */
  eventTitle: string;
  category: Category;
  /** The gateway's id for the charge. Null until the gateway has answered. */
  providerRef: string | null;
  status: 'pending' | 'succeeded' | 'failed' | 'refunded';
  /** Pending, and a card may have been offered: the gateway has not said otherwise. */
  inFlight: boolean;
  failure: PaymentFailure | null;
  /** Charged when nothing was due any more, so it goes back whatever else happens. */
  surplus: boolean;
  createdAt: number;
  chargedAt: number | null;
  refundedAt: number | null;
}

export type PaymentStanding = Pick<Payment, 'id' | 'status' | 'inFlight' | 'failure'>;
export type Charge = Payment & { providerRef: string; chargedAt: number };

/** Whether the gateway took the money, even if it has given it back since. */
export const isCharge = (payment: Payment | undefined): payment is Charge =>
  payment?.status === 'succeeded' || payment?.status === 'refunded';

/** `earnings/{providerId}`: the sums of a provider's charges, surplus ones aside, by currency. */
export interface Earnings {
  totals: Record<string, { paid: number; refunded: number }>;
}

/** A transfer to a provider's bank, as the gateway reports it. Bunting stores none. */
export interface Payout extends Money {
  id: string;
  status: 'on_its_way' | 'arrived' | 'failed';
  sentAt: number;
}

export interface PayoutAccount {
  status: 'not_set_up' | 'in_review' | 'ready';
  /** The latest ones, newest first. */
  payouts: Payout[];
}

export interface PaymentCollections {
  payments: Payment;
  earnings: Earnings;
}

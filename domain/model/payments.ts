export type PaymentKind = 'deposit' | 'balance';

export const PAYMENT_FAILURES = [
  'card_declined',
  'insufficient_funds',
  'expired_card',
  'processing_error',
] as const;
export type PaymentFailure = (typeof PAYMENT_FAILURES)[number];

/** `payments/{id}`: one attempt to charge. Never deleted. */
export interface Payment {
  id: string;
  engagementId: string;
  eventId: string;
  ownerId: string;
  providerId: string;
  kind: PaymentKind;
  amount: number;
  currency: string;
  /** The gateway's id for the charge. Null until the gateway has answered. */
  providerRef: string | null;
  status: 'pending' | 'succeeded' | 'failed' | 'refunded';
  failure: PaymentFailure | null;
  /** Charged when nothing was due any more, so it goes back whatever else happens. */
  surplus: boolean;
  createdAt: number;
}

export interface PaymentCollections {
  payments: Payment;
}

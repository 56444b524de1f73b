import type { PaymentFailure } from '../../../domain/model/payments';
import type { Money } from '../../../domain/money';

export interface ChargeRequest extends Money {
  engagementId: string;
  /** The provider who is to get the money. */
  payeeId: string;
  idempotencyKey: string;
}

export type ChargeOutcome =
  { status: 'pending' | 'succeeded' } | { status: 'failed'; failure: PaymentFailure };

/** The operator's payment service. Any call may throw, and may be made again with the same key. */
export interface PaymentGateway {
  /** Prepares a charge for the payment sheet. The same key must return the same intent. */
  createIntent(request: ChargeRequest): Promise<{ providerRef: string; clientSecret: string }>;
  /** Reports how a charge stands. It moves no money. */
  confirm(providerRef: string): Promise<ChargeOutcome>;
  /** Returns a whole charge, and resolves only once the service has confirmed that. */
  refund(providerRef: string, idempotencyKey: string): Promise<void>;
}

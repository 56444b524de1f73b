import type { PaymentFailure, PayoutAccount } from '../../../domain/model/payments';
import type { Money } from '../../../domain/money';

export interface ChargeRequest extends Money {
  engagementId: string;
  /** The provider who is to get the money. */
  payeeId: string;
  idempotencyKey: string;
}

/** A charge is `unpaid` until a card is offered, and `pending` while the bank decides. */
export type ChargeOutcome =
  { status: 'unpaid' | 'pending' | 'succeeded' } | { status: 'failed'; failure: PaymentFailure };

/**
 * The operator's payment service. Amounts are whole ISO 4217 minor units. Any call may throw, and
 * may be made again with the same key.
 */
export interface PaymentGateway {
  /** Prepares a charge for the payment sheet. The same key must return the same intent. */
  createIntent(request: ChargeRequest): Promise<{ providerRef: string; clientSecret: string }>;
  /** Reports how a charge stands. It moves no money, and a refunded charge stays `succeeded`. */
  confirm(providerRef: string): Promise<ChargeOutcome>;
  /** Makes an unpaid or failed charge fail for good, as `abandoned`. Any other is left as it is. */
  cancelIntent(providerRef: string): Promise<void>;
  /** Returns a whole charge, and resolves only once the service has confirmed that. */
  refund(providerRef: string, idempotencyKey: string): Promise<void>;
  /** The service's own page, where a provider says where their money goes. */
  payoutSetupUrl(payeeId: string): Promise<string>;
  /** Until an account is ready, the service holds that provider's money. */
  payoutAccount(payeeId: string): Promise<PayoutAccount>;
}

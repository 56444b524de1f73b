import * as v from 'valibot';
import { id } from '../fields';
import type { PaymentStanding, PayoutAccount } from '../model/payments';
import type { Money } from '../money';
import { BIDDERS, ORGANIZERS, TRADERS } from '../roles';
import { action, returns } from './define';

export type PaymentRefusal = 'nothing_due' | 'gateway_unreachable';

/** What the payment provider's sheet needs to take one payment. */
export interface PaymentIntent extends Money {
  paymentId: string;
  clientSecret: string;
}

export interface ExportedFile {
  fileName: string;
  mimeType: string;
  base64: string;
}

const engagement = v.strictObject({ engagementId: id });
const nothing = v.strictObject({});
const file = returns<ExportedFile>();

export const paymentActions = {
  /** Starts the payment that is due: the deposit, or the balance after delivery. */
  createIntent: action({
    roles: ORGANIZERS,
    rate: 'pay',
    input: engagement,
    result: returns<PaymentIntent>(),
  }),
  /** Asks the gateway how a payment ended, and records the answer. */
  confirmPayment: action({
    roles: ORGANIZERS,
    input: v.strictObject({ paymentId: v.pipe(v.string(), v.regex(/^[A-Za-z0-9]\w{0,99}$/)) }),
    result: returns<PaymentStanding>(),
  }),
  /** Gives the address of the gateway's own page for setting up payouts. */
  startPayoutSetup: action({ roles: BIDDERS, input: nothing, result: returns<{ url: string }>() }),
  getPayoutAccount: action({ roles: BIDDERS, input: nothing, result: returns<PayoutAccount>() }),
  exportCalendar: action({ roles: TRADERS, input: engagement, result: file }),
  exportEventPayments: action({
    roles: ORGANIZERS,
    input: v.strictObject({ eventId: id }),
    result: file,
  }),
  exportEarnings: action({ roles: BIDDERS, input: nothing, result: file }),
};

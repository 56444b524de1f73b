import * as v from 'valibot';
import { id } from '../fields';
import type { Payment } from '../model/payments';
import type { Money } from '../money';
import { ORGANIZERS } from '../roles';
import { action, returns } from './define';

export type PaymentRefusal = 'nothing_due';

/** What the payment provider's sheet needs to take one payment. */
export interface PaymentIntent extends Money {
  paymentId: string;
  clientSecret: string;
}

export const paymentActions = {
  /** Starts the payment that is due: the deposit, or the balance after delivery. */
  createIntent: action({
    roles: ORGANIZERS,
    input: v.strictObject({ engagementId: id }),
    result: returns<PaymentIntent>(),
  }),
  /** Asks the gateway how a payment ended, and records the answer. */
  confirmPayment: action({
    roles: ORGANIZERS,
    input: v.strictObject({ paymentId: v.pipe(v.string(), v.regex(/^[A-Za-z0-9]\w{0,99}$/)) }),
    result: returns<Pick<Payment, 'status' | 'failure'>>(),
  }),
};

import { stateOfPayment } from '../../../domain/ledger';
import { isCharge, type Charge } from '../../../domain/model/payments';
import { fateOfMoney } from '../../../domain/workflow';
import { adapterOf } from '../core/backend';
import { transact, type Commit } from '../core/commit';
import type { JobHandler } from '../jobs/kinds';
import { addToEarnings } from './earnings';
import { tellPayer } from './notices';

/** A refund that the gateway does not confirm fails the job, which then runs again. */
export const returnMoney: JobHandler<'returnMoney'> = async (backend, { engagementId }) => {
  const charges = await transact(backend, commit => releaseCharges(commit, engagementId));
  const failures: unknown[] = [];
  for (const { id, providerRef } of charges) {
    try {
      await adapterOf(backend, 'payments').refund(providerRef, `refund_${id}`);
      await transact(backend, commit => recordRefund(commit, id));
    } catch (error) {
      failures.push(error);
    }
  }
  if (failures.length > 0) throw failures[0];
};

/** The charges that have to go back now. */
async function releaseCharges(commit: Commit, engagementId: string): Promise<Charge[]> {
  const { db, now } = commit;
  const ref = db.doc('engagements', engagementId);
  const engagement = await commit.get(ref);
  if (!engagement) return [];
  // Ending the hold here means that a last-second report either comes first or is refused.
  if (engagement.refundHeldUntil !== null && fateOfMoney(engagement, now) === 'returns')
    commit.update(ref, { refundHeldUntil: null });
  const payments = await commit.getAll(...engagement.paymentIds.map(id => db.doc('payments', id)));
  return payments
    .filter(isCharge)
    .filter(charge => stateOfPayment(charge, engagement, now) === 'refund_pending');
}

async function recordRefund(commit: Commit, paymentId: string): Promise<void> {
  const paymentRef = commit.db.doc('payments', paymentId);
  const payment = await commit.find(paymentRef);
  if (payment.status === 'refunded') return;
  const { amount } = payment;
  const engagementRef = commit.db.doc('engagements', payment.engagementId);
  const engagement = await commit.find(engagementRef);
  commit.update(paymentRef, { status: 'refunded', refundedAt: commit.now });
  commit.update(engagementRef, { refundedAmount: engagement.refundedAmount + amount });
  if (!payment.surplus) await addToEarnings(commit, payment, 'refunded');
  await tellPayer(commit, engagement, { type: 'refunded', subjectId: paymentId, amount });
}

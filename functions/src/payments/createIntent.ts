import { pick } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { dueOn, type Due } from '../../../domain/ledger';
import type { Engagement } from '../../../domain/model/engagements';
import { isCharge, type Payment } from '../../../domain/model/payments';
import { Refused } from '../../../domain/refusals';
import { adapterOf, type Backend } from '../core/backend';
import { isConflict } from '../core/commit';
import type { CallerCommit, Handler } from '../core/handlers';
import type { PaymentGateway } from '../services/PaymentGateway';
import { askGateway } from './askGateway';
import { reconcileLater } from './reconcilePayment';

/** The payment is stored before the gateway hears of it, so no charge can exist without a record. */
export const createIntent: Handler<'createIntent'> = {
  async twoPhase(commit, { engagementId }, backend) {
    const gateway = adapterOf(backend, 'payments');
    const payment = await openPayment(commit, engagementId);
    return () => requestIntent(backend, gateway, payment);
  },
};

async function requestIntent(backend: Backend, gateway: PaymentGateway, payment: Payment) {
  const { id, engagementId, amount, currency, providerId: payeeId } = payment;
  const [{ providerRef, clientSecret }, snapshot] = await Promise.all([
    askGateway(
      gateway.createIntent({ engagementId, amount, currency, payeeId, idempotencyKey: id }),
    ),
    backend.db.doc('payments', id).get(),
  ]);
  if (!payment.inFlight) await markInFlight(snapshot, providerRef);
  return { paymentId: id, clientSecret, amount, currency };
}

/** The pending payment is used again, so every tap on Pay leads to the same charge. */
async function openPayment(commit: CallerCommit, engagementId: string): Promise<Payment> {
  const { db, now } = commit;
  const engagement = await commit.find(db.doc('engagements', engagementId));
  if (engagement.ownerId !== commit.user.id) throw new Refused('not_found');
  const due = dueOn(engagement, now);
  if (!due) throw new Refused('nothing_due');
  if (due.heldBy) throw new Refused(due.heldBy);

  const latestId = engagement.paymentIds.at(-1);
  const latest = latestId ? await commit.get(db.doc('payments', latestId)) : undefined;
  if (latest?.status === 'pending' && latest.kind === due.kind) return latest;

  const payment = newPayment(engagement, due, now);
  commit.set(db.doc('payments', payment.id), payment);
  commit.update(db.doc('engagements', engagementId), {
    paymentIds: [...engagement.paymentIds, payment.id],
  });
  reconcileLater(commit, payment);
  return payment;
}

function newPayment(engagement: Engagement, { kind, amount }: Due, now: number): Payment {
  return {
    ...pick(engagement, ['eventId', 'ownerId', 'providerId', 'category', 'currency']),
    id: `${engagement.id}_${engagement.paymentIds.length + 1}`,
    engagementId: engagement.id,
    eventTitle: engagement.event.title,
    kind,
    amount,
    providerRef: null,
    status: 'pending',
    inFlight: false,
    failure: null,
    surplus: false,
    createdAt: now,
    chargedAt: null,
    refundedAt: null,
  };
}

/**
 * The sheet gets its secret only for a payment that is still being reconciled. If the payment has
 * changed since `snapshot`, the update fails and the check runs again.
 */
async function markInFlight(
  snapshot: DocumentSnapshot<Payment>,
  providerRef: string,
): Promise<void> {
  const payment = snapshot.data();
  if (payment?.status !== 'pending') throw new Refused(isCharge(payment) ? 'nothing_due' : 'busy');
  if (payment.inFlight) return;
  const { ref, updateTime } = snapshot;
  try {
    await ref.update({ providerRef, inFlight: true }, { lastUpdateTime: updateTime });
  } catch (error) {
    if (!isConflict(error)) throw error;
    await markInFlight(await ref.get(), providerRef);
  }
}

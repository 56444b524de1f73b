import type { Engagement } from '../../../domain/model/engagements';
import type { Payment, PaymentKind } from '../../../domain/model/payments';
import { balanceOf } from '../../../domain/money';
import { Refused } from '../../../domain/refusals';
import { MINUTE } from '../../../domain/time';
import { refusalOfMove, type Move } from '../../../domain/workflow';
import { adapterOf, type Backend } from '../core/backend';
import { transact } from '../core/commit';
import type { CallerCommit, Handler } from '../core/handlers';
import { applyMove } from '../engagements/moves';
import { openEngagement } from '../events/dossier';
import { enqueue } from '../jobs/enqueue';

const RECONCILE_AFTER = 5 * MINUTE;
const MOVE_OF: Record<PaymentKind, Move> = { deposit: 'payDeposit', balance: 'payBalance' };

export const createIntent: Handler<'createIntent'> = {
  async staged({ backend, transact }, { engagementId }) {
    const gateway = adapterOf(backend, 'payments');
    const { id, amount, currency, providerId } = await transact(commit =>
      openPayment(commit, engagementId),
    );
    const charge = { engagementId, amount, currency, payeeId: providerId, idempotencyKey: id };
    const { providerRef, clientSecret } = await gateway.createIntent(charge);
    await backend.db.doc('payments', id).update({ providerRef });
    return { paymentId: id, clientSecret, amount, currency };
  },
};

export const confirmPayment: Handler<'confirmPayment'> = {
  async staged({ backend, user }, { paymentId }) {
    const payment = (await backend.db.doc('payments', paymentId).get()).data();
    if (payment?.ownerId !== user.id) throw new Refused('not_found');
    const { status, failure } = await recordOutcome(backend, payment);
    return { status, failure };
  },
};

/** An engagement has one pending payment at most, so every tap on Pay leads to the same charge. */
async function openPayment(commit: CallerCommit, engagementId: string): Promise<Payment> {
  const { db, now } = commit;
  const engagement = await commit.find(db.doc('engagements', engagementId));
  if (engagement.ownerId !== commit.user.id) throw new Refused('not_found');
  const kind = engagement.status === 'accepted' ? 'deposit' : 'balance';
  const refusal = refusalOfMove(engagement, MOVE_OF[kind], 'organizer', now);
  if (refusal) throw new Refused(refusal === 'wrong_step' ? 'nothing_due' : refusal);

  const latestId = engagement.paymentIds.at(-1);
  const latest = latestId ? await commit.get(db.doc('payments', latestId)) : undefined;
  if (latest?.status === 'pending' && latest.kind === kind) return latest;

  const payment = newPayment(engagement, kind, now);
  commit.set(db.doc('payments', payment.id), payment);
  commit.update(db.doc('engagements', engagementId), {
    paymentIds: [...engagement.paymentIds, payment.id],
  });
  enqueue(commit, 'reconcilePayment', { paymentId: payment.id }, now + RECONCILE_AFTER);
  return payment;
}

function newPayment(engagement: Engagement, kind: PaymentKind, now: number): Payment {
  const { id: engagementId, eventId, ownerId, providerId, currency } = engagement;
  return {
    id: `${engagementId}_${engagement.paymentIds.length + 1}`,
    engagementId,
    eventId,
    ownerId,
    providerId,
    kind,
    amount: kind === 'deposit' ? engagement.depositAmount : balanceOf(engagement.price),
    currency,
    providerRef: null,
    status: 'pending',
    failure: null,
    surplus: false,
    createdAt: now,
  };
}

/** Asks the gateway how a payment stands. Only its answer can move an engagement on. */
async function recordOutcome(backend: Backend, asRead: Payment): Promise<Payment> {
  if (!asRead.providerRef) return asRead;
  const outcome = await adapterOf(backend, 'payments').confirm(asRead.providerRef);
  if (outcome.status === 'pending') return asRead;

  return transact(backend, async commit => {
    const ref = commit.db.doc('payments', asRead.id);
    const payment = await commit.find(ref);
    if (payment.status === 'succeeded' || payment.status === 'refunded') return payment;
    Object.assign(payment, { failure: null, ...outcome });
    commit.set(ref, payment);
    if (outcome.status === 'failed') return payment;

    const { dossier, engagement } = await openEngagement(commit, payment.engagementId);
    const move = MOVE_OF[payment.kind];
    engagement.paidAmount += payment.amount;
    // The money has moved, so a hold that began meanwhile, such as a reconfirmation, does not undo it.
    payment.surplus = refusalOfMove(engagement, move, 'organizer', commit.now) === 'wrong_step';
    if (payment.surplus) {
      enqueue(commit, 'returnMoney', { engagementId: engagement.id });
    } else {
      applyMove(dossier, engagement, move, 'organizer');
      engagement.balancePaid = payment.kind === 'balance';
      enqueue(commit, 'mailReceipt', { paymentId: payment.id });
    }
    return payment;
  });
}

import { isEqual } from 'es-toolkit';
import { dueOn, MOVE_THAT_PAYS } from '../../../domain/ledger';
import { isCharge, type Payment } from '../../../domain/model/payments';
import type { Backend } from '../core/backend';
import { transact, type Commit } from '../core/commit';
import { applyMove } from '../engagements/moves';
import { openEvent } from '../events/dossier';
import { enqueue } from '../jobs/enqueue';
import type { ChargeOutcome } from '../services/PaymentGateway';
import { addToEarnings } from './earnings';

/** Stores what the gateway says of a payment. Nothing else can make an engagement paid. */
export async function recordOutcome(
  backend: Backend,
  asRead: Payment,
  outcome: ChargeOutcome,
): Promise<Payment> {
  if (isEqual(withOutcome(asRead, outcome), asRead)) return asRead;

  return transact(backend, async commit => {
    if (outcome.status === 'succeeded') prefetchChargeRecords(commit, asRead);
    const ref = commit.db.doc('payments', asRead.id);
    const stored = await commit.find(ref);
    if (isCharge(stored)) return stored;
    const payment = withOutcome(stored, outcome);
    if (payment.status === 'succeeded') await takeCharge(commit, payment);
    commit.set(ref, payment);
    return payment;
  });
}

/** A failed payment can still succeed, since a sheet may let the payer try another card. */
function withOutcome(payment: Payment, outcome: ChargeOutcome): Payment {
  if (outcome.status === 'succeeded')
    return { ...payment, status: 'succeeded', failure: null, inFlight: false };
  if (payment.status === 'failed') return payment;
  if (outcome.status === 'failed')
    return { ...payment, status: 'failed', failure: outcome.failure, inFlight: false };
  return { ...payment, inFlight: outcome.status === 'pending' };
}

function prefetchChargeRecords(commit: Commit, { eventId, engagementId, providerId }: Payment) {
  const { db } = commit;
  commit.prefetch(
    db.doc('events', eventId),
    db.doc('engagements', engagementId),
    db.doc('earnings', providerId),
  );
}

async function takeCharge(commit: Commit, payment: Payment): Promise<void> {
  const { eventId, engagementId } = payment;
  const dossier = await openEvent(commit, eventId, { engagementIds: [engagementId] });
  const engagement = dossier.getEngagement(engagementId);
  // The money has moved, so a hold that began meanwhile, such as a reconfirmation, does not undo it.
  payment.surplus = dueOn(engagement, commit.now)?.kind !== payment.kind;
  payment.chargedAt = commit.now;
  engagement.paidAmount += payment.amount;
  enqueue(commit, 'mailReceipt', { paymentId: payment.id });
  if (payment.surplus) return enqueue(commit, 'returnMoney', { engagementId: engagement.id });

  applyMove(dossier, engagement, MOVE_THAT_PAYS[payment.kind], 'organizer');
  engagement.balancePaid = payment.kind === 'balance';
  await addToEarnings(commit, payment, 'paid');
}

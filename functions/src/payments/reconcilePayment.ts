import { clamp } from 'es-toolkit';
import { isCharge, type Payment } from '../../../domain/model/payments';
import { HOUR, MINUTE } from '../../../domain/time';
import { adapterOf } from '../core/backend';
import { transact, type Writer } from '../core/commit';
import { enqueue } from '../jobs/enqueue';
import type { JobHandler } from '../jobs/kinds';
import { recordOutcome } from './recordOutcome';

const ABANDON_AFTER = HOUR;
const SHORTEST_WAIT = 5 * MINUTE;
const LONGEST_WAIT = 6 * HOUR;

/** Each wait is as long as the payment is old, so a slow bank is asked less and less often. */
export function reconcileLater(writer: Writer, { id: paymentId, createdAt }: Payment): void {
  const wait = clamp(writer.now - createdAt, SHORTEST_WAIT, LONGEST_WAIT);
  enqueue(writer, 'reconcilePayment', { paymentId }, writer.now + wait);
}

/** Follows a payment until it is charged or can no longer be, whatever became of the app. */
export const reconcilePayment: JobHandler<'reconcilePayment'> = async (backend, { paymentId }) => {
  const ref = backend.db.doc('payments', paymentId);
  const asRead = (await ref.get()).data();
  if (!asRead || isCharge(asRead)) return;
  const { providerRef, createdAt } = asRead;
  const overdue = backend.clock() >= createdAt + ABANDON_AFTER;
  const gateway = adapterOf(backend, 'payments');
  // Cancelling comes first, so that no card can arrive after the last look.
  if (overdue && providerRef) await gateway.cancelIntent(providerRef);
  const outcome = providerRef ? await gateway.confirm(providerRef) : null;
  if (outcome) await recordOutcome(backend, asRead, outcome);
  if (outcome?.status === 'succeeded' || (overdue && outcome?.status === 'failed')) return;

  await transact(backend, async commit => {
    const payment = await commit.find(ref);
    const neverReachedASheet = overdue && payment.providerRef === null;
    if (neverReachedASheet) commit.update(ref, { status: 'failed', failure: 'abandoned' });
    else reconcileLater(commit, payment);
  });
};

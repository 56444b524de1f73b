import type { Payment } from '../../../domain/model/payments';
import type { Commit } from '../core/commit';

/** Keeps a provider's totals in the commit that records a charge or its refund. */
export async function addToEarnings(
  commit: Commit,
  { providerId, amount, currency }: Payment,
  figure: 'paid' | 'refunded',
): Promise<void> {
  const ref = commit.db.doc('earnings', providerId);
  const totals = (await commit.get(ref))?.totals ?? {};
  const total = (totals[currency] ??= { paid: 0, refunded: 0 });
  total[figure] += amount;
  commit.set(ref, { totals });
}

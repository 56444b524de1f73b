import type { Engagement } from './model/engagements';
import type { Payment, PaymentKind } from './model/payments';
import { balanceOf } from './money';
import { fateOfMoney, movesFor, stepTime, type Move, type OfferedMove } from './workflow';

export const MOVE_THAT_PAYS: Record<PaymentKind, Move> = {
  deposit: 'payDeposit',
  balance: 'payBalance',
};

export interface Due extends Pick<OfferedMove, 'heldBy'> {
  kind: PaymentKind;
  amount: number;
}

/** What the organizer owes at this step, if anything, and why it may have to wait. */
export function dueOn(engagement: Engagement, now: number): Due | null {
  const kind = engagement.status === 'accepted' ? 'deposit' : 'balance';
  const offered = movesFor(engagement, 'organizer', now).find(
    ({ move }) => move === MOVE_THAT_PAYS[kind],
  );
  const amount = kind === 'deposit' ? engagement.depositAmount : balanceOf(engagement.price);
  return offered ? { kind, amount, heldBy: offered.heldBy } : null;
}

export type PaymentState = Payment['status'] | 'refund_pending' | 'refund_held';

const STATE_BY_FATE = {
  stays: 'succeeded',
  held: 'refund_held',
  returns: 'refund_pending',
} as const;

/** A payment's status, or the state of the refund that the gateway has yet to confirm. */
export function stateOfPayment(
  payment: Payment,
  engagement: Engagement,
  now: number,
): PaymentState {
  if (payment.status !== 'succeeded') return payment.status;
  return STATE_BY_FATE[payment.surplus ? 'returns' : fateOfMoney(engagement, now)];
}

/** How much of the price has been paid. Surplus charges and refunds do not count. */
export function settledOn(engagement: Engagement): number {
  if (engagement.balancePaid) return engagement.price;
  return stepTime(engagement, 'deposit_paid') === undefined ? 0 : engagement.depositAmount;
}

/** `toRefund` is what is pending or held. Always committed = paid − refunded − toRefund + both dues. */
export const LEDGER_FIGURES = [
  'committed',
  'paid',
  'refunded',
  'toRefund',
  'dueNow',
  'dueLater',
] as const;
export type LedgerFigure = (typeof LEDGER_FIGURES)[number];
export type Ledger = Record<LedgerFigure, number> & { currency: string };

export function ledgerOf(engagement: Engagement, now: number): Ledger {
  const { status, price, currency, paidAmount: paid, refundedAmount: refunded } = engagement;
  const kept = fateOfMoney(engagement, now) === 'stays' ? settledOn(engagement) : 0;
  const committed = status === 'cancelled' ? kept : price;
  const due = dueOn(engagement, now);
  const dueNow = due?.heldBy === null ? due.amount : 0;
  const toRefund = paid - refunded - kept;
  return {
    currency,
    committed,
    paid,
    refunded,
    toRefund,
    dueNow,
    dueLater: committed - kept - dueNow,
  };
}

/** One ledger for each currency that an event has bookings in, its own first. */
export function ledgersByCurrency(
  engagements: Engagement[],
  eventCurrency: string,
  now: number,
): Ledger[] {
  const totals = new Map<string, Ledger>();
  for (const engagement of engagements) {
    const ledger = ledgerOf(engagement, now);
    if (LEDGER_FIGURES.every(figure => ledger[figure] === 0)) continue;
    const earlier = totals.get(ledger.currency);
    for (const figure of LEDGER_FIGURES) ledger[figure] += earlier?.[figure] ?? 0;
    totals.set(ledger.currency, ledger);
  }
  const rank = ({ currency }: Ledger) => (currency === eventCurrency ? '' : currency);
  return [...totals.values()].sort((a, b) => rank(a).localeCompare(rank(b)));
}

import { useTranslation } from 'react-i18next';
import { dueOn, stateOfPayment } from '../../../domain/ledger';
import type { Engagement } from '../../../domain/model/engagements';
import { isCharge, type Payment, type PaymentKind } from '../../../domain/model/payments';
import { balanceOf } from '../../../domain/money';
import { UNDELIVERED } from '../../../domain/workflow';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Fact';
import { Text } from '../../components/Text';
import { StaleNotice } from '../../components/Waiting';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import { paymentsOn } from '../../services/api/payments';
import { MoneyLine } from './MoneyLine';
import { useWholeList } from './useWholeList';

/** What has been paid and refunded on an engagement, and what is still to pay. Both sides see it. */
export function EngagementPayments({ engagement }: { engagement: Engagement }) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const now = useNow();
  const { status, price, currency, paidAmount } = engagement;
  const payments = useWholeList(paymentsOn(engagement, me.id));
  const due = dueOn(engagement, now);
  const label = (kind: PaymentKind) => t(`payments.kinds.${kind}`);

  // A failed try matters only to the payer, and only until the next one.
  const isLastFailure = ({ id, kind, failure }: Payment) =>
    me.id === engagement.ownerId &&
    id === engagement.paymentIds.at(-1) &&
    kind === due?.kind &&
    failure !== null &&
    failure !== 'abandoned';
  const shown = payments.data?.filter(
    payment => payment.inFlight || isLastFailure(payment) || isCharge(payment),
  );

  return (
    <Card title={t('payments.list.title')}>
      <StaleNotice live={payments} />
      {!shown && paidAmount > 0 && (
        <Figure label={t('payments.figures.paid')} value={format.money(paidAmount, currency)} />
      )}
      {shown?.map(payment => (
        <PaymentLine key={payment.id} payment={payment} engagement={engagement} now={now} />
      ))}
      {due && !shown?.some(({ inFlight, kind }) => inFlight && kind === due.kind) && (
        <MoneyLine
          label={label(due.kind)}
          money={{ amount: due.amount, currency }}
          state={due.heldBy ? 'on_hold' : 'unpaid'}
          note={
            due.heldBy ? format.refusal({ code: due.heldBy }) : t(`payments.list.owed.${due.kind}`)
          }
        />
      )}
      {UNDELIVERED.includes(status) && (
        <MoneyLine
          label={t('payments.pay.balanceLater')}
          money={{ amount: balanceOf(price), currency }}
          state="later"
        />
      )}
      {status === 'cancelled' && shown?.length === 0 && (
        <Text size="small" colour="quiet">
          {t('payments.pay.notCharged')}
        </Text>
      )}
    </Card>
  );
}

function PaymentLine({
  payment,
  engagement,
  now,
}: {
  payment: Payment;
  engagement: Engagement;
  now: number;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, failure, surplus, createdAt, chargedAt, refundedAt } = payment;
  const { status, problem, refundHeldUntil } = engagement;
  const state = stateOfPayment(payment, engagement, now);

  function note() {
    if (failure) return t(`payments.failures.${failure}`);
    if (refundedAt) return t('payments.list.refundedOn', { when: format.moment(refundedAt) });
    if (state === 'pending') return t('payments.list.pending');
    if (state === 'refund_pending')
      return surplus ? t('payments.list.surplus') : t('payments.list.refundPending');
    if (state === 'succeeded') return status === 'cancelled' ? t('payments.list.kept') : undefined;
    return refundHeldUntil && !problem
      ? t('payments.list.heldUntil', { when: format.moment(refundHeldUntil) })
      : t('payments.list.heldByProblem');
  }

  const label = `${t(`payments.kinds.${kind}`)} · ${format.moment(chargedAt ?? createdAt)}`;
  return <MoneyLine label={label} money={payment} state={state} note={note()} />;
}

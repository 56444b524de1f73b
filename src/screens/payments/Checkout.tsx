import { useTranslation } from 'react-i18next';
import type { Due } from '../../../domain/ledger';
import type { Engagement } from '../../../domain/model/engagements';
import type { PaymentStanding } from '../../../domain/model/payments';
import { balanceOf, DEPOSIT_PERCENT } from '../../../domain/money';
import { ActionButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Fact, Figure } from '../../components/Fact';
import { Column, Divider } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Price } from '../../components/Price';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { Payee } from './Payee';
import { useCheckout } from './useCheckout';

interface Props {
  engagement: Engagement;
  due: Due;
}

export function Checkout({ engagement, due }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { PaymentSheet } = useServices();
  const { pay, check, standing, sheet } = useCheckout(engagement, due.kind);
  const obstacle = PaymentSheet ? due.heldBy : 'payments_unavailable';
  // After a success the wait goes on until the engagement itself shows it.
  const checking = check.busy || standing?.status === 'succeeded';
  const amount = format.money(due.amount, engagement.currency);

  const footer = (
    <>
      {standing && !checking && <Outcome standing={standing} />}
      {standing?.inFlight && check.refusal && (
        <Text role="alert" size="caption" colour="error" centred>
          {format.refusal(check.refusal)}
        </Text>
      )}
      {standing && (standing.inFlight || checking) ? (
        <Button
          needsConnection
          label={checking ? t('payments.pay.checking') : t('payments.checkAgain')}
          busy={checking}
          onPress={() => check.run(standing.id)}
        />
      ) : (
        <ActionButton
          action={pay}
          icon="lock-outline"
          label={standing?.failure ? t('common.retry') : t('payments.pay.button', { amount })}
          disabledBecause={obstacle && format.refusal({ code: obstacle })}
        />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <AmountDue engagement={engagement} due={due} />
      <Card>
        <Payee engagement={engagement} />
        <Fact icon="calendar-outline">{format.when(engagement.event)}</Fact>
      </Card>
      <Card>
        {due.kind === 'deposit' && <Fact icon="cash-refund">{t('payments.pay.refundable')}</Fact>}
        <Fact icon="shield-lock-outline">{t('payments.pay.secure')}</Fact>
      </Card>
      {PaymentSheet && sheet && <PaymentSheet {...sheet} />}
    </Screen>
  );
}

function AmountDue({ engagement: { price, depositAmount, currency }, due }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const deposit = format.money(depositAmount, currency);
  return (
    <Card>
      <Column centred gap="xs">
        <Text role="heading" aria-level={2} size="small" weight="medium" colour="quiet">
          {t(`payments.pay.due.${due.kind}`)}
        </Text>
        <Price amount={due.amount} currency={currency} centred />
      </Column>
      <Divider />
      <Figure label={t('payments.facts.price')} value={format.money(price, currency)} />
      {due.kind === 'deposit' ? (
        <>
          <Figure
            label={t('payments.pay.depositShare', { percent: DEPOSIT_PERCENT })}
            value={deposit}
          />
          <Figure
            label={t('payments.pay.balanceLater')}
            value={format.money(balanceOf(price), currency)}
          />
        </>
      ) : (
        <Figure label={t('payments.pay.depositPaid')} value={deposit} />
      )}
    </Card>
  );
}

function Outcome({ standing: { status, failure, inFlight } }: { standing: PaymentStanding }) {
  const { t } = useTranslation();
  const notCharged = t('payments.pay.notCharged');
  if (failure) {
    const text = `${t(`payments.failures.${failure}`)} ${notCharged}`;
    return <Notice tone="error" title={t('payments.pay.failed')} text={text} />;
  }
  if (inFlight)
    return (
      <Notice
        tone="warning"
        icon="clock-outline"
        title={t('payments.pay.unknown.title')}
        text={t('payments.pay.unknown.help')}
      />
    );
  return status === 'pending' && <Notice title={t('payments.pay.closed')} text={notCharged} />;
}

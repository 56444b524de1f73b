import { useTranslation } from 'react-i18next';
import { settledOn } from '../../../domain/ledger';
import type { Engagement } from '../../../domain/model/engagements';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Fact';
import { IconDisc } from '../../components/Icon';
import { Column, Divider } from '../../components/Layout';
import { Pennants } from '../../components/Pennants';
import { Price } from '../../components/Price';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useLive } from '../../hooks/useLive';
import { payableDeposits } from '../../services/api/payments';
import { Payee } from './Payee';

interface Props {
  engagement: Engagement;
  viewBooking: { label: string; onPress(): void };
  onPayNext(next: Engagement): void;
}

export function PaymentDone({ engagement, viewBooking, onPayNext }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { balancePaid, status, currency } = engagement;
  const nextStep = balancePaid ? 'nothing' : status === 'deposit_paid' ? 'confirm' : 'deliver';
  // Two, because a saved copy of the list may still hold this engagement.
  const next = useLive(payableDeposits(engagement).first(2)).data?.find(
    ({ id }) => id !== engagement.id,
  );

  const footer = (
    <>
      {next && <Button label={t('payments.pay.payNext')} onPress={() => onPayNext(next)} />}
      <Button {...viewBooking} kind={next ? 'plain' : 'filled'} />
    </>
  );

  return (
    <Screen footer={footer}>
      <Card>
        <Column centred aria-live="polite">
          <Pennants width={120} />
          <IconDisc name="check-bold" tone="success" size={64} />
          <Text role="heading" aria-level={2} size="lead" centred>
            {t(`payments.pay.done.${balancePaid ? 'balance' : 'deposit'}`)}
          </Text>
          <Price amount={settledOn(engagement)} currency={currency} centred />
          <Text size="small" colour="quiet" centred>
            {t(`payments.pay.next.${nextStep}`)}
          </Text>
        </Column>
        <Divider />
        <Payee engagement={engagement} />
      </Card>
      {next && (
        <Card title={t('payments.pay.nextDeposit')}>
          <Payee engagement={next} />
          <Figure
            label={t('payments.pay.due.deposit')}
            value={format.money(next.depositAmount, next.currency)}
          />
        </Card>
      )}
    </Screen>
  );
}

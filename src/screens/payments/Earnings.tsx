import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { Earnings as EarningTotals, Payment } from '../../../domain/model/payments';
import { ActionButton } from '../../components/ActionButton';
import { Blank } from '../../components/Blank';
import { Card, ListCard } from '../../components/Card';
import { Figure } from '../../components/Fact';
import { Column } from '../../components/Layout';
import { Caption } from '../../components/Menu';
import { PagedList } from '../../components/PagedList';
import { Price } from '../../components/Price';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useLive } from '../../hooks/useLive';
import { useMe } from '../../hooks/useMe';
import { usePaged } from '../../hooks/usePaged';
import { useTranslator } from '../../hooks/useTranslator';
import { chargesFor, earningsOf, exportEarnings } from '../../services/api/payments';
import { MoneyLine } from './MoneyLine';
import { Payouts } from './Payouts';
import { UnpaidBalances } from './UnpaidBalances';
import { useShareFile } from './useShareFile';

export function Earnings() {
  const t = useTranslator();
  const me = useMe();
  const earnings = useLive(earningsOf(me.id)).data;
  const charges = usePaged(chargesFor(me.id));
  const csv = useShareFile(t('payments.earnings.title'), () => exportEarnings({}));
  const hasCharges = Boolean(charges.data?.length);

  return (
    <Screen
      fixed
      footer={
        hasCharges && (
          <ActionButton
            action={csv}
            kind="outlined"
            icon="file-delimited-outline"
            label={t('payments.share.csv')}
          />
        )
      }
    >
      <PagedList
        list={charges}
        header={
          <>
            {earnings && <Totals totals={earnings.totals} />}
            <Payouts />
            <UnpaidBalances />
            {hasCharges && <Caption>{t('payments.list.title')}</Caption>}
          </>
        }
        renderRow={charge => <ChargeRow charge={charge} />}
        blank={
          <Blank
            icon="wallet-outline"
            title={t('payments.earnings.none.title')}
            help={t('payments.earnings.none.help')}
          />
        }
      />
    </Screen>
  );
}

function Totals({ totals }: EarningTotals) {
  const t = useTranslator();
  const format = useFormat();
  return Object.entries(totals)
    .sort()
    .map(([currency, { paid, refunded }]) => (
      <Card key={currency}>
        <Column gap="xs">
          <Text role="heading" aria-level={2} size="small" weight="medium" colour="quiet">
            {t('payments.earnings.earned', { currency })}
          </Text>
          <Price amount={paid - refunded} currency={currency} />
        </Column>
        {refunded > 0 && (
          <Column>
            <Figure label={t('payments.earnings.paid')} value={format.money(paid, currency)} />
            <Figure
              label={t('payments.figures.refunded')}
              value={format.money(refunded, currency)}
            />
          </Column>
        )}
      </Card>
    ));
}

const ChargeRow = memo(function ChargeRow({ charge }: { charge: Payment }) {
  const t = useTranslator();
  const format = useFormat();
  const navigation = useNavigation();
  const { engagementId, eventTitle, kind, status, chargedAt, createdAt } = charge;
  return (
    <ListCard
      title={eventTitle}
      subtitle={format.instant(chargedAt ?? createdAt, 'day')}
      onPress={() => navigation.navigate('EngagementDetail', { engagementId })}
    >
      <MoneyLine label={t(`payments.kinds.${kind}`)} money={charge} state={status} />
    </ListCard>
  );
});

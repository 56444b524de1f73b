import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ledgerOf, ledgersByCurrency } from '../../../domain/ledger';
import type { Engagement } from '../../../domain/model/engagements';
import { ActionButton } from '../../components/ActionButton';
import { Blank } from '../../components/Blank';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { Caption } from '../../components/Menu';
import { StatusPill } from '../../components/Pill';
import { Loaded, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useLive } from '../../hooks/useLive';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/params';
import { eventById } from '../../services/api/events';
import { bookingsBilledTo, exportEventPayments } from '../../services/api/payments';
import { BudgetCard } from './BudgetCard';
import { LedgerFigures } from './LedgerFigures';
import { useShareFile } from './useShareFile';
import { useWholeList } from './useWholeList';

export function EventMoney({ route, navigation }: ScreenProps<'EventMoney'>) {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const now = useNow();
  const liveEvent = useLive(eventById(eventId));
  const liveBookings = useWholeList(bookingsBilledTo({ ownerId: useMe().id, eventId }));
  const csv = useShareFile(t('payments.list.title'), () => exportEventPayments({ eventId }));
  const footer = liveBookings.data?.some(({ paidAmount }) => paidAmount > 0) && (
    <ActionButton
      action={csv}
      kind="outlined"
      icon="file-delimited-outline"
      label={t('payments.share.csv')}
    />
  );

  return (
    <Loaded live={liveEvent}>
      {({ title, budget, currency }) => (
        <Loaded live={liveBookings}>
          {bookings => {
            const ledgers = ledgersByCurrency(bookings, currency, now);
            return (
              <Screen footer={footer}>
                <Text role="heading" aria-level={2} size="title">
                  {title}
                </Text>
                {budget !== null && (
                  <BudgetCard budget={{ amount: budget, currency }} ledgers={ledgers} />
                )}
                {ledgers.map(ledger => (
                  <Card
                    key={ledger.currency}
                    title={t('payments.event.totals', { currency: ledger.currency })}
                  >
                    <LedgerFigures
                      ledger={ledger}
                      evenAtZero={['committed', 'paid', 'refunded', 'dueNow']}
                    />
                  </Card>
                ))}
                {bookings.length > 0 ? (
                  <Caption>{t('payments.event.bookings')}</Caption>
                ) : (
                  <Blank
                    icon="wallet-outline"
                    title={t('payments.event.none.title')}
                    help={t('payments.event.none.help')}
                    action={{
                      label: t('payments.event.none.action'),
                      onPress: () => navigation.popTo('EventDetail', { eventId }),
                    }}
                  />
                )}
                {[...bookings]
                  .sort((a, b) => b.createdAt - a.createdAt)
                  .map(engagement => (
                    <BookingMoney key={engagement.id} engagement={engagement} now={now} />
                  ))}
              </Screen>
            );
          }}
        </Loaded>
      )}
    </Loaded>
  );
}

function BookingMoney({ engagement, now }: { engagement: Engagement; now: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const ledger = ledgerOf(engagement, now);
  const subject = { engagementId: engagement.id };
  return (
    <ListCard
      title={format.name(engagement.provider)}
      subtitle={t(`common.categories.${engagement.category}`)}
      trailing={<StatusPill status={engagement.status} />}
      onPress={() => navigation.navigate('EngagementDetail', subject)}
    >
      <LedgerFigures ledger={ledger} evenAtZero={['paid']} />
      {ledger.dueNow > 0 && (
        <Button
          kind="outlined"
          label={t('payments.pay.button', { amount: format.money(ledger.dueNow, ledger.currency) })}
          onPress={() => navigation.navigate('Payment', subject)}
          needsConnection
        />
      )}
    </ListCard>
  );
}

import { useTranslation } from 'react-i18next';
import { dueOn } from '../../../domain/ledger';
import { Blank } from '../../components/Blank';
import { Loaded, Screen } from '../../components/Screen';
import { useLive } from '../../hooks/useLive';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/params';
import { engagementById } from '../../services/api/engagements';
import { Checkout } from './Checkout';
import { PaymentDone } from './PaymentDone';

export function Payment({ route, navigation }: ScreenProps<'Payment'>) {
  const { t } = useTranslation();
  const { engagementId } = route.params;
  const me = useMe();
  const now = useNow();
  const live = useLive(engagementById(engagementId));
  const viewBooking = {
    label: t('payments.pay.viewBooking'),
    onPress: () => navigation.popTo('EngagementDetail', { engagementId }),
  };

  return (
    <Loaded live={live.data?.providerId === me.id ? { ...live, data: null } : live}>
      {engagement => {
        const due = dueOn(engagement, now);
        if (due)
          return <Checkout key={engagement.id + due.kind} engagement={engagement} due={due} />;
        if (engagement.status !== 'cancelled')
          return (
            <PaymentDone
              engagement={engagement}
              viewBooking={viewBooking}
              onPayNext={next => navigation.replace('Payment', { engagementId: next.id })}
            />
          );
        return (
          <Screen>
            <Blank
              icon="calendar-remove-outline"
              title={t('payments.pay.cancelled.title')}
              help={t('payments.pay.cancelled.help')}
              action={viewBooking}
            />
          </Screen>
        );
      }}
    </Loaded>
  );
}

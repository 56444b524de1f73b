import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { balanceOf } from '../../../domain/money';
import { hasOpenProblem } from '../../../domain/workflow';
import { ListCard } from '../../components/Card';
import { Caption } from '../../components/Menu';
import { ShowMore } from '../../components/ShowMore';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useMe';
import { usePaged } from '../../hooks/usePaged';
import { unpaidBalances } from '../../services/api/payments';
import { MoneyLine } from './MoneyLine';

const AT_FIRST = 5;

/** Delivered work that the organizer has yet to pay for. Nothing shows when there is none. */
export function UnpaidBalances() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const balances = usePaged(unpaidBalances(useMe().id), AT_FIRST);
  if (!balances.data?.length) return null;
  return (
    <>
      <Caption>{t('payments.earnings.unpaid')}</Caption>
      {balances.data.map(engagement => (
        <ListCard
          key={engagement.id}
          title={engagement.event.title}
          subtitle={format.name(engagement.organizer)}
          onPress={() => navigation.navigate('EngagementDetail', { engagementId: engagement.id })}
        >
          <MoneyLine
            label={t('payments.kinds.balance')}
            money={{ amount: balanceOf(engagement.price), currency: engagement.currency }}
            state={hasOpenProblem(engagement) ? 'on_hold' : 'unpaid'}
          />
        </ListCard>
      ))}
      <ShowMore list={balances} label={t('payments.earnings.more')} />
    </>
  );
}

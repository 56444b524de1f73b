import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { Bid } from '../../../domain/model/bids';
import { ListCard } from '../../components/Card';
import { Fact, Figure, RowAddress } from '../../components/Fact';
import { StatusPill } from '../../components/Pill';
import { useFormat } from '../../hooks/useFormat';
import { useTranslator } from '../../hooks/useTranslator';
import { SeenFact } from './SeenFact';

export const BidRow = memo(function BidRow({ bid }: { bid: Bid }) {
  const t = useTranslator();
  const navigation = useNavigation();
  const format = useFormat();
  const { event, status, counterPrice, currency } = bid;
  return (
    <ListCard
      title={event.title}
      subtitle={`${t(`common.categories.${bid.category}`)} · ${format.name(bid.organizer)}`}
      trailing={<StatusPill status={status} />}
      onPress={() => navigation.navigate('RequestDetail', { needId: bid.needId })}
    >
      <Fact icon="calendar-outline">{format.when(event)}</Fact>
      <RowAddress address={event.place.formattedAddress} />
      {status === 'pending' && <SeenFact bid={bid} />}
      {status === 'pending' && bid.changed && (
        <Fact icon="calendar-alert" tone="warning">
          {t('requests.moved.title')}
        </Fact>
      )}
      {counterPrice !== null && (
        <Fact icon="swap-horizontal" tone="warning">
          {t('requests.counter.title', { price: format.money(counterPrice, currency) })}
        </Fact>
      )}
      <Figure strong label={t('requests.bid.title')} value={format.money(bid.price, currency)} />
    </ListCard>
  );
});

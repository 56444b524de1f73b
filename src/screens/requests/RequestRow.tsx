import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Text, View } from 'react-native';
import type { Clash } from '../../../domain/clashes';
import type { Match } from '../../../domain/model/bids';
import { ListCard } from '../../components/Card';
import { Chip } from '../../components/Chips';
import { Fact, RowAddress } from '../../components/Fact';
import { Pill, StatusPill } from '../../components/Pill';
import { useFormat } from '../../hooks/useFormat';
import { useTranslator } from '../../hooks/useTranslator';
import { usePalette } from '../../theme/scheme';
import { getTextStyle, SPREAD_ROW } from '../../theme/styles';
import { toggleDismissed } from './dismissal';
import { BudgetCap, ClashMark, useRequestWords } from './RequestFacts';

interface Props {
  request: Match;
  clash: Clash | null;
  /** Given when the provider has a template to bid with. */
  onQuickBid?(requestId: string): void;
}

export const RequestRow = memo(function RequestRow({ request, clash, onQuickBid }: Props) {
  const t = useTranslator();
  const navigation = useNavigation();
  const format = useFormat();
  const palette = usePalette();
  const { event, need, dismissed } = request;
  const { guests, distance } = useRequestWords(request);
  return (
    <ListCard
      title={event.title}
      subtitle={`${guests} · ${distance}`}
      trailing={<RequestPill request={request} />}
      onPress={() => navigation.navigate('RequestDetail', { needId: request.needId })}
    >
      {need.note ? (
        <Text numberOfLines={2} style={getTextStyle(palette.text, 'small')}>
          {need.note}
        </Text>
      ) : null}
      <Fact icon="calendar-outline">{format.when(event)}</Fact>
      <RowAddress address={event.place.formattedAddress} />
      {clash && <ClashMark clash={clash} />}
      <BudgetCap request={request} />
      {request.bidStatus !== 'pending' && (
        <View style={SPREAD_ROW}>
          <Chip
            icon={dismissed ? 'undo' : 'eye-off-outline'}
            label={dismissed ? t('requests.restore') : t('requests.dismiss')}
            onPress={() => toggleDismissed(request)}
          />
          {onQuickBid && !dismissed && (
            <Chip
              selected
              icon="lightning-bolt"
              label={t('requests.quick.title')}
              onPress={() => onQuickBid(request.id)}
            />
          )}
        </View>
      )}
    </ListCard>
  );
});

function RequestPill({ request: { seen, bidStatus, need } }: { request: Match }) {
  const t = useTranslator();
  if (bidStatus === null)
    return seen ? null : <Pill label={t('requests.pills.new')} tone="primary" />;
  if (bidStatus === 'pending') return <Pill label={t('requests.pills.sent')} tone="secondary" />;
  if (need.cancelledBidId) return <Pill label={t('requests.pills.reopened')} tone="primary" />;
  return <StatusPill status={bidStatus} />;
}

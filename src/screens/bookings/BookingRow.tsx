import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { dueOn } from '../../../domain/ledger';
import { otherSide, partyId, type Engagement, type Side } from '../../../domain/model/engagements';
import { hasOpenProblem, nextMove } from '../../../domain/workflow';
import { Avatar } from '../../components/Avatar';
import { ListCard } from '../../components/Card';
import { Fact, RowAddress } from '../../components/Fact';
import { StatusPill } from '../../components/Pill';
import { useFormat } from '../../hooks/useFormat';
import { useTranslator } from '../../hooks/useTranslator';
import { usePalette } from '../../theme/scheme';
import { getTextStyle, SPREAD_ROW } from '../../theme/styles';

export const BookingRow = memo(function BookingRow({
  engagement,
  side,
}: {
  engagement: Engagement;
  side: Side;
}) {
  const t = useTranslator();
  const navigation = useNavigation();
  const format = useFormat();
  const palette = usePalette();
  const { id, event, category, status, price, currency, waitingOn } = engagement;
  const other = engagement[otherSide(side)];
  const now = Date.now();
  const due = dueOn(engagement, now);
  const owed = waitingOn.includes(partyId(engagement, side)) && nextMove(engagement, side, now);
  return (
    <ListCard
      title={event.title}
      subtitle={`${format.name(other)} · ${t(`common.categories.${category}`)}`}
      leading={<Avatar person={other} />}
      onPress={() => navigation.navigate('EngagementDetail', { engagementId: id })}
    >
      <Fact icon="calendar-outline">{format.when(event)}</Fact>
      <RowAddress address={event.place.formattedAddress} />
      {engagement.reconfirmFrom && side === 'organizer' && (
        <Fact icon="calendar-sync-outline" tone="warning">
          {t('bookings.change.title.organizer')}
        </Fact>
      )}
      {hasOpenProblem(engagement) && (
        <Fact icon="alert-outline" tone="error">
          {t('bookings.row.problem')}
        </Fact>
      )}
      {due?.kind === 'balance' && (
        <Fact icon="cash-clock" tone="warning">
          {t('bookings.row.balanceDue', { amount: format.money(due.amount, currency) })}
        </Fact>
      )}
      {owed && (
        <Fact icon="arrow-right-circle-outline" tone="primary">
          {t('bookings.row.yourTurn', { move: t(`bookings.moves.${owed.move}`) })}
        </Fact>
      )}
      <View style={SPREAD_ROW}>
        <Text style={getTextStyle(palette.text, 'lead', 'bold')}>
          {format.money(price, currency)}
        </Text>
        <StatusPill status={status} />
      </View>
    </ListCard>
  );
});

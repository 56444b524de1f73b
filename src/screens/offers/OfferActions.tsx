import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { Bid } from '../../../domain/model/bids';
import type { PublishedNeed } from '../../../domain/model/events';
import { isOutdated } from '../../../domain/offers';
import { Button } from '../../components/Button';
import { useTranslator } from '../../hooks/useTranslator';
import { SPACE } from '../../theme/tokens';

export interface Answer {
  kind: 'accept' | 'counter' | 'decline';
  /** The offer as it showed when its button was tapped. */
  bid: Bid;
}

export interface OfferProps {
  bid: Bid;
  need: PublishedNeed;
  /** Whether the offer can still be answered. */
  open: boolean;
  onAnswer(answer: Answer): void;
}

export function AcceptButton({ bid, need, open, onAnswer }: OfferProps) {
  const t = useTranslator();
  const waiting = isOutdated(bid, need) ? t('offers.accept.waiting') : null;
  return (
    <Button
      compact
      needsConnection
      label={t('offers.accept.button')}
      disabledBecause={open ? waiting : t('offers.accept.closed')}
      onPress={() => onAnswer({ kind: 'accept', bid })}
    />
  );
}

export function OfferActions(offer: OfferProps) {
  const t = useTranslator();
  const navigation = useNavigation();
  const { bid, open, onAnswer } = offer;
  return (
    <View style={styles.rows}>
      {open && (
        <View style={styles.row}>
          <AcceptButton {...offer} />
        </View>
      )}
      <View style={styles.row}>
        {bid.status === 'accepted' && (
          <Button
            compact
            kind="outlined"
            label={t('offers.viewBooking')}
            onPress={() => navigation.navigate('EngagementDetail', { engagementId: bid.id })}
          />
        )}
        <Button
          compact
          kind="plain"
          label={t('offers.message')}
          onPress={() => navigation.navigate('Chat', { bidId: bid.id })}
        />
        {open && (
          <>
            <Button
              compact
              kind="plain"
              label={t('offers.counter.button')}
              onPress={() => onAnswer({ kind: 'counter', bid })}
            />
            <Button
              compact
              kind="plain"
              destructive
              label={t('offers.decline.button')}
              onPress={() => onAnswer({ kind: 'decline', bid })}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});

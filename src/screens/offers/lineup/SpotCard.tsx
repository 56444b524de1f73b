import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { Bid } from '../../../../domain/model/bids';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { MenuRow } from '../../../components/Menu';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useTranslator } from '../../../hooks/useTranslator';
import { NeedHeading } from '../NeedSummary';
import { PickRow } from './PickRow';
import type { Spot } from './spots';
import { obstacleTo, type Barred } from './useLineup';

const COLLAPSED_TASK_COUNT = 3;

/** A folded need shows its cheapest offers and the ticked one. */
export const shownOffers = ({ offers }: Spot, tickedId?: string, unfolded = false) =>
  offers.filter(({ id }, index) => unfolded || index < COLLAPSED_TASK_COUNT || id === tickedId);

interface Props {
  spot: Spot;
  tickedId?: string;
  unfolded?: boolean;
  barred: Barred;
  onToggle(bid: Bid): void;
  onFold(needId: string): void;
}

export const SpotCard = memo(function SpotCard({
  spot,
  tickedId,
  unfolded,
  barred,
  onToggle,
  onFold,
}: Props) {
  const t = useTranslator();
  const navigation = useNavigation();
  const format = useFormat();
  const { need, booking, offers } = spot;
  const shown = shownOffers(spot, tickedId, unfolded);
  return (
    <Card role="article">
      <NeedHeading need={need} />
      {booking && (
        <MenuRow
          icon="check-decagram"
          title={format.name(booking.provider)}
          subtitle={`${format.money(booking.price, booking.currency)} · ${t(`common.statuses.${booking.status}`)}`}
          onPress={() => navigation.navigate('EngagementDetail', { engagementId: booking.id })}
        />
      )}
      {!booking && offers.length === 0 && <Text colour="quiet">{t('offers.none.yet')}</Text>}
      {offers.length > 0 && (
        <Column gap="none">
          {shown.map(bid => (
            <PickRow
              key={bid.id}
              bid={bid}
              need={need}
              ticked={bid.id === tickedId}
              obstacle={obstacleTo(bid, need, barred)}
              onToggle={onToggle}
            />
          ))}
          <Row wrap gap="none">
            {(unfolded || shown.length < offers.length) && (
              <Button
                compact
                kind="plain"
                label={
                  unfolded ? t('lineup.showFewer') : t('lineup.showAll', { count: offers.length })
                }
                onPress={() => onFold(need.id)}
              />
            )}
            <Button
              compact
              kind="plain"
              label={t('lineup.details')}
              onPress={() => navigation.navigate('Offers', { needId: need.id })}
            />
          </Row>
        </Column>
      )}
    </Card>
  );
});

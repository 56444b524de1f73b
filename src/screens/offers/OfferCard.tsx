import { memo } from 'react';
import { isOutdated } from '../../../domain/offers';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Row } from '../../components/Layout';
import { PersonLink } from '../../components/PersonLink';
import { PhoneVerifiedMark } from '../../components/PhoneVerifiedMark';
import { Price } from '../../components/Price';
import { Rating } from '../../components/Rating';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useTranslator } from '../../hooks/useTranslator';
import { PriceHistory } from '../requests/PriceHistory';
import { Coverage } from './Coverage';
import { OfferActions, type OfferProps } from './OfferActions';
import { OfferMarks } from './OfferMarks';
import { Terms } from './Terms';
import { Tick } from './Tick';

interface Props extends OfferProps {
  compared: boolean;
  onCompare(bidId: string): void;
}

export const OfferCard = memo(function OfferCard({ compared, onCompare, ...offer }: Props) {
  const t = useTranslator();
  const format = useFormat();
  const { bid, need, open } = offer;
  return (
    <Card role="article">
      <PersonLink person={bid.provider}>
        <Rating of={bid.provider} />
        {bid.provider.phoneVerified && <PhoneVerifiedMark />}
      </PersonLink>
      <Row spread>
        <Price amount={bid.price} currency={bid.currency} />
        {open && need.bidCount > 1 && (
          <Tick ticked={compared} onPress={() => onCompare(bid.id)}>
            <Text size="small" weight="medium">
              {t('offers.compare.tick')}
            </Text>
          </Tick>
        )}
        <OfferMarks bid={bid} need={need} />
      </Row>
      {open && isOutdated(bid, need) && (
        <Fact icon="calendar-alert" tone="warning">
          {t('refusals.bid_outdated')}
        </Fact>
      )}
      {open && bid.counterPrice !== null && (
        <Fact icon="swap-horizontal" tone="primary">
          {t('offers.counter.waiting', { price: format.money(bid.counterPrice, bid.currency) })}
        </Fact>
      )}
      <Coverage bid={bid} />
      <Terms terms={bid.terms} />
      <PriceHistory bid={bid} />
      <OfferActions {...offer} />
    </Card>
  );
});

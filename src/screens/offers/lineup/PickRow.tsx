import { memo } from 'react';
import { View } from 'react-native';
import type { Bid } from '../../../../domain/model/bids';
import type { PublishedNeed } from '../../../../domain/model/events';
import { excessOf } from '../../../../domain/offers';
import type { RefusalCode } from '../../../../domain/refusals';
import { Column, Row } from '../../../components/Layout';
import { Rating } from '../../../components/Rating';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useTranslator } from '../../../hooks/useTranslator';
import { themedStyles } from '../../../theme/scheme';
import { SPACE } from '../../../theme/tokens';
import { Tick } from '../Tick';
import { hoursCovered } from '../wording';

interface Props {
  bid: Bid;
  need: PublishedNeed;
  ticked: boolean;
  obstacle: RefusalCode | undefined;
  onToggle(bid: Bid): void;
}

export const PickRow = memo(function PickRow({ bid, need, ticked, obstacle, onToggle }: Props) {
  const t = useTranslator();
  const format = useFormat();
  const hours = hoursCovered(bid, format);
  const excess = excessOf(bid, need);
  const cautions = [
    excess > 0 && t('offers.overCap', { amount: format.money(excess, bid.currency) }),
    !hours.whole && hours.sentence,
  ];
  const caution = obstacle
    ? format.refusal({ code: obstacle })
    : cautions.filter(Boolean).join(' · ');
  return (
    <View style={useStyles().row}>
      <Tick ticked={ticked && !obstacle} disabled={Boolean(obstacle)} onPress={() => onToggle(bid)}>
        <Column gap="none" fill>
          <Text weight="medium" numberOfLines={2}>
            {format.name(bid.provider)}
          </Text>
          <Row spread gap="xs">
            <Rating of={bid.provider} />
            <Text weight="bold">{format.money(bid.price, bid.currency)}</Text>
          </Row>
          {caution ? (
            <Text size="caption" colour="warning">
              {caution}
            </Text>
          ) : null}
        </Column>
      </Tick>
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  row: { paddingVertical: SPACE.s, borderTopWidth: 1, borderColor: palette.border },
}));

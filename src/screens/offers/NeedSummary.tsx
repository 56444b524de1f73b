import { View } from 'react-native';
import type { PublishedNeed } from '../../../domain/model/events';
import { Card, getTitleColumnStyle } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { IconDisc } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { StatusPill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useTranslator } from '../../hooks/useTranslator';
import { CATEGORY_ICONS } from '../../theme/symbols';

/** A need's category, cap, status and note. */
export function NeedHeading({ need }: { need: PublishedNeed }) {
  const t = useTranslator();
  const format = useFormat();
  const { category, budgetCap, event, note } = need;
  return (
    <Column>
      <Row gap="m" wrap>
        <IconDisc name={CATEGORY_ICONS[category]} />
        <View style={getTitleColumnStyle()}>
          <Text role="heading" aria-level={2} size="heading">
            {t(`common.categories.${category}`)}
          </Text>
          <Text size="small" colour="quiet">
            {budgetCap === null
              ? t('offers.noCap')
              : t('offers.cap', { cap: format.money(budgetCap, event.currency) })}
          </Text>
        </View>
        {need.status !== 'open' && <StatusPill status={need.status} />}
      </Row>
      {note ? (
        <Text size="small" numberOfLines={3}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

export function NeedSummary({ need }: { need: PublishedNeed }) {
  const format = useFormat();
  return (
    <Card>
      <NeedHeading need={need} />
      <Column gap="xs">
        <Fact icon="party-popper">{need.event.title}</Fact>
        <Fact icon="calendar-outline">{format.when(need.event)}</Fact>
      </Column>
    </Card>
  );
}

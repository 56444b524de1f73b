import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { pricesOf, totalIn } from '../../../../domain/lineup';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { PRESSED, SPACE, TOUCH_TARGET } from '../../../theme/tokens';
import { CostBreakdown, type CostProps } from './CostBreakdown';

/** The total and at most one warning. A press opens the breakdown in a sheet. */
export function CollapsedCost({ event, lineup }: CostProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isExpanded, setExpanded] = useState(false);
  const { budget, currency } = event;
  const items = [...lineup.booked, ...lineup.picks];
  const total = format.totals(pricesOf(items)) || format.money(0, currency);
  const isOverBudget = budget !== null && totalIn(currency, items) > budget;

  return (
    <>
      <Pressable
        role="button"
        aria-live="polite"
        onPress={() => setExpanded(true)}
        style={({ pressed }) => [styles.row, pressed && PRESSED]}
      >
        <Column gap="none" fill>
          <Text size="small" weight="bold" numberOfLines={2}>
            {t('lineup.collapsedTotal', { total })}
          </Text>
          {(lineup.setback || isOverBudget) && (
            <Text size="caption" colour="error">
              {t(lineup.setback ? 'lineup.nothingBooked' : 'lineup.budget.exceeded')}
            </Text>
          )}
        </Column>
        <Icon name="chevron-up" size={24} colour="primary" />
      </Pressable>
      {isExpanded && (
        <Sheet title={t('lineup.tally')} onClose={() => setExpanded(false)}>
          <CostBreakdown event={event} lineup={lineup} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, minHeight: TOUCH_TARGET },
});

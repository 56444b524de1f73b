import { useTranslation } from 'react-i18next';
import { totalIn } from '../../../../domain/lineup';
import type { Event } from '../../../../domain/model/events';
import { Column } from '../../../components/Layout';
import { Meter } from '../../../components/Meter';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { Totals } from './Totals';
import type { LineupState } from './useLineup';

export interface CostProps {
  event: Event;
  lineup: LineupState;
}

/** The lineup's total, deposits and budget use, and why the last booking attempt failed. */
export function CostBreakdown({
  event: { budget, currency },
  lineup: { picks, booked, setback },
}: CostProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Column role="group" aria-label={t('lineup.tally')} aria-live="polite">
        <Totals picks={picks} booked={booked} currency={currency} />
        {budget !== null && (
          <BudgetBar
            budget={budget}
            spent={totalIn(currency, [...booked, ...picks])}
            currency={currency}
          />
        )}
      </Column>
      {setback && (
        <Notice
          tone="error"
          title={t('lineup.nothingBooked')}
          text={`${format.name(setback.bid.provider)}: ${format.refusal(setback.refusal)}`}
        />
      )}
    </>
  );
}

function BudgetBar({
  budget,
  spent,
  currency,
}: {
  budget: number;
  spent: number;
  currency: string;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const over = spent > budget;
  const amounts = {
    amount: format.money(Math.abs(budget - spent), currency),
    budget: format.money(budget, currency),
  };
  return (
    <Column gap="xs">
      <Meter
        label={t('lineup.budget.used')}
        share={spent / budget}
        tone={over ? 'error' : 'secondary'}
      />
      <Text size="caption" colour={over ? 'error' : 'quiet'}>
        {t(over ? 'lineup.budget.over' : 'lineup.budget.left', amounts)}
      </Text>
    </Column>
  );
}

import { useTranslation } from 'react-i18next';
import { totalIn } from '../../../../domain/lineup';
import type { Event } from '../../../../domain/model/events';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { Meter } from '../../../components/Meter';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import type { Spot } from './spots';
import { Totals } from './Totals';
import type { LineupState } from './useLineup';

interface Props {
  event: Event;
  spots: Spot[];
  lineup: LineupState;
  onBook(): void;
}

/** The figures that follow the ticks, above the button that books them. */
export function Tally({
  event: { budget, currency },
  spots,
  lineup: { picks, booked, setback },
  onBook,
}: Props) {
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
      {spots.some(({ offers }) => offers.length > 0) && (
        <Button
          needsConnection
          label={t('lineup.book.button')}
          disabledBecause={picks.length === 0 ? t('lineup.book.tickFirst') : null}
          onPress={onBook}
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

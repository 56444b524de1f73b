import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useScaledHeight } from '../../../hooks/useScaledHeight';
import { CollapsedCost } from './CollapsedCost';
import { CostBreakdown, type CostProps } from './CostBreakdown';

/** The pinned breakdown and button take about a third of this window height. */
const MIN_HEIGHT_FOR_BREAKDOWN = 600;

interface Props extends CostProps {
  hasOffers: boolean;
  onBook(): void;
}

/** The cost of the ticked offers, above the button that books them. */
export function LineupFooter({ event, lineup, hasOffers, onBook }: Props) {
  const { t } = useTranslation();
  const Cost = useScaledHeight() >= MIN_HEIGHT_FOR_BREAKDOWN ? CostBreakdown : CollapsedCost;
  return (
    <>
      <Cost event={event} lineup={lineup} />
      {hasOffers && (
        <Button
          needsConnection
          label={t('lineup.book.button')}
          disabledBecause={lineup.picks.length === 0 ? t('lineup.book.tickFirst') : null}
          onPress={onBook}
        />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { LEDGER_FIGURES, type Ledger, type LedgerFigure } from '../../../domain/ledger';
import { Figure } from '../../components/Fact';
import { Column } from '../../components/Layout';
import { useFormat } from '../../hooks/useFormat';

export function LedgerFigures({
  ledger,
  evenAtZero,
}: {
  ledger: Ledger;
  evenAtZero: LedgerFigure[];
}) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column>
      {LEDGER_FIGURES.filter(figure => ledger[figure] > 0 || evenAtZero.includes(figure)).map(
        figure => (
          <Figure
            key={figure}
            label={t(`payments.figures.${figure}`)}
            value={format.money(ledger[figure], ledger.currency)}
            colour={figure === 'dueNow' && ledger.dueNow > 0 ? 'warning' : 'text'}
          />
        ),
      )}
    </Column>
  );
}

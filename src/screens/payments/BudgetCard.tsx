import { useTranslation } from 'react-i18next';
import type { Ledger } from '../../../domain/ledger';
import type { Money } from '../../../domain/money';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Fact';
import { Meter } from '../../components/Meter';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

export function BudgetCard({ budget, ledgers }: { budget: Money; ledgers: Ledger[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency } = budget;
  const committed = ledgers.find(ledger => ledger.currency === currency)?.committed ?? 0;
  const over = committed > budget.amount;
  const amount = format.money(Math.abs(budget.amount - committed), currency);
  return (
    <Card>
      <Figure
        strong
        label={t('payments.figures.budget')}
        value={format.money(budget.amount, currency)}
      />
      <Meter
        share={committed && committed / budget.amount}
        label={t('payments.figures.committed')}
        tone={over ? 'error' : 'primary'}
      />
      <Text size="small" weight="medium" colour={over ? 'error' : 'text'}>
        {over ? t('payments.event.over', { amount }) : t('payments.event.left', { amount })}
      </Text>
      {ledgers.some(ledger => ledger.currency !== currency && ledger.committed > 0) && (
        <Text size="small" colour="quiet">
          {t('payments.event.otherCurrencies')}
        </Text>
      )}
    </Card>
  );
}

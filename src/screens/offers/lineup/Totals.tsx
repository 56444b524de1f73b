import { useTranslation } from 'react-i18next';
import { depositsOf, pricesOf } from '../../../../domain/lineup';
import type { Bid } from '../../../../domain/model/bids';
import type { Engagement } from '../../../../domain/model/engagements';
import type { Money } from '../../../../domain/money';
import { Figure } from '../../../components/Fact';
import { Column } from '../../../components/Layout';
import { useFormat } from '../../../hooks/useFormat';

interface Props {
  picks: Bid[];
  booked?: Engagement[];
  /** The currency of a total of nothing. */
  currency: string;
}

/** What a lineup costs and what its new deposits come to, each currency by itself. */
export function Totals({ picks, booked = [], currency }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const formatTotals = (totals: Money[]) => format.totals(totals) || format.money(0, currency);
  return (
    <Column gap="none">
      <Figure
        strong
        label={t(booked.length > 0 ? 'lineup.totalWithBooked' : 'lineup.total')}
        value={formatTotals(pricesOf([...booked, ...picks]))}
      />
      <Figure label={t('lineup.deposits')} value={formatTotals(depositsOf(picks))} />
    </Column>
  );
}

import { useTranslation } from 'react-i18next';
import type { Bid } from '../../../../domain/model/bids';
import { Dialog } from '../../../components/Dialog';
import { Figure } from '../../../components/Fact';
import { Column, Divider } from '../../../components/Layout';
import { useFormat } from '../../../hooks/useFormat';
import { refusalOf } from '../../../services/api/failures';
import { useAccept } from '../useAccept';
import { Totals } from './Totals';
import type { LineupState } from './useLineup';

interface Props {
  /** The ticked offers as they stood when the dialog opened. */
  offers: Bid[];
  currency: string;
  lineup: LineupState;
  onClose(): void;
}

/** Books a lineup. When one offer stops it, the dialog gives way so that another can be ticked. */
export function BookDialog({ offers, currency, lineup, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const accept = useAccept();
  const count = offers.length;

  async function book() {
    try {
      await accept(offers);
      lineup.clearSetback();
    } catch (error) {
      const refusal = refusalOf(error);
      const cause = offers.find(({ id }) => id === refusal.values?.bidId);
      if (!cause) throw error;
      lineup.noteRefusal(cause, refusal);
    }
  }

  return (
    <Dialog
      icon="handshake-outline"
      title={t('lineup.book.title', { count })}
      consequence={t(count > 1 ? 'lineup.book.consequence' : 'offers.accept.consequence')}
      confirmLabel={t('offers.accept.confirm')}
      onConfirm={book}
      onClose={onClose}
    >
      <Column>
        {offers.map(({ id, provider, price, currency }) => (
          <Figure key={id} label={format.name(provider)} value={format.money(price, currency)} />
        ))}
        <Divider />
        <Totals picks={offers} currency={currency} />
      </Column>
    </Dialog>
  );
}

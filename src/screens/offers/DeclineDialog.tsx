import { useTranslation } from 'react-i18next';
import type { Bid } from '../../../domain/model/bids';
import { Dialog } from '../../components/Dialog';
import { useFormat } from '../../hooks/useFormat';
import { declineBid } from '../../services/api/offers';
import { showToast } from '../../store/toast';
import { useLatest } from './useLatest';

export function DeclineDialog({ bid, onClose }: { bid: Bid; onClose(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, provider, price, currency } = useLatest(bid);

  async function decline() {
    await declineBid({ bidId: id });
    showToast(t('offers.decline.done'));
  }

  return (
    <Dialog
      destructive
      icon="close-circle-outline"
      title={t('offers.decline.title')}
      consequence={t('offers.decline.consequence', {
        name: format.name(provider),
        price: format.money(price, currency),
      })}
      confirmLabel={t('offers.decline.confirm')}
      onConfirm={decline}
      onClose={onClose}
    />
  );
}

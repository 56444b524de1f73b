import { useTranslation } from 'react-i18next';
import type { Bid } from '../../../domain/model/bids';
import { balanceOf, DEPOSIT_PERCENT, depositOf } from '../../../domain/money';
import { Dialog } from '../../components/Dialog';
import { Figure } from '../../components/Fact';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { Coverage } from './Coverage';
import { Terms } from './Terms';
import { useAccept } from './useAccept';
import { useLatest } from './useLatest';
import { hoursCovered } from './wording';

/** Accepts an offer as it was seen. If it changes meanwhile, no tap here can accept the new terms. */
export function AcceptDialog({ bid, onClose }: { bid: Bid; onClose(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const accept = useAccept();
  const latest = useLatest(bid);
  const name = format.name(bid.provider);
  const money = (amount: number) => format.money(amount, bid.currency);
  const hours = hoursCovered(bid, format);

  if (latest.revision > bid.revision) {
    return (
      <Dialog
        icon="file-edit-outline"
        title={t('offers.revised.title')}
        consequence={t('offers.revised.consequence', { name })}
        confirmLabel={t('offers.revised.review')}
        isInformational
        worksOffline
        onConfirm={onClose}
        onClose={onClose}
      >
        <Column>
          <Figure label={t('offers.revised.before')} value={money(bid.price)} />
          <Figure
            strong
            label={t('offers.revised.now')}
            value={format.money(latest.price, latest.currency)}
          />
          <Coverage bid={latest} />
          <Terms terms={latest.terms} />
        </Column>
      </Dialog>
    );
  }
  return (
    <Dialog
      icon="handshake-outline"
      title={t('offers.accept.title', { name })}
      consequence={t('offers.accept.consequence')}
      confirmLabel={t('offers.accept.confirm')}
      onConfirm={() => accept([bid])}
      onClose={onClose}
    >
      <Column>
        <Figure label={t('offers.price')} value={money(bid.price)} />
        <Figure label={t('offers.accept.balance')} value={money(balanceOf(bid.price))} />
        <Figure
          strong
          label={t('offers.accept.deposit', { percent: DEPOSIT_PERCENT })}
          value={money(depositOf(bid.price))}
        />
      </Column>
      {!hours.whole && <Notice tone="warning" text={hours.sentence} />}
    </Dialog>
  );
}

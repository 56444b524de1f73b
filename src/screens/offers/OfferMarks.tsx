import type { Bid } from '../../../domain/model/bids';
import type { PublishedNeed } from '../../../domain/model/events';
import { excessOf, isOutdated } from '../../../domain/offers';
import { Pill, StatusPill } from '../../components/Pill';
import { useFormat } from '../../hooks/useFormat';
import { useTranslator } from '../../hooks/useTranslator';

/** How an offer ended, or what to beware of while it is pending. Put it in a row that wraps. */
export function OfferMarks({ bid, need }: { bid: Bid; need: PublishedNeed }) {
  const t = useTranslator();
  const format = useFormat();
  if (bid.status !== 'pending') {
    const undone = bid.status === 'accepted' && bid.id !== need.acceptedBidId;
    return <StatusPill status={undone ? 'cancelled' : bid.status} />;
  }
  const excess = excessOf(bid, need);
  return (
    <>
      {excess > 0 && (
        <Pill
          tone="warning"
          label={t('offers.overCap', { amount: format.money(excess, bid.currency) })}
        />
      )}
      {isOutdated(bid, need) && <Pill tone="warning" label={t('offers.changed')} />}
    </>
  );
}

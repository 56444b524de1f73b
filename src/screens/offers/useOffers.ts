import { useTranslation } from 'react-i18next';
import type { Bid } from '../../../domain/model/bids';
import type { PublishedNeed } from '../../../domain/model/events';
import { useLive } from '../../hooks/useLive';
import { usePaged, type Paged } from '../../hooks/usePaged';
import { bidById } from '../../services/api/bids';
import { offersOn, type OfferOrder } from '../../services/api/offers';

/** The later lists start short, because they may lie a long scroll away. */
const GLIMPSE = 5;

interface OfferRow {
  id: string;
  bid: Bid;
  /** Set on the first row of a group. */
  caption: string | null;
}

/** A need's offers as one list: the booked one, pending ones by currency, then past ones. */
export function useOffers(need: PublishedNeed, order: OfferOrder): Paged<OfferRow> {
  const { t } = useTranslation();
  const { local, foreign, past } = offersOn(need, order);
  const booked = useLive(need.acceptedBidId ? bidById(need.acceptedBidId) : null);
  const lists = [usePaged(local), usePaged(foreign, GLIMPSE), usePaged(past, GLIMPSE)];

  const unfinished = lists.find(list => !list.data || list.hasMore);
  const reached = unfinished ? lists.slice(0, lists.indexOf(unfinished) + 1) : lists;
  const found = [
    ...(booked.data ? [booked.data] : []),
    ...reached.flatMap(list => list.data ?? []),
  ];
  // An offer whose status has just changed can be in two lists at once.
  const bids = [...new Map(found.map(bid => [bid.id, bid])).values()];

  const groups = bids.map(({ id, status, currency }) => {
    if (id === need.acceptedBidId) return null;
    if (status !== 'pending') return t('offers.groups.past');
    return currency === need.event.currency ? null : t('offers.groups.currency', { currency });
  });
  const rows = bids.map((bid, index) => ({
    id: bid.id,
    bid,
    caption: groups[index] === groups[index - 1] ? null : (groups[index] ?? null),
  }));

  return {
    data: rows.length === 0 && unfinished ? undefined : rows,
    fresh: lists.every(list => list.fresh),
    refusal: lists.find(list => list.refusal)?.refusal ?? null,
    retry: () => [booked, ...lists].forEach(list => list.retry()),
    hasMore: rows.length > 0 && unfinished !== undefined,
    loadMore: () => unfinished?.loadMore(),
  };
}

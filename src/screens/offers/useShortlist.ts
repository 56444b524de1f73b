import { t } from 'i18next';
import { useCallback, useState } from 'react';
import type { Bid } from '../../../domain/model/bids';

const COLUMNS = { least: 2, most: 3 };

/** The offers ticked for a side-by-side view. One that has ended drops out. */
export function useShortlist(shown: Bid[]) {
  const [ticked, setTicked] = useState<string[]>([]);
  const toggle = useCallback(
    (bidId: string) =>
      setTicked(ids => (ids.includes(bidId) ? ids.filter(id => id !== bidId) : [...ids, bidId])),
    [],
  );
  const bidIds = ticked.filter(id => !shown.some(bid => bid.id === id && bid.status !== 'pending'));
  const fits = bidIds.length >= COLUMNS.least && bidIds.length <= COLUMNS.most;
  return {
    bidIds,
    toggle,
    clear: () => setTicked([]),
    fault: fits ? null : t('offers.compare.range', COLUMNS),
  };
}

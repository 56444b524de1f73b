import type { Bid } from '../../../../domain/model/bids';
import { combineLive } from '../../../hooks/combineLive';
import { useLive } from '../../../hooks/useLive';
import { bidById } from '../../../services/api/bids';
import { useNeed } from '../useNeed';

const useBid = (bidId: string | undefined) => useLive(bidId ? bidById(bidId) : null);

/** A need with up to three of its offers, each of them live. */
export function useCompared(needId: string, bidIds: string[]) {
  const need = useNeed(needId);
  const offers = [useBid(bidIds[0]), useBid(bidIds[1]), useBid(bidIds[2])];
  return combineLive(need, combineLive<Bid[]>(...offers.slice(0, bidIds.length)));
}

import type { Bid } from '../../../domain/model/bids';
import { useLive } from '../../hooks/useLive';
import { bidById } from '../../services/api/bids';

/** An offer as it stands now, wherever a new price has moved it in the list. */
export function useLatest(seen: Bid): Bid {
  const { data, fresh } = useLive(bidById(seen.id));
  return fresh && data ? data : seen;
}

import type { Bid } from '../../../domain/model/bids';
import { useLive } from '../../hooks/useLive';
import { engagementById } from '../../services/api/engagements';

/** The status of `bid`, or of its engagement once it is accepted. */
export function useBidStatus(bid: Bid) {
  const engagement = useLive(bid.status === 'accepted' ? engagementById(bid.id) : null).data;
  return (engagement ?? bid).status;
}

import { useState } from 'react';
import type { Bid } from '../../../domain/model/bids';
import type { Engagement } from '../../../domain/model/engagements';
import { listCancelledEngagements } from '../../services/api/engagements';
import { useWholeList } from '../payments/useWholeList';

/**
 * The cancelled engagements of `bids`, by bid id. A bid stays `accepted` when its engagement is
 * cancelled. `bids` must be sorted newest first.
 */
export function useCancelledBookings(bids: Bid[] = []): Map<string, Engagement> {
  const oldestAccepted = bids.filter(({ status }) => status === 'accepted').at(-1);
  const { data } = useWholeList(
    oldestAccepted
      ? listCancelledEngagements(oldestAccepted.providerId, oldestAccepted.createdAt)
      : null,
  );
  // Another page of `bids` changes the query. The previous result stays while the new one loads.
  const [engagements, setEngagements] = useState(data ?? []);
  if (data && data !== engagements) setEngagements(data);
  return new Map(engagements.map(engagement => [engagement.bidId, engagement]));
}

import { useEffect } from 'react';
import type { Bid, Match } from '../../../domain/model/bids';
import { useLive, type Live } from '../../hooks/useLive';
import { useMe } from '../../hooks/useMe';
import { bidById } from '../../services/api/bids';
import { requestFor } from '../../services/api/matches';
import { postMark } from '../../store/outbox';

export interface OpenedRequest {
  request: Match;
  /** The provider's latest bid on it. */
  bid: Bid | null;
}

/** A request together with its bid. Opening it marks it as seen. */
export function useRequest(needId: string): Live<OpenedRequest | null> {
  const match = useLive(requestFor(useMe().id, needId));
  const request = match.data;
  const bid = useLive(request?.bidId ? bidById(request.bidId) : null);

  const unseenId = request && !request.seen ? request.id : null;
  useEffect(() => {
    if (unseenId) void postMark({ collection: 'matches', id: unseenId, fields: { seen: true } });
  }, [unseenId]);

  if (!request?.bidId) return { ...match, data: request && { request, bid: null } };
  return { ...bid, data: bid.data && { request, bid: bid.data } };
}

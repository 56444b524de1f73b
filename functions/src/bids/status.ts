import { matchId, type Bid, type BidStatus } from '../../../domain/model/bids';
import type { Commit } from '../core/commit';

export function copyStatusToMatch(commit: Commit, { needId, providerId, status }: Bid): void {
  commit.update(commit.db.doc('matches', matchId(needId, providerId)), { bidStatus: status });
}

/** Ends a pending bid. The caller lowers the need's count and tells the other side. */
export function endBid(commit: Commit, bid: Bid, status: Exclude<BidStatus, 'pending'>): void {
  commit.update(commit.db.doc('bids', bid.id), { status, counterPrice: null });
  copyStatusToMatch(commit, { ...bid, status });
}

import type { BidStatus } from '../../../domain/model/bids';
import { caller } from './call';
import { documentIn, listIn, type Filter } from './sources';

export const bidById = (bidId: string) => documentIn('bids', bidId);

export function bidsBy(providerId: string, status: BidStatus | 'all') {
  const filters: Filter[] = [['providerId', '==', providerId]];
  if (status !== 'all') filters.push(['status', '==', status]);
  return listIn('bids', filters, ['createdAt', 'desc']);
}

export const submitBid = caller('submitBid');
export const reviseBid = caller('reviseBid');
export const keepBid = caller('keepBid');
export const withdrawBid = caller('withdrawBid');

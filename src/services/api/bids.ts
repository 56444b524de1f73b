import { documentIn } from './sources';

export const bidById = (bidId: string) => documentIn('bids', bidId);

import type { Area } from '../core/handlers';
import { submitBid } from './submitBid';

export const bids = {
  actions: { submitBid },
  jobs: {},
} satisfies Area;

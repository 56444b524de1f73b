import type { Area } from '../core/handlers';
import { acceptBids } from './acceptBids';
import { declineBid, proposePrice } from './answers';
import { markBidsSeen } from './markBidsSeen';

export const offers = {
  actions: { acceptBids, declineBid, markBidsSeen, proposePrice },
  jobs: {},
} satisfies Area;

import type { Area } from '../core/handlers';
import { acceptBids } from './acceptBids';

export const offers = {
  actions: { acceptBids },
  jobs: {},
} satisfies Area;

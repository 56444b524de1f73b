import type { Area } from '../core/handlers';
import { setInterest } from './setInterest';
import { syncInterests } from './syncInterests';

export const listings = {
  actions: { setInterest },
  jobs: { syncInterests },
} satisfies Area;

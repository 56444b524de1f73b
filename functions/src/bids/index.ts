import type { Area } from '../core/handlers';
import { setCapacity, setDaysBlocked, setPaused } from './availability';
import { restateBid } from './restateBid';
import { submitBid } from './submitBid';
import { deleteTemplate, saveTemplate } from './templates';
import { withdrawBid } from './withdrawBid';

export const bids = {
  actions: {
    submitBid,
    reviseBid: restateBid,
    keepBid: restateBid,
    withdrawBid,
    setPaused,
    setCapacity,
    setDaysBlocked,
    saveTemplate,
    deleteTemplate,
  },
  jobs: {},
} satisfies Area;

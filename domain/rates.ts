import { DAY, HOUR, MINUTE } from './time';

/** How often one account may do a costly thing: `limit` times in each `window`. */
export const RATES = {
  newDraft: { limit: 100, window: HOUR },
  publish: { limit: 30, window: HOUR },
  edit: { limit: 60, window: HOUR },
  bid: { limit: 200, window: HOUR },
  pay: { limit: 60, window: HOUR },
  largeExport: { limit: 20, window: HOUR },
  message: { limit: 60, window: MINUTE },
  upload: { limit: 200, window: HOUR },
  code: { limit: 5, window: HOUR },
  serviceArea: { limit: 20, window: DAY },
  block: { limit: 100, window: HOUR },
  report: { limit: 30, window: DAY },
};
export type RateName = keyof typeof RATES;

import type { Area } from '../core/handlers';
import { mailCancellation } from './mailCancellation';
import { mailReceipt } from './mailReceipt';

export const mail = {
  actions: {},
  jobs: { mailCancellation, mailReceipt },
} satisfies Area;

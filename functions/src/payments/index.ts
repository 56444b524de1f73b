import type { Area } from '../core/handlers';
import { confirmPayment, createIntent } from './charges';

export const payments = {
  actions: { confirmPayment, createIntent },
  jobs: {},
} satisfies Area;

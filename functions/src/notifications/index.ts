import type { Area } from '../core/handlers';
import { markAllRead } from './markAllRead';

export const notifications = {
  actions: { markAllRead },
  jobs: {},
} satisfies Area;

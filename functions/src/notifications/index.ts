import type { Area } from '../core/handlers';

export const notifications = {
  actions: {},
  jobs: {},
} satisfies Area;

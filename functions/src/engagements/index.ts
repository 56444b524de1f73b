import type { Area } from '../core/handlers';

export const engagements = {
  actions: {},
  jobs: {},
} satisfies Area;

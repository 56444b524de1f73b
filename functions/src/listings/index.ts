import type { Area } from '../core/handlers';

export const listings = {
  actions: {},
  jobs: {},
} satisfies Area;

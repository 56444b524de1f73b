import type { Area } from '../core/handlers';

export const places = {
  actions: {},
  jobs: {},
} satisfies Area;

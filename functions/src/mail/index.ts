import type { Area } from '../core/handlers';

export const mail = {
  actions: {},
  jobs: {},
} satisfies Area;

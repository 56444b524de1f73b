import type { Area } from '../core/handlers';

export const chat = {
  actions: {},
  jobs: {},
} satisfies Area;

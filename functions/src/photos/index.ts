import type { Area } from '../core/handlers';

export const photos = {
  actions: {},
  jobs: {},
} satisfies Area;

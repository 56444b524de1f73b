import type { Area } from '../core/handlers';

export const assistant = {
  actions: {},
  jobs: {},
} satisfies Area;

import type { Area } from '../core/handlers';
import { matchProvider } from './matchProvider';
import { syncNeed } from './syncNeed';

export const matching = {
  actions: {},
  jobs: { matchProvider, syncNeed },
} satisfies Area;

import type { Area } from '../core/handlers';
import { retitleThreads } from './retitleThreads';
import { sendMessage } from './sendMessage';

export const chat = {
  actions: { sendMessage },
  jobs: { retitleThreads },
} satisfies Area;

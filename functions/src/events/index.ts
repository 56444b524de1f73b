import type { Area } from '../core/handlers';
import { publishEvent, saveDraft } from './drafts';

export const events = {
  actions: { publishEvent, saveDraft },
  jobs: {},
} satisfies Area;

import type { Area } from '../core/handlers';
import { deleteDraft, publishEvent, saveDraft } from './drafts';
import { closeNeed, editEvent } from './editing';
import { cancelEvent, completeEvent, tickEvent } from './ending';

export const events = {
  actions: {
    cancelEvent,
    closeNeed,
    completeEvent,
    deleteDraft,
    editEvent,
    publishEvent,
    saveDraft,
  },
  jobs: { tickEvent },
} satisfies Area;

import * as v from 'valibot';
import { id, listOf, oneOf, text } from '../fields';
import type { AssistantReply } from '../model/assistant';
import { LANGUAGES } from '../model/people';
import { ROLES } from '../roles';
import { action, returns } from './define';
import { EVENT_LIMITS, eventFields, needFields } from './events';

export const ASSISTANT_MESSAGE_MAX = 1000;

const draftedNeed = v.strictObject({
  serviceId: v.nullable(id),
  category: needFields.category,
  note: needFields.note,
  budgetCap: needFields.budgetCap,
});

const needsDraft = v.strictObject({
  title: text(0, EVENT_LIMITS.title),
  guestCount: v.nullable(eventFields.guestCount),
  budget: eventFields.budget,
  currency: eventFields.currency,
  needs: listOf(draftedNeed, EVENT_LIMITS.needs),
});

export const assistantActions = {
  askAssistant: action({
    roles: ROLES,
    endpoint: 'assistant',
    input: v.strictObject({
      message: text(1, ASSISTANT_MESSAGE_MAX),
      language: oneOf(LANGUAGES),
      /** The latest list in the chat, which a message such as "no DJ" revises. */
      draft: v.nullable(needsDraft),
    }),
    result: returns<AssistantReply>(),
  }),
};

import type { EventPlan } from '../../../domain/actions/events';
import type { NeedsDraft } from '../../../domain/model/assistant';

/** The needs of `draft` for an event in `eventCurrency`. Caps in another currency are dropped. */
export const createNeedsPrefill = (
  draft: NeedsDraft,
  eventCurrency: string,
): Partial<EventPlan> => ({
  needs: draft.needs.map(({ category, note, budgetCap }, index) => ({
    key: String(index),
    category,
    note,
    budgetCap: draft.currency === eventCurrency ? budgetCap : null,
  })),
});

/** All of `draft`, for a new event. */
export function createEventPrefill(draft: NeedsDraft): Partial<EventPlan> {
  const { title, guestCount, budget, currency } = draft;
  return {
    title,
    guestCount: guestCount ?? undefined,
    budget,
    currency,
    ...createNeedsPrefill(draft, currency),
  };
}

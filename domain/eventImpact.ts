import type { EventPlan } from './actions/events';
import { isUndelivered } from './eventEnding';
import { movesEvent } from './eventPlan';
import { needKeyOf, type EventRecords, type Need } from './model/events';

/** One way in which a change to an event reaches providers, and how many of them. */
export interface Impact {
  effect: 'flagged' | 'reconfirms' | 'toldOfGuests' | 'expires';
  count: number;
}

export const pendingBidsOn = (needs: Need[]) =>
  needs.reduce((sum, { status, bidCount }) => sum + (status === 'open' ? bidCount : 0), 0);

const felt = (impacts: Impact[]) => impacts.filter(({ count }) => count > 0);

export const impactOfMove = ({ needs, engagements }: EventRecords) =>
  felt([
    { effect: 'flagged', count: pendingBidsOn(needs) },
    { effect: 'reconfirms', count: engagements.filter(isUndelivered).length },
  ]);

export function impactOfEdit(records: EventRecords, plan: EventPlan, removedKeys: string[]) {
  const { event, needs } = records;
  const removed = needs.filter(need => removedKeys.includes(needKeyOf(need)));
  const kept = needs.filter(need => !removed.includes(need));
  const impacts: Impact[] = [];
  if (movesEvent(plan, event)) impacts.push(...impactOfMove({ ...records, needs: kept }));
  else if (plan.guestCount !== event.guestCount)
    impacts.push({ effect: 'toldOfGuests', count: pendingBidsOn(kept) });
  return felt([...impacts, { effect: 'expires', count: pendingBidsOn(removed) }]);
}

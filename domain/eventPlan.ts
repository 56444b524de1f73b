import type { EventPlan } from './actions/events';
import type { Refusal } from './refusals';

/** What stops a plan from being saved or published, beyond the rules of each field. */
export function faultsInPlan(
  plan: EventPlan,
  purpose: 'draft' | 'publish',
  now: number,
): Refusal[] {
  const faults: Refusal[] = [];
  if (plan.startAt <= now) faults.push({ code: 'start_in_past', field: 'startAt' });
  if (plan.endAt <= plan.startAt) faults.push({ code: 'end_before_start', field: 'endAt' });
  if (new Set(plan.needs.map(({ key }) => key)).size < plan.needs.length)
    faults.push({ code: 'invalid', field: 'needs' });
  if (purpose === 'draft') return faults;
  if (!plan.place) faults.push({ code: 'place_required', field: 'place' });
  if (plan.needs.length === 0) faults.push({ code: 'needs_required', field: 'needs' });
  return faults;
}

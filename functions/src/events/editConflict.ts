import { compact, isEqual } from 'es-toolkit';
import type { InputOf } from '../../../domain/actions';
import { getEditablePlan, normalizePlan } from '../../../domain/eventPlan';
import type { EventRecords } from '../../../domain/model/events';
import { Refused } from '../../../domain/refusals';

/** Refuses to delete, or to replace with `plan`, a version of `records` that the sender has not seen. */
export function requireNoEditConflict(
  records: EventRecords,
  { plan, basePlans }: Partial<InputOf<'saveDraft'>>,
): void {
  if (basePlans === undefined) return;
  const storedPlan = getEditablePlan(records);
  const seenPlans = compact([...(basePlans ?? []), plan]);
  if (!seenPlans.some(seenPlan => isEqual(normalizePlan(seenPlan), storedPlan)))
    throw new Refused('edit_conflict');
}

import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useState } from 'react';
import type { EventPlan } from '../../../../domain/actions/events';
import { getEditablePlan, planOf } from '../../../../domain/eventPlan';
import { needKeyOf, type EventRecords } from '../../../../domain/model/events';
import { useFormat } from '../../../hooks/useFormat';
import type { SchemaForm } from '../../../hooks/useSchemaForm';
import { newId } from '../../../services/api/call';
import { findNeed, mergeValues, type Conflicts, type Resolutions } from './mergeValues';
import { withPlan, type PlanValues } from './planForm';

/** Merges each change of the server's `records` into `form`, or reports the conflicts that prevent it. */
export function useRemoteChanges(form: SchemaForm<PlanValues, EventPlan>, records?: EventRecords) {
  const { locale } = useFormat();
  const [conflicts, setConflicts] = useState<Conflicts>();

  function mergeRecords(resolutions?: Resolutions) {
    if (!records) return setConflicts(undefined);
    const values = form.getValues();
    const result = mergeValues(values, getEditablePlan(records), locale, resolutions);
    setConflicts(result.conflicts);
    if (!result.merged) return;
    const nextValues = applyNeedStatuses(result.merged, records, locale);
    if (!isEqual(nextValues, values)) form.reset(nextValues);
  }

  function resolveConflicts(resolutions: Resolutions) {
    mergeRecords(resolutions);
    // Unlike `reset`, `setValue` stores the form, so the same conflicts do not return after a restart.
    form.setValue('basePlans', form.getValues('basePlans'));
  }

  // `restored` changes on Start over, which returns to values that may be older than `records`.
  const onChange = useEffectEvent(() => mergeRecords());
  useEffect(() => onChange(), [records, form.restored]);

  return { conflicts, refreshConflicts: () => mergeRecords(), resolveConflicts };
}

/** A closed need that `values` keeps becomes a new need, and a booked one cannot be removed. */
function applyNeedStatuses(values: PlanValues, { event, needs }: EventRecords, locale: string) {
  const closedKeys = needs.filter(({ status }) => status === 'closed').map(needKeyOf);
  const keptNeeds = values.needs.map(need =>
    closedKeys.includes(need.key) ? { ...need, key: newId() } : need,
  );
  const omittedNeeds = needs.filter(need => !findNeed(values, needKeyOf(need)));
  const removedKeys = omittedNeeds.filter(({ status }) => status === 'open').map(needKeyOf);
  const bookedNeeds = omittedNeeds.filter(({ status }) => status === 'filled');
  return withPlan(
    { ...values, needs: keptNeeds, removedKeys },
    { needs: planOf(event, bookedNeeds).needs },
    locale,
  );
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { EventPlan } from '../../../../domain/actions/events';
import { faultsInEdit, faultsInPlan, planOf } from '../../../../domain/eventPlan';
import { isOngoing } from '../../../../domain/eventStatus';
import { needKeyOf, type EventRecords } from '../../../../domain/model/events';
import { useFormat } from '../../../hooks/useFormat';
import { useMe } from '../../../hooks/useMe';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { ScreenProps } from '../../../navigation/params';
import { newId } from '../../../services/api/call';
import { blankValues, omitExistingNeeds, planSchema, withPlan, type PlanValues } from './planForm';

/** What the editor is open on. */
export interface Subject {
  eventId: string;
  formKey: string;
  /** Missing for an event that has never been saved. */
  plan?: EventPlan;
  /** The live records, once the event is no longer a draft. */
  published?: EventRecords;
  prefill?: Partial<EventPlan>;
}

export const useEditorNavigation = () => useNavigation<ScreenProps<'EventEditor'>['navigation']>();

export function usePlanForm({ formKey, plan, published, prefill }: Subject) {
  const { locale } = useFormat();
  const { city } = useMe();
  const navigation = useEditorNavigation();
  const [initial] = useState(() => withPlan(blankValues(city!, Date.now()), plan ?? {}, locale));
  /** Which button was pressed last, since a draft may lack what publishing needs. */
  const purpose = useRef<'draft' | 'publish'>('draft');
  const editing = published && isOngoing(published.event, Date.now()) ? published : undefined;

  const faultsIn = (typed: EventPlan) =>
    editing
      ? faultsInEdit(typed, editing.event, editing.needs, Date.now())
      : faultsInPlan(typed, purpose.current, Date.now());
  const form = useSchemaForm<PlanValues, EventPlan>({
    schema: values => planSchema(values, locale, faultsIn),
    initial,
    rememberAs: formKey,
  });

  // `reset` stores nothing, so a prefill that is left unedited does not return in a later form.
  const applyPrefill = useEffectEvent(({ needs = [], ...fields }: Partial<EventPlan>) => {
    const values = form.getValues();
    const newNeeds = omitExistingNeeds(needs, values).map(need => ({ ...need, key: newId() }));
    form.reset(withPlan(values, { ...fields, needs: newNeeds }, locale));
    navigation.setParams({ prefill: undefined });
  });
  useEffect(() => {
    if (prefill) applyPrefill(prefill);
  }, [prefill]);

  /** Shows needs that were added since the form was filled in, and drops those that were closed. */
  const followNeeds = useEffectEvent(({ event, needs }: EventRecords) => {
    const values = form.getValues();
    const closedKeys = needs.filter(({ status }) => status === 'closed').map(needKeyOf);
    const seenKeys = [...values.needs.map(({ key }) => key), ...closedKeys];
    const removedKeys = values.removedKeys.filter(key =>
      needs.some(need => needKeyOf(need) === key && need.status === 'open'),
    );
    const unseen = needs.filter(need => ![...seenKeys, ...removedKeys].includes(needKeyOf(need)));
    const kept = values.needs.filter(({ key }) => !closedKeys.includes(key));
    if (unseen.length === 0 && kept.length === values.needs.length) return;
    const added = { needs: planOf(event, unseen).needs };
    form.reset(withPlan({ ...values, needs: kept, removedKeys }, added, locale));
  });
  useEffect(() => {
    if (editing) followNeeds(editing);
  }, [editing]);

  return { form, purpose, editing };
}

export type PlanForm = ReturnType<typeof usePlanForm>;

import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { BasePlans, EventPlan } from '../../../../domain/actions/events';
import { faultsInEdit, faultsInPlan } from '../../../../domain/eventPlan';
import { isOngoing } from '../../../../domain/eventStatus';
import type { EventRecords } from '../../../../domain/model/events';
import { useFormat } from '../../../hooks/useFormat';
import { useMe } from '../../../hooks/useMe';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { ScreenProps } from '../../../navigation/params';
import { newId } from '../../../services/api/call';
import { blankValues, omitExistingNeeds, planSchema, withPlan, type PlanValues } from './planForm';
import { useRemoteChanges } from './useRemoteChanges';

/** What the editor is open on. */
export interface Subject {
  eventId: string;
  formKey: string;
  /** Missing for an event that has never been saved. */
  plan?: EventPlan;
  basePlans: BasePlans;
  /** The live records once the server has answered. Cached ones may be older than the form. */
  serverRecords?: EventRecords;
  /** The live records, once the event is no longer a draft. */
  published?: EventRecords;
  prefill?: Partial<EventPlan>;
}

export const useEditorNavigation = () => useNavigation<ScreenProps<'EventEditor'>['navigation']>();

export function usePlanForm(subject: Subject) {
  const { formKey, plan, basePlans, serverRecords, published, prefill } = subject;
  const { locale } = useFormat();
  const { city } = useMe();
  const navigation = useEditorNavigation();
  const [initial] = useState(() =>
    withPlan({ ...blankValues(city!, Date.now()), basePlans }, plan ?? {}, locale),
  );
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
    restoredDefaults: { basePlans: plan ? null : [] },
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

  // The form of an event that is over makes a new event, so it no longer follows the stored one.
  const isOver = published && !editing;
  const remoteChanges = useRemoteChanges(form, isOver ? undefined : serverRecords);

  return { form, purpose, editing, remoteChanges };
}

export type PlanForm = ReturnType<typeof usePlanForm>;

import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { impactOfEdit, impactOfMove, type Impact } from '../../../../domain/eventImpact';
import type { EventRecords } from '../../../../domain/model/events';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { useSubmit } from '../../../hooks/useSchemaForm';
import { editEvent } from '../../../services/api/events';
import { showToast } from '../../../store/toast';
import { retireDraft } from '../draftQueue';
import { FormFaults } from './FormFaults';
import { useEditorNavigation, type PlanForm } from './usePlanForm';

const wordsFor = (impacts: Impact[], t: TFunction) =>
  impacts.map(({ effect, count }) => t(`events.impact.${effect}`, { count })).join(' ');

/** Says, before anything is typed, whom a new date or place would affect. */
export function PublishedNotice({ records }: { records: EventRecords }) {
  const { t } = useTranslation();
  const text = wordsFor(impactOfMove(records), t);
  return text ? <Notice title={t('events.editor.ifMoved')} text={text} /> : null;
}

/** Saves a published event, asking first when that affects anyone. */
export function SaveChanges({ form, records }: Pick<PlanForm, 'form'> & { records: EventRecords }) {
  const { t } = useTranslation();
  const navigation = useEditorNavigation();
  const [consequence, setConsequence] = useState('');
  const eventId = records.event.id;

  const save = useSubmit(form, async plan => {
    const { basePlans, removedKeys } = form.getValues();
    await editEvent({ eventId, plan, basePlans, removedKeys });
    retireDraft(eventId);
    showToast(t('events.editor.changesSaved'));
    navigation.popTo('EventDetail', { eventId });
  });
  const ask = form.handleSubmit(plan => {
    const impacts = impactOfEdit(records, plan, form.getValues('removedKeys'));
    return impacts.length > 0 ? setConsequence(wordsFor(impacts, t)) : void save.run();
  });

  return (
    <>
      <FormFaults control={form.control} refusal={save.refusal} onRetry={ask} />
      <Button
        needsConnection
        label={t('events.editor.saveChanges')}
        busy={save.busy}
        onPress={ask}
      />
      {consequence !== '' && (
        <Dialog
          icon="account-alert-outline"
          title={t('events.editor.affectsOthers')}
          consequence={consequence}
          confirmLabel={t('events.editor.saveAndNotify')}
          cancelLabel={t('events.editor.keepEditing')}
          onConfirm={save.run}
          onClose={() => setConsequence('')}
        />
      )}
    </>
  );
}

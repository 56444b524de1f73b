import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { useSubmit } from '../../../hooks/useSchemaForm';
import { newId } from '../../../services/api/call';
import { publishEvent } from '../../../services/api/events';
import { showToast } from '../../../store/toast';
import { queueDraft, retireDraft } from '../draftQueue';
import { FormFaults } from './FormFaults';
import { useEditorNavigation, type PlanForm, type Subject } from './usePlanForm';

type Props = Pick<PlanForm, 'form' | 'purpose'> & { subject: Subject };

export function DraftButtons({ form, purpose, subject }: Props) {
  const { t } = useTranslation();
  const navigation = useEditorNavigation();
  // What was typed about an event that is now over goes into a new one.
  const [successorId] = useState(newId);
  const eventId = subject.published ? successorId : subject.eventId;

  const actions = {
    draft: useSubmit(form, async plan => {
      await queueDraft(eventId, plan, form.getValues('basePlans'));
      if (subject.published) retireDraft(subject.eventId);
      showToast(t('events.editor.draftSaved'));
      navigation.popTo('Tabs', { screen: 'MyEvents' });
    }),
    publish: useSubmit(form, async plan => {
      await publishEvent({ eventId, plan, basePlans: form.getValues('basePlans') });
      retireDraft(subject.eventId);
      showToast(t('events.editor.published'));
      navigation.popTo('EventDetail', { eventId });
    }),
  };
  const submit = (chosen: keyof typeof actions) => {
    if (actions[purpose.current].busy) return;
    purpose.current = chosen;
    void actions[chosen].run();
  };
  const last = actions[purpose.current];

  return (
    <>
      <FormFaults control={form.control} refusal={last.refusal} onRetry={last.run} />
      <Row wrap>
        <Button
          compact
          kind="outlined"
          label={t('events.editor.saveDraft')}
          busy={actions.draft.busy}
          onPress={() => submit('draft')}
        />
        <Button
          compact
          needsConnection
          label={t('events.editor.publish')}
          busy={actions.publish.busy}
          onPress={() => submit('publish')}
        />
      </Row>
    </>
  );
}

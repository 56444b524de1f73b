import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { copyOfPlan } from '../../../../domain/eventCopy';
import { planOf } from '../../../../domain/eventPlan';
import { isLive } from '../../../../domain/eventStatus';
import type { EventRecords } from '../../../../domain/model/events';
import { MenuGroup, MenuRow } from '../../../components/Menu';
import { RefusalNotice } from '../../../components/Notice';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { newId } from '../../../services/api/call';
import { cancelEvent } from '../../../services/api/events';
import { showToast } from '../../../store/toast';
import { CancelDialog } from '../../bookings/CancelDialog';
import { DeleteDraftDialog } from '../DeleteDraftDialog';
import { queueDraft } from '../draftQueue';
import { cancellingMeans } from './consequences';

export function ManageEvent({ records, now }: { records: EventRecords; now: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [asking, setAsking] = useState<'cancel' | 'delete' | null>(null);
  const { event, needs } = records;

  const duplicate = useAction(async () => {
    const eventId = newId();
    await queueDraft(eventId, copyOfPlan(planOf(event, needs), now));
    showToast(t('events.duplicate.done'));
    navigation.navigate('EventEditor', { eventId });
  });

  return (
    <>
      <MenuGroup>
        <MenuRow icon="content-copy" title={t('events.duplicate.label')} onPress={duplicate.run} />
        {event.status === 'draft' && (
          <MenuRow
            destructive
            icon="delete-outline"
            title={t('events.deleteDraft.label')}
            onPress={() => setAsking('delete')}
          />
        )}
        {isLive(event) && (
          <MenuRow
            destructive
            icon="calendar-remove-outline"
            title={t('events.cancel.label')}
            onPress={() => setAsking('cancel')}
          />
        )}
      </MenuGroup>
      <RefusalNotice refusal={duplicate.refusal} />
      {asking === 'delete' && (
        <DeleteDraftDialog
          eventId={event.id}
          basePlans={[planOf(event, needs)]}
          onClose={() => setAsking(null)}
        />
      )}
      {asking === 'cancel' && (
        <CancelDialog
          side="organizer"
          rememberAs={`cancel/${event.id}`}
          title={t('events.cancel.title')}
          consequence={cancellingMeans(records, { t, format })}
          confirmLabel={t('events.cancel.label')}
          onConfirm={async cancellation => {
            await cancelEvent({ eventId: event.id, ...cancellation });
            showToast(t('events.cancel.done'));
          }}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}

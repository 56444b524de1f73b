import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useFormat } from '../../../hooks/useFormat';
import { discardParcel, isRefused, retryParcel } from '../../../store/outbox';
import { DiscardDialog } from '../DiscardDialog';
import { retireDraft, type DraftParcel } from '../draftQueue';

/** A change to a draft that the server would not take: why, and what can be done with it. */
export function RefusedDraft({ parcel }: { parcel: DraftParcel }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [discarding, setDiscarding] = useState(false);
  if (!parcel.refusal || !isRefused(parcel)) return null;

  const { eventId } = parcel.input;
  const reason = format.refusal(parcel.refusal);
  const published = parcel.refusal.code === 'already_published';
  const hasConflict = parcel.refusal.code === 'edit_conflict';
  const canRetry = !published && !hasConflict;
  const retry = canRetry && (
    <Button compact kind="outlined" label={t('common.retry')} onPress={() => retryParcel(parcel)} />
  );

  if (parcel.action === 'deleteDraft')
    return (
      <Notice
        tone="warning"
        title={t('events.sync.notDeleted')}
        text={hasConflict ? t('events.sync.changedElsewhere') : reason}
      >
        <Row wrap>
          {retry}
          <Button
            compact
            kind="outlined"
            label={t('common.close')}
            onPress={() => discardParcel(parcel)}
          />
        </Row>
      </Notice>
    );

  return (
    <Notice
      tone="warning"
      title={t('events.sync.refused', { title: parcel.input.plan.title })}
      text={published ? t('events.sync.publishedElsewhere') : reason}
    >
      <Row wrap>
        <Button
          compact
          kind="outlined"
          label={t('events.sync.review')}
          onPress={() => navigation.navigate('EventEditor', { eventId })}
        />
        {retry}
        <Button
          compact
          destructive
          kind="outlined"
          label={t('events.sync.discard')}
          onPress={() => setDiscarding(true)}
        />
      </Row>
      {discarding && (
        <DiscardDialog
          onDiscard={() => retireDraft(eventId)}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Notice>
  );
}

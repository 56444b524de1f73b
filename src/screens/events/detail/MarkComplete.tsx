import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventRecords } from '../../../../domain/model/events';
import type { RefusalCode } from '../../../../domain/refusals';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { useFormat } from '../../../hooks/useFormat';
import { completeEvent } from '../../../services/api/events';
import { showToast } from '../../../store/toast';
import { completingMeans } from './consequences';

interface Props {
  records: EventRecords;
  /** Why it cannot be done yet. */
  refusal: RefusalCode | null;
}

export function MarkComplete({ records, refusal }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [asking, setAsking] = useState(false);
  const complete = async () => {
    await completeEvent({ eventId: records.event.id });
    showToast(t('events.complete.done'));
  };
  return (
    <>
      <Button
        needsConnection
        icon="check-all"
        label={t('events.complete.label')}
        disabledBecause={refusal && format.refusal({ code: refusal })}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          icon="check-all"
          title={t('events.complete.title')}
          consequence={completingMeans(records, { t, format })}
          confirmLabel={t('events.complete.label')}
          onConfirm={complete}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

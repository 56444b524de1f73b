import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventRecords, Need } from '../../../../domain/model/events';
import { Dialog } from '../../../components/Dialog';
import { Caption } from '../../../components/Menu';
import { closeNeed } from '../../../services/api/events';
import { NeedCard } from './NeedCard';

export function NeedCards({ records, ongoing }: { records: EventRecords; ongoing: boolean }) {
  const { t } = useTranslation();
  const { event, needs, engagements } = records;
  const [closingId, setClosingId] = useState<string | null>(null);
  const closing = needs.find(({ id }) => id === closingId);
  return (
    <>
      {needs.length > 0 && <Caption>{t('events.fields.needs')}</Caption>}
      {needs.map(need => (
        <NeedCard
          key={need.id}
          need={need}
          event={event}
          booking={engagements.find(({ id }) => id === need.acceptedBidId)}
          takesBids={ongoing && need.status === 'open'}
          onCloseNeed={() => setClosingId(need.id)}
        />
      ))}
      {closing && <CloseNeedDialog need={closing} onClose={() => setClosingId(null)} />}
    </>
  );
}

function CloseNeedDialog({ need, onClose }: { need: Need; onClose(): void }) {
  const { t } = useTranslation();
  const sentences = [t('events.need.closeConsequence')];
  if (need.bidCount > 0) sentences.push(t('events.impact.expires', { count: need.bidCount }));
  return (
    <Dialog
      icon="close-circle-outline"
      destructive
      title={t('events.need.closeTitle', { category: t(`common.categories.${need.category}`) })}
      consequence={sentences.join(' ')}
      confirmLabel={t('events.need.close')}
      onConfirm={() => closeNeed({ needId: need.id })}
      onClose={onClose}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';

/** Asks before dropping changes that only this phone has. */
export function DiscardDialog({ onDiscard, onClose }: { onDiscard(): void; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Dialog
      icon="delete-outline"
      destructive
      worksOffline
      title={t('events.sync.discardTitle')}
      consequence={t('events.sync.discardConsequence')}
      confirmLabel={t('events.sync.discard')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

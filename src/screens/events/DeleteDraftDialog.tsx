import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { showToast } from '../../store/toast';
import { queueDeletion } from './draftQueue';

export function DeleteDraftDialog({ eventId, onClose }: { eventId: string; onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remove = async () => {
    await queueDeletion(eventId);
    showToast(t('events.deleteDraft.done'));
    navigation.dispatch(StackActions.popToTop());
  };
  return (
    <Dialog
      icon="delete-outline"
      destructive
      worksOffline
      title={t('events.deleteDraft.title')}
      consequence={t('events.deleteDraft.consequence')}
      confirmLabel={t('events.deleteDraft.label')}
      onConfirm={remove}
      onClose={onClose}
    />
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { BasePlans } from '../../../domain/actions/events';
import { Dialog } from '../../components/Dialog';
import { showToast } from '../../store/toast';
import { queueDeletion } from './draftQueue';

interface Props {
  eventId: string;
  basePlans: BasePlans;
  onClose(): void;
}

export function DeleteDraftDialog({ eventId, basePlans, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remove = async () => {
    await queueDeletion(eventId, basePlans);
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

import { useTranslation } from 'react-i18next';
import type { Person } from '../../../../domain/model/people';
import type { Photo } from '../../../../domain/model/photos';
import { Dialog } from '../../../components/Dialog';
import { IconButton } from '../../../components/Icon';
import { ReportSheet } from '../../../components/safety/ReportSheet';
import { deletePhoto } from '../../../services/api/photos';
import { MoveSheet } from './MoveSheet';
import type { PortfolioState } from './usePortfolio';

const ICONS = {
  move: 'folder-move-outline',
  delete: 'delete-outline',
  report: 'flag-outline',
} as const;
type Kind = keyof typeof ICONS;

/** A task keeps the photo it began with, whatever the viewer shows by the time it is confirmed. */
export interface PhotoTask {
  kind: Kind;
  photo: Photo;
}

interface Props {
  photo: Photo | undefined;
  owner: Person;
  portfolio: PortfolioState;
  task: PhotoTask | undefined;
  setTask(task: PhotoTask | undefined): void;
  onDone(news: string): void;
}

/** Move and delete for a photo's owner, and report for anyone else. */
export function PhotoActions({
  photo,
  owner,
  portfolio: { mine, albums },
  task,
  setTask,
  onDone,
}: Props) {
  const { t } = useTranslation();
  const close = () => setTask(undefined);
  const button = (kind: Kind, label: string) =>
    photo && (
      <IconButton
        icon={ICONS[kind]}
        colour="onPhoto"
        label={label}
        onPress={() => setTask({ kind, photo })}
      />
    );

  async function remove({ id }: Photo) {
    await deletePhoto({ photoId: id });
    onDone(t('profiles.viewer.deleted'));
  }

  return (
    <>
      {mine && albums.length > 0 && button('move', t('profiles.viewer.move'))}
      {mine
        ? button('delete', t('profiles.viewer.delete'))
        : button('report', t('safety.report.photo'))}
      {task?.kind === 'move' && (
        <MoveSheet
          photo={task.photo}
          albums={albums}
          onMoved={title => onDone(t('profiles.viewer.moved', { title }))}
          onClose={close}
        />
      )}
      {task?.kind === 'delete' && (
        <Dialog
          icon={ICONS.delete}
          destructive
          title={t('profiles.viewer.deleteQuestion')}
          consequence={t('profiles.viewer.deleteConsequence')}
          confirmLabel={t('profiles.viewer.delete')}
          onConfirm={() => remove(task.photo)}
          onClose={close}
        />
      )}
      {task?.kind === 'report' && (
        <ReportSheet target={{ kind: 'photo', id: task.photo.id }} person={owner} onClose={close} />
      )}
    </>
  );
}

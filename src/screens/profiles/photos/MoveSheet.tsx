import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Album, Photo } from '../../../../domain/model/photos';
import { ActionButton } from '../../../components/ActionButton';
import { ChipGroup } from '../../../components/Chips';
import { Sheet } from '../../../components/Sheet';
import { useAction } from '../../../hooks/useAction';
import { movePhoto } from '../../../services/api/photos';
import { useAlbumChoices } from './useAlbumChoices';

interface Props {
  photo: Photo;
  albums: Album[];
  onMoved(title: string): void;
  onClose(): void;
}

export function MoveSheet({ photo, albums, onMoved, onClose }: Props) {
  const { t } = useTranslation();
  const choices = useAlbumChoices(albums).filter(({ value }) => value !== photo.albumId);
  const [albumId, choose] = useState(choices[0]?.value ?? null);
  const move = useAction(async () => {
    await movePhoto({ photoId: photo.id, albumId });
    onMoved(choices.find(({ value }) => value === albumId)?.label ?? '');
    onClose();
  });
  const title = t('profiles.viewer.moveTo');
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<ActionButton label={t('profiles.viewer.move')} action={move} />}
    >
      <ChipGroup label={title} choices={choices} value={albumId} onChange={choose} />
    </Sheet>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PHOTO_FATES } from '../../../../domain/actions/photos';
import type { Album } from '../../../../domain/model/photos';
import { ChipGroup } from '../../../components/Chips';
import { Dialog } from '../../../components/Dialog';
import { deleteAlbum } from '../../../services/api/photos';

interface Props {
  album: Album;
  /** An empty album leaves nothing to choose. */
  empty: boolean;
  onClose(): void;
}

export function DeleteAlbumDialog({ album, empty, onClose }: Props) {
  const { t } = useTranslation();
  const [fate, setFate] = useState<(typeof PHOTO_FATES)[number]>('keep');
  return (
    <Dialog
      icon="delete-outline"
      destructive
      title={t('profiles.albums.deleteQuestion', { title: album.title })}
      consequence={t(`profiles.albums.consequences.${empty ? 'empty' : fate}`)}
      confirmLabel={t('profiles.albums.delete')}
      onConfirm={() => deleteAlbum({ albumId: album.id, photos: fate })}
      onClose={onClose}
    >
      {!empty && (
        <ChipGroup
          label={t('profiles.albums.fateQuestion')}
          choices={PHOTO_FATES.map(value => ({
            value,
            label: t(`profiles.albums.fates.${value}`),
          }))}
          value={fate}
          onChange={setFate}
        />
      )}
    </Dialog>
  );
}

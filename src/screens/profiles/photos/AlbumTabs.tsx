import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PHOTO_LIMITS } from '../../../../domain/actions/photos';
import type { Album } from '../../../../domain/model/photos';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/Chips';
import { IconButton } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { showToast } from '../../../store/toast';
import { AlbumSheet } from './AlbumSheet';
import { DeleteAlbumDialog } from './DeleteAlbumDialog';
import { useAlbumChoices } from './useAlbumChoices';
import type { PortfolioState } from './usePortfolio';

type Task = { kind: 'name'; album?: Album } | { kind: 'delete'; album: Album; empty: boolean };

/** The gallery and each album as tabs, with the owner's ways to add, rename and delete one. */
export function AlbumTabs({ mine, albums, album, photos, openAlbum }: PortfolioState) {
  const { t } = useTranslation();
  const choices = useAlbumChoices(albums);
  const [task, setTask] = useState<Task>();
  const close = () => setTask(undefined);

  function startAlbum() {
    const limit = PHOTO_LIMITS.albums;
    if (albums.length < limit) setTask({ kind: 'name' });
    else showToast(t('refusals.too_many_albums', { limit }), { kind: 'failed' });
  }

  const create = {
    icon: 'folder-plus-outline',
    label: t('profiles.albums.create'),
    onPress: startAlbum,
  } as const;
  return (
    <Column gap="xs">
      <Row spread>
        <Text role="heading" aria-level={2} size="heading">
          {t('profiles.photos.title')}
        </Text>
        {mine && !album && (
          <Column>
            <Button compact kind="plain" {...create} />
          </Column>
        )}
        {mine && album && (
          <Row gap="none">
            <IconButton
              icon="pencil-outline"
              colour="primary"
              label={t('profiles.albums.rename')}
              onPress={() => setTask({ kind: 'name', album })}
            />
            <IconButton
              icon="delete-outline"
              colour="error"
              label={t('profiles.albums.delete')}
              onPress={() => setTask({ kind: 'delete', album, empty: photos.data?.length === 0 })}
            />
            <IconButton colour="primary" {...create} />
          </Row>
        )}
      </Row>
      <ChipGroup
        scrolls
        label={t('profiles.albums.tabs')}
        choices={choices}
        value={album?.id ?? null}
        onChange={openAlbum}
      />
      {task?.kind === 'name' && (
        <AlbumSheet album={task.album} onSaved={openAlbum} onClose={close} />
      )}
      {task?.kind === 'delete' && (
        <DeleteAlbumDialog album={task.album} empty={task.empty} onClose={close} />
      )}
    </Column>
  );
}

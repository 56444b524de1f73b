import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { albumTitle, PHOTO_LIMITS } from '../../../../domain/actions/photos';
import type { Album } from '../../../../domain/model/photos';
import { ActionButton } from '../../../components/ActionButton';
import { TextField } from '../../../components/form/TextField';
import { Sheet } from '../../../components/Sheet';
import { useSchemaForm, useSubmit } from '../../../hooks/useSchemaForm';
import { newId } from '../../../services/api/call';
import { createAlbum, renameAlbum } from '../../../services/api/photos';

interface Props {
  /** The album to rename. Without one, a new album is made. */
  album?: Album;
  onSaved(albumId: string): void;
  onClose(): void;
}

const schema = () => v.object({ title: albumTitle });

export function AlbumSheet({ album, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const [albumId] = useState(() => album?.id ?? newId());
  const form = useSchemaForm({
    schema,
    initial: { title: album?.title ?? '' },
    rememberAs: `album/${album?.id ?? 'new'}`,
  });
  const save = useSubmit(form, async ({ title }) => {
    await (album ? renameAlbum : createAlbum)({ albumId, title });
    onSaved(albumId);
    onClose();
  });
  return (
    <Sheet
      title={t(album ? 'profiles.albums.rename' : 'profiles.albums.create')}
      onClose={onClose}
      footer={<ActionButton label={t('common.save')} action={save} />}
    >
      <TextField
        control={form.control}
        name="title"
        label={t('profiles.albums.name')}
        hint={t('profiles.albums.nameHint')}
        max={PHOTO_LIMITS.albumTitle}
        autoFocus
        onSubmitEditing={() => save.run()}
      />
    </Sheet>
  );
}

import { useTranslation } from 'react-i18next';
import type { Album } from '../../../../domain/model/photos';
import type { Choice } from '../../../components/Chips';

/** Everywhere a photo can be: the gallery, then each album. */
export function useAlbumChoices(albums: Album[]): Choice<string | null>[] {
  const { t } = useTranslation();
  return [
    { value: null, label: t('profiles.albums.gallery'), icon: 'view-grid-outline' },
    ...albums.map(({ id, title }) => ({ value: id, label: title })),
  ];
}

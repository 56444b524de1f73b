import { useTranslation } from 'react-i18next';
import type { Photo } from '../../../../domain/model/photos';
import { Column, Row } from '../../../components/Layout';
import { Thumbnail } from './Thumbnail';

interface Props {
  photos: Photo[];
  /** The index in `photos` of the row's first square. */
  from?: number;
  columns: number;
  onOpen(photoId: string): void;
}

/** One line of a grid. Columns past the last photo stay empty. */
export function PhotoRow({ photos, from = 0, columns, onOpen }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      {Array.from({ length: columns }, (_, column) => {
        const photo = photos[from + column];
        if (!photo) return <Column key={column} fill />;
        const label = t('profiles.photos.numbered', { number: from + column + 1 });
        return <Thumbnail key={photo.id} photo={photo} label={label} onOpen={onOpen} />;
      })}
    </Row>
  );
}

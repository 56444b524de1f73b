import { useState } from 'react';
import { PHOTO_LIMITS } from '../../../../domain/actions/photos';
import { Refused } from '../../../../domain/refusals';
import { useAction } from '../../../hooks/useAction';
import { useLive } from '../../../hooks/useLive';
import { useMe } from '../../../hooks/useMe';
import { usePaged } from '../../../hooks/usePaged';
import { useServices } from '../../../hooks/useServices';
import { albumsOf, photosIn } from '../../../services/api/photos';
import { startUploads } from './uploads';

const FIRST_SHOWN = 12;

/** Someone's albums, and the photos of the one that is open. With none open, that is the gallery. */
export function usePortfolio(ownerId: string) {
  const me = useMe();
  const { device } = useServices();
  const albums = useLive(albumsOf(ownerId)).data ?? [];
  const [chosenId, openAlbum] = useState<string | null>(null);
  const album = albums.find(({ id }) => id === chosenId);
  const albumId = album?.id ?? null;
  const photos = usePaged(photosIn(ownerId, albumId), FIRST_SHOWN);

  const addPhotos = useAction(async () => {
    const { photos: most, atOnce } = PHOTO_LIMITS;
    const room = most - me.photoCount;
    const picked = room > 0 ? await device.pickPhotos(Math.min(room, atOnce)) : null;
    // Older Android pickers ignore the limit that they are given.
    if (!picked || picked.length > room)
      throw new Refused('too_many_photos', { values: { limit: most } });
    if (picked.length > atOnce)
      throw new Refused('too_many_at_once', { values: { limit: atOnce } });
    startUploads(picked, albumId);
  });

  return { mine: ownerId === me.id, albums, album, openAlbum, photos, addPhotos };
}

export type PortfolioState = ReturnType<typeof usePortfolio>;

import type { User } from '../../../domain/model/people';
import type { Album, Photo } from '../../../domain/model/photos';
import { Refused } from '../../../domain/refusals';
import type { Commit } from '../core/commit';
import type { Handler } from '../core/handlers';
import { enqueue } from '../jobs/enqueue';
import { ownOrMissing, tally } from './owners';

export function requireAlbum(album: Album | undefined, owner: User): void {
  if (!ownOrMissing(album, owner)) throw new Refused('album_gone');
}

export function removePhotos(commit: Commit, ownerId: string, photos: Photo[]): void {
  if (photos.length === 0) return;
  for (const { id } of photos) commit.delete(commit.db.doc('photos', id));
  tally(commit, ownerId, 'photoCount', -photos.length);
  const urls = photos.flatMap(({ url, thumbnailUrl }) => [url, thumbnailUrl]);
  enqueue(commit, 'erasePictures', { urls });
}

export const movePhoto: Handler<'movePhoto'> = async (commit, { photoId, albumId }) => {
  const ref = commit.db.doc('photos', photoId);
  if (ownOrMissing(await commit.find(ref), commit.user)?.albumId === albumId) return;
  // Reading the album in the commit keeps a photo out of one that is being deleted.
  if (albumId) requireAlbum(await commit.get(commit.db.doc('albums', albumId)), commit.user);
  commit.update(ref, { albumId });
};

export const deletePhoto: Handler<'deletePhoto'> = async (commit, { photoId }) => {
  const photo = ownOrMissing(await commit.get(commit.db.doc('photos', photoId)), commit.user);
  if (photo) removePhotos(commit, photo.ownerId, [photo]);
};

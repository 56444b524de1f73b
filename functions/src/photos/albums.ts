import { PHOTO_LIMITS } from '../../../domain/actions/photos';
import { Refused } from '../../../domain/refusals';
import type { Handler } from '../core/handlers';
import { removePhotos } from './filing';
import { ownOrMissing, tally } from './owners';

export const createAlbum: Handler<'createAlbum'> = async (commit, { albumId, title }) => {
  const { db, user, now } = commit;
  const ref = db.doc('albums', albumId);
  if (ownOrMissing(await commit.get(ref), user)) return;
  const limit = PHOTO_LIMITS.albums;
  if (user.albumCount >= limit) throw new Refused('too_many_albums', { values: { limit } });
  commit.set(ref, { id: albumId, ownerId: user.id, title, createdAt: now });
  tally(commit, user.id, 'albumCount', 1);
};

export const renameAlbum: Handler<'renameAlbum'> = async (commit, { albumId, title }) => {
  const ref = commit.db.doc('albums', albumId);
  if (ownOrMissing(await commit.find(ref), commit.user)?.title !== title)
    commit.update(ref, { title });
};

export const deleteAlbum: Handler<'deleteAlbum'> = async (commit, { albumId, photos: fate }) => {
  const { db, user } = commit;
  const ref = db.doc('albums', albumId);
  if (!ownOrMissing(await commit.get(ref), user)) return;
  const photos = await commit.query(db.all('photos').where('albumId', '==', albumId));
  if (fate === 'delete') removePhotos(commit, user.id, photos);
  else photos.forEach(({ id }) => commit.update(db.doc('photos', id), { albumId: null }));
  commit.delete(ref);
  tally(commit, user.id, 'albumCount', -1);
};

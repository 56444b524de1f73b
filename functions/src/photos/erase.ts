import type { Query } from 'firebase-admin/firestore';
import type { Backend } from '../core/backend';
import { transact } from '../core/commit';
import { fanOut } from '../core/fanOut';
import { removePhotos } from './filing';
import { erasePictures, picturesIn, pictureUrl } from './pictures';

/** Removes anyone's photo, for an operator. One that is already gone is no fault. */
export function erasePhoto(backend: Backend, photoId: string): Promise<void> {
  return transact(backend, async commit => {
    const photo = await commit.get(backend.db.doc('photos', photoId));
    if (photo) removePhotos(commit, photo.ownerId, [photo]);
  });
}

/** Erases a deleted account's albums, photos and avatar. Safe to run again. */
export async function erasePicturesOf(backend: Backend, userId: string): Promise<void> {
  const { db } = backend;
  const owned = async (all: Query) =>
    (await all.where('ownerId', '==', userId).select().get()).docs;
  const [albums, photos, pictures] = await Promise.all([
    owned(db.all('albums')),
    owned(db.all('photos')),
    owned(picturesIn(db)),
  ]);
  await fanOut(backend, [...photos, ...albums], ({ ref }, batch) => batch.delete(ref));
  await erasePictures(backend, { urls: pictures.map(({ id }) => pictureUrl(id)) });
  await db.doc('users', userId).update({ avatarUrl: null, photoCount: 0, albumCount: 0 });
}

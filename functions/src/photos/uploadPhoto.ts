import { randomBytes } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import type { InputOf } from '../../../domain/actions';
import { PHOTO_LIMITS } from '../../../domain/actions/photos';
import { Refused } from '../../../domain/refusals';
import type { DocumentReader } from '../core/documentReader';
import type { Handler, StagedCall } from '../core/handlers';
import { commitOptimistically, updateIfUnchanged } from '../core/optimisticCommit';
import { consumePrefetchedRateLimit } from '../core/rates';
import { develop, openPicture } from './develop';
import { requireAlbum } from './filing';
import { ownOrMissing, requireActiveOwner } from './owners';
import { pictureAt, pictureUrl } from './pictures';

type Upload = InputOf<'uploadPhoto'>;

const createPictureUrl = () => pictureUrl(randomBytes(16).toString('hex'));

export const uploadPhoto: Handler<'uploadPhoto'> = {
  async staged(call, upload) {
    if (!(await checkDestination(call, call.documents, upload))) return;
    const original = await openPicture(upload.base64);
    await consumePrefetchedRateLimit(call, 'upload');

    const [full, thumbnail] = await Promise.all([
      develop(original, 'full'),
      develop(original, 'thumbnail'),
    ]);
    await savePhoto(call, upload, full, thumbnail);
  },
};

/**
 * Refuses unless the caller's account and the album can take `upload`, and returns their snapshots.
 * Returns null if the photo is already stored.
 */
async function checkDestination(
  { backend: { db }, user }: StagedCall,
  documents: DocumentReader,
  { photoId, albumId }: Upload,
) {
  const [storedPhoto, ownerSnapshot, albumSnapshot] = await Promise.all([
    documents.get(db.doc('photos', photoId)),
    documents.getSnapshot(db.doc('users', user.id)),
    albumId ? documents.getSnapshot(db.doc('albums', albumId)) : null,
  ]);
  const owner = ownerSnapshot.data()!;
  requireActiveOwner(owner);
  if (ownOrMissing(storedPhoto, owner)) return null;
  const limit = PHOTO_LIMITS.photos;
  if (owner.photoCount >= limit) throw new Refused('too_many_photos', { values: { limit } });
  if (albumSnapshot) requireAlbum(albumSnapshot.data(), owner);
  return { ownerSnapshot, albumSnapshot };
}

function savePhoto(call: StagedCall, upload: Upload, full: Buffer, thumbnail: Buffer) {
  const { db, clock } = call.backend;
  const ownerId = call.user.id;
  const photo = {
    id: upload.photoId,
    ownerId,
    albumId: upload.albumId,
    url: createPictureUrl(),
    thumbnailUrl: createPictureUrl(),
    createdAt: clock(),
  };
  return commitOptimistically(call, async (documents, writer) => {
    const destination = await checkDestination(call, documents, upload);
    if (!destination) return;
    const { ownerSnapshot, albumSnapshot } = destination;
    writer.create(db.doc('photos', photo.id), photo);
    writer.create(pictureAt(db, photo.url), { ownerId, jpeg: full });
    writer.create(pictureAt(db, photo.thumbnailUrl), { ownerId, jpeg: thumbnail });
    updateIfUnchanged(writer, ownerSnapshot, { photoCount: FieldValue.increment(1) });
    // This changes no value. Its precondition keeps the photo out of an album that was deleted.
    if (albumSnapshot) updateIfUnchanged(writer, albumSnapshot, { ownerId });
  });
}

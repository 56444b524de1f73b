import { randomBytes } from 'node:crypto';
import { asyncNoop } from 'es-toolkit';
import type { Sharp } from 'sharp';
import type { InputOf } from '../../../domain/actions';
import { PHOTO_LIMITS } from '../../../domain/actions/photos';
import type { User } from '../../../domain/model/people';
import { Refused } from '../../../domain/refusals';
import type { Backend } from '../core/backend';
import { transact, type Commit } from '../core/commit';
import type { Handler } from '../core/handlers';
import { develop } from './develop';
import { requireAlbum } from './filing';
import { ownOrMissing, tally } from './owners';
import { pictureAt, pictureUrl } from './pictures';
import { requireActiveOwner, startUpload } from './uploadChecks';

export const uploadPhoto: Handler<'uploadPhoto'> = {
  async twoPhase(commit, input, backend) {
    const { db, user } = commit;
    if (ownOrMissing(await commit.get(db.doc('photos', input.photoId)), user)) return asyncNoop;
    const original = await startUpload(commit, input.base64);
    await requireRoom(commit, user, input.albumId);
    return () => savePhoto(backend, user.id, input, original);
  },
};

async function savePhoto(
  backend: Backend,
  ownerId: string,
  { photoId, albumId }: InputOf<'uploadPhoto'>,
  original: Sharp,
) {
  const ref = backend.db.doc('photos', photoId);
  const [full, thumbnail] = await Promise.all([
    develop(original, 'full'),
    develop(original, 'thumbnail'),
  ]);
  await transact(backend, async commit => {
    if (albumId) commit.prefetch(commit.db.doc('albums', albumId));
    const [owner, storedPhoto] = await Promise.all([
      requireActiveOwner(commit, ownerId),
      commit.get(ref),
    ]);
    if (ownOrMissing(storedPhoto, owner)) return;
    await requireRoom(commit, owner, albumId);
    commit.set(ref, {
      id: photoId,
      ownerId,
      albumId,
      url: store(commit, owner, full),
      thumbnailUrl: store(commit, owner, thumbnail),
      createdAt: commit.now,
    });
    tally(commit, ownerId, 'photoCount', 1);
  });
}

function requireRoom(commit: Commit, owner: User, albumId: string | null) {
  const limit = PHOTO_LIMITS.photos;
  if (owner.photoCount >= limit) throw new Refused('too_many_photos', { values: { limit } });
  return requireAlbum(commit, owner, albumId);
}

function store(commit: Commit, owner: User, jpeg: Buffer): string {
  const url = pictureUrl(randomBytes(16).toString('hex'));
  commit.set(pictureAt(commit.db, url), { ownerId: owner.id, jpeg });
  return url;
}

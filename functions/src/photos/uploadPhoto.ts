import { randomBytes } from 'node:crypto';
import { PHOTO_LIMITS } from '../../../domain/actions/photos';
import type { User } from '../../../domain/model/people';
import { Refused } from '../../../domain/refusals';
import type { Commit } from '../core/commit';
import type { Handler } from '../core/handlers';
import { develop, openPicture } from './develop';
import { requireAlbum } from './filing';
import { finishUpload, ownOrMissing, tally } from './owners';
import { pictureAt, pictureUrl } from './pictures';

export const uploadPhoto: Handler<'uploadPhoto'> = {
  async staged(call, { photoId, albumId, base64 }) {
    const ref = call.backend.db.doc('photos', photoId);
    const [earlier, original] = await Promise.all([call.documents.get(ref), openPicture(base64)]);
    if (ownOrMissing(earlier, call.user)) return;
    await call.transact(commit => requireRoom(commit, commit.user, albumId));

    const [full, thumbnail] = await Promise.all([
      develop(original, 'full'),
      develop(original, 'thumbnail'),
    ]);
    await finishUpload(call, async (commit, owner) => {
      if (albumId) commit.prefetch(commit.db.doc('albums', albumId));
      if (ownOrMissing(await commit.get(ref), owner)) return;
      await requireRoom(commit, owner, albumId);
      commit.set(ref, {
        id: photoId,
        ownerId: owner.id,
        albumId,
        url: store(commit, owner, full),
        thumbnailUrl: store(commit, owner, thumbnail),
        createdAt: commit.now,
      });
      tally(commit, owner.id, 'photoCount', 1);
    });
  },
};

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

import { createHash } from 'node:crypto';
import type { User } from '../../../domain/model/people';
import { saveUser } from '../accounts/copies';
import { transact, type Commit } from '../core/commit';
import type { Handler } from '../core/handlers';
import { consumePrefetchedRateLimit } from '../core/rates';
import { enqueue } from '../jobs/enqueue';
import { develop, openPicture } from './develop';
import { requireActiveOwner } from './owners';
import { pictureAt, pictureUrl } from './pictures';

export const setAvatar: Handler<'setAvatar'> = {
  async staged(call, { base64 }) {
    const { backend, user } = call;
    // A repeat arrives at the same address, which nobody can work out without the file itself.
    const url = pictureUrl(createHash('sha256').update(user.id).update(base64).digest('hex'));
    if (user.avatarUrl === url) return;
    const original = await openPicture(base64);
    await consumePrefetchedRateLimit(call, 'upload');

    const jpeg = await develop(original, 'thumbnail');
    await transact(backend, async commit => {
      const owner = await commit.find(commit.db.doc('users', user.id));
      requireActiveOwner(owner);
      commit.set(pictureAt(commit.db, url), { ownerId: owner.id, jpeg });
      changeAvatar(commit, owner, url);
    });
  },
};

export const removeAvatar: Handler<'removeAvatar'> = async commit =>
  changeAvatar(commit, commit.user, null);

function changeAvatar(commit: Commit, user: User, avatarUrl: string | null) {
  if (user.avatarUrl === avatarUrl) return;
  if (user.avatarUrl) commit.delete(pictureAt(commit.db, user.avatarUrl));
  saveUser(commit, { ...user, avatarUrl });
  enqueue(commit, 'refreshPerson', { userId: user.id });
}

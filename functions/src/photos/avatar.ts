import { createHash } from 'node:crypto';
import { asyncNoop } from 'es-toolkit';
import type { Sharp } from 'sharp';
import type { User } from '../../../domain/model/people';
import { saveUser } from '../accounts/copies';
import type { Backend } from '../core/backend';
import { transact, type Commit } from '../core/commit';
import type { Handler } from '../core/handlers';
import { enqueue } from '../jobs/enqueue';
import { develop } from './develop';
import { pictureAt, pictureUrl } from './pictures';
import { requireActiveOwner, startUpload } from './uploadChecks';

export const setAvatar: Handler<'setAvatar'> = {
  async twoPhase(commit, { base64 }, backend) {
    const { user } = commit;
    // A repeat arrives at the same address, which nobody can work out without the file itself.
    const url = pictureUrl(createHash('sha256').update(user.id).update(base64).digest('hex'));
    if (user.avatarUrl === url) return asyncNoop;
    const original = await startUpload(commit, base64);
    return () => saveAvatar(backend, user.id, url, original);
  },
};

async function saveAvatar(backend: Backend, ownerId: string, url: string, original: Sharp) {
  const jpeg = await develop(original, 'thumbnail');
  await transact(backend, async commit => {
    const owner = await requireActiveOwner(commit, ownerId);
    commit.set(pictureAt(commit.db, url), { ownerId, jpeg });
    changeAvatar(commit, owner, url);
  });
}

export const removeAvatar: Handler<'removeAvatar'> = async commit =>
  changeAvatar(commit, commit.user, null);

function changeAvatar(commit: Commit, user: User, avatarUrl: string | null) {
  if (user.avatarUrl === avatarUrl) return;
  if (user.avatarUrl) commit.delete(pictureAt(commit.db, user.avatarUrl));
  saveUser(commit, { ...user, avatarUrl });
  enqueue(commit, 'refreshPerson', { userId: user.id });
}

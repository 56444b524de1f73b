import type { Sharp } from 'sharp';
import { isActive, type User } from '../../../domain/model/people';
import { Refused } from '../../../domain/refusals';
import type { Commit } from '../core/commit';
import type { CallerCommit } from '../core/handlers';
import { consumeRateLimit } from '../core/rates';
import { openPicture } from './develop';

/** Consumes the upload rate and reads the file's header. Decode it only once `commit` has succeeded. */
export async function startUpload(commit: CallerCommit, base64: string): Promise<Sharp> {
  await consumeRateLimit(commit, 'upload');
  return openPicture(base64);
}

/** Reads the account again, because it may have closed while the picture was being decoded. */
export async function requireActiveOwner(commit: Commit, ownerId: string): Promise<User> {
  const owner = await commit.find(commit.db.doc('users', ownerId));
  if (!isActive(owner)) throw new Refused(owner.deleted ? 'account_closed' : 'account_suspended');
  return owner;
}

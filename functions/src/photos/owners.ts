import { FieldValue } from 'firebase-admin/firestore';
import { isActive, type User } from '../../../domain/model/people';
import { Refused } from '../../../domain/refusals';
import { transact, type Commit } from '../core/commit';
import type { StagedCall } from '../core/handlers';

/** Passes on a document that is missing or the user's own. Someone else's is refused. */
export function ownOrMissing<Doc extends { ownerId: string }>(doc: Doc | undefined, user: User) {
  if (doc && doc.ownerId !== user.id) throw new Refused('not_found');
  return doc;
}

export function tally(
  commit: Commit,
  ownerId: string,
  counter: 'photoCount' | 'albumCount',
  change: number,
): void {
  commit.update(commit.db.doc('users', ownerId), { [counter]: FieldValue.increment(change) });
}

/**
 * The commit that ends an upload. The rate was spent before the picture was decoded, and the
 * account may have closed since.
 */
export function finishUpload(
  { backend, user }: StagedCall,
  work: (commit: Commit, owner: User) => unknown,
): Promise<void> {
  return transact(backend, async commit => {
    const owner = await commit.find(backend.db.doc('users', user.id));
    if (!isActive(owner)) throw new Refused(owner.deleted ? 'account_closed' : 'account_suspended');
    await work(commit, owner);
  });
}

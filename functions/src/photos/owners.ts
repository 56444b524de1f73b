import { FieldValue } from 'firebase-admin/firestore';
import { isActive, type User } from '../../../domain/model/people';
import { Refused } from '../../../domain/refusals';
import type { Commit } from '../core/commit';

/** Passes on a document that is missing or the user's own. Someone else's is refused. */
export function ownOrMissing<Doc extends { ownerId: string }>(doc: Doc | undefined, user: User) {
  if (doc && doc.ownerId !== user.id) throw new Refused('not_found');
  return doc;
}

/** An account may close, or be suspended, while its upload is being decoded. */
export function requireActiveOwner(owner: User): void {
  if (!isActive(owner)) throw new Refused(owner.deleted ? 'account_closed' : 'account_suspended');
}

export function tally(
  commit: Commit,
  ownerId: string,
  counter: 'photoCount' | 'albumCount',
  change: number,
): void {
  commit.update(commit.db.doc('users', ownerId), { [counter]: FieldValue.increment(change) });
}

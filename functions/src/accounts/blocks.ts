import { blockId } from '../../../domain/model/people';
import { Refused } from '../../../domain/refusals';
import type { Commit } from '../core/commit';
import { rowsOf, type Database } from '../core/database';

/** Everyone whom this person has blocked or is blocked by. */
export async function blockedWith(db: Database, userId: string): Promise<Set<string>> {
  const blocks = await rowsOf(db.all('blocks').where('userIds', 'array-contains', userId));
  return new Set(blocks.flatMap(({ userIds }) => userIds.filter(id => id !== userId)));
}

/** The two documents of which either blocks the pair of users. */
export const listBlockRefs = (db: Database, userId: string, otherId: string) => [
  db.doc('blocks', blockId(userId, otherId)),
  db.doc('blocks', blockId(otherId, userId)),
];

export async function refuseIfBlocked(commit: Commit, userId: string, otherId: string) {
  const blocks = await commit.getAll(...listBlockRefs(commit.db, userId, otherId));
  if (blocks.some(Boolean)) throw new Refused('blocked');
}

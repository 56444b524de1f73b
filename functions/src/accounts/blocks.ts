import { blockId } from '../../../domain/model/people';
import { Refused } from '../../../domain/refusals';
import type { Commit } from '../core/commit';
import { rowsOf, type Database } from '../core/database';

/** Everyone whom this person has blocked or is blocked by. */
export async function blockedWith(db: Database, userId: string): Promise<Set<string>> {
  const blocks = await rowsOf(db.all('blocks').where('userIds', 'array-contains', userId));
  return new Set(blocks.flatMap(({ userIds }) => userIds.filter(id => id !== userId)));
}

export async function refuseIfBlocked(commit: Commit, a: string, b: string): Promise<void> {
  const { db } = commit;
  const blocks = await commit.getAll(
    db.doc('blocks', blockId(a, b)),
    db.doc('blocks', blockId(b, a)),
  );
  if (blocks.some(Boolean)) throw new Refused('blocked');
}

import { createHash } from 'node:crypto';
import type { InputOf } from '../../../domain/actions';
import { Refused } from '../../../domain/refusals';
import type { Database } from '../core/database';
import type { Handler } from '../core/handlers';
import { pictureAt } from '../photos/pictures';
import { evidenceOf } from './evidence';

/** `reports/{id}`: read by the operator alone. */
export interface Report extends InputOf<'report'> {
  id: string;
  reporterId: string;
  authorId: string;
  /** What was reported, as it stood. Its author may change or delete the original. */
  text: string;
  jpeg: Buffer | null;
  status: 'open' | 'closed';
  createdAt: number;
}

const ID_LENGTH = 16;

export const reportsIn = (db: Database) => db.at<Report>('reports');

export const report: Handler<'report'> = async (commit, input) => {
  const { db, user } = commit;
  const evidence = await evidenceOf(commit, input.target);
  if (evidence.authorId === user.id) throw new Refused('not_yourself');

  // Saying the same about the same content again arrives at the same report.
  const said = JSON.stringify([user.id, input, evidence]);
  const ref = reportsIn(db).doc(
    createHash('sha256').update(said).digest('hex').slice(0, ID_LENGTH),
  );
  const { authorId, lines, pictureUrl } = evidence;
  const [earlier, picture] = await Promise.all([
    commit.get(ref),
    pictureUrl ? commit.get(pictureAt(db, pictureUrl)) : undefined,
  ]);
  if (earlier) return;
  commit.set(ref, {
    ...input,
    id: ref.id,
    reporterId: user.id,
    authorId,
    text: lines.filter(Boolean).join('\n'),
    jpeg: picture?.jpeg ?? null,
    status: 'open',
    createdAt: commit.now,
  });
};

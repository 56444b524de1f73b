import { FieldValue } from 'firebase-admin/firestore';
import { interestId, type Interest } from '../../../domain/model/listings';
import { Refused } from '../../../domain/refusals';
import type { Commit } from '../core/commit';
import type { Handler } from '../core/handlers';

export const setInterest: Handler<'setInterest'> = async (commit, { eventId, interested }) => {
  const { db, user, now } = commit;
  const ref = db.doc('interests', interestId(eventId, user.id));
  const [interest, listing] = await commit.getAll(ref, db.doc('listings', eventId));
  if (interested === Boolean(interest)) return;
  if (interest) return dropInterest(commit, interest);

  // A private event gets the same answer as one that does not exist.
  if (!listing || listing.endAt <= now) throw new Refused('not_listed');
  commit.set(ref, {
    id: ref.id,
    eventId,
    seekerId: user.id,
    listing,
    state: 'listed',
    createdAt: now,
  });
  commit.update(db.doc('events', eventId), { interestCount: FieldValue.increment(1) });
  commit.update(db.doc('users', user.id), { interestIds: FieldValue.arrayUnion(eventId) });
};

/** Removes an interest that has been read in this commit. */
export function dropInterest(commit: Commit, { id, eventId, seekerId }: Interest): void {
  const { db } = commit;
  commit.delete(db.doc('interests', id));
  commit.update(db.doc('events', eventId), { interestCount: FieldValue.increment(-1) });
  commit.update(db.doc('users', seekerId), { interestIds: FieldValue.arrayRemove(eventId) });
}

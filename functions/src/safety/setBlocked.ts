import { matchId } from '../../../domain/model/bids';
import { blockId, personOf, type User } from '../../../domain/model/people';
import { Refused } from '../../../domain/refusals';
import { isOrganizer } from '../../../domain/roles';
import { withdraw } from '../bids/withdrawBid';
import type { CallerCommit, Handler } from '../core/handlers';
import { enqueue } from '../jobs/enqueue';
import { enqueueRematch } from '../matching/enqueueRematch';
import { decline } from '../offers/answers';

const BLOCKS_MAX = 1000;

/** Bookings are left as they are: ending one moves money, so it stays a choice of its own. */
export const setBlocked: Handler<'setBlocked'> = async (commit, { userId, blocked }) => {
  const { db, user } = commit;
  if (userId === user.id) throw new Refused('not_yourself');
  const ref = db.doc('blocks', blockId(user.id, userId));
  const [other, existing] = await commit.getAll(db.doc('users', userId), ref);
  if (Boolean(existing) === blocked) return;
  if (!other || other.deleted) throw new Refused('not_found');

  const rest = user.blockedIds.filter(id => id !== userId);
  if (rest.length >= BLOCKS_MAX) throw new Refused('too_many', { values: { limit: BLOCKS_MAX } });
  commit.update(db.doc('users', user.id), { blockedIds: blocked ? [...rest, userId] : rest });
  if (blocked) {
    const between = { blockerId: user.id, userIds: [user.id, userId], blocked: personOf(other) };
    commit.set(ref, { ...between, id: ref.id, createdAt: commit.now });
  } else {
    commit.delete(ref);
  }

  // Two planners can each be the other's provider.
  const trades = [
    { organizer: user, provider: other },
    { organizer: other, provider: user },
  ];
  for (const { organizer, provider } of trades) {
    if (!isOrganizer(organizer.role) || !provider.hasProviderProfile) continue;
    await Promise.all([
      blocked && stopPendingBids(commit, organizer, provider),
      enqueueAddressSync(commit, organizer, provider),
    ]);
    enqueueRematch(commit, provider.id);
  }
};

/** Closed matches and those with a bid outlive a block, and hide the address while it lasts. */
async function enqueueAddressSync(commit: CallerCommit, organizer: User, provider: User) {
  const matches = await commit.query(
    commit.db
      .all('matches')
      .where('ownerId', '==', organizer.id)
      .where('providerId', '==', provider.id)
      .where('event.endAt', '>', commit.now),
  );
  for (const { needId, open, bidId } of matches)
    if (bidId || !open) enqueue(commit, 'syncNeed', { needId });
}

async function stopPendingBids(commit: CallerCommit, organizer: User, provider: User) {
  const { db, user } = commit;
  const stop = user.id === provider.id ? withdraw : decline;
  const pending = db
    .all('bids')
    .where('ownerId', '==', organizer.id)
    .where('providerId', '==', provider.id)
    .where('status', '==', 'pending');
  for (const bid of await commit.query(pending)) {
    stop(commit, bid);
    // A match that was bid on is the way to that bid, so it leaves the list but is kept.
    commit.update(db.doc('matches', matchId(bid.needId, provider.id)), { dismissed: true });
  }
}

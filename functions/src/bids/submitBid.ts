import { matchId, type Bid } from '../../../domain/model/bids';
import { isPublished } from '../../../domain/model/events';
import { bidderOf, isActive, personOf } from '../../../domain/model/people';
import { Refused } from '../../../domain/refusals';
import { refuseIfBlocked } from '../accounts/blocks';
import type { Handler } from '../core/handlers';
import { checkOffer } from './checks';
import { notifyOfBid } from './notices';

export const submitBid: Handler<'submitBid'> = async (commit, { bidId, needId, ...offer }) => {
  const { db, user, now } = commit;
  const matchRef = db.doc('matches', matchId(needId, user.id));
  const [need, match, taken] = await commit.getAll(
    db.need(needId),
    matchRef,
    db.doc('bids', bidId),
  );
  // A match outlives a change of its need's category until `syncNeed` has run.
  if (!isPublished(need) || match?.need.category !== need.category)
    throw new Refused('not_matched');
  if (taken || match.bidStatus === 'pending') throw new Refused('already_bid');
  const [organizer] = await Promise.all([
    commit.find(db.doc('users', need.ownerId)),
    refuseIfBlocked(commit, user.id, need.ownerId),
  ]);
  if (!isActive(organizer)) throw new Refused('need_closed');
  checkOffer(offer, need, now);

  const bid: Bid = {
    ...offer,
    id: bidId,
    needId,
    eventId: need.eventId,
    ownerId: need.ownerId,
    providerId: user.id,
    category: need.category,
    status: 'pending',
    revision: 0,
    changed: false,
    before: null,
    counterPrice: null,
    history: [
      { by: 'provider', kind: 'bid', price: offer.price, currency: offer.currency, at: now },
    ],
    seenByOrganizer: false,
    distanceKm: match.distanceKm,
    event: need.event,
    provider: bidderOf(user),
    organizer: personOf(organizer),
    revisedAt: null,
    createdAt: now,
  };
  commit.set(db.doc('bids', bidId), bid);
  commit.update(matchRef, { bidId, bidStatus: 'pending', seen: true, dismissed: false });
  commit.update(db.need(needId), { bidCount: need.bidCount + 1, hasBids: true });
  notifyOfBid(commit, 'organizer', 'new_bid', bid);
};

import { matchId, type Bid } from '../../../domain/model/bids';
import { isPublished } from '../../../domain/model/events';
import { bidderOf, isActive, personOf } from '../../../domain/model/people';
import { Refused } from '../../../domain/refusals';
import { coverageOf } from '../../../domain/time';
import { refuseIfBlocked } from '../accounts/blocks';
import type { Handler } from '../core/handlers';
import { notifyOfBid } from './notices';

export const submitBid: Handler<'submitBid'> = async (commit, { bidId, needId, ...offer }) => {
  const { db, user, now } = commit;
  const matchRef = db.doc('matches', matchId(needId, user.id));
  const [need, match, taken] = await commit.getAll(
    db.need(needId),
    matchRef,
    db.doc('bids', bidId),
  );
  if (!match || !isPublished(need)) throw new Refused('not_matched');
  const [organizer, earlier] = await Promise.all([
    commit.find(db.doc('users', need.ownerId)),
    match.bidId ? commit.get(db.doc('bids', match.bidId)) : undefined,
  ]);
  await refuseIfBlocked(commit, user.id, need.ownerId);
  if (taken || earlier?.status === 'pending') throw new Refused('already_bid');
  if (need.status !== 'open' || now >= need.event.endAt || !isActive(organizer))
    throw new Refused('need_closed');
  if (offer.eventRevision !== need.event.revision) throw new Refused('event_changed');
  if (offer.availableTo <= offer.availableFrom)
    throw new Refused('end_before_start', { field: 'availableTo' });
  if (coverageOf(offer, need.event) === 0)
    throw new Refused('no_overlap', { field: 'availableTo' });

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
  commit.update(matchRef, { bidId, seen: true, dismissed: false });
  commit.update(db.need(needId), { bidCount: need.bidCount + 1, hasBids: true });
  notifyOfBid(commit, 'organizer', 'new_bid', bid);
};

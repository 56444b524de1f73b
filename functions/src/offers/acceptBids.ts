import { pick } from 'es-toolkit';
import { briefOf } from '../../../domain/eventViews';
import type { Bid } from '../../../domain/model/bids';
import type { Engagement } from '../../../domain/model/engagements';
import { isActive, personOf, type User } from '../../../domain/model/people';
import { depositOf } from '../../../domain/money';
import { Refused } from '../../../domain/refusals';
import type { CallerCommit, Handler } from '../core/handlers';
import { enterStatus, recordStep } from '../engagements/moves';
import { openOwnEvent, type Dossier } from '../events/dossier';

/** Filling a need queues `syncNeed`, which declines its other bids however many there are. */
export const acceptBids: Handler<'acceptBids'> = async (commit, { eventId, bids }) => {
  const dossier = await openOwnEvent(commit, eventId);
  for (const { bidId, revision } of bids) {
    const ref = commit.db.doc('bids', bidId);
    const bid = await commit.find(ref);
    const need = dossier.need(bid.needId);
    if (bid.revision !== revision) throw new Refused('bid_revised');
    if (need.acceptedBidId === bidId) continue;
    if (need.status !== 'open' || commit.now >= dossier.event.endAt)
      throw new Refused('need_closed');
    if (bid.status !== 'pending') throw new Refused('bid_not_pending');
    if (bid.eventRevision !== dossier.event.revision) throw new Refused('bid_outdated');
    const provider = await commit.find(commit.db.doc('users', bid.providerId));
    if (!isActive(provider)) throw new Refused('provider_gone');

    commit.update(ref, { status: 'accepted', counterPrice: null, seenByOrganizer: true });
    need.status = 'filled';
    need.acceptedBidId = bidId;
    need.bidCount -= 1;
    const engagement = engagementFor(bid, provider, dossier, commit);
    dossier.engagements.push(engagement);
    enterStatus(dossier, engagement, 'accepted', 'organizer');
    recordStep(dossier, engagement, 'accepted', 'organizer');
  }
};

function engagementFor(
  bid: Bid,
  provider: User,
  { event }: Dossier,
  { user, now }: CallerCommit,
): Engagement {
  return {
    ...pick(bid, ['id', 'needId', 'eventId', 'ownerId', 'providerId', 'category']),
    ...pick(bid, ['price', 'currency', 'terms', 'availableFrom', 'availableTo']),
    bidId: bid.id,
    depositAmount: depositOf(bid.price),
    status: 'accepted',
    steps: [],
    reconfirmFrom: null,
    paymentIds: [],
    paidAmount: 0,
    refundedAmount: 0,
    balancePaid: false,
    refundHeldUntil: null,
    cancellation: null,
    problem: null,
    reviewedBy: [],
    waitingOn: [],
    event: briefOf(event, 'booked'),
    organizer: personOf(user),
    provider: personOf(provider),
    createdAt: now,
  };
}

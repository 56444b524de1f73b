import { pick } from 'es-toolkit';
import { briefOf } from '../../../domain/eventViews';
import type { Bid } from '../../../domain/model/bids';
import type { Engagement } from '../../../domain/model/engagements';
import type { Event, PublishedNeed } from '../../../domain/model/events';
import { personOf, type User } from '../../../domain/model/people';
import { depositOf } from '../../../domain/money';
import { isOutdated } from '../../../domain/offers';
import { Refused } from '../../../domain/refusals';
import { endBid } from '../bids/status';
import type { CallerCommit, Handler } from '../core/handlers';
import { enterStatus, recordStep } from '../engagements/moves';
import { openDossier, type Dossier } from '../events/dossier';
import { claimSlot, listCapacityRefs } from './capacity';
import { reachableProvider, refuseIfClosed } from './checks';

/** Filling a need queues `syncNeed`, which declines its other bids however many there are. */
export const acceptBids: Handler<'acceptBids'> = async (commit, { eventId, bids: chosen }) => {
  const [event, ...bids] = await commit.getAll<[Event, ...Bid[]]>(
    commit.db.doc('events', eventId),
    ...chosen.map(({ bidId }) => commit.db.doc('bids', bidId)),
  );
  if (event?.ownerId !== commit.user.id) throw new Refused('not_found');
  if (!bids.every((bid): bid is Bid => bid?.eventId === eventId)) throw new Refused('not_found');

  const [dossier, providers] = await Promise.all([
    openDossier(commit, event, { needIds: bids.map(({ needId }) => needId) }),
    Promise.allSettled(bids.map(bid => findBookableProvider(commit, bid, event))),
  ]);
  bids.forEach((bid, index) => {
    const need = dossier.need(bid.needId) as PublishedNeed;
    const provider = providers[index]!;
    try {
      if (bid.revision !== chosen[index]!.revision) throw new Refused('bid_revised');
      if (need.acceptedBidId === bid.id) return;
      refuseIfClosed(bid, need, commit.now);
      if (isOutdated(bid, need)) throw new Refused('bid_outdated');
      if (provider.status === 'rejected') throw provider.reason;
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      throw new Refused(error.refusal.code, { values: { bidId: bid.id } });
    }
    endBid(commit, bid, 'accepted');
    book(dossier, need, engagementFor(bid, provider.value, dossier, commit));
  });
};

async function findBookableProvider(commit: CallerCommit, bid: Bid, event: Event): Promise<User> {
  commit.prefetch(...listCapacityRefs(commit.db, bid.providerId));
  const provider = await reachableProvider(commit, bid);
  await claimSlot(commit, provider.id, event);
  return provider;
}

function book(dossier: Dossier, need: PublishedNeed, engagement: Engagement): void {
  need.status = 'filled';
  need.acceptedBidId = engagement.bidId;
  need.bidCount -= 1;
  dossier.engagements.push(engagement);
  enterStatus(dossier, engagement, 'accepted', 'organizer');
  recordStep(dossier, engagement, 'accepted', 'organizer');
}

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

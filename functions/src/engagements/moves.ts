import { FieldValue } from 'firebase-admin/firestore';
import { isOngoing } from '../../../domain/eventStatus';
import { linkTo } from '../../../domain/links';
import {
  otherSide,
  partyId,
  SIDES,
  type Actor,
  type Cancellation,
  type Engagement,
  type EngagementStatus,
  type EngagementStepKind,
  type Side,
} from '../../../domain/model/engagements';
import type { NotificationType } from '../../../domain/model/notifications';
import { balanceOf } from '../../../domain/money';
import { Refused } from '../../../domain/refusals';
import { DAY } from '../../../domain/time';
import {
  autoCompletesAt,
  isLateCancellation,
  LATE_REFUND_HOLD,
  refusalOfMove,
  reviewsShowAt,
  WORKFLOW,
  type Move,
} from '../../../domain/workflow';
import type { Commit } from '../core/commit';
import type { Dossier } from '../events/dossier';
import { enqueue } from '../jobs/enqueue';
import { notify } from '../notifications/notify';

/** Makes one move of the workflow table, or refuses it for the table's reason. */
export function makeMove(dossier: Dossier, engagement: Engagement, move: Move, by: Actor): void {
  const refusal = refusalOfMove(engagement, move, by, dossier.commit.now);
  if (refusal) throw new Refused(refusal);
  applyMove(dossier, engagement, move, by);
}

/** Carries out a move that has already been checked. */
export function applyMove(dossier: Dossier, engagement: Engagement, move: Move, by: Actor): void {
  const { to, records } = WORKFLOW[move];
  if (to) enterStatus(dossier, engagement, to, by);
  recordStep(dossier, engagement, records, by);
}

/** Cancels an undelivered engagement. Its need reopens if the event can still use one. */
export function cancel(dossier: Dossier, engagement: Engagement, cancellation: Cancellation): void {
  const { now } = dossier.commit;
  if (isLateCancellation(engagement, cancellation.by, now))
    engagement.refundHeldUntil = now + LATE_REFUND_HOLD;
  makeMove(dossier, engagement, 'cancel', cancellation.by);
  release(dossier, engagement, cancellation);
}

/** Records why an engagement was cancelled, and frees its need. */
export function release(
  dossier: Dossier,
  engagement: Engagement,
  cancellation: Cancellation,
): void {
  engagement.cancellation = cancellation;
  engagement.reconfirmFrom = null;

  const { event, commit } = dossier;
  const need = dossier.need(engagement.needId);
  const reopens = isOngoing(event, commit.now);
  need.status = reopens ? 'open' : 'closed';
  need.acceptedBidId = null;
  if (!reopens) return;
  need.cancelledBidId = engagement.id;
  dossier.log('need_reopened', 'system', need);
}

const ON_ENTERING: Partial<
  Record<EngagementStatus, (commit: Commit, engagement: Engagement) => void>
> = {
  accepted(commit, { id: engagementId }) {
    enqueue(commit, 'remindToPay', { engagementId, kind: 'deposit' }, commit.now + DAY);
  },
  delivered(commit, engagement) {
    const { id: engagementId } = engagement;
    enqueue(commit, 'autoComplete', { engagementId }, autoCompletesAt(engagement));
    enqueue(commit, 'remindToPay', { engagementId, kind: 'balance' }, commit.now + 3 * DAY);
  },
  completed(commit, engagement) {
    const { id: engagementId, providerId } = engagement;
    commit.update(commit.db.doc('users', providerId), { completedCount: FieldValue.increment(1) });
    enqueue(commit, 'refreshReputation', { userId: providerId });
    enqueue(commit, 'revealReviews', { engagementId }, reviewsShowAt(engagement));
  },
  cancelled(commit, { id: engagementId, paidAmount, refundHeldUntil }) {
    if (paidAmount > 0)
      enqueue(commit, 'returnMoney', { engagementId }, refundHeldUntil ?? commit.now);
    enqueue(commit, 'mailCancellation', { engagementId });
  },
};

/** Sets the status, adds it to the tracker and starts what follows from it. */
export function enterStatus(
  { commit }: Dossier,
  engagement: Engagement,
  status: EngagementStatus,
  by: Actor,
): void {
  engagement.status = status;
  // A commit that waited for a lock may have read its clock before the previous step did.
  const at = Math.max(commit.now, engagement.steps.at(-1)?.at ?? 0);
  engagement.steps.push({ status, at, by });
  ON_ENTERING[status]?.(commit, engagement);
}

/** Puts a step on the timeline and tells whoever did not take it. */
export function recordStep(
  dossier: Dossier,
  engagement: Engagement,
  kind: EngagementStepKind,
  by: Actor,
): void {
  dossier.log(kind, by, engagement);
  for (const side of SIDES) if (side !== by) tell(dossier, engagement, side, kind);
}

/** Notifies one side of an engagement, naming the other. */
export function tell(
  { commit, event }: Dossier,
  engagement: Engagement,
  side: Side,
  type: NotificationType,
): void {
  if (engagement[side].deleted) return;
  const { price, currency, depositAmount, category } = engagement;
  const amounts: Partial<Record<NotificationType, number>> = {
    deposit_paid: depositAmount,
    balance_paid: balanceOf(price),
  };
  notify(commit, {
    userId: partyId(engagement, side),
    type,
    targetPath: linkTo.engagement(engagement.id),
    eventTitle: event.title,
    person: engagement[otherSide(side)],
    category,
    money: { amount: amounts[type] ?? price, currency },
  });
}

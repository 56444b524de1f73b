import { isUndelivered, lapsesAtEnd, refusalOfCompletion } from '../../../domain/eventEnding';
import { isLive } from '../../../domain/eventStatus';
import type { Actor, Cancellation } from '../../../domain/model/engagements';
import { Refused } from '../../../domain/refusals';
import { isLateCancellation, LATE_REFUND_HOLD } from '../../../domain/workflow';
import { transact } from '../core/commit';
import type { Handler } from '../core/handlers';
import { cancel, enterStatus, makeMove } from '../engagements/moves';
import type { JobHandler } from '../jobs/kinds';
import { openDossier, openPublishedEvent, type Dossier } from './dossier';

export const cancelEvent: Handler<'cancelEvent'> = async (commit, { eventId, reason, note }) => {
  const dossier = await openPublishedEvent(commit, eventId);
  if (dossier.event.status === 'completed') throw new Refused('event_closed');
  cancelWholeEvent(dossier, { by: 'organizer', reason, note });
};

/** Cancels a live event with its undelivered engagements, and leaves any other event as it is. */
export function cancelWholeEvent(dossier: Dossier, cancellation: Cancellation): void {
  const { event, engagements } = dossier;
  if (!isLive(event)) return;
  event.status = 'cancelled';
  event.cancellation = cancellation;
  dossier.log('event_cancelled', cancellation.by);
  for (const engagement of engagements.filter(isUndelivered))
    cancel(dossier, engagement, cancellation);
}

export const completeEvent: Handler<'completeEvent'> = async (commit, { eventId }) => {
  const dossier = await openPublishedEvent(commit, eventId, {});
  const { event } = dossier;
  if (event.status === 'completed') return;
  await dossier.loadRecords({ engagementIds: event.engagementIds });
  const { engagements } = dossier;
  const refusal = refusalOfCompletion(event, engagements, commit.now);
  if (refusal) throw new Refused(refusal);

  await dossier.loadRecords({
    needIds: engagements.filter(lapsesAtEnd).map(({ needId }) => needId),
  });
  end(dossier, 'organizer');
  for (const engagement of engagements) {
    if (engagement.status === 'confirmed') {
      enterStatus(dossier, engagement, 'delivered', 'organizer');
      dossier.log('delivered', 'organizer', engagement);
    }
    if (engagement.status === 'delivered')
      makeMove(dossier, engagement, 'confirmComplete', 'organizer');
  }
};

/** At the start, opening the dossier is all it takes: settling it finds who now owes a delivery. */
export const tickEvent: JobHandler<'tickEvent'> = (backend, { eventId }) =>
  transact(backend, async commit => {
    const event = await commit.get(commit.db.doc('events', eventId));
    if (!event || !isLive(event)) return;
    const dossier = await openDossier(commit, event);
    if (commit.now >= event.endAt) end(dossier, 'system');
  });

function end(dossier: Dossier, by: Actor) {
  const { commit, event, engagements } = dossier;
  if (event.ended) return;
  event.ended = true;
  dossier.log('event_ended', by);
  for (const engagement of engagements.filter(lapsesAtEnd)) {
    // Moving an event that is under way must not be a way around the hold on a late cancellation.
    if (isLateCancellation(engagement, 'organizer', commit.now))
      engagement.refundHeldUntil = commit.now + LATE_REFUND_HOLD;
    cancel(dossier, engagement, { by: 'system', reason: 'event_ended', note: '' });
  }
}

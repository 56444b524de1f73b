import { isEqual } from 'es-toolkit';
import { EVENT_LIMITS, type PlannedNeed } from '../../../domain/actions/events';
import { isUndelivered } from '../../../domain/eventEnding';
import { faultsInEdit, movesEvent } from '../../../domain/eventPlan';
import { isOngoing } from '../../../domain/eventStatus';
import { whenAndWhereOf } from '../../../domain/eventViews';
import { eventIdOf, needKeyOf, type Need } from '../../../domain/model/events';
import { Refused } from '../../../domain/refusals';
import type { Handler } from '../core/handlers';
import { recordStep } from '../engagements/moves';
import { openPublishedEvent, type Dossier } from './dossier';
import { requireNoEditConflict } from './editConflict';
import { factsOf, newNeed } from './records';

/** Pending bids follow in `syncNeed`, which flags them when it sees the higher revision. */
export const editEvent: Handler<'editEvent'> = async (commit, input) => {
  const { eventId, plan, removedKeys } = input;
  const dossier = await openPublishedEvent(commit, eventId);
  const { event, needs, stored } = dossier;
  if (!isOngoing(event, commit.now)) throw new Refused('event_closed');
  requireNoEditConflict(dossier, input);
  const [fault] = faultsInEdit(plan, event, needs, commit.now);
  if (fault) throw new Refused(fault.code, fault);

  const moves = movesEvent(plan, event);
  const known = new Map(needs.map(need => [needKeyOf(need), need]));
  Object.assign(event, factsOf(plan));
  for (const { key, ...fields } of plan.needs) Object.assign(known.get(key) ?? {}, fields);
  if (moves) announceMove(dossier);
  else if (!isEqual([event, needs], [stored?.event, stored?.needs]))
    dossier.log('edited', 'organizer');

  for (const [key, need] of known) if (removedKeys?.includes(key)) removeNeed(dossier, need);
  for (const need of plan.needs) if (!known.has(need.key)) addNeed(dossier, need);
  if (dossier.needs.length === 0) throw new Refused('needs_required', { field: 'needs' });
  if (dossier.needs.length > EVENT_LIMITS.needs)
    throw new Refused('too_many', { field: 'needs', values: { limit: EVENT_LIMITS.needs } });
};

export const closeNeed: Handler<'closeNeed'> = async (commit, { needId }) => {
  const dossier = await openPublishedEvent(commit, eventIdOf(needId), { needIds: [needId] });
  close(dossier, dossier.need(needId));
};

function announceMove(dossier: Dossier) {
  dossier.event.revision += 1;
  dossier.log('moved', 'organizer');
  for (const engagement of dossier.engagements.filter(isUndelivered)) {
    engagement.reconfirmFrom ??= whenAndWhereOf(engagement.event);
    recordStep(dossier, engagement, 'reconfirm_asked', 'organizer');
  }
}

function addNeed(dossier: Dossier, need: PlannedNeed) {
  dossier.needs.push(newNeed(dossier.event, need));
  dossier.log('need_added', 'organizer', need);
}

/** Bids point at their need, so one that has any is closed instead. */
function removeNeed(dossier: Dossier, need: Need) {
  close(dossier, need);
  if (!need.hasBids) dossier.needs = dossier.needs.filter(other => other !== need);
}

function close(dossier: Dossier, need: Need) {
  if (need.status === 'filled') throw new Refused('need_filled');
  if (need.status === 'closed') return;
  need.status = 'closed';
  dossier.log('need_closed', 'organizer', need);
}

import { compact, isEqual } from 'es-toolkit';
import type { InputOf } from '../../../domain/actions';
import { faultsInPlan, normalizePlan, planOf } from '../../../domain/eventPlan';
import type { Event } from '../../../domain/model/events';
import { Refused } from '../../../domain/refusals';
import type { Commit } from '../core/commit';
import type { CallerCommit, Handler } from '../core/handlers';
import { consumeRateLimit } from '../core/rates';
import { Dossier, openDossier } from './dossier';
import { requireNoEditConflict } from './editConflict';
import { factsOf, newEvent, newNeed } from './records';

export const saveDraft: Handler<'saveDraft'> = async (commit, input) => {
  const isNew = !(await ownEventIfAny(commit, input.eventId));
  if (isNew) await consumeRateLimit(commit, 'newDraft');
  await writePlan(commit, input, 'draft');
};

export const publishEvent: Handler<'publishEvent'> = (commit, input) =>
  writePlan(commit, input, 'publish');

/** A draft that never synced can be deleted too, so a missing one is no fault. */
export const deleteDraft: Handler<'deleteDraft'> = async (commit, input) => {
  const event = await ownEventIfAny(commit, input.eventId);
  if (!event) return;
  if (event.status !== 'draft') throw new Refused('already_published');
  const needs = compact(await commit.getAll(...event.needIds.map(id => commit.db.need(id))));
  requireNoEditConflict({ event, needs, engagements: [] }, input);
  eraseDraft(commit, event);
};

export function eraseDraft(commit: Commit, { id, needIds }: Event): void {
  commit.delete(commit.db.doc('events', id));
  needIds.forEach(needId => commit.delete(commit.db.need(needId)));
}

async function ownEventIfAny(commit: CallerCommit, eventId: string) {
  const event = await commit.get(commit.db.doc('events', eventId));
  if (event && event.ownerId !== commit.user.id) throw new Refused('not_found');
  return event;
}

async function writePlan(
  commit: CallerCommit,
  input: InputOf<'saveDraft'>,
  purpose: 'draft' | 'publish',
) {
  const { eventId, plan } = input;
  const stored = await ownEventIfAny(commit, eventId);
  const blank = { event: newEvent(commit, eventId, plan), needs: [], engagements: [] };
  const dossier = stored ? await openDossier(commit, stored) : new Dossier(commit, blank, null);
  const { event } = dossier;
  if (event.status !== 'draft') {
    if (isEqual(planOf(event, dossier.needs), normalizePlan(plan))) return;
    throw new Refused('already_published');
  }
  if (stored) requireNoEditConflict(dossier, input);
  const [fault] = faultsInPlan(plan, purpose, commit.now);
  if (fault) throw new Refused(fault.code, fault);

  Object.assign(event, factsOf(plan));
  dossier.needs = plan.needs.map(need => newNeed(event, need));
  event.needIds = dossier.needs.map(({ id }) => id);
  if (purpose === 'draft') return;
  event.status = 'open';
  dossier.log('published', 'organizer');
}

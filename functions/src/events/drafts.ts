import type { InputOf } from '../../../domain/actions';
import type { EventPlan } from '../../../domain/actions/events';
import { faultsInPlan } from '../../../domain/eventPlan';
import { needIdOf, type Event, type Need } from '../../../domain/model/events';
import { Refused } from '../../../domain/refusals';
import type { CallerCommit, Handler } from '../core/handlers';
import { Dossier, openDossier } from './dossier';

export const saveDraft: Handler<'saveDraft'> = async (commit, input) => {
  await writeDraft(commit, input, 'draft');
};

export const publishEvent: Handler<'publishEvent'> = async (commit, input) => {
  const dossier = await writeDraft(commit, input, 'publish');
  dossier.event.status = 'open';
  dossier.log('published', 'organizer');
};

async function writeDraft(
  commit: CallerCommit,
  { eventId, plan }: InputOf<'saveDraft'>,
  purpose: 'draft' | 'publish',
) {
  const stored = await commit.get(commit.db.doc('events', eventId));
  if (stored && stored.ownerId !== commit.user.id) throw new Refused('not_found');
  if (stored && stored.status !== 'draft') throw new Refused('already_published');
  const [fault] = faultsInPlan(plan, purpose, commit.now);
  if (fault) throw new Refused(fault.code, fault);

  const { needs, ...facts } = plan;
  const event: Event = {
    ...(stored ?? blankEvent(eventId, commit)),
    ...facts,
    timeZone: plan.place?.timeZone ?? plan.timeZone,
  };
  const dossier = stored
    ? await openDossier(commit, stored)
    : new Dossier(commit, { event, needs: [], engagements: [] }, null);
  dossier.event = event;
  dossier.needs = needs.map(need => newNeed(event, need));
  return dossier;
}

function blankEvent(id: string, { user, now }: CallerCommit): Omit<Event, keyof EventPlan> {
  return {
    id,
    ownerId: user.id,
    status: 'draft',
    ended: false,
    revision: 0,
    cancellation: null,
    needIds: [],
    engagementIds: [],
    openNeedCount: 0,
    interestCount: 0,
    createdAt: now,
    updatedAt: now,
  };
}

function newNeed(event: Event, { key, ...wanted }: EventPlan['needs'][number]): Need {
  return {
    ...wanted,
    id: needIdOf(event.id, key),
    eventId: event.id,
    ownerId: event.ownerId,
    status: 'open',
    acceptedBidId: null,
    cancelledBidId: null,
    reach: null,
    bidCount: 0,
    hasBids: false,
    search: null,
    event: null,
  };
}

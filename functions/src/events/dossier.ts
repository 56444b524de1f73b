import { cloneDeep, compact, difference, uniq } from 'es-toolkit';
import { sideOf, type Actor, type Engagement } from '../../../domain/model/engagements';
import type { Event, EventRecords, Need, TimelineEntry } from '../../../domain/model/events';
import { Refused } from '../../../domain/refusals';
import type { Commit } from '../core/commit';
import type { CallerCommit } from '../core/handlers';
import { settleDossier } from './settle';

/** The records of an event that a commit loads. */
type Scope = Partial<Pick<Event, 'needIds' | 'engagementIds'>>;

/**
 * An event with some or all of its needs and engagements, open in one commit. Change the records in
 * place: when the commit saves, `settleDossier` works out what follows and writes what differs. Every
 * record copies the event's plan, so a change to the plan requires all of them to be loaded.
 */
export class Dossier implements EventRecords {
  event: Event;
  needs: Need[];
  engagements: Engagement[];
  private logged = 0;

  constructor(
    readonly commit: Commit,
    records: EventRecords,
    /** The records as they are stored. Null for a new event. */
    readonly stored: EventRecords | null = cloneDeep(records),
  ) {
    this.event = records.event;
    this.needs = records.needs;
    this.engagements = records.engagements;
    commit.beforeSave(() => settleDossier(this));
  }

  /** Adds the records in `scope` that are not loaded yet. */
  async loadRecords({ needIds = [], engagementIds = [] }: Scope): Promise<void> {
    const { commit, stored } = this;
    if (!stored) return;
    const omitLoaded = (ids: string[], loaded: { id: string }[]) =>
      difference(
        uniq(ids),
        loaded.map(({ id }) => id),
      );
    const [needs, engagements] = await readRecords(commit, {
      needIds: omitLoaded(needIds, stored.needs),
      engagementIds: omitLoaded(engagementIds, stored.engagements),
    });
    this.needs.push(...needs);
    this.engagements.push(...engagements);
    stored.needs.push(...cloneDeep(needs));
    stored.engagements.push(...cloneDeep(engagements));
  }

  need(needId: string): Need {
    const need = this.needs.find(({ id }) => id === needId);
    if (!need) throw new Refused('not_found');
    return need;
  }

  getEngagement(engagementId: string): Engagement {
    const engagement = this.engagements.find(({ id }) => id === engagementId);
    if (!engagement) throw new Refused('not_found');
    return engagement;
  }

  /** Adds a step to the event's timeline. */
  log(
    kind: TimelineEntry['kind'],
    by: Actor,
    about: Partial<Pick<TimelineEntry, 'category' | 'provider'>> = {},
  ): void {
    const ref = this.commit.db.all('timeline').doc();
    this.commit.set(ref, {
      id: ref.id,
      eventId: this.event.id,
      ownerId: this.event.ownerId,
      kind,
      by,
      category: about.category ?? null,
      provider: about.provider ?? null,
      at: this.commit.now,
      order: this.logged++,
    });
  }
}

async function readRecords(commit: Commit, { needIds = [], engagementIds = [] }: Scope) {
  const { db } = commit;
  const [needs, engagements] = await Promise.all([
    commit.getAll(...needIds.map(id => db.need(id))),
    commit.getAll(...engagementIds.map(id => db.doc('engagements', id))),
  ]);
  return [compact(needs), compact(engagements)] as const;
}

/**
 * Opens an event that has been read in this commit, with the records in `scope`: by default its
 * needs and live engagements. Open each event only once in a commit.
 */
export async function openDossier(commit: Commit, event: Event, scope: Scope = event) {
  const dossier = new Dossier(commit, { event, needs: [], engagements: [] });
  await dossier.loadRecords(scope);
  return dossier;
}

export async function openEvent(commit: Commit, eventId: string, scope?: Scope): Promise<Dossier> {
  // The records of a known scope are fetched in the same round trip as the event.
  const [event] = await Promise.all([
    commit.find(commit.db.doc('events', eventId)),
    scope && readRecords(commit, scope),
  ]);
  return openDossier(commit, event, scope);
}

/** Someone else's event is reported as missing, so that its id reveals nothing. */
export async function openPublishedEvent(commit: CallerCommit, eventId: string, scope?: Scope) {
  const event = await commit.find(commit.db.doc('events', eventId));
  if (event.ownerId !== commit.user.id) throw new Refused('not_found');
  if (event.status === 'draft') throw new Refused('not_published');
  return openDossier(commit, event, scope);
}

/** Opens an engagement, cancelled or not, with its event and its need. */
export async function openEngagement(commit: Commit, engagementId: string) {
  const { eventId, needId } = await commit.find(commit.db.doc('engagements', engagementId));
  const scope = { needIds: [needId], engagementIds: [engagementId] };
  const dossier = await openEvent(commit, eventId, scope);
  return { dossier, engagement: dossier.getEngagement(engagementId) };
}

export async function openOwnEngagement(commit: CallerCommit, engagementId: string) {
  const opened = await openEngagement(commit, engagementId);
  const side = sideOf(opened.engagement, commit.user.id);
  if (!side) throw new Refused('not_found');
  return { ...opened, side };
}

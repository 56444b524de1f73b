import { cloneDeep } from 'es-toolkit';
import { sideOf, type Actor, type Engagement } from '../../../domain/model/engagements';
import type { Event, EventRecords, Need, TimelineEntry } from '../../../domain/model/events';
import { Refused } from '../../../domain/refusals';
import type { Commit } from '../core/commit';
import type { CallerCommit } from '../core/handlers';
import { settle } from './settle';

/**
 * An event with its needs and live engagements, open in one commit. Change the records in place:
 * when the commit saves, `settle` works out what follows and writes what differs.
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
    commit.beforeSave(() => settle(this));
  }

  need(needId: string): Need {
    const need = this.needs.find(({ id }) => id === needId);
    if (!need) throw new Refused('not_found');
    return need;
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

/** Opens an event that has been read in this commit. Open each event only once in a commit. */
export async function openDossier(
  commit: Commit,
  event: Event,
  known?: Engagement,
): Promise<Dossier> {
  const { db } = commit;
  const otherIds = event.engagementIds.filter(id => id !== known?.id);
  const [needs, others] = await Promise.all([
    commit.getAll(...event.needIds.map(id => db.need(id))),
    commit.getAll(...otherIds.map(id => db.doc('engagements', id))),
  ]);
  const present = <Doc>(docs: (Doc | undefined)[]) => docs.filter(doc => doc !== undefined);
  return new Dossier(commit, {
    event,
    needs: present(needs),
    engagements: present([...others, known]),
  });
}

export async function openEvent(commit: Commit, eventId: string): Promise<Dossier> {
  return openDossier(commit, await commit.find(commit.db.doc('events', eventId)));
}

/** Someone else's event is reported as missing, so that its id reveals nothing. */
export async function openOwnEvent(commit: CallerCommit, eventId: string): Promise<Dossier> {
  const event = await commit.find(commit.db.doc('events', eventId));
  if (event.ownerId !== commit.user.id) throw new Refused('not_found');
  return openDossier(commit, event);
}

export async function openPublishedEvent(commit: CallerCommit, eventId: string): Promise<Dossier> {
  const dossier = await openOwnEvent(commit, eventId);
  if (dossier.event.status === 'draft') throw new Refused('not_published');
  return dossier;
}

/** Opens an engagement, cancelled or not, within its event. */
export async function openEngagement(commit: Commit, engagementId: string) {
  const engagement = await commit.find(commit.db.doc('engagements', engagementId));
  const event = await commit.find(commit.db.doc('events', engagement.eventId));
  return { engagement, dossier: await openDossier(commit, event, engagement) };
}

export async function openOwnEngagement(commit: CallerCommit, engagementId: string) {
  const opened = await openEngagement(commit, engagementId);
  const side = sideOf(opened.engagement, commit.user.id);
  if (!side) throw new Refused('not_found');
  return { ...opened, side };
}

import { clientKeyOf, listOrderOf } from '../../../../domain/eventGroups';
import type { Event } from '../../../../domain/model/events';
import type { Parcel } from '../../../store/outbox';
import type { DraftParcel } from '../draftQueue';

/** What a card shows: a stored event, or a draft that only this phone has. */
export type EventRow = Pick<
  Event,
  | 'id'
  | 'title'
  | 'startAt'
  | 'endAt'
  | 'timeZone'
  | 'place'
  | 'client'
  | 'currency'
  | 'status'
  | 'ended'
  | 'engagementIds'
  | 'openNeedCount'
> & { unsynced?: true };

function rowOf({ input: { eventId, plan } }: Parcel<'saveDraft'>): EventRow {
  const progress = { ended: false, engagementIds: [], openNeedCount: plan.needs.length };
  return { ...plan, ...progress, id: eventId, status: 'draft', unsynced: true };
}

/** Stored events as they will be once the queue has synced. No parcel hides a published one. */
export function withQueuedDrafts(
  stored: Event[],
  parcels: DraftParcel[],
  clientKey: string | null,
): EventRow[] {
  const pending = parcels.filter(
    ({ action, input, refusal }) =>
      refusal?.code !== 'already_published' &&
      !(action === 'deleteDraft' && refusal?.code === 'edit_conflict') &&
      !stored.some(({ id, status }) => id === input.eventId && status !== 'draft'),
  );
  const untouched = stored.filter(({ id }) => !pending.some(({ input }) => input.eventId === id));
  const queued = pending
    .flatMap(parcel => (parcel.action === 'saveDraft' ? [rowOf(parcel)] : []))
    .filter(({ client }) => !clientKey || clientKeyOf(client) === clientKey);
  return [...queued, ...untouched].sort((a, b) => listOrderOf(a) - listOrderOf(b));
}

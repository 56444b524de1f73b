import { useShallow } from 'zustand/react/shallow';
import { EVENT_LIMITS, type BasePlans, type EventPlan } from '../../../domain/actions/events';
import { readCache, writeCache } from '../../services/storage/cache';
import { discardParcel, isRefused, post, useOutbox, type Parcel } from '../../store/outbox';
import { forget } from '../../store/remembered';

export type DraftParcel = Parcel<'saveDraft' | 'deleteDraft'>;

const isDraftParcel = (parcel: Parcel): parcel is DraftParcel =>
  parcel.action === 'saveDraft' || parcel.action === 'deleteDraft';

const parcelsFor = (eventId: string) =>
  useOutbox
    .getState()
    .parcels.filter(isDraftParcel)
    .filter(({ input }) => input.eventId === eventId);

/** The unsynced change of each draft that has one. */
export const useDraftParcels = () =>
  useOutbox(useShallow(({ parcels }) => parcels.filter(isDraftParcel)));

/** Where the editor remembers what has been typed about a saved event. */
export const formKeyOf = (eventId: string) => `event/${eventId}`;

/**
 * A draft as this phone last opened or saved it. Its cached documents will not do, because the
 * editor has closed by the time a save reaches them.
 */
export const lastKnownDraft = (eventId: string) => readCache<EventPlan>(`draft/${eventId}`);
export const noteDraft = (eventId: string, plan: EventPlan | null) =>
  writeCache(`draft/${eventId}`, plan);

/** `basePlans` is empty for a new draft. */
export function queueDraft(
  eventId: string,
  plan: EventPlan,
  basePlans: BasePlans = [],
): Promise<void> {
  noteDraft(eventId, plan);
  return replaceQueued({ action: 'saveDraft', input: { eventId, plan, basePlans } });
}

/** The base plans of a form that continues `queued`, which may reach the server unless it was refused. */
export function getBasePlansAfter(queued: Parcel<'saveDraft'>): BasePlans {
  const { plan, basePlans = null } = queued.input;
  if (!basePlans || isRefused(queued)) return basePlans;
  const plans = [...basePlans, plan];
  // Index 0 is kept because it is the stored version for as long as the device is offline.
  if (plans.length > EVENT_LIMITS.basePlans) plans.splice(1, 1);
  return plans;
}

/** The server keeps the draft if its version is not one of `basePlans`. */
export function queueDeletion(eventId: string, basePlans: BasePlans): Promise<void> {
  noteDraft(eventId, null);
  forget(formKeyOf(eventId));
  return replaceQueued({ action: 'deleteDraft', input: { eventId, basePlans } });
}

/** Drops what this phone holds of a draft, once the server has taken a later version. */
export function retireDraft(eventId: string): void {
  noteDraft(eventId, null);
  parcelsFor(eventId).forEach(discardParcel);
}

/** The earlier parcel goes only after the new one is in, so a crash between the two loses nothing. */
function replaceQueued(write: Extract<Parameters<typeof post>[0], Pick<DraftParcel, 'action'>>) {
  const earlier = parcelsFor(write.input.eventId);
  const posted = post(write);
  earlier.forEach(discardParcel);
  return posted;
}

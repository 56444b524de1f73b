import { difference, isEqual, union } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { getHeldSlot } from '../../../domain/capacity';
import { clientKeyOf, listOrderOf } from '../../../domain/eventGroups';
import { countRecords, deriveEventStatus, isLive } from '../../../domain/eventStatus';
import { briefOf, listingOf } from '../../../domain/eventViews';
import { linkTo } from '../../../domain/links';
import type { Event, EventCounters, Need } from '../../../domain/model/events';
import { MAX_AMOUNT } from '../../../domain/money';
import { waitingOn } from '../../../domain/workflow';
import { enqueue } from '../jobs/enqueue';
import { notify } from '../notifications/notify';
import type { Dossier } from './dossier';

/** Derives all that follows from an event's records, and writes what differs from the stored ones. */
export async function settleDossier(dossier: Dossier): Promise<void> {
  settleRecordIds(dossier);
  settleCounters(dossier);
  await closeRemainingNeeds(dossier);
  settleStatus(dossier);
  // The new status may be `completed`, which closes the open needs too.
  await closeRemainingNeeds(dossier);
  settleNeeds(dossier);
  settleEngagements(dossier);
  settleHeldSlots(dossier);
  settleListing(dossier);
  settleEvent(dossier);
}

const listIds = (records: { id: string }[] = []) => records.map(({ id }) => id);

function settleRecordIds({ event, needs, engagements, stored }: Dossier) {
  const removedNeedIds = difference(listIds(stored?.needs), listIds(needs));
  event.needIds = difference(union(event.needIds, listIds(needs)), removedNeedIds);
  const cancelledIds = listIds(engagements.filter(({ status }) => status === 'cancelled'));
  event.engagementIds = difference(
    union(event.engagementIds, listIds(engagements)),
    cancelledIds,
  ).sort();
}

/** Adds the change in the loaded records to the event's counters. The other records are unchanged. */
function settleCounters({ event, needs, engagements, stored }: Dossier) {
  const before = countRecords(stored?.needs ?? [], stored?.engagements ?? []);
  const after = countRecords(needs, engagements);
  for (const counter of Object.keys(after) as (keyof EventCounters)[])
    event[counter] += after[counter] - before[counter];
}

function settleStatus(dossier: Dossier) {
  const { commit, event } = dossier;
  const status = isLive(event) ? deriveEventStatus(event) : event.status;
  if (status === event.status) return;
  event.status = status;
  if (status === 'confirmed' && !event.ended) {
    dossier.log('event_confirmed', 'system');
    notify(commit, {
      userId: event.ownerId,
      type: 'event_confirmed',
      targetPath: linkTo.event(event.id),
      eventTitle: event.title,
    });
  }
  if (status === 'completed') {
    dossier.log('event_completed', 'system');
    commit.update(commit.db.doc('users', event.ownerId), {
      eventsCompleted: FieldValue.increment(1),
    });
    enqueue(commit, 'refreshReputation', { userId: event.ownerId });
  }
}

/** Closes the open needs of an event that has ended, completed or been cancelled. */
async function closeRemainingNeeds(dossier: Dossier) {
  const { event } = dossier;
  const isOver = event.status !== 'draft' && (event.ended || !isLive(event));
  if (!isOver || event.openNeedCount === 0) return;
  await dossier.loadRecords({ needIds: event.needIds });
  for (const need of dossier.needs) if (need.status === 'open') need.status = 'closed';
  event.openNeedCount = 0;
}

function searchOf(need: Need, { place, currency }: Event): Need['search'] {
  if (need.status !== 'open' || !place) return null;
  return { lat: place.lat, lng: place.lng, currency, ceiling: need.budgetCap ?? MAX_AMOUNT };
}

function settleNeeds({ commit, event, needs, stored }: Dossier) {
  const published = event.status !== 'draft';
  const follow = (needId: string) => published && enqueue(commit, 'syncNeed', { needId });

  for (const need of needs) {
    if (published) {
      need.event = briefOf(event, 'matched');
      need.search = searchOf(need, event);
    }
    const before = stored?.needs.find(({ id }) => id === need.id);
    if (isEqual(before, need)) continue;
    commit.writeChanges(commit.db.need(need.id), before, need);
    follow(need.id);
  }
  for (const { id } of stored?.needs ?? []) {
    if (needs.some(need => need.id === id)) continue;
    commit.delete(commit.db.need(id));
    follow(id);
  }
}

function settleEngagements({ commit, event, engagements, stored }: Dossier) {
  for (const engagement of engagements) {
    // A provider who is no longer booked learns nothing more about the event.
    if (engagement.status !== 'cancelled') engagement.event = briefOf(event, 'booked');
    engagement.waitingOn = waitingOn(engagement, commit.now);
    const before = stored?.engagements.find(({ id }) => id === engagement.id);
    if (isEqual(before, engagement)) continue;
    commit.writeChanges(commit.db.doc('engagements', engagement.id), before, engagement);
  }
}

function settleHeldSlots({ commit, engagements, stored }: Dossier) {
  for (const engagement of engagements) {
    const before = stored?.engagements.find(({ id }) => id === engagement.id);
    const slot = getHeldSlot(engagement);
    if (isEqual(slot, before ? getHeldSlot(before) : null)) continue;
    commit.merge(commit.db.doc('heldSlots', engagement.providerId), {
      byEngagementId: { [engagement.id]: slot ?? FieldValue.delete() },
    });
  }
}

function settleListing({ commit, event, stored }: Dossier) {
  const listing = listingOf(event);
  if (isEqual(listing, stored && listingOf(stored.event))) return;
  const ref = commit.db.doc('listings', event.id);
  if (listing) commit.set(ref, listing);
  else commit.delete(ref);
  if (event.interestCount > 0) enqueue(commit, 'syncInterests', { eventId: event.id });
}

function settleEvent({ commit, event, stored }: Dossier) {
  event.clientKey = clientKeyOf(event.client);
  event.listOrder = listOrderOf(event);
  if (isEqual(event, stored?.event)) return;
  event.updatedAt = commit.now;
  commit.writeChanges(commit.db.doc('events', event.id), stored?.event, event);

  const subject = { eventId: event.id };
  const before = stored && isLive(stored.event) ? stored.event : null;
  if (before && before.title !== event.title) enqueue(commit, 'retitleThreads', subject);
  for (const moment of ['startAt', 'endAt'] as const) {
    if (isLive(event) && before?.[moment] !== event[moment])
      enqueue(commit, 'tickEvent', subject, event[moment]);
  }
}

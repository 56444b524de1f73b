import { isEqual } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { getHeldSlot } from '../../../domain/capacity';
import { clientKeyOf, listOrderOf } from '../../../domain/eventGroups';
import { deriveEventStatus, isLive } from '../../../domain/eventStatus';
import { briefOf, listingOf } from '../../../domain/eventViews';
import { linkTo } from '../../../domain/links';
import type { Event, Need } from '../../../domain/model/events';
import { MAX_AMOUNT } from '../../../domain/money';
import { waitingOn } from '../../../domain/workflow';
import { enqueue } from '../jobs/enqueue';
import { notify } from '../notifications/notify';
import type { Dossier } from './dossier';

/** Derives all that follows from an event's records, and writes what differs from the stored ones. */
export function settle(dossier: Dossier): void {
  settleStatus(dossier);
  settleNeeds(dossier);
  settleEngagements(dossier);
  settleHeldSlots(dossier);
  settleListing(dossier);
  settleEvent(dossier);
}

function settleStatus(dossier: Dossier) {
  const { commit, event, needs, engagements } = dossier;
  const status = isLive(event) ? deriveEventStatus(needs, engagements) : event.status;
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

function searchOf(need: Need, { place, currency }: Event): Need['search'] {
  if (need.status !== 'open' || !place) return null;
  return { lat: place.lat, lng: place.lng, currency, ceiling: need.budgetCap ?? MAX_AMOUNT };
}

function settleNeeds({ commit, event, needs, stored }: Dossier) {
  const published = event.status !== 'draft';
  const follow = (needId: string) => published && enqueue(commit, 'syncNeed', { needId });

  for (const need of needs) {
    if (published) {
      if (need.status === 'open' && (event.ended || !isLive(event))) need.status = 'closed';
      need.event = briefOf(event, 'matched');
      need.search = searchOf(need, event);
    }
    if (stored?.needs.some(before => isEqual(before, need))) continue;
    commit.set(commit.db.need(need.id), need);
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
    if (stored?.engagements.some(before => isEqual(before, engagement))) continue;
    commit.set(commit.db.doc('engagements', engagement.id), engagement);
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

function settleEvent({ commit, event, needs, engagements, stored }: Dossier) {
  event.needIds = needs.map(({ id }) => id);
  event.openNeedCount = needs.filter(({ status }) => status === 'open').length;
  event.engagementIds = engagements
    .filter(({ status }) => status !== 'cancelled')
    .map(({ id }) => id)
    .sort();
  event.clientKey = clientKeyOf(event.client);
  event.listOrder = listOrderOf(event);
  if (isEqual(event, stored?.event)) return;
  commit.set(commit.db.doc('events', event.id), { ...event, updatedAt: commit.now });

  const subject = { eventId: event.id };
  const before = stored && isLive(stored.event) ? stored.event : null;
  if (before && before.title !== event.title) enqueue(commit, 'retitleThreads', subject);
  for (const moment of ['startAt', 'endAt'] as const) {
    if (isLive(event) && before?.[moment] !== event[moment])
      enqueue(commit, 'tickEvent', subject, event[moment]);
  }
}

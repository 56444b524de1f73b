import { isEqual } from 'es-toolkit';
import type { QueryDocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import { linkTo } from '../../../domain/links';
import { shownDistanceKm } from '../../../domain/matching';
import { matchId, type Match } from '../../../domain/model/bids';
import type { PublishedNeed } from '../../../domain/model/events';
import type { ProviderProfile } from '../../../domain/model/providers';
import type { Writer } from '../core/commit';
import { notify } from '../notifications/notify';

/** The fields of a match that copy its need. */
export function copiedFrom({
  event,
  search,
  category,
  note,
  budgetCap,
  cancelledBidId,
}: PublishedNeed) {
  return { event, open: search !== null, need: { category, note, budgetCap, cancelledBidId } };
}

/** The fields of a match that depend on the provider too. */
export function seenFrom(
  provider: ProviderProfile,
  { event, need }: ReturnType<typeof copiedFrom>,
) {
  return {
    distanceKm: shownDistanceKm(provider, event),
    capSkipped: need.budgetCap !== null && provider.currency !== event.currency,
  };
}

export function announce(
  writer: Writer,
  type: 'new_request' | 'bid_again',
  need: PublishedNeed,
  providerId: string,
): void {
  notify(writer, {
    id: `${matchId(need.id, providerId)}_${type}`,
    userId: providerId,
    type,
    targetPath: linkTo.request(need.id),
    eventTitle: need.event.title,
    category: need.category,
  });
}

/** Writes a match with its notification. The batch fails if the match exists, so neither repeats. */
export function sendRequest(
  batch: WriteBatch,
  writer: Writer,
  need: PublishedNeed,
  provider: ProviderProfile,
): void {
  const id = matchId(need.id, provider.userId);
  const copies = copiedFrom(need);
  batch.create(writer.db.doc('matches', id), {
    ...copies,
    ...seenFrom(provider, copies),
    id,
    needId: need.id,
    eventId: need.eventId,
    ownerId: need.ownerId,
    providerId: provider.userId,
    bidId: null,
    bidStatus: null,
    seen: false,
    dismissed: false,
    createdAt: writer.now,
  });
  announce(writer, 'new_request', need, provider.userId);
}

/** Updates a match and its bid's copy of the distance. The batch fails if the match changed since it was read. */
export function refreshRequest(
  batch: WriteBatch,
  { db }: Writer,
  snapshot: QueryDocumentSnapshot<Match>,
  fields: Partial<Match>,
): void {
  const match = snapshot.data();
  const fresh = { ...match, ...fields };
  if (isEqual(fresh, match)) return;
  batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
  if (match.bidId && fresh.distanceKm !== match.distanceKm)
    batch.update(db.doc('bids', match.bidId), { distanceKm: fresh.distanceKm });
}

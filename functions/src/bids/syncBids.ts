import { isEqual } from 'es-toolkit';
import { whenAndWhereOf } from '../../../domain/eventViews';
import { townOf } from '../../../domain/geo';
import type { Bid } from '../../../domain/model/bids';
import type { PublishedNeed } from '../../../domain/model/events';
import type { NotificationType } from '../../../domain/model/notifications';
import { blockedWith } from '../accounts/blocks';
import type { Backend } from '../core/backend';
import { transact } from '../core/commit';
import { pagesOf } from '../core/database';
import { knownTo } from '../matching/audience';
import { notifyOfBid } from './notices';
import { copyStatusToMatch } from './status';

/** Declines, expires or flags a need's bids so that they agree with it, a page at a time. */
export async function syncBids(backend: Backend, asRead: PublishedNeed): Promise<void> {
  const { db } = backend;
  const blocked = await blockedWith(db, asRead.ownerId);
  const synced = (bid: Bid, need: PublishedNeed) =>
    following(bid, knownTo(bid.providerId, need, blocked));

  for await (const page of pagesOf(db.all('bids').where('needId', '==', asRead.id))) {
    const outdated = page.filter(bid => !isEqual(bid.data(), synced(bid.data(), asRead)));
    if (outdated.length === 0) continue;

    await transact(backend, async commit => {
      const need = (await commit.find(db.need(asRead.id))) as PublishedNeed;
      let { bidCount } = need;
      for (const before of await commit.getAll(...outdated.map(({ ref }) => ref))) {
        if (!before) continue;
        const bid = synced(before, need);
        const news = newsOf(before, bid);
        commit.set(db.doc('bids', bid.id), bid);
        if (news) notifyOfBid(commit, 'provider', news, bid);
        if (bid.status === before.status) continue;
        copyStatusToMatch(commit, bid);
        bidCount -= 1;
      }
      commit.update(db.need(need.id), { bidCount });
    });
  }
}

function following(stored: Bid, { status, event }: PublishedNeed): Bid {
  const bid = { ...stored, event };
  if (bid.status === 'pending' && status !== 'open') {
    bid.status = status === 'filled' ? 'declined' : 'expired';
    bid.counterPrice = null;
  }
  if (bid.status === 'pending' && bid.eventRevision < event.revision) {
    bid.changed = true;
    bid.before ??= whenAndWhereOf(stored.event);
  }
  // An address that the organizer has stopped sharing must not live on as the earlier place.
  if (bid.before && !event.exactPlace)
    bid.before = { ...bid.before, place: townOf(bid.before.place) };
  return bid;
}

function newsOf(before: Bid, bid: Bid): NotificationType | null {
  if (before.status !== 'pending') return null;
  if (bid.status === 'declined') return 'bid_declined';
  if (bid.status === 'expired') return 'bid_expired';
  if (bid.event.revision !== before.event.revision) return 'event_moved';
  return bid.event.guestCount === before.event.guestCount ? null : 'guests_changed';
}

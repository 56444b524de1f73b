import { isEqual } from 'es-toolkit';
import { whenAndWhereOf } from '../../../domain/eventViews';
import type { Bid } from '../../../domain/model/bids';
import type { PublishedNeed } from '../../../domain/model/events';
import type { NotificationType } from '../../../domain/model/notifications';
import type { Backend } from '../core/backend';
import { transact } from '../core/commit';
import { pagesOf } from '../core/database';
import { notifyOfBid } from './notices';

/** Declines, expires or flags a need's bids so that they agree with it, a page at a time. */
export async function syncBids(backend: Backend, asRead: PublishedNeed): Promise<void> {
  const { db } = backend;
  for await (const page of pagesOf(db.all('bids').where('needId', '==', asRead.id))) {
    const outdated = page.filter(bid => !isEqual(bid.data(), following(bid.data(), asRead)));
    if (outdated.length === 0) continue;

    await transact(backend, async commit => {
      const need = (await commit.find(db.need(asRead.id))) as PublishedNeed;
      let { bidCount } = need;
      for (const before of await commit.getAll(...outdated.map(({ ref }) => ref))) {
        if (!before) continue;
        const bid = following(before, need);
        const news = newsOf(before, bid);
        commit.set(db.doc('bids', bid.id), bid);
        if (news) notifyOfBid(commit, 'provider', news, bid);
        if (bid.status !== before.status) bidCount -= 1;
      }
      commit.update(db.need(need.id), { bidCount });
    });
  }
}

function following(bid: Bid, { status, event }: PublishedNeed): Bid {
  if (bid.status !== 'pending') return { ...bid, event };
  if (status !== 'open')
    return {
      ...bid,
      event,
      counterPrice: null,
      status: status === 'filled' ? 'declined' : 'expired',
    };
  if (bid.eventRevision >= event.revision) return { ...bid, event };
  return { ...bid, event, changed: true, before: bid.before ?? whenAndWhereOf(bid.event) };
}

function newsOf(before: Bid, bid: Bid): NotificationType | null {
  if (before.status !== 'pending') return null;
  if (bid.status === 'declined') return 'bid_declined';
  if (bid.status === 'expired') return 'bid_expired';
  if (bid.event.revision !== before.event.revision) return 'event_moved';
  return bid.event.guestCount === before.event.guestCount ? null : 'guests_changed';
}

import { isEqual } from 'es-toolkit';
import { datesDiffer, listingOf, placesDiffer } from '../../../domain/eventViews';
import { linkTo } from '../../../domain/links';
import type { Event } from '../../../domain/model/events';
import type { Interest } from '../../../domain/model/listings';
import type { NotificationType } from '../../../domain/model/notifications';
import { transact } from '../core/commit';
import { pagesOf } from '../core/database';
import type { JobHandler } from '../jobs/kinds';
import { notify } from '../notifications/notify';

export const syncInterests: JobHandler<'syncInterests'> = async (backend, { eventId }) => {
  const { db } = backend;
  for await (const page of pagesOf(db.all('interests').where('eventId', '==', eventId))) {
    await transact(backend, async commit => {
      const refs = page.map(({ ref }) => ref);
      const [event, interests] = await Promise.all([
        commit.get(db.doc('events', eventId)),
        commit.getAll(...refs),
      ]);
      for (const before of interests) {
        if (!event || !before) continue;
        const interest = following(before, event);
        if (isEqual(interest, before)) continue;
        commit.set(db.doc('interests', interest.id), interest);
        const type = newsOf(before, interest);
        if (!type) continue;
        notify(commit, {
          type,
          userId: interest.seekerId,
          targetPath: linkTo.listing(eventId),
          eventTitle: interest.listing.title,
        });
      }
    });
  }
};

function following(interest: Interest, event: Event): Interest {
  const listing = listingOf(event);
  if (listing) return { ...interest, listing, state: 'listed' };
  // Seekers learn nothing more of an event once it has gone private.
  const cancelled = event.status === 'cancelled' && event.visibility === 'public';
  return { ...interest, state: cancelled ? 'cancelled' : 'unlisted' };
}

function newsOf(before: Interest, { state, listing }: Interest): NotificationType | null {
  if (state === 'cancelled') return 'listing_cancelled';
  const moved = datesDiffer(before.listing, listing) || placesDiffer(before.listing, listing);
  return moved ? 'listing_moved' : null;
}

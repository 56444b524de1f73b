import assert from 'node:assert/strict';
import { sumBy, uniqBy } from 'es-toolkit';
import { DAY, LIVE, NOT_CANCELLED, UNDELIVERED } from '../constants';
import { findStep, hasOpenProblem, isActive } from '../selectors';
import { assertEqual, assertFields } from './assertions';

function deriveStatus(state, { id: eventId, cancellation }) {
  if (cancellation) return 'cancelled';
  const engagements = state.list('engagements', { eventId, status: NOT_CANCELLED });
  if (engagements.length === 0) return 'open';
  const haveAllReached = status => engagements.every(engagement => findStep(engagement, status));
  if (haveAllReached('completed')) return 'completed';
  const openNeeds = state.list('needs', { eventId, status: 'open' });
  return openNeeds.length === 0 && haveAllReached('deposit_paid') ? 'confirmed' : 'booking';
}

export const WORKFLOW_INVARIANTS = {
  'a filled need has one engagement, and other needs have none'(state) {
    for (const need of state.list('needs')) {
      const engagements = state.list('engagements', { needId: need.id, status: NOT_CANCELLED });
      const expectedIds = need.status === 'filled' ? [need.acceptedBidId] : [];
      assertEqual(
        engagements.map(({ id }) => id),
        expectedIds,
        `engagements of need ${need.id}`,
      );
    }
    for (const { id, needId } of state.list('engagements')) {
      assert(state.get('needs', needId), `engagement ${id} has no need`);
      assertFields(state.get('bids', id), { status: 'accepted' }, `bid ${id}`);
    }
  },

  'a pending bid is on an open need of a live event, one per provider'(state, now) {
    const bids = state.list('bids', { status: 'pending' });
    for (const { id, needId, eventId } of bids) {
      assertFields(state.get('needs', needId), { status: 'open' }, `need of bid ${id}`);
      const { status, endAt } = state.get('events', eventId);
      assert(LIVE.includes(status) && now < endAt, `the event of bid ${id} is over`);
    }
    const distinctBids = uniqBy(bids, bid => `${bid.needId}/${bid.providerId}`);
    assertEqual(bids.length, distinctBids.length, 'pending bid count');
  },

  'event status follows from needs and engagements'(state) {
    for (const event of state.list('events').filter(({ status }) => status !== 'draft'))
      assertEqual(event.status, deriveStatus(state, event), `status of event ${event.id}`);
  },

  'steps are in workflow and time order, and end at the status'(state) {
    for (const { id, status, steps } of state.list('engagements')) {
      const expectedStatuses = NOT_CANCELLED.slice(0, steps.length);
      if (status === 'cancelled') expectedStatuses[steps.length - 1] = 'cancelled';
      assertEqual(
        steps.map(step => step.status),
        expectedStatuses,
        `steps of ${id}`,
      );
      assertEqual(steps.at(-1).status, status, `last step of ${id}`);
      const times = steps.map(({ at }) => at);
      assertEqual(
        times,
        times.toSorted((a, b) => a - b),
        `step times of ${id}`,
      );
    }
  },

  'auto-completion happens seven days after delivery'(state, now) {
    for (const engagement of state.list('engagements', { status: ['delivered', 'completed'] })) {
      const dueAt = findStep(engagement, 'delivered').at + 7 * DAY;
      const completion = findStep(engagement, 'completed');
      if (!completion)
        assert(now < dueAt || hasOpenProblem(engagement), `${engagement.id} is overdue`);
      else if (completion.by === 'system')
        assert(completion.at >= dueAt, `${engagement.id} completed early`);
    }
  },

  'each side reviews a completed engagement once, hidden until both have or 14 days pass'(
    state,
    now,
  ) {
    for (const { id, engagementId, fromId, toId, revealed } of state.list('reviews')) {
      const engagement = state.get('engagements', engagementId);
      assertEqual(engagement.status, 'completed', `engagement of review ${id}`);
      assertEqual(
        [fromId, toId].sort(),
        [engagement.ownerId, engagement.providerId].sort(),
        `parties of review ${id}`,
      );
      assertEqual(
        state.list('reviews', { engagementId, fromId }).length,
        1,
        `count of review ${id}`,
      );
      const isAnswered = state.list('reviews', { engagementId }).length === 2;
      const isDue = now >= findStep(engagement, 'completed').at + 14 * DAY;
      assertEqual(revealed, isAnswered || isDue, `revealed of review ${id}`);
    }
  },

  'a rating is the mean of the revealed reviews'(state) {
    for (const user of state.list('users')) {
      const reviews = state.list('reviews', { toId: user.id, revealed: true });
      const ratingSum = sumBy(reviews, ({ stars }) => stars);
      assertFields(user, { ratingSum, ratingCount: reviews.length }, `user ${user.id}`);
    }
  },

  'a listing exists exactly while its event is public and live'(state) {
    assertEqual(
      state.list('listings').map(({ id }) => id),
      state.list('events', { visibility: 'public', status: LIVE }).map(({ id }) => id),
      'listing ids',
    );
  },

  'a deleted or suspended user has no profile or open work'(state) {
    for (const { id } of state.list('users').filter(user => !isActive(user))) {
      const documents = [
        ...state.list('profiles', { id }),
        ...state.list('providerProfiles', { userId: id }),
        ...state.list('bids', { providerId: id, status: 'pending' }),
        ...state.list('engagements', { providerId: id, status: UNDELIVERED }),
        ...state.list('events', { ownerId: id, status: LIVE }),
      ];
      assertEqual(documents, [], `documents of inactive user ${id}`);
    }
  },

  'a deleted user has no match, draft, picture or personal data'(state) {
    for (const user of state.list('users', { deleted: true })) {
      const { id } = user;
      assertFields(user, { displayName: '', email: '', phone: null, city: null }, `user ${id}`);
      const documents = [
        ...state.list('matches', { providerId: id }),
        ...state.list('events', { ownerId: id, status: 'draft' }),
        ...state.list('pictures', { ownerId: id }),
        ...state.list('suspendedServices', { userId: id }),
      ];
      assertEqual(documents, [], `documents of deleted user ${id}`);
    }
  },

  "a photo is in the gallery or in one of its owner's albums"(state) {
    for (const { id, albumId, ownerId } of state.list('photos'))
      if (albumId !== null)
        assertFields(state.get('albums', albumId), { ownerId }, `album of photo ${id}`);
  },

  'the stored pictures are those of photos and avatars'(state) {
    const referencedUrls = [
      ...state.list('photos').flatMap(({ url, thumbnailUrl }) => [url, thumbnailUrl]),
      ...state.list('users').flatMap(({ avatarUrl }) => avatarUrl ?? []),
    ];
    const storedUrls = state.listEntries('pictures').map(([id]) => `picture/${id}.jpg`);
    assertEqual(storedUrls.sort(), referencedUrls.sort(), 'picture URLs');
  },
};

import { pick } from 'es-toolkit';
import { NOT_CANCELLED, UNDELIVERED } from '../constants';
import { isBlocked, listMembers } from '../selectors';
import { assertEqual, assertFields } from './assertions';

const LISTING_FIELDS = ['title', 'description', 'startAt', 'endAt', 'revision'];
const SUMMARY_FIELDS = [...LISTING_FIELDS, 'guestCount', 'currency'];

const getRating = ({ ratingSum, ratingCount }) => ({
  ratingAvg: ratingCount === 0 ? 0 : ratingSum / ratingCount,
  ratingCount,
});

const getPublicFields = user => ({
  ...pick(user, ['id', 'displayName', 'avatarUrl', 'deleted', 'completedCount']),
  ...getRating(user),
  phoneVerified: user.phone !== null,
});

function assertEventSummary(summary, event, exactPlace, subject) {
  assertFields(summary, { ...pick(event, SUMMARY_FIELDS), exactPlace }, `event of ${subject}`);
  const { lat, lng, label } = event.place.town;
  const place = exactPlace ? event.place : { lat, lng, formattedAddress: label, venue: '' };
  assertFields(summary.place, place, `place of ${subject}`);
}

function assertSameIds(actualIds, expectedIds, subject) {
  assertEqual(actualIds.toSorted(), expectedIds.toSorted(), subject);
}

export const COPY_INVARIANTS = {
  // Copies are detected by shape, so a field that the server forgets to refresh is checked too.
  'every copy of a person equals the account'(state) {
    for (const collectionId of Object.keys(state.collections)) {
      for (const [id, data] of state.listEntries(collectionId)) {
        for (const copy of Object.values(data).filter(value => value?.displayName !== undefined)) {
          const expected = pick(getPublicFields(state.get('users', copy.id)), Object.keys(copy));
          assertEqual(copy, expected, `person in ${collectionId}/${id}`);
        }
      }
    }
    for (const user of listMembers(state)) {
      const { id } = user;
      assertFields(state.get('profiles', id), getPublicFields(user), `profiles/${id}`);
      if (user.hasProviderProfile)
        assertFields(state.get('providerProfiles', id), getRating(user), `providerProfiles/${id}`);
    }
  },

  'every event summary equals the event, and has the address only where it is shared'(state, now) {
    for (const collectionId of ['needs', 'matches', 'bids']) {
      for (const data of state.list(collectionId)) {
        const event = state.get('events', data.eventId);
        if (event.status === 'draft') continue;
        const isShared = event.visibility === 'public' || event.shareAddress;
        // Blocking and unblocking leave the copies of past events as they are.
        const isHidden = now < event.endAt ? isBlocked(state, data) : !data.event.exactPlace;
        assertEventSummary(data.event, event, isShared && !isHidden, `${collectionId}/${data.id}`);
      }
    }
    for (const { id, eventId, event } of state.list('engagements', { status: NOT_CANCELLED }))
      assertEventSummary(event, state.get('events', eventId), true, `engagements/${id}`);
    for (const { id, eventId, eventTitle } of state.list('threads'))
      assertEqual(eventTitle, state.get('events', eventId).title, `title in threads/${id}`);
  },

  'every listing and interest equals the event'(state) {
    for (const listing of state.list('listings')) {
      const expected = pick(state.get('events', listing.id), [...LISTING_FIELDS, 'place']);
      assertFields(listing, expected, `listings/${listing.id}`);
    }
    for (const interest of state.list('interests')) {
      const copy = interest.state === 'listed' ? interest.listing : undefined;
      assertEqual(copy, state.get('listings', interest.eventId), `interests/${interest.id}`);
    }
  },

  'every match equals its need and its latest bid'(state) {
    for (const { id, needId, need, bidId, bidStatus, open } of state.list('matches')) {
      const source = state.get('needs', needId);
      assertFields(source, need, `need of matches/${id}`);
      assertEqual(open, source.status === 'open', `open of matches/${id}`);
      assertEqual(
        bidStatus,
        bidId && state.get('bids', bidId).status,
        `bidStatus of matches/${id}`,
      );
    }
  },

  "a provider's held slots equal their undelivered, agreed engagements"(state) {
    for (const { id: providerId } of state.list('users')) {
      const engagements = state.list('engagements', {
        providerId,
        status: UNDELIVERED,
        reconfirmFrom: null,
      });
      const expected = Object.fromEntries(
        engagements.map(({ id, eventId, event }) => [
          id,
          { id: eventId, ...pick(event, ['startAt', 'endAt']) },
        ]),
      );
      assertEqual(
        state.get('heldSlots', providerId)?.byEngagementId ?? {},
        expected,
        `heldSlots/${providerId}`,
      );
    }
  },

  "a need's counters equal its bids and matches"(state) {
    for (const need of state.list('needs').filter(({ event }) => event !== null)) {
      const needId = need.id;
      const expected = {
        bidCount: state.list('bids', { needId, status: 'pending' }).length,
        hasBids: state.list('bids', { needId }).length > 0,
        reach: state.list('matches', { needId }).length,
      };
      assertFields(need, expected, `needs/${needId}`);
    }
  },

  "an event's counters equal its needs, engagements and interests"(state) {
    for (const event of state.list('events')) {
      const listIds = (collectionId, filter) =>
        state.list(collectionId, { eventId: event.id, ...filter }).map(({ id }) => id);
      const subject = `events/${event.id}`;
      assertSameIds(event.needIds, listIds('needs'), `needIds of ${subject}`);
      assertSameIds(
        event.engagementIds,
        listIds('engagements', { status: NOT_CANCELLED }),
        `engagementIds of ${subject}`,
      );
      const expected = {
        openNeedCount: listIds('needs', { status: 'open' }).length,
        unpaidEngagementCount: listIds('engagements', { status: 'accepted' }).length,
        completedEngagementCount: listIds('engagements', { status: 'completed' }).length,
        interestCount: listIds('interests').length,
      };
      assertFields(event, expected, subject);
    }
  },

  "a user's counters equal their documents"(state) {
    for (const user of state.list('users')) {
      const { id } = user;
      const expected = {
        completedCount: state.list('engagements', { providerId: id, status: 'completed' }).length,
        eventsCompleted: state.list('events', { ownerId: id, status: 'completed' }).length,
        photoCount: state.list('photos', { ownerId: id }).length,
        albumCount: state.list('albums', { ownerId: id }).length,
      };
      assertFields(user, expected, `users/${id}`);
      const eventIds = state.list('interests', { seekerId: id }).map(({ eventId }) => eventId);
      assertSameIds(user.interestIds, eventIds, `interestIds of users/${id}`);
      const blockedIds = state.list('blocks', { blockerId: id }).map(({ blocked }) => blocked.id);
      assertSameIds(user.blockedIds, blockedIds, `blockedIds of users/${id}`);
    }
  },
};

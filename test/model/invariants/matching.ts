import assert from 'node:assert/strict';
import { distanceBetween } from 'geofire-common';
import { isBlocked } from '../selectors';

function isEligible(state, provider, need) {
  const { ownerId, place, currency } = state.get('events', need.eventId);
  const distanceKm = distanceBetween([provider.lat, provider.lng], [place.lat, place.lng]);
  const isCapped = need.budgetCap !== null && provider.currency === currency;
  return (
    provider.userId !== ownerId &&
    provider.category === need.category &&
    distanceKm <= provider.serviceRadiusKm &&
    (!isCapped || provider.minPrice <= need.budgetCap) &&
    !isBlocked(state, { ownerId, providerId: provider.userId })
  );
}

export const MATCHING_INVARIANTS = {
  'every eligible provider who is not paused has a match and its notification'(state) {
    const providers = state.list('providerProfiles', { paused: false });
    for (const need of state
      .list('needs', { status: 'open' })
      .filter(({ event }) => event !== null)) {
      const notifications = state.list('notifications', {
        type: 'new_request',
        targetPath: `requests/${need.id}`,
      });
      const notifiedIds = new Set(notifications.map(({ userId }) => userId));
      for (const { userId } of providers.filter(provider => isEligible(state, provider, need))) {
        assert(
          state.get('matches', `${need.id}_${userId}`),
          `${userId} has no match for ${need.id}`,
        );
        assert(notifiedIds.has(userId), `${userId} has no notification for ${need.id}`);
      }
    }
  },

  'an open match without a bid belongs to an eligible provider'(state) {
    for (const { id, providerId, needId } of state.list('matches', { open: true, bidId: null })) {
      const provider = state.get('providerProfiles', providerId);
      assert(
        provider && isEligible(state, provider, state.get('needs', needId)),
        `matches/${id} is stale`,
      );
    }
  },
};

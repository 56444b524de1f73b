import { distanceKm } from './geo';
import type { EventBrief, Need } from './model/events';
import type { Point } from './model/place';
import type { ProviderProfile } from './model/providers';

/** Whether a provider should get a request. A cap in another currency is not compared. */
export function isMatch(provider: ProviderProfile, { search, category, ownerId }: Need): boolean {
  return (
    search !== null &&
    provider.userId !== ownerId &&
    provider.category === category &&
    distanceKm(provider, search) <= provider.serviceRadiusKm &&
    (provider.currency !== search.currency || provider.minPrice <= search.ceiling)
  );
}

/** The distance that a provider is told: to the place in the brief, to a tenth of a kilometre. */
export const shownDistanceKm = (from: Point, event: EventBrief) =>
  Math.round(distanceKm(from, event.place) * 10) / 10;

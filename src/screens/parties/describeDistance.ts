import { distanceKm } from '../../../domain/geo';
import type { Place, Point } from '../../../domain/model/place';
import type { Format } from '../../hooks/useFormat';

const IN_TOWN_KM = 0.1;

/** How far `venue` is from the centre of `home`, the reader's city. */
export function describeDistance(home: Place, venue: Point, { t, distance }: Format): string {
  const km = distanceKm(home, venue);
  return km < IN_TOWN_KM
    ? t('parties.inTown', { town: home.city })
    : t('parties.distance', { distance: distance(km), town: home.city });
}

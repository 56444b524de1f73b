import { sortBy } from 'es-toolkit';
import { distanceKm } from '../../../domain/geo';
import type { Place, Point } from '../../../domain/model/place';
import type { Gazetteer } from './gazetteer';

/** The larger a town, the farther away it can be and still matter to a pin. */
const RINGS = [
  { count: 12, people: 0, km: Infinity },
  { count: 16, people: 10_000, km: 60 },
  { count: 10, people: 60_000, km: 100 },
  { count: 3, people: 750_000, km: 150 },
];
const FEWEST_PEOPLE = 500;

/**
 * The towns around a pin, the one that it belongs to first. Distance is weighed against size,
 * since much of a city lies nearer to a suburb's centre than to its own.
 */
export function townsAround(gazetteer: Gazetteer, pin: Point): Place[] {
  const towns = new Set(RINGS.flatMap(ring => gazetteer.nearest(pin, ring)));
  const weighed = [...towns].map(town => {
    const reach = Math.cbrt(Math.max(gazetteer.populations[town]!, FEWEST_PEOPLE));
    return { town, remoteness: distanceKm(pin, gazetteer.centreOf(town)) / reach };
  });
  return sortBy(weighed, ['remoteness']).map(({ town }) => gazetteer.placeOf(town));
}

import type { Place, Point } from './model/place';

const EARTH_RADIUS_KM = 6371.0088;
const ALL_LONGITUDES = { minLng: -180, maxLng: 180 };
const radians = (angle: number) => (angle * Math.PI) / 180;
const degrees = (angle: number) => (angle * 180) / Math.PI;

export interface Box {
  minLat: number;
  maxLat: number;
  minLng: number;
  maxLng: number;
}

/** Great-circle distance by the haversine formula. */
export function distanceKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/**
 * The smallest box around a circle. Its longitudes continue past ±180 instead of wrapping, and span
 * -180 to 180 when the circle contains a pole.
 */
export function getUnwrappedBox(centre: Point, radiusKm: number): Box {
  const arc = radiusKm / EARTH_RADIUS_KM;
  const minLat = Math.max(-90, centre.lat - degrees(arc));
  const maxLat = Math.min(90, centre.lat + degrees(arc));
  if (minLat === -90 || maxLat === 90) return { minLat, maxLat, ...ALL_LONGITUDES };
  const halfWidth = degrees(Math.asin(Math.sin(arc) / Math.cos(radians(centre.lat))));
  return { minLat, maxLat, minLng: centre.lng - halfWidth, maxLng: centre.lng + halfWidth };
}

const reachesAntimeridian = ({ minLng, maxLng }: Box) => minLng <= -180 || maxLng >= 180;

/** The smallest box around a circle. It spans all longitudes across a pole or longitude 180. */
export function boxAround(centre: Point, radiusKm: number): Box {
  const box = getUnwrappedBox(centre, radiusKm);
  return reachesAntimeridian(box) ? { ...box, ...ALL_LONGITUDES } : box;
}

/** Zero, and for a circle that reaches longitude 180, the full turn that maps it to the other side. */
export function listLongitudeOffsets(centre: Point, radiusKm: number): number[] {
  if (!reachesAntimeridian(getUnwrappedBox(centre, radiusKm))) return [0];
  return [0, centre.lng > 0 ? -360 : 360];
}

/** The same town with a venue line and a pin. */
export function placeAt(place: Place, venue: string, { lat, lng }: Point): Place {
  const formattedAddress = venue ? `${venue}, ${place.town.label}` : place.town.label;
  return { ...place, venue, lat, lng, formattedAddress };
}

/** A place with its venue line and pin taken away. */
export const townOf = (place: Place) => placeAt(place, '', place.town);

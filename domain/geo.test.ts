import fc from 'fast-check';
import { distanceKm, getUnwrappedBox, listLongitudeOffsets } from './geo';

const MAX_RADIUS_KM = 500;

const containsPoint = ({ minLat, maxLat, minLng, maxLng }, { lat, lng }) =>
  minLat <= lat && lat <= maxLat && minLng <= lng && lng <= maxLng;

const createDegrees = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map(hundredths => hundredths / 100);

test.each([
  [
    'longitude 180',
    createDegrees(-18, -16),
    fc.oneof(createDegrees(178, 180), createDegrees(-180, -178)),
  ],
  ['the North Pole', createDegrees(86, 90), createDegrees(-180, 180)],
])('near %s, an offset puts each point of a circle inside its box', (_, lat, lng) => {
  const points = fc.record({ lat, lng });
  fc.assert(
    fc.property(points, points, (centre, point) => {
      const radiusKm = distanceKm(centre, point) + 1;
      fc.pre(radiusKm <= MAX_RADIUS_KM);
      const box = getUnwrappedBox(centre, radiusKm);
      return listLongitudeOffsets(point, MAX_RADIUS_KM).some(offset =>
        containsPoint(box, { ...point, lng: point.lng + offset }),
      );
    }),
    { numRuns: 1000 },
  );
});

test('a circle far from longitude 180 needs no second offset', () => {
  expect(listLongitudeOffsets({ lat: -17, lng: -48 }, MAX_RADIUS_KM)).toEqual([0]);
});

import fc from 'fast-check';
import { distanceKm } from './geo';
import { boxWithin, fallsIn, PERIODS, periodsAt } from './outings';
import { venueTimeToInstant } from './time';

const ZONE = 'America/New_York';
// In March 2031 the 3rd is a Monday, and the clocks go forward on Sunday the 9th.
const march = dayAndTime => venueTimeToInstant(`2031-03-${dayAndTime}`, ZONE).epochMs;

test.each([
  ['03T10:00', '03T20:00', '03T23:00', ['all', 'tonight']],
  ['03T23:30', '04T01:00', '04T06:00', ['all', 'tonight']],
  ['03T10:00', '03T08:00', '03T10:00', []],
  ['03T10:00', '05T20:00', '05T23:00', ['all', 'midweek']],
  ['03T10:00', '07T20:00', '07T23:00', ['all', 'weekend']],
  ['03T10:00', '06T12:00', '08T23:00', ['all', 'midweek', 'weekend']],
  ['07T10:00', '07T20:00', '07T23:00', ['all', 'tonight', 'weekend']],
  ['03T10:00', '10T04:59', '10T06:00', ['all', 'weekend']],
  ['03T10:00', '10T05:00', '10T06:00', ['all', 'later']],
  ['09T21:00', '15T20:00', '15T23:00', ['all', 'later']],
])('on March %s, an event from %s to %s is in %j', (now, start, end, expected) => {
  const periods = periodsAt(march(now), ZONE);
  const event = { startAt: march(start), endAt: march(end) };
  expect(PERIODS.filter(name => fallsIn(event, periods[name]))).toEqual(expected);
});

test('no corner of the box within a circle lies outside it', () => {
  const whole = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(whole(-80, 80), whole(-180, 180), whole(1, 500), (lat, lng, km) => {
      const box = boxWithin({ lat, lng }, km);
      for (const edge of [box.minLat, box.maxLat])
        expect(distanceKm({ lat, lng }, { lat: edge, lng: box.maxLng })).toBeLessThanOrEqual(km);
    }),
  );
});

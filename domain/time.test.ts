import { coverageOf, instantToVenueTime, venueTimeToInstant } from './time';
import { formatSpan } from './timeText';

const at = Date.parse;

afterEach(() => jest.restoreAllMocks());

test.each([
  ['2031-06-14T16:00', 'Europe/Rome', '2031-06-14T14:00Z'],
  ['2031-02-12T09:00', 'Australia/Sydney', '2031-02-11T22:00Z'],
  ['2031-01-01T00:15', 'Asia/Tokyo', '2030-12-31T15:15Z'],
])('%s in %s is %s, both ways', (local, zone, instant) => {
  expect(venueTimeToInstant(local, zone)).toEqual({ ok: true, epochMs: at(instant) });
  expect(instantToVenueTime(at(instant), zone)).toBe(local);
});

test.each([
  ['2000-10-08T03:59Z', '2000-10-07T23:59'],
  ['2000-10-08T04:00Z', '2000-10-08T01:00'],
  ['2000-10-11T12:00Z', '2000-10-11T09:00'],
  ['2000-10-15T02:59Z', '2000-10-14T23:59'],
  ['2000-10-15T03:00Z', '2000-10-14T23:00'],
])('%s is %s in a zone whose daylight saving time lasted one week', (instant, expected) => {
  expect(instantToVenueTime(at(instant), 'America/Boa_Vista')).toBe(expected);
});

test('a time that the clocks repeat means the first', () => {
  expect(venueTimeToInstant('2031-11-02T01:30', 'America/New_York')).toEqual({
    ok: true,
    epochMs: at('2031-11-02T05:30Z'),
  });
});

test.each([
  ['2031-03-09T02:30', 'America/New_York', 'time_skipped'],
  ['2031-03-30T00:30', 'Atlantic/Azores', 'time_skipped'],
  ['2031-02-30T10:00', 'Europe/Rome', 'time_invalid'],
  ['soon', 'Europe/Rome', 'time_invalid'],
  ['2031-02-03T10:00', 'Mars/Olympus', 'time_zone_unknown'],
])('%s in %s is refused as %s', (local, zone, reason) => {
  expect(venueTimeToInstant(local, zone)).toEqual({ ok: false, reason });
});

test('Kolkata works on an engine that knows only Asia/Calcutta', () => {
  const Real = Intl.DateTimeFormat;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === 'Asia/Kolkata') throw new RangeError('Incorrect timeZone');
    return new Real(locale, options);
  });
  expect(instantToVenueTime(at('2031-05-01T12:00Z'), 'Asia/Kolkata')).toBe('2031-05-01T17:30');
});

describe('a party from 22:00 to 03:00 in Rome', () => {
  const party = { startAt: at('2031-06-14T20:00Z'), endAt: at('2031-06-15T01:00Z') };

  test('shows both days, and its zone to a reader elsewhere', () => {
    expect(formatSpan(party, 'Europe/Rome', 'en-GB', 'Europe/Paris')).toMatch(
      /14\sJun.*22:00 – .*15\sJun.*3:00$/,
    );
    expect(formatSpan(party, 'Europe/Rome', 'en-GB', 'America/New_York')).toMatch(
      /22:00.*\(GMT\+2\)$/,
    );
  });

  test('is not covered by availability that ends at 22:00', () => {
    expect(coverageOf({ availableFrom: 0, availableTo: party.startAt }, party)).toBe(0);
  });
});

import { findClash } from './clashes';

const inTokyo = (start, end) => ({
  startAt: Date.parse(`2031-06-${start}:00+09:00`),
  endAt: Date.parse(`2031-06-${end}:00+09:00`),
  place: { timeZone: 'Asia/Tokyo' },
});

test.each([
  ['14T07:00', '14T08:00', 'blocked'],
  ['13T22:00', '14T03:00', 'blocked'],
  ['12T10:00', '16T10:00', 'blocked'],
  ['13T20:00', '14T00:00', null],
  ['15T00:00', '15T05:00', null],
])('with the 14th blocked, an event from %s to %s at the venue is %s', (start, end, clash) => {
  const settings = { capacity: null, blockedDays: ['2031-06-14'] };
  expect(findClash({ eventId: 'new', event: inTokyo(start, end) }, settings, [])).toBe(clash);
});

test('a booking clashes only with another event, and only when there is no room for both', () => {
  const heldSlot = { id: 'gala', ...inTokyo('14T18:00', '14T22:00') };
  const clash = (eventId, capacity) =>
    findClash({ eventId, event: inTokyo('14T20:00', '14T23:00') }, { capacity, blockedDays: [] }, [
      heldSlot,
    ]);
  expect(clash('party', 1)).toBe('booked');
  expect(clash('party', 2)).toBeNull();
  expect(clash('gala', 1)).toBeNull();
});

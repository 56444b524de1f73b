import fc from 'fast-check';
import { hasRoom } from './capacity';

const booking = (eventId, startAt, endAt, more = {}) => ({
  eventId,
  event: { startAt, endAt },
  status: 'confirmed',
  reconfirmFrom: null,
  ...more,
});
const evening = { id: 'new', startAt: 18, endAt: 22 };

test.each([
  ['an overlapping event fills a capacity of one', 1, [booking('a', 20, 23)], false],
  ['events that only touch do not clash', 1, [booking('a', 12, 18), booking('b', 22, 23)], true],
  ['another need of the same event takes no more room', 1, [booking('new', 18, 22)], true],
  [
    'two needs of another event take one slot',
    2,
    [booking('a', 18, 22), booking('a', 18, 22)],
    true,
  ],
  ['one event after another takes one slot', 2, [booking('a', 17, 20), booking('b', 20, 23)], true],
  [
    'a booking that awaits reconfirmation holds none',
    1,
    [booking('a', 18, 22, { reconfirmFrom: {} })],
    true,
  ],
  ['a cancelled booking holds none', 1, [booking('a', 18, 22, { status: 'cancelled' })], true],
  ['no limit always has room', null, [booking('a', 18, 22), booking('b', 18, 22)], true],
])('%s', (_, capacity, bookings, expected) => {
  expect(hasRoom(capacity, evening, bookings)).toBe(expected);
});

test('room agrees with counting events hour by hour', () => {
  const spans = fc.array(
    fc.tuple(fc.integer({ min: 10, max: 26 }), fc.integer({ min: 1, max: 8 })),
  );
  const agrees = (capacity, drawn) => {
    const bookings = drawn.map(([start, hours], index) =>
      booking(`e${index}`, start, start + hours),
    );
    const freeAt = hour =>
      bookings.filter(({ event }) => event.startAt <= hour && hour < event.endAt).length < capacity;
    expect(hasRoom(capacity, evening, bookings)).toBe([18, 19, 20, 21].every(freeAt));
  };
  fc.assert(fc.property(fc.integer({ min: 1, max: 4 }), spans, agrees), { numRuns: 500 });
});

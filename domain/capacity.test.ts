import fc from 'fast-check';
import { getHeldSlot, hasRoom } from './capacity';

const createSlot = (id, startAt, endAt) => ({ id, startAt, endAt });
const evening = createSlot('new', 18, 22);
const booking = {
  eventId: 'a',
  event: { startAt: 18, endAt: 22 },
  status: 'confirmed',
  reconfirmFrom: null,
};

test('a confirmed booking holds the times of its event', () => {
  expect(getHeldSlot(booking)).toEqual(createSlot('a', 18, 22));
});

test.each([
  ['awaits reconfirmation', { reconfirmFrom: {} }],
  ['is cancelled', { status: 'cancelled' }],
])('a booking that %s holds no slot', (_, fields) => {
  expect(getHeldSlot({ ...booking, ...fields })).toBeNull();
});

test.each([
  ['an overlapping event fills a capacity of one', 1, [createSlot('a', 20, 23)], false],
  [
    'events that only touch do not clash',
    1,
    [createSlot('a', 12, 18), createSlot('b', 22, 23)],
    true,
  ],
  ['another need of the same event takes no more room', 1, [createSlot('new', 18, 22)], true],
  [
    'two needs of another event take one slot',
    2,
    [createSlot('a', 18, 22), createSlot('a', 18, 22)],
    true,
  ],
  [
    'one event after another takes one slot',
    2,
    [createSlot('a', 17, 20), createSlot('b', 20, 23)],
    true,
  ],
  ['no limit always has room', null, [createSlot('a', 18, 22), createSlot('b', 18, 22)], true],
])('%s', (_, capacity, heldSlots, expected) => {
  expect(hasRoom(capacity, evening, heldSlots)).toBe(expected);
});

test('room agrees with counting events hour by hour', () => {
  const spans = fc.array(
    fc.tuple(fc.integer({ min: 10, max: 26 }), fc.integer({ min: 1, max: 8 })),
  );
  const assertAgreement = (capacity, drawn) => {
    const heldSlots = drawn.map(([start, hours], index) =>
      createSlot(`e${index}`, start, start + hours),
    );
    const isFreeAt = hour =>
      heldSlots.filter(({ startAt, endAt }) => startAt <= hour && hour < endAt).length < capacity;
    expect(hasRoom(capacity, evening, heldSlots)).toBe([18, 19, 20, 21].every(isFreeAt));
  };
  fc.assert(fc.property(fc.integer({ min: 1, max: 4 }), spans, assertAgreement), { numRuns: 500 });
});

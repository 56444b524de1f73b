import { impactOfEdit } from './eventImpact';

const event = { startAt: 1, endAt: 2, guestCount: 80, place: { formattedAddress: 'Rome' } };
const need = (key, status, bidCount) => ({ id: `e-${key}`, eventId: 'e', status, bidCount });
const records = {
  event,
  needs: [need('music', 'open', 3), need('decor', 'open', 2), need('food', 'filled', 4)],
  engagements: [{ status: 'confirmed' }, { status: 'delivered' }],
};

test.each([
  ['a rename', { title: 'Gala' }, [], {}],
  ['more guests', { guestCount: 90 }, [], { toldOfGuests: 5 }],
  ['a later end', { endAt: 3, guestCount: 90 }, [], { flagged: 5, reconfirms: 1 }],
  ['a move and a removal', { startAt: 0 }, ['decor'], { flagged: 3, reconfirms: 1, expires: 2 }],
])('who is affected by %s', (_, changes, removedKeys, expected) => {
  const impacts = impactOfEdit(records, { ...event, ...changes }, removedKeys);
  expect(Object.fromEntries(impacts.map(({ effect, count }) => [effect, count]))).toEqual(expected);
});

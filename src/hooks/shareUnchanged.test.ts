import { shareUnchanged } from './shareUnchanged';

const createEvent = title => ({ title, place: { city: 'Austin' } });

test('an equal document keeps its identity', () => {
  const previous = createEvent('Gala');
  expect(shareUnchanged(previous, createEvent('Gala'))).toBe(previous);
});

test('an equal row keeps its identity in a changed list', () => {
  const previous = [createEvent('Gala')];
  const rows = shareUnchanged(previous, [createEvent('Gala'), createEvent('Picnic')]);
  expect(rows[0]).toBe(previous[0]);
});

test.each([
  ['a first value', undefined, createEvent('Gala')],
  ['a deleted document', createEvent('Gala'), null],
  ['a changed row', [createEvent('Gala')], [createEvent('Picnic')]],
  ['a removed row', [createEvent('Gala'), createEvent('Picnic')], [createEvent('Picnic')]],
])('%s gives the new value', (_, previous, next) => {
  expect(shareUnchanged(previous, next)).toEqual(next);
});

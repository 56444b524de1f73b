import { withQueuedDrafts } from './eventRows';

const stored = (id, status) => ({ id, status, title: `Stored ${id}`, startAt: 5 });
const saving = (eventId, client = '', refusal = null) => ({
  action: 'saveDraft',
  input: { eventId, plan: { title: `Queued ${eventId}`, startAt: 1, client, needs: [] } },
  refusal,
});
const deleting = eventId => ({ action: 'deleteDraft', input: { eventId }, refusal: null });
const titles = (...given) => withQueuedDrafts(...given).map(({ title }) => title);

test('queued changes add, replace and remove drafts', () => {
  const drafts = ['a', 'b', 'c'].map(id => stored(id, 'draft'));
  expect(titles(drafts, [saving('new'), saving('a'), deleting('b')], null)).toEqual([
    'Queued new',
    'Queued a',
    'Stored c',
  ]);
});

test('no queued change hides a published event or lists it as a draft', () => {
  const parcels = [saving('a'), deleting('b'), saving('c', '', { code: 'already_published' })];
  expect(titles([stored('a', 'open'), stored('b', 'open')], parcels, null)).toEqual([
    'Stored a',
    'Stored b',
  ]);
});

test('the client filter covers queued drafts', () => {
  expect(titles([], [saving('a', 'ACME'), saving('b', 'Globex')], 'acme')).toEqual(['Queued a']);
});

import { linesOf } from './lines';

const sent = (id, time) => ({ id, sentAt: Date.parse(time) });
const queued = messageId => ({ input: { messageId } });
const idsOf = (...args) => linesOf(...args).map(({ id }) => id);

test("days break at the reader's midnight", () => {
  const messages = [
    sent('c', '2031-06-15T05:10Z'),
    sent('b', '2031-06-15T04:50Z'),
    sent('a', '2031-06-14T20:00Z'),
  ];
  expect(idsOf(messages, [], 'America/Chicago')).toEqual([
    'c',
    '2031-06-15',
    'b',
    'a',
    '2031-06-14',
  ]);
  expect(idsOf(messages, [], 'Asia/Tokyo')).toEqual(['c', 'b', 'a', '2031-06-15']);
});

test('queued messages come last, and one that has arrived shows once', () => {
  const lines = linesOf([sent('a', '2031-06-14T20:00Z')], ['a', 'b', 'c'].map(queued), 'UTC');
  expect(lines.map(({ kind, id }) => `${kind} ${id}`)).toEqual([
    'unsent c',
    'unsent b',
    'sent a',
    'day 2031-06-14',
  ]);
});

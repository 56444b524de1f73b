import { boundsOf, clientKeyOf, groupOf, listOrderOf, shownStatusOf } from './eventGroups';

const event = (status, year, ended = false) => ({ status, ended, startAt: Date.UTC(year, 0) });

test('events sort by group: the soonest ahead first, and the latest behind first', () => {
  const inOrder = [
    event('draft', 2099),
    event('open', 2030),
    event('open', 2031),
    event('confirmed', 2028),
    event('open', 2026, true),
    event('confirmed', 2025, true),
    event('completed', 2026, true),
    event('cancelled', 2099),
  ];
  expect([...inOrder].reverse().sort((a, b) => listOrderOf(a) - listOrderOf(b))).toEqual(inOrder);
  for (const each of inOrder) {
    const { first, last } = boundsOf(groupOf(each));
    expect(listOrderOf(each)).toBeGreaterThanOrEqual(first);
    expect(listOrderOf(each)).toBeLessThanOrEqual(last);
  }
});

test('a live event shows as ended from its end, before the schedule has run', () => {
  const shown = (status, now) => shownStatusOf({ status, ended: false, endAt: 100 }, now);
  expect([shown('open', 99), shown('open', 100), shown('draft', 100)]).toEqual([
    'open',
    'ended',
    'draft',
  ]);
});

test('a client is the same however it is capitalised or spaced', () => {
  expect(clientKeyOf('ACME  Corp')).toBe(clientKeyOf('Acme corp'));
});

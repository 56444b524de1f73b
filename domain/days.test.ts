import { daysFrom, monthAfter } from './days';

test('a run of days includes both ends and a leap day', () => {
  expect(daysFrom('2032-02-28', '2032-03-01')).toEqual(['2032-02-28', '2032-02-29', '2032-03-01']);
  expect(daysFrom('2031-03-09', '2031-03-09')).toEqual(['2031-03-09']);
});

test('months turn across the end of a year', () => {
  expect(monthAfter('2031-12')).toBe('2032-01');
  expect(monthAfter('2031-01', -1)).toBe('2030-12');
});

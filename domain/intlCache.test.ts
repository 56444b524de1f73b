import {
  clearIntlResults,
  getComputedIntlResults,
  MAX_INTL_RESULTS,
  memoizeIntlCall,
  restoreIntlResults,
  revalidateIntlResults,
} from './intlCache';

afterEach(() => {
  revalidateIntlResults();
  clearIntlResults();
});

test('a result is computed once, even if it is 0', () => {
  const compute = jest.fn(() => 0);
  const getOffset = memoizeIntlCall('offset', compute);

  expect([getOffset(7), getOffset(7)]).toEqual([0, 0]);
  expect(compute).toHaveBeenCalledTimes(1);
});

test('each name and argument has its own result', () => {
  const formatDay = memoizeIntlCall('day', day => `Day ${day}`);
  const formatYear = memoizeIntlCall('year', year => `Year ${year}`);
  formatDay(1);
  formatDay(2);
  formatYear(1);

  expect(getComputedIntlResults()).toEqual({
    'day 1': 'Day 1',
    'day 2': 'Day 2',
    'year 1': 'Year 1',
  });
});

test('-0 is formatted as 0', () => {
  const formatNumber = memoizeIntlCall('number', value => value.toLocaleString('en-US'));

  expect(formatNumber(-0)).toBe('0');
});

test('the cache holds at most MAX_INTL_RESULTS entries across all names', () => {
  const formatDay = memoizeIntlCall('day', String);
  const formatYear = memoizeIntlCall('year', String);
  for (let index = 0; index < MAX_INTL_RESULTS; index++) formatDay(index);
  formatYear(0);

  expect(Object.keys(getComputedIntlResults()).length).toBeLessThanOrEqual(MAX_INTL_RESULTS);
});

describe('with restored results', () => {
  beforeEach(() => restoreIntlResults({ 'zone 0': 'Europe/Rome', 'locale 0': 'en-GB' }));

  test('a restored result is returned without computing it', () => {
    const compute = jest.fn();
    const getZone = memoizeIntlCall('zone', compute);

    expect(getZone()).toBe('Europe/Rome');
    expect(compute).not.toHaveBeenCalled();
  });

  test('revalidation passes if every result that was used is unchanged', () => {
    const getZone = memoizeIntlCall('zone', () => 'Europe/Rome');
    getZone();

    expect(revalidateIntlResults()).toBe(true);
  });

  test('revalidation fails if a result that was used has changed', () => {
    const getZone = memoizeIntlCall('zone', () => 'Europe/Rome');
    const getLocale = memoizeIntlCall('locale', () => 'en-US');
    getZone();
    getLocale();

    expect(revalidateIntlResults()).toBe(false);
  });

  test('an unused result is not returned after revalidation', () => {
    const getZone = memoizeIntlCall('zone', () => 'Asia/Tokyo');
    revalidateIntlResults();

    expect(getZone()).toBe('Asia/Tokyo');
  });
});

import {
  clearIntlResults,
  getComputedIntlResults,
  getIntlResult,
  MAX_INTL_RESULTS,
  restoreIntlResults,
  revalidateIntlResults,
} from './intlCache';

afterEach(() => {
  revalidateIntlResults();
  clearIntlResults();
});

test('a result is computed once, even if it is 0', () => {
  const compute = jest.fn(() => 0);

  expect([getIntlResult('offset', compute), getIntlResult('offset', compute)]).toEqual([0, 0]);
  expect(compute).toHaveBeenCalledTimes(1);
});

test('the cache holds at most MAX_INTL_RESULTS entries', () => {
  for (let index = 0; index <= MAX_INTL_RESULTS; index++)
    getIntlResult(`day ${index}`, () => index);

  expect(Object.keys(getComputedIntlResults()).length).toBeLessThanOrEqual(MAX_INTL_RESULTS);
});

describe('with restored results', () => {
  beforeEach(() => restoreIntlResults({ zone: 'Europe/Rome', locale: 'en-GB' }));

  test('a restored result is returned without computing it', () => {
    const compute = jest.fn();

    expect(getIntlResult('zone', compute)).toBe('Europe/Rome');
    expect(compute).not.toHaveBeenCalled();
  });

  test('revalidation passes if every result that was used is unchanged', () => {
    getIntlResult('zone', () => 'Europe/Rome');

    expect(revalidateIntlResults()).toBe(true);
  });

  test('revalidation fails if a result that was used has changed', () => {
    getIntlResult('zone', () => 'Europe/Rome');
    getIntlResult('locale', () => 'en-US');

    expect(revalidateIntlResults()).toBe(false);
  });

  test('an unused result is not returned after revalidation', () => {
    revalidateIntlResults();

    expect(getIntlResult('zone', () => 'Asia/Tokyo')).toBe('Asia/Tokyo');
  });
});

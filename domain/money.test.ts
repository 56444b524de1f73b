import fc from 'fast-check';
import {
  balanceOf,
  CURRENCIES,
  depositOf,
  editableAmount,
  formatMoney,
  MAX_AMOUNT,
  parseAmount,
  totalsOf,
} from './money';

describe('parseAmount', () => {
  test.each([
    ['1000', 'USD', 'en-US', 100000],
    ['1,000', 'USD', 'en-US', 100000],
    ['$1,000.00', 'USD', 'en-US', 100000],
    [' 1 000 ', 'USD', 'en-US', 100000],
    ['1000 USD', 'USD', 'en-US', 100000],
    ['1000,00 us$', 'USD', 'es-ES', 100000],
    ['1.200,50', 'EUR', 'en-US', 120050],
    ['1,200.50', 'EUR', 'es-ES', 120050],
    ['1 200,5 €', 'EUR', 'es-ES', 120050],
    ["1'200.50", 'CHF', 'en-US', 120050],
    ['8,50', 'USD', 'en-US', 850],
    ['.5', 'USD', 'en-US', 50],
    ['12.', 'USD', 'en-US', 1200],
    ['1.200', 'EUR', 'es-ES', 120000],
    ['1.200.000', 'EUR', 'en-US', 120000000],
    ['1,00,000', 'INR', 'en-US', 10000000],
    ['１００００', 'JPY', 'en-US', 10000],
    ['1.250', 'KWD', 'en-US', 1250],
  ])('reads %j as %s in %s', (typed, currency, locale, minor) => {
    expect(parseAmount(typed, currency, locale)).toEqual({ ok: true, minor });
  });

  test.each([
    ['', 'amount_empty'],
    ['-5', 'amount_negative'],
    ['1e3', 'amount_not_a_number'],
    ['abc', 'amount_not_a_number'],
    ['1,2,3', 'amount_not_a_number'],
    ['10 50', 'amount_not_a_number'],
    ['1,000,50', 'amount_not_a_number'],
    ['12.3456', 'amount_too_precise'],
    ['0.125', 'amount_too_precise'],
    ['1.200', 'amount_ambiguous'],
    ['€50', 'amount_other_currency'],
    ['9007199254740993', 'amount_too_large'],
  ])('refuses %j as %s', (typed, reason) => {
    expect(parseAmount(typed, 'USD', 'en-US')).toEqual({ ok: false, reason });
  });

  test('reads back whatever a field was filled with', () => {
    const cases = [
      fc.integer({ min: 0, max: MAX_AMOUNT }),
      fc.constantFrom(...CURRENCIES),
      fc.constantFrom('en-US', 'es-ES', 'es-MX'),
    ];
    fc.assert(
      fc.property(...cases, (minor, currency, locale) => {
        const shown = editableAmount(minor, currency, locale);
        expect(parseAmount(shown, currency, locale)).toEqual({ ok: true, minor });
      }),
      { numRuns: 2000, seed: 1 },
    );
  });
});

test.each([
  [100000, 20000, 80000],
  [29998, 6000, 23998],
  [10003, 2001, 8002],
])('a price of %d splits into a deposit of %d and a balance of %d', (price, deposit, balance) => {
  expect([depositOf(price), balanceOf(price)]).toEqual([deposit, balance]);
});

test('amounts show the decimals that ISO 4217 gives their currency', () => {
  expect(formatMoney(20000, 'USD', 'en-US')).toBe('$200.00');
  expect(formatMoney(2001, 'JPY', 'en-US')).toBe('¥2,001');
  expect(formatMoney(1500, 'IQD', 'en-US')).toMatch(/1\.500$/);
});

test('totals keep currencies apart', () => {
  const usd = amount => ({ amount, currency: 'USD' });
  const eur = { amount: 7, currency: 'EUR' };
  expect(totalsOf([usd(1), eur, usd(2)])).toEqual([usd(3), eur]);
});

test('negative zero is formatted without a sign', () => {
  expect(formatMoney(-0, 'GBP', 'en-GB')).toBe('£0.00');
});

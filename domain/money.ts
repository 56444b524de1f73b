import type { TCurrencyCode } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import { memoizeIntlCall } from './intlCache';

export interface Money {
  amount: number;
  currency: string;
}

/** In minor units. Sums of hundreds of such amounts are still exact. */
export const MAX_AMOUNT = 10_000_000_000_000;
export const DEPOSIT_PERCENT = 20;

export type AmountFault =
  | 'amount_empty'
  | 'amount_negative'
  | 'amount_not_a_number'
  | 'amount_other_currency'
  | 'amount_ambiguous'
  | 'amount_too_precise'
  | 'amount_too_large';
type ParsedAmount = { ok: true; minor: number } | { ok: false; reason: AmountFault };

// ISO 4217 gives X codes to metals and accounting units, and to these shared currencies.
const SHARED_CURRENCIES = ['XAF', 'XCD', 'XCG', 'XOF', 'XPF'];

export const CURRENCIES = Object.entries(currencies)
  .filter(
    ([code, { withdrawn }]) => !withdrawn && (code[0] !== 'X' || SHARED_CURRENCIES.includes(code)),
  )
  .map(([code]) => code);

/** ISO 4217 facts. `Intl` disagrees with the standard on the decimals of some currencies. */
export const currencyFacts = (currency: string) => currencies[currency as TCurrencyCode];

export const depositOf = (priceMinor: number) => Math.round((priceMinor * DEPOSIT_PERCENT) / 100);
export const balanceOf = (priceMinor: number) => priceMinor - depositOf(priceMinor);

/** One total per currency, since different currencies are never added. */
export function totalsOf(amounts: Money[]): Money[] {
  const totals = new Map<string, number>();
  for (const { amount, currency } of amounts) {
    totals.set(currency, (totals.get(currency) ?? 0) + amount);
  }
  return [...totals].map(([currency, amount]) => ({ amount, currency }));
}

function createMoneyFormatter(currency: string, locale: string) {
  const { decimals } = currencyFacts(currency);
  let format: Intl.NumberFormat | undefined;
  return memoizeIntlCall(`${locale} ${currency}`, minor => {
    format ??= new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    return format.format(minor / 10 ** decimals);
  });
}

const formattersByLocale: Record<string, Record<string, (minor: number) => string>> = {};

export function formatMoney(minor: number, currency: string, locale: string): string {
  const formatters = (formattersByLocale[locale] ??= {});
  formatters[currency] ??= createMoneyFormatter(currency, locale);
  return formatters[currency](minor);
}

const decimalMarkOf = (locale: string) =>
  new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';

/** The amount with a point and all its decimals, as files and other programs expect it. */
export function plainAmount(minor: number, currency: string): string {
  const { decimals } = currencyFacts(currency);
  return (minor / 10 ** decimals).toFixed(decimals);
}

/** The amount as a field shows it. `parseAmount` reads it back unchanged. */
export function editableAmount(minor: number, currency: string, locale: string): string {
  return plainAmount(minor, currency).replace(/\.0+$/, '').replace('.', decimalMarkOf(locale));
}

/** Reads an amount as people type it: either separator style, spaces, a symbol or the code. */
export function parseAmount(text: string, currency: string, locale: string): ParsedAmount {
  const refuse = (reason: AmountFault): ParsedAmount => ({ ok: false, reason });
  const typed = text.normalize('NFKC').trim();
  if (!typed) return refuse('amount_empty');

  const [, before = '', figure, after = ''] =
    /^(\D*?)([.,]?\d(?:[\d\s.,'’]*\d)?)[.,]?(\D*)$/.exec(typed) ?? [];
  if (!figure) return refuse('amount_not_a_number');
  if (/[-−–(]/.test(before)) return refuse('amount_negative');
  // In "Rs.50" the point may end the symbol or start the decimals.
  if (/[a-z]$/i.test(before) && /^[.,]/.test(figure)) return refuse('amount_ambiguous');
  const unitFault = faultInUnit(before, currency) ?? faultInUnit(after, currency);
  if (unitFault) return refuse(unitFault);

  const { decimals } = currencyFacts(currency);
  const parts = splitFigure(figure, decimals, decimalMarkOf(locale));
  if (typeof parts === 'string') return refuse(parts);
  const fraction = parts.fraction.replace(/0+$/, '');
  if (fraction.length > decimals) return refuse('amount_too_precise');
  const minor = Number(parts.whole + fraction.padEnd(decimals, '0'));
  return minor > MAX_AMOUNT ? refuse('amount_too_large') : { ok: true, minor };
}

function faultInUnit(text: string, currency: string): AmountFault | null {
  const bare = (unit: string) => unit.replace(/[\s.]/g, '').toUpperCase();
  const unit = bare(text);
  const names = (code: string) => {
    const { symbol, symbolNative } = currencyFacts(code);
    const spellings = [code, symbol, symbolNative, code + symbol, code.slice(0, 2) + symbol];
    return spellings.some(spelling => bare(spelling.normalize('NFKC')) === unit);
  };
  if (!unit || names(currency)) return null;
  return CURRENCIES.some(names) ? 'amount_other_currency' : 'amount_not_a_number';
}

/** Digits in groups of three, or in the Indian style, with one kind of separator. */
const GROUPED = /^[1-9]\d{0,2}(?=([\s.,'’]))(?:\1\d{2,3})*\1\d{3}$/;

function splitFigure(figure: string, decimals: number, decimalMark: string) {
  const digits = (text: string) => text.replace(/\D/g, '');
  const [, whole = figure, mark, fraction = ''] = /^(.*)([.,])(\d+)$/.exec(figure) ?? [];

  if (GROUPED.test(figure)) {
    const couldBeDecimal = mark === decimalMark && !whole.includes(mark);
    if (!couldBeDecimal) return { whole: digits(figure), fraction: '' };
    if (decimals < 3) return 'amount_ambiguous';
  }
  const wellFormed = /^\d*$/.test(whole) || (GROUPED.test(whole) && !whole.includes(mark ?? ''));
  return wellFormed ? { whole: digits(whole), fraction } : 'amount_not_a_number';
}

import type { Language } from '../../../domain/model/people';
import { CURRENCIES, currencyFacts } from '../../../domain/money';
import en from '../../i18n/locales/en/currencies.json';
import es from '../../i18n/locales/es/currencies.json';

// The names follow Unicode CLDR. They ship with the app because Hermes has no `Intl.DisplayNames`,
// and has `Intl.NumberFormat.prototype.formatToParts` only on Android.
const NAMES: Record<Language, Record<string, string>> = { en, es };

export const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'MXN', 'CAD', 'AUD'];

export const getCurrencyName = (code: string, language: Language) =>
  NAMES[language][code] ?? currencyFacts(code).name;

const COMBINING_MARKS = /[\u0300-\u036f]/g;

const normalizeText = (text: string) =>
  text.normalize('NFKD').replace(COMBINING_MARKS, '').toUpperCase();

/** The codes that start with `query`, then those whose names or symbol contain each of its words. */
export function searchCurrencies(query: string, language: Language): string[] {
  const normalizedQuery = normalizeText(query).trim();
  const words = normalizedQuery.split(/\s+/);
  const codes = [...COMMON_CURRENCIES, ...CURRENCIES];
  const codeMatches = codes.filter(code => code.startsWith(normalizedQuery));
  const nameMatches = codes.filter(code => {
    const { native, symbol } = currencyFacts(code);
    const text = normalizeText(`${code} ${getCurrencyName(code, language)} ${native} ${symbol}`);
    return words.every(word => text.includes(word));
  });
  return [...new Set([...codeMatches, ...nameMatches])];
}

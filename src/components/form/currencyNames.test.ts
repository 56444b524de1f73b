import { LANGUAGES } from '../../../domain/model/people';
import { CURRENCIES } from '../../../domain/money';
import en from '../../i18n/locales/en/currencies.json';
import es from '../../i18n/locales/es/currencies.json';
import { getCurrencyName, searchCurrencies } from './currencyNames';

test.each(LANGUAGES)('every currency has a name in %s', language => {
  expect(Object.keys({ en, es }[language])).toEqual(CURRENCIES);
});

test.each([
  ['en', 'Japanese Yen'],
  ['es', 'Yen japonés'],
])('the name of JPY in %s is %s', (language, expectedName) => {
  expect(getCurrencyName('JPY', language)).toBe(expectedName);
});

test.each([
  ['a translated name', 'libra esterlina', 'GBP'],
  ['a name without its accent', 'dolar canadiense', 'CAD'],
  ['words in any order and case', ' MEXICANO  peso ', 'MXN'],
  ['a native name', '日本円', 'JPY'],
  ['a symbol', '€', 'EUR'],
])('a Spanish search matches %s', (_, query, expectedCode) => {
  expect(searchCurrencies(query, 'es')).toEqual([expectedCode]);
});

test('a code match precedes name matches', () => {
  expect(searchCurrencies('ron', 'es').slice(0, 2)).toEqual(['RON', 'CZK']);
});

test('common currencies precede other matches', () => {
  expect(searchCurrencies('dolar', 'es').slice(0, 3)).toEqual(['USD', 'CAD', 'AUD']);
});

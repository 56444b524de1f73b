import { escapeRegExp } from 'es-toolkit';
import { CURRENCIES, currencyFacts, MAX_AMOUNT } from '../../../../domain/money';
import { matchAny, splitTerms } from '../text';
import { isExplicitGuestCount, isImplicitGuestCount, isYear } from './guestCount';
import type { NumberToken } from './numbers';

const PESOS = ['MXN', 'ARS', 'CLP', 'COP', 'DOP', 'UYU', 'PHP'];
const DOLLARS = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD'];

/** The currencies that a unit can mean. The first applies unless the user's own is listed. */
const UNIT_CURRENCIES: Record<string, string[]> = {
  $: [...DOLLARS, ...PESOS],
  'dollar, dollars, bucks, dolar, dolares': DOLLARS,
  'peso, pesos': PESOS,
  us$: ['USD'],
  'c$, ca$': ['CAD'],
  'a$, au$': ['AUD'],
  'r$, reais': ['BRL'],
  '€, euro, euros': ['EUR'],
  '£, pounds, quid, libras': ['GBP'],
  '¥, yen, yenes': ['JPY', 'CNY'],
  '₹, rs, rupees, rupias': ['INR', 'PKR', 'LKR', 'NPR'],
  'francs, francos': ['CHF'],
  'kr, kronor, kroner': ['SEK', 'NOK', 'DKK', 'ISK'],
  soles: ['PEN'],
  '₩': ['KRW'],
};
const CODES_THAT_ARE_WORDS = ['ALL', 'BOB', 'CUP', 'GEL', 'MAD', 'MOP', 'PEN', 'RON', 'TOP', 'TRY'];

const CURRENCIES_BY_UNIT = new Map<string, string[]>();
for (const code of CURRENCIES) {
  if (!CODES_THAT_ARE_WORDS.includes(code)) CURRENCIES_BY_UNIT.set(code.toLowerCase(), [code]);
}
for (const [units, codes] of Object.entries(UNIT_CURRENCIES)) {
  for (const unit of splitTerms(units)) CURRENCIES_BY_UNIT.set(unit, codes);
}

const UNIT = `(?<![a-z])(${[...CURRENCIES_BY_UNIT.keys()].map(escapeRegExp).join('|')})(?![a-z])`;
// A symbol between two numbers belongs to the one that it touches: "for 80 $5000", "500€ 80 guests".
const UNIT_PREFIX = new RegExp(`(?:(?<!\\d ?)${UNIT} |(?<!\\d)${UNIT})$`);
const UNIT_SUFFIX = new RegExp(`^ ?(?:de )?${UNIT}(?!\\d| of\\b)`);

const BUDGET_WORD = matchAny(
  `budget(?:ed)?, spend(?:ing)?, afford, presupuesto, gastar(?:me|nos)?`,
);
const FILLER = matchAny(`is, of, to, at, a, be, would, will, should, about, around, roughly, approx,
  approximately, maybe, like, only, just, now, up, under, below, over, between, no, not, more, than,
  max, maximum, total, cap, limit, es, de, del, son, unos, sobre, entre, hasta, mas, maximo,
  aproximado, alrededor, solo, como, sera, seria`);
const BUDGET_PREFIX = new RegExp(
  `${BUDGET_WORD}(?: (?:for|para) [a-z ]+ (?:is|es))?(?:[ :=~-]|${FILLER})*$`,
);
const BUDGET_SUFFIX = new RegExp(
  `^ ${matchAny('(?:total |max )?budget, to (?:spend|play with|work with), set aside, available, de presupuesto, para gastar')}` +
    `(?!(?:[ :=~-]|${FILLER})*[$€£]?\\d+(?! ?(?:guests|people)|\\d))`,
);
const PER_GUEST_SUFFIX = new RegExp(
  `^ ?(?:(?:per|a|each|for each|por|por cada|/) ?` +
    `${matchAny('head, person, guest, plate, attendee, kid, child, pax, persona, cabeza, invitado, cubierto, comensal, nino')}` +
    `|${matchAny('pp, p/p, each, apiece, cada 1')})`,
);
/** "Under 3000" is a budget only when no noun follows and it is too large to be an age or a count. */
const LIMIT_PREFIX = new RegExp(
  `${matchAny('under, max, maximum, no more than, at most, we have, i have, got, tenemos, tengo, maximo, no mas de, menos de')} $`,
);
const LIMIT_SUFFIX = new RegExp(
  `^ ${matchAny('max, tops, total, all in, for everything, para todo, como maximo, en total')}`,
);
/** Matches the text before the last number of "gala, 300 guests, 40000". */
const AFTER_GUEST_COUNT = /\b(?:guests|people|invitados|personas)[,;] $/;
const CLAUSE_END = /^(?:$|[,.;!?])/;
const MIN_UNLABELED_BUDGET = 500;

/** Money that is income or was already spent, and distances such as "5k run". */
const NON_BUDGET_PREFIX = new RegExp(
  `${matchAny(`tickets?, entry, admission, charge, charging, rais(?:e|ing), goal, prizes?, donations?,
    paid, spent, entradas?, recaudar, premios?, pagamos, pagado`)}(?: [a-z]+){0,2}[ :]*[$€£]?$`,
);
const NON_BUDGET_SUFFIX = new RegExp(
  `^ (?:(?:a|per|in|fun|charity|cash|de|en|la|por) )?${matchAny(`tickets?, entry, admission, cover,
    prizes?, donations?, entradas?, premios?, run, race, walk, marathon`)}`,
);
const NON_MONEY_ABBREVIATION = /\b(?:charity|annual|run|race|carrera(?: de)?|an?|in|en) $/;
const AGE_OR_TIME_SUFFIX = new RegExp(
  `^ ${matchAny('st, nd, rd, th, years?, yo, hours?, days?, nights?, am, pm, anos, horas, dias')}`,
);
const RESOLUTION_SUFFIX = /^ (?:video|projector|screen|tv|camera|drone|live)/;

export interface Amount extends NumberToken {
  /** Null when the text names no currency. */
  currency: string | null;
  isPerGuest: boolean;
  /** Whether a word such as "budget" labels the amount. */
  isLabeled: boolean;
}

function resolveCurrency(unit: string, defaultCurrency: string): string {
  const codes = CURRENCIES_BY_UNIT.get(unit)!;
  return codes.includes(defaultCurrency) ? defaultCurrency : codes[0]!;
}

function parseAmountToken(token: NumberToken, defaultCurrency: string): Amount {
  const prefix = UNIT_PREFIX.exec(token.textBefore);
  const unit = UNIT_SUFFIX.exec(token.textAfter)?.[1] ?? prefix?.[1] ?? prefix?.[2];
  const textBefore = token.textBefore.replace(UNIT_PREFIX, '');
  const textAfter = token.textAfter.replace(UNIT_SUFFIX, '');
  // In "low budget 2031 wedding", "budget" is an adjective and the number is a year.
  const isYearOfEvent =
    isYear(token) && /\bbudget $/.test(textBefore) && !CLAUSE_END.test(textAfter);
  return {
    ...token,
    textBefore,
    textAfter: textAfter.replace(PER_GUEST_SUFFIX, ''),
    currency: unit ? resolveCurrency(unit, defaultCurrency) : null,
    isPerGuest: PER_GUEST_SUFFIX.test(textAfter),
    isLabeled:
      (BUDGET_PREFIX.test(textBefore) && (Boolean(unit) || !isYearOfEvent)) ||
      (BUDGET_SUFFIX.test(textAfter) &&
        (Boolean(unit) || !(isYear(token) || isImplicitGuestCount(token)))),
  };
}

function isBudgetAmount(amount: Amount): boolean {
  const { textBefore, textAfter } = amount;
  if (!amount.currency && (isExplicitGuestCount(amount) || AGE_OR_TIME_SUFFIX.test(textAfter)))
    return false;
  if (amount.isLabeled) return true;
  if (NON_BUDGET_PREFIX.test(textBefore) || NON_BUDGET_SUFFIX.test(textAfter)) return false;
  if (amount.currency || amount.isPerGuest) return true;
  if (amount.isAbbreviated)
    return !NON_MONEY_ABBREVIATION.test(textBefore) && !RESOLUTION_SUFFIX.test(textAfter);
  const hasLimitPrefix = LIMIT_PREFIX.test(textBefore) || AFTER_GUEST_COUNT.test(textBefore);
  const isLimit = LIMIT_SUFFIX.test(textAfter) || (hasLimitPrefix && CLAUSE_END.test(textAfter));
  return (
    isLimit &&
    amount.value >= MIN_UNLABELED_BUDGET &&
    !isYear(amount) &&
    !isImplicitGuestCount(amount)
  );
}

/** Selects the `tokens` that are money to spend. A number is never money without evidence. */
export const findAmounts = (tokens: NumberToken[], defaultCurrency: string): Amount[] =>
  tokens.map(token => parseAmountToken(token, defaultCurrency)).filter(isBudgetAmount);

/** Converts `amount` to minor units. Null if it is out of range, or per guest with no `guestCount`. */
export function toMinorUnits(
  amount: Amount | undefined,
  currency: string,
  guestCount: number | null,
): number | null {
  if (!amount || (amount.currency ?? currency) !== currency) return null;
  const unitAmount = Math.round(amount.value * 10 ** currencyFacts(currency).decimals);
  const total = amount.isPerGuest ? unitAmount * (guestCount ?? 0) : unitAmount;
  return total >= 1 && total <= MAX_AMOUNT ? total : null;
}

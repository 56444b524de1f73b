import { matchAny } from '../text';

const assignValues = (words: string, first: number, step: number) =>
  words.split(' ').map((word, index) => [word, first + index * step] as const);

const NUMBER_WORDS = new Map([
  ...assignValues('one two three four five six seven eight nine ten eleven twelve', 1, 1),
  ...assignValues('thirteen fourteen fifteen sixteen seventeen eighteen nineteen', 13, 1),
  ...assignValues('twenty thirty forty fifty sixty seventy eighty ninety', 20, 10),
  ...assignValues('uno dos tres cuatro cinco seis siete ocho nueve diez once doce', 1, 1),
  ...assignValues('trece catorce quince dieciseis diecisiete dieciocho diecinueve', 13, 1),
  ...assignValues('veinte treinta cuarenta cincuenta sesenta setenta ochenta noventa cien', 20, 10),
  ...assignValues('veintiuno veintidos veintitres veinticuatro veinticinco', 21, 1),
  ...assignValues('veintiseis veintisiete veintiocho veintinueve', 26, 1),
  ...assignValues('ciento doscientos trescientos cuatrocientos quinientos', 100, 100),
  ...assignValues('seiscientos setecientos ochocientos novecientos', 600, 100),
  ...assignValues('doscientas trescientas cuatrocientas quinientas', 200, 100),
]);

const MULTIPLIERS = new Map(
  Object.entries({
    dozen: 12,
    hundred: 100,
    thousand: 1e3,
    mil: 1e3,
    lakh: 1e5,
    lakhs: 1e5,
    million: 1e6,
    millon: 1e6,
    millones: 1e6,
  }),
);

const NUMBER_WORD = matchAny([...NUMBER_WORDS.keys(), ...MULTIPLIERS.keys()].join(', '));
const MULTIPLIER = matchAny([...MULTIPLIERS.keys()].join(', '));
/** "and" joins "a hundred and fifty" and "treinta y cinco", but not "between two and three". */
const NUMBER_JOINER = '(?:(?<=hundred|thousand) and|(?<=nta) y)? ';
const SPELLED_NUMBER = new RegExp(
  `(?:\\b\\d+(?:\\.\\d+)? ${MULTIPLIER}|${NUMBER_WORD})(?:${NUMBER_JOINER}${NUMBER_WORD})*`,
  'g',
);

function parseSpelledNumber(phrase: string): number {
  let total = 0;
  let group = 0;
  for (const word of phrase.split(' ')) {
    const multiplier = MULTIPLIERS.get(word);
    if (!multiplier) group += NUMBER_WORDS.get(word) ?? (Number(word) || 0);
    else if (multiplier < 1000) group = (group || 1) * multiplier;
    else {
      total += (group || 1) * multiplier;
      group = 0;
    }
  }
  return Math.round(total + group);
}

const MONTH = matchAny(`jan(?:uary)?, feb(?:ruary)?, march, apr(?:il)?, may, june?, july?,
  aug(?:ust)?, sept?(?:ember)?, oct(?:ober)?, nov(?:ember)?, dec(?:ember)?, enero, febrero, marzo,
  abril, mayo, junio, julio, agosto, septiembre, octubre, noviembre, diciembre`);
const DATE_OR_TIME = new RegExp(
  [
    `\\b\\d{1,2} (?:de |of )?${MONTH}`,
    `${MONTH} \\d{1,2}(?=,? ?\\b\\d)`,
    '\\b\\d{1,4}[/.-]\\d{1,2}[/.-]\\d{1,4}\\b',
    '\\b\\d{1,2}[/:]\\d{1,2}\\b',
  ].join('|'),
  'g',
);

/** Grouped by points or commas, also in the Indian style, or by spaces when it is a round number. */
const GROUPED_DIGITS = /\b\d{1,3}(?:(?:,\d\d)*(?:[.,]\d{3})+|(?: \d00)+)(?!\d)/g;

/**
 * Rewrites each number in normalized `text` as plain digits with a decimal point, and removes the
 * digits of dates and times. "5.000", "5,000" and "five thousand" all become "5000".
 */
export const normalizeNumbers = (text: string) =>
  text
    .replace(DATE_OR_TIME, 'date')
    .replace(GROUPED_DIGITS, digits => digits.replace(/\D/g, ''))
    .replace(/(?<=\d),(?=\d{1,2}(?!\d))/g, '.')
    .replace(/(?<=\d)(?=[a-z])|(?<=[a-z])(?=\d)/g, ' ')
    .replace(SPELLED_NUMBER, phrase => String(parseSpelledNumber(phrase)));

export interface NumberToken {
  value: number;
  /** Whether it has a suffix such as "k" or "grand". */
  isAbbreviated: boolean;
  textBefore: string;
  textAfter: string;
}

const CONTEXT_LENGTH = 60;
const SUFFIX_FACTORS: Record<string, number> = { k: 1e3, grand: 1e3, m: 1e6 };
const NUMBER = /(\d+(?:\.\d+)?)(?: (k|grand|m)\b)?\+?/g;
const RANGE_SEPARATOR = /^ ?[$€£]? ?(?:[-–]|to|or|a|o) ?[$€£]?$/;
const BETWEEN_SEPARATOR = /^ ?[$€£]? (?:and|y) [$€£]?$/;

/** Finds the numbers in the output of `normalizeNumbers`. A range yields its upper bound. */
export function findNumbers(text: string): NumberToken[] {
  const tokens: NumberToken[] = [];
  let previousEnd = 0;
  for (const { 0: matched, 1: digits, 2: suffix = '', index } of text.matchAll(NUMBER)) {
    const end = index + matched.length;
    const token = {
      value: Number(digits) * (SUFFIX_FACTORS[suffix] ?? 1),
      isAbbreviated: suffix === 'k' || suffix === 'grand',
      textBefore: text.slice(Math.max(0, index - CONTEXT_LENGTH), index),
      textAfter: text.slice(end, end + CONTEXT_LENGTH),
    };
    const previous = tokens.at(-1);
    if (previous && isRange(previous, text.slice(previousEnd, index), token)) {
      token.textBefore = previous.textBefore;
      tokens.pop();
    }
    tokens.push(token);
    previousEnd = end;
  }
  return tokens;
}

function isRange(lower: NumberToken, separator: string, upper: NumberToken): boolean {
  if (lower.value >= upper.value) return false;
  const followsBetween = /\b(?:between|entre) [$€£]?$/.test(lower.textBefore);
  return (followsBetween ? BETWEEN_SEPARATOR : RANGE_SEPARATOR).test(separator);
}

import { keyOf, wordsOf, type Word } from './words';

const LONGEST_NAME = 8;
/** The most words that a county, a region, a postcode and a country take up together. */
const LONGEST_TAIL = 10;
export const STREET_WORDS = new Set(
  'street st road rd avenue ave lane ln drive dr boulevard blvd way square plaza hall'.split(' '),
);
const SEPARATOR = /[,;(\n，、،]|\s[-–—/|@]\s/;
const TRAILING_SEPARATORS = /[\s,;(，、،/|@–—-]+$/;
/** "City of Perth" is Perth, with no venue line. */
const TRAILING_TITLE = /\b((the )?(city|town|village|borough) of|(ciudad|ville) de)\s+$/i;

export interface QueryWord extends Word {
  /** A house number or a postcode. */
  isNumber: boolean;
  /** Whether a comma, a number or the start of the query sets it off from what goes before. */
  opensPart: boolean;
}

/** One way to cut a query into a venue line, a town's name and the areas that the town lies in. */
export interface Reading {
  venue: string;
  key: string;
  /** The position of the first word after the name. */
  tailAt: number;
  /** Whether the query itself shows that the name starts, or ends, where this reading has it. */
  clearStart: boolean;
  clearEnd: boolean;
}

export function queryWordsOf(query: string): QueryWord[] {
  const isNumber = ({ text }: Word) => /\d/.test(text);
  return wordsOf(query).map((word, position, words) => {
    const before = words[position - 1];
    const opensPart =
      !before ||
      [before, word].some(isNumber) ||
      SEPARATOR.test(query.slice(before.end, word.start));
    return { ...word, isNumber: isNumber(word), opensPart };
  });
}

export function readingsOf(query: string, words: QueryWord[]): Reading[] {
  const readings: Reading[] = [];
  words.forEach((first, from) => {
    const lead = from === 0 ? '' : query.slice(0, first.start);
    const venue = lead.replace(TRAILING_TITLE, '').replace(TRAILING_SEPARATORS, '');
    const followsStreet = from > 1 && STREET_WORDS.has(words[from - 1]!.text);
    const clearStart = first.opensPart || followsStreet || TRAILING_TITLE.test(lead);
    const last = Math.min(from + LONGEST_NAME, words.length);
    for (let to = Math.max(from + 1, words.length - LONGEST_TAIL); to <= last; to++) {
      const key = keyOf(words.slice(from, to));
      // Street is a town in England, but not in "10 Downing Street".
      if (!/\D/.test(key) || (!clearStart && STREET_WORDS.has(key))) continue;
      readings.push({ venue, key, tailAt: to, clearStart, clearEnd: words[to]?.opensPart ?? true });
    }
  });
  return readings;
}

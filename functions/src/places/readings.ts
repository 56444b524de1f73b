import { keyOf, type Word } from './words';

const LONGEST_NAME = 8;
/** The most words that a county, a region, a postcode and a country take up together. */
const LONGEST_TAIL = 10;
const STREET_WORDS = new Set(
  'street st road rd avenue ave lane ln drive dr boulevard blvd way square plaza hall'.split(' '),
);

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

/** A house number or a postcode. */
export const isNumber = ({ text }: Word) => /\d/.test(text);

export function readingsOf(query: string, words: Word[]): Reading[] {
  const breaksAt = (position: number) => {
    const [before, after] = [words[position - 1], words[position]];
    if (!before || !after || isNumber(before) || isNumber(after)) return true;
    return /[,;(\n，、،]|\s[-–—/|@]\s/.test(query.slice(before.end, after.start));
  };

  const readings: Reading[] = [];
  words.forEach((first, from) => {
    const venue = from > 0 ? query.slice(0, first.start).replace(/[\s,;(，、،/|@–—-]+$/, '') : '';
    const followsStreet = from > 1 && STREET_WORDS.has(words[from - 1]!.text);
    const clearStart = breaksAt(from) || followsStreet;
    const last = Math.min(from + LONGEST_NAME, words.length);
    for (let to = Math.max(from + 1, words.length - LONGEST_TAIL); to <= last; to++) {
      const key = keyOf(words.slice(from, to));
      // Street is a town in England, but not in "10 Downing Street".
      if (!key || (!clearStart && STREET_WORDS.has(key))) continue;
      readings.push({ venue, key, tailAt: to, clearStart, clearEnd: breaksAt(to) });
    }
  });
  return readings;
}

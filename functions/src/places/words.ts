import { deburr } from 'es-toolkit';

/** Each short or local form of a word in a place name, with the one form that the index holds. */
const LONG_FORMS = new Map(
  Object.entries({
    saint: ['st', 'ste', 'sainte', 'sankt', 'sint'],
    santa: ['sta'],
    santo: ['sto'],
    fort: ['ft'],
    mount: ['mt'],
    port: ['pt'],
    puerto: ['pto'],
    ciudad: ['cd'],
    north: ['n'],
    south: ['s'],
    east: ['e'],
    west: ['w'],
    beach: ['bch'],
    heights: ['hts'],
    springs: ['spgs'],
  }).flatMap(([long, forms]) => forms.map(form => [form, long] as const)),
);

/** Dotted initials, such as "N.Y.C.", are one word, and so is a word with an apostrophe. */
const WORD = /(?:\p{L}\.)+\p{L}(?![\p{L}\p{M}])|[\p{L}\p{N}][\p{L}\p{M}\p{N}'’‘`]*/gu;

export interface Word {
  /** In lower case, without accents or punctuation. */
  text: string;
  start: number;
  end: number;
}

const fold = (word: string) =>
  deburr(word.normalize('NFKD').toLowerCase()).replace(/[^\p{L}\p{N}]|[ʻʼʾʿ]/gu, '');

export const wordsOf = (text: string): Word[] =>
  Array.from(text.matchAll(WORD), ({ 0: word, index }) => ({
    text: fold(word),
    start: index,
    end: index + word.length,
  }));

/** What a name is filed under. It has no spaces, so "La Grange" and "LaGrange" are one name. */
export const keyOf = (words: Word[]) =>
  words.map(({ text }) => (words.length > 1 && LONG_FORMS.get(text)) || text).join('');

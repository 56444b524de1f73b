import getEditDistance from 'damerau-levenshtein';
import { deburr, escapeRegExp, groupBy, minBy } from 'es-toolkit';

/** Lower-cases `text` and removes accents, apostrophes and the hyphens inside words. */
export const normalizeText = (text: string) =>
  deburr(text.normalize('NFKC').toLowerCase())
    .replace(/['’`]/g, '')
    .replace(/(?<=[a-z\d])-(?=[a-z])/g, ' ')
    .replace(/\s*\n\s*/g, '; ')
    .replace(/\s+/g, ' ')
    .trim();

export const splitWords = (normalizedText: string) => normalizedText.match(/[a-z]+/g) ?? [];

/** Splits a vocabulary list at each comma that whitespace follows, so `{0,2}` stays intact. */
export const splitTerms = (list = '') =>
  list
    .split(/,\s+/)
    .map(term => term.trim())
    .filter(Boolean);

/** A regular expression group that matches any of the comma-separated `patterns` as whole words. */
export const matchAny = (patterns: string) => `\\b(?:${splitTerms(patterns).join('|')})\\b`;

export interface TermMatch<Value> {
  value: Value;
  start: number;
  end: number;
}

/** Creates a function that finds `entries`' terms and their plurals in normalized text, longest first. */
export function createTermMatcher<Value>(entries: (readonly [term: string, value: Value])[]) {
  const values = new Map(entries.map(([term, value]) => [normalizeText(term), value]));
  const terms = [...values.keys()].sort((a, b) => b.length - a.length);
  const pattern = new RegExp(`\\b(${terms.map(escapeRegExp).join('|')})(?:e?s)?\\b`, 'g');
  return (text: string): TermMatch<Value>[] =>
    Array.from(text.matchAll(pattern), match => ({
      value: values.get(match[1]!)!,
      start: match.index,
      end: match.index + match[0].length,
    }));
}

interface SpellCheckOptions {
  /** A shorter word keeps all of its letters: "play" never becomes "pay". */
  minFreeEditLength: number;
  /** A shorter word is corrected by one edit at most. */
  minTwoEditLength: number;
}

/** Creates a function that returns the nearest word of `vocabulary`, or its argument if none is near. */
export function createSpellChecker(
  vocabulary: string[],
  { minFreeEditLength, minTwoEditLength }: SpellCheckOptions,
) {
  const knownWords = new Set(vocabulary);
  const wordsByInitial = groupBy([...knownWords], word => word.charAt(0));
  return (word: string): string => {
    if (word.length < 3 || knownWords.has(word)) return word;
    const maxEdits = word.length >= minTwoEditLength ? 2 : 1;
    const isPlausible = (known: string) =>
      Math.abs(known.length - word.length) <= maxEdits &&
      (word.length >= minFreeEditLength || [...word].every(letter => known.includes(letter)));
    const candidates = (wordsByInitial[word.charAt(0)] ?? [])
      .filter(isPlausible)
      .map(known => ({ known, ...getEditDistance(word, known) }))
      .filter(({ steps }) => steps <= maxEdits);
    return minBy(candidates, ({ relative }) => relative)?.known ?? word;
  };
}

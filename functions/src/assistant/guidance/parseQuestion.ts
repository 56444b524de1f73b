import { stemmer as stemEnglish } from '@orama/stemmers/english';
import { stemmer as stemSpanish } from '@orama/stemmers/spanish';
import { stopwords as englishStopWords } from '@orama/stopwords/english';
import { stopwords as spanishStopWords } from '@orama/stopwords/spanish';
import { difference, memoize, uniq } from 'es-toolkit';
import type { Language } from '../../../../domain/model/people';
import { DESCRIPTION_WORDS } from '../drafting/vocabulary';
import { createSpellChecker, normalizeText, splitTerms, splitWords } from '../text';
import { ACTION_CONCEPTS } from './actionConcepts';
import { SUBJECT_CONCEPTS } from './subjectConcepts';
import { TOPICS } from './topics';

export const CONCEPTS = { ...ACTION_CONCEPTS, ...SUBJECT_CONCEPTS };
export type Concept = keyof typeof CONCEPTS;

export interface ParsedQuestion {
  language: Language;
  concepts: Set<Concept>;
  /** The distinct stems of the words that are not stop words. */
  contentStems: string[];
  /** The number of words that occur nowhere in the guidance, which suggests an unrelated subject. */
  unknownWordCount: number;
  correctionCount: number;
}

const STEMMERS = { en: stemEnglish, es: stemSpanish };
const STOP_WORDS = {
  en: [
    ...englishStopWords,
    'a, get, got, run, week, month, year, tomorrow, yesterday, ok, okay, quick, simple, best, good, method, option, feature, wonder, accidentally, accident, trying, figure, happen, please, anything, something, much, many, just, really, still, also, next, want, wanna, possible, way, tell, explain, know, anyone, things, exactly, actually, already, anymore',
  ],
  es: [
    ...spanishStopWords,
    'favor, semana, mes, año, mañana, quiero, quisiera, necesito, gustaría, explica, forma, pasa',
  ],
};
const MAX_PHRASE_LENGTH = 4;

const tokenize = (text: string) => splitWords(normalizeText(text));

const getLexicon = memoize((language: Language) => {
  const stemWord = STEMMERS[language];
  const synonyms = (Object.keys(CONCEPTS) as Concept[]).flatMap(concept =>
    splitTerms(CONCEPTS[concept][language]).map(term => ({ concept, words: tokenize(term) })),
  );
  const stopWords = new Set(STOP_WORDS[language].flatMap(tokenize));
  const vocabulary = [
    ...synonyms.flatMap(({ words }) => words),
    ...stopWords,
    ...TOPICS.flatMap(topic => Object.values(topic[language]).flatMap(tokenize)),
  ];
  const stemPhrase = (words: string[]) => words.map(word => stemWord(word)).join(' ');
  const conceptsByPhrase = new Map(
    synonyms.map(({ words, concept }) => [words.join(' '), concept]),
  );
  const conceptsByStem = new Map(
    synonyms.map(({ words, concept }) => [stemPhrase(words), concept]),
  );
  const knownStems = new Set([...new Set(vocabulary)].map(word => stemWord(word)));
  return {
    stopWords,
    isKnown: (word: string) => knownStems.has(stemWord(word)),
    correctWord: createSpellChecker(vocabulary, { minFreeEditLength: 5, minTwoEditLength: 8 }),
    // The exact form takes precedence, because "book" and "booking" share a stem.
    findConcept: (words: string[]) =>
      conceptsByPhrase.get(words.join(' ')) ?? conceptsByStem.get(stemPhrase(words)),
  };
});

export const getContentStems = (text: string, language: Language) =>
  tokenize(text)
    .filter(word => !getLexicon(language).stopWords.has(word))
    .map(word => STEMMERS[language](word));

/** Maps the words of `question` to concepts, correcting typos and preferring the longest phrase. */
export function parseQuestion(question: string, language: Language): ParsedQuestion {
  const { isKnown, correctWord, findConcept } = getLexicon(language);
  const typedWords = tokenize(question);
  const words = typedWords.map(word =>
    isKnown(word) || DESCRIPTION_WORDS.has(word) ? word : correctWord(word),
  );
  const concepts = new Set<Concept>();
  let index = 0;
  while (index < words.length) {
    const phrase = words.slice(index, index + MAX_PHRASE_LENGTH);
    while (phrase.length > 1 && !findConcept(phrase)) phrase.pop();
    const concept = findConcept(phrase);
    if (concept) concepts.add(concept);
    index += phrase.length;
  }
  return {
    language,
    concepts,
    contentStems: uniq(getContentStems(words.join(' '), language)),
    unknownWordCount: words.filter(word => !isKnown(word)).length,
    correctionCount: difference(words, typedWords).length,
  };
}

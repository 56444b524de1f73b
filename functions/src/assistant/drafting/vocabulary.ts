import {
  createSpellChecker,
  createTermMatcher,
  normalizeText,
  splitTerms,
  splitWords,
} from '../text';
import { EVENT_KINDS } from './eventKinds';
import { SERVICE_IDS, SERVICES } from './services';

const SERVICE_TERMS = SERVICE_IDS.flatMap(serviceId => {
  const { names, aliases } = SERVICES[serviceId];
  return [aliases, names.es, names.en]
    .flatMap(list => splitTerms(list))
    .map(term => [term, { serviceId, term }] as const);
});
const KIND_TERMS = EVENT_KINDS.flatMap(kind =>
  splitTerms(kind.terms).map(term => [term, kind] as const),
);
/** Phrases that contain a service's term but do not name the service. */
const NON_SERVICE_TERMS = splitTerms(`bar mitzvah, bar mitzvá, music festival, festival de música,
  sounds like, sounds good, at a bar, en un bar, en lugar, tendrá lugar, tiene lugar, city hall,
  town hall, this stage, early stage`).map(term => [term, null] as const);

export const matchServices = createTermMatcher([...SERVICE_TERMS, ...NON_SERVICE_TERMS]);
export const matchKinds = createTermMatcher(KIND_TERMS);

/** Shorter words are one edit away from too many unrelated words to be correction targets. */
const MIN_CORRECTION_LENGTH = 6;
const VOCABULARY = [...SERVICE_TERMS, ...KIND_TERMS]
  .flatMap(([term]) => splitWords(normalizeText(term)))
  .concat(splitTerms('budget, guests, people, already, without, presupuesto, invitados, personas'));
/** Correct words that are within the edit distance of a different word of `VOCABULARY`. */
const NEAR_MISSES =
  splitTerms(`planned, planning, plans, water, serve, serves, dance, dances, sweet,
  start, clean, light, speaks, turned, concern, present, presents, organize, organizing, organizar,
  organizando, organizamos, celebrate, celebrating, celebrar, celebramos, invite, invited, invitar,
  invitadas, persona, person, graduate, graduates, coordinate, confirmation, reservation, conversation,
  marked, prior, traer, cantar, center, centre, local, parte, cuarto, cuarenta, contratar, personal,
  bringing, making, interested, providing, entrada, entradas, primo, prima, pasado, sister, mother,
  brother, brothers, father, daughter, parents, themed, formal, casual, beach, small, large, fancy`);
export const DESCRIPTION_WORDS = new Set([...VOCABULARY, ...NEAR_MISSES]);
const correctWord = createSpellChecker(
  VOCABULARY.filter(word => word.length >= MIN_CORRECTION_LENGTH),
  { minFreeEditLength: 7, minTwoEditLength: 10 },
);

export const correctSpelling = (text: string) =>
  text.replace(/[a-z]{5,}/g, word =>
    DESCRIPTION_WORDS.has(word) || DESCRIPTION_WORDS.has(word.replace(/s$/, ''))
      ? word
      : correctWord(word),
  );

import { uniq, upperFirst } from 'es-toolkit';
import { matchAny, normalizeText } from '../text';
import { correctSpelling, matchKinds, matchServices } from './vocabulary';

const REQUEST_VERB = matchAny(`need, want, hire, add, looking for, necesito, necesitamos, quiero,
  queremos, busco, buscamos, contratar, añade`);
const NOT_NEGATED = `(?<!(?:n['’]?t|\\bnot?) (?:\\w+ to )?)`;
/** Captures the request verb, if any, and the list up to the end of its clause. */
const SERVICE_LIST = new RegExp(
  `${NOT_NEGATED}(?:(${REQUEST_VERB})|\\b(?:with|con)) (.+?)(?= (?:for|para|but|pero|with|con) |[.;!?\\n]|$)`,
  'giu',
);
const ITEM_SEPARATOR = /,? (?:and|y) |, /i;
const INDEFINITE_NOUN = /^(?:an?|una?) (\p{L}{2,30}(?: \p{L}{2,30})?)$/iu;
/** Suffixes of occupations, such as "falconer" and "trapecista". */
const OCCUPATION = /\p{L}{4}(?:er|or|ist|ian|er[oa]|ora|ista)$/iu;
const NOT_AN_OCCUPATION =
  /(?:sister|daughter|ther|winter|summer|partner|toddler|teenager|neighbor|checklist|playlist)$/i;

const normalizeName = (name: string) => correctSpelling(normalizeText(name));
const isKnownService = (name: string) => matchServices(normalizeName(name)).length > 0;
const isEventKind = (name: string) => matchKinds(normalizeName(name)).length > 0;

/** Returns the names of the services that `description` requests and the vocabulary lacks. */
export function findCustomServices(description: string): string[] {
  const names = [...description.matchAll(SERVICE_LIST)].flatMap(([, requestVerb, list = '']) => {
    const isListOfServices = requestVerb !== undefined && isKnownService(list);
    return list
      .split(ITEM_SEPARATOR)
      .flatMap(item => INDEFINITE_NOUN.exec(item.trim())?.[1] ?? [])
      .filter(name => !isKnownService(name) && !isEventKind(name))
      .filter(name => isListOfServices || (OCCUPATION.test(name) && !NOT_AN_OCCUPATION.test(name)));
  });
  return uniq(names.map(upperFirst));
}

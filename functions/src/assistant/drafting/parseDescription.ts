import { maxBy, uniqBy } from 'es-toolkit';
import { matchAny, normalizeText } from '../text';
import { findAmounts, type Amount } from './amounts';
import { findCustomServices } from './customServices';
import { EVENT_KINDS, type EventKind } from './eventKinds';
import { OWN_VENUE } from './exclusionCues';
import { findExcludedValues } from './exclusions';
import { findGuestCount } from './guestCount';
import { findNumbers, normalizeNumbers } from './numbers';
import type { ServiceId } from './services';
import { correctSpelling, matchKinds, matchServices } from './vocabulary';

export interface ServiceRequest {
  serviceId: ServiceId;
  /** The name or alias that the description uses. */
  term?: string;
  /** A style or diet next to the term, such as "jazz" or "vegan". */
  style?: string;
  cap?: Amount;
}

export interface ParsedDescription {
  kind: EventKind | undefined;
  requests: ServiceRequest[];
  /** Requested services that have no entry in `SERVICES`. */
  customServices: string[];
  excludedIds: ServiceId[];
  /** Whether the description asks for the requested services and no others. */
  isExhaustive: boolean;
  /** Whether it is worded as a change to an earlier list: "add a DJ to the party". */
  isFollowUp: boolean;
  guestCount: number | null;
  budget: Amount | undefined;
  currency: string;
}

const STYLE = matchAny(`jazz, rock, salsa, swing, country, blues, folk, pop, soul, funk, reggae,
  cumbia, flamenco, techno, latin, brass, cover, tribute, acoustic, classical, vegan[oa]?,
  vegetarian[oa]?, kosher, halal, gluten free, italian[oa]?, mexican[oa]?, indian, thai, chinese,
  japanese, greek, korean, mediterranean`);
const STYLE_PREFIX = new RegExp(`(${STYLE}) $`);
const STYLE_SUFFIX = new RegExp(`^ (?:de )?(${STYLE})`);

const EXHAUSTIVE_CUE = new RegExp(
  matchAny(`(?:only|just) (?:need|want|looking for), (?:need|want) (?:only|just), all (?:i|we) need,
    nothing else, everything else is, (?:have|got|booked) everything, (?:tenemos|tengo) todo,
    solo (?:me |nos )?(?:necesit|quier|quer|busc|falt)[a-z]+,
    (?:necesito|necesitamos) solo, nada mas`),
);
const FOLLOW_UP_CUE = new RegExp(
  `^(?:please |can you )?${matchAny('add, also, and, remove, drop, anade, agrega, tambien, quita, elimina')}`,
);
/** A proper noun or a possessive in the original text: "at the Hilton", "at grandma's". */
const NAMED_VENUE =
  /\bat [Tt]he \p{Lu}|\bat (?:my )?\p{L}+['’]s\b|\ben el (?:Hotel|Restaurante) \p{Lu}/u;
const CHILD_AGE = new RegExp(
  matchAny(`(?:[1-9]|1[0-2]) (?:years? olds?|yo|(?:st|nd|rd|th) (?:birthday|bday)|an(?:it)?os),
    (?:turning|turns|cumple) (?:[1-9]|1[0-2])`),
);

function findKind(text: string): EventKind | undefined {
  // A child's age makes a birthday a children's party, which precedes it in `EVENT_KINDS`.
  const impliedTerm = CHILD_AGE.test(normalizeNumbers(text)) ? '; kids party' : '';
  const kinds = matchKinds(text + impliedTerm).map(({ value }) => value);
  return EVENT_KINDS.find(kind => kinds.includes(kind));
}

const CAP_BEFORE_SERVICE = /^ (?:max |budget )?(?:for|on|para|en) (?:the |el |la |los |las )?$/;
const CAP_AFTER_SERVICE =
  /^:? \(?(?:budget(?: is| of|:)?|under|up to|max|capped at|at|for|de hasta|hasta|maximo|por)? ?$/;

/** Returns the service that `amount` is a cap for: "$500 for the DJ", "catering under $2000". */
function findCappedService(amount: Amount, isOnlyAmount: boolean): ServiceId | undefined {
  const { textBefore, textAfter } = amount;
  const [next, afterNext] = matchServices(textAfter);
  const startsList =
    next && afterNext && /^(?:,| and| y) \D*$/.test(textAfter.slice(next.end, afterNext.start));
  if (
    next &&
    CAP_BEFORE_SERVICE.test(textAfter.slice(0, next.start)) &&
    !(startsList && isOnlyAmount)
  )
    return next.value?.serviceId;
  // A single amount at the end of a list is the total: "a DJ and a magician for $2000".
  if (isOnlyAmount) return undefined;
  const previous = matchServices(textBefore).at(-1);
  return previous && CAP_AFTER_SERVICE.test(textBefore.slice(previous.end))
    ? previous.value?.serviceId
    : undefined;
}

/** Extracts the event kind, services, guest count and budget from English or Spanish text. */
export function parseDescription(description: string, defaultCurrency: string): ParsedDescription {
  const text = correctSpelling(normalizeText(description));
  const numbers = findNumbers(normalizeNumbers(text));
  const amounts = findAmounts(numbers, defaultCurrency).map((amount, _, all) => ({
    ...amount,
    serviceId: findCappedService(amount, all.length === 1),
  }));
  const totals = amounts.filter(({ serviceId }) => !serviceId);
  const budget = totals.find(({ isLabeled }) => isLabeled) ?? maxBy(totals, ({ value }) => value);

  const mentions = matchServices(text).flatMap(({ value, ...range }) =>
    value ? [{ value, ...range }] : [],
  );
  const excludedIds = findExcludedValues(text, mentions).map(({ serviceId }) => serviceId);
  if (OWN_VENUE.test(text) || NAMED_VENUE.test(description)) excludedIds.push('venue');
  if (/\bpot ?luck\b/.test(text)) excludedIds.push('food');
  if (/\b(?:byob|alcohol free|dry wedding)\b/.test(text)) excludedIds.push('bar');

  const requests = mentions
    .filter(({ value }) => !excludedIds.includes(value.serviceId))
    .map(({ value, start, end }) => ({
      ...value,
      style: (STYLE_PREFIX.exec(text.slice(0, start)) ?? STYLE_SUFFIX.exec(text.slice(end)))?.[1],
      cap: amounts.find(({ serviceId }) => serviceId === value.serviceId),
    }));

  return {
    kind: findKind(text),
    requests: uniqBy(requests, ({ term }) => term),
    customServices: findCustomServices(description),
    excludedIds,
    isExhaustive: requests.length > 0 && EXHAUSTIVE_CUE.test(text),
    isFollowUp: FOLLOW_UP_CUE.test(text),
    guestCount: findGuestCount(numbers),
    budget,
    currency:
      budget?.currency ?? amounts.find(({ currency }) => currency)?.currency ?? defaultCurrency,
  };
}

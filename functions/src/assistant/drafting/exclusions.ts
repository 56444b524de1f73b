import { dropRightWhile, takeWhile } from 'es-toolkit';
import { matchAny, type TermMatch } from '../text';

const DETERMINER = matchAny(`an?, the, any, some, our, my, own, also, un, una, unos, unas, el, la,
  los, las, del?, mi, nuestr[oa], propi[oa], ningun[oa]?`);
const REQUEST =
  matchAny(`needs?, needed, wants?, like, love, looking, find, hire, hiring, rent, add,
  get, with, plus, but, just, only, except, so, for, to, necesit\\w+, quier\\w+, queremos, busc\\w+,
  contratar, anade, agrega, faltan?, con, pero, solo, sino, excepto, para`);
const CONJUNCTION = matchAny('and, or, nor, y, e, o, u, ni');
/** Determiners and at most two adjectives between a cue and the service that it applies to. */
const MODIFIERS = `:? (?:${DETERMINER} )*(?:(?!${REQUEST}|${CONJUNCTION}|${matchAny('at, in, on, en')})[a-z]+ ){0,2}$`;

const NEGATION = matchAny('dont, do not, doesnt, does not, wont, will not, not, no longer, never');
const SUPPLY_VERB = matchAny(`doing, does, do, making, makes, make, handling, handles, handle,
  bringing, brings, bring, providing, provides, provide, supplying, supplies, covering, covers,
  cover, baking, bakes, bake, cooking, cooks, lending, taking, takes, take, tak(?:ing|es?) care of,
  in charge of, sorting, includes, comes with`);
const SUPPLIER = `(?:${matchAny('my, our, his, her, the, a')} (?:[a-z]+ ){1,3}|${matchAny(
  'i, im, ill, we, were, well, he, hes, she, shes, they, theyre, it, which, that, mom, mum, dad, grandma, friends?, family, guests, everyone, venue, is, are, will',
)} (?:[a-z]+ ){0,2})`;

/** "We don't have a DJ" and "we'll have a DJ" are requests, although they contain exclusion cues. */
const MISSING_PREFIX = new RegExp(
  `(?:(?:${NEGATION}|havent|hasnt) (?:yet )?(?:have|got|booked|found|hired)|` +
    `${matchAny(`(?:will|well|to|must|should|can we|lets|gonna) have, (?:dont|do not) forget,
      (?:cant|cannot) (?:[a-z]+ ){1,2}without, still no, (?:have|got) no, (?:nobody|no one) (?:[a-z]+ ?){1,2},
      (?:someone|somebody) (?:[a-z]+ ?){1,3}, do (?:i|we), make it, alguien que (?:[a-z]+ ?){1,3},
      no (?:tenemos|tengo|hemos [a-z]+), no puede faltar, no olvides,
      (?:have|got|booked) everything (?:but|except|except for), (?:tenemos|tengo) todo (?:menos|excepto),
      everything(?: is|s) [a-z]+ (?:but|except|except for)`)})${MODIFIERS}`,
);
const BARE_NEGATION_PREFIX = new RegExp(
  `${matchAny('no, not, without, w/o, minus, neither, nor, sin, ni, nada de')}${MODIFIERS}`,
);
const EXCLUSION_PREFIX = new RegExp(
  `(?:${NEGATION} (?:[a-z]+ ){0,2}(?:need|needing|want|require|like|looking for|interested in|bother with)(?: to [a-z]+)?|` +
    `${SUPPLIER}${SUPPLY_VERB}(?= (?:the|all|our|my|their|his|her|its) | $)|` +
    `${matchAny(`no need (?:for|of|to [a-z]+), skip(?:ping)?, remove, drop, forget, exclude, excluding,
      leave out, take out, get rid of, instead of, (?<!more )than, replace, swap, except(?: for)?,
      apart from, other than, (?:everything|anything) but, already [a-z]+,
      (?:we|i|weve|ive|it|venue|hall|hotel) (?:have|has|got|own), have got, booked, hired, found, secured,
      reserved, own, home ?made, diy, (?:my|our) [a-z]+(?: is|s) an?, (?:my|our) (?:friend|cousin|brother|uncle|neighbou?r)s(?= $),
      (?:no|tampoco) (?:[a-z]+ ){0,2}(?:necesit[a-z]+|quier[a-z]+|queremos|falta), ya (?:[a-z]+ )?(?:tenemos|tengo|hay|(?:reserv|contrat)[a-z]+), tenemos, tengo, contamos con,
      quita(?:r|me)?, elimina, en vez del?, en lugar del?, excepto, menos, salvo, propi[oa]s?,
      encarg[a-z]+ del?, ocup[a-z]+ del?, (?<!no )(?:hacen?|haran?|hago|hacemos)(?! falta), va a (?:hacer|traer|preparar),
      traen?, traera, ponen?, ponemos, preparan?, preparara, llevan?, llevamos, incluye, mi [a-z]+ es`)}|` +
    `(?:^|[,.;] )(?:have|got))${MODIFIERS}`,
);
const REQUEST_PREFIX = new RegExp(`${REQUEST} (?:${DETERMINER} )*$`);

const MISSING_SUFFIX = new RegExp(`^ ${matchAny('(?:booked |sorted )?yet, todavia, aun')}`);
const REQUEST_SUFFIX = /^ (?:(?:is|are) (?:still )?(?:needed|a must)|would be)\b/;
const EXCLUSION_SUFFIX = new RegExp(
  `^[:?]? (?:${matchAny('is, are, has, have, been, was, will, be, being, all, both, already, ya, esta, estan, l[oa]s?')} )*` +
    matchAny(`booked, sorted, covered, handled, arranged, done, provided, included, reserved, secured,
      hired, taken care of, paid for, lined up, (?:not|isnt|arent) (?:needed|necessary|required), unnecessary, no(?=[.,;!]|$), provides, includes, no thanks, (?<=is )an? (?:[a-z]+ )?(?:friend|gift), no need(?! for),
      myself, ourselves, (?:reservad|contratad|cubiert|resuelt|incluid|list)[oa]s?,
      (?<=l[oa]s? )(?:tenemos|tengo|hace[a-z]*|hago|hara|pone[a-z]*|pongo|trae[a-z]*|prepara[a-z]*|lleva[a-z]*),
      (?:se|me|nos) (?:encarg|ocup)[a-z]+, corre por, no hace falta(?! [a-z]), no es necesari[oa]`),
);
/** A service that is a verb with its own subject: "my uncle is cooking", "my cousin will DJ". */
const SELF_SUPPLY_PREFIX = new RegExp(
  `(?:${matchAny('my, our')} (?:[a-z]+ ){1,2}(?:is|are|will|will be|can|is going to)|` +
    `${matchAny('im, i am, ill, i will, were, we are, well, we will')}) $|\\bmi [a-z]+ (?:va a )?(?=$)`,
);
const SERVICE_VERB =
  /^(?:dj|djing|cook|cater|grill|baking|bartending|decorat|filming|cocina|pincha|decora\b)/;

const LIST_SEPARATOR = new RegExp(`^(?: ?[,/&+]|,? ${CONJUNCTION})? ?(?:${DETERMINER} )*$`);
const DISJUNCTION = new RegExp(`${matchAny('or, nor, o, ni')}|/`);
const COMMA_ONLY = new RegExp(`^, (?:${DETERMINER} )*$`);

const OWN_VENUE = new RegExp(
  matchAny(`back ?yard, at home, house party, virtual, on zoom, en casa,
    (?:at|in|on) (?:my|our|his|her|their|a friends) (?:[a-z]+ ){0,2}(?:house|home|place|garden|yard|apartment|flat|condo|office|offices|farm|ranch|barn|rooftop|roof|terrace|patio|garage|basement|room|studio|shop|store|restaurant|bar|gallery|warehouse|school|church|hall|property|land|pool|cabin|headquarters|hq|campus|venue|space|gym),
    (?:at|in) the (?:[a-z]+ )?(?:office|house|garden|park|gym|school|church|hall|cent(?:er|re)),
    en (?:mi|su|nuestr[oa]s?) (?:propi[oa] )?(?:casa|jardin|patio|piso|departamento|terraza|azotea|oficinas?|finca|local|tienda|salon|restaurante|chalet|rancho),
    en (?:el|la|las) (?:casa|jardin|patio|oficinas?|parque|colegio|terraza de)`),
);

/** Whether normalized `text` places the event somewhere that needs no booking. */
export const hasOwnVenue = (text: string) => OWN_VENUE.test(text);

/**
 * Returns the `mentions` that normalized `text` rules out. A cue applies to the adjacent mention
 * and to the rest of its list: "no DJ or band", "the venue and the food are sorted".
 */
export function findExcludedMentions<Mention extends TermMatch<unknown>>(
  text: string,
  mentions: Mention[],
): Mention[] {
  const separators = getSeparators(text, mentions);

  return mentions.flatMap((mention, index) => {
    const textBefore = getTextBefore(text, mention);
    const textAfter = text.slice(mention.end);
    if (MISSING_PREFIX.test(textBefore) || MISSING_SUFFIX.test(textAfter)) return [];

    const following = getListSeparators(text, mentions.slice(index));
    if (EXCLUSION_PREFIX.test(textBefore))
      return mentions.slice(index, index + following.length + 1);
    if (BARE_NEGATION_PREFIX.test(textBefore)) {
      // "No DJ or band" excludes both, but "no DJ and a band" requests the band.
      const count =
        following.findLastIndex(separator => DISJUNCTION.test(separator) || separator === ' ') + 1;
      return mentions.slice(index, index + count + 1);
    }
    if (EXCLUSION_SUFFIX.test(textAfter) && !REQUEST_PREFIX.test(textBefore)) {
      const isInList = (other: number) =>
        LIST_SEPARATOR.test(separators[other] ?? '.') &&
        !REQUEST_PREFIX.test(getTextBefore(text, mentions[other]!));
      let first = index;
      if (!COMMA_ONLY.test(separators[index - 1] ?? '')) while (isInList(first - 1)) first--;
      return mentions.slice(first, index + 1);
    }
    const isSelfSupplied =
      SELF_SUPPLY_PREFIX.test(textBefore) && SERVICE_VERB.test(text.slice(mention.start));
    return isSelfSupplied && !REQUEST_PREFIX.test(textBefore) ? [mention] : [];
  });
}

const MAX_CUE_LENGTH = 70;

const getTextBefore = (text: string, { start }: TermMatch<unknown>) =>
  text.slice(Math.max(0, start - MAX_CUE_LENGTH), start);

const getSeparators = (text: string, mentions: TermMatch<unknown>[]) =>
  mentions.slice(1).map((mention, index) => text.slice(mentions[index]!.end, mention.start));

/** Returns the separators of the list that starts at `mentions[0]`. */
function getListSeparators(text: string, mentions: TermMatch<unknown>[]): string[] {
  const getTextAfter = (index: number) => text.slice(mentions[index]!.end);
  const separators = takeWhile(
    getSeparators(text, mentions),
    (separator, index) =>
      LIST_SEPARATOR.test(separator) && !REQUEST_SUFFIX.test(getTextAfter(index + 1)),
  );
  const endsSentence = /^(?:$|[.;!])/.test(getTextAfter(separators.length));
  // Within a sentence, a comma after the last conjunction starts a new clause.
  return endsSentence
    ? separators
    : dropRightWhile(separators, separator => COMMA_ONLY.test(separator));
}

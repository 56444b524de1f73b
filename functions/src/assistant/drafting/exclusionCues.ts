import { matchAny } from '../text';

// Patterns for normalized text, which has no accents or apostrophes: "we'll" is "well".
// A prefix is tested on the text before a service's name, and a suffix on the text after it.

const WORD = '(?:[a-z]+ )';
const DETERMINER = matchAny(`an?, the, any, some, our, my, own, also, un, una, unos, unas, el, la,
  los, las, del?, mi, nuestr[oa], propi[oa], ningun[oa]?`);
const CONJUNCTION = matchAny('and, or, nor, y, e, o, u, ni');
const PREPOSITION = matchAny('at, in, on, en');
const NEGATION = matchAny('dont, do not, doesnt, does not, wont, will not, not, no longer, never');
const REQUEST = matchAny(`needs?, needed, wants?, like, love, looking, find, hire, hiring,
  rent, add, get, with, plus, but, just, only, except, so, for, to, necesit[a-z]+, quier[a-z]+,
  queremos, busc[a-z]+, contratar, anade, agrega, faltan?, con, pero, solo, sino, excepto, para`);
const ADJECTIVE = `(?:(?!${REQUEST}|${CONJUNCTION}|${PREPOSITION})${WORD})`;

/** Matches text that ends in one of `cues`, then any determiners and at most two adjectives. */
const createPrefixPattern = (...cues: string[]) =>
  new RegExp(`(?:${cues.join('|')}):? (?:${DETERMINER} )*${ADJECTIVE}{0,2}$`);

/** "We don't need a DJ", "skip the DJ". */
const UNWANTED = matchAny(`no need (?:for|of|to [a-z]+), skip, skipping, remove, drop, forget,
  ${NEGATION} ${WORD}{0,2}(?:need|needing|want|require|like)(?: to [a-z]+)?,
  ${NEGATION} ${WORD}{0,2}(?:looking for|interested in|bother with),
  exclude, excluding, leave out, take out, get rid of, instead of, (?<!more )than, replace, swap,
  except, except for, apart from, everything but, anything but,
  (?:no|tampoco) ${WORD}{0,2}(?:necesit[a-z]+|quier[a-z]+|queremos|falta),
  quita, quitar, quitame, elimina, en vez del?, en lugar del?, excepto, menos, salvo`);

/** "We already have a venue", "my brother is a DJ". */
const ALREADY_ARRANGED = matchAny(`already [a-z]+, have got, booked, hired, found, secured,
  reserved, own, home ?made, diy, (?:we|i|weve|ive|it|venue|hall|hotel) (?:have|has|got),
  (?<=^|[,.;] )(?:have|got), (?:my|our) [a-z]+(?: is|s) an?,
  (?:my|our) (?:friend|cousin|brother|uncle|neighbou?r)s(?= $),
  tenemos, tengo, contamos con, propi[oa]s?, mi [a-z]+ es,
  ya ${WORD}?(?:hay|reserv[a-z]+|contrat[a-z]+)`);

const SUPPLIER = matchAny(`(?:my|our|his|her|the|a) [a-z]+, i, im, ill, we, were, well, hes?,
  shes?, they, theyre, it, which, that, mom, mum, dad, grandma, friends?, family, guests, everyone,
  venue, is, are, will`);
const SUPPLY_VERB = matchAny(`doing, does, do, making, makes?, handling, handles?, bringing,
  brings?, providing, provides?, supplying, supplies, covering, covers?, baking, bakes?, cooking,
  cooks, lending, (?:taking|takes?)(?: care of)?, in charge of, sorting, includes, comes with`);
/** "My uncle is doing the food". An indefinite article is a request: "we're doing a taco bar". */
const SUPPLIED_ENGLISH = `${SUPPLIER} ${WORD}{0,2}${SUPPLY_VERB}(?= (?:the|all|our|my|their|his|her|its) | $)`;
const SUPPLIED_SPANISH = matchAny(`encarg[a-z]+ del?, ocup[a-z]+ del?, traen?, traera, ponen?,
  ponemos, preparan?, preparara, llevan?, llevamos, incluye, va a (?:hacer|traer|preparar),
  (?<!no )(?:hacen?|haran?|hago|hacemos)(?! falta)`);

/** Requests that contain an exclusion cue: "we don't have a DJ", "don't forget the cake". */
const STILL_MISSING = matchAny(`still no, have no, got no, do i, do we, make it, dont forget,
  do not forget, (?:${NEGATION}|havent|hasnt) (?:yet )?(?:have|got|booked|found|hired),
  (?:will|well|to|must|should|can we|lets|gonna) have, (?:cant|cannot) ${WORD}{1,2}without,
  (?:nobody|no one|someone|somebody|alguien que)(?: [a-z]+){1,3},
  (?:have|got|booked) everything (?:but|except|except for),
  everything(?: is|s) [a-z]+ (?:but|except|except for),
  no (?:tenemos|tengo|hemos [a-z]+), no puede faltar, no olvides,
  (?:tenemos|tengo) todo (?:menos|excepto)`);

export const EXCLUSION_PREFIX = createPrefixPattern(
  UNWANTED,
  ALREADY_ARRANGED,
  SUPPLIED_ENGLISH,
  SUPPLIED_SPANISH,
);
export const BARE_NEGATION_PREFIX = createPrefixPattern(
  matchAny('no, not, without, w/o, minus, neither, nor, sin, ni, nada de'),
);
export const MISSING_PREFIX = createPrefixPattern(STILL_MISSING);
export const MISSING_SUFFIX = /^ (?:(?:booked |sorted )?yet|todavia|aun)\b/;
export const REQUEST_PREFIX = new RegExp(`${REQUEST} (?:${DETERMINER} )*$`);
export const REQUEST_SUFFIX = /^ (?:(?:is|are) (?:still )?(?:needed|a must)|would be)\b/;

const AUXILIARY = matchAny(`is, are, has, have, been, was, will, be, being, all, both, already,
  ya, esta, estan`);
const ARRANGED_STATE = matchAny(`booked, sorted, covered, handled, arranged, done, provided,
  provides, included, includes, reserved, secured, hired, taken care of, paid for, lined up,
  myself, ourselves, (?<=is )an? ${WORD}?(?:friend|gift), corre por,
  (?:reservad|contratad|cubiert|resuelt|incluid|list)[oa]s?, (?:se|me|nos) (?:encarg|ocup)[a-z]+,
  l[oa]s? (?:tenemos|tengo|hago|hara|pongo|hace|pone|trae|prepara|lleva)[a-z]*`);
const UNWANTED_STATE = matchAny(`(?:not|isnt|arent) (?:needed|necessary|required), unnecessary,
  no(?=[.,;!]|$), no thanks, no need(?! for), no hace falta(?! [a-z]), no es necesari[oa]`);
/** "The venue is already booked", "DJ not needed". */
export const EXCLUSION_SUFFIX = new RegExp(
  `^[:?]? (?:${AUXILIARY} )*(?:${ARRANGED_STATE}|${UNWANTED_STATE})`,
);

const VERB_SUBJECT = matchAny(`(?:my|our) ${WORD}{1,2}(?:is|are|will|will be|can|is going to),
  im, i am, ill, i will, were, we are, well, we will, mi [a-z]+(?: va a)?`);
/** With `SERVICE_VERB`, matches a service used as a verb: "my cousin will DJ". */
export const VERB_SUBJECT_PREFIX = new RegExp(`${VERB_SUBJECT} $`);
export const SERVICE_VERB =
  /^(?:dj|cook|cater|grill|baking|bartending|decorat|filming|cocina|pincha|decora\b)/;

export const LIST_SEPARATOR = new RegExp(`^(?: ?[,/&+]|,? ${CONJUNCTION})? ?(?:${DETERMINER} )*$`);
export const COMMA_SEPARATOR = new RegExp(`^, (?:${DETERMINER} )*$`);
/** A disjunction, or the space within a compound such as "cake baker". */
export const NEGATED_LIST_SEPARATOR = /\b(?:or|nor|o|ni)\b|\/|^ $/;

const PREMISES_ENGLISH = matchAny(`house, home, place, garden, yard, apartment, flat, condo,
  offices?, farm, ranch, barn, rooftop, roof, terrace, patio, garage, basement, room, studio, shop,
  store, restaurant, bar, gallery, warehouse, school, church, hall, property, land, pool, cabin,
  headquarters, hq, campus, venue, space, gym`);
const PREMISES_SPANISH = matchAny(`casa, jardin, patio, piso, departamento, terraza, azotea,
  oficinas?, finca, local, tienda, salon, restaurante, chalet, rancho`);
/** A location that needs no booking: "in our backyard". */
export const OWN_VENUE = new RegExp(
  matchAny(`back ?yard, at home, house party, virtual, on zoom, en casa,
    (?:at|in|on) (?:my|our|his|her|their|a friends) ${WORD}{0,2}${PREMISES_ENGLISH},
    (?:at|in) the ${WORD}?(?:office|house|garden|park|gym|school|church|hall|center|centre),
    en (?:mi|su|nuestr[oa]s?) (?:propi[oa] )?${PREMISES_SPANISH},
    en (?:el|la|las) (?:casa|jardin|patio|oficinas?|parque|colegio|terraza de)`),
);

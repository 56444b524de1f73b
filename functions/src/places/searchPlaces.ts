import { distanceKm, placeAt } from '../../../domain/geo';
import type { Place, Point } from '../../../domain/model/place';
import type { Gazetteer } from './gazetteer';
import { FITS, NameKind, type Fit } from './nameTable';
import { queryWordsOf, readingsOf, type Reading } from './readings';
import { Shortlist } from './shortlist';
import { TailJudge } from './tail';

// A town scores its renown, plus its nearness, less each doubt that the query means it. All are in
// powers of ten: a doubt of 1 is made up for by a town ten times the size.
const NAME_DOUBT: Record<NameKind, Record<Fit, number>> = {
  [NameKind.main]: { exact: 0, prefix: 2.6, typo: 4.5 },
  [NameKind.other]: { exact: 1.5, prefix: 4.2, typo: 6 },
  [NameKind.fragment]: { exact: 2.3, prefix: 4.6, typo: 6.5 },
};
/** Words outside the town's name are less of a surprise where a comma or a number sets them off. */
const VENUE_DOUBT = { clear: 2, unclear: 5.5 };
const STRAY_WORD_DOUBT = { clear: 4.2, unclear: 6 };
/** After a street, "Italy" is the country and hardly the town in Texas. */
const COUNTRY_NAME_DOUBT = 5;

const NEARNESS = { most: 3.5, halvedAtKm: 300 };
/** No town has more. */
const MOST_RENOWN = 8.6;

function nearness(from: Point, to: Point): number {
  return NEARNESS.most / (1 + (distanceKm(from, to) / NEARNESS.halvedAtKm) ** 2);
}

/** The doubt that a reading carries under each fit, whichever town it leads to. */
function doubtOfReading({ areaNames, isCountry }: Gazetteer, reading: Reading, fit: Fit): number {
  const { key, venue, clearStart, clearEnd } = reading;
  if (fit === 'prefix' && !clearEnd) return Infinity;
  if (!venue) return 0;
  const areas: number[] = [];
  areaNames.find(key, 'exact', (area, kind) => kind !== NameKind.fragment && areas.push(area));
  const namesCountry = areas.some(area => isCountry[area]);
  // An area's name is no half-typed town, though a three-letter code may be: "Aus" for Austin.
  const namesArea = areas.length > 0 && key.length !== 3;
  if (fit !== 'exact' && (namesArea || !(clearStart || clearEnd))) return Infinity;
  const doubt = VENUE_DOUBT[clearStart ? 'clear' : 'unclear'];
  return namesCountry && fit === 'exact' ? doubt + COUNTRY_NAME_DOUBT : doubt;
}

function doubtOfStrayWord({ venue, clearStart, clearEnd }: Reading): number {
  // A town's name in the middle of other words is part of a street's: "12 Lincoln Avenue".
  if (venue && !(clearStart && clearEnd)) return Infinity;
  return STRAY_WORD_DOUBT[clearEnd ? 'clear' : 'unclear'];
}

/** The towns that a query may mean, best first. Whatever precedes the town becomes the venue line. */
export function searchPlaces(gazetteer: Gazetteer, query: string, near: Point | null): Place[] {
  const words = queryWordsOf(query);
  const readings = readingsOf(query, words);
  const tail = new TailJudge(gazetteer, words);
  const shortlist = new Shortlist();
  const mostNearness = near ? NEARNESS.most : 0;

  function gather(reading: Reading, fit: Fit) {
    const { key, venue, tailAt } = reading;
    const doubt = doubtOfReading(gazetteer, reading, fit);
    const stray = doubtOfStrayWord(reading);
    const exact = fit === 'exact';
    const mostGain = exact ? mostNearness + tail.mostCredit(tailAt) : mostNearness / 2;
    const isHopeless = (score: number) => score + mostGain <= shortlist.bar;
    if (isHopeless(MOST_RENOWN - NAME_DOUBT[NameKind.main][fit] - doubt)) return;

    gazetteer.townNames.find(key, fit, (town, kind) => {
      let score = gazetteer.renown[town]! - NAME_DOUBT[kind][fit] - doubt;
      if (isHopeless(score)) return;
      // Areas and nearness decide among namesakes, and do less for a town that barely matches.
      const trust = exact && kind === NameKind.main ? 1 : 1 / 2;
      score -= tail.doubtOf(town, tailAt, stray, exact ? trust : 0);
      if (near) score += trust * nearness(near, gazetteer.centreOf(town));
      shortlist.offer({ town, venue, score });
    });
  }

  // Exact matches go first: they raise the bar that spares most of the costlier looks.
  for (const fit of FITS) readings.forEach(reading => gather(reading, fit));

  return shortlist.hits.map(({ town, venue }) => {
    const place = gazetteer.placeOf(town);
    return placeAt(place, venue, place);
  });
}

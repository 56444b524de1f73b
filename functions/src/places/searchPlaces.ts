import { distanceKm, placeAt } from '../../../domain/geo';
import type { Place, Point } from '../../../domain/model/place';
import type { Gazetteer } from './gazetteer';
import { NameKind, type Fit } from './nameTable';
import { readingsOf, type Reading } from './readings';
import { Shortlist } from './shortlist';
import { tailJudge } from './tail';
import { wordsOf } from './words';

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

const NEARNESS = { most: 3.5, halvedAtKm: 300 };
const SHORTEST_WITH_TYPO = 4;

function nearness(from: Point, to: Point): number {
  return NEARNESS.most / (1 + (distanceKm(from, to) / NEARNESS.halvedAtKm) ** 2);
}

function doubtsOf({ venue, clearStart, clearEnd }: Reading) {
  const stray = STRAY_WORD_DOUBT[clearEnd ? 'clear' : 'unclear'];
  if (!venue) return { venue: 0, stray };
  // A town's name in the middle of other words is part of a street's: "12 Lincoln Avenue".
  return {
    venue: VENUE_DOUBT[clearStart ? 'clear' : 'unclear'],
    stray: clearStart && clearEnd ? stray : Infinity,
  };
}

/** The towns that a query may mean, best first. Whatever precedes the town becomes the venue line. */
export function searchPlaces(gazetteer: Gazetteer, query: string, near: Point | null): Place[] {
  const { townNames, renown } = gazetteer;
  const words = wordsOf(query);
  const doubtOfTail = tailJudge(gazetteer, words);
  const shortlist = new Shortlist();

  for (const reading of readingsOf(query, words)) {
    const { key, venue, tailAt, clearStart, clearEnd } = reading;
    const doubts = doubtsOf(reading);
    const consider = (town: number, kind: NameKind, fit: Fit) => {
      // Nearness decides among namesakes. It must not lift a loose match over an exact one.
      const pull = near ? (NAME_DOUBT[kind][fit] === 0 ? 1 : 0.5) : 0;
      let score = renown[town]! - NAME_DOUBT[kind][fit] - doubts.venue;
      if (score + pull * NEARNESS.most <= shortlist.bar) return;
      score -= doubtOfTail(town, tailAt, doubts.stray);
      if (near) score += pull * nearness(near, gazetteer.centreOf(town));
      shortlist.offer({ town, venue, score });
    };
    townNames.equalTo(key, consider);
    if (clearEnd) townNames.continuing(key, consider);
    if (key.length >= SHORTEST_WITH_TYPO && (!venue || clearEnd || clearStart))
      townNames.oneTypoFrom(key, consider);
  }

  return shortlist.hits.map(({ town, venue }) => {
    const place = gazetteer.placeOf(town);
    return placeAt(place, venue, place);
  });
}

import { memoize } from 'es-toolkit';
import type { Gazetteer } from './gazetteer';
import { NameKind, type Fit } from './nameTable';
import { isNumber } from './readings';
import { keyOf, type Word } from './words';

const LONGEST_AREA = 6;
const SHORTEST_WITH_TYPO = 5;
const FIT_DOUBT: Record<Fit, number> = { exact: 0, prefix: 1.5, typo: 1.5 };
const FRAGMENT_DOUBT = 0.5;

/**
 * Makes the judge of the words after a town's name. They should name its county, region or
 * country, in any order. A postcode is passed over, and any other word adds `strayDoubt`.
 */
export function tailJudge(gazetteer: Gazetteer, words: Word[]) {
  /** For each run of words that starts at a position, the areas it may name and how doubtfully. */
  const runsFrom = memoize((from: number) =>
    words.slice(from, from + LONGEST_AREA).map((_, extra) => {
      const to = from + extra + 1;
      const key = keyOf(words.slice(from, to));
      const doubts = new Map<number, number>();
      const note = (area: number, kind: NameKind, fit: Fit) => {
        if (kind === NameKind.fragment && fit !== 'exact') return;
        const doubt = kind === NameKind.fragment ? FRAGMENT_DOUBT : FIT_DOUBT[fit];
        doubts.set(area, Math.min(doubt, doubts.get(area) ?? Infinity));
      };
      gazetteer.areaNames.equalTo(key, note);
      // Two letters that are a code, such as "CA", are not also the start of "Catalonia".
      if (key.length !== 2 || doubts.size === 0) gazetteer.areaNames.continuing(key, note);
      if (key.length >= SHORTEST_WITH_TYPO && (extra === 0 || to === words.length))
        gazetteer.areaNames.oneTypoFrom(key, note);
      return { to, doubts };
    }),
  );

  return function doubtOfTail(town: number, tailAt: number, strayDoubt: number): number {
    if (tailAt === words.length) return 0;
    const areas = gazetteer.areasOf(town);
    const least: number[] = [];
    const leastFrom = (position: number) => least[words.length - position] ?? 0;
    for (let from = words.length - 1; from >= tailAt; from--) {
      let doubt = (isNumber(words[from]!) ? 0 : strayDoubt) + leastFrom(from + 1);
      for (const { to, doubts } of runsFrom(from)) {
        for (const area of areas)
          doubt = Math.min(doubt, (doubts.get(area) ?? Infinity) + leastFrom(to));
      }
      least[words.length - from] = doubt;
    }
    return leastFrom(tailAt);
  };
}

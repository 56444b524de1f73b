import { memoize } from 'es-toolkit';
import type { Gazetteer } from './gazetteer';
import { NameKind, type Fit } from './nameTable';
import { STREET_WORDS, type QueryWord } from './readings';
import { keyOf } from './words';

const LONGEST_AREA = 6;
const FIT_DOUBT: Record<Fit, number> = { exact: 0, prefix: 1.5, typo: 1.5 };
const FRAGMENT_DOUBT = 0.5;
const KIND_OF_AREA_DOUBT = 3;
const KINDS_OF_AREA = new Set(
  'city county district parish prefecture province region state'.split(' '),
);
/** Enough for a village that is followed by its province to beat the city of the same name. */
const CONFIRMATION = 4.5;

/** A code that the list lacks, such as an Italian province's in "20121 Milano MI". */
const UNKNOWN_CODE_DOUBT = 6;

function doubtOfPassingOver({ text, isNumber }: QueryWord, stray: number): number {
  if (isNumber) return 0;
  if (KINDS_OF_AREA.has(text)) return KIND_OF_AREA_DOUBT;
  const isCode = text.length === 2 && !STREET_WORDS.has(text);
  return isCode ? Math.min(stray, UNKNOWN_CODE_DOUBT) : stray;
}

/** Judges the words after a town's name. They should name its county, region or country. */
export class TailJudge {
  constructor(
    private readonly gazetteer: Gazetteer,
    private readonly words: QueryWord[],
  ) {}

  /** The most that the words from `tailAt` can add to a score. */
  mostCredit(tailAt: number): number {
    return CONFIRMATION * this.words.slice(tailAt).filter(word => word.opensPart).length;
  }

  /**
   * The least doubt that any way of grouping the words leaves. A postcode adds none, and a word
   * that names none of the town's areas adds `stray`. Each whole part between commas that
   * names one takes doubt away, as far as the town's name has `trust`, from 0 to 1.
   */
  doubtOf(town: number, tailAt: number, stray: number, trust: number): number {
    const { words } = this;
    if (tailAt === words.length) return 0;
    const areas = this.gazetteer.areasOf(town);
    const least = new Array<number>(words.length + 1).fill(0);
    for (let from = words.length - 1; from >= tailAt; from--) {
      let best = doubtOfPassingOver(words[from]!, stray) + least[from + 1]!;
      for (const { to, isWholePart, doubts } of this.runsFrom(from)) {
        for (const area of areas) {
          const doubt = doubts.get(area) ?? Infinity;
          const confirms = isWholePart && doubt <= FRAGMENT_DOUBT;
          best = Math.min(best, doubt - (confirms ? trust * CONFIRMATION : 0) + least[to]!);
        }
      }
      least[from] = best;
    }
    return least[tailAt]!;
  }

  /** Each run of words that starts at a position and may name an area. */
  private readonly runsFrom = memoize((from: number) => {
    const { words } = this;
    return words
      .slice(from, from + LONGEST_AREA)
      .map((_, extra) => {
        const to = from + extra + 1;
        const endsPart = words[to]?.opensPart ?? true;
        const doubts = this.areasNamed(keyOf(words.slice(from, to)), endsPart);
        return { to, doubts, isWholePart: endsPart && words[from]!.opensPart };
      })
      .filter(({ doubts }) => doubts.size > 0);
  });

  private areasNamed(key: string, loosely: boolean): Map<number, number> {
    const { areaNames } = this.gazetteer;
    const doubts = new Map<number, number>();
    const note = (area: number, kind: NameKind, fit: Fit) => {
      if (kind === NameKind.fragment && fit !== 'exact') return;
      const doubt = kind === NameKind.fragment ? FRAGMENT_DOUBT : FIT_DOUBT[fit];
      doubts.set(area, Math.min(doubt, doubts.get(area) ?? Infinity));
    };
    areaNames.find(key, 'exact', note);
    // Two letters that are a code, such as "CA", are not also the start of "Catalonia".
    if (!loosely || (key.length === 2 && doubts.size > 0)) return doubts;
    areaNames.find(key, 'prefix', note);
    areaNames.find(key, 'typo', note);
    return doubts;
  }
}

const MOST_HITS = 6;
/** A hit that trails the best by this much is noise beside it. */
const WIDEST_GAP = 4;
const LOWEST_SCORE = -4;

interface Hit {
  town: number;
  venue: string;
  score: number;
}

/** The best few hits so far, each town once. */
export class Shortlist {
  hits: Hit[] = [];
  /** The score that a hit has to beat. */
  bar = LOWEST_SCORE;

  offer(hit: Hit): void {
    if (hit.score <= this.bar) return;
    if (this.hits.some(({ town, score }) => town === hit.town && score >= hit.score)) return;
    const ranked = [...this.hits.filter(({ town }) => town !== hit.town), hit];
    ranked.sort((a, b) => b.score - a.score);
    const floor = Math.max(ranked[0]!.score - WIDEST_GAP, LOWEST_SCORE);
    this.hits = ranked.filter(({ score }) => score > floor).slice(0, MOST_HITS);
    this.bar = this.hits[MOST_HITS - 1]?.score ?? floor;
  }
}

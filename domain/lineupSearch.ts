export interface Option {
  price: number;
  /** A small whole number. The search's work grows with its range, and never with the prices. */
  score: number;
}

/** Cheapest first, leaving out each option that costs as much as another and scores no more. */
function ladderOf<Choice extends Option>(options: Choice[]): Choice[] {
  const ladder: Choice[] = [];
  for (const option of [...options].sort((a, b) => a.price - b.price || b.score - a.score)) {
    if (option.score > (ladder.at(-1)?.score ?? -Infinity)) ladder.push(option);
  }
  return ladder;
}

const climbOf = (ladder: Option[], field: keyof Option, rung = ladder.length - 1) =>
  ladder[rung]![field] - ladder[0]![field];

/**
 * The gains worth building on, highest first: each fits, and is cheaper than every higher one.
 * Once a gain leaves enough for the best of all that is to come, no lower one can overtake it.
 */
function promising(costs: Float64Array, spare: number, dearestToCome: number): number[] {
  const gains = [];
  let toBeat = spare + 1;
  for (let gain = costs.length - 1; gain >= 0; gain--) {
    if (costs[gain]! >= toBeat) continue;
    gains.push(gain);
    toBeat = costs[gain]!;
    if (toBeat + dearestToCome <= spare) break;
  }
  return gains;
}

/**
 * One option from each group: the highest total score that costs at most `spare` more than the
 * cheapest choice, and of equal scores the cheapest. This is the multiple-choice knapsack problem,
 * solved exactly by keeping the least extra cost of each gain in score, group by group.
 */
export function bestChoice<Choice extends Option>(groups: Choice[][], spare: number): Choice[] {
  const ladders = groups.map(ladderOf);
  let dearestToCome = ladders.reduce((sum, ladder) => sum + climbOf(ladder, 'price'), 0);
  let costs = Float64Array.of(0);
  let gains = [0];

  const rungsTaken = ladders.map(ladder => {
    const step = extend(costs, gains, ladder);
    dearestToCome -= climbOf(ladder, 'price');
    costs = step.costs;
    gains = promising(costs, spare, dearestToCome);
    return step.rungs;
  });

  let gain = gains[0]!;
  return ladders.reduceRight<Choice[]>((choice, ladder, index) => {
    const rung = rungsTaken[index]![gain]!;
    gain -= climbOf(ladder, 'score', rung);
    return [ladder[rung]!, ...choice];
  }, []);
}

/** For each gain that one more ladder can lead to, its least cost and the rung that gives it. */
function extend(costsBefore: Float64Array, gains: number[], ladder: Option[]) {
  const costs = new Float64Array(gains[0]! + climbOf(ladder, 'score') + 1).fill(Infinity);
  const rungs = new Uint16Array(costs.length);
  for (let rung = 0; rung < ladder.length; rung++) {
    const [score, price] = [climbOf(ladder, 'score', rung), climbOf(ladder, 'price', rung)];
    for (let index = 0; index < gains.length; index++) {
      const before = gains[index]!;
      const cost = costsBefore[before]! + price;
      if (cost >= costs[before + score]!) continue;
      costs[before + score] = cost;
      rungs[before + score] = rung;
    }
  }
  return { costs, rungs };
}

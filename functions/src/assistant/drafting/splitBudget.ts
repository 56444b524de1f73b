import { sum } from 'es-toolkit';

/** Shares are multiples of the budget's third significant digit: 10 for a budget of 5,000. */
const SIGNIFICANT_DIGITS = 3;

/** Splits `budget` into round integers in proportion to `weights`. The largest gets the remainder. */
export function splitBudget(budget: number, weights: number[]): number[] {
  const step = 10 ** Math.max(0, String(budget).length - SIGNIFICANT_DIGITS);
  const totalWeight = sum(weights);
  const shares = weights.map(weight => Math.floor((budget * (weight / totalWeight)) / step) * step);
  const remainder = budget - sum(shares);
  const largestIndex = weights.indexOf(Math.max(...weights));
  return shares.map((share, index) => (index === largestIndex ? share + remainder : share));
}

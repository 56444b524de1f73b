export type IntlResults = Record<string, string | number>;
type IntlResult = IntlResults[string];

export const MAX_INTL_RESULTS = 1_000;

const computedResults = new Map<string, IntlResult>();
let restoredResults: IntlResults = {};
/** The `compute` function of each restored result that has been returned. */
const unverifiedCalls = new Map<string, () => IntlResult>();

/** Caches the result of an `Intl` call. `key` must contain every argument that `compute` uses. */
export function getIntlResult<Result extends IntlResult>(
  key: string,
  compute: () => Result,
): Result {
  let result = computedResults.get(key);
  if (result !== undefined) return result as Result;
  if (key in restoredResults) {
    unverifiedCalls.set(key, compute);
    return restoredResults[key] as Result;
  }
  result = compute();
  if (computedResults.size >= MAX_INTL_RESULTS) computedResults.clear();
  computedResults.set(key, result);
  return result as Result;
}

export const getComputedIntlResults = (): IntlResults => Object.fromEntries(computedResults);

export function clearIntlResults(): void {
  computedResults.clear();
}

/** Uses the `results` of an earlier process until `revalidateIntlResults` is called. */
export function restoreIntlResults(results: IntlResults): void {
  restoredResults = results;
}

/** Discards the restored results, and returns whether `Intl` still gives each one that was used. */
export function revalidateIntlResults(): boolean {
  const previousResults = restoredResults;
  const calls = [...unverifiedCalls];
  restoredResults = {};
  unverifiedCalls.clear();
  return calls.every(([key, compute]) => getIntlResult(key, compute) === previousResults[key]);
}

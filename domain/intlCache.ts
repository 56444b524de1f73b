export type IntlResults = Record<string, string | number>;
type IntlResult = IntlResults[string];

export const MAX_INTL_RESULTS = 1_000;

/** By the name of the call, then by its argument. */
const computedResults = new Map<string, Map<number, IntlResult>>();
let computedResultCount = 0;
let restoredResults: IntlResults | null = null;
/** Each restored result that has been returned, by key, with a function that recomputes it. */
const unverifiedCalls = new Map<string, () => IntlResult>();

const getResultKey = (name: string, argument: number) => `${name} ${argument}`;

/**
 * Caches an `Intl` call by its argument. `name` must be unique and contain every other input of
 * `compute`. Construct the `Intl` object inside `compute`, which a restored result does not run.
 */
export function memoizeIntlCall<Result extends IntlResult>(
  name: string,
  compute: (argument: number) => Result,
) {
  const results = new Map<number, Result>();
  computedResults.set(name, results);
  return function getResult(argument = 0): Result {
    const cachedResult = results.get(argument);
    if (cachedResult !== undefined) return cachedResult;

    const restoredResult = restoredResults?.[getResultKey(name, argument)];
    if (restoredResult !== undefined) {
      unverifiedCalls.set(getResultKey(name, argument), () => getResult(argument));
      return restoredResult as Result;
    }

    if (computedResultCount >= MAX_INTL_RESULTS) clearIntlResults();
    // A Map stores -0 under the key 0, so both must have the same result.
    const result = compute(argument === 0 ? 0 : argument);
    results.set(argument, result);
    computedResultCount += 1;
    return result;
  };
}

export function getComputedIntlResults(): IntlResults {
  const flatResults: IntlResults = {};
  for (const [name, results] of computedResults)
    for (const [argument, result] of results) flatResults[getResultKey(name, argument)] = result;
  return flatResults;
}

export function clearIntlResults(): void {
  for (const results of computedResults.values()) results.clear();
  computedResultCount = 0;
}

/** Uses the `results` of an earlier process until `revalidateIntlResults` is called. */
export function restoreIntlResults(results: IntlResults): void {
  restoredResults = results;
}

/** Discards the restored results, and returns whether `Intl` still gives each one that was used. */
export function revalidateIntlResults(): boolean {
  const previousResults = restoredResults;
  const calls = [...unverifiedCalls];
  restoredResults = null;
  unverifiedCalls.clear();
  return calls.every(([key, recompute]) => recompute() === previousResults?.[key]);
}

import type { Live } from './useLive';

/** Combines `results` into one, whose data is null if any is null and undefined until all load. */
export function combineLive<Values extends unknown[]>(
  ...results: { [Index in keyof Values]: Live<Values[Index] | null> }
): Live<Values | null> {
  const values = results.map(({ data }) => data);
  const loadedValues = values.includes(undefined) ? undefined : (values as Values);
  return {
    data: values.includes(null) ? null : loadedValues,
    fresh: results.every(({ fresh }) => fresh),
    refusal: results.find(({ refusal }) => refusal)?.refusal ?? null,
    // The listener of a missing document has ended too, because the rules refuse it.
    retry: () =>
      results.forEach(({ data, refusal, retry }) => (refusal || data === null) && retry()),
  };
}

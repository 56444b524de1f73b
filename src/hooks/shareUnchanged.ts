import isEqual from 'fast-deep-equal';

/**
 * Returns a value equal to `next` that reuses `previous`, or its rows, wherever they are equal.
 * Memoized components then skip the data that has not changed.
 */
export function shareUnchanged<Data>(previous: Data | undefined, next: Data): Data {
  if (isEqual(previous, next)) return previous as Data;
  if (!Array.isArray(previous) || !Array.isArray(next)) return next;
  return next.map((row, index) => (isEqual(previous[index], row) ? previous[index] : row)) as Data;
}

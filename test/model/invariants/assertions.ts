import assert from 'node:assert/strict';
import { inspect } from 'node:util';
import { isEqual, pick, union } from 'es-toolkit';

const formatValue = value => inspect(value, { depth: 5, sorted: true });

export function assertEqual(actual, expected, subject) {
  if (!isEqual(actual, expected))
    assert.fail(`${subject}: expected ${formatValue(expected)}, got ${formatValue(actual)}`);
}

/** Asserts that `actual` exists and has every field of `expected`. */
export function assertFields(actual, expected, subject) {
  assertEqual(actual && pick(actual, Object.keys(expected)), expected, subject);
}

/** Asserts that two states hold the same documents outside `ignoredCollections`. */
export function assertSameState(actual, expected, subject, ignoredCollections = []) {
  const listKeys = (a = {}, b = {}) => (a === b ? [] : union(Object.keys(a), Object.keys(b)));
  for (const name of listKeys(actual.collections, expected.collections)) {
    if (ignoredCollections.includes(name)) continue;
    for (const id of listKeys(actual.collections[name], expected.collections[name]))
      assertEqual(actual.get(name, id), expected.get(name, id), `${subject}: ${name}/${id}`);
  }
}

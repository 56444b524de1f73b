import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  CACHE_LIMITS,
  eraseCache,
  openCache,
  readCache,
  readCachedDocument,
  writeCache,
} from './cache';
import { accountKey } from './keys';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

const OVERSIZED_LIST = Array(CACHE_LIMITS.rowsPerEntry + 1).fill('row');

beforeEach(async () => {
  await AsyncStorage.clear();
  await openCache('ana');
});

test('an entry is read back after a restart', async () => {
  writeCache('events?all', [{ id: 'gala' }]);
  await openCache('ana');
  expect(readCache('events?all')).toEqual([{ id: 'gala' }]);
});

test('an account cannot read the entries of another account', async () => {
  writeCache('events?all', [{ id: 'gala' }]);
  await openCache('ben');
  expect(readCache('events?all')).toBeUndefined();
});

test('the oldest entry is evicted past the entry limit', async () => {
  for (let index = 0; index <= CACHE_LIMITS.entries; index++) writeCache(`events/${index}`, index);
  expect([readCache('events/0'), readCache('events/1')]).toEqual([undefined, 1]);
  expect(await AsyncStorage.getAllKeys()).toHaveLength(CACHE_LIMITS.entries);
});

test('the stored size stays within the character limit', async () => {
  for (let index = 0; index < 30; index++) writeCache(`events/${index}`, 'x'.repeat(100_000));
  const stored = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  expect(Object.values(stored).join('').length).toBeLessThanOrEqual(CACHE_LIMITS.characters);
  expect(readCache('events/29')).toHaveLength(100_000);
});

test.each([
  ['characters', ['x'.repeat(CACHE_LIMITS.charactersPerEntry)]],
  ['rows', OVERSIZED_LIST],
])('a value with too many %s removes the stored entry', async (_, value) => {
  writeCache('events?all', ['outdated']);
  writeCache('events?all', value);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('the latest oversized value is read from memory', () => {
  writeCache('events?all', OVERSIZED_LIST);
  expect(readCache('events?all')).toBe(OVERSIZED_LIST);
});

test('a later value replaces an oversized one', () => {
  writeCache('events?all', OVERSIZED_LIST);
  writeCache('events?all', ['current']);
  expect(readCache('events?all')).toEqual(['current']);
});

test.each(['', 'no timestamp', '17|{"truncated'])('the corrupt entry %j is removed', async text => {
  await AsyncStorage.setItem(accountKey('ana', 'cache/events/gala'), text);
  await openCache('ana');
  expect(readCache('events/gala')).toBeUndefined();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('erasing the cache keeps the outbox', async () => {
  await AsyncStorage.setItem(accountKey('ana', 'outbox'), '{}');
  writeCache('events/gala', { id: 'gala' });
  await eraseCache();
  expect(await AsyncStorage.getAllKeys()).toEqual([accountKey('ana', 'outbox')]);
});

test('a document is read from a list entry that is newer than its own entry', () => {
  writeCache('events/gala', { id: 'gala', title: 'Old' });
  writeCache('events?all', [{ id: 'gala', title: 'New' }]);
  expect(readCachedDocument('events/gala', 'gala', 'events?').title).toBe('New');
});

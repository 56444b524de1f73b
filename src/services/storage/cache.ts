import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountKey } from './keys';

export const CACHE_LIMITS = {
  entries: 300,
  characters: 1_500_000,
  charactersPerEntry: 300_000,
  rowsPerEntry: 500,
};

/** An entry is the time it was saved, a bar and its JSON, which is parsed only when it is read. */
const ENTRY = /^\d+\|/;

let prefix: string | null = null;
/** Oldest first. */
let entries = new Map<string, string>();
/** The latest value that was too large to store. It is kept in memory only. */
let oversized: { key: string; data: unknown } | undefined;

// The cache is a convenience: when the disk is full, the app carries on from memory.
const ignore = () => {};

/** Loads one account's cache into memory, so that screens can read it as they first render. */
export async function openCache(accountId: string): Promise<void> {
  const start = accountKey(accountId, 'cache/');
  const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(start));
  const stored = Object.entries(await AsyncStorage.getMany(keys)).map(
    ([key, entry]) => [key, entry ?? ''] as const,
  );
  entries = new Map(stored.sort(([, a], [, b]) => (parseInt(a) || 0) - (parseInt(b) || 0)));
  oversized = undefined;
  prefix = start;
}

export async function eraseCache(): Promise<void> {
  const keys = [...entries.keys()];
  prefix = null;
  entries = new Map();
  oversized = undefined;
  await AsyncStorage.removeMany(keys);
}

export function readCache<Data>(name: string): Data | undefined {
  const key = prefix + name;
  if (oversized?.key === key) return oversized.data as Data;
  const entry = entries.get(key);
  if (entry === undefined) return undefined;
  try {
    return JSON.parse(ENTRY.test(entry) ? entry.replace(ENTRY, '') : '');
  } catch {
    drop(key);
    return undefined;
  }
}

/** The newest copy of a document, whether it was saved alone or as a row of one of these lists. */
export function readCachedDocument<Doc>(name: string, id: string, listsNamedFrom: string) {
  for (const [key, entry] of [...entries].reverse()) {
    const entryName = key.slice(prefix?.length);
    if (entryName === name) return readCache<Doc>(name);
    if (!entryName.startsWith(listsNamedFrom) || !entry.includes(id)) continue;
    const row = readCache<(Doc & { id: string })[]>(entryName)?.find(saved => saved.id === id);
    if (row) return row;
  }
  return undefined;
}

export function writeCache(name: string, data: unknown): void {
  if (!prefix) return;
  const key = prefix + name;
  if (oversized?.key === key) oversized = undefined;
  // A null value is not cached, because the document may exist by the next visit.
  if (data === null) return drop(key);
  const entry = serializeEntry(data);
  if (entry === undefined) {
    oversized = { key, data };
    return drop(key);
  }
  entries.delete(key);
  entries.set(key, entry);
  AsyncStorage.setItem(key, entry).catch(ignore);

  let characters = [...entries.values()].reduce((sum, { length }) => sum + length, 0);
  for (const [oldest, { length }] of entries) {
    if (entries.size <= CACHE_LIMITS.entries && characters <= CACHE_LIMITS.characters) break;
    characters -= length;
    drop(oldest);
  }
}

/** Returns undefined if `data` exceeds a limit. The row limit avoids serializing a long list. */
function serializeEntry(data: unknown): string | undefined {
  if (Array.isArray(data) && data.length > CACHE_LIMITS.rowsPerEntry) return undefined;
  const entry = `${Date.now()}|${JSON.stringify(data)}`;
  return entry.length > CACHE_LIMITS.charactersPerEntry ? undefined : entry;
}

function drop(key: string) {
  if (entries.delete(key)) AsyncStorage.removeItem(key).catch(ignore);
}

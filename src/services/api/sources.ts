import {
  collection,
  collectionGroup,
  doc,
  endAt,
  getCountFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
  type DocumentSnapshot,
  type OrderByDirection,
  type Query,
  type WhereFilterOp,
} from 'firebase/firestore';
import type { Collections } from '../../../domain/model/collections';
import { readCachedDocument } from '../storage/cache';
import { connection } from './connection';
import { reportRevocation } from './revocations';

/** Something that a screen can watch. Its key names it in the cache. */
export interface Source<Data> {
  key: string;
  /** Finds a saved copy, where that takes more than looking up the key. */
  saved?(): Data | undefined;
  watch(onData: (data: Data) => void, onError: (error: unknown) => void): () => void;
}

/** One version of a row. A listener reports the same object until the row changes. */
export interface Entry<Row> {
  row: Row;
  /** The position of this version in its list. It stays valid after the row moves or is deleted. */
  cursor: DocumentSnapshot;
}

export interface Range {
  startAfter?: Entry<unknown>;
  endAt?: Entry<unknown>;
  limit?: number;
}

export type WatchRange<Row> = (
  range: Range,
  onData: (entries: Entry<Row>[]) => void,
  onError: (error: unknown) => void,
) => () => void;

export interface ListSource<Row> {
  key: string;
  /** The first rows, live. */
  first(count: number): Source<Row[]>;
  /** All ranges of one watcher share a query, even if the list's filters depend on the time. */
  createRangeWatcher(): WatchRange<Row>;
  /** How many rows there are, counting no further than `COUNT_LIMIT`. */
  count(): Promise<number>;
}

export type Filter = [field: string, operator: WhereFilterOp, value: unknown];
type Order = [field: string, direction: OrderByDirection];

export const COUNT_LIMIT = 100;

// Listeners wait for the first server snapshot, which can differ from a cached one only in metadata.
// The SDK's memory cache is empty after a restart, and keeps an account's documents after sign-out.
const WITH_METADATA = { includeMetadataChanges: true };

/** A document, or null when it is gone. The rules hide whether a refused one exists. */
export function documentAt<Doc>(path: string): Source<Doc | null> {
  const [, parent, id = ''] = /^(.*)\/(.*)$/.exec(path) ?? [];
  return {
    key: path,
    saved: () => readCachedDocument(path, id, `${parent}?`),
    watch: (...listeners) => watchDocument(path, ...listeners),
  };
}

function watchDocument<Doc>(
  path: string,
  onData: (data: Doc | null) => void,
  onError: (error: unknown) => void,
) {
  let hasServerSnapshot = false;
  return onSnapshot(
    doc(connection().firestore, path),
    WITH_METADATA,
    snapshot => {
      hasServerSnapshot ||= !snapshot.metadata.fromCache;
      if (hasServerSnapshot) onData(snapshot.exists() ? (snapshot.data() as Doc) : null);
    },
    error => {
      if (hasServerSnapshot) reportRevocation(error);
      if (error.code === 'permission-denied') onData(null);
      else onError(error);
    },
  );
}

export const documentIn = <Name extends keyof Collections>(name: Name, id: string) =>
  documentAt<Collections[Name]>(`${name}/${id}`);

/** Starts a path that means every collection of one name. */
export const ANYWHERE = '**/';

function collectionAt(path: string): Query {
  const { firestore } = connection();
  return path.startsWith(ANYWHERE)
    ? collectionGroup(firestore, path.slice(ANYWHERE.length))
    : collection(firestore, path);
}

export function listAt<Row>(path: string, filters: Filter[], ...orders: Order[]): ListSource<Row> {
  const key = `${path}?${JSON.stringify([filters, orders])}`;
  const createQuery = (range: Range) =>
    query(
      collectionAt(path),
      ...filters.map(filter => where(...filter)),
      ...orders.map(order => orderBy(...order)),
      ...(range.startAfter ? [startAfter(range.startAfter.cursor)] : []),
      ...(range.endAt ? [endAt(range.endAt.cursor)] : []),
      ...(range.limit === undefined ? [] : [limit(range.limit)]),
    );
  const watchRange: WatchRange<Row> = (range, ...listeners) =>
    watchEntries(createQuery(range), ...listeners);
  return {
    key,
    first: count => ({
      key: `${key}:${count}`,
      watch: (onData, onError) =>
        watchRange({ limit: count }, entries => onData(entries.map(({ row }) => row)), onError),
    }),
    createRangeWatcher: () => watchRange,
    count: async () => (await getCountFromServer(createQuery({ limit: COUNT_LIMIT }))).data().count,
  };
}

export const listIn = <Name extends keyof Collections>(
  name: Name,
  filters: Filter[],
  ...orders: Order[]
) => listAt<Collections[Name]>(name, filters, ...orders);

/** A source that is fetched once each time it is watched. */
export function fetched<Data>(key: string, fetch: () => Promise<Data>): Source<Data> {
  return {
    key,
    watch(onData, onError) {
      let watching = true;
      fetch().then(
        data => watching && onData(data),
        error => watching && onError(error),
      );
      return () => (watching = false);
    },
  };
}

/** Unchanged rows keep their identity, so memoised list items do not render again. */
function watchEntries<Row>(
  rows: Query,
  onData: (entries: Entry<Row>[]) => void,
  onError: (error: unknown) => void,
) {
  const known = new Map<string, Entry<Row>>();
  let hasServerSnapshot = false;
  return onSnapshot(
    rows,
    WITH_METADATA,
    snapshot => {
      const changes = snapshot.docChanges();
      for (const change of changes)
        known.set(change.doc.id, { row: change.doc.data() as Row, cursor: change.doc });
      if (hasServerSnapshot ? changes.length === 0 : snapshot.metadata.fromCache) return;
      hasServerSnapshot = true;
      onData(snapshot.docs.map(({ id }) => known.get(id) as Entry<Row>));
    },
    error => {
      if (hasServerSnapshot) reportRevocation(error);
      onError(error);
    },
  );
}

import { useEffect, useMemo, useState } from 'react';
import { useLive } from '../../hooks/useLive';
import type { ListSource, Source } from '../../services/api/sources';
import { readCache, writeCache } from '../../services/storage/cache';
import { QUERY_LIMITS } from './taskLimits';

/**
 * - `watched`: a listener is open.
 * - `cached`: no listener is open, and the last known rows are returned.
 * - `skipped`: no listener is open, and the last known rows are deleted, as nothing updates them.
 */
export type ListMode = 'watched' | 'cached' | 'skipped';

interface Page<Row> {
  rows: Row[];
  /** The limit of the query that returned `rows`. */
  limit: number;
  /** Whether `rows` came from the server and not from the cache. */
  fresh: boolean;
}

function readCachedPage<Row>(list: ListSource<Row>): Page<Row> | undefined {
  for (const limit of QUERY_LIMITS) {
    const rows = readCache<Row[]>(list.first(limit).key);
    if (rows) return { rows, limit, fresh: false };
  }
  return undefined;
}

function deleteCachedPages<Row>(list: ListSource<Row>, exceptLimit?: number) {
  for (const limit of QUERY_LIMITS)
    if (limit !== exceptLimit) writeCache(list.first(limit).key, null);
}

/** `list.first(limit)`, whose answers go to `onPage` and replace the cached pages of other limits. */
function createPageSource<Row>(
  list: ListSource<Row>,
  limit: number,
  onPage: (page: Page<Row>) => void,
): Source<Row[]> {
  const source = list.first(limit);
  return {
    key: source.key,
    watch: (onData, onError) =>
      source.watch(rows => {
        onData(rows);
        deleteCachedPages(list, limit);
        onPage({ rows, limit, fresh: true });
      }, onError),
  };
}

/**
 * The last known rows of `source`, whichever limit they were read with. Only a `watched` list reads
 * its first `limit` rows from the server.
 */
export function useTaskRows<Row>(source: ListSource<Row> | false, limit: number, mode: ListMode) {
  // eslint-disable-next-line react-hooks/exhaustive-deps -- Lists with one key are the same.
  const list = useMemo(() => source, [source && source.key]);
  const [page, setPage] = useState(() => (list ? readCachedPage(list) : undefined));
  const { refusal } = useLive(
    list && mode === 'watched' ? createPageSource(list, limit, setPage) : null,
  );

  useEffect(() => {
    if (!list || mode !== 'skipped') return;
    deleteCachedPages(list);
    setPage(undefined);
  }, [list, mode]);

  return {
    rows: page?.rows ?? [],
    /** Whether the server has answered for `limit`. */
    fresh: page !== undefined && page.fresh && page.limit === limit,
    /** Whether `rows` is the whole list. */
    isComplete: page !== undefined && page.rows.length < page.limit,
    refusal,
  };
}

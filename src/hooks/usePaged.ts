import { useEffect, useMemo, useState } from 'react';
import { ListWindow } from '../services/api/listWindow';
import type { ListSource } from '../services/api/sources';
import { writeCache } from '../services/storage/cache';
import { useLive, type Live } from './useLive';

const PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;

export interface Paged<Row> extends Live<Row[]> {
  hasMore: boolean;
  loadMore(): void;
}

/** The latest `loadMore` call. */
interface PageRequest<Row> {
  listWindow: ListWindow<Row>;
  rowCount: number;
  /** The rows that were on screen at the call. */
  previousRows: Row[];
}

/**
 * Returns `rows`, then the `cachedRows` that follow them. Returns undefined if `cachedRows` lacks
 * the last of `rows`, because there may be a gap between the two.
 */
function appendCachedRows<Row extends { id: string }>(rows: Row[], cachedRows: Row[] = []) {
  const boundaryIndex = cachedRows.findIndex(({ id }) => id === rows.at(-1)?.id);
  if (boundaryIndex === -1) return undefined;
  const ids = new Set(rows.map(({ id }) => id));
  return [...rows, ...cachedRows.slice(boundaryIndex + 1).filter(({ id }) => !ids.has(id))];
}

/**
 * A live list that grows as it is scrolled. Each page is a listener, so pages double the list to
 * keep them few, up to `MAX_PAGE_SIZE` rows each. A null `list` reads nothing.
 */
export function usePaged<Row extends { id: string }>(
  list: ListSource<Row> | null,
  pageSize = PAGE_SIZE,
): Paged<Row> {
  // eslint-disable-next-line react-hooks/exhaustive-deps -- Lists with one key are the same.
  const listWindow = useMemo(() => list && new ListWindow(list, pageSize), [list?.key, pageSize]);
  const [request, setRequest] = useState<PageRequest<Row>>();
  const { rowCount = pageSize, previousRows } = request?.listWindow === listWindow ? request : {};
  const live = useLive(listWindow && listWindow.getSource(rowCount));
  const { data, fresh } = live;

  // Each `rowCount` has its own cache entry, which can be older than `previousRows`.
  const rows = useMemo(
    () => (previousRows && !fresh ? appendCachedRows(previousRows, data) : data),
    [previousRows, fresh, data],
  );

  // The next visit starts from the first page's cache entry, so that one is kept current.
  useEffect(() => {
    if (listWindow && rowCount > pageSize && fresh && data)
      writeCache(listWindow.getSource(pageSize).key, data.slice(0, pageSize));
  }, [listWindow, rowCount, pageSize, fresh, data]);

  const isWindowFull = data !== undefined && data.length >= rowCount;
  return {
    ...live,
    data: rows ?? previousRows,
    hasMore: rows ? isWindowFull : previousRows !== undefined,
    loadMore() {
      if (!listWindow || !rows || !isWindowFull) return;
      const addedRowCount = Math.min(rowCount, MAX_PAGE_SIZE);
      setRequest({ listWindow, rowCount: rowCount + addedRowCount, previousRows: rows });
    },
  };
}

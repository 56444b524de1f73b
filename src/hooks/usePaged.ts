import { useMemo, useState } from 'react';
import { ListWindow } from '../services/api/listWindow';
import type { ListSource } from '../services/api/sources';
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
  if (!cachedRows.some(({ id }) => id === rows.at(-1)?.id)) return undefined;
  const ids = new Set(rows.map(({ id }) => id));
  const isInRows = ({ id }: Row) => ids.has(id);
  // A cached row before this index that is not in `rows` has been deleted or has moved.
  const lastSharedIndex = cachedRows.slice(0, rows.length).findLastIndex(isInRows);
  return [...rows, ...cachedRows.slice(lastSharedIndex + 1).filter(row => !isInRows(row))];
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

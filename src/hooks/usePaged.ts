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

/**
 * A live list that grows as it is scrolled. Each page is a listener, so pages double the list to
 * keep them few, up to `MAX_PAGE_SIZE` rows each. A null `list` reads nothing.
 */
export function usePaged<Row>(list: ListSource<Row> | null, pageSize = PAGE_SIZE): Paged<Row> {
  // eslint-disable-next-line react-hooks/exhaustive-deps -- Lists with one key are the same.
  const listWindow = useMemo(() => list && new ListWindow(list, pageSize), [list?.key, pageSize]);
  const [grown, setGrown] = useState<{ key: string; size: number; shown: Row[] }>();
  const { size = pageSize, shown } = grown && grown.key === list?.key ? grown : {};
  const live = useLive(listWindow && listWindow.getSource(size));
  const { data } = live;
  return {
    ...live,
    data: data ?? shown,
    hasMore: data ? data.length >= size : shown !== undefined,
    loadMore() {
      if (list && data && data.length >= size)
        setGrown({ key: list.key, size: size + Math.min(size, MAX_PAGE_SIZE), shown: data });
    },
  };
}

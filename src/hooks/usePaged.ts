import { useState } from 'react';
import type { ListSource } from '../services/api/sources';
import { useLive, type Live } from './useLive';

const PAGE_SIZE = 20;

export interface Paged<Row> extends Live<Row[]> {
  hasMore: boolean;
  loadMore(): void;
}

/**
 * A live list that grows as it is scrolled. Its one window doubles each time, so rows never repeat
 * or go missing between pages, and all windows together read at most twice the last. A null
 * `list` reads nothing.
 */
export function usePaged<Row>(list: ListSource<Row> | null, pageSize = PAGE_SIZE): Paged<Row> {
  const [grown, setGrown] = useState<{ key: string; size: number; shown: Row[] }>();
  const { size = pageSize, shown } = grown && grown.key === list?.key ? grown : {};
  const live = useLive(list && list.first(size));
  const { data } = live;
  return {
    ...live,
    data: data ?? shown,
    hasMore: data ? data.length >= size : shown !== undefined,
    loadMore() {
      if (list && data && data.length >= size)
        setGrown({ key: list.key, size: size * 2, shown: data });
    },
  };
}

import { useEffect } from 'react';
import type { Live } from '../../hooks/useLive';
import { usePaged } from '../../hooks/usePaged';
import type { ListSource } from '../../services/api/sources';

const PAGE_SIZE = 50;

/** Every row of a short list, or none yet: a sum over part of it would be wrong. */
export function useWholeList<Row extends { id: string }>(
  list: ListSource<Row> | null,
): Live<Row[]> {
  const { hasMore, loadMore, data, ...live } = usePaged(list, PAGE_SIZE);
  useEffect(() => {
    if (hasMore) loadMore();
  });
  return { ...live, data: hasMore ? undefined : data };
}

import { useEffect } from 'react';
import type { Live } from '../../hooks/useLive';
import { usePaged } from '../../hooks/usePaged';
import type { ListSource } from '../../services/api/sources';

const USUALLY_ENOUGH = 50;

/** Every row of a short list, or none yet: a sum over part of it would be wrong. */
export function useWholeList<Row>(list: ListSource<Row>): Live<Row[]> {
  const { hasMore, loadMore, data, ...live } = usePaged(list, USUALLY_ENOUGH);
  useEffect(() => {
    if (hasMore) loadMore();
  });
  return { ...live, data: hasMore ? undefined : data };
}

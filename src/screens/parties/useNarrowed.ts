import { useEffect, useState } from 'react';
import type { Paged } from '../../hooks/usePaged';

/**
 * The rows of a list that pass a test, which `testKey` names. A page may add none that do, so
 * asking for more reads on until there is a new row or the list ends.
 */
export function useNarrowed<Row>(
  list: Paged<Row>,
  passes: (row: Row) => boolean,
  testKey: string,
): Paged<Row> {
  const [asked, setAsked] = useState({ testKey, beyond: 0 });
  const rows = list.data?.filter(passes);
  const shown = rows?.length ?? 0;
  const beyond = asked.testKey === testKey ? asked.beyond : 0;
  const readsOn = list.hasMore && shown <= beyond;
  useEffect(() => {
    if (readsOn) list.loadMore();
  });
  return {
    ...list,
    data: readsOn && shown === 0 ? undefined : rows,
    loadMore: () => setAsked({ testKey, beyond: shown }),
  };
}

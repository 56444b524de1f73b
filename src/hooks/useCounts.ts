import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { fetched, type ListSource } from '../services/api/sources';
import { useLive, type Live } from './useLive';

/**
 * The sizes of several lists, for counted chips. Firestore has no live count, so they are counted
 * again when the screen comes back into view and when the ids or statuses in `shown` change.
 */
export function useCounts<Name extends string>(
  lists: Record<Name, ListSource<unknown>>,
  shown: Live<{ id: string; status?: string }[]>,
): Partial<Record<Name, number>> {
  const entries = Object.entries<ListSource<unknown>>(lists);
  const countAll = () =>
    Promise.all(entries.map(async ([name, list]) => [name, await list.count()]));
  const { data, retry } = useLive(
    fetched(`counts:${entries.map(([, list]) => list.key)}`, countAll),
  );

  const focused = useIsFocused();
  const rowsKey = shown.fresh
    ? shown.data?.map(({ id, status }) => [id, status]).join()
    : undefined;
  const settled = useRef(false);
  useEffect(() => {
    if (settled.current && focused && rowsKey !== undefined) retry();
    settled.current ||= rowsKey !== undefined;
  }, [focused, rowsKey, retry]);

  return Object.fromEntries(data ?? []);
}

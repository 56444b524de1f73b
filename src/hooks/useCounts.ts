import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { fetched, type ListSource } from '../services/api/sources';
import { useLive, type Live } from './useLive';

/**
 * The sizes of several lists, for counted chips. Firestore has no live count, so they are counted
 * again when the screen comes back into view and when the rows of `shown` change.
 */
export function useCounts<Name extends string>(
  lists: Record<Name, ListSource<unknown>>,
  shown: Live<{ id: string }[]>,
): Partial<Record<Name, number>> {
  const entries = Object.entries<ListSource<unknown>>(lists);
  const countAll = () =>
    Promise.all(entries.map(async ([name, list]) => [name, await list.count()]));
  const { data, retry } = useLive(
    fetched(`counts:${entries.map(([, list]) => list.key)}`, countAll),
  );

  const focused = useIsFocused();
  const rows = shown.fresh ? shown.data?.map(({ id }) => id).join() : undefined;
  const settled = useRef(false);
  useEffect(() => {
    if (settled.current && focused && rows !== undefined) retry();
    settled.current ||= rows !== undefined;
  }, [focused, rows, retry]);

  return Object.fromEntries(data ?? []);
}

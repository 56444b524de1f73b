import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { fetched, type ListSource } from '../services/api/sources';
import { useLive } from './useLive';
import type { Paged } from './usePaged';

/**
 * The sizes of several lists, for counted chips. Firestore has no live count, so they are counted
 * again when the screen comes back into view and when the ids or statuses in `shown` change, other
 * than by loading a further page.
 */
export function useCounts<Name extends string>(
  lists: Record<Name, ListSource<unknown>>,
  shown: Paged<{ id: string; status?: string }>,
): Partial<Record<Name, number>> {
  const entries = Object.entries<ListSource<unknown>>(lists);
  const countAll = () =>
    Promise.all(entries.map(async ([name, list]) => [name, await list.count()]));
  const { data, retry } = useLive(
    fetched(`counts:${entries.map(([, list]) => list.key)}`, countAll),
  );

  const navigation = useNavigation();
  const rowsKey = shown.fresh
    ? shown.data?.map(({ id, status }) => [id, status]).join()
    : undefined;
  const { hasMore } = shown;
  const lastLoaded = useRef<{ rowsKey: string; hasMore: boolean }>(undefined);
  useEffect(() => {
    if (rowsKey === undefined) return undefined;
    const previous = lastLoaded.current;
    const isFurtherPage = previous?.hasMore && rowsKey.startsWith(`${previous.rowsKey},`);
    if (previous && !isFurtherPage && navigation.isFocused()) retry();
    lastLoaded.current = { rowsKey, hasMore };
    // `useIsFocused` would render the whole list again while the next screen opens.
    return navigation.addListener('focus', retry);
  }, [navigation, rowsKey, hasMore, retry]);

  return Object.fromEntries(data ?? []);
}

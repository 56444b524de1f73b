import { useNavigation } from '@react-navigation/native';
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

  const navigation = useNavigation();
  const rowsKey = shown.fresh
    ? shown.data?.map(({ id, status }) => [id, status]).join()
    : undefined;
  const hasLoaded = useRef(false);
  useEffect(() => {
    if (rowsKey === undefined) return undefined;
    if (hasLoaded.current && navigation.isFocused()) retry();
    hasLoaded.current = true;
    // `useIsFocused` would render the whole list again while the next screen opens.
    return navigation.addListener('focus', retry);
  }, [navigation, rowsKey, retry]);

  return Object.fromEntries(data ?? []);
}

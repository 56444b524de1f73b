import type { Paged } from '../hooks/usePaged';
import { Button } from './Button';
import { StaleNotice } from './Waiting';

/** Ends a list that has more of the page below it, and so cannot grow by scrolling. */
export function ShowMore({ list, label }: { list: Paged<unknown>; label: string }) {
  if (list.data && list.refusal) return <StaleNotice live={list} />;
  if (!list.hasMore) return null;
  return <Button kind="outlined" label={label} busy={!list.fresh} onPress={list.loadMore} />;
}

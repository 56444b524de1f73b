import { useCallback, useState } from 'react';
import type { ViewToken } from 'react-native';

const BATCH_SIZE = 5;

/** How many rows of a list have scrolled into view, rounded up to a multiple of `BATCH_SIZE`. */
export function useReachedRows() {
  const [reachedCount, setReachedCount] = useState(BATCH_SIZE);
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => {
      const lastIndex = viewableItems.at(-1)?.index ?? 0;
      const batchEnd = Math.ceil((lastIndex + 1) / BATCH_SIZE) * BATCH_SIZE;
      setReachedCount(count => Math.max(count, batchEnd));
    },
    [],
  );
  return { reachedCount, onViewableItemsChanged };
}

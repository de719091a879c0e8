import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useRef } from 'react';

interface ListPositionOptions {
  query: object;
  columnCount: number;
  onVisibleIndexChange: (entryIndex: number) => void;
}

interface ListPosition {
  listRef: RefObject<FlashListRef<number> | null>;
  reportVisibleIndex: () => void;
  scrollToEntry: (entryIndex: number) => void;
}

/** Returns to the top for a different `query`, and keeps the visible entry when `columnCount` changes. */
export function useListPosition({
  query,
  columnCount,
  onVisibleIndexChange,
}: ListPositionOptions): ListPosition {
  const listRef = useRef<FlashListRef<number>>(null);
  const visibleIndexRef = useRef(0);
  const reportVisibleIndex = useCallback(() => {
    const rowIndex = Math.max(0, listRef.current?.getFirstVisibleIndex() ?? 0);
    if (rowIndex !== Math.floor(visibleIndexRef.current / columnCount))
      visibleIndexRef.current = rowIndex * columnCount;
    onVisibleIndexChange(visibleIndexRef.current);
  }, [columnCount, onVisibleIndexChange]);
  const scrollToEntry = useCallback(
    (entryIndex: number) => {
      visibleIndexRef.current = entryIndex;
      onVisibleIndexChange(entryIndex);
      void listRef.current?.scrollToIndex({
        index: Math.floor(entryIndex / columnCount),
        animated: false,
      });
    },
    [columnCount, onVisibleIndexChange],
  );

  useScrollToTop(listRef);
  const queryKey = JSON.stringify(query);
  useEffect(() => {
    if (listRef.current?.getAbsoluteLastScrollOffset())
      listRef.current.scrollToTop({ animated: false });
  }, [queryKey]);
  useEffect(() => {
    if (visibleIndexRef.current > 0) scrollToEntry(visibleIndexRef.current);
  }, [scrollToEntry]);
  return { listRef, reportVisibleIndex, scrollToEntry };
}

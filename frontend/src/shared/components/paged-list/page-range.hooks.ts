import { useCallback, useState } from 'react';
import type { PageRange } from '../../domain/library/list-page';

/**
 * The loaded range extends one step before the visible entries and two steps after them. A range
 * that takes longer to load than a step takes to scroll is superseded, which leaves rows blank.
 */
const STEP_ROW_COUNT = 20;
const MIN_STEP_SIZE = 48;

export interface PageRangeControls {
  range: PageRange;
  setVisibleIndex: (entryIndex: number) => void;
}

/** Tracks the range of entries to load. A different `query` starts at the top, with one step. */
export function usePageRange(query: object, columnCount: number): PageRangeControls {
  const stepSize = Math.max(MIN_STEP_SIZE, STEP_ROW_COUNT * columnCount);
  const [anchorIndex, setAnchorIndex] = useState<number | null>(null);
  const queryKey = JSON.stringify(query);
  const [anchorQueryKey, setAnchorQueryKey] = useState(queryKey);
  if (queryKey !== anchorQueryKey) {
    setAnchorQueryKey(queryKey);
    setAnchorIndex(null);
  }
  const offset = Math.max(0, (anchorIndex ?? 0) - stepSize);
  return {
    range: { offset, limit: anchorIndex === null ? stepSize : anchorIndex + 2 * stepSize - offset },
    setVisibleIndex: useCallback(
      (entryIndex) =>
        setAnchorIndex(entryIndex === 0 ? null : Math.round(entryIndex / stepSize) * stepSize),
      [stepSize],
    ),
  };
}

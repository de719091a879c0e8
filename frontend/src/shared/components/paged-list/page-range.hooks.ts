import { useCallback, useState } from 'react';
import type { PageRange } from '../../domain/library/list-page';

/** The loaded range extends one step before the visible entries and two steps after them. */
const STEP_ROW_COUNT = 10;
const MIN_STEP_SIZE = 24;

export interface PageRangeControls {
  range: PageRange;
  setVisibleIndex: (entryIndex: number) => void;
}

/** Tracks the range of entries to load. A different `query` starts at the top. */
export function usePageRange(query: object, columnCount: number): PageRangeControls {
  const stepSize = Math.max(MIN_STEP_SIZE, STEP_ROW_COUNT * columnCount);
  const [anchorIndex, setAnchorIndex] = useState(0);
  const queryKey = JSON.stringify(query);
  const [anchorQueryKey, setAnchorQueryKey] = useState(queryKey);
  if (queryKey !== anchorQueryKey) {
    setAnchorQueryKey(queryKey);
    setAnchorIndex(0);
  }
  const offset = Math.max(0, anchorIndex - stepSize);
  return {
    range: { offset, limit: anchorIndex + 2 * stepSize - offset },
    setVisibleIndex: useCallback(
      (entryIndex) => setAnchorIndex(Math.round(entryIndex / stepSize) * stepSize),
      [stepSize],
    ),
  };
}

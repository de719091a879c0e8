import { useMemo } from 'react';
import { useCardColumns } from '../../components/paged-list/card-columns.hooks';
import { useListMetrics } from '../../components/paged-list/list-metrics.hooks';
import { usePageRange } from '../../components/paged-list/page-range.hooks';
import { MIN_INDEXED_ENTRY_COUNT } from '../../components/paged-list/paged-list.component';
import { INDEX_GUTTER_WIDTH } from '../../components/paged-list/paged-list.styles';
import { selectDisplayedState, useFocusedQueryOptions } from '../../context/focused-query.hooks';
import type { LibraryPage } from '../../database/queries/library.queries';
import { isAlphabetical, type LibraryQuery } from '../../domain/library/library-query';
import type { IndexSection } from '../../domain/library/list-page';
import {
  useGetLibraryPageQuery,
  useListLibrarySectionsQuery,
} from '../../services/library/library.api';
import type { ItemLayout } from '../../services/library/library.preferences';
import { COVER_ASPECT_RATIO, SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { useIsTablet } from '../../theme/window-size.hooks';

const MIN_PHONE_CELL_WIDTH = 100;
const MIN_TABLET_CELL_WIDTH = 140;

export interface ItemListModel {
  /** While another query or range loads, this is the previous result. */
  page: LibraryPage | undefined;
  sections: IndexSection[] | undefined;
  isError: boolean;
  refetch: () => void;
  layout: ItemLayout;
  columnCount: number;
  cellWidth: number;
  rowHeight: number;
  onVisibleIndexChange: (entryIndex: number) => void;
}

function computeGridColumnCount(contentWidth: number, minCellWidth: number): number {
  return Math.max(2, Math.floor((contentWidth + SPACING.md) / (minCellWidth + SPACING.md)));
}

function computeRowHeight(layout: ItemLayout, cellWidth: number, fontScale: number): number {
  const { badge, caption, captionBold, heading } = TYPOGRAPHY;
  const titleHeight = 2 * (layout === 'grid' ? captionBold : heading).lineHeight;
  const textHeight = (titleHeight + caption.lineHeight + badge.lineHeight) * fontScale;
  return Math.round(
    textHeight + (layout === 'grid' ? cellWidth / COVER_ASPECT_RATIO + SPACING.lg : SPACING.xl),
  );
}

/** Loads the entries around the scroll position. */
export function useItemList({
  query,
  layout,
  maxWidth,
}: {
  query: LibraryQuery;
  layout: ItemLayout;
  maxWidth?: number;
}): ItemListModel {
  const { contentWidth, fontScale } = useListMetrics(maxWidth);
  const minCellWidth = (useIsTablet() ? MIN_TABLET_CELL_WIDTH : MIN_PHONE_CELL_WIDTH) * fontScale;
  const cardColumns = useCardColumns(maxWidth);
  const columnCount =
    layout === 'grid'
      ? computeGridColumnCount(contentWidth, minCellWidth)
      : cardColumns.columnCount;
  const { range, setVisibleIndex } = usePageRange(query, columnCount);
  const options = useFocusedQueryOptions();
  const {
    data: page,
    isError,
    refetch,
  } = useGetLibraryPageQuery(
    { ...query, ...range },
    { ...options, selectFromResult: selectDisplayedState<LibraryPage> },
  );
  const hasIndex =
    page !== undefined && isAlphabetical(page.query) && page.totalCount >= MIN_INDEXED_ENTRY_COUNT;
  const { data: sections } = useListLibrarySectionsQuery(query, {
    ...options,
    skip: options.skip || !hasIndex || !isAlphabetical(query),
    selectFromResult: selectDisplayedState<IndexSection[]>,
  });
  const cellsWidth =
    contentWidth - (hasIndex ? INDEX_GUTTER_WIDTH : 0) - (columnCount - 1) * SPACING.md;
  const cellWidth = Math.floor(cellsWidth / columnCount);
  return useMemo(
    () => ({
      page,
      sections: hasIndex ? (sections ?? []) : undefined,
      isError,
      refetch,
      layout,
      columnCount,
      cellWidth,
      rowHeight: computeRowHeight(layout, cellWidth, fontScale),
      onVisibleIndexChange: setVisibleIndex,
    }),
    [
      cellWidth,
      columnCount,
      fontScale,
      hasIndex,
      isError,
      layout,
      page,
      refetch,
      sections,
      setVisibleIndex,
    ],
  );
}

import { useMemo } from 'react';
import { useListMetrics } from '../../components/paged-list/list-metrics.hooks';
import { usePageRange } from '../../components/paged-list/page-range.hooks';
import { MIN_INDEXED_ENTRY_COUNT } from '../../components/paged-list/paged-list.component';
import { INDEX_GUTTER_WIDTH } from '../../components/paged-list/paged-list.styles';
import { useFocusedQueryOptions, useRetainedData } from '../../context/focused-query.hooks';
import type { LibraryPage } from '../../database/queries/library.queries';
import { isAlphabetical, type LibraryQuery } from '../../domain/library/library-query';
import type { IndexSection } from '../../domain/library/list-page';
import {
  useGetLibraryPageQuery,
  useListLibrarySectionsQuery,
} from '../../services/library/library.api';
import type { ItemLayout } from '../../services/library/library.preferences';
import { COVER_ASPECT_RATIO, SPACING, TYPOGRAPHY } from '../../theme/tokens';

const MIN_PHONE_CELL_WIDTH = 100;
const MIN_TABLET_CELL_WIDTH = 124;
const TABLET_CONTENT_WIDTH = 900;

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

function computeColumnCount(contentWidth: number, fontScale: number): number {
  const minCellWidth =
    contentWidth < TABLET_CONTENT_WIDTH ? MIN_PHONE_CELL_WIDTH : MIN_TABLET_CELL_WIDTH;
  return Math.max(
    2,
    Math.floor((contentWidth + SPACING.md) / (minCellWidth * fontScale + SPACING.md)),
  );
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
  const columnCount = layout === 'grid' ? computeColumnCount(contentWidth, fontScale) : 1;
  const { range, setVisibleIndex } = usePageRange(query, columnCount);
  const options = useFocusedQueryOptions();
  const result = useGetLibraryPageQuery({ ...query, ...range }, options);
  const page = useRetainedData(result);
  const hasIndex =
    page !== undefined && isAlphabetical(page.query) && page.totalCount >= MIN_INDEXED_ENTRY_COUNT;
  const sectionsResult = useListLibrarySectionsQuery(query, {
    ...options,
    skip: options.skip || !hasIndex || !isAlphabetical(query),
  });
  const sections = useRetainedData(sectionsResult);
  const cellsWidth =
    contentWidth - (hasIndex ? INDEX_GUTTER_WIDTH : 0) - (columnCount - 1) * SPACING.md;
  const cellWidth = Math.floor(cellsWidth / columnCount);
  const { isError, refetch } = result;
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

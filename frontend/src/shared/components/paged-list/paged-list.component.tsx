import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { Fragment, type ReactElement, useCallback, useMemo } from 'react';
import { Keyboard, View } from 'react-native';
import type { IndexSection, ListPage } from '../../domain/library/list-page';
import { useListPosition } from './list-position.hooks';
import { useOffscreenPage } from './offscreen-content.hooks';
import { usePagedListStyles } from './paged-list.styles';
import { SectionIndexBar } from './section-index-bar.component';

/** A shorter list has no alphabet index. */
export const MIN_INDEXED_ENTRY_COUNT = 20;

const DRAW_DISTANCE = 250;
const POSITION_MAINTENANCE = { disabled: true };

export interface PagedListProps<Entry> {
  page: ListPage<Entry>;
  columnCount: number;
  /** Rows that are not loaded have this height too, so that scroll offsets are stable. */
  rowHeight: number;
  renderEntry: (entry: Entry, entryIndex: number) => ReactElement;
  onVisibleIndexChange: (entryIndex: number) => void;
  sections?: readonly IndexSection[];
  header?: ReactElement;
  emptyState?: ReactElement;
  isRefreshing?: boolean;
  onRefresh?: () => void;
}

/** Scrolls through `page.totalCount` entries, of which only `page.entries` are in memory. */
export function PagedList<Entry>({
  page,
  columnCount,
  rowHeight,
  renderEntry,
  onVisibleIndexChange,
  sections,
  header,
  emptyState,
  isRefreshing = false,
  onRefresh,
}: PagedListProps<Entry>): ReactElement {
  const styles = usePagedListStyles();
  const { listRef, reportVisibleIndex, scrollToEntry } = useListPosition({
    query: page.query,
    columnCount,
    onVisibleIndexChange,
  });
  const hasIndex = sections !== undefined;
  const rowCount = Math.ceil(page.totalCount / columnCount);
  const rowIndexes = useMemo(
    () => Array.from({ length: rowCount }, (_, index) => index),
    [rowCount],
  );
  const offscreenPage = useOffscreenPage(page);
  const renderRow = useCallback<ListRenderItem<number>>(
    ({ item: rowIndex }) => {
      const listHeight = listRef.current?.getWindowSize().height ?? Infinity;
      const rowPage = rowIndex * rowHeight < listHeight ? page : offscreenPage;
      return (
        <View style={[styles.row, hasIndex && styles.indexedRow, { height: rowHeight }]}>
          {Array.from({ length: columnCount }, (_, columnIndex) => {
            const entryIndex = rowIndex * columnCount + columnIndex;
            const entry = rowPage?.entries[entryIndex - rowPage.offset];
            return entry && <Fragment key={columnIndex}>{renderEntry(entry, entryIndex)}</Fragment>;
          })}
        </View>
      );
    },
    [columnCount, hasIndex, listRef, offscreenPage, page, renderEntry, rowHeight, styles],
  );

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="paged-list"
        data={rowIndexes}
        drawDistance={DRAW_DISTANCE}
        renderItem={renderRow}
        onScroll={reportVisibleIndex}
        maintainVisibleContentPosition={POSITION_MAINTENANCE}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={sections && styles.indexedHeader}
        ListEmptyComponent={emptyState}
        contentContainerStyle={styles.content}
        showsVerticalScrollIndicator={!sections}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
      />
      {sections && <SectionIndexBar sections={sections} onSelect={scrollToEntry} />}
    </View>
  );
}

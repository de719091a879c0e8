import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { Keyboard } from 'react-native';
import { PagedList, type PagedListProps } from '../../components/paged-list/paged-list.component';
import { LoadErrorView, LoadingView } from '../../components/status-view/status-view.component';
import type { LibraryEntry } from '../../domain/library/library-query';
import type { ItemSelection } from '../item-selection/item-selection.hooks';
import { ItemCell } from './item-cell.component';
import type { ItemListModel } from './item-list.hooks';

interface ItemListProps extends Pick<
  PagedListProps<LibraryEntry>,
  'header' | 'emptyState' | 'isRefreshing' | 'onRefresh'
> {
  list: ItemListModel;
  selection: Pick<ItemSelection, 'isSelecting' | 'selectedIds' | 'toggleItem'>;
}

/** A grid or list of items. A tap opens the reader, and a long press opens the item's details. */
export function ItemList({
  list: { page, isError, refetch, layout, cellWidth, ...listProps },
  selection: { isSelecting, selectedIds, toggleItem },
  ...slotProps
}: ItemListProps): ReactElement {
  const navigation = useNavigation();
  const openEntry = useCallback(
    ({ id, seriesKey, volumeCount }: LibraryEntry, screen: 'Reader' | 'ItemDetails' = 'Reader') => {
      Keyboard.dismiss();
      if (volumeCount > 1 && seriesKey !== null) {
        navigation.navigate('CollectionDetails', { source: 'series', key: seriesKey });
      } else {
        navigation.navigate(screen, { itemId: id });
      }
    },
    [navigation],
  );
  const openDetails = useCallback(
    (entry: LibraryEntry) => openEntry(entry, 'ItemDetails'),
    [openEntry],
  );
  const renderCell = useCallback(
    (entry: LibraryEntry) => (
      <ItemCell
        {...entry}
        layout={layout}
        width={cellWidth}
        isSelected={isSelecting ? selectedIds.has(entry.id) : undefined}
        onPress={isSelecting ? toggleItem : openEntry}
        onLongPress={isSelecting ? undefined : openDetails}
      />
    ),
    [cellWidth, isSelecting, layout, openDetails, openEntry, selectedIds, toggleItem],
  );
  if (isError) return <LoadErrorView onRetry={refetch} />;
  if (!page) return <LoadingView />;
  return <PagedList page={page} renderEntry={renderCell} {...listProps} {...slotProps} />;
}

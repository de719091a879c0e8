import type { ItemKind } from '@endleaf/contracts/metadata';
import type { ReadStatus } from '@endleaf/contracts/reading';
import { useCallback, useState } from 'react';
import {
  selectDisplayedState,
  useFocusedQueryOptions,
} from '../../shared/context/focused-query.hooks';
import { usePreferences } from '../../shared/context/preferences.hooks';
import type { LibraryEntry, LibraryQuery } from '../../shared/domain/library/library-query';
import { useListLibraryEntriesQuery } from '../../shared/services/library/library.api';
import { libraryPreferences } from '../../shared/services/library/library.preferences';
import { type ItemListModel, useItemList } from '../../shared/widgets/item-list/item-list.hooks';
import {
  type ItemSelection,
  useItemSelection,
} from '../../shared/widgets/item-selection/item-selection.hooks';

const STARTED_ENTRY_RANGE = { offset: 0, limit: 8 };

/** Filters last for the session, so that the app never starts with part of the library missing. */
export interface LibraryFilters {
  searchText: string;
  kind: ItemKind | 'all';
  readStatus: ReadStatus | 'all';
}

export const NO_FILTERS: LibraryFilters = { searchText: '', kind: 'all', readStatus: 'all' };

export interface LibraryModel {
  filters: LibraryFilters;
  changeFilters: (changes: Partial<LibraryFilters>) => void;
  list: ItemListModel;
  selection: ItemSelection;
  /** The items in progress. Undefined while the user searches or filters by status. */
  startedEntries: LibraryEntry[] | undefined;
  isLibraryEmpty: boolean;
}

export function useLibrary(): LibraryModel {
  const { layout, sort, isGroupedBySeries } = usePreferences(libraryPreferences).values;
  const [filters, setFilters] = useState(NO_FILTERS);
  const selection = useItemSelection();
  const { kind, readStatus } = filters;
  const searchText = filters.searchText.trim();
  const query: LibraryQuery = {
    filter: {
      searchText,
      ...(kind !== 'all' && { kind }),
      ...(readStatus !== 'all' && { readStatus }),
    },
    sort,
    // Searching and selecting address single volumes.
    isGroupedBySeries: isGroupedBySeries && searchText === '' && !selection.isSelecting,
  };
  // This query precedes the list's, so that the carousel does not appear late and shift the grid.
  const { data: startedEntries } = useListLibraryEntriesQuery(
    {
      filter: { kind: query.filter.kind, readStatus: 'reading' },
      sort: 'recent',
      ...STARTED_ENTRY_RANGE,
    },
    { ...useFocusedQueryOptions(), selectFromResult: selectDisplayedState<LibraryEntry[]> },
  );
  const list = useItemList({ query, layout });
  const displayedFilter = (list.page?.query ?? query).filter;
  return {
    filters,
    changeFilters: useCallback(
      (changes) => setFilters((previous) => ({ ...previous, ...changes })),
      [],
    ),
    list,
    selection,
    isLibraryEmpty: list.page?.itemCount === 0 && !Object.values(displayedFilter).some(Boolean),
    startedEntries:
      displayedFilter.searchText || displayedFilter.readStatus ? undefined : startedEntries,
  };
}

import type { ChangeTopic } from '../../database/database.types';
import {
  getLibraryPage,
  listLibraryEntries,
  listLibrarySections,
} from '../../database/queries/library.queries';
import type { ItemFilter } from '../../domain/library/library-query';
import { databaseApi } from '../../store/database-api';
import { wrapTimedQuery } from './timed-query';

function listFilterTopics(
  _result: unknown,
  _error: unknown,
  { filter }: { filter: ItemFilter },
): ChangeTopic[] {
  const topics: ChangeTopic[] = ['items', 'progress'];
  if (filter.searchText) topics.push('annotations');
  if (filter.manualCollectionId) topics.push('collections');
  return topics;
}

export const { useGetLibraryPageQuery, useListLibraryEntriesQuery, useListLibrarySectionsQuery } =
  databaseApi.injectEndpoints({
    endpoints: (build) => ({
      getLibraryPage: build.query({
        queryFn: wrapTimedQuery(getLibraryPage),
        providesTags: listFilterTopics,
      }),
      listLibraryEntries: build.query({
        queryFn: wrapTimedQuery(listLibraryEntries),
        providesTags: listFilterTopics,
      }),
      listLibrarySections: build.query({
        queryFn: wrapTimedQuery(listLibrarySections),
        providesTags: listFilterTopics,
      }),
    }),
  });

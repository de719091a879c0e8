import { listItemAnnotations, listItemBookmarks } from '../../database/queries/annotation.queries';
import { getItem, getNextInSeries } from '../../database/queries/item.queries';
import { databaseApi, wrapDatabaseQuery } from '../../store/database-api';

export const {
  useGetItemQuery,
  useGetNextInSeriesQuery,
  useListItemAnnotationsQuery,
  useListItemBookmarksQuery,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getItem: build.query({
      queryFn: wrapDatabaseQuery(getItem),
      providesTags: ['items', 'progress'],
    }),
    getNextInSeries: build.query({
      queryFn: wrapDatabaseQuery(getNextInSeries),
      providesTags: ['items'],
    }),
    listItemAnnotations: build.query({
      queryFn: wrapDatabaseQuery(listItemAnnotations),
      providesTags: ['annotations'],
    }),
    listItemBookmarks: build.query({
      queryFn: wrapDatabaseQuery(listItemBookmarks),
      providesTags: ['bookmarks'],
    }),
  }),
});

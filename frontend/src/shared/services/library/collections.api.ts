import {
  getCollectionDetails,
  getCollectionOverview,
  listItemCollections,
  listManualCollections,
} from '../../database/queries/collection.queries';
import {
  getFacetLabel,
  getFacetPage,
  listFacetLabels,
  listFacetSections,
  listItemTags,
} from '../../database/queries/facet.queries';
import { databaseApi, wrapDatabaseQuery } from '../../store/database-api';
import { wrapTimedQuery } from './timed-query';

const providesTags = ['items', 'progress', 'collections'] as const;

export const {
  useGetCollectionDetailsQuery,
  useGetCollectionOverviewQuery,
  useGetFacetLabelQuery,
  useGetFacetPageQuery,
  useListFacetLabelsQuery,
  useListFacetSectionsQuery,
  useListItemCollectionsQuery,
  useListItemTagsQuery,
  useListManualCollectionsQuery,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getCollectionDetails: build.query({
      queryFn: wrapTimedQuery(getCollectionDetails),
      providesTags,
    }),
    getCollectionOverview: build.query({
      queryFn: wrapTimedQuery(getCollectionOverview),
      providesTags,
    }),
    getFacetLabel: build.query({
      queryFn: wrapDatabaseQuery(getFacetLabel),
      providesTags: ['items'],
    }),
    getFacetPage: build.query({ queryFn: wrapDatabaseQuery(getFacetPage), providesTags }),
    listFacetLabels: build.query({
      queryFn: wrapDatabaseQuery(listFacetLabels),
      providesTags: ['items'],
    }),
    listFacetSections: build.query({ queryFn: wrapDatabaseQuery(listFacetSections), providesTags }),
    listItemCollections: build.query({
      queryFn: wrapTimedQuery(listItemCollections),
      providesTags,
    }),
    listItemTags: build.query({
      queryFn: wrapDatabaseQuery(listItemTags),
      providesTags: ['items'],
    }),
    listManualCollections: build.query({
      queryFn: wrapTimedQuery(listManualCollections),
      providesTags,
    }),
  }),
});

import {
  getImportSummary,
  listImportJobs,
  listWatchedDirectories,
} from '../../database/queries/import.queries';
import { databaseApi, wrapDatabaseQuery } from '../../store/database-api';

export const { useGetImportSummaryQuery, useListImportJobsQuery, useListWatchedDirectoriesQuery } =
  databaseApi.injectEndpoints({
    endpoints: (build) => ({
      getImportSummary: build.query({
        queryFn: wrapDatabaseQuery(getImportSummary),
        providesTags: ['importJobs'],
      }),
      listImportJobs: build.query({
        queryFn: wrapDatabaseQuery(listImportJobs),
        providesTags: ['importJobs'],
        keepUnusedDataFor: 0,
      }),
      listWatchedDirectories: build.query({
        queryFn: wrapDatabaseQuery(listWatchedDirectories),
        providesTags: ['sources'],
      }),
    }),
  });

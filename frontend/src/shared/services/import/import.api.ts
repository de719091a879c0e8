import {
  getImportSummary,
  listImportJobs,
  listWatchedDirectories,
} from '../../database/queries/import.queries';
import type { ImportSummary } from '../../domain/import/import-job';
import type { WatchedDirectory } from '../../domain/import/watched-directory';
import { databaseApi, wrapDatabaseQuery } from '../../store/database-api';

export const { useGetImportSummaryQuery, useListImportJobsQuery, useListWatchedDirectoriesQuery } =
  databaseApi.injectEndpoints({
    endpoints: (build) => ({
      getImportSummary: build.query({
        queryFn: wrapDatabaseQuery<ImportSummary>(getImportSummary),
        providesTags: ['importJobs'],
      }),
      listImportJobs: build.query({
        queryFn: wrapDatabaseQuery(listImportJobs),
        providesTags: ['importJobs'],
        keepUnusedDataFor: 0,
      }),
      listWatchedDirectories: build.query({
        queryFn: wrapDatabaseQuery<WatchedDirectory[]>(listWatchedDirectories),
        providesTags: ['sources'],
      }),
    }),
  });

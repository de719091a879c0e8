import { getDownloadStates, getSource, listSources } from '../../database/queries/source.queries';
import { type Source, SourceError, type SourceFailure } from '../../domain/sources/source';
import { getNextPageUrl, type SourcePage } from '../../domain/sources/source-entry';
import { databaseApi, wrapDatabaseQuery } from '../../store/database-api';
import type { AppServices } from '../app-services';
import { runSourceOperation } from './source-session';

export interface ListingRequest {
  sourceId: string;
  /** Part of the cache key: an edit of the source changes it, and so reloads the listing. */
  credentialRef: string;
  /** Undefined for the root. With `query`, it is a page's `searchUrl`. */
  url?: string;
  query?: string;
}

function fetchSourcePage(
  services: AppServices,
  { sourceId, url, query }: Omit<ListingRequest, 'credentialRef'>,
): Promise<SourcePage> {
  return runSourceOperation(services, { sourceId }, ({ client, transport, rootUrl }) =>
    url && query && client.searchEntries
      ? client.searchEntries(transport, { url, query })
      : client.listPage(transport, { url: url ?? rootUrl }),
  );
}

export const {
  useListSourcesQuery,
  useGetSourceQuery,
  useGetDownloadStatesQuery,
  useListSourcePagesInfiniteQuery,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listSources: build.query({
      queryFn: wrapDatabaseQuery<Source[]>(listSources),
      providesTags: ['sources'],
    }),
    getSource: build.query({ queryFn: wrapDatabaseQuery(getSource), providesTags: ['sources'] }),
    getDownloadStates: build.query({
      queryFn: wrapDatabaseQuery(getDownloadStates),
      providesTags: ['items', 'importJobs'],
      keepUnusedDataFor: 0,
    }),
    /** The `code` of its error is a `SourceFailure`. */
    listSourcePages: build.infiniteQuery<SourcePage, ListingRequest, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (_lastPage, pages) => getNextPageUrl(pages),
        refetchCachedPages: false,
      },
      async queryFn({ queryArg, pageParam }, { extra }) {
        const services = extra as AppServices;
        const request = pageParam ? { sourceId: queryArg.sourceId, url: pageParam } : queryArg;
        try {
          return { data: await fetchSourcePage(services, request) };
        } catch (error) {
          if (error instanceof SourceError) return { error: { code: error.failure } };
          services.adapters.crashReporter.reportError(error);
          return { error: { code: 'wrongType' satisfies SourceFailure } };
        }
      },
      structuralSharing: false,
      keepUnusedDataFor: 0,
    }),
  }),
});

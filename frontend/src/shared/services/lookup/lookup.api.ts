import { getLookupState } from '../../database/queries/lookup.queries';
import { databaseApi, wrapDatabaseQuery } from '../../store/database-api';

export const { useGetLookupStateQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getLookupState: build.query({
      queryFn: wrapDatabaseQuery(getLookupState),
      providesTags: ['lookups'],
    }),
  }),
});

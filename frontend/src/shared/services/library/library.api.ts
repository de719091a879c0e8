import { parseItemSummary, selectItemSummaries } from '../../database/queries/item.queries';
import { databaseApi, wrapDatabaseQuery } from '../../store/database-api';

export const { useListLibraryItemsQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listLibraryItems: build.query({
      queryFn: wrapDatabaseQuery(async (db, { searchText }: { searchText: string }) =>
        (
          await selectItemSummaries(db)
            .where('title', 'like', `%${searchText}%`)
            .orderBy('addedAt', 'desc')
            .limit(200)
            .execute()
        ).map(parseItemSummary),
      ),
      providesTags: ['items', 'progress'],
    }),
  }),
});

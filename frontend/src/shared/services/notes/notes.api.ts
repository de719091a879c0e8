import {
  listNotePage,
  NOTE_PAGE_SIZE,
  type NoteFilter,
  type NoteRow,
} from '../../database/queries/note-list.queries';
import { databaseApi, wrapDatabaseQuery } from '../../store/database-api';

export const { useListNotesInfiniteQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listNotes: build.infiniteQuery<NoteRow[], NoteFilter, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (lastPage, _pages, pageIndex) =>
          lastPage.length === NOTE_PAGE_SIZE ? pageIndex + 1 : undefined,
      },
      queryFn: wrapDatabaseQuery(listNotePage),
      providesTags: ['annotations', 'items'],
      keepUnusedDataFor: 0,
    }),
  }),
});

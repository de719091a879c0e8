import type { ReaderLocation } from '@endleaf/contracts/engine/reader';
import type { Bookmark } from '@endleaf/contracts/reading';
import { useMemo } from 'react';
import { useDatabaseWrite } from '../../../shared/context/database-write.hooks';
import {
  addBookmark,
  deleteBookmarks,
} from '../../../shared/database/repositories/bookmark.repository';
import { useListItemBookmarksQuery } from '../../../shared/services/items/items.api';

const NO_BOOKMARKS: Bookmark[] = [];

export interface BookmarkControls {
  bookmarks: Bookmark[];
  bookmarkLocators: string[];
  isBookmarked: boolean;
  toggleBookmark: () => void;
  removeBookmark: (bookmark: Bookmark) => void;
}

export function useBookmarks({
  itemId,
  location,
  sectionLabel,
}: {
  itemId: string;
  location: ReaderLocation | null;
  sectionLabel: string;
}): BookmarkControls {
  const writeDatabase = useDatabaseWrite();
  const bookmarks = useListItemBookmarksQuery({ itemId }).data ?? NO_BOOKMARKS;
  const bookmarkLocators = useMemo(() => bookmarks.map(({ locator }) => locator), [bookmarks]);
  const visibleBookmarks = bookmarks.filter(
    ({ locator }) =>
      locator === location?.locator || location?.visibleBookmarkLocators.includes(locator),
  );

  function removeBookmark({ id }: Bookmark): void {
    void writeDatabase((context) => deleteBookmarks(context, { column: 'id', value: id }));
  }

  function toggleBookmark(): void {
    visibleBookmarks.forEach(removeBookmark);
    if (!location || visibleBookmarks.length > 0) return;
    const { locator, percent, excerpt = '' } = location;
    void writeDatabase((context) =>
      addBookmark(context, { itemId, locator, percent, sectionLabel, quote: excerpt }),
    );
  }

  return {
    bookmarks,
    bookmarkLocators,
    isBookmarked: visibleBookmarks.length > 0,
    toggleBookmark,
    removeBookmark,
  };
}

import type { Bookmark } from '@endleaf/contracts/reading';
import { encodeBoolean } from '../column-types';
import type { WriteContext } from '../database.types';
import { markForSync } from './sync-outbox.repository';
import { createTombstoneColumns, type RecordSelector } from './tombstones';

/** Stores a record as given, without marking it for sync. */
export async function storeBookmark(context: WriteContext, bookmark: Bookmark): Promise<void> {
  await context.db
    .replaceInto('bookmarks')
    .values({ ...bookmark, deleted: encodeBoolean(bookmark.deleted) })
    .execute();
  context.reportChange('bookmarks');
}

export async function addBookmark(
  context: WriteContext,
  content: Pick<Bookmark, 'itemId' | 'locator' | 'percent' | 'sectionLabel' | 'quote'>,
): Promise<void> {
  const id = context.generateUuid();
  await storeBookmark(context, {
    ...content,
    id,
    createdAt: context.now,
    updatedAt: context.now,
    deleted: false,
  });
  await markForSync(context, { entity: 'bookmark', keys: [id] });
}

export async function deleteBookmarks(
  context: WriteContext,
  { column, value }: RecordSelector,
): Promise<void> {
  const rows = await context.db
    .updateTable('bookmarks')
    .set(createTombstoneColumns(context.now))
    .where(column, '=', value)
    .where('deleted', '=', 0)
    .returning('id')
    .execute();
  await markForSync(context, { entity: 'bookmark', keys: rows.map((row) => row.id) });
  context.reportChange('bookmarks');
}

import { type Annotation, annotationSchema, type Bookmark } from '@endleaf/contracts/reading';
import { decodeDeletedFlag } from '../column-types';
import type { QueryBuilder } from '../database.types';

const ANNOTATION_COLUMNS = annotationSchema
  .keyof()
  .options.map((name) => `annotations.${name}` as const);

/** Returns tombstones too. */
export async function getAnnotation(
  db: QueryBuilder,
  { annotationId }: { annotationId: string },
): Promise<Annotation | null> {
  const row = await db
    .selectFrom('annotations')
    .select(ANNOTATION_COLUMNS)
    .where('id', '=', annotationId)
    .executeTakeFirst();
  return row ? decodeDeletedFlag(row) : null;
}

/** Returns an item's annotations in reading order. */
export async function listItemAnnotations(
  db: QueryBuilder,
  { itemId }: { itemId: string },
): Promise<Annotation[]> {
  const rows = await db
    .selectFrom('annotations')
    .select(ANNOTATION_COLUMNS)
    .where((eb) => eb.and({ itemId, deleted: 0 }))
    .orderBy('percent')
    .orderBy('createdAt')
    .execute();
  return rows.map(decodeDeletedFlag);
}

/** Returns an item's bookmarks in reading order. */
export async function listItemBookmarks(
  db: QueryBuilder,
  { itemId }: { itemId: string },
): Promise<Bookmark[]> {
  const rows = await db
    .selectFrom('bookmarks')
    .selectAll()
    .where((eb) => eb.and({ itemId, deleted: 0 }))
    .orderBy('percent')
    .execute();
  return rows.map(decodeDeletedFlag);
}

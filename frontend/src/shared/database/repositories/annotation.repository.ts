import type { Annotation } from '@endleaf/contracts/reading';
import { createSearchText } from '../../domain/text/search-text';
import { getNextTimestamp } from '../../domain/timestamps';
import { encodeBoolean } from '../column-types';
import type { WriteContext } from '../database.types';
import { getAnnotation } from '../queries/annotation.queries';
import { markForSync } from './sync-outbox.repository';
import { createTombstoneColumns, type RecordSelector } from './tombstones';

export type AnnotationContent = Pick<
  Annotation,
  'id' | 'itemId' | 'locator' | 'percent' | 'sectionLabel' | 'quote' | 'colour' | 'noteText'
>;

/** Stores a record as given and indexes it, without marking it for sync. */
export async function storeAnnotation(
  context: WriteContext,
  annotation: Annotation,
): Promise<void> {
  const { db } = context;
  const row = { ...annotation, deleted: encodeBoolean(annotation.deleted) };
  const { rowId } = await db
    .insertInto('annotations')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .returning('rowId')
    .executeTakeFirstOrThrow();
  if (annotation.deleted) {
    await db.deleteFrom('annotationSearch').where('rowid', '=', rowId).execute();
  } else {
    await db
      .replaceInto('annotationSearch')
      .values({
        rowid: rowId,
        noteText: createSearchText(annotation.noteText ?? ''),
        quote: createSearchText(annotation.quote),
      })
      .execute();
  }
  context.reportChange('annotations');
}

/** Creates or updates an annotation. It is a note when it has note text, otherwise a highlight. */
export async function saveAnnotation(
  context: WriteContext,
  content: AnnotationContent,
): Promise<void> {
  const stored = await getAnnotation(context.db, { annotationId: content.id });
  // A tombstone is final. Text saved after another device deleted the annotation gets a new id.
  const id = stored?.deleted ? context.generateUuid() : content.id;
  const noteText = content.noteText?.trim() ? content.noteText : null;
  await storeAnnotation(context, {
    ...content,
    id,
    noteText,
    kind: noteText === null ? 'highlight' : 'note',
    createdAt: stored?.createdAt ?? context.now,
    updatedAt: getNextTimestamp(context.now, stored?.updatedAt),
    deleted: false,
  });
  await markForSync(context, { entity: 'annotation', keys: [id] });
}

export async function deleteAnnotations(
  context: WriteContext,
  { column, value }: RecordSelector,
): Promise<void> {
  const { db } = context;
  await db
    .deleteFrom('annotationSearch')
    .where('rowid', 'in', db.selectFrom('annotations').select('rowId').where(column, '=', value))
    .execute();
  const rows = await db
    .updateTable('annotations')
    .set({ ...createTombstoneColumns(context.now), noteText: null })
    .where(column, '=', value)
    .where('deleted', '=', 0)
    .returning('id')
    .execute();
  await markForSync(context, { entity: 'annotation', keys: rows.map((row) => row.id) });
  context.reportChange('annotations');
}

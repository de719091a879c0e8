import { type Annotation, annotationSchema } from '@endleaf/contracts/reading';
import { sql } from 'kysely';
import { createSearchText } from '../../domain/text/search-text';
import { getNextTimestamp } from '../../domain/timestamps';
import { replaceRows } from '../bulk-statements';
import type { WriteContext } from '../database.types';
import { getAnnotation } from '../queries/annotation.queries';
import { markForSync } from './sync-outbox.repository';
import { createTombstoneColumns, type RecordSelector } from './tombstones';

export type AnnotationContent = Pick<
  Annotation,
  'id' | 'itemId' | 'locator' | 'percent' | 'sectionLabel' | 'quote' | 'colour' | 'noteText'
>;

const COLUMNS = Object.keys(annotationSchema.shape);
const EXTRACTIONS = sql.raw(COLUMNS.map((column) => `value ->> '${column}'`).join());
const ASSIGNMENTS = sql.raw(COLUMNS.map((column) => `${column} = excluded.${column}`).join());

/** Stores and indexes up to 500 records as given, without marking them for sync. */
export async function storeAnnotations(
  context: WriteContext,
  annotations: readonly Annotation[],
): Promise<void> {
  if (annotations.length === 0) return;
  const { db } = context;
  // One JSON parameter crosses the driver much faster than one parameter per value.
  const { rows } = await sql<{ id: string; storedRowId: number }>`
    INSERT INTO annotations (${sql.raw(COLUMNS.join())})
    SELECT ${EXTRACTIONS} FROM json_each(${JSON.stringify(annotations)}) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${ASSIGNMENTS}
    RETURNING id, rowId AS storedRowId`.execute(db);
  const rowIds = new Map(rows.map(({ id, storedRowId }) => [id, storedRowId]));
  // A tombstone has no text, so its entry replaces the indexed words with none.
  await replaceRows(
    db,
    'annotationSearch',
    annotations.map(({ id, noteText, quote }) => ({
      rowid: rowIds.get(id) as number,
      noteText: createSearchText(noteText ?? ''),
      quote: createSearchText(quote),
    })),
  );
  context.reportChange('annotations');
}

/** Creates or updates an annotation and returns its id. With note text, its kind is `note`. */
export async function saveAnnotation(
  context: WriteContext,
  content: AnnotationContent,
): Promise<string> {
  const stored = await getAnnotation(context.db, { annotationId: content.id });
  // A tombstone is final. Text saved after another device deleted the annotation gets a new id.
  const id = stored?.deleted ? context.generateUuid() : content.id;
  const noteText = content.noteText?.trim() ? content.noteText : null;
  // Saving without a change must not outdate an edit from another device.
  if (stored?.id === id && stored.noteText === noteText && stored.colour === content.colour)
    return id;
  const updatedAt = getNextTimestamp(context.now, stored?.updatedAt);
  await storeAnnotations(context, [
    {
      ...content,
      id,
      noteText,
      kind: noteText === null ? 'highlight' : 'note',
      createdAt: stored?.createdAt ?? context.now,
      updatedAt,
      noteUpdatedAt: stored?.noteText === noteText ? stored.noteUpdatedAt : updatedAt,
      colourUpdatedAt: stored?.colour === content.colour ? stored.colourUpdatedAt : updatedAt,
      deleted: false,
    },
  ]);
  await markForSync(context, { entity: 'annotation', keys: [id] });
  return id;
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

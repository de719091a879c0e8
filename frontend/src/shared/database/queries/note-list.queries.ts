import type { AnnotationColour } from '@endleaf/contracts/reading';
import { sql } from 'kysely';
import type { AnnotatedItem, AnnotationExcerpt } from '../../domain/notes/annotations-markdown';
import { createMatchExpression } from '../../domain/text/search-text';
import type { QueryBuilder } from '../database.types';

export const NOTE_PAGE_SIZE = 100;

export interface NoteFilter {
  itemId?: string;
  query: string;
  colour: AnnotationColour | null;
}

export interface NoteRow extends AnnotationExcerpt {
  id: string;
  itemId: string;
  itemTitle: string;
  locator: string;
}

/** Returns one page of annotations, by item title and then in reading order. */
export async function listNotePage(
  db: QueryBuilder,
  {
    queryArg: { itemId, query, colour },
    pageParam: pageIndex,
  }: { queryArg: NoteFilter; pageParam: number },
): Promise<NoteRow[]> {
  let selection = db
    .selectFrom('annotations')
    .innerJoin('items', 'items.id', 'annotations.itemId')
    .select([
      'annotations.id',
      'itemId',
      'title as itemTitle',
      'locator',
      'colour',
      'quote',
      'noteText',
      'percent',
      'sectionLabel',
    ])
    .where('annotations.deleted', '=', 0)
    .where('items.deleted', '=', 0);
  if (itemId !== undefined) selection = selection.where('itemId', '=', itemId);
  if (colour !== null) selection = selection.where('colour', '=', colour);
  const match = createMatchExpression(query);
  if (match !== null) {
    selection =
      selection.where(sql<boolean>`(annotations.rowId IN (SELECT rowid FROM annotationSearch(${match}))
      OR items.rowId IN (SELECT rowid FROM itemSearch(${match})))`);
  } else if (query.trim() !== '') {
    // The index holds only letters and digits, and people also mark notes with "?" or an emoji.
    selection = selection.where(sql<boolean>`instr(noteText, ${query.trim()}) > 0`);
  }
  return selection
    .orderBy('titleSortKey')
    .orderBy('items.rowId')
    .orderBy('percent')
    .orderBy('annotations.rowId')
    .limit(NOTE_PAGE_SIZE)
    .offset(pageIndex * NOTE_PAGE_SIZE)
    .execute();
}

/** Returns every annotation of one item, or of the library. */
export async function listAnnotatedItems(
  db: QueryBuilder,
  { itemId }: { itemId?: string },
): Promise<AnnotatedItem[]> {
  // One JSON value per item crosses the driver much faster than one row per annotation.
  const annotations = sql<string>`json_group_array(json_object('quote', quote, 'noteText', noteText,
    'colour', colour, 'percent', percent, 'sectionLabel', sectionLabel) ORDER BY percent, createdAt)`;
  const rows = await db
    .selectFrom('annotations')
    .innerJoin('items', 'items.id', 'annotations.itemId')
    .select(['title', 'authors', annotations.as('annotations')])
    .where((eb) => eb.and({ 'annotations.deleted': 0, 'items.deleted': 0, itemId }))
    .groupBy('itemId')
    .orderBy('titleSortKey')
    .execute();
  return rows.map((row) => ({
    title: row.title,
    authors: JSON.parse(row.authors) as string[],
    annotations: JSON.parse(row.annotations) as AnnotationExcerpt[],
  }));
}

import { type RawBuilder, sql } from 'kysely';

/** Selects one annotation or bookmark by `id`, or all of an item's by `itemId`. */
export interface RecordSelector {
  column: 'id' | 'itemId';
  value: string;
}

interface TombstoneColumns {
  deleted: 1;
  locator: string;
  quote: string;
  sectionLabel: string;
  updatedAt: RawBuilder<number>;
}

/** Returns the column updates that remove all of the book's text from an annotation or bookmark. */
export function createTombstoneColumns(now: number): TombstoneColumns {
  return {
    deleted: 1,
    locator: '',
    quote: '',
    sectionLabel: '',
    updatedAt: sql<number>`max(${now}, updatedAt + 1)`,
  };
}

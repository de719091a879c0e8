import type { Kysely } from 'kysely';
import type { CollectionTables } from './schema/collection.schema';
import type { ComicTables } from './schema/comic.schema';
import type { ImportTables } from './schema/import.schema';
import type { ItemTables } from './schema/item.schema';
import type { OrganizerTables } from './schema/organizer.schema';
import type { RadarTables } from './schema/radar.schema';
import type { ReadingTables } from './schema/reading.schema';
import type { SourceTables } from './schema/source.schema';
import type { SpeechTables } from './schema/speech.schema';
import type { SyncTables } from './schema/sync.schema';

export interface Tables
  extends
    CollectionTables,
    ComicTables,
    ImportTables,
    ItemTables,
    OrganizerTables,
    RadarTables,
    ReadingTables,
    SourceTables,
    SpeechTables,
    SyncTables {}

export type QueryBuilder = Kysely<Tables>;

/** Groups of data that queries depend on. A write reports the topics that it changed. */
export const CHANGE_TOPICS = [
  'items',
  'progress',
  // Opening an item or changing its read status, which moves it in lists. A page turn does not.
  'listOrder',
  'annotations',
  'bookmarks',
  'collections',
  'importJobs',
  'lookups',
  'radar',
  'sources',
  'sync',
] as const;
export type ChangeTopic = (typeof CHANGE_TOPICS)[number];

/** The first parameter of every repository function. It spans one transaction. */
export interface WriteContext {
  db: QueryBuilder;
  now: number;
  generateUuid: () => string;
  /** Subscribers receive the topics after the commit. */
  reportChange: (...topics: ChangeTopic[]) => void;
}

export interface LibraryDatabase {
  /** For reads outside a transaction. Using it inside `write` deadlocks: use `context.db`. */
  db: QueryBuilder;
  write<Result>(operation: (context: WriteContext) => Promise<Result>): Promise<Result>;
  /** Notifies subscribers of committed changes that their transaction did not report. */
  publishChanges(topics: ChangeTopic[]): void;
  /** Returns the unsubscribe function. */
  subscribe(listener: (topics: ChangeTopic[]) => void): () => void;
}

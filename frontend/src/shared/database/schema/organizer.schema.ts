import type { SqlBoolean } from '../column-types';

export type GroupedFacet = 'author' | 'series';
export type LookupState = 'queued' | 'matched' | 'unmatched';

export interface OrganizerTables {
  /** Items whose inferred values may be out of date. */
  organizerQueue: { itemId: string; needsLookup: SqlBoolean };
  /**
   * The inputs and outputs of sibling inference. Items affect each other only through a shared
   * `facet` and `key`. `evidence` and `resolution` are JSON.
   */
  siblingLinks: {
    facet: GroupedFacet;
    key: string;
    itemId: string;
    evidence: string;
    resolution: string;
  };
  /** Items stored while automatic organisation was off. `patches` is JSON `MetadataPatch[]`. */
  deferredItems: { itemId: string; patches: string };
  /** The latest lookup of each item. `query` is JSON `LookupRequest`. */
  lookups: {
    itemId: string;
    query: string;
    state: LookupState;
    attemptCount: number;
  };
}

export const ORGANIZER_SCHEMA_V1: readonly string[] = [
  'CREATE TABLE organizerQueue (itemId TEXT NOT NULL UNIQUE, needsLookup INTEGER NOT NULL)',
  `CREATE TABLE siblingLinks (
    facet TEXT NOT NULL,
    key TEXT NOT NULL,
    itemId TEXT NOT NULL,
    evidence TEXT NOT NULL,
    resolution TEXT NOT NULL,
    PRIMARY KEY (facet, key, itemId)
  ) WITHOUT ROWID`,
  'CREATE INDEX siblingLinksByItem ON siblingLinks (itemId, facet)',
  'CREATE TABLE deferredItems (itemId TEXT PRIMARY KEY, patches TEXT NOT NULL) WITHOUT ROWID',
  `CREATE TABLE lookups (
    itemId TEXT NOT NULL UNIQUE,
    query TEXT NOT NULL,
    state TEXT NOT NULL,
    attemptCount INTEGER NOT NULL
  )`,
  'CREATE INDEX lookupsByState ON lookups (state, attemptCount DESC)',
];

import type {
  CollectionMembership,
  CollectionRecord,
  FacetOverride,
} from '@endleaf/contracts/collection';
import type { StoredRow } from '../column-types';

export interface CollectionTables {
  /** `rules` is JSON `Rule[]`. The sync key is `id`. */
  collections: StoredRow<Omit<CollectionRecord, 'rules'>> & { rules: string };
  /** The sync key is `<collectionId>/<itemId>`. */
  collectionMemberships: StoredRow<CollectionMembership>;
  /** The sync key is `<facet>/<key>`. */
  facetOverrides: StoredRow<FacetOverride>;
}

export const COLLECTION_SCHEMA_V1: readonly string[] = [
  `CREATE TABLE collections (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    smart INTEGER NOT NULL,
    rules TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL
  )`,
  `CREATE TABLE collectionMemberships (
    collectionId TEXT NOT NULL,
    itemId TEXT NOT NULL,
    sortOrder REAL NOT NULL,
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    PRIMARY KEY (collectionId, itemId)
  ) WITHOUT ROWID`,
  `CREATE TABLE facetOverrides (
    facet TEXT NOT NULL,
    key TEXT NOT NULL,
    replacementLabel TEXT,
    labelUpdatedAt INTEGER NOT NULL DEFAULT 0,
    isHidden INTEGER NOT NULL,
    hiddenUpdatedAt INTEGER NOT NULL DEFAULT 0,
    updatedAt INTEGER NOT NULL,
    PRIMARY KEY (facet, key)
  ) WITHOUT ROWID`,
];

/** The record types that sync. A record is identified by its entity and a key. */
export const SYNC_ENTITIES = [
  'item',
  'position',
  'readStatus',
  'annotation',
  'bookmark',
  'collection',
  'membership',
  'facetOverride',
] as const;
export type SyncEntity = (typeof SYNC_ENTITIES)[number];

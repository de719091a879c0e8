import type { Rule } from '@endleaf/contracts/collection';
import type { SyncEntity } from '@endleaf/contracts/sync-entity';
import type { SyncRecord, SyncValues } from '@endleaf/contracts/sync/sync-record';
import { type Selectable, sql } from 'kysely';
import { groupValues } from '../../domain/list-operations';
import { createValueList } from '../bulk-statements';
import { decodeDeletedFlag } from '../column-types';
import type { QueryBuilder, Tables } from '../database.types';
import { parseItemState } from './item.queries';

export interface RecordReference {
  entity: SyncEntity;
  key: string;
}

interface RecordTable<Value> {
  name: keyof Tables;
  /** SQL for the row's sync key. */
  keyExpression: string;
  /** SQL that is false for a tombstone. */
  liveCondition: string;
  /** SQL for the columns that `decodeRow` reads. The default is all of them. */
  columns?: string;
  decodeRow: (row: never) => Value;
}

function defineTable<Name extends keyof Tables, Value>(
  name: Name,
  definition: Pick<RecordTable<Value>, 'keyExpression' | 'liveCondition' | 'columns'> & {
    decodeRow: (row: Selectable<Tables[Name]>) => Value;
  },
): RecordTable<Value> {
  return { name, ...definition };
}

export const RECORD_TABLES: { [Entity in SyncEntity]: RecordTable<SyncValues[Entity]> } = {
  item: defineTable('items', {
    keyExpression: 'id',
    liveCondition: 'deleted = 0',
    columns: 'record, inferredValues, deleted',
    decodeRow: (row) => parseItemState(row).record,
  }),
  position: defineTable('readingPositions', {
    keyExpression: 'itemId',
    liveCondition: "locator != ''",
    decodeRow: (row) => row,
  }),
  readStatus: defineTable('readStatuses', {
    keyExpression: 'itemId',
    liveCondition: "status != 'unread'",
    decodeRow: (row) => row,
  }),
  annotation: defineTable('annotations', {
    keyExpression: 'id',
    liveCondition: 'deleted = 0',
    decodeRow: ({ rowId, ...row }) => decodeDeletedFlag(row),
  }),
  bookmark: defineTable('bookmarks', {
    keyExpression: 'id',
    liveCondition: 'deleted = 0',
    decodeRow: (row) => decodeDeletedFlag(row),
  }),
  collection: defineTable('collections', {
    keyExpression: 'id',
    liveCondition: 'deleted = 0',
    decodeRow: (row) => ({
      ...decodeDeletedFlag(row),
      smart: row.smart === 1,
      rules: JSON.parse(row.rules) as Rule[],
    }),
  }),
  membership: defineTable('collectionMemberships', {
    keyExpression: "collectionId || '/' || itemId",
    liveCondition: 'deleted = 0',
    decodeRow: (row) => decodeDeletedFlag(row),
  }),
  facetOverride: defineTable('facetOverrides', {
    keyExpression: "facet || '/' || key",
    liveCondition: 'true',
    decodeRow: (row) => ({ ...row, isHidden: row.isHidden === 1 }),
  }),
};

/** Returns the local version of each record that exists, tombstones included, in any order. */
export async function getSyncRecords(
  db: QueryBuilder,
  references: readonly RecordReference[],
): Promise<SyncRecord[]> {
  const records: SyncRecord[] = [];
  for (const [entity, group] of groupValues(references, (reference) => reference.entity)) {
    const keys = group.map(({ key }) => key);
    const { name, keyExpression, columns = '*', decodeRow } = RECORD_TABLES[entity];
    const { rows } = await sql<never>`SELECT ${sql.raw(columns)} FROM ${sql.table(name)}
      WHERE ${sql.raw(keyExpression)} IN ${createValueList(keys)}`.execute(db);
    records.push(...rows.map((row) => ({ entity, value: decodeRow(row) }) as SyncRecord));
  }
  return records;
}

/** Returns those of `references` that have local changes. */
export async function filterQueuedReferences(
  db: QueryBuilder,
  references: readonly RecordReference[],
): Promise<RecordReference[]> {
  const queued: RecordReference[] = [];
  for (const [entity, group] of groupValues(references, (reference) => reference.entity)) {
    const keys = group.map(({ key }) => key);
    const query = db
      .selectFrom('syncOutbox')
      .select(['entity', 'key'])
      .where('entity', '=', entity)
      .where('key', 'in', createValueList(keys));
    queued.push(...(await query.execute()));
  }
  return queued;
}

import type { CollectionMembership, CollectionRecord } from '@endleaf/contracts/collection';
import { clampValue } from '@endleaf/contracts/geometry';
import { sql } from 'kysely';
import { getNextTimestamp } from '../../domain/timestamps';
import { createValueList } from '../bulk-statements';
import { encodeBoolean } from '../column-types';
import type { WriteContext } from '../database.types';
import { markForSync } from './sync-outbox.repository';

interface MembershipSelection {
  collectionId: string;
  itemIds: readonly string[];
}

/** Stores a record as given, without marking it for sync. */
export async function storeCollection(
  context: WriteContext,
  collection: CollectionRecord,
): Promise<void> {
  await context.db
    .replaceInto('collections')
    .values({
      ...collection,
      smart: encodeBoolean(collection.smart),
      rules: JSON.stringify(collection.rules),
      deleted: encodeBoolean(collection.deleted),
    })
    .execute();
  context.reportChange('collections');
}

/** Stores a record as given, without marking it for sync. */
export async function storeMembership(
  context: WriteContext,
  membership: CollectionMembership,
): Promise<void> {
  await context.db
    .replaceInto('collectionMemberships')
    .values({ ...membership, deleted: encodeBoolean(membership.deleted) })
    .execute();
  context.reportChange('collections');
}

/** Creates, updates or, with `deleted`, removes a collection. Its items stay in the library. */
export async function saveCollection(
  context: WriteContext,
  { id, name, smart, rules, deleted }: Omit<CollectionRecord, 'updatedAt'>,
): Promise<void> {
  const previous = await context.db
    .selectFrom('collections')
    .select('updatedAt')
    .where('id', '=', id)
    .executeTakeFirst();
  const updatedAt = getNextTimestamp(context.now, previous?.updatedAt);
  await storeCollection(context, { id, name, smart, rules, deleted, updatedAt });
  await markForSync(context, { entity: 'collection', keys: [id] });
}

async function reportMembershipChanges(
  context: WriteContext,
  collectionId: string,
  changedRows: readonly { itemId: string }[],
): Promise<void> {
  await markForSync(context, {
    entity: 'membership',
    keys: changedRows.map(({ itemId }) => `${collectionId}/${itemId}`),
  });
  context.reportChange('collections');
}

/** Appends items in the given order. An item that is already a member keeps its position. */
export async function addCollectionItems(
  context: WriteContext,
  { collectionId, itemIds }: MembershipSelection,
): Promise<void> {
  // `WHERE true` resolves the parsing ambiguity between a join's ON and ON CONFLICT.
  const { rows } = await sql<{ itemId: string }>`
    INSERT INTO collectionMemberships (collectionId, itemId, sortOrder, updatedAt, deleted)
    SELECT ${collectionId}, value, key + 1 + (
      SELECT coalesce(max(sortOrder), 0) FROM collectionMemberships WHERE collectionId = ${collectionId}
    ), ${context.now}, 0
    FROM json_each(${JSON.stringify(itemIds)}) WHERE true
    ON CONFLICT DO UPDATE
      SET sortOrder = excluded.sortOrder, deleted = 0, updatedAt = max(excluded.updatedAt, updatedAt + 1)
      WHERE deleted = 1
    RETURNING itemId`.execute(context.db);
  await reportMembershipChanges(context, collectionId, rows);
}

export async function removeCollectionItems(
  context: WriteContext,
  { collectionId, itemIds }: MembershipSelection,
): Promise<void> {
  const { rows } = await sql<{ itemId: string }>`
    UPDATE collectionMemberships SET deleted = 1, updatedAt = max(${context.now}, updatedAt + 1)
    WHERE collectionId = ${collectionId} AND deleted = 0
      AND itemId IN ${createValueList(itemIds)}
    RETURNING itemId`.execute(context.db);
  await reportMembershipChanges(context, collectionId, rows);
}

/** Moves a member to `targetIndex` among the members whose items are not deleted. */
export async function moveCollectionItem(
  context: WriteContext,
  {
    collectionId,
    itemId,
    targetIndex,
  }: { collectionId: string; itemId: string; targetIndex: number },
): Promise<void> {
  const others = await context.db
    .selectFrom('collectionMemberships as memberships')
    .innerJoin('items', 'items.id', 'memberships.itemId')
    .select(['itemId', 'sortOrder'])
    .where((eb) => eb.and({ collectionId, 'memberships.deleted': 0, 'items.deleted': 0 }))
    .where('itemId', '!=', itemId)
    .orderBy('sortOrder')
    .orderBy('itemId')
    .execute();
  const index = clampValue(targetIndex, 0, others.length);
  const lowerOrder = others[index - 1]?.sortOrder ?? (others[0]?.sortOrder ?? 0) - 2;
  const upperOrder = others[index]?.sortOrder ?? lowerOrder + 2;
  const moved = { itemId, sortOrder: (lowerOrder + upperOrder) / 2 };
  // Neighbours have no value between them after appends on two devices, or after many bisections.
  const changes =
    lowerOrder < moved.sortOrder && moved.sortOrder < upperOrder
      ? [moved]
      : [...others.slice(0, index), moved, ...others.slice(index)].map((row, sortOrder) => ({
          ...row,
          sortOrder,
        }));
  await sql`
    UPDATE collectionMemberships
    SET sortOrder = value ->> 'sortOrder', updatedAt = max(${context.now}, updatedAt + 1)
    FROM json_each(${JSON.stringify(changes)})
    WHERE collectionId = ${collectionId} AND itemId = value ->> 'itemId'`.execute(context.db);
  await reportMembershipChanges(context, collectionId, changes);
}

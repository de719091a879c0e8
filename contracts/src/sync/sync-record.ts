import stringifyCanonically from 'fast-json-stable-stringify';
import { z } from 'zod';
import {
  collectionMembershipSchema,
  collectionRecordSchema,
  facetOverrideSchema,
} from '../collection';
import { itemRecordSchema } from '../item';
import {
  annotationSchema,
  bookmarkSchema,
  readingPositionSchema,
  readStatusRecordSchema,
} from '../reading';
import type { SyncEntity } from '../sync-entity';

export const syncRecordSchema = z.discriminatedUnion('entity', [
  z.object({ entity: z.literal('item'), value: itemRecordSchema }),
  z.object({ entity: z.literal('position'), value: readingPositionSchema }),
  z.object({ entity: z.literal('readStatus'), value: readStatusRecordSchema }),
  z.object({ entity: z.literal('annotation'), value: annotationSchema }),
  z.object({ entity: z.literal('bookmark'), value: bookmarkSchema }),
  z.object({ entity: z.literal('collection'), value: collectionRecordSchema }),
  z.object({ entity: z.literal('membership'), value: collectionMembershipSchema }),
  z.object({ entity: z.literal('facetOverride'), value: facetOverrideSchema }),
]);

export type SyncValues = {
  [Variant in z.infer<typeof syncRecordSchema> as Variant['entity']]: Variant['value'];
};

export type SyncRecord<Entity extends SyncEntity = SyncEntity> = {
  [Name in Entity]: { entity: Name; value: SyncValues[Name] };
}[Entity];

/** Returns the key that identifies a record among those of its entity. */
export function getRecordKey({ entity, value }: SyncRecord): string {
  switch (entity) {
    case 'position':
    case 'readStatus':
      return value.itemId;
    case 'membership':
      return `${value.collectionId}/${value.itemId}`;
    case 'facetOverride':
      return `${value.facet}/${value.key}`;
    default:
      return value.id;
  }
}

/** Returns the id that identifies a record among those of all entities. */
export function createRecordId({ entity, key }: { entity: SyncEntity; key: string }): string {
  return `${entity}/${key}`;
}

export function getRecordId(record: SyncRecord): string {
  return createRecordId({ entity: record.entity, key: getRecordKey(record) });
}

export function listValues<Entity extends SyncEntity>(
  records: Iterable<SyncRecord>,
  entity: Entity,
): SyncValues[Entity][] {
  return [...records].flatMap((record) =>
    record.entity === entity ? [record.value as SyncValues[Entity]] : [],
  );
}

/** Returns JSON with sorted keys, so that equal values give equal text on every device. */
export function serializeValue(value: unknown): string {
  return stringifyCanonically(value);
}

import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { getCoverPath, getItemFilePath } from '../../domain/storage-paths';
import type { QueryBuilder, Tables } from '../database.types';
import type { SyncLink } from '../schema/sync.schema';

/** An item's file or cover. */
export interface ItemBlob {
  itemId: string;
  hash: string;
  path: string;
}

export async function getSyncLink(db: QueryBuilder): Promise<SyncLink | null> {
  return (await db.selectFrom('syncLink').selectAll().executeTakeFirst()) ?? null;
}

/** Returns the oldest changes first, so an item's deletion never precedes that of its notes. */
export async function listOutboxEntries(
  db: QueryBuilder,
  { afterSequence, limit }: { afterSequence: number; limit: number },
): Promise<Selectable<Tables['syncOutbox']>[]> {
  // One JSON value crosses the driver much faster than one row per entry.
  const { rows } = await sql<{ json: string }>`
    SELECT json_group_array(
      json_object('sequence', sequence, 'entity', entity, 'key', key) ORDER BY sequence) AS json
    FROM (SELECT * FROM syncOutbox WHERE sequence > ${afterSequence} ORDER BY sequence LIMIT ${limit})
  `.execute(db);
  return JSON.parse(rows[0]?.json ?? '[]') as Selectable<Tables['syncOutbox']>[];
}

/** Returns the annotations of an item that exist and have changes to push. */
export async function listQueuedAnnotationIds(
  db: QueryBuilder,
  { itemId }: { itemId: string },
): Promise<string[]> {
  const rows = await db
    .selectFrom('annotations')
    .select('id')
    .where((eb) => eb.and({ itemId, deleted: 0 }))
    .where(sql<boolean>`EXISTS (SELECT 1 FROM syncOutbox WHERE entity = 'annotation' AND key = id)`)
    .execute();
  return rows.map((row) => row.id);
}

/** The server accepts a blob only for an item whose record it has. */
function selectPushedItems(
  db: QueryBuilder,
): SelectQueryBuilder<Tables, 'items', { itemId: string }> {
  return db
    .selectFrom('items')
    .select('id as itemId')
    .where('deleted', '=', 0)
    .where('id', 'not in', db.selectFrom('syncOutbox').select('key').where('entity', '=', 'item'));
}

/** Returns the smallest files first. A file can be absent, when another device imported it. */
export async function listFilesToUpload(db: QueryBuilder): Promise<ItemBlob[]> {
  const rows = await selectPushedItems(db)
    .select(['fileHash', 'format'])
    .where('fileHash', 'not in', db.selectFrom('remoteBlobs').select('hash'))
    .orderBy('sizeBytes')
    .execute();
  return rows.map((row) => ({
    itemId: row.itemId,
    hash: row.fileHash,
    path: getItemFilePath(row),
  }));
}

function addCoverPath(cover: Omit<ItemBlob, 'path'>): ItemBlob {
  return { ...cover, path: getCoverPath(cover.hash) };
}

export async function listCoversToUpload(db: QueryBuilder): Promise<ItemBlob[]> {
  const coverHash = sql<string>`record ->> '$.metadata.coverHash.value'`;
  const rows = await selectPushedItems(db)
    .select(coverHash.as('hash'))
    .where('coverUri', 'is not', null)
    .where(coverHash, 'not in', db.selectFrom('remoteBlobs').select('hash'))
    .execute();
  return rows.map(addCoverPath);
}

/** Returns covers in the Library's default order, so that the first screen fills first. */
export async function listCoversToDownload(db: QueryBuilder): Promise<ItemBlob[]> {
  const rows = await db
    .selectFrom('pendingCovers')
    .innerJoin('remoteBlobs', 'hash', 'coverHash')
    .innerJoin('items', 'items.id', 'itemId')
    .select(['itemId', 'hash'])
    .orderBy(sql`coalesce(lastOpenedAt, addedAt)`, 'desc')
    .execute();
  return rows.map(addCoverPath);
}

import type { BlobChange } from '@endleaf/contracts/api/sync';
import { sql } from 'kysely';
import type { SyncState } from '../../domain/item';
import { createValueList, replaceRows } from '../bulk-statements';
import type { WriteContext } from '../database.types';
import type { ItemBlob } from '../queries/sync.queries';

export async function storeBlobChanges(
  { db }: WriteContext,
  changes: readonly BlobChange[],
): Promise<void> {
  if (changes.length === 0) return;
  await db
    .deleteFrom('remoteBlobs')
    .where('hash', 'in', createValueList(changes.map(({ hash }) => hash)))
    .execute();
  await replaceRows(
    db,
    'remoteBlobs',
    changes.filter(({ isStored }) => isStored).map(({ hash }) => ({ hash })),
  );
}

/** Ignores an item that was deleted during the upload, because the server releases its blobs. */
export async function storeUploadedBlob(
  { db }: WriteContext,
  { itemId, hash }: ItemBlob,
): Promise<void> {
  await sql`REPLACE INTO remoteBlobs SELECT ${hash} FROM items WHERE id = ${itemId} AND deleted = 0`.execute(
    db,
  );
}

export async function setItemSyncState(
  context: WriteContext,
  { itemId, syncState }: { itemId: string; syncState: SyncState },
): Promise<void> {
  await context.db.updateTable('items').set({ syncState }).where('id', '=', itemId).execute();
  context.reportChange('items');
}

export async function resetInterruptedUploads(context: WriteContext): Promise<void> {
  const rows = await context.db
    .updateTable('items')
    .set({ syncState: 'local' })
    .where('syncState', '=', 'uploading')
    .returning('id')
    .execute();
  if (rows.length > 0) context.reportChange('items');
}

/** Makes exactly those items `synced` whose file the server has. */
export async function reconcileSyncStates(context: WriteContext): Promise<void> {
  const { rows } = await sql`
    UPDATE items SET syncState = iif(syncState = 'synced', 'local', 'synced')
    WHERE (syncState = 'synced') != (fileHash IN (SELECT hash FROM remoteBlobs))
    RETURNING 1`.execute(context.db);
  if (rows.length > 0) context.reportChange('items');
}

/** Makes every item `local`, for an account whose cloud data no longer exists. */
export async function forgetRemoteBlobs(context: WriteContext): Promise<void> {
  await context.db.deleteFrom('remoteBlobs').execute();
  await reconcileSyncStates(context);
}

/** Shows each downloaded cover that its item still waits for. Any other counts as replaced. */
export async function completeCoverDownloads(
  context: WriteContext,
  covers: readonly ItemBlob[],
): Promise<void> {
  const { db } = context;
  const { rows } = await sql<{ itemId: string }>`
    DELETE FROM pendingCovers WHERE (itemId, coverHash) IN (
      SELECT value ->> 'itemId', value ->> 'hash' FROM json_each(${JSON.stringify(covers)}))
    RETURNING itemId`.execute(db);
  const awaitingIds = new Set(rows.map(({ itemId }) => itemId));
  const awaitedCovers = covers.filter(({ itemId }) => awaitingIds.has(itemId));
  await sql`UPDATE items SET coverUri = value ->> 'path'
    FROM json_each(${JSON.stringify(awaitedCovers)}) WHERE items.id = value ->> 'itemId'`.execute(
    db,
  );
  await replaceRows(
    db,
    'replacedCovers',
    covers
      .filter(({ itemId }) => !awaitingIds.has(itemId))
      .map(({ hash }) => ({ coverHash: hash })),
  );
  context.reportChange('items');
}

/** Returns and forgets the covers that sync has replaced. */
export async function takeReplacedCovers({ db }: WriteContext): Promise<string[]> {
  const rows = await db.deleteFrom('replacedCovers').returning('coverHash').execute();
  return rows.map(({ coverHash }) => coverHash);
}

import { sql } from 'kysely';
import type {
  WatchedDirectory,
  WatchedDirectoryStatus,
} from '../../domain/import/watched-directory';
import { encodeBoolean } from '../column-types';
import type { WriteContext } from '../database.types';

/** Adds a directory, or updates the one with the same origin. Returns its id. */
export async function storeWatchedDirectory(
  context: WriteContext,
  {
    name,
    origin,
    hasDirectoryTags,
  }: Pick<WatchedDirectory, 'name' | 'origin' | 'hasDirectoryTags'>,
): Promise<string> {
  const columns = {
    name,
    hasDirectoryTags: encodeBoolean(hasDirectoryTags),
    status: 'ok' as const,
    lastScannedAt: context.now,
  };
  const { id } = await context.db
    .insertInto('watchedDirectories')
    .values({
      ...columns,
      id: context.generateUuid(),
      origin: JSON.stringify(origin, ['type', 'sourceId', 'uri']),
      fileCount: 0,
    })
    .onConflict((conflict) => conflict.column('origin').doUpdateSet(columns))
    .returning('id')
    .executeTakeFirstOrThrow();
  context.reportChange('sources');
  return id;
}

/**
 * Records a successful scan and returns the URIs whose signature is new. A directory that was
 * removed during the scan has none.
 */
export async function recordDirectoryScan(
  context: WriteContext,
  {
    directoryId,
    fileCount,
    signatures,
  }: { directoryId: string; fileCount: number; signatures: [uri: string, signature: string][] },
): Promise<Set<string>> {
  const directory = await context.db
    .updateTable('watchedDirectories')
    .set({ status: 'ok', fileCount, lastScannedAt: context.now })
    .where('id', '=', directoryId)
    .returning('id')
    .executeTakeFirst();
  if (!directory) return new Set();
  context.reportChange('sources');
  const { rows } = await sql<{ uri: string }>`INSERT INTO watchedFiles (directoryId, uri, signature)
    SELECT ${directoryId}, value ->> 0, value ->> 1 FROM json_each(${JSON.stringify(signatures)}) WHERE true
    ON CONFLICT DO UPDATE SET signature = excluded.signature WHERE signature <> excluded.signature
    RETURNING uri`.execute(context.db);
  return new Set(rows.map(({ uri }) => uri));
}

export async function setWatchedDirectoryStatus(
  context: WriteContext,
  { directoryId, status }: { directoryId: string; status: WatchedDirectoryStatus },
): Promise<void> {
  await context.db
    .updateTable('watchedDirectories')
    .set({ status })
    .where('id', '=', directoryId)
    .execute();
  context.reportChange('sources');
}

/** Stops watching. The items that came from the directory stay in the library. */
export async function removeWatchedDirectory(
  context: WriteContext,
  { directoryId }: { directoryId: string },
): Promise<void> {
  await context.db.deleteFrom('watchedFiles').where('directoryId', '=', directoryId).execute();
  await context.db.deleteFrom('watchedDirectories').where('id', '=', directoryId).execute();
  context.reportChange('sources');
}

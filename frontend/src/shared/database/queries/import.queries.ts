import { computeItemId, type ItemFormat } from '@endleaf/contracts/item';
import { sql } from 'kysely';
import {
  type ImportGroup,
  type ImportJob,
  type ImportOrigin,
  type ImportSummary,
  RETRYABLE_ERROR_CODES,
} from '../../domain/import/import-job';
import type { WatchedDirectory } from '../../domain/import/watched-directory';
import { decodeDeletedFlag, type StoredRow } from '../column-types';
import type { QueryBuilder } from '../database.types';

export async function getImportSummary(db: QueryBuilder): Promise<ImportSummary> {
  const rows = await db
    .selectFrom('importJobs')
    .select([
      'groupName',
      'error',
      sql<number>`count(*)`.as('jobCount'),
      sql<number>`total(sizeBytes)`.as('sizeBytes'),
    ])
    .groupBy(['groupName', 'error'])
    .execute();
  const summary: ImportSummary = {
    counts: { pending: 0, added: 0, duplicate: 0, failed: 0, unsupported: 0, cancelled: 0 },
    waitingCount: 0,
    retryableCount: 0,
    pendingBytes: 0,
  };
  for (const { groupName, error, jobCount, sizeBytes } of rows) {
    summary.counts[groupName] += jobCount;
    if (groupName === 'pending') summary.pendingBytes += sizeBytes;
    if (error === 'waitingForNetwork') summary.waitingCount += jobCount;
    if (error && RETRYABLE_ERROR_CODES.includes(error)) summary.retryableCount += jobCount;
  }
  return summary;
}

export interface ImportJobRange {
  /** Null selects every group except `unsupported`, whose rows can far outnumber the others. */
  group: ImportGroup | null;
  offset: number;
  limit: number;
}

export function listImportJobs(
  db: QueryBuilder,
  { group, offset, limit }: ImportJobRange,
): Promise<ImportJob[]> {
  const range = db
    .selectFrom('importJobs')
    .select(['rowId', 'batchIndex', 'id', 'fileName', 'sizeBytes', 'state', 'error', 'itemId'])
    .where('groupName', group ? '=' : '<>', group ?? 'unsupported')
    .orderBy('batchIndex', 'desc')
    .orderBy('rowId')
    .limit(limit)
    .offset(offset);
  return db
    .selectFrom(range.as('job'))
    .leftJoin('items', (join) =>
      join.onRef('items.id', '=', 'job.itemId').on('items.deleted', '=', 0),
    )
    .select([
      'job.id',
      'job.fileName',
      'job.sizeBytes',
      'job.state',
      'job.error',
      'items.id as itemId',
      'items.title as itemTitle',
    ])
    .orderBy('job.batchIndex', 'desc')
    .orderBy('job.rowId')
    .execute();
}

export interface MatchingItem {
  id: string;
  fileHash: string;
  format: ItemFormat;
  deleted: boolean;
}

export interface FileIdentity {
  /** Null before the file has been copied. */
  fileHash: string | null;
  originKeys: string[];
}

/** Finds, for each identity, the item with its hash or an origin key. A deleted item comes last. */
export async function findMatchingItems(
  db: QueryBuilder,
  identities: readonly FileIdentity[],
): Promise<(MatchingItem | undefined)[]> {
  const keysByIdentity = identities.map(({ fileHash, originKeys }) =>
    fileHash === null ? originKeys : [computeItemId(fileHash), ...originKeys],
  );
  const { rows } = await sql<StoredRow<MatchingItem> & { matchedKey: string }>`
    SELECT value AS matchedKey, items.id, fileHash, format, deleted
    FROM json_each(${JSON.stringify(keysByIdentity.flat())})
    LEFT JOIN itemOrigins ON originKey = value
    CROSS JOIN items ON items.id = coalesce(itemOrigins.itemId, value)`.execute(db);
  return keysByIdentity.map((keys) => {
    const matches = rows
      .filter(({ matchedKey }) => keys.includes(matchedKey))
      .map(decodeDeletedFlag);
    return matches.find(({ deleted }) => !deleted) ?? matches[0];
  });
}

export async function listWatchedDirectories(db: QueryBuilder): Promise<WatchedDirectory[]> {
  const rows = await db
    .selectFrom('watchedDirectories')
    .selectAll()
    .orderBy(sql`name COLLATE NOCASE`)
    .execute();
  return rows.map((row) => ({
    ...row,
    origin: JSON.parse(row.origin) as ImportOrigin,
    hasDirectoryTags: row.hasDirectoryTags === 1,
  }));
}

export function getJobResult(
  db: QueryBuilder,
  { jobId }: { jobId: string },
): Promise<{ groupName: ImportGroup; itemId: string | null } | undefined> {
  return db
    .selectFrom('importJobs')
    .select(['groupName', 'itemId'])
    .where('id', '=', jobId)
    .executeTakeFirst();
}

/** Lists the documents that a rescan, an unfinished job or a retry may still read. */
export async function listRequiredDocumentUris(db: QueryBuilder): Promise<string[]> {
  const { rows } = await sql<{ uri: string }>`SELECT origin ->> 'uri' AS uri FROM (
      SELECT origin FROM watchedDirectories
      UNION ALL SELECT request -> 'origin' FROM importJobs
      WHERE groupName = 'pending' OR error IN (${sql.join(RETRYABLE_ERROR_CODES)})
    ) WHERE origin ->> 'type' = 'document'`.execute(db);
  return rows.map(({ uri }) => uri);
}

/** Returns the jobs that were claimed and have not finished. `targets` is JSON `JobTargets`. */
export function listStartedJobs(
  db: QueryBuilder,
): Promise<{ id: string; targets: string | null }[]> {
  return db
    .selectFrom('importJobs')
    .select(['id', 'targets'])
    .where('groupName', '=', 'pending')
    .where('state', '<>', 'queued')
    .execute();
}

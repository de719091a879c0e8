import { sql } from 'kysely';
import type { ImportErrorCode, ImportJobState } from '../../domain/import/import-job';
import type { Source } from '../../domain/sources/source';
import type { QueryBuilder } from '../database.types';

export function listSources(db: QueryBuilder): Promise<Source[]> {
  return db
    .selectFrom('sources')
    .selectAll()
    .orderBy(sql`name COLLATE NOCASE`)
    .execute();
}

export async function getSource(
  db: QueryBuilder,
  { sourceId }: { sourceId: string },
): Promise<Source | null> {
  const query = db.selectFrom('sources').selectAll().where('id', '=', sourceId);
  return (await query.executeTakeFirst()) ?? null;
}

export interface FileReference {
  originKey: string;
  originUri: string;
}

/** The item that a server's file became, and the latest job for it. */
export interface DownloadState {
  itemId: string | null;
  jobId: string | null;
  jobState: ImportJobState | null;
  jobError: ImportErrorCode | null;
  sizeBytes: number | null;
}

/** Returns states by origin key. A file with neither an item nor a job has none. */
export async function getDownloadStates(
  db: QueryBuilder,
  { files }: { files: FileReference[] },
): Promise<Record<string, DownloadState>> {
  const { rows } = await sql<DownloadState & { originKey: string }>`
    SELECT value ->> 'originKey' AS originKey,
      job.id AS jobId, job.state AS jobState, job.error AS jobError, job.sizeBytes,
      (SELECT items.id FROM itemOrigins CROSS JOIN items ON items.id = itemOrigins.itemId
        WHERE itemOrigins.originKey = file.value ->> 'originKey' AND NOT items.deleted) AS itemId
    FROM json_each(${JSON.stringify(files)}) AS file
    LEFT JOIN importJobs AS job ON job.rowId =
      (SELECT max(rowId) FROM importJobs WHERE originUri = file.value ->> 'originUri')`.execute(db);
  return Object.fromEntries(
    rows.filter(({ itemId, jobId }) => itemId ?? jobId).map((row) => [row.originKey, row]),
  );
}

import { sql } from 'kysely';
import type { ImportErrorCode } from '../../domain/import/import-job';
import { getSourceStatus, type Source } from '../../domain/sources/source';
import type { WriteContext } from '../database.types';
import { listWatchedDirectories } from '../queries/import.queries';
import { removeWatchedDirectory } from './watched-directory.repository';

const JOB_SOURCE_ID = sql<string | null>`request ->> '$.origin.sourceId'`;

/** Adds or replaces a source that has just been tested. */
export async function storeSource(
  context: WriteContext,
  source: Omit<Source, 'status' | 'lastCheckedAt'>,
): Promise<void> {
  await context.db
    .replaceInto('sources')
    .values({ ...source, status: getSourceStatus(source.failure), lastCheckedAt: context.now })
    .execute();
  context.reportChange('sources');
}

/** Every edit changes `credentialRef`, so the result of a request from before the edit is ignored. */
export async function recordSourceCheck(
  context: WriteContext,
  {
    credentialRef,
    ...result
  }: Pick<Source, 'credentialRef' | 'failure'> & Partial<Pick<Source, 'baseUrl' | 'rootUrl'>>,
): Promise<void> {
  await context.db
    .updateTable('sources')
    .set({ ...result, status: getSourceStatus(result.failure), lastCheckedAt: context.now })
    .where('credentialRef', '=', credentialRef)
    .execute();
  context.reportChange('sources');
}

/** Also removes the source's watched directories and waiting jobs. Its items stay. */
export async function deleteSource(
  context: WriteContext,
  { sourceId }: { sourceId: string },
): Promise<void> {
  const { db } = context;
  for (const { id: directoryId, origin } of await listWatchedDirectories(db)) {
    if (origin.sourceId === sourceId) await removeWatchedDirectory(context, { directoryId });
  }
  await db
    .deleteFrom('importJobs')
    .where('state', 'in', ['queued', 'failed'])
    .where(JOB_SOURCE_ID, '=', sourceId)
    .execute();
  await db.deleteFrom('sources').where('id', '=', sourceId).execute();
  context.reportChange('sources', 'importJobs');
}

/** Queues the downloads that failed with one of `errorCodes`, from one source or from all. */
export async function retryDownloads(
  context: WriteContext,
  { sourceId, errorCodes }: { sourceId?: string; errorCodes: readonly ImportErrorCode[] },
): Promise<void> {
  const rows = await context.db
    .updateTable('importJobs')
    .set({ state: 'queued', error: null })
    .where('groupName', '=', 'failed')
    .where('error', 'in', errorCodes)
    .where(JOB_SOURCE_ID, sourceId ? '=' : 'is not', sourceId ?? null)
    .returning('rowId')
    .execute();
  if (rows.length > 0) context.reportChange('importJobs');
}

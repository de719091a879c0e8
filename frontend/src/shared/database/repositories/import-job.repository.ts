import type { ItemFormat } from '@endleaf/contracts/item';
import { sql } from 'kysely';
import { getRejectionCode } from '../../domain/import/file-format';
import {
  type ImportErrorCode,
  type ImportJobState,
  type ImportRequest,
  ORIGIN_ERROR_CODES,
  RETRYABLE_ERROR_CODES,
} from '../../domain/import/import-job';
import { createValueList } from '../bulk-statements';
import type { WriteContext } from '../database.types';

const INSERT_CHUNK_SIZE = 1000;

export interface ClaimedJob {
  id: string;
  request: ImportRequest;
}

/** Identifies the files that a job moves into the library before it inserts the item. */
export interface JobTargets {
  fileHash: string;
  format: ItemFormat;
  coverHash: string | null;
}

export interface JobUpdate {
  jobId: string;
  state: ImportJobState;
  error?: ImportErrorCode;
  itemId?: string;
  targets?: JobTargets;
}

/** With `error`, the job is recorded as failed and never runs. */
export type NewImportJob = ImportRequest & { error?: ImportErrorCode };

/** An idle queue starts a new summary. Earlier failures stay until they are cleared or replaced. */
async function removeSupersededJobs(
  { db }: WriteContext,
  requests: readonly ImportRequest[],
): Promise<void> {
  const originUris = createValueList(requests.map(({ origin }) => origin.uri));
  await sql`DELETE FROM importJobs WHERE groupName <> 'failed'
    AND NOT EXISTS (SELECT 1 FROM importJobs WHERE groupName = 'pending')`.execute(db);
  await sql`DELETE FROM importJobs WHERE state IN ('failed', 'queued')
    AND originUri IN ${originUris}`.execute(db);
}

/** Adds one batch and returns its job ids. The queue starts on it after the commit. */
export async function enqueueImportJobs(
  context: WriteContext,
  { requests }: { requests: readonly NewImportJob[] },
): Promise<string[]> {
  if (requests.length === 0) return [];
  const { db } = context;
  await removeSupersededJobs(context, requests);
  const { batchIndex } = await db
    .selectFrom('importJobs')
    .select(sql<number>`coalesce(max(batchIndex), 0) + 1`.as('batchIndex'))
    .executeTakeFirstOrThrow();
  const rows = requests.map(({ error, ...request }) => ({
    id: context.generateUuid(),
    error: error ?? getRejectionCode(request),
    request,
  }));
  for (let start = 0; start < rows.length; start += INSERT_CHUNK_SIZE) {
    await sql`INSERT INTO importJobs (id, batchIndex, fileName, sizeBytes, state, error, request)
      SELECT value ->> 'id', ${batchIndex}, value ->> '$.request.fileName',
        value ->> '$.request.sizeBytes', iif(value ->> 'error' IS NULL, 'queued', 'failed'),
        value ->> 'error', value -> 'request'
      FROM json_each(${JSON.stringify(rows.slice(start, start + INSERT_CHUNK_SIZE))})`.execute(db);
  }
  context.reportChange('importJobs');
  return rows.map(({ id }) => id);
}

/** Moves up to `limit` queued jobs to `copying` and returns them. */
export async function claimImportJobs(
  context: WriteContext,
  { limit }: { limit: number },
): Promise<ClaimedJob[]> {
  const { rows } = await sql<{ id: string; request: string }>`
    UPDATE importJobs SET state = 'copying' WHERE rowId IN (
      SELECT rowId FROM importJobs INDEXED BY importJobsRunnable
      WHERE state = 'queued' AND error IS NULL ORDER BY batchIndex DESC, rowId LIMIT ${limit}
    ) RETURNING id, request`.execute(context.db);
  if (rows.length > 0) context.reportChange('importJobs');
  return rows.map(({ id, request }) => ({ id, request: JSON.parse(request) as ImportRequest }));
}

export async function updateImportJobs(context: WriteContext, updates: JobUpdate[]): Promise<void> {
  if (updates.length === 0) return;
  await sql`UPDATE importJobs SET state = value ->> 'state', error = value ->> 'error',
      itemId = value ->> 'itemId', targets = value -> 'targets'
    FROM json_each(${JSON.stringify(updates)}) WHERE importJobs.id = value ->> 'jobId'`.execute(
    context.db,
  );
  const unreadJobIds = updates.flatMap(({ jobId, error }) =>
    error && ORIGIN_ERROR_CODES.includes(error) ? jobId : [],
  );
  if (unreadJobIds.length > 0) {
    await sql`DELETE FROM watchedFiles
      WHERE uri IN (SELECT originUri FROM importJobs WHERE id IN ${createValueList(unreadJobIds)})`.execute(
      context.db,
    );
  }
  context.reportChange('importJobs');
}

export async function deleteImportJob(
  context: WriteContext,
  { jobId }: { jobId: string },
): Promise<void> {
  await context.db.deleteFrom('importJobs').where('id', '=', jobId).execute();
  context.reportChange('importJobs');
}

/** Queues the job that `jobId` names, or all jobs, if another attempt may succeed. */
export async function retryImportJobs(
  context: WriteContext,
  { jobId }: { jobId?: string } = {},
): Promise<void> {
  await context.db
    .updateTable('importJobs')
    .set({ state: 'queued', error: null })
    .where('error', 'in', RETRYABLE_ERROR_CODES)
    .$if(jobId !== undefined, (query) => query.where('id', '=', jobId as string))
    .execute();
  context.reportChange('importJobs');
}

export async function releaseWaitingJobs(context: WriteContext): Promise<void> {
  const rows = await context.db
    .updateTable('importJobs')
    .set({ error: null })
    .where('groupName', '=', 'pending')
    .where('error', '=', 'waitingForNetwork')
    .returning('rowId')
    .execute();
  if (rows.length > 0) context.reportChange('importJobs');
}

export async function cancelQueuedJobs(context: WriteContext): Promise<void> {
  await context.db
    .updateTable('importJobs')
    .set({ state: 'failed', error: 'cancelled' })
    .where('state', '=', 'queued')
    .execute();
  context.reportChange('importJobs');
}

export async function clearFinishedJobs(context: WriteContext): Promise<void> {
  await context.db.deleteFrom('importJobs').where('groupName', '<>', 'pending').execute();
  context.reportChange('importJobs');
}

import {
  pullResponseSchema,
  pushResponseSchema,
  type SyncResponse,
} from '@endleaf/contracts/api/sync';
import type { z } from 'zod';
import { getSyncLink } from '../../../database/queries/sync.queries';
import { reconcileSyncStates } from '../../../database/repositories/sync-blob.repository';
import { linkLibrary, updateSyncLink } from '../../../database/repositories/sync-link.repository';
import { removeOutboxEntries } from '../../../database/repositories/sync-outbox.repository';
import { hasErrorCode } from '../../account/backend-error';
import { getBackendSession } from '../../account/backend-session';
import { type SyncContext, writeUnlessAborted } from '../sync-context';
import { applySyncResponse } from './apply-response';
import { preparePushBatch, type PushBatch } from './push-batch';

export interface ExchangeResult {
  lastSyncAt: number;
  /** Whether items or blobs changed, so that files or covers may need a transfer. */
  hasBlobChanges: boolean;
  rejectedCount: number;
}

function postRequest<Result>(
  { services, signal }: SyncContext,
  path: string,
  body: object,
  responseSchema: z.ZodType<Result>,
): Promise<Result> {
  return getBackendSession(services).request({
    method: 'POST',
    path,
    body,
    responseSchema,
    signal,
  });
}

/** Exchanges records with the linked account: a pull, then a push. Calls must not overlap. */
export class RecordExchange {
  private cursor = 0;
  private serverTime = 0;
  /** Stays true across failed attempts, until a result reports it. */
  private hasBlobChanges = true;

  async pullRecords(context: SyncContext): Promise<void> {
    try {
      await this.pullPages(context);
    } catch (error) {
      if (!hasErrorCode(error, 'cursorInvalid')) throw error;
      await writeUnlessAborted(context, (writeContext) =>
        linkLibrary(writeContext, context.account),
      );
      await this.pullPages(context);
    }
  }

  async pushRecords(context: SyncContext): Promise<ExchangeResult> {
    let serverTime = 0;
    const prepareBatch = (afterSequence: number | null): Promise<PushBatch> | null => {
      if (afterSequence === null) return null;
      // Two edits of one record in consecutive batches must not be clamped to the same time.
      serverTime = Math.max(this.serverTime, serverTime + 1);
      const range = { afterSequence, serverTime };
      return writeUnlessAborted(context, (writeContext) => preparePushBatch(writeContext, range));
    };
    let rejectedCount = 0;
    let batch = await prepareBatch(0);
    while (batch) {
      rejectedCount += batch.rejectedCount;
      // The next batch is read while the server merges this one.
      [, batch] = await Promise.all([
        this.pushBatch(context, batch),
        prepareBatch(batch.continuationSequence),
      ]);
    }

    const { hasBlobChanges } = this;
    const lastSyncAt = await writeUnlessAborted(context, async (writeContext) => {
      if (hasBlobChanges) await reconcileSyncStates(writeContext);
      await updateSyncLink(writeContext, { lastSyncAt: writeContext.now });
      return writeContext.now;
    });
    this.hasBlobChanges = false;
    return { lastSyncAt, hasBlobChanges, rejectedCount };
  }

  private async pushBatch(context: SyncContext, { records, sequences }: PushBatch): Promise<void> {
    if (sequences.length === 0) return;
    this.hasBlobChanges ||= records.some(({ entity }) => entity === 'item');
    const body = { cursor: this.cursor, records };
    const response = await postRequest(context, '/sync/push', body, pushResponseSchema);
    await this.storeResponse(context, response, sequences);
  }

  private async pullPages(context: SyncContext): Promise<void> {
    const fetchPage = (cursor: number): Promise<z.infer<typeof pullResponseSchema>> =>
      postRequest(context, '/sync/pull', { cursor }, pullResponseSchema);
    let page = await fetchPage((await getSyncLink(context.services.database.db))?.cursor ?? 0);
    while (page.hasMore) {
      // The next page downloads while this one is stored. Its failure is raised after the commit.
      const nextPage = fetchPage(page.cursor);
      nextPage.catch(() => undefined);
      await this.storeResponse(context, page);
      page = await nextPage;
    }
    await this.storeResponse(context, page);
  }

  private async storeResponse(
    context: SyncContext,
    response: SyncResponse,
    completedSequences: number[] = [],
  ): Promise<void> {
    await writeUnlessAborted(context, async (writeContext) => {
      await removeOutboxEntries(writeContext, completedSequences);
      await applySyncResponse(writeContext, response);
      this.hasBlobChanges ||=
        response.blobs.length > 0 || response.records.some(({ entity }) => entity === 'item');
    });
    this.cursor = response.cursor;
    this.serverTime = response.serverTime;
    context.onAccountChange(response.account);
  }
}

import { SYNC_LIMITS, takeBatch } from '@endleaf/contracts/api/sync';
import { clampTimestamps } from '@endleaf/contracts/sync/clamp-timestamps';
import {
  createRecordId,
  getRecordId,
  type SyncRecord,
  syncRecordSchema,
} from '@endleaf/contracts/sync/sync-record';
import type { WriteContext } from '../../../database/database.types';
import { getSyncRecords } from '../../../database/queries/sync-record.queries';
import { listOutboxEntries } from '../../../database/queries/sync.queries';
import { storeSyncRecords } from '../../../database/repositories/sync-record.repository';

export interface PushBatch {
  records: SyncRecord[];
  /** The outbox entries that a successful push completes. */
  sequences: number[];
  /** Records that the server would refuse. They stay queued, and block no other record. */
  rejectedCount: number;
  /** The last entry that the batch examined, or null when no entry follows it. */
  continuationSequence: number | null;
}

/**
 * Reads the next queued records. Timestamps ahead of `serverTime` are clamped and stored first, so
 * that a retry sends the same values and cannot win over an edit made in the meantime.
 */
export async function preparePushBatch(
  context: WriteContext,
  { afterSequence, serverTime }: { afterSequence: number; serverTime: number },
): Promise<PushBatch> {
  const limit = SYNC_LIMITS.batchRecordCount;
  const entries = await listOutboxEntries(context.db, { afterSequence, limit });
  const storedRecords = await getSyncRecords(context.db, entries);
  const recordsById = new Map(storedRecords.map((record) => [getRecordId(record), record]));
  const candidates = entries.map((entry) => {
    const record = recordsById.get(createRecordId(entry));
    return {
      sequence: entry.sequence,
      record,
      jsonLength: record ? JSON.stringify(record).length : 0,
    };
  });
  const examined = takeBatch(candidates, ({ jsonLength }) => jsonLength);
  const accepted = examined.filter(
    ({ record, jsonLength }) =>
      !record ||
      (jsonLength <= SYNC_LIMITS.recordJsonLength && syncRecordSchema.safeParse(record).success),
  );
  const originals = accepted.flatMap(({ record }) => record ?? []);
  const records = originals.map((record) => clampTimestamps(record, serverTime));
  await storeSyncRecords(
    context,
    records.filter((record, index) => record !== originals[index]),
  );

  const hasMore = examined.length < entries.length || entries.length === limit;
  return {
    records,
    sequences: accepted.map(({ sequence }) => sequence),
    rejectedCount: examined.length - accepted.length,
    continuationSequence: hasMore ? (examined.at(-1)?.sequence ?? null) : null,
  };
}

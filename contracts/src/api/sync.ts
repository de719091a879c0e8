import { z } from 'zod';
import { sha256Schema, timestampSchema } from '../primitives';
import { syncRecordSchema } from '../sync/sync-record';
import { accountSchema } from './account';

export const SYNC_LIMITS = {
  batchRecordCount: 500,
  /** A batch ends after the record that reaches this length, so a slow link meets the timeout. */
  batchJsonLength: 400_000,
  recordJsonLength: 2_000_000,
  requestBytes: 8_000_000,
  coverBytes: 10_000_000,
} as const;

/** Returns the leading entries that make up one batch. */
export function takeBatch<Entry>(
  entries: readonly Entry[],
  getJsonLength: (entry: Entry) => number,
): Entry[] {
  let totalLength = 0;
  const lastIndex = entries.findIndex(
    (entry) => (totalLength += getJsonLength(entry)) >= SYNC_LIMITS.batchJsonLength,
  );
  return entries.slice(0, lastIndex === -1 ? undefined : lastIndex + 1);
}

/** The account's sequence number up to which a device has every change. */
const cursorSchema = z.number().int().nonnegative();

const syncResponseSchema = z.object({
  records: z.array(syncRecordSchema),
  cursor: cursorSchema,
  serverTime: timestampSchema,
  account: accountSchema,
  /** Files and covers that were stored or removed. */
  blobs: z.array(z.object({ hash: sha256Schema, isStored: z.boolean() })),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
export type BlobChange = SyncResponse['blobs'][number];

export const pullRequestSchema = z.object({ cursor: cursorSchema });
export const pullResponseSchema = syncResponseSchema.extend({ hasMore: z.boolean() });
export type PullResponse = z.infer<typeof pullResponseSchema>;

export const pushRequestSchema = pullRequestSchema.extend({
  records: z.array(syncRecordSchema).max(SYNC_LIMITS.batchRecordCount),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

/** `records` holds each result that differs from the pushed record. */
export const pushResponseSchema = syncResponseSchema;

export const fileParametersSchema = z.object({ fileHash: sha256Schema });

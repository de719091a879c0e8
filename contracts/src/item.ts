import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';
import { metadataRecordSchema } from './metadata';
import { sha256Schema, timestampSchema } from './primitives';

export const ITEM_FORMATS = ['epub', 'pdf', 'cbz', 'cbr', 'txt'] as const;
export type ItemFormat = (typeof ITEM_FORMATS)[number];

/** Properties of the file's bytes that a reading mode needs before it opens the file. */
export const contentInfoSchema = z.object({
  /** The parser that the file signature selects. A ZIP named `.cbr` has `parser: 'cbz'`. */
  parser: z.enum(ITEM_FORMATS),
  pageCount: z.number().int().nonnegative().nullable(),
  /** TXT: the `TextDecoder` label. */
  encoding: z.string().optional(),
  /** PDF: whether any sampled page contains text. */
  hasTextLayer: z.boolean().optional(),
  /** PDF: whether opening requires a password. */
  isPasswordProtected: z.boolean().optional(),
  /** PDF: true when a password or the file size prevented the analysis. */
  isAnalysisPending: z.boolean().optional(),
  /** Comics: the reading direction that the embedded metadata declares. */
  isRightToLeft: z.boolean().optional(),
});
export type ContentInfo = z.infer<typeof contentInfoSchema>;

/** The synced state of an item. Every other item column is derived from it or device-local. */
export const itemRecordSchema = z.object({
  id: z.uuid(),
  format: z.enum(ITEM_FORMATS),
  fileHash: sha256Schema,
  sizeBytes: z.number().int().nonnegative(),
  originalFileName: z.string(),
  contentInfo: contentInfoSchema,
  metadata: metadataRecordSchema,
  metadataLock: z.object({ isLocked: z.boolean(), updatedAt: timestampSchema }),
  /** Identities of the file at its origin, for origins that rewrite a file on each download. */
  originKeys: z.array(z.string()),
  /** An observed-remove set: a deletion covers only the imports that its device had seen. */
  importIds: z.array(z.uuid()),
  deletedImportIds: z.array(z.uuid()),
  addedAt: timestampSchema,
  lastOpenedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});
export type ItemRecord = z.infer<typeof itemRecordSchema>;

const ITEM_ID_NAMESPACE = '6f1c1d52-8a0e-4b57-9d6b-3e2f7a41c908';

/** Derives the id from the content, so that two devices that import one file agree on it. */
export function computeItemId(fileHash: string): string {
  return createUuidV5(fileHash, ITEM_ID_NAMESPACE);
}

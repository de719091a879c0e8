import { z } from 'zod';
import type { MethodContracts } from './rpc';

const indexSchema = z.number().int().nonnegative();

/** The byte offsets of one RAR entry: the start of its header, of its data, and its end. */
const rarSpanSchema = z.tuple([indexSchema, indexSchema, indexSchema]);

/** RAR has no central directory. The stored layout spares one read per entry on every open. */
const rarLayoutSchema = z.object({
  version: z.literal([4, 5]),
  isSolid: z.boolean(),
  spans: z.array(rarSpanSchema),
});
export type RarLayout = z.infer<typeof rarLayoutSchema>;

export const comicIndexSchema = z.object({
  /** In reading order. */
  pages: z.array(
    z.object({
      entryIndex: indexSchema,
      /** ZIP: the entry name, if it is unique, UTF-8, and safe to use as a relative path. */
      safeName: z.string().optional(),
    }),
  ),
  rarLayout: rarLayoutSchema.optional(),
});
export type ComicIndex = z.infer<typeof comicIndexSchema>;

/** The rows of the page image that one full-width tile covers. */
const tileRowsSchema = z.object({ y: indexSchema, height: indexSchema });
export type TileRows = z.infer<typeof tileRowsSchema>;

export const comicJobs = {
  indexComic: {
    parameters: z.object({ parser: z.enum(['cbz', 'cbr']) }),
    result: comicIndexSchema,
  },
  /** Emits the entry's bytes as output `entryIndex`. */
  extractZipEntry: { parameters: z.object({ entryIndex: indexSchema }), result: z.void() },
  /** Emits each entry's bytes as the output with its index, in archive order. */
  extractRarEntries: {
    parameters: z.object({ layout: rarLayoutSchema, entryIndices: z.array(indexSchema) }),
    result: z.void(),
  },
  /** The job's file is one page image. Emits one JPEG per tile. */
  tilePageImage: {
    parameters: z.object({ maxDimension: indexSchema }),
    result: z.object({ width: indexSchema, height: indexSchema, tiles: z.array(tileRowsSchema) }),
  },
} satisfies MethodContracts;

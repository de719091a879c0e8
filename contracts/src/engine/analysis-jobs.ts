import { z } from 'zod';
import { contentInfoSchema, ITEM_FORMATS } from '../item';
import { comicIndexSchema } from './comic-jobs';
import { embeddedFieldsSchema } from './embedded-fields';
import type { MethodContracts } from './rpc';

const textLineSchema = z.object({
  text: z.string(),
  /** In points. Every line of a TXT file has the same size. */
  fontSize: z.number(),
  /** Distance from the top of the page, as a fraction of the page height. */
  top: z.number(),
});
export type TextLine = z.infer<typeof textLineSchema>;

const fileFactsSchema = z.object({
  contentInfo: contentInfoSchema,
  embedded: embeddedFieldsSchema,
  /** PDF: the lines of each of the first pages. TXT: one page with the first lines of the file. */
  firstPages: z.array(z.array(textLineSchema)),
  /** A JPEG thumbnail. */
  coverBase64: z.string().nullable(),
  /** Comics: the page list, stored so that the first opening need not read it again. */
  comicIndex: comicIndexSchema.optional(),
});
export type FileFacts = z.infer<typeof fileFactsSchema>;

export const analysisJobs = {
  analyzeFile: {
    parameters: z.object({ format: z.enum(ITEM_FORMATS), password: z.string().optional() }),
    result: fileFactsSchema,
  },
  /** Reads a Calibre `metadata.opf` file. */
  parseSidecar: { parameters: z.object({}), result: embeddedFieldsSchema },
  /** Converts an image file to a JPEG cover thumbnail. */
  createCover: { parameters: z.object({}), result: z.object({ coverBase64: z.string() }) },
} satisfies MethodContracts;

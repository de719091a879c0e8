import { z } from 'zod';

/** Metadata as a file or sidecar states it. `domain/` decides which values are usable. */
export const embeddedFieldsSchema = z.object({
  title: z.string().optional(),
  /** A second title, such as the XMP title of a PDF. It applies when `title` is unusable. */
  alternateTitle: z.string().optional(),
  authors: z.array(z.string()).optional(),
  series: z.string().optional(),
  seriesIndex: z.number().optional(),
  seriesYear: z.number().int().optional(),
  subjects: z.array(z.string()).optional(),
  /** Identifiers with their scheme, such as `isbn:9780141439518`, `doi:10.1000/1` or `uuid:...`. */
  identifiers: z.array(z.string()).optional(),
  language: z.string().optional(),
  description: z.string().optional(),
  isRightToLeft: z.boolean().optional(),
});
export type EmbeddedFields = z.infer<typeof embeddedFieldsSchema>;

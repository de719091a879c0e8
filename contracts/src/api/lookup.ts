import { z } from 'zod';

export const MAX_LOOKUP_TERM_LENGTH = 300;

const termSchema = z.string().trim().max(MAX_LOOKUP_TERM_LENGTH).optional();

export const lookupQuerySchema = z
  .object({ isbn: termSchema, title: termSchema, author: termSchema })
  .refine(({ isbn, title }) => Boolean(isbn || title), 'isbn or title is required');
export type LookupRequest = z.infer<typeof lookupQuerySchema>;

const catalogMatchSchema = z.object({
  title: z.string(),
  authors: z.array(z.string()),
  subjects: z.array(z.string()),
  description: z.string().nullable(),
  /** A JPEG image. */
  coverBase64: z.string().nullable(),
});
export type CatalogMatch = z.infer<typeof catalogMatchSchema>;

/** `match` is null unless the query identifies exactly one work. */
export const lookupResponseSchema = z.object({ match: catalogMatchSchema.nullable() });
export type LookupResponse = z.infer<typeof lookupResponseSchema>;

import { z } from 'zod';
import { sha256Schema, timestampSchema } from './primitives';

export const ITEM_KINDS = ['book', 'comic', 'document'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

/**
 * Origins of a metadata value, in ascending precedence. `placeholder` marks a value that is shown
 * only until any other source supplies one, such as a title made from the file name `scan0001`.
 */
export const PROVENANCES = [
  'placeholder',
  'lookup',
  'fileName',
  'content',
  'embedded',
  'source',
  'user',
] as const;
export type Provenance = (typeof PROVENANCES)[number];

const metadataValuesSchema = z.object({
  title: z.string(),
  authors: z.array(z.string()),
  series: z.string().nullable(),
  seriesIndex: z.number().nullable(),
  /** First year of the run. It separates comic series that share a name. */
  seriesYear: z.number().int().nullable(),
  genres: z.array(z.string()),
  tags: z.array(z.string()),
  kind: z.enum(ITEM_KINDS),
  coverHash: sha256Schema.nullable(),
  isbn: z.string().nullable(),
  language: z.string().nullable(),
  description: z.string().nullable(),
});
export type MetadataValues = z.infer<typeof metadataValuesSchema>;
export type MetadataField = keyof MetadataValues;
export const METADATA_FIELDS: readonly MetadataField[] = metadataValuesSchema.keyof().options;

export interface FieldState<Value> {
  value: Value;
  provenance: Provenance;
  updatedAt: number;
}

/** The stored metadata of one item. Each field merges independently of the others. */
export type MetadataRecord = { [Field in MetadataField]?: FieldState<MetadataValues[Field]> };

export const metadataRecordSchema = z.object(
  Object.fromEntries(
    Object.entries(metadataValuesSchema.shape).map(([field, value]) => [
      field,
      z.object({ value, provenance: z.enum(PROVENANCES), updatedAt: timestampSchema }).optional(),
    ]),
  ),
) as z.ZodType<MetadataRecord>;

import { z } from 'zod';
import type { CatalogRow } from '../storage/data-store';
import { type CatalogEntry, createIsbnSearchKey, createTitleSearchKey } from './catalog-entry';

const RECORD_TYPES = ['/type/author', '/type/work', '/type/edition'];
const MAX_SUBJECT_COUNT = 20;
const MAX_DESCRIPTION_LENGTH = 5000;

/** Dump records were never validated, so an element of an unexpected shape is dropped. */
function createLenientListSchema<Element>(elementSchema: z.ZodType<Element>): z.ZodType<Element[]> {
  return z
    .array(z.unknown())
    .catch([])
    .transform((elements) =>
      elements.flatMap((element) => elementSchema.safeParse(element).data ?? []),
    );
}

const keySchema = z.string().regex(/^\/\w+\/\w{1,40}$/);
const referenceSchema = z.union([
  keySchema,
  z.object({ key: keySchema }).transform(({ key }) => key),
]);
const textSchema = z
  .union([z.string(), z.object({ value: z.string() }).transform(({ value }) => value)])
  .catch('');
const stringListSchema = createLenientListSchema(z.string());

const dumpRecordSchema = z.object({
  key: keySchema,
  name: textSchema,
  title: textSchema,
  subtitle: textSchema,
  description: textSchema,
  authors: createLenientListSchema(
    z.union([
      z.object({ author: referenceSchema }).transform(({ author }) => author),
      referenceSchema,
    ]),
  ),
  works: createLenientListSchema(referenceSchema),
  subjects: stringListSchema,
  isbn_10: stringListSchema,
  isbn_13: stringListSchema,
  // The id -1 marks a removed cover.
  covers: createLenientListSchema(z.number().int().positive()),
});

/**
 * Converts a line of five tab-separated columns: type, key, revision, time and JSON. Returns null
 * for another record type or a record without a name. Throws for a malformed line.
 */
export function parseDumpLine(line: string): CatalogRow | null {
  const [type = '', , , , json] = line.trimStart().split('\t');
  if (json === undefined)
    throw new Error(`Expected five tab-separated columns: columnCount=${line.split('\t').length}`);
  if (!RECORD_TYPES.includes(type)) return null;
  const record = dumpRecordSchema.parse(JSON.parse(json));
  const isAuthor = type === '/type/author';
  const entry: CatalogEntry = {
    name: (isAuthor ? record.name : record.title).trim(),
    authorKeys: record.authors,
    workKey: record.works[0] ?? null,
    subjects: record.subjects.slice(0, MAX_SUBJECT_COUNT),
    description: record.description.trim().slice(0, MAX_DESCRIPTION_LENGTH) || null,
    coverIds: record.covers,
  };
  if (entry.name === '') return null;
  const searchKeys = [
    ...(isAuthor ? [] : [entry.name, `${entry.name} ${record.subtitle}`]).map(createTitleSearchKey),
    ...[...record.isbn_10, ...record.isbn_13].map(createIsbnSearchKey),
  ].filter((searchKey) => searchKey !== null);
  return { key: record.key, searchKeys: [...new Set(searchKeys)], json: JSON.stringify(entry) };
}

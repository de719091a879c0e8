import {
  type CatalogMatch,
  type LookupRequest,
  MAX_LOOKUP_TERM_LENGTH,
} from '@endleaf/contracts/api/lookup';
import type { ItemRecord } from '@endleaf/contracts/item';
import type { MetadataField, MetadataValues } from '@endleaf/contracts/metadata';
import { truncateText } from './clean-text';
import { cleanEmbeddedFields } from './embedded-values';
import { compareProvenance, type MetadataPatch } from './metadata-patch';

const LOOKUP_FIELDS: MetadataField[] = ['title', 'authors', 'genres', 'description', 'coverHash'];

/** Returns null for an item that is locked, lacks nothing, or has neither an ISBN nor a real title. */
export function createLookupRequest(
  { metadata, metadataLock }: ItemRecord,
  values: MetadataValues,
): LookupRequest | null {
  const isOpen = (field: MetadataField): boolean =>
    compareProvenance(metadata[field]?.provenance ?? 'placeholder', 'lookup') <= 0;
  if (metadataLock.isLocked || !LOOKUP_FIELDS.some(isOpen)) return null;
  const isbn = values.isbn ?? undefined;
  if (isOpen('title')) return isbn ? { isbn } : null;
  // Leaving out what a lookup supplied keeps a match from causing another request.
  const [author] =
    metadata.authors?.provenance === 'lookup' && values.title === metadata.title?.value
      ? []
      : values.authors;
  return {
    isbn,
    title: truncateText(values.title, MAX_LOOKUP_TERM_LENGTH),
    author: author && truncateText(author, MAX_LOOKUP_TERM_LENGTH),
  };
}

export function createLookupPatch(
  { title, authors, subjects, description }: CatalogMatch,
  coverHash?: string,
): MetadataPatch {
  const values = cleanEmbeddedFields({
    title,
    authors,
    subjects,
    description: description ?? undefined,
  });
  return { provenance: 'lookup', values: { ...values, coverHash } };
}

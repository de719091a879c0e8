import type { ItemFormat } from '@endleaf/contracts/item';

/** Identifies one format of a Calibre book, in a library directory and on a content server. */
export function createCalibreOriginKey({
  bookUuid,
  format,
}: {
  bookUuid: string;
  format: ItemFormat;
}): string {
  return `calibre:${bookUuid.toLowerCase()}:${format}`;
}

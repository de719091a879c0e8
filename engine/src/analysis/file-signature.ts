import { EngineError } from '@endleaf/contracts/engine/engine-error';
import type { ItemFormat } from '@endleaf/contracts/item';
import type { RangeReader } from '../host/range-reader';

/** PDF readers accept a header anywhere in the first 1,024 bytes. */
const HEADER_BYTES = 1024;
/** A ZIP's end record and its comment. */
const TRAILER_BYTES = 22 + 0xffff;
const ZIP_END_MARKER = 'PK\x05\x06';
const END_MARKERS: Partial<Record<ItemFormat, string>> = {
  epub: ZIP_END_MARKER,
  cbz: ZIP_END_MARKER,
  pdf: '%%EOF',
};

async function readLatin1(file: RangeReader, offset: number, length: number): Promise<string> {
  return new TextDecoder('latin1').decode(await file.readBytes(offset, length));
}

/** Selects the parser by the file's first bytes. Throws `corruptFile` when none fits. */
export async function detectParser(file: RangeReader, format: ItemFormat): Promise<ItemFormat> {
  const header = await readLatin1(file, 0, HEADER_BYTES);
  const isComic = format === 'cbz' || format === 'cbr';
  if (header.startsWith('PK')) {
    if (format === 'epub' || header.includes('application/epub+zip')) return 'epub';
    if (isComic) return 'cbz';
  }
  if (isComic && header.startsWith('Rar!\x1a\x07')) return 'cbr';
  if (format === 'txt') return header.startsWith('%PDF-') ? 'pdf' : 'txt';
  if (header.includes('%PDF-')) return 'pdf';
  throw new EngineError('corruptFile', `Signature matches no parser: format=${format}`);
}

/** Returns whether the file lacks the marker that ends its format. */
export async function isEndMarkerMissing(file: RangeReader, parser: ItemFormat): Promise<boolean> {
  const marker = END_MARKERS[parser];
  if (marker === undefined) return false;
  return !(
    await readLatin1(file, Math.max(0, file.sizeBytes - TRAILER_BYTES), TRAILER_BYTES)
  ).includes(marker);
}

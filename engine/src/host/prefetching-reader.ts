import type { FileRange } from '@endleaf/contracts/engine/book';
import { decodeBase64 } from './base64';
import type { RangeReader } from './range-reader';

export interface PrefetchingReader extends RangeReader {
  /** Starts one read that serves all reads inside its range, until the returned function is called. */
  prefetchRange(offset: number, length: number): () => void;
}

/** Saves round trips to the app, which take longer than the transfer of a few extra kilobytes. */
export function createPrefetchingReader(
  file: RangeReader,
  initialRanges: FileRange[] = [],
): PrefetchingReader {
  const ranges = new Set(
    initialRanges.map(({ offset, base64 }) => {
      const bytes = decodeBase64(base64);
      return { start: offset, end: offset + bytes.length, bytes: Promise.resolve(bytes) };
    }),
  );

  const readBytes: RangeReader['readBytes'] = async (offset, length) => {
    const range = [...ranges].find(
      ({ start, end }) => start <= offset && Math.min(offset + length, file.sizeBytes) <= end,
    );
    // A copy, because pdf.js detaches the buffers that it receives.
    return range
      ? (await range.bytes).slice(offset - range.start, offset - range.start + length)
      : file.readBytes(offset, length);
  };

  return {
    ...file,
    readBytes,
    prefetchRange(offset, length) {
      const range = { start: offset, end: offset + length, bytes: readBytes(offset, length) };
      ranges.add(range);
      range.bytes.catch(() => ranges.delete(range));
      return () => ranges.delete(range);
    },
  };
}

import type { RangeReader } from '../../host/range-reader';

export interface PrefetchingReader extends RangeReader {
  /** Starts one read that serves all reads inside its range, until the returned function is called. */
  prefetchRange(offset: number, length: number): () => void;
}

/** Saves round trips to the app, which take longer than the transfer of a few extra kilobytes. */
export function createPrefetchingReader(file: RangeReader): PrefetchingReader {
  const ranges = new Set<{ start: number; end: number; bytes: Promise<Uint8Array<ArrayBuffer>> }>();

  const readBytes: RangeReader['readBytes'] = async (offset, length) => {
    const range = [...ranges].find(({ start, end }) => start <= offset && offset + length <= end);
    return range
      ? (await range.bytes).subarray(offset - range.start, offset - range.start + length)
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

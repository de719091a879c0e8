import { createEntryFinder } from '../../archive/epub-paths';
import { listZipEntries, readZipEntry, type ZipEntry } from '../../archive/zip-reader';
import { createPrefetchingReader } from '../../host/prefetching-reader';
import type { RangeReader } from '../../host/range-reader';

export interface EpubArchive {
  getSize(path: string): number;
  /** Returns null for a missing or unreadable entry. */
  readEntry(path: string): Promise<Uint8Array<ArrayBuffer> | null>;
}

/** The files that are needed before the first page, in the order of their importance. */
const PACKAGE_ENTRY_PATTERNS = [
  /^META-INF\/(container|encryption)\.xml$/,
  /\.opf$/,
  /(^|\/)(nav|toc)\.(xhtml|ncx)$/,
  /\.css$/,
];
const MAX_PACKAGE_ENTRY_COUNT = 8;
/** Covers an entry's local header, whose length the central directory does not give. */
const LOCAL_HEADER_BYTES = 1024;
/** The ZIP reader fetches a smaller entry together with its header, and streams a larger one. */
const PREFETCHED_ENTRY_BYTES = { min: 16 * 1024, max: 4 * 1024 * 1024 };

export async function openEpubArchive(file: RangeReader): Promise<EpubArchive> {
  const reader = createPrefetchingReader(file);
  const entries = await listZipEntries(reader);
  const findEntry = createEntryFinder(entries);

  function readBytes(entry: ZipEntry): ReturnType<EpubArchive['readEntry']> {
    const { offset, compressedSize } = entry;
    const shouldPrefetch =
      compressedSize >= PREFETCHED_ENTRY_BYTES.min && compressedSize <= PREFETCHED_ENTRY_BYTES.max;
    const releaseRange = shouldPrefetch
      ? reader.prefetchRange(offset, LOCAL_HEADER_BYTES + compressedSize)
      : undefined;
    return readZipEntry(entry)
      .catch(() => null)
      .finally(releaseRange);
  }

  // Each package file names the next one. Reading the usual ones at once saves round trips.
  const packageEntries = new Map(
    PACKAGE_ENTRY_PATTERNS.flatMap((pattern) =>
      entries.filter((entry) => pattern.test(entry.filename)),
    )
      .slice(0, MAX_PACKAGE_ENTRY_COUNT)
      .map((entry) => [entry, readBytes(entry)]),
  );
  return {
    getSize: (path) => findEntry(path)?.uncompressedSize ?? 0,
    async readEntry(path) {
      const entry = findEntry(path);
      return entry ? (packageEntries.get(entry) ?? readBytes(entry)) : null;
    },
  };
}

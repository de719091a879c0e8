import { listZipEntries, readZipEntry, type ZipEntry } from '../../archive/zip-reader';
import type { RangeReader } from '../../host/range-reader';
import { getPathKey } from './epub-paths';

export interface EpubArchive {
  getSize(path: string): number;
  /** Returns null for a missing or unreadable entry. */
  readEntry(path: string): Promise<Uint8Array<ArrayBuffer> | null>;
}

const PACKAGE_ENTRY_PATTERN =
  /(^META-INF\/(container|encryption)\.xml|\.opf|(^|\/)(nav|toc)\.(xhtml|ncx))$/;
const MAX_PREFETCH_COUNT = 6;

export async function openEpubArchive(file: RangeReader): Promise<EpubArchive> {
  const entries = await listZipEntries(file);
  const entriesByPath = new Map([
    ...entries.map((entry) => [getPathKey(entry.filename), entry] as const),
    ...entries.map((entry) => [entry.filename, entry] as const),
  ]);
  const findEntry = (path: string): ZipEntry | undefined =>
    entriesByPath.get(path) ?? entriesByPath.get(getPathKey(path));
  const readBytes = (entry: ZipEntry): ReturnType<EpubArchive['readEntry']> =>
    readZipEntry(entry).catch(() => null);
  // Each package file names the next one. Reading the usual ones at once saves round trips.
  const prefetchedEntries = new Map(
    entries
      .filter((entry) => PACKAGE_ENTRY_PATTERN.test(entry.filename))
      .slice(0, MAX_PREFETCH_COUNT)
      .map((entry) => [entry, readBytes(entry)]),
  );
  return {
    getSize: (path) => findEntry(path)?.uncompressedSize ?? 0,
    async readEntry(path) {
      const entry = findEntry(path);
      return entry ? (prefetchedEntries.get(entry) ?? readBytes(entry)) : null;
    },
  };
}

import { listZipEntries, readZipEntry, type ZipEntry } from '../../archive/zip-reader';
import type { RangeReader } from '../../host/range-reader';

export interface EpubArchive {
  getSize(path: string): number;
  /** Returns null for a missing or unreadable entry. */
  readEntry(path: string): Promise<Uint8Array<ArrayBuffer> | null>;
}

const PACKAGE_ENTRY_PATTERN =
  /(^META-INF\/(container|encryption)\.xml|\.opf|(^|\/)(nav|toc)\.(xhtml|ncx))$/;
const MAX_PREFETCH_COUNT = 6;

function decodePath(path: string): string {
  return path.replace(/(%[0-9a-f]{2})+/gi, (sequence) =>
    new TextDecoder().decode(
      Uint8Array.from(sequence.slice(1).split('%'), (hex) => parseInt(hex, 16)),
    ),
  );
}

/** Equates paths that differ in percent-encoding, Unicode form or letter case, as authoring tools do. */
export function getPathKey(path: string): string {
  return decodePath(path).normalize('NFC').toLowerCase();
}

export function isExternalUrl(reference: string): boolean {
  return /^\s*([a-z][a-z\d+.-]*:|\/\/)/i.test(reference);
}

/** Returns the archive path, and the fragment if any, of a reference in the entry at `basePath`. */
export function resolveReference(
  reference: string,
  basePath: string,
): { path: string; fragment: string } {
  const baseUrl = `archive://root/${basePath.split('/').map(encodeURIComponent).join('/')}`;
  const url = URL.canParse(reference, baseUrl)
    ? new URL(reference, baseUrl)
    : { pathname: '', hash: '' };
  return { path: decodePath(url.pathname.slice(1)), fragment: decodePath(url.hash.slice(1)) };
}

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

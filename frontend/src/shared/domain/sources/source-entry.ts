import type { EmbeddedFields } from '@endleaf/contracts/engine/embedded-fields';
import type { ItemFormat } from '@endleaf/contracts/item';

const FORMAT_PREFERENCE: readonly ItemFormat[] = ['epub', 'cbz', 'cbr', 'pdf', 'txt'];

/** One format of a publication. */
export interface SourceFile {
  url: string;
  fileName: string;
  /** Null for a format that the app cannot read. */
  format: ItemFormat | null;
  /** Such as `EPUB` or `MOBI`. Empty when unknown. */
  formatLabel: string;
  /** The server's name for the link. It tells two files of one format apart. */
  variantLabel?: string;
  sizeBytes: number | null;
  modifiedAt: number | null;
  originKey: string;
}

/** A row of a listing: a directory or feed when it has `directoryUrl`, otherwise a publication. */
export interface SourceEntry {
  id: string;
  title: string;
  directoryUrl?: string;
  /** Of a directory. */
  summary?: string;
  publicationCount?: number;
  /** Empty for a directory, and for a publication that can only be bought or borrowed. */
  files: SourceFile[];
  fields?: EmbeddedFields;
  tags?: string[];
  sidecarUrl?: string;
  coverUrl?: string;
  thumbnailUrl?: string;
}

export interface SourcePage {
  /** The URL that answered, after redirects. */
  url: string;
  entries: SourceEntry[];
  nextUrl?: string;
  /** Meaningful only to the client that returned it. */
  searchUrl?: string;
}

export function createDirectoryEntry(title: string, directoryUrl: string): SourceEntry {
  return { id: directoryUrl, title, directoryUrl, files: [] };
}

/** Returns the files that the app can read, the best format first. */
export function listSupportedFiles({ files }: SourceEntry): SourceFile[] {
  return FORMAT_PREFERENCE.flatMap((format) => files.filter((file) => file.format === format));
}

export function isDownloadable(entry: SourceEntry): boolean {
  return entry.directoryUrl !== undefined || entry.files.some(({ format }) => format !== null);
}

/** Pages overlap when a catalogue changes between two requests. */
export function mergePages(pages: readonly SourcePage[]): SourceEntry[] {
  const entries = pages.flatMap((page) => page.entries);
  return [...new Map(entries.map((entry) => [entry.id, entry])).values()];
}

/** Returns undefined at the end, and when the links form a cycle or the content repeats. */
export function getNextPageUrl(pages: readonly SourcePage[]): string | undefined {
  const lastPage = pages.at(-1);
  const hasSameContent = ({ entries }: SourcePage): boolean =>
    entries.length === lastPage?.entries.length &&
    entries.every(({ id }, index) => id === lastPage.entries[index]?.id);
  const isRepeating =
    pages.some(({ url }) => url === lastPage?.nextUrl) || pages.slice(0, -1).some(hasSameContent);
  return isRepeating ? undefined : lastPage?.nextUrl;
}

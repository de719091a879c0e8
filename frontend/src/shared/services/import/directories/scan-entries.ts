import { LIMITS } from '@endleaf/contracts/limits';
import { Semaphore } from 'async-mutex';
import type { DocumentEntry } from '../../../bridge/document-picker';
import type { NewImportJob } from '../../../database/repositories/import-job.repository';
import {
  findSidecars,
  isCalibreBookDirectory,
  isSystemName,
} from '../../../domain/import/directory-rules';
import { completeFileName, getFormatByFileName } from '../../../domain/import/file-format';
import type { ImportOrigin } from '../../../domain/import/import-job';
import type { DirectoryLister, OriginEntry } from '../origins/origin-provider';

const MAX_CONCURRENT_LISTING_COUNT = 4;

export interface ScannedFile {
  job: NewImportJob;
  /** Changes with the file's size or modification time. */
  signature: string;
}

export interface ScanOptions {
  originBase: Omit<ImportOrigin, 'uri'>;
  listDirectory: DirectoryLister;
  /** After an abort, no further directory is listed and the result is incomplete. */
  signal?: AbortSignal;
  onFilesFound?: (fileCount: number) => void;
}

interface Scan extends ScanOptions {
  semaphore: Semaphore;
  /** Shortcuts and feed links can form a cycle, or lead to one file by several paths. */
  visitedUris: Set<string>;
}

function getOrigin({ originBase }: ScanOptions, { uri }: Pick<DocumentEntry, 'uri'>): ImportOrigin {
  return { ...originBase, uri };
}

/** Returns whether this is the first visit. */
function markVisited({ visitedUris }: Scan, { uri }: DocumentEntry): boolean {
  const isFirstVisit = !visitedUris.has(uri);
  visitedUris.add(uri);
  return isFirstVisit;
}

function createScannedFile(
  scan: ScanOptions,
  entry: OriginEntry,
  fields: Partial<NewImportJob> = {},
): ScannedFile {
  return {
    job: {
      fileName: completeFileName(entry),
      sizeBytes: entry.sizeBytes,
      origin: getOrigin(scan, entry),
      ...fields,
      ...entry.jobFields,
    },
    signature: `${entry.sizeBytes}:${entry.modifiedAt}`,
  };
}

async function scanSubdirectory(
  scan: Scan,
  directory: DocumentEntry,
  parentNames: string[],
): Promise<ScannedFile[]> {
  if (parentNames.length > LIMITS.directoryDepth)
    return [createScannedFile(scan, directory, { error: 'directoryTooDeep' })];
  return scanDirectory(scan, directory, parentNames).catch(() => [
    createScannedFile(scan, directory, { error: 'directoryUnreadable' }),
  ]);
}

async function scanDirectory(
  scan: Scan,
  directory: DocumentEntry,
  parentNames: string[],
): Promise<ScannedFile[]> {
  if (!markVisited(scan, directory)) return [];
  const listing = await scan.semaphore.runExclusive(async () =>
    scan.signal?.aborted ? [] : scan.listDirectory(getOrigin(scan, directory), scan.signal),
  );
  const entries = listing
    .filter(({ name }) => !isSystemName(name))
    .sort((left, right) => (left.name < right.name ? -1 : 1));
  if (
    getFormatByFileName(directory.name) === 'epub' &&
    entries.some(({ name }) => name === 'META-INF')
  ) {
    return [createScannedFile(scan, directory, { error: 'unpackedBook' })];
  }

  const files = entries.filter(({ isDirectory }) => !isDirectory);
  const sidecars = findSidecars(files);
  const isCalibreBook = sidecars !== null && isCalibreBookDirectory(directory.name);
  const names = [...parentNames, directory.name];
  const fields: Partial<NewImportJob> = {
    // Calibre's author and title directories are neither series nor tags.
    directoryNames: isCalibreBook ? names.slice(0, Math.max(1, names.length - 2)) : names,
    sidecarOrigin: sidecars ? getOrigin(scan, sidecars.metadata) : undefined,
    coverOrigin: sidecars?.cover && getOrigin(scan, sidecars.cover),
  };
  const scannedFiles = files
    .filter((entry) => entry !== sidecars?.metadata && entry !== sidecars?.cover)
    .filter((entry) => markVisited(scan, entry))
    .map((entry) => createScannedFile(scan, entry, fields));
  scan.onFilesFound?.(scannedFiles.length);

  const subdirectories = entries.filter(
    ({ isDirectory, name }) => isDirectory && !(isCalibreBook && name === 'data'),
  );
  const descendants = await Promise.all(
    subdirectories.map((entry) => scanSubdirectory(scan, entry, names)),
  );
  return [scannedFiles, ...descendants].flat();
}

/**
 * Returns the job for a file, or the jobs for a directory tree. It rejects when `entry` itself
 * cannot be listed. A subdirectory that cannot be listed becomes one failed job.
 */
export async function scanEntry(entry: OriginEntry, options: ScanOptions): Promise<ScannedFile[]> {
  if (!entry.isDirectory) return [createScannedFile(options, entry)];
  return scanDirectory(
    { ...options, semaphore: new Semaphore(MAX_CONCURRENT_LISTING_COUNT), visitedUris: new Set() },
    entry,
    [],
  );
}

/** The names of the directories below the imported root. */
export function getDirectoryTags({ directoryNames = [] }: NewImportJob): string[] {
  return [...new Set(directoryNames.slice(1).map((name) => name.normalize().trim()))];
}

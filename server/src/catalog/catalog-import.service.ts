import { createReadStream } from 'node:fs';
import { opendir } from 'node:fs/promises';
import path from 'node:path';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import splitLines from 'split2';
import type { BlobStore } from '../storage/blob-store';
import type { CatalogRepository, CatalogRow } from '../storage/data-store';
import { getCoverStorageKey } from './catalog-entry';
import { parseDumpLine } from './open-library-dump';

const BATCH_ROW_COUNT = 2000;

/** `<cover id>.jpg`, optionally with Open Library's medium or large size suffix. */
const COVER_FILE_PATTERN = /^(\d+)(-[ML])?\.jpe?g$/i;

export interface DumpImportSummary {
  importedCount: number;
  skippedCount: number;
  malformedCount: number;
}

/** An error of any stage destroys the last one, and so rejects the iteration. */
export function readDumpLines(dumpPath: string): Readable {
  const lines = splitLines();
  const decoders = /\.gz$/i.test(dumpPath) ? [createGunzip()] : [];
  pipeline([createReadStream(dumpPath), ...decoders, lines], () => undefined);
  return lines;
}

/** Adds or replaces catalogue entries in constant memory. Dumps can be imported in any order. */
export async function importDumpLines(
  catalog: CatalogRepository,
  lines: AsyncIterable<string> | Iterable<string>,
): Promise<DumpImportSummary> {
  const summary = { importedCount: 0, skippedCount: 0, malformedCount: 0 };
  const batch = new Map<string, CatalogRow>();
  async function flushBatch(): Promise<void> {
    await catalog.saveEntries({ rows: [...batch.values()] });
    batch.clear();
  }

  for await (const line of lines) {
    if (line.trim() === '') continue;
    try {
      const row = parseDumpLine(line);
      if (row) batch.set(row.key, row);
      summary[row ? 'importedCount' : 'skippedCount'] += 1;
    } catch {
      summary.malformedCount += 1;
    }
    if (batch.size >= BATCH_ROW_COUNT) await flushBatch();
  }
  await flushBatch();
  return summary;
}

/** Copies the covers in `coverDirectory` and its subdirectories. Returns their count. */
export async function importCovers(blobStore: BlobStore, coverDirectory: string): Promise<number> {
  let coverCount = 0;
  for await (const entry of await opendir(coverDirectory)) {
    const entryPath = path.join(coverDirectory, entry.name);
    const coverId = COVER_FILE_PATTERN.exec(entry.name)?.[1];
    if (entry.isDirectory()) {
      coverCount += await importCovers(blobStore, entryPath);
    } else if (coverId !== undefined) {
      await blobStore.writeBlob({
        storageKey: getCoverStorageKey(Number(coverId)),
        content: readFileChunks(entryPath),
      });
      coverCount += 1;
    }
  }
  return coverCount;
}

/** Opens the file at the first read, when the consumer already handles errors. */
async function* readFileChunks(filePath: string): AsyncIterable<Uint8Array> {
  yield* createReadStream(filePath);
}

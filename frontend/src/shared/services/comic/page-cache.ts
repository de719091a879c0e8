import { EngineError } from '@endleaf/contracts/engine/engine-error';
import { Mutex } from 'async-mutex';
import type { FileStorage } from '../../bridge/file-storage';
import type { StoredFile } from '../../domain/storage-paths';
import { type ComicArchive, getPagePath } from './comic-archive';

/** Paging backwards through a sequential archive restarts it only once per this many pages. */
const SEQUENTIAL_BATCH_SIZE = 8;

export interface PageRequest {
  pageIndex: number;
  /** Among waiting requests, a higher priority is served first. */
  priority: number;
  /** Aborting skips a request that is still waiting. */
  signal: AbortSignal;
}

interface CacheEntry extends StoredFile {
  readerCount: number;
}

interface PageCacheOptions {
  archive: ComicArchive;
  fileStorage: FileStorage;
  directory: string;
  maxBytes: number;
}

/** Extracts pages on demand into a directory, and removes the least recently used over `maxBytes`. */
export class PageCache {
  private readonly options: PageCacheOptions;
  /** In order of use, oldest first. */
  private readonly entries = new Map<number, CacheEntry>();
  private readonly mutex = new Mutex();
  private readonly closeController = new AbortController();

  constructor(options: PageCacheOptions) {
    this.options = options;
  }

  /** Calls `readFile` with the extracted page, which is not evicted until that call settles. */
  async readPage<Result>(
    { pageIndex, priority, signal }: PageRequest,
    readFile: (file: StoredFile) => Promise<Result>,
  ): Promise<Result> {
    const entry = await this.mutex.runExclusive(() => {
      if (signal.aborted || this.closeController.signal.aborted) {
        throw new EngineError('cancelled', `Page request aborted: pageIndex=${pageIndex}`);
      }
      return this.acquireEntry(pageIndex);
    }, priority);
    try {
      return await readFile({ path: entry.path, sizeBytes: entry.sizeBytes });
    } finally {
      entry.readerCount -= 1;
    }
  }

  /** Resolves once no extraction is writing to the directory. */
  async close(): Promise<void> {
    this.closeController.abort();
    await this.mutex.waitForUnlock();
  }

  private async acquireEntry(pageIndex: number): Promise<CacheEntry> {
    // The system may purge the cache directory while the app is suspended.
    if (this.entries.has(pageIndex)) await this.registerPage(pageIndex);
    if (!this.entries.has(pageIndex)) await this.extractPage(pageIndex);
    const entry = this.entries.get(pageIndex);
    if (!entry) throw new Error(`Extraction wrote no file: pageIndex=${pageIndex}`);
    entry.readerCount += 1;
    await this.evictEntries();
    return entry;
  }

  private async extractPage(pageIndex: number): Promise<void> {
    const { archive, directory } = this.options;
    const firstIndex = Math.max(
      0,
      pageIndex + 1 - (archive.isSequential ? SEQUENTIAL_BATCH_SIZE : 1),
    );
    const pageIndices: number[] = [];
    for (let index = pageIndex; index >= firstIndex && !this.entries.has(index); index -= 1)
      pageIndices.unshift(index);
    await archive.extractPages({
      pageIndices,
      outputDirectory: directory,
      signal: this.closeController.signal,
    });
    for (const index of pageIndices) await this.registerPage(index);
  }

  /** Marks the page as the most recently used, or drops its entry if the file does not exist. */
  private async registerPage(pageIndex: number): Promise<void> {
    const path = getPagePath(this.options.directory, pageIndex);
    const sizeBytes = await this.options.fileStorage.getFileSize({ path });
    const entry = this.entries.get(pageIndex);
    this.entries.delete(pageIndex);
    if (sizeBytes !== null)
      this.entries.set(pageIndex, entry ?? { path, sizeBytes, readerCount: 0 });
  }

  private async evictEntries(): Promise<void> {
    let totalBytes = [...this.entries.values()].reduce((sum, entry) => sum + entry.sizeBytes, 0);
    for (const [pageIndex, { path, sizeBytes, readerCount }] of this.entries) {
      if (totalBytes <= this.options.maxBytes) return;
      if (readerCount > 0) continue;
      this.entries.delete(pageIndex);
      totalBytes -= sizeBytes;
      await this.options.fileStorage.removePath({ path });
    }
  }
}

import { EngineError } from '@endleaf/contracts/engine/engine-error';
import {
  getDocument,
  PasswordException,
  PasswordResponses,
  PDFDataRangeTransport,
  type PDFDocumentLoadingTask,
  type PDFDocumentProxy,
  type PDFPageProxy,
  PDFWorker,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { RangeReader } from '../host/range-reader';

/** pdf.js never releases the bytes that it has read, so the document is reloaded past this count. */
const MAX_RETAINED_BYTES = 48 * 1024 * 1024;
/** A parser's worker also accumulates caches and garbage, so it is replaced at these counts. */
const WORKER_REPLACEMENT_LIMITS = { pageCount: 100, byteCount: 32 * 1024 * 1024 };
/** Up to this size, one read of the whole file is faster than a round trip per range. */
const WHOLE_FILE_MAX_BYTES = 256 * 1024;
/** Opening reads a chunk around each page object. In a large file, no two of them share a chunk. */
const LARGE_FILE_BYTES = 32 * 1024 * 1024;
const LARGE_FILE_CHUNK_BYTES = 8 * 1024;
const CHUNK_BYTES = 64 * 1024;
const ALLOCATION_FAILURE_PATTERN = /allocation failed|out of memory|invalid typed array length/i;

type DocumentParameters = NonNullable<Parameters<typeof getDocument>[0]>;

export interface PdfSourceOptions {
  file: RangeReader;
  password: string | undefined;
  readBinaryAsset: (name: string) => Promise<Uint8Array>;
  /** The parameters that differ between a document and a worker. */
  environment?: DocumentParameters;
  /** Starts the parser's worker for one load. Without it, the parser runs on this thread. */
  createWorker?: () => Worker;
}

/** Serves pdf.js's character maps, fonts and image decoders from the app's bundle. */
export function createBinaryDataFactory(readAsset: PdfSourceOptions['readBinaryAsset']): object {
  return class {
    fetch({ kind, filename }: { kind: string; filename: string }): Promise<Uint8Array> {
      return readAsset(`pdf/${kind}/${filename}`);
    }
  };
}

function convertLoadError(error: unknown): EngineError {
  if (error instanceof EngineError) return error;
  if (error instanceof PasswordException) {
    const isIncorrect = error.code === PasswordResponses.INCORRECT_PASSWORD;
    return new EngineError(isIncorrect ? 'incorrectPassword' : 'passwordRequired', error.message);
  }
  // pdf.js allocates one buffer of the file's size.
  const code = ALLOCATION_FAILURE_PATTERN.test(String(error)) ? 'entryTooLarge' : 'corruptFile';
  return new EngineError(code, `PDF failed to load: cause=${String(error)}`);
}

/** Reads the header's and the trailer's chunk while the parser starts. The keys are their offsets. */
function prefetchEdgeChunks(
  file: RangeReader,
  chunkSize: number,
): Map<number, Promise<Uint8Array>> {
  const offsets = [0, Math.floor((file.sizeBytes - 1) / chunkSize) * chunkSize];
  const chunks = new Map(offsets.map((offset) => [offset, file.readBytes(offset, chunkSize)]));
  // A failed read is reported only if the parser requests its chunk.
  void Promise.allSettled(chunks.values());
  return chunks;
}

/** One pdf.js document. Once retired, it is destroyed when its last task ends. */
class DocumentLoad {
  isRetired = false;
  private isLoading = true;
  private loadingTask: PDFDocumentLoadingTask | undefined;
  private worker: Worker | undefined;
  readonly visitedPageIndexes = new Set<number>();
  readonly document: Promise<PDFDocumentProxy>;
  /** A range transport cannot report an error to pdf.js, so a failed read rejects the tasks. */
  private readonly taskRejecters = new Set<(error: unknown) => void>();
  private retainedByteCount = 0;
  private openingByteCount = 0;

  constructor(options: PdfSourceOptions) {
    this.document = this.loadDocument(options);
    this.document.catch(() => this.retire());
  }

  get needsReplacement(): boolean {
    const { pageCount, byteCount } = WORKER_REPLACEMENT_LIMITS;
    // Repairing a damaged file reads all of it, which is too slow to repeat.
    if (!this.worker || this.openingByteCount > byteCount) return false;
    return this.visitedPageIndexes.size > pageCount || this.retainedByteCount > byteCount;
  }

  async runTask<Result>(task: (document: PDFDocumentProxy) => Promise<Result>): Promise<Result> {
    const { promise, resolve, reject } = Promise.withResolvers<Result>();
    this.taskRejecters.add(reject);
    this.document.then(task).then(resolve, reject);
    try {
      return await promise;
    } finally {
      this.taskRejecters.delete(reject);
      if (this.isRetired || this.retainedByteCount > MAX_RETAINED_BYTES) this.retire();
    }
  }

  retire(): void {
    this.isRetired = true;
    if (this.taskRejecters.size > 0) return;
    // Destroying an unfinished load raises an unhandled rejection in pdf.js, so it is abandoned.
    if (this.isLoading) this.worker?.terminate();
    else void this.loadingTask?.destroy().finally(() => this.worker?.terminate());
    this.loadingTask = undefined;
  }

  private async loadDocument(options: PdfSourceOptions): Promise<PDFDocumentProxy> {
    const { file, password, readBinaryAsset, environment } = options;
    const verbosity = VerbosityLevel.ERRORS;
    const rangeChunkSize = file.sizeBytes > LARGE_FILE_BYTES ? LARGE_FILE_CHUNK_BYTES : CHUNK_BYTES;
    this.worker = options.createWorker?.();
    this.loadingTask = getDocument({
      worker: this.worker && PDFWorker.create({ port: this.worker, verbosity }),
      ...environment,
      ...(file.sizeBytes <= WHOLE_FILE_MAX_BYTES
        ? { data: await file.readBytes(0, file.sizeBytes) }
        : {
            range: this.createTransport(file, rangeChunkSize),
            disableAutoFetch: true,
            disableStream: true,
          }),
      rangeChunkSize,
      password,
      verbosity,
      BinaryDataFactory: createBinaryDataFactory(readBinaryAsset),
    });
    const document = await this.loadingTask.promise
      .catch((error: unknown) => {
        throw convertLoadError(error);
      })
      .finally(() => (this.isLoading = false));
    // A reload would read these bytes again, so they do not count.
    this.openingByteCount = this.retainedByteCount;
    this.retainedByteCount = 0;
    return document;
  }

  private createTransport(file: RangeReader, chunkSize: number): PDFDataRangeTransport {
    const edgeChunks = prefetchEdgeChunks(file, chunkSize);
    const transport = new PDFDataRangeTransport(file.sizeBytes, null);
    transport.requestDataRange = (begin, end) => {
      this.retainedByteCount += end - begin;
      const prefetchedChunk = end - begin <= chunkSize ? edgeChunks.get(begin) : undefined;
      edgeChunks.delete(begin);
      (prefetchedChunk ?? file.readBytes(begin, end - begin))
        .then((bytes) => transport.onDataRange(begin, bytes))
        .catch((error: unknown) => {
          this.taskRejecters.forEach((reject) => reject(error));
          this.retire();
        });
    };
    return transport;
  }
}

/** A PDF that is read in ranges, in memory that does not grow with the number of pages visited. */
export class PdfSource {
  private readonly options: PdfSourceOptions;
  private load: DocumentLoad | undefined;
  private isReplacing = false;

  constructor(options: PdfSourceOptions) {
    this.options = options;
  }

  /**
   * `document` is valid until `task` settles. Rejects with `passwordRequired`, `incorrectPassword`,
   * `entryTooLarge` or `corruptFile` when the file does not load.
   */
  readDocument<Result>(task: (document: PDFDocumentProxy) => Promise<Result>): Promise<Result> {
    if (!this.load || this.load.isRetired) this.load = new DocumentLoad(this.options);
    if (this.load.needsReplacement && !this.isReplacing) this.replaceLoad();
    return this.load.runTask(task);
  }

  readPage<Result>(
    pageIndex: number,
    task: (page: PDFPageProxy) => Result | Promise<Result>,
  ): Promise<Result> {
    this.load?.visitedPageIndexes.add(pageIndex);
    return this.readDocument(async (document) => task(await document.getPage(pageIndex + 1)));
  }

  /** Releases the document once its tasks end. A later read loads it again. */
  release(): void {
    this.load?.retire();
  }

  /** The current load keeps serving until its replacement is ready, and permanently if that fails. */
  private replaceLoad(): void {
    this.isReplacing = true;
    const replacement = new DocumentLoad(this.options);
    replacement.document.then(
      () => {
        this.release();
        this.load = replacement;
        this.isReplacing = false;
      },
      () => undefined,
    );
  }
}

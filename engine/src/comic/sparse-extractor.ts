import type { RarLayout } from '@endleaf/contracts/engine/comic-jobs';
import { EngineError } from '@endleaf/contracts/engine/engine-error';
import { LIMITS } from '@endleaf/contracts/limits';
import { Extractor, type SeekMethod, UnrarError } from 'node-unrar-js';
import { getUnrar } from 'node-unrar-js/esm/js/unrar.singleton';
import type { JobContext } from '../jobs/job.types';
import type { ByteRange } from './rar-blocks';

export interface UnrarModule {
  HEAPU8: Uint8Array;
  extractor: Extractor;
}

const ARCHIVE_DESCRIPTOR = 1;
const OUTPUT_DESCRIPTOR = 2;

/**
 * A signature and a minimal main block. The archive's own main block can point to a quick-open
 * record, which lies outside the loaded ranges.
 */
const ARCHIVE_PREFIXES = {
  4: {
    plain: 'Rar!\x1a\x07\x00\xcf\x90\x73\x00\x00\x0d\x00\x00\x00\x00\x00\x00\x00',
    solid: 'Rar!\x1a\x07\x00\x3b\xd0\x73\x08\x00\x0d\x00\x00\x00\x00\x00\x00\x00',
  },
  5: {
    plain: 'Rar!\x1a\x07\x01\x00\xc5\x1a\x33\x32\x03\x01\x00\x00',
    solid: 'Rar!\x1a\x07\x01\x00\xdc\xde\x5e\x35\x03\x01\x00\x04',
  },
};

let pendingModule: Promise<UnrarModule> | undefined;

export function loadUnrarModule(context: JobContext): Promise<UnrarModule> {
  pendingModule ??= context
    .readBinaryAsset('unrar.wasm')
    .then(({ buffer }) => getUnrar({ wasmBinary: buffer }) as Promise<UnrarModule>);
  return pendingModule;
}

/**
 * UnRAR reads synchronously, and the file is asynchronous. This extractor presents the blocks from
 * `startOffset` on as an archive of their own, and serves reads from ranges loaded in advance.
 */
export class SparseExtractor extends Extractor {
  protected override _filePath = 'archive.rar';
  private readonly module: UnrarModule;
  private readonly prefix: ByteRange;
  private ranges: ByteRange[] = [];
  private rangeIndex = 0;
  private offset: number;
  private outputChunks: Uint8Array<ArrayBuffer>[] = [];
  private outputLength = 0;

  constructor(module: UnrarModule, { version, isSolid }: RarLayout, startOffset: number) {
    super(module);
    const prefixText = ARCHIVE_PREFIXES[version][isSolid ? 'solid' : 'plain'];
    this.module = module;
    this.offset = startOffset - prefixText.length;
    this.prefix = {
      offset: this.offset,
      bytes: Uint8Array.from(prefixText, (character) => character.charCodeAt(0)),
    };
  }

  /** Runs UnRAR calls over `ranges`, which are in file order. Any other read meets the end of file. */
  runWithRanges<Result>(ranges: ByteRange[], action: () => Result): Result {
    // The module calls back into one extractor, and jobs interleave between steps.
    this.module.extractor = this;
    this.ranges = [this.prefix, ...ranges];
    this.outputChunks = [];
    this.outputLength = 0;
    try {
      return action();
    } catch (error) {
      if (!(error instanceof UnrarError)) throw error;
      throw new EngineError(
        error.reason.endsWith('_PASSWORD') ? 'encryptedArchive' : 'corruptFile',
        `UnRAR failed: reason=${error.reason}, offset=${this.offset}`,
      );
    } finally {
      this.ranges = [];
    }
  }

  takeOutput(): Blob {
    return new Blob(this.outputChunks.splice(0));
  }

  protected override open(): number {
    return ARCHIVE_DESCRIPTOR;
  }

  protected override create(): number {
    return OUTPUT_DESCRIPTOR;
  }

  protected override closeFile(): void {
    // Neither descriptor holds a resource.
  }

  protected override read(_descriptor: number, address: number, length: number): number {
    const range = this.findCurrentRange();
    if (!range) return 0;
    const start = this.offset - range.offset;
    const bytes = range.bytes.subarray(start, start + length);
    this.module.HEAPU8.set(bytes, address);
    this.offset += bytes.length;
    return bytes.length;
  }

  protected override write(_descriptor: number, address: number, length: number): boolean {
    this.outputChunks.push(this.module.HEAPU8.slice(address, address + length));
    this.outputLength += length;
    return this.outputLength <= LIMITS.archiveEntryBytes;
  }

  protected override tell(descriptor: number): number {
    return descriptor === OUTPUT_DESCRIPTOR ? this.outputLength : this.offset - this.prefix.offset;
  }

  protected override seek(descriptor: number, distance: number, method: SeekMethod): boolean {
    if (descriptor === OUTPUT_DESCRIPTOR) return true;
    const lastRange = this.ranges.at(-1) ?? this.prefix;
    const origins = {
      SET: this.prefix.offset,
      CUR: this.offset,
      END: lastRange.offset + lastRange.bytes.length,
    };
    this.offset = origins[method] + distance;
    return true;
  }

  /** Reads are nearly always sequential, so the search resumes at the previous range. */
  private findCurrentRange(): ByteRange | undefined {
    if ((this.ranges[this.rangeIndex]?.offset ?? Infinity) > this.offset) this.rangeIndex = 0;
    let range = this.ranges[this.rangeIndex];
    while (range && range.offset + range.bytes.length <= this.offset)
      range = this.ranges[++this.rangeIndex];
    return range && range.offset <= this.offset ? range : undefined;
  }
}

import { EngineError } from '@endleaf/contracts/engine/engine-error';
import { clampValue } from '@endleaf/contracts/geometry';
import { LIMITS } from '@endleaf/contracts/limits';
import {
  configure,
  ERR_EOCDR_NOT_FOUND,
  type FileEntry,
  Reader,
  Uint8ArrayWriter,
  ZipReader,
} from '@zip.js/zip.js/lib/zip-core-custom.js';
import type { RangeReader } from '../host/range-reader';

/** zip.js reads an entry's header and data separately. Reading ahead saves a round trip. */
const READ_AHEAD_BYTES = 16 * 1024;
/** Bounds the search for the central directory, which would read the whole of a truncated file. */
const MAX_APPENDED_BYTES = 64 * 1024;
/** `DecompressionStream` does not support this compression method. */
const DEFLATE64_METHOD = 9;

configure({ useWebWorkers: false, chunkSize: 1024 * 1024 });

export type ZipEntry = FileEntry;

class BufferedRangeReader extends Reader<RangeReader> {
  private readonly file: RangeReader;
  private buffer = { offset: 0, bytes: new Uint8Array(0) };

  constructor(file: RangeReader) {
    super(file);
    this.file = file;
    this.size = file.sizeBytes;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    let { buffer } = this;
    const end = Math.min(offset + length, this.size);
    if (offset < buffer.offset || end > buffer.offset + buffer.bytes.length) {
      // Near the end of the file, the buffer extends backwards over the central directory.
      const start = clampValue(offset, 0, this.size - READ_AHEAD_BYTES);
      buffer = {
        offset: start,
        bytes: await this.file.readBytes(start, Math.max(end - start, READ_AHEAD_BYTES)),
      };
      this.buffer = buffer;
    }
    return buffer.bytes.slice(offset - buffer.offset, end - buffer.offset);
  }
}

/** Rejects with `truncatedFile`, `corruptFile` or `tooManyEntries`. */
export async function readZipDirectory(
  file: RangeReader,
): Promise<{ entries: ZipEntry[]; comment: Uint8Array }> {
  // Repacking tools leave local headers that differ from the central directory. The engine never
  // uses an entry name as a path, so an absolute name is harmless.
  const zipReader = new ZipReader(new BufferedRangeReader(file), {
    strictness: 'tolerant',
    maxAppendedDataSize: MAX_APPENDED_BYTES,
    filenameValidation: 'tolerant',
  });
  const entries: ZipEntry[] = [];
  let entryCount = 0;
  try {
    for await (const entry of zipReader.getEntriesGenerator()) {
      if (++entryCount > LIMITS.archiveEntryCount) break;
      if (!entry.directory) entries.push(entry);
    }
  } catch (error) {
    const isTruncated = error instanceof Error && error.message === ERR_EOCDR_NOT_FOUND;
    throw new EngineError(
      isTruncated ? 'truncatedFile' : 'corruptFile',
      `Invalid ZIP central directory: ${String(error)}`,
    );
  }
  if (entryCount > LIMITS.archiveEntryCount) {
    throw new EngineError(
      'tooManyEntries',
      `ZIP entry count exceeds limit=${LIMITS.archiveEntryCount}`,
    );
  }
  return { entries, comment: zipReader.comment };
}

export async function listZipEntries(file: RangeReader): Promise<ZipEntry[]> {
  return (await readZipDirectory(file)).entries;
}

/** Rejects with `encryptedArchive`, `entryTooLarge` or `corruptFile`. */
export async function readZipEntry(entry: ZipEntry): Promise<Uint8Array<ArrayBuffer>> {
  if (entry.encrypted)
    throw new EngineError('encryptedArchive', `ZIP entry is encrypted: offset=${entry.offset}`);
  if (entry.uncompressedSize > LIMITS.archiveEntryBytes) {
    throw new EngineError(
      'entryTooLarge',
      `ZIP entry too large: sizeBytes=${entry.uncompressedSize}, limit=${LIMITS.archiveEntryBytes}`,
    );
  }
  try {
    // The codec's tables take milliseconds to build.
    if (entry.compressionMethod === DEFLATE64_METHOD) await import('./register-deflate64');
    return await entry.getData(new Uint8ArrayWriter());
  } catch (error) {
    throw new EngineError(
      'corruptFile',
      `Invalid ZIP entry: offset=${entry.offset}, cause=${String(error)}`,
    );
  }
}

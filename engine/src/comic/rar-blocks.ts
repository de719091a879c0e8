// Block framing of RAR 1.5-4 and RAR 5: https://www.rarlab.com/technote.htm
import type { RarLayout } from '@endleaf/contracts/engine/comic-jobs';
import { EngineError } from '@endleaf/contracts/engine/engine-error';
import { LIMITS } from '@endleaf/contracts/limits';
import type { RangeReader } from '../host/range-reader';

const FIRST_READ_BYTES = 16 * 1024;
const HEADER_READ_BYTES = 1024;
/** Covers the fixed fields of any block header. */
const FRAMING_BYTES = 48;
const MAX_COMMENT_BYTES = 256 * 1024;
const MAX_HEADER_BYTES = 2 * 1024 * 1024;
const MIN_HEADER_BYTES = 7;

export interface ByteRange {
  offset: number;
  bytes: Uint8Array;
}

type BlockType = 'main' | 'file' | 'service' | 'encryption' | 'end';

interface BlockFraming {
  type: BlockType | undefined;
  headerLength: number;
  dataLength: number;
  /** Meaningful for the main block only. */
  isSolid: boolean;
}

const RAR4_BLOCK_TYPES: Record<number, BlockType> = {
  0x73: 'main',
  0x74: 'file',
  0x7a: 'service',
  0x7b: 'end',
};
const RAR5_BLOCK_TYPES: Record<number, BlockType> = {
  1: 'main',
  2: 'file',
  3: 'service',
  4: 'encryption',
  5: 'end',
};
const RAR4_FLAGS = { solid: 0x8, encryptedHeaders: 0x80, hasData: 0x8000 };
const RAR5_FLAGS = { hasExtraArea: 0x1, hasData: 0x2, solid: 0x4 };

function parseRar4Framing(view: DataView): BlockFraming {
  const type = RAR4_BLOCK_TYPES[view.getUint8(2)];
  const flags = view.getUint16(3, true);
  const hasData = type === 'file' || type === 'service' || (flags & RAR4_FLAGS.hasData) !== 0;
  return {
    type: type === 'main' && flags & RAR4_FLAGS.encryptedHeaders ? 'encryption' : type,
    headerLength: view.getUint16(5, true),
    dataLength: hasData ? view.getUint32(7, true) : 0,
    isSolid: (flags & RAR4_FLAGS.solid) !== 0,
  };
}

function parseRar5Framing(view: DataView): BlockFraming {
  let position = 4;
  function readVariableInteger(): number {
    let value = 0;
    for (let weight = 1; position < view.byteLength; weight *= 0x80) {
      const byte = view.getUint8(position++);
      value += (byte & 0x7f) * weight;
      if (byte < 0x80) break;
    }
    return value;
  }
  const headerLength = readVariableInteger() + position;
  const type = RAR5_BLOCK_TYPES[readVariableInteger()];
  const flags = readVariableInteger();
  if (flags & RAR5_FLAGS.hasExtraArea) readVariableInteger();
  const dataLength = flags & RAR5_FLAGS.hasData ? readVariableInteger() : 0;
  return {
    type,
    headerLength,
    dataLength,
    isSolid: (readVariableInteger() & RAR5_FLAGS.solid) !== 0,
  };
}

function assertWithinFile(file: RangeReader, endOffset: number): void {
  if (endOffset <= file.sizeBytes) return;
  throw new EngineError(
    'truncatedFile',
    `RAR block ends past the file: endOffset=${endOffset}, sizeBytes=${file.sizeBytes}`,
  );
}

/** Walks the chain of blocks. Returns the entries' offsets, and the bytes that list them. */
export async function scanRarBlocks(
  file: RangeReader,
): Promise<{ layout: RarLayout; headers: ByteRange[] }> {
  let buffer: ByteRange = { offset: 0, bytes: await file.readBytes(0, FIRST_READ_BYTES) };
  async function readForward(offset: number, length: number): Promise<Uint8Array> {
    if (Math.min(offset + length, file.sizeBytes) > buffer.offset + buffer.bytes.length) {
      buffer = { offset, bytes: await file.readBytes(offset, Math.max(length, HEADER_READ_BYTES)) };
    }
    return buffer.bytes.slice(offset - buffer.offset, offset - buffer.offset + length);
  }

  const layout: RarLayout = { version: buffer.bytes[6] === 1 ? 5 : 4, isSolid: false, spans: [] };
  const parseFraming = layout.version === 5 ? parseRar5Framing : parseRar4Framing;
  const headers: ByteRange[] = [];
  for (let offset = layout.version === 5 ? 8 : 7; offset < file.sizeBytes;) {
    assertWithinFile(file, offset + MIN_HEADER_BYTES);
    const framingBytes = new Uint8Array(FRAMING_BYTES);
    framingBytes.set(await readForward(offset, FRAMING_BYTES));
    const { type, headerLength, dataLength, isSolid } = parseFraming(
      new DataView(framingBytes.buffer),
    );
    if (type === 'end') break;
    if (type === 'encryption')
      throw new EngineError('encryptedArchive', `RAR headers are encrypted: offset=${offset}`);
    if (headerLength < MIN_HEADER_BYTES || headerLength > MAX_HEADER_BYTES) {
      throw new EngineError(
        'corruptFile',
        `Invalid RAR block: offset=${offset}, headerLength=${headerLength}`,
      );
    }
    const endOffset = offset + headerLength + dataLength;
    assertWithinFile(file, endOffset);
    if (type === 'main') {
      layout.isSolid = isSolid;
    } else {
      const isComment =
        type === 'service' && layout.spans.length === 0 && dataLength <= MAX_COMMENT_BYTES;
      headers.push({
        offset,
        bytes: await readForward(offset, headerLength + (isComment ? dataLength : 0)),
      });
    }
    if (type === 'file') layout.spans.push([offset, offset + headerLength, endOffset]);
    // An entry has at most a few service blocks, such as an access control list.
    if (Math.max(layout.spans.length, headers.length / 4) > LIMITS.archiveEntryCount) {
      throw new EngineError(
        'tooManyEntries',
        `RAR entry count exceeds limit=${LIMITS.archiveEntryCount}`,
      );
    }
    offset = endOffset;
  }
  return { layout, headers };
}

import type { FileFacts } from '@endleaf/contracts/engine/analysis-jobs';
import { EngineError } from '@endleaf/contracts/engine/engine-error';
import { detect } from 'chardet';
import type { RangeReader } from '../host/range-reader';

const BLOCK_BYTES = 64 * 1024;
const SCAN_BYTES = 16 * BLOCK_BYTES;
const FIRST_LINE_COUNT = 100;
const MAX_LINE_LENGTH = 500;

function isNonAscii(byte: number): boolean {
  return byte >= 0x80;
}

/** chardet is too slow for a whole file, and an all-ASCII sample says nothing about the rest. */
async function findNonAsciiBlock(file: RangeReader): Promise<Uint8Array | undefined> {
  for (let offset = BLOCK_BYTES; offset < file.sizeBytes; offset += SCAN_BYTES) {
    const bytes = await file.readBytes(offset, SCAN_BYTES);
    const index = bytes.findIndex(isNonAscii);
    const start = index - (index % BLOCK_BYTES);
    if (index >= 0) return bytes.subarray(start, start + BLOCK_BYTES);
  }
  return undefined;
}

function createDecoder(encoding: string | null): TextDecoder {
  try {
    return new TextDecoder(String(encoding));
  } catch {
    throw new EngineError('notText', `Unsupported text encoding: encoding=${encoding}`);
  }
}

export async function analyzeText(file: RangeReader): Promise<FileFacts> {
  const firstBlock = await file.readBytes(0, BLOCK_BYTES);
  const sample = firstBlock.some(isNonAscii)
    ? firstBlock
    : ((await findNonAsciiBlock(file)) ?? firstBlock);
  const decoder = createDecoder(detect(sample));
  const text = decoder.decode(firstBlock, { stream: true });
  // Some programs pad a text file with NUL characters, but only binary data has them throughout.
  if (text.split(/\0+/).length > 2 + text.length / 1000) {
    throw new EngineError('notText', `Text contains NUL characters: encoding=${decoder.encoding}`);
  }
  const lines = text.split(/\r\n?|\n/, FIRST_LINE_COUNT).map((line, index) => ({
    text: line.slice(0, MAX_LINE_LENGTH).trim(),
    fontSize: 12,
    top: index / FIRST_LINE_COUNT,
  }));
  return {
    contentInfo: { parser: 'txt', pageCount: null, encoding: decoder.encoding },
    embedded: {},
    firstPages: [lines],
    coverBase64: null,
  };
}

import { crc32 } from 'node:zlib';
import { type ComicOptions, listComicEntries } from './build-cbz';

const RAR5_SIGNATURE = Buffer.from('Rar!\x1a\x07\x01\x00', 'latin1');
const BLOCK_TYPES = { main: 1, file: 2, end: 5 };
const HAS_DATA_FLAG = 0x2;
const HAS_CHECKSUM_FLAG = 0x4;
const UNIX_FILE_MODE = 0o100644;
const STORED_METHOD = 0;
const UNIX_HOST = 1;

function encodeVariableIntegers(...values: number[]): Buffer {
  const encodeValue = (value: number): number[] =>
    value < 0x80 ? [value] : [(value % 0x80) | 0x80, ...encodeValue(Math.floor(value / 0x80))];
  return Buffer.from(values.flatMap(encodeValue));
}

function encodeChecksum(bytes: Uint8Array): Buffer {
  const checksum = Buffer.alloc(4);
  checksum.writeUInt32LE(crc32(bytes));
  return checksum;
}

function encodeBlockHeader(...fields: Buffer[]): Buffer {
  const body = Buffer.concat(fields);
  const header = Buffer.concat([encodeVariableIntegers(body.length), body]);
  return Buffer.concat([encodeChecksum(header), header]);
}

/** Builds an uncompressed, non-solid RAR 5 archive. */
export function buildCbr(options: ComicOptions): Uint8Array {
  return Buffer.concat([
    RAR5_SIGNATURE,
    encodeBlockHeader(encodeVariableIntegers(BLOCK_TYPES.main, 0, 0)),
    ...Object.entries(listComicEntries(options)).flatMap(([name, bytes]) => [
      encodeBlockHeader(
        encodeVariableIntegers(BLOCK_TYPES.file, HAS_DATA_FLAG, bytes.length),
        encodeVariableIntegers(HAS_CHECKSUM_FLAG, bytes.length, UNIX_FILE_MODE),
        encodeChecksum(bytes),
        encodeVariableIntegers(STORED_METHOD, UNIX_HOST, Buffer.byteLength(name)),
        Buffer.from(name),
      ),
      bytes,
    ]),
    encodeBlockHeader(encodeVariableIntegers(BLOCK_TYPES.end, 0, 0)),
  ]);
}

import type { EngineFile, HostResources } from '@endleaf/contracts/engine/rpc';
import { decodeBase64 } from './base64';

const MAX_MESSAGE_BYTES = 1024 * 1024;

/** Random access to a file that stays on the app's side of the channel. */
export interface RangeReader extends EngineFile {
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
}

export function createRangeReader(
  resources: Pick<HostResources, 'readRange'>,
  file: EngineFile,
): RangeReader {
  async function readChunk(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>> {
    return decodeBase64(await resources.readRange({ handle: file.handle, offset, length }));
  }

  return {
    ...file,
    async readBytes(offset, requestedLength) {
      const length = Math.min(requestedLength, file.sizeBytes - offset);
      if (length <= 0) return new Uint8Array(0);
      if (length <= MAX_MESSAGE_BYTES) return readChunk(offset, length);
      const bytes = new Uint8Array(length);
      for (let start = 0; start < length; start += MAX_MESSAGE_BYTES) {
        bytes.set(
          await readChunk(offset + start, Math.min(MAX_MESSAGE_BYTES, length - start)),
          start,
        );
      }
      return bytes;
    },
  };
}

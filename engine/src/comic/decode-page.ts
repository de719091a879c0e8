import { EngineError } from '@endleaf/contracts/engine/engine-error';

export function decodeImage(bytes: Uint8Array<ArrayBuffer>): Promise<ImageBitmap> {
  return createImageBitmap(new Blob([bytes])).catch(() => {
    throw new EngineError('undecodableImage', `Invalid image: sizeBytes=${bytes.length}`);
  });
}

import { EngineError } from '@endleaf/contracts/engine/engine-error';
import type { Size } from '@endleaf/contracts/geometry';
import { LIMITS } from '@endleaf/contracts/limits';
import { imageSize } from 'image-size';

/** Reads only the header. Throws `undecodableImage`. */
export function readImageDimensions(bytes: Uint8Array): Size {
  try {
    return imageSize(bytes);
  } catch (error) {
    throw new EngineError('undecodableImage', `Invalid image header: ${String(error)}`);
  }
}

/** Rejects with `imageTooLarge` before any pixel is allocated, or with `undecodableImage`. */
export async function decodeImage(bytes: Uint8Array<ArrayBuffer>): Promise<ImageBitmap> {
  const { width, height } = readImageDimensions(bytes);
  if (width * height > LIMITS.imagePixelCount) {
    throw new EngineError(
      'imageTooLarge',
      `Image too large: width=${width}, height=${height}, limit=${LIMITS.imagePixelCount}`,
    );
  }
  try {
    return await createImageBitmap(new Blob([bytes]));
  } catch (error) {
    throw new EngineError('undecodableImage', `Image decoding failed: ${String(error)}`);
  }
}

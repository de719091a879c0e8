import { encodeBase64 } from '../host/base64';
import { decodeImage } from './decode-image';

export const COVER_MAX_WIDTH = 400;
export const COVER_MAX_HEIGHT = 600;
const COVER_JPEG_QUALITY = 0.8;

/** Scales an image down to the cover size and returns it as a base64 JPEG on a white background. */
export async function encodeCoverThumbnail(image: ImageBitmap | OffscreenCanvas): Promise<string> {
  // A vertical strip keeps only its top, so that the cover is not a narrow line.
  const sourceHeight = Math.min(image.height, image.width * 2);
  const scale = Math.min(1, COVER_MAX_WIDTH / image.width, COVER_MAX_HEIGHT / sourceHeight);
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(sourceHeight * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error(`2D context unavailable: width=${width}, height=${height}`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  // Bilinear filtering is twice as fast as mipmaps, and does not alias down to half size.
  context.imageSmoothingQuality = scale < 0.5 ? 'medium' : 'low';
  context.drawImage(image, 0, 0, image.width, sourceHeight, 0, 0, width, height);
  return encodeBase64(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: COVER_JPEG_QUALITY }),
  );
}

/** Decodes an image file and returns its cover thumbnail. Rejects as `decodeImage` does. */
export async function createCoverThumbnail(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const image = await decodeImage(bytes);
  return encodeCoverThumbnail(image).finally(() => image.close());
}

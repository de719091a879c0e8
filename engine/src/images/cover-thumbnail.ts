import { encodeBase64 } from '../host/base64';
import { decodeImage } from './decode-image';

export const COVER_MAX_WIDTH = 400;
export const COVER_MAX_HEIGHT = 600;
const COVER_JPEG_QUALITY = 0.8;

/** In Chromium, the first drawing on each new 2D canvas can block a worker on the main thread. */
let sharedCanvas: OffscreenCanvas | undefined;

/** Captures the top left `width` by `height` pixels synchronously, so `source` can be reused at once. */
async function encodeCanvasRegion(
  source: OffscreenCanvas,
  width: number,
  height: number,
): Promise<Blob> {
  const region = await createImageBitmap(source, 0, 0, width, height);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('bitmaprenderer');
  if (!context) throw new Error(`Bitmap context unavailable: width=${width}, height=${height}`);
  context.transferFromImageBitmap(region);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: COVER_JPEG_QUALITY });
}

/** Fills the upper and lower half of the cover with the colour of the image's nearer left corner. */
function drawLetterbox(
  context: OffscreenCanvasRenderingContext2D,
  image: ImageBitmap | OffscreenCanvas,
): void {
  const halfHeight = COVER_MAX_HEIGHT / 2;
  context.imageSmoothingEnabled = false;
  // A page can cover the outermost pixels only partly.
  context.drawImage(image, 1, 1, 1, 1, 0, 0, COVER_MAX_WIDTH, halfHeight);
  context.drawImage(image, 1, image.height - 2, 1, 1, 0, halfHeight, COVER_MAX_WIDTH, halfHeight);
}

/**
 * Scales an image down to the cover size and returns it as a base64 JPEG on a white background.
 * With `isLetterboxed`, a wide image is padded to the full height, so that no list crops its sides.
 */
export async function encodeCoverThumbnail(
  image: ImageBitmap | OffscreenCanvas,
  { isLetterboxed = false } = {},
): Promise<string> {
  // A vertical strip keeps only its top, so that the cover is not a narrow line.
  const sourceHeight = Math.min(image.height, image.width * 2);
  const scale = Math.min(1, COVER_MAX_WIDTH / image.width, COVER_MAX_HEIGHT / sourceHeight);
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(sourceHeight * scale));
  sharedCanvas ??= new OffscreenCanvas(COVER_MAX_WIDTH, COVER_MAX_HEIGHT);
  const context = sharedCanvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error(`2D context unavailable: width=${width}, height=${height}`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, COVER_MAX_WIDTH, COVER_MAX_HEIGHT);
  const outputHeight = isLetterboxed ? COVER_MAX_HEIGHT : height;
  const top = Math.floor((outputHeight - height) / 2);
  if (outputHeight > height) drawLetterbox(context, image);
  // Bilinear filtering is twice as fast as mipmaps, and does not alias down to half size.
  context.imageSmoothingQuality = scale < 0.5 ? 'medium' : 'low';
  context.drawImage(image, 0, 0, image.width, sourceHeight, 0, top, width, height);
  return encodeBase64(await encodeCanvasRegion(sharedCanvas, width, outputHeight));
}

/** Decodes an image file and returns its cover thumbnail. Rejects as `decodeImage` does. */
export async function createCoverThumbnail(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const image = await decodeImage(bytes);
  return encodeCoverThumbnail(image).finally(() => image.close());
}

import type { TileRect } from '@endleaf/contracts/engine/comic-jobs';
import { decodeImage } from './decode-page';
import type { JobContext } from '../jobs/job.types';

const TILE_JPEG_QUALITY = 0.92;
/** Adjacent tiles share these rows, so that no seam shows at a fractional scale. */
const TILE_OVERLAP_PIXELS = 8;

/**
 * Cuts an image into full-width JPEG tiles that fit a texture of `maxDimension` pixels. A wider
 * image is scaled down first: no phone screen shows that much detail.
 */
export async function tilePageImage(
  { maxDimension }: { maxDimension: number },
  context: JobContext,
): Promise<{ width: number; height: number; tiles: TileRect[] }> {
  const image = await decodeImage(await context.file.readBytes(0, context.file.sizeBytes));
  try {
    const scale = Math.min(1, maxDimension / image.width);
    const width = Math.round(image.width * scale);
    const height = Math.max(1, Math.round(image.height * scale));
    const stride = height <= maxDimension ? height : maxDimension / 2;
    const tiles: TileRect[] = [];
    for (let y = 0; y < height; y += stride) {
      const tile = { x: 0, y, width, height: Math.min(stride + TILE_OVERLAP_PIXELS, height - y) };
      const canvas = new OffscreenCanvas(tile.width, tile.height);
      const canvasContext = canvas.getContext('2d', { willReadFrequently: true });
      if (!canvasContext) throw new Error(`2D context unavailable: width=${width}`);
      canvasContext.fillStyle = 'white';
      canvasContext.fillRect(0, 0, tile.width, tile.height);
      canvasContext.imageSmoothingQuality = 'medium';
      canvasContext.drawImage(image, 0, -y, width, height);
      await context.emitOutput(
        tiles.length,
        await canvas.convertToBlob({ type: 'image/jpeg', quality: TILE_JPEG_QUALITY }),
      );
      tiles.push(tile);
    }
    return { width, height, tiles };
  } finally {
    image.close();
  }
}

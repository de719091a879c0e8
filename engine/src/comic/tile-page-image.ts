import type { TileRows } from '@endleaf/contracts/engine/comic-jobs';
import { decodeImage } from '../images/decode-image';
import { createWhiteCanvasContext } from '../images/white-canvas';
import type { JobContext } from '../jobs/job.types';

const TILE_JPEG_QUALITY = 0.92;
/** Adjacent tiles share these rows, so that no seam shows at a fractional scale. */
const TILE_OVERLAP_PIXELS = 8;

/**
 * Cuts an image into full-width JPEG tiles that fit a texture of `maxDimension` pixels. Only a strip
 * needs several. Any other page is on screen whole, so it is scaled down to one tile to save memory.
 */
export async function tilePageImage(
  { maxDimension }: { maxDimension: number },
  context: JobContext,
): Promise<{ width: number; height: number; tiles: TileRows[] }> {
  const image = await decodeImage(await context.file.readBytes(0, context.file.sizeBytes));
  try {
    const isStrip = image.height > image.width * 2;
    const scale = Math.min(1, maxDimension / Math.max(image.width, isStrip ? 0 : image.height));
    const width = Math.round(image.width * scale);
    const height = Math.max(1, Math.round(image.height * scale));
    const stride = height <= maxDimension ? height : maxDimension / 2;
    const tiles: TileRows[] = [];
    for (let y = 0; y < height; y += stride) {
      const tile = { y, height: Math.min(stride + TILE_OVERLAP_PIXELS, height - y) };
      const canvasContext = createWhiteCanvasContext({ width, height: tile.height });
      canvasContext.drawImage(image, 0, -y, width, height);
      await context.emitOutput(
        tiles.length,
        await canvasContext.canvas.convertToBlob({
          type: 'image/jpeg',
          quality: TILE_JPEG_QUALITY,
        }),
      );
      tiles.push(tile);
    }
    return { width, height, tiles };
  } finally {
    image.close();
  }
}

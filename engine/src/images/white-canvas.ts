import type { Size } from '@endleaf/contracts/geometry';

/** Returns the context of a new canvas on which transparent pixels appear white. */
export function createWhiteCanvasContext({
  width,
  height,
}: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`2D context unavailable: width=${width}, height=${height}`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'medium';
  return context;
}

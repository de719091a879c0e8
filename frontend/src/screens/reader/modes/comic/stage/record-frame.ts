import type { Rect, Size } from '@endleaf/contracts/geometry';
import {
  ClipOp,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkPaint,
  type SkPicture,
} from '@shopify/react-native-skia';
import { intersectsViewport, projectRect } from './camera';
import { getCamera, type Stage, type StageTile } from './stage';

const DIMMING_OPACITY = 0.82;
/** Drawing an off-screen tile here uploads its texture before a swipe needs it. */
const PRELOAD_RECT: Rect = { x: 0, y: 0, width: 1, height: 1 };
const PRELOAD_OPACITY = 1 / 255;

function drawTile(canvas: SkCanvas, paint: SkPaint, { image, rect }: StageTile): void {
  'worklet';
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  // Without mipmaps, halftone dots turn into moiré when a page is scaled down.
  canvas.drawImageRectOptions(image, source, rect, FilterMode.Linear, MipmapMode.Linear, paint);
}

function drawTiles(canvas: SkCanvas, paint: SkPaint, tiles: StageTile[], viewport: Size): void {
  'worklet';
  const visibleTiles = tiles.filter(({ rect }) => intersectsViewport(rect, viewport));
  // Line art with a transparent background needs white behind it.
  paint.setColor(Skia.Color('white'));
  for (const { rect } of visibleTiles) canvas.drawRect(rect, paint);
  for (const tile of visibleTiles) drawTile(canvas, paint, tile);
  paint.setAlphaf(PRELOAD_OPACITY);
  for (const tile of tiles) {
    if (!visibleTiles.includes(tile))
      drawTile(canvas, paint, { image: tile.image, rect: PRELOAD_RECT });
  }
}

/**
 * Records what the camera sees. Rectangles are projected here, in double precision: Skia's 32-bit
 * matrices would jitter far into a long comic.
 */
export function recordFrame(stage: Stage | null): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  const rules = stage && stage.rules.get();
  if (stage && rules) {
    const camera = getCamera(stage);
    const paint = Skia.Paint();
    // Anti-aliased edges would show a seam between adjacent pages.
    paint.setAntiAlias(false);
    const tiles = stage.tiles
      .get()
      .map(({ image, rect }) => ({ image, rect: projectRect(rect, camera) }));
    drawTiles(canvas, paint, tiles, rules.limits.viewport);
    if (stage.dimming.get() > 0) {
      const [x = 0, y = 0, width = 0, height = 0] = stage.focusArea.get();
      canvas.clipRect(projectRect({ x, y, width, height }, camera), ClipOp.Difference, false);
      paint.setColor(Skia.Color('black'));
      paint.setAlphaf(stage.dimming.get() * DIMMING_OPACITY);
      canvas.drawPaint(paint);
    }
    paint.dispose();
  }
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

import { getPixelIndex } from './axis';
import { getAcross, type Line } from './line';
import { getBrightness, type PageImage } from './page-image';
import type { Chord } from './region';

const MAX_STROKE_BRIGHTNESS = 130;
const SOLID_INK_BRIGHTNESS = 70;
const MIN_CONTRAST = 30;
const SIDE_DISTANCE_PIXELS = 3;
const MIN_RUN_PIXELS = 20;

/** `solid` is a dark area, in which a stroke would be invisible. */
export function classifyStrokePixel(
  image: PageImage,
  line: Line,
  along: number,
): 'stroke' | 'solid' | 'none' {
  const { axis } = line;
  const stride = axis.acrossStride;
  const across = Math.round(getAcross(line, along));
  if (across < SIDE_DISTANCE_PIXELS || across >= axis.acrossCount - SIDE_DISTANCE_PIXELS)
    return 'none';
  const center = getPixelIndex(axis, along, across);
  const brightness = Math.min(
    getBrightness(image, center - stride),
    getBrightness(image, center),
    getBrightness(image, center + stride),
  );
  if (brightness > MAX_STROKE_BRIGHTNESS) return 'none';
  const sideBrightness = Math.min(
    getBrightness(image, center - SIDE_DISTANCE_PIXELS * stride),
    getBrightness(image, center + SIDE_DISTANCE_PIXELS * stride),
  );
  if (sideBrightness - brightness >= MIN_CONTRAST) return 'stroke';
  return brightness <= SOLID_INK_BRIGHTNESS ? 'solid' : 'none';
}

/**
 * Returns 1 for each position of the chord where a dark stroke follows `line`. This finds the frame
 * of a panel that is drawn over other artwork, without a gutter.
 */
export function locateStroke(image: PageImage, line: Line, { start, end }: Chord): Uint8Array {
  const flags = new Uint8Array(end - start + 1);
  let runStart = 0;
  let contrastCount = 0;
  for (let index = 0; index <= flags.length; index += 1) {
    const kind = index < flags.length ? classifyStrokePixel(image, line, start + index) : 'none';
    if (kind === 'stroke') contrastCount += 1;
    if (kind !== 'none') continue;
    const runLength = index - runStart;
    if (runLength >= MIN_RUN_PIXELS && contrastCount >= runLength / 2)
      flags.fill(1, runStart, index);
    runStart = index + 1;
    contrastCount = 0;
  }
  return flags;
}

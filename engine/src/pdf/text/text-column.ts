import type { Point, Rect } from '@endleaf/contracts/geometry';
import { measureDistance, mergeLineRects, normalizeRect, uniteRects } from '../geometry';
import { getRunRect, isSideways, type PageText, type TextRun } from './text-runs';

/** In font sizes. A wider gap is a gutter. */
const MAX_WORD_GAP = 1.4;
const SAMPLE_LINE_COUNT = 15;
/** A line this much wider than its neighbours is a title or caption that spans several columns. */
const MAX_WIDTH_RATIO = 1.3;

function listLineRects(runs: readonly TextRun[]): Rect[] {
  const horizontalRuns = runs.filter((run) => run.text.trim() !== '' && !isSideways(run));
  return mergeLineRects(
    horizontalRuns.map((run) => getRunRect(run)),
    MAX_WORD_GAP,
  );
}

/** Returns the bounds of the lines around `point` that share its column. Lengths are in points. */
export function findTextColumn(runs: readonly TextRun[], point: Point): Rect | null {
  const lines = listLineRects(runs)
    .filter((line) => point.x >= line.x && point.x <= line.x + line.width)
    .sort((first, second) => measureDistance(point, first) - measureDistance(point, second))
    .slice(0, SAMPLE_LINE_COUNT);
  const nearestLine = lines[0];
  if (!nearestLine || measureDistance(point, nearestLine) > 3 * nearestLine.height) return null;
  const widths = lines.map((line) => line.width).sort((first, second) => first - second);
  const typicalWidth = Math.max(nearestLine.width, widths[widths.length >> 1] ?? 0);
  return lines.filter((line) => line.width <= typicalWidth * MAX_WIDTH_RATIO).reduce(uniteRects);
}

/** Like `findTextColumn`, with `point` and the result in fractions of the page. */
export function findPageColumn({ runs, size }: PageText, point: Point): Rect | null {
  const bounds = findTextColumn(runs, { x: point.x * size.width, y: point.y * size.height });
  return bounds && normalizeRect(bounds, { x: 0, y: 0, ...size });
}

/**
 * Returns the outermost column on `side` among those that nearly fill `maxWidth`. `maxWidth` and
 * the result are in fractions of the page.
 */
export function findOuterColumn(
  text: PageText,
  side: 'left' | 'right',
  maxWidth: number,
): Rect | null {
  const centers = listLineRects(text.runs)
    .map((line) => normalizeRect(line, { x: 0, y: 0, ...text.size }))
    .filter(({ width }) => width <= maxWidth && width * MAX_WIDTH_RATIO >= maxWidth)
    .map(({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 }))
    .sort((first, second) => (side === 'left' ? first.x - second.x : second.x - first.x));
  const outerX = centers[0]?.x ?? 0;
  const outerCenters = centers.filter(({ x }) => Math.abs(x - outerX) < maxWidth / 3);
  const medianCenter = outerCenters[outerCenters.length >> 1];
  return medianCenter ? findPageColumn(text, medianCenter) : null;
}

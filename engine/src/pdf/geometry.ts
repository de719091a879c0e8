import { clampValue, denormalizeRect, type Point, type Rect } from '@endleaf/contracts/geometry';

export const UNIT_RECT: Rect = { x: 0, y: 0, width: 1, height: 1 };

export function uniteRects(first: Rect, second: Rect): Rect {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  return {
    x,
    y,
    width: Math.max(first.x + first.width, second.x + second.width) - x,
    height: Math.max(first.y + first.height, second.y + second.height) - y,
  };
}

export function getBoundingRect(points: readonly Point[]): Rect {
  return points.map((point) => ({ ...point, width: 0, height: 0 })).reduce(uniteRects);
}

/** Returns null when the rectangles share no area. */
export function intersectRects(first: Rect, second: Rect): Rect | null {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

export function inflateRect(rect: Rect, marginX: number, marginY: number): Rect {
  return {
    x: rect.x - marginX,
    y: rect.y - marginY,
    width: rect.width + 2 * marginX,
    height: rect.height + 2 * marginY,
  };
}

/** Expresses `rect` in fractions of `frame`. */
export function normalizeRect(rect: Rect, frame: Rect): Rect {
  return {
    x: (rect.x - frame.x) / frame.width,
    y: (rect.y - frame.y) / frame.height,
    width: rect.width / frame.width,
    height: rect.height / frame.height,
  };
}

/** Returns the rectangle of the whole page when its part `crop` is displayed at `croppedRect`. */
export function getUncroppedRect(croppedRect: Rect, crop: Rect): Rect {
  return denormalizeRect(normalizeRect(UNIT_RECT, crop), croppedRect);
}

/** Returns 0 for a point inside `rect`. */
export function measureDistance(point: Point, rect: Rect): number {
  return Math.hypot(
    point.x - clampValue(point.x, rect.x, rect.x + rect.width),
    point.y - clampValue(point.y, rect.y, rect.y + rect.height),
  );
}

/** Joins consecutive rectangles on one horizontal line. `maxGap` is in line heights. */
export function mergeLineRects(rects: readonly Rect[], maxGap: number): Rect[] {
  const lines: Rect[] = [];
  for (const rect of rects) {
    const line = lines.at(-1);
    const height = Math.min(rect.height, line?.height ?? 0);
    const overlap = line && intersectRects(inflateRect(line, maxGap * height, 0), rect);
    if (overlap && overlap.height > height / 2) lines[lines.length - 1] = uniteRects(line, rect);
    else lines.push(rect);
  }
  return lines;
}

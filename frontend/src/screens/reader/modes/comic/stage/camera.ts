import { clampValue, type Point, type Rect, type Size } from '@endleaf/contracts/geometry';

// These functions run on both threads. A worklet captures what it calls when it is defined, so each
// one must follow the functions that it uses.

/** Maps layout coordinates to the viewport: `viewportX = layoutX * scale + x`. */
export interface Camera extends Point {
  scale: number;
}

/** Where gestures may move the camera. `bounds` is in layout coordinates. */
export interface CameraLimits {
  viewport: Size;
  bounds: Rect;
  minScale: number;
}

const MAX_ZOOM = 5;
const ZOOM_TOLERANCE = 1.02;

/** Content that is shorter than the viewport is centred, so its range is one value. */
function computeAxisRange(start: number, length: number, viewportLength: number): [number, number] {
  'worklet';
  const slack = viewportLength - length;
  return slack >= 0 ? [slack / 2 - start, slack / 2 - start] : [slack - start, -start];
}

export function computePanRanges(
  { bounds, viewport }: CameraLimits,
  scale: number,
): Record<keyof Point, [number, number]> {
  'worklet';
  return {
    x: computeAxisRange(bounds.x * scale, bounds.width * scale, viewport.width),
    y: computeAxisRange(bounds.y * scale, bounds.height * scale, viewport.height),
  };
}

function clampScale(scale: number, { minScale }: CameraLimits): number {
  'worklet';
  return clampValue(scale, minScale, minScale * MAX_ZOOM);
}

export function clampCamera(camera: Camera, limits: CameraLimits): Camera {
  'worklet';
  const scale = clampScale(camera.scale, limits);
  const { x, y } = computePanRanges(limits, scale);
  return { x: clampValue(camera.x, x[0], x[1]), y: clampValue(camera.y, y[0], y[1]), scale };
}

/** Changes the scale and keeps the content under `focus` where it is, as far as `limits` allow. */
export function zoomCamera(
  camera: Camera,
  requestedScale: number,
  focus: Point,
  limits: CameraLimits,
): Camera {
  'worklet';
  const scale = clampScale(requestedScale, limits);
  const ratio = scale / camera.scale;
  return clampCamera(
    { x: focus.x - (focus.x - camera.x) * ratio, y: focus.y - (focus.y - camera.y) * ratio, scale },
    limits,
  );
}

export function isZoomedIn({ scale }: Camera, { minScale }: CameraLimits): boolean {
  'worklet';
  return scale > minScale * ZOOM_TOLERANCE;
}

export function projectRect(rect: Rect, { x, y, scale }: Camera): Rect {
  'worklet';
  return {
    x: rect.x * scale + x,
    y: rect.y * scale + y,
    width: rect.width * scale,
    height: rect.height * scale,
  };
}

export function intersectsViewport(rect: Rect, viewport: Size): boolean {
  'worklet';
  return (
    rect.x < viewport.width &&
    rect.y < viewport.height &&
    rect.x + rect.width > 0 &&
    rect.y + rect.height > 0
  );
}

export function areCamerasEqual(first: Camera, second: Camera): boolean {
  return (
    Math.hypot(first.x - second.x, first.y - second.y) < 0.5 &&
    Math.abs(first.scale - second.scale) < 0.001
  );
}

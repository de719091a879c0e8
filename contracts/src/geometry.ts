export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

/** Returns `min` when it exceeds `max`. Gesture handlers also call it on the UI thread. */
export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(max, value));
}

/** Converts `fractions` of `frame` to the coordinates that `frame` is in. */
export function denormalizeRect(fractions: Rect, frame: Rect): Rect {
  return {
    x: frame.x + fractions.x * frame.width,
    y: frame.y + fractions.y * frame.height,
    width: fractions.width * frame.width,
    height: fractions.height * frame.height,
  };
}

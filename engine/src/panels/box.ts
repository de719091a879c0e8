/** A rectangle in pixels. `right` and `bottom` are exclusive. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getWidth(box: Box): number {
  return box.right - box.left;
}

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function getArea(box: Box): number {
  return Math.max(0, getWidth(box)) * Math.max(0, getHeight(box));
}

export function uniteBoxes(first: Box, second: Box): Box {
  return {
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

/** The result has a negative width or height when the boxes are disjoint. */
export function intersectBoxes(first: Box, second: Box): Box {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

export function expandBox(box: Box, margin: number): Box {
  return {
    left: box.left - margin,
    top: box.top - margin,
    right: box.right + margin,
    bottom: box.bottom + margin,
  };
}

export function computeGap(first: Box, second: Box): number {
  const intersection = intersectBoxes(first, second);
  return Math.hypot(Math.min(0, getWidth(intersection)), Math.min(0, getHeight(intersection)));
}

/** Returns the fraction of `box` that lies inside `container`. */
export function computeContainedFraction(box: Box, container: Box): number {
  return getArea(intersectBoxes(box, container)) / getArea(box);
}

/** Returns the index of the candidate that contains most of `box`, or else lies nearest to it. */
export function findNearestIndex(box: Box, candidates: Box[]): number {
  const costs = candidates.map(
    (candidate) => computeGap(box, candidate) - computeContainedFraction(box, candidate),
  );
  return costs.indexOf(Math.min(...costs));
}

/** Rounds outwards to integers. */
export function scaleBox(box: Box, factor: number): Box {
  return {
    left: Math.floor(box.left * factor),
    top: Math.floor(box.top * factor),
    right: Math.ceil(box.right * factor),
    bottom: Math.ceil(box.bottom * factor),
  };
}

import type { Size } from '@endleaf/contracts/geometry';
import { type Box, expandBox } from './box';

/** Opaque RGBA pixels, as in `ImageData`. */
export interface PageImage extends Size {
  data: Uint8ClampedArray;
}

const SCAN_EDGE_WIDTH = 0.04;
const ANALYSIS_UNIT = 600;
const MAX_ANALYSIS_PIXEL_COUNT = 4_000_000;
const MAX_ANALYSIS_SIDE = 16_000;

/**
 * Returns the length that relative sizes refer to: the width of a portrait page or vertical strip,
 * about one page of a spread, and two panel heights of a newspaper strip.
 */
export function getPageUnit({ width, height }: Size): number {
  return Math.min(width, height * (width > 2 * height ? 2 : 0.75));
}

export function getPageBox({ width, height }: Size): Box {
  return { left: 0, top: 0, right: width, bottom: height };
}

/** Returns the page without the outer band in which scans have shadows and torn edges. */
export function getInteriorBox(size: Size): Box {
  return expandBox(getPageBox(size), -Math.round(getPageUnit(size) * SCAN_EDGE_WIDTH));
}

/** Returns the size to scale a page to. Tolerances given in pixels assume this size. */
export function getAnalysisSize(size: Size): Size {
  const scale = Math.min(
    ANALYSIS_UNIT / getPageUnit(size),
    Math.sqrt(MAX_ANALYSIS_PIXEL_COUNT / (size.width * size.height)),
    MAX_ANALYSIS_SIDE / Math.max(size.width, size.height),
  );
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

export function getBrightness({ data }: PageImage, index: number): number {
  return (data[index * 4]! + 2 * data[index * 4 + 1]! + data[index * 4 + 2]!) >> 2;
}

/** Returns the largest channel difference between the pixels at two pixel indices. */
export function computePixelDifference(
  data: Uint8ClampedArray,
  firstIndex: number,
  secondIndex: number,
): number {
  const first = firstIndex * 4;
  const second = secondIndex * 4;
  return Math.max(
    Math.abs(data[first]! - data[second]!),
    Math.abs(data[first + 1]! - data[second + 1]!),
    Math.abs(data[first + 2]! - data[second + 2]!),
  );
}

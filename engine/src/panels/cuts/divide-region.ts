import type { FrameEdge } from '../frame-edges';
import { type Region, splitRegion } from '../region';
import type { Segmentation } from '../segmentation';
import { findBlankCut } from './blank-cut';
import { splitIntoComponents } from './component-split';
import type { Cut } from './cut';
import { findGutterCut } from './gutter-cut';
import { findJunctionCut } from './junction-cut';
import { findNotchCut } from './notch-cut';
import { findStrokeCut } from './stroke-cut';

export interface Division extends Omit<Cut, 'line'> {
  parts: Region[];
}

/** Tries the ways to divide a region in descending order of reliability. */
export function divideRegion(
  page: Segmentation,
  edges: FrameEdge[],
  region: Region,
): Division | null {
  let cut = findGutterCut(page, edges, region) ?? findBlankCut(page, region);
  const components =
    cut?.blockedIndices.length === 0 ? null : splitIntoComponents(region, page.unit);
  if (components) return { parts: components, blockedIndices: [], isRuled: false };
  cut ??=
    findNotchCut(page, region) ??
    findJunctionCut(page, edges, region) ??
    findStrokeCut(page, region);
  if (!cut) return null;
  const parts = splitRegion(region, cut.line);
  return parts.every((part) => part.pixelCount > 0) ? { ...cut, parts } : null;
}

import { type Box, getHeight, getWidth } from './box';
import { type Cut, findCut } from './find-cut';
import { findFrameEdges } from './frame-edges';
import { computeHullArea, createRegion, type Region, splitRegion } from './region';
import type { Segmentation } from './segmentation';

export interface PageLayout {
  panels: Box[];
  /** All ink outside the panels: titles, loose captions and parts that protrude from a frame. */
  fragments: Box[];
  cuts: Cut[];
  /** The total length in pixels of the gutters between panels that have a frame on both sides. */
  gutterLength: number;
}

const MIN_PANEL_SIDE = 0.08;
const MIN_PANEL_AREA = 0.018;
const MIN_MARK_PIXEL_COUNT = 6;

function isPanelSized(region: Region, unit: number): boolean {
  return (
    Math.min(getWidth(region.box), getHeight(region.box)) >= unit * MIN_PANEL_SIDE &&
    computeHullArea(region) >= unit ** 2 * MIN_PANEL_AREA
  );
}

/** Cuts the content recursively until no region has a gutter. */
export function findLayout(page: Segmentation): PageLayout {
  const edges = findFrameEdges(page);
  const layout: PageLayout = {
    panels: [],
    fragments: page.marks
      .filter((mark) => mark.pixelCount >= MIN_MARK_PIXEL_COUNT)
      .map((mark) => mark.box),
    cuts: [],
    gutterLength: 0,
  };

  /** Returns whether the region holds a panel. */
  function partitionRegion(region: Region): boolean {
    if (!isPanelSized(region, page.unit)) {
      if (region.pixelCount > 0) layout.fragments.push(region.box);
      return false;
    }
    const cut = findCut(page, edges, region);
    const parts = cut ? splitRegion(region, cut.line) : [];
    if (!cut || parts.some((part) => part.pixelCount === 0)) {
      layout.panels.push(region.box);
      return true;
    }
    layout.cuts.push(cut);
    const results = parts.map(partitionRegion);
    if (results.every(Boolean)) layout.gutterLength += cut.pairedLength;
    return results.some(Boolean);
  }

  partitionRegion(createRegion(page.contentRuns));
  return layout;
}

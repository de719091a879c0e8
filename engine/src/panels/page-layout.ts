import { groupWords } from './balloons';
import { type Box, expandBox, getArea, getHeight, getWidth } from './box';
import { divideRegion } from './cuts/divide-region';
import { hasDetail } from './detail';
import { findEnclosedGutters } from './enclosed-gutters';
import { findFrameEdges, type FrameEdge } from './frame-edges';
import { findComponents } from './pixel-set';
import { createRegion, type Region } from './region';
import { classifyRegion, isPanelSized, measureFrame, type RegionShape } from './region-shape';
import type { Segmentation } from './segmentation';

export interface Block {
  box: Box;
  /**
   * A fragment is too small for a panel, a protrusion is a fragment that a cut took off a panel,
   * and a paragraph is a group of words on the background, which may overlap other blocks.
   */
  kind: RegionShape | 'fragment' | 'protrusion' | 'paragraph';
}

export interface PageLayout {
  /** Together they cover all ink on the page. */
  blocks: Block[];
  /** For each cut, the pixel indices of the content that it passes through. */
  crossings: number[][];
  /** The total length in pixels of the frames around the blocks. */
  frameLength: number;
}

const MIN_BORDERLESS_SIDE = 0.4;
const FRAME_WIDTH_PIXELS = 6;
const MIN_DISTINCT_SIDE = 0.2;

/** Without a frame, only a large block counts, since the figures of one panel are also apart. */
function hasDistinctPanel({ blocks }: PageLayout, unit: number, isCutRuled: boolean): boolean {
  const minBorderlessSide = unit * (isCutRuled ? MIN_DISTINCT_SIDE : MIN_BORDERLESS_SIDE);
  return blocks.some(({ kind, box }) =>
    kind === 'framed'
      ? getArea(box) >= (unit * MIN_DISTINCT_SIDE) ** 2
      : (kind === 'borderless' || kind === 'sparse') &&
        Math.min(getWidth(box), getHeight(box)) >= minBorderlessSide,
  );
}

/** A margin whose colour differs from the gutters counts as content. */
function isBlankMargin({ image, unit, width, height }: Segmentation, box: Box): boolean {
  const isBand =
    (getWidth(box) === width || getHeight(box) === height) &&
    Math.min(getWidth(box), getHeight(box)) < unit * MIN_DISTINCT_SIDE;
  return isBand && !hasDetail(image, expandBox(box, -FRAME_WIDTH_PIXELS));
}

function createSingleLayout({ box }: Region, kind: Block['kind']): PageLayout {
  return { blocks: [{ box, kind }], crossings: [], frameLength: 0 };
}

function createFragmentLayout(region: Region, isProtrusion: boolean): PageLayout {
  if (!isProtrusion) return createSingleLayout(region, 'fragment');
  // One cut along a row can take a balloon off each of its panels.
  const blocks = findComponents(region.runs, 8).map(({ box }): Block => ({
    box,
    kind: 'protrusion',
  }));
  return { blocks, crossings: [], frameLength: 0 };
}

function partitionRegion(page: Segmentation, edges: FrameEdge[], region: Region): PageLayout {
  const { unit } = page;
  const division = divideRegion(page, edges, region);
  if (division) {
    const layouts = division.parts.map((part) =>
      isPanelSized(part, unit)
        ? partitionRegion(page, edges, part)
        : createFragmentLayout(part, division.blockedIndices.length > 0),
    );

    if (layouts.some((layout) => hasDistinctPanel(layout, unit, division.isRuled))) {
      return {
        blocks: layouts.flatMap((layout) => layout.blocks),
        crossings: [division.blockedIndices, ...layouts.flatMap((layout) => layout.crossings)],
        frameLength: layouts.reduce((sum, layout) => sum + layout.frameLength, 0),
      };
    }
  }
  if (isBlankMargin(page, region.box)) return createSingleLayout(region, 'protrusion');
  const frameLength = measureFrame(region, edges, unit);
  return { ...createSingleLayout(region, classifyRegion(region, frameLength, page)), frameLength };
}

/** Cuts the content recursively until no region has a gutter. */
export function findLayout(page: Segmentation): PageLayout {
  const edges = [...findFrameEdges(page), ...findEnclosedGutters(page)];
  const layout = partitionRegion(page, edges, createRegion(page.contentRuns));
  for (const box of groupWords(page.words, page)) layout.blocks.push({ box, kind: 'paragraph' });
  for (const box of page.words) layout.blocks.push({ box, kind: 'fragment' });
  return layout;
}

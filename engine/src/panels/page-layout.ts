import { groupWords } from './balloons';
import { type Box, getArea, getHeight, getWidth } from './box';
import { divideRegion } from './cuts/divide-region';
import { findEnclosedGutters } from './enclosed-gutters';
import { findFrameEdges, type FrameEdge } from './frame-edges';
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
  /** Pixel indices of the content that cuts pass through. */
  blockedIndices: number[];
  /** The total length in pixels of the frames around the blocks. */
  frameLength: number;
}

const MIN_SPARSE_SIDE = 0.27;
const MIN_DISTINCT_SIDE = 0.2;

function hasDistinctPanel({ blocks }: PageLayout, unit: number): boolean {
  return blocks.some(
    ({ kind, box }) =>
      (kind === 'sparse' && Math.min(getWidth(box), getHeight(box)) >= unit * MIN_SPARSE_SIDE) ||
      (kind === 'framed' && getArea(box) >= (unit * MIN_DISTINCT_SIDE) ** 2) ||
      (kind === 'borderless' &&
        Math.min(getWidth(box), getHeight(box)) >= unit * MIN_DISTINCT_SIDE),
  );
}

function createSingleLayout({ box }: Region, kind: Block['kind']): PageLayout {
  return { blocks: [{ box, kind }], blockedIndices: [], frameLength: 0 };
}

function partitionRegion(page: Segmentation, edges: FrameEdge[], region: Region): PageLayout {
  const { unit } = page;
  const division = divideRegion(page, edges, region);
  if (division) {
    const layouts = division.parts.map((part) =>
      isPanelSized(part, unit)
        ? partitionRegion(page, edges, part)
        : createSingleLayout(part, division.blockedIndices.length > 0 ? 'protrusion' : 'fragment'),
    );

    // Without a panel on either side, the cut only separates the figures of one borderless panel.
    if (layouts.some((layout) => hasDistinctPanel(layout, unit))) {
      return {
        blocks: layouts.flatMap((layout) => layout.blocks),
        blockedIndices: [division, ...layouts].flatMap(({ blockedIndices }) => blockedIndices),
        frameLength: layouts.reduce((sum, layout) => sum + layout.frameLength, 0),
      };
    }
  }
  const frameLength = measureFrame(region, edges, unit);
  return { ...createSingleLayout(region, classifyRegion(region, frameLength, unit)), frameLength };
}

/** Cuts the content recursively until no region has a gutter. */
export function findLayout(page: Segmentation): PageLayout {
  const edges = [...findFrameEdges(page), ...findEnclosedGutters(page)];
  const layout = partitionRegion(page, edges, createRegion(page.contentRuns));
  for (const box of groupWords(page.words, page)) layout.blocks.push({ box, kind: 'paragraph' });
  for (const box of page.words) layout.blocks.push({ box, kind: 'fragment' });
  return layout;
}

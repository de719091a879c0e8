import {
  type Box,
  computeContainedFraction,
  computeGap,
  expandBox,
  getArea,
  getHeight,
  getWidth,
  intersectBoxes,
  uniteBoxes,
} from './box';
import type { Block } from './page-layout';

const MAX_CAPTION_THICKNESS = 0.16;
const MAX_INNER_CAPTION_GAP = 0.05;
const MAX_OUTER_CAPTION_GAP = 0.012;
const MIN_CAPTION_DENSITY = 0.15;
const MIN_CREDIBLE_SIDE = 0.2;
const MIN_BANNER_HEIGHT = 0.08;
const BORDERLESS_MARGIN = 0.012;
const MIN_CAPTION_SPAN = 0.75;
const MIN_NESTED_FRACTION = 0.7;
const MAX_ADDED_OVERLAP = 0.04;
/** A caption between two panels usually introduces the later one. */
const PRECEDING_PANEL_PENALTY = 0.02;

function isBanner(block: Block, blocks: Block[], unit: number): boolean {
  const center = (block.box.top + block.box.bottom) / 2;
  return (
    ['lettering', 'sparse', 'paragraph'].includes(block.kind) &&
    getHeight(block.box) > unit * MIN_BANNER_HEIGHT &&
    getWidth(block.box) > 2 * getHeight(block.box) &&
    blocks.every(
      ({ kind, box }) => (kind !== 'framed' && kind !== 'borderless') || box.top > center,
    )
  );
}

function isPanel(block: Block, blocks: Block[], unit: number): boolean {
  const { kind, box } = block;
  if (
    kind === 'fragment' ||
    kind === 'paragraph' ||
    kind === 'protrusion' ||
    isBanner(block, blocks, unit)
  )
    return false;
  // A large block of thin strokes is line art or a text panel.
  return (
    kind !== 'lettering' || Math.min(getWidth(box), getHeight(box)) > unit * MAX_CAPTION_THICKNESS
  );
}

/** A block inside the box of another is a balloon or figure of that panel. */
function mergeNestedBlocks(blocks: Block[]): Block[] {
  const mergedBlocks: Block[] = [];
  for (const block of [...blocks].sort(
    (first, second) => getArea(second.box) - getArea(first.box),
  )) {
    const container = mergedBlocks.find(
      ({ box }) => computeContainedFraction(block.box, box) >= MIN_NESTED_FRACTION,
    );
    if (container) container.box = uniteBoxes(container.box, block.box);
    else mergedBlocks.push({ ...block });
  }
  return mergedBlocks;
}

function isBefore(panel: Box, caption: Box, isRightToLeft: boolean): boolean {
  const centerX = (caption.left + caption.right) / 2;
  return (
    panel.bottom < (caption.top + caption.bottom) / 2 ||
    (isRightToLeft ? panel.left > centerX : panel.right < centerX)
  );
}

function canExtendPanel(panel: Box, caption: Box, panels: Box[]): boolean {
  const extendedPanel = uniteBoxes(panel, caption);
  return panels.every(
    (other) =>
      getArea(intersectBoxes(extendedPanel, other)) - getArea(intersectBoxes(panel, other)) <=
      getArea(other) * MAX_ADDED_OVERLAP,
  );
}

/** The title letters of a cover and the paragraphs of a text page also divide into blocks. */
function isLayoutCredible(panelBlocks: Block[], unit: number): boolean {
  const largeBlocks = panelBlocks.filter(
    ({ box, kind }) =>
      (kind === 'framed' || kind === 'borderless') &&
      Math.min(getWidth(box), getHeight(box)) >= unit * MIN_CREDIBLE_SIDE,
  );
  if (largeBlocks.length <= panelBlocks.length / 3) return false;
  return largeBlocks.length >= 3 || largeBlocks.filter(({ kind }) => kind === 'framed').length >= 2;
}

/**
 * Selects the blocks that are panels, and extends them over their loose captions. Returns no panels
 * when the layout is doubtful.
 */
export function assemblePanels(blocks: Block[], unit: number, isRightToLeft: boolean): Box[] {
  const panelBlocks = mergeNestedBlocks(blocks.filter((block) => isPanel(block, blocks, unit)));
  if (!isLayoutCredible(panelBlocks, unit)) return [];
  const panelArea = panelBlocks.map((block) => block.box).reduce(uniteBoxes);
  const frames = panelBlocks.map(({ box, kind }) =>
    kind === 'framed' ? box : intersectBoxes(panelArea, expandBox(box, unit * BORDERLESS_MARGIN)),
  );
  const panels = [...frames];
  const captionAreas = panels.map(() => 0);

  const captions = blocks
    .filter((block) => !isPanel(block, blocks, unit) && !isBanner(block, blocks, unit))
    .map((block) => ({
      ...block,
      gap: Math.min(...panels.map((panel) => computeGap(block.box, panel))),
    }))
    .sort(
      (first, second) =>
        Number(second.kind === 'paragraph') - Number(first.kind === 'paragraph') ||
        first.gap - second.gap,
    );
  for (const { box, kind } of captions) {
    // Page numbers and running heads lie outside the panel area, and further from it than a caption.
    const isInner = computeContainedFraction(box, panelArea) > 0.5;
    const maxGap = unit * (isInner ? MAX_INNER_CAPTION_GAP : MAX_OUTER_CAPTION_GAP);
    const getCost = (panel: Box): number =>
      computeGap(box, panel) +
      (isBefore(panel, box, isRightToLeft) ? unit * PRECEDING_PANEL_PENALTY : 0);
    const owner = panels
      .filter(
        (panel, index) =>
          kind !== 'protrusion' ||
          (isInner && getWidth(box) >= getWidth(panel) * MIN_CAPTION_SPAN) ||
          panelBlocks[index]!.kind !== 'framed',
      )
      .filter((panel) => computeGap(box, panel) <= maxGap)
      .sort((first, second) => getCost(first) - getCost(second))
      .find((panel) => canExtendPanel(panel, box, panels));
    if (!owner) continue;
    const index = panels.indexOf(owner);
    panels[index] = uniteBoxes(owner, box);
    captionAreas[index]! += getArea(box) - getArea(intersectBoxes(box, frames[index]!));
  }
  // A few stray marks beside a panel are not a caption.
  return frames.map((box, index) =>
    captionAreas[index]! >= (getArea(panels[index]!) - getArea(box)) * MIN_CAPTION_DENSITY
      ? panels[index]!
      : box,
  );
}

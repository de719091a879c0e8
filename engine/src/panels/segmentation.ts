import { type Box, expandBox, getHeight, getWidth } from './box';
import { getPageUnit, type PageImage, type Size } from './page-image';
import type { PaperColor } from './paper-color';
import { createPaperMask } from './paper-mask';
import { fillRuns, findComponents, listRuns, type PixelSet, type Run } from './pixel-set';

export interface Segmentation extends Size {
  unit: number;
  /** 1 for every pixel of the paper colour. */
  paperMask: Uint8Array;
  /** 1 for paper that is connected to the page margin, and for the marks on it. */
  backgroundMask: Uint8Array;
  /** Everything but the background. */
  contentRuns: Run[];
  /** Ink too small to affect the layout, such as loose lettering. */
  marks: PixelSet[];
}

const SCAN_EDGE_WIDTH = 0.04;
const MAX_MARK_SIZE = 0.04;

/** A scanner's dark surround can separate the margin from the image border. */
function isMargin({ box }: PixelSet, page: Box, interior: Box): boolean {
  return (
    box.left === 0 ||
    box.top === 0 ||
    box.right === page.right ||
    box.bottom === page.bottom ||
    (box.left < interior.left &&
      box.top < interior.top &&
      box.right > interior.right &&
      box.bottom > interior.bottom)
  );
}

function isScanEdge({ runs, pixelCount, box }: PixelSet, page: Box, interior: Box): boolean {
  if (box.left > 0 && box.top > 0 && box.right < page.right && box.bottom < page.bottom)
    return false;
  let interiorCount = 0;
  for (const { y, left, right } of runs) {
    if (y < interior.top || y >= interior.bottom) continue;
    interiorCount += Math.max(0, Math.min(right, interior.right) - Math.max(left, interior.left));
  }
  return interiorCount < pixelCount * 0.15;
}

/** Separates the page into background and content, given the colour of its paper. */
export function segmentPage(image: PageImage, color: PaperColor): Segmentation {
  const { width, height } = image;
  const unit = getPageUnit(image);
  const page = { left: 0, top: 0, right: width, bottom: height };
  const interior = expandBox(page, -Math.round(unit * SCAN_EDGE_WIDTH));
  const paperMask = createPaperMask(image, color);
  const backgroundMask = new Uint8Array(paperMask.length);
  for (const component of findComponents(listRuns(paperMask, width, 1), 4)) {
    if (isMargin(component, page, interior)) fillRuns(backgroundMask, width, component.runs);
  }

  const marks: PixelSet[] = [];
  const foregroundRuns = listRuns(backgroundMask, width, 0);
  for (const component of findComponents(foregroundRuns, 8)) {
    if (!isScanEdge(component, page, interior)) {
      if (Math.max(getWidth(component.box), getHeight(component.box)) > unit * MAX_MARK_SIZE)
        continue;
      marks.push(component);
    }
    fillRuns(backgroundMask, width, component.runs);
  }
  const contentRuns = foregroundRuns.filter(({ y, left }) => !backgroundMask[y * width + left]);
  return { width, height, unit, paperMask, backgroundMask, contentRuns, marks };
}

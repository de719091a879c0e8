import type { Size } from '@endleaf/contracts/geometry';
import { type Box, getHeight, getWidth } from './box';
import { getInteriorBox, getPageBox, getPageUnit, type PageImage } from './page-image';
import { computeRangeDistance, isDarkColor, type PaperColor } from './paper-color';
import { createPaperMask } from './paper-mask';
import { fillRuns, findComponents, listRuns, type PixelSet, type Run } from './pixel-set';

export interface Segmentation extends Size {
  image: PageImage;
  unit: number;
  isPaperDark: boolean;
  /** 1 for every pixel of the paper colour. */
  paperMask: Uint8Array;
  paperRuns: Run[];
  /** 1 for paper that is connected to the page margin, and for ink on it too small to affect the layout. */
  backgroundMask: Uint8Array;
  /** Everything but the background. */
  contentRuns: Run[];

  /** Ink on the background that has the size of a letter or a word. */
  words: Box[];
}

const MAX_WORD_LENGTH = 0.3;
const MIN_MARK_PIXEL_COUNT = 6;
const MIN_MARK_CONTRAST = 50;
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

/** Tells ink from dust and stains, which are tiny or faint. */
function isPrinted(image: PageImage, { runs, pixelCount }: PixelSet, color: PaperColor): boolean {
  return (
    pixelCount >= MIN_MARK_PIXEL_COUNT &&
    runs.some(({ y, left, right }) =>
      color.some(
        (range, channel) =>
          computeRangeDistance(
            range,
            image.data[(y * image.width + ((left + right) >> 1)) * 4 + channel]!,
          ) >= MIN_MARK_CONTRAST,
      ),
    )
  );
}

/** Separates the page into background and content, given the colour of its paper. */
export function segmentPage(image: PageImage, color: PaperColor): Segmentation {
  const { width, height } = image;
  const unit = getPageUnit(image);
  const page = getPageBox(image);
  const interior = getInteriorBox(image);
  const paperMask = createPaperMask(image, color);
  const paperRuns = listRuns(paperMask, width, 1);
  const backgroundMask = new Uint8Array(paperMask.length);
  for (const component of findComponents(paperRuns, 4)) {
    if (isMargin(component, page, interior)) fillRuns(backgroundMask, width, component.runs);
  }

  const words: Box[] = [];
  const foregroundRuns = listRuns(backgroundMask, width, 0);
  for (const component of findComponents(foregroundRuns, 8)) {
    if (!isScanEdge(component, page, interior)) {
      const sides = [getWidth(component.box) / unit, getHeight(component.box) / unit];
      const isWord =
        Math.min(...sides) <= MAX_MARK_SIZE &&
        Math.max(...sides) <= MAX_WORD_LENGTH &&
        isPrinted(image, component, color);
      if (isWord) words.push(component.box);
      if (Math.max(...sides) > MAX_MARK_SIZE) continue;
    }
    fillRuns(backgroundMask, width, component.runs);
  }
  const contentRuns = foregroundRuns.filter(({ y, left }) => !backgroundMask[y * width + left]);
  return {
    width,
    height,
    unit,
    image,
    isPaperDark: isDarkColor(color),
    paperMask,
    backgroundMask,
    paperRuns,
    contentRuns,
    words,
  };
}

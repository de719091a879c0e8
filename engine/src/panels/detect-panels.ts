import type { Panel } from '@endleaf/contracts/engine/panel-jobs';
import { assemblePanels } from './assemble-panels';
import { type Box, getHeight, getWidth } from './box';
import { type PageImage, type Size } from './page-image';
import { findLayout, type PageLayout } from './page-layout';
import { listPaperColors, type PaperColor } from './paper-color';
import { sortInReadingOrder } from './reading-order';
import { type Segmentation, segmentPage } from './segmentation';
import { computeViewRegions } from './view-regions';

export interface PanelDetection {
  panels: Panel[];
  viewRegions: Panel[];
}

const CONCLUSIVE_FRAME_LENGTH = 5;
const MIN_IMPROVEMENT_RATIO = 1.3;

interface PageAnalysis {
  page: Segmentation;
  layout: PageLayout;
}

function analyzePage(image: PageImage, color: PaperColor): PageAnalysis {
  const page = segmentPage(image, color);
  return { page, layout: findLayout(page) };
}

/** Returns the layout for the paper colour that explains the most frames. */
function findBestLayout(image: PageImage): PageAnalysis {
  const [firstColor, ...otherColors] = listPaperColors(image);
  let best = analyzePage(image, firstColor!);
  for (const color of otherColors) {
    if (best.layout.frameLength >= best.page.unit * CONCLUSIVE_FRAME_LENGTH) break;
    const other = analyzePage(image, color);
    if (other.layout.frameLength > best.layout.frameLength * MIN_IMPROVEMENT_RATIO) best = other;
  }
  return best;
}

function normalizeBox(box: Box, { width, height }: Size): Panel {
  return {
    x: box.left / width,
    y: box.top / height,
    width: getWidth(box) / width,
    height: getHeight(box) / height,
  };
}

/** `image` must have the size that `getAnalysisSize` returns. */
export function detectPanels(
  image: PageImage,
  { isRightToLeft }: { isRightToLeft: boolean },
): PanelDetection {
  const { page, layout } = findBestLayout(image);
  const panels = sortInReadingOrder(
    assemblePanels(layout.blocks, page.unit, isRightToLeft),
    image,
    isRightToLeft,
  );
  if (panels.length === 0) return { panels: [], viewRegions: [] };
  return {
    panels: panels.map((box) => normalizeBox(box, image)),
    viewRegions: computeViewRegions(page, layout, panels).map((box) => normalizeBox(box, image)),
  };
}

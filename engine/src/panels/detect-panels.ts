import type { Panel } from '@endleaf/contracts/engine/panel-jobs';
import type { Size } from '@endleaf/contracts/geometry';
import { assemblePanels } from './assemble-panels';
import { type Box, getHeight, getWidth } from './box';
import { findInsets } from './insets';
import type { PageImage } from './page-image';
import { findLayout, type PageLayout } from './page-layout';
import { listPaperColors } from './paper-color';
import { sortInReadingOrder, sortWithInsets } from './reading-order';
import { type Segmentation, segmentPage } from './segmentation';
import { computeViewRegions, padViewBox } from './view-regions';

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

/** Returns the layout for the paper colour that explains the most frames. */
function findBestLayout(image: PageImage): PageAnalysis | null {
  let best: PageAnalysis | null = null;
  for (const color of listPaperColors(image)) {
    const page = segmentPage(image, color);
    const layout = findLayout(page);
    if (!best || layout.frameLength > best.layout.frameLength * MIN_IMPROVEMENT_RATIO)
      best = { page, layout };
    if (best.layout.frameLength >= page.unit * CONCLUSIVE_FRAME_LENGTH) break;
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
  const analysis = findBestLayout(image);
  if (!analysis) return { panels: [], viewRegions: [] };
  const { page, layout } = analysis;
  const outerPanels = sortInReadingOrder(
    assemblePanels(layout.blocks, page.unit, isRightToLeft),
    image,
    isRightToLeft,
  );
  if (outerPanels.length === 0) return { panels: [], viewRegions: [] };
  // The outer panels cover the page by themselves, so a false inset hides nothing.
  const outerRegions = computeViewRegions(page, layout, outerPanels);
  const panels = outerPanels.flatMap((host) =>
    sortWithInsets(host, findInsets(page, host), isRightToLeft),
  );
  return {
    panels: panels.map((box) => normalizeBox(box, image)),
    viewRegions: panels.map((box) =>
      normalizeBox(outerRegions[outerPanels.indexOf(box)] ?? padViewBox(page, box), image),
    ),
  };
}

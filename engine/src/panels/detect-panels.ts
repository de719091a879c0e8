import type { Panel } from '@endleaf/contracts/engine/panel-jobs';
import { type Box, getHeight, getWidth } from './box';
import type { PageImage, Size } from './page-image';
import { findLayout } from './page-layout';
import { listPaperColors } from './paper-color';
import { sortInReadingOrder } from './reading-order';
import { segmentPage } from './segmentation';
import { computeViewRegions } from './view-regions';

export interface PanelDetection {
  panels: Panel[];
  viewRegions: Panel[];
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
  const layout = listPaperColors(image)
    .map((color) => findLayout(segmentPage(image, color)))
    .reduce((best, other) => (other.gutterLength > best.gutterLength * 1.1 ? other : best));
  if (layout.panels.length < 2) return { panels: [], viewRegions: [] };
  const panels = sortInReadingOrder(layout.panels, isRightToLeft);
  return {
    panels: panels.map((box) => normalizeBox(box, image)),
    viewRegions: computeViewRegions(panels, layout.fragments).map((box) =>
      normalizeBox(box, image),
    ),
  };
}

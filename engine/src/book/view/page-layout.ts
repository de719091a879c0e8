import type { BookAppearance } from '@endleaf/contracts/engine/book';

/** The geometry that all sections share. The stage is the window without its insets. */
export interface PageLayout {
  appearance: BookAppearance;
  stageWidth: number;
  stageHeight: number;
  columnCount: 1 | 2;
  /** The width of a page of horizontal text, margins included. */
  textFrameWidth: number;
}

export const PAGE_PADDING = { top: 24, bottom: 12 };
const MAX_LINE_LENGTH_EM = 38;
const MIN_COLUMN_WIDTH_EM = 14;

export function computePageLayout(
  appearance: BookAppearance,
  windowSize: { width: number; height: number },
): PageLayout {
  const { insets, fontSize, margin, flow } = appearance;
  const stageWidth = Math.floor(windowSize.width - insets.left - insets.right);
  const stageHeight = Math.floor(windowSize.height - insets.top - insets.bottom);
  const fitsTwoColumns =
    stageWidth > stageHeight && stageWidth / 2 - 2 * margin >= MIN_COLUMN_WIDTH_EM * fontSize;
  const columnCount = flow === 'paginated' && fitsTwoColumns ? 2 : 1;
  // A whole number of pixels per column keeps page N at exactly N frame widths.
  const columnStride = Math.floor(
    Math.min(stageWidth / columnCount, MAX_LINE_LENGTH_EM * fontSize + 2 * margin),
  );
  return {
    appearance,
    stageWidth,
    stageHeight,
    columnCount,
    textFrameWidth: columnStride * columnCount,
  };
}

import type { PdfSelection } from '@endleaf/contracts/engine/pdf';
import { formatPdfRegions } from '@endleaf/contracts/engine/pdf-locator';
import { intersectRects, uniteRects } from '../geometry';
import { joinRuns, unwrapLines } from '../text/text-search';
import { createBox, getSelectedRange } from './dom';
import type { PageView } from './page-view';

const REPORT_DELAY_MS = 250;

/** Returns null when nothing is selected, or the selection is off screen. */
function describeSelection(pages: readonly PageView[]): PdfSelection | null {
  const range = getSelectedRange();
  if (!range) return null;
  const parts = pages.flatMap(({ pageIndex, overlay }) => {
    const { textLayer } = overlay;
    if (!textLayer || !range.intersectsNode(textLayer.element)) return [];
    const slices = textLayer.sliceRange(range);
    const screenRects = textLayer.measureSlices(slices);
    if (screenRects.length === 0) return [];
    const rects = overlay.convertScreenRects(screenRects);
    const { runs } = textLayer.text;
    return { pageIndex, rects, screenRects, runs, text: textLayer.readSlices(slices) };
  });
  if (parts.length === 0) return null;
  const bounds = parts.flatMap((part) => part.screenRects).reduce(uniteRects);
  const rect = intersectRects(bounds, { x: 0, y: 0, width: innerWidth, height: innerHeight });
  const pageText = joinRuns(parts.flatMap((part) => part.runs));
  const quote = unwrapLines(parts.map((part) => part.text).join('\n'), pageText).trim();
  return rect && { locator: formatPdfRegions(parts), quote, rect };
}

/**
 * Between absolutely positioned spans, WebKit and older Chromium versions extend a selection to
 * the start or end of the page. A backdrop next to the moving end catches those positions instead.
 */
function createBackdropMover(): (range: Range | null) => void {
  const backdrop = createBox('selection-backdrop');
  let previousEnd: { node: Node; offset: number } | null = null;
  return (range) => {
    const isStartMoving =
      previousEnd?.node === range?.endContainer && previousEnd?.offset === range?.endOffset;
    previousEnd = range && { node: range.endContainer, offset: range.endOffset };
    if (!range) return backdrop.remove();
    const node = isStartMoving ? range.startContainer : range.endContainer;
    const span = node instanceof Text ? node.parentElement : null;
    if (!span?.matches('.text-layer > span')) return;
    if (span.previousSibling === backdrop || span.nextSibling === backdrop) return;
    span.insertAdjacentElement(isStartMoving ? 'beforebegin' : 'afterend', backdrop);
  };
}

/**
 * Reports the selection once it has stopped changing, and null meanwhile. Returns the function to
 * call when the selection has moved on screen.
 */
export function observeSelection(
  getPages: () => readonly PageView[],
  onChange: (selection: PdfSelection | null) => void,
): () => void {
  const moveBackdrop = createBackdropMover();
  let isReported = false;
  let reportTimer: ReturnType<typeof setTimeout> | undefined;

  function reportSelection(selection: PdfSelection | null): void {
    if (selection || isReported) onChange(selection);
    isReported = selection !== null;
  }

  function scheduleReport(): void {
    reportSelection(null);
    clearTimeout(reportTimer);
    reportTimer = setTimeout(() => reportSelection(describeSelection(getPages())), REPORT_DELAY_MS);
  }

  document.addEventListener('selectionchange', () => {
    moveBackdrop(getSelectedRange());
    scheduleReport();
  });
  document.addEventListener('copy', (event) => {
    const selection = describeSelection(getPages());
    if (!selection) return;
    event.clipboardData?.setData('text/plain', selection.quote);
    event.preventDefault();
  });
  return scheduleReport;
}

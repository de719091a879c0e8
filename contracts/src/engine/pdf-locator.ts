import { clampValue } from '../geometry';
import type { ViewRect } from './reader';

/** Rectangles in fractions of the uncropped page as it is displayed, from its top left corner. */
export interface PageRegion {
  pageIndex: number;
  rects: ViewRect[];
}

/** The point of a page that lies at the top left corner of the screen, in fractions of the page. */
export interface PdfPosition {
  pageIndex: number;
  /** Negative when the page starts below the top of the screen. */
  y: number;
  /** Absent when the horizontal scroll offset is to stay as it is. */
  x?: number;
}

export interface PdfLocator extends PdfPosition {
  /** Present for a highlight or search match. `x` and `y` then locate its first rectangle. */
  regions?: PageRegion[];
}

/** Relative to the size at which a page fits the screen. */
export const MAX_PDF_ZOOM = 8;
/** A drag of this many points past the end of the document opens the end sheet. */
export const END_PULL_DISTANCE = 80;

const REGION_SCALE = 10_000;

/** Returns 1 for a zoom that is too close to it to be deliberate. */
export function snapPdfZoom(zoom: number): number {
  return zoom < 1.05 ? 1 : Math.min(zoom, MAX_PDF_ZOOM);
}

function parseNumbers(text: string): number[] {
  const numbers = text.split(',').map(Number);
  return numbers.every(Number.isFinite) ? numbers : [];
}

function parsePageIndex(text: string): number {
  return Math.max(1, Number(/^\d{1,9}/.exec(text)?.[0] ?? 1)) - 1;
}

function parseRegion(text: string): PageRegion {
  const rects = (text.split('~')[1] ?? '')
    .split(';')
    .map((rectText) => parseNumbers(rectText).map((value) => value / REGION_SCALE))
    .filter((values): values is [number, number, number, number] => values.length === 4)
    .map(([x, y, width, height]) => ({ x, y, width, height }));
  return { pageIndex: parsePageIndex(text), rects };
}

/** Accepts any string. An unknown suffix, such as a comic's `12:3`, means the top of the page. */
export function parsePdfLocator(locator: string): PdfLocator {
  const pageIndex = parsePageIndex(locator);
  const regions = locator.split('|').map(parseRegion);
  const firstRect = regions[0]?.rects[0];
  if (firstRect) return { pageIndex, y: firstRect.y, x: firstRect.x, regions };
  const [y = 0, x] = parseNumbers(locator.split('@')[1] ?? '');
  return { pageIndex, y, x };
}

export function formatPdfPosition({ pageIndex, y, x }: PdfPosition): string {
  const offsets = (x === undefined ? [y] : [y, x]).map((value) => Number(value.toFixed(4))).join();
  return offsets === '0' ? String(pageIndex + 1) : `${pageIndex + 1}@${offsets}`;
}

export function formatPdfRegions(regions: readonly PageRegion[]): string {
  const formatRect = ({ x, y, width, height }: ViewRect): string =>
    [x, y, width, height].map((value) => Math.round(value * REGION_SCALE)).join();
  return regions
    .map(({ pageIndex, rects }) => `${pageIndex + 1}~${rects.map(formatRect).join(';')}`)
    .join('|');
}

/** Returns the number of pages before `position`. Its integer part is the page index. */
export function getPageProgress({ pageIndex, y }: PdfPosition): number {
  return pageIndex + clampValue(y, 0, 0.9999);
}

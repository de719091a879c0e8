import type { Rect } from '@endleaf/contracts/geometry';
import { type Camera, type CameraLimits, clampCamera, projectRect } from '../stage/camera';
import type { LayoutContext } from './view-adapter';

/** Height over width of a page that has not loaded yet. */
const ESTIMATED_HEIGHT_RATIO = 1.5;
/** A taller page is a strip, which is unreadable when fitted to the screen. */
export const MAX_PAGE_HEIGHT_RATIO = 2.5;

export function getHeightRatio(pageIndex: number, context: LayoutContext): number {
  const size = context.getPageSize(pageIndex);
  return size ? size.height / size.width : ESTIMATED_HEIGHT_RATIO;
}

export function estimateTotalHeight(pageCount: number, width: number): number {
  return pageCount * width * ESTIMATED_HEIGHT_RATIO;
}

export function isTallPage(pageIndex: number, context: LayoutContext): boolean {
  return getHeightRatio(pageIndex, context) > MAX_PAGE_HEIGHT_RATIO;
}

/** Returns the pages shown together with `pageIndex`, in reading order. */
export function findSpread(pageIndex: number, context: LayoutContext): number[] {
  const { viewport, showsSpreads, pageCount } = context;
  const canPair = (index: number): boolean =>
    index > 0 &&
    index < pageCount &&
    getHeightRatio(index, context) >= 1 &&
    !isTallPage(index, context);
  if (!showsSpreads || viewport.width <= viewport.height || !canPair(pageIndex)) return [pageIndex];
  // Pairs are counted from the cover, or from the last page that was scanned as a whole spread.
  let runStart = pageIndex;
  while (canPair(runStart - 1)) runStart -= 1;
  const firstIndex = pageIndex - ((pageIndex - runStart) % 2);
  return canPair(firstIndex + 1) ? [firstIndex, firstIndex + 1] : [firstIndex];
}

/** Returns the unzoomed camera that has `scrollFraction` of `rect` above the viewport. */
export function getScrolledCamera(
  rect: Rect,
  scrollFraction: number,
  limits: CameraLimits,
): Camera {
  return clampCamera({ x: -rect.x, y: -rect.y - scrollFraction * rect.height, scale: 1 }, limits);
}

export function getScrollFraction(rect: Rect, camera: Camera): number {
  const { y, height } = projectRect(rect, camera);
  return Math.max(0, -y / height);
}

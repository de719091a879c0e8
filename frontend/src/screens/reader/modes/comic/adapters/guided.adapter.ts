import { clampValue, denormalizeRect, type Point, type Rect } from '@endleaf/contracts/geometry';
import { clampCamera } from '../stage/camera';
import { isTallPage, MAX_PAGE_HEIGHT_RATIO } from './page-geometry';
import { pageAdapter } from './page.adapter';
import type { LayoutContext, ViewAdapter, ViewState } from './view-adapter';

const PANEL_MARGIN = 6;
/** The viewport spans at least this fraction of the page width, so a small panel is not a blur. */
const MIN_VISIBLE_PAGE_FRACTION = 0.25;

/** Guided mode moves the camera over the page mode's row of single, whole pages. */
function getPageContext(context: LayoutContext): LayoutContext {
  return { ...context, pageFit: 'screen', showsSpreads: false };
}

/** A position from another mode or device may name no panel, or one that the page does not have. */
function resolvePanelIndex({ panelIndex }: ViewState, regions: Rect[]): number {
  return clampValue(panelIndex ?? 0, 0, regions.length - 1);
}

function containsPoint({ x, y, width, height }: Rect, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** One panel at a time. A page without panels is shown whole. */
export const guidedAdapter: ViewAdapter = {
  isPaged: true,
  computeLayout(state, context) {
    const layout = pageAdapter.computeLayout(state, getPageContext(context));
    const regions = context.getRegions(state.pageIndex) ?? [];
    const region = regions[resolvePanelIndex(state, regions)];
    if (!region || !context.getPageSize(state.pageIndex)) return layout;
    const { viewport, bounds: pageRect } = layout.limits;
    const bounds = denormalizeRect(region, pageRect);
    if (state.isOverview) {
      const y = (viewport.height - bounds.height) / 2 - bounds.y;
      return {
        ...layout,
        initialCamera: clampCamera({ ...layout.initialCamera, y }, layout.limits),
      };
    }
    // A long panel of a strip is unreadable when fitted to the screen, so it scrolls.
    const isScrolled =
      isTallPage(state.pageIndex, context) && bounds.height > bounds.width * MAX_PAGE_HEIGHT_RATIO;
    const minScale = Math.min(
      (viewport.width - 2 * PANEL_MARGIN) / bounds.width,
      (viewport.height - 2 * PANEL_MARGIN) / (isScrolled ? bounds.width : bounds.height),
      Math.min(viewport.width, viewport.height) /
        (Math.min(pageRect.width, pageRect.height) * MIN_VISIBLE_PAGE_FRACTION),
    );
    const limits = { viewport, bounds, minScale };
    // Going back arrives at the bottom of a panel that scrolls.
    const y = state.scrollFraction === 1 ? -Infinity : Infinity;
    return {
      pages: layout.pages,
      limits,
      initialCamera: clampCamera({ x: 0, y, scale: minScale }, limits),
      focusRect: bounds,
    };
  },
  describeProgress(state, camera, context) {
    const progress = pageAdapter.describeProgress(state, camera, getPageContext(context));
    const { pageIndex } = state;
    const regions = context.getRegions(pageIndex);
    if (!regions) return { ...progress, isAtEnd: false };
    if (regions.length === 0)
      return { ...progress, position: { ...progress.position, panelIndex: null } };
    const panelIndex = resolvePanelIndex(state, regions);
    const readPageCount = pageIndex + (panelIndex + 1) / regions.length;
    return {
      position: { pageIndex, panelIndex, scrollFraction: progress.position.scrollFraction },
      pageIndices: [pageIndex],
      panelCount: regions.length,
      readPageCount,
      isAtEnd: readPageCount === context.pageCount,
    };
  },
  getAdjacentState(state, direction, context) {
    const isForward = direction === 'forward';
    const regions = context.getRegions(state.pageIndex);
    if (!regions) return 'pending';
    const panelIndex = resolvePanelIndex(state, regions) + (isForward ? 1 : -1);
    if (regions[panelIndex])
      return { ...state, panelIndex, scrollFraction: isForward ? 0 : 1, isOverview: false };
    const pageState = pageAdapter.getAdjacentState(state, direction, getPageContext(context));
    if (!pageState) return null;
    const panelCount = context.getRegions(pageState.pageIndex)?.length;
    if (panelCount === undefined) return 'pending';
    return panelCount === 0
      ? pageState
      : { ...pageState, panelIndex: isForward ? 0 : panelCount - 1 };
  },
  getDoubleTapState(state, point, context) {
    const regions = context.getRegions(state.pageIndex) ?? [];
    if (regions.length === 0) return null;
    if (!state.isOverview) return { ...state, isOverview: true };
    const pageRect = pageAdapter.computeLayout(state, getPageContext(context)).limits.bounds;
    const tappedIndex = regions.findIndex((region) =>
      containsPoint(denormalizeRect(region, pageRect), point),
    );
    return {
      ...state,
      panelIndex: tappedIndex < 0 ? state.panelIndex : tappedIndex,
      scrollFraction: 0,
      isOverview: false,
    };
  },
};

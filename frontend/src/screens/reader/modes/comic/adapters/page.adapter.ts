import type { Rect } from '@endleaf/contracts/geometry';
import {
  findSpread,
  getHeightRatio,
  getScrolledCamera,
  getScrollFraction,
  isTallPage,
} from './page-geometry';
import type {
  LayoutContext,
  PageFrame,
  TurnDirection,
  ViewAdapter,
  ViewState,
} from './view-adapter';

const SPREAD_GAP = 16;

function layOutSpread(
  { pageIndex, origin }: ViewState,
  context: LayoutContext,
): { pages: PageFrame[]; bounds: Rect } {
  const { viewport, isRightToLeft } = context;
  const pageIndices = findSpread(pageIndex, context);
  const widthRatio = pageIndices.reduce(
    (sum, index) => sum + 1 / getHeightRatio(index, context),
    0,
  );
  const fitsWidth = context.pageFit === 'width' || isTallPage(pageIndex, context);
  const height = Math.min(viewport.width / widthRatio, fitsWidth ? Infinity : viewport.height);
  const width = Math.min(viewport.width, height * widthRatio);
  const bounds = {
    x: origin + (viewport.width - width) / 2,
    y: Math.max(0, (viewport.height - height) / 2),
    width,
    height,
  };
  const pages = pageIndices.map((index, order) => {
    const pageWidth = height / getHeightRatio(index, context);
    const isOnLeft = (order === 0) !== isRightToLeft;
    return {
      pageIndex: index,
      rect: { ...bounds, x: isOnLeft ? bounds.x : bounds.x + width - pageWidth, width: pageWidth },
    };
  });
  return { pages, bounds };
}

function getAdjacentState(
  state: ViewState,
  direction: TurnDirection,
  context: LayoutContext,
): ViewState | null {
  const isForward = direction === 'forward';
  const spread = findSpread(state.pageIndex, context);
  const adjacentIndex = isForward ? Math.max(...spread) + 1 : Math.min(...spread) - 1;
  if (adjacentIndex < 0 || adjacentIndex >= context.pageCount) return null;
  const sign = isForward === context.isRightToLeft ? -1 : 1;
  return {
    pageIndex: Math.min(...findSpread(adjacentIndex, context)),
    panelIndex: null,
    // Going back arrives at the bottom of a page that is taller than the screen.
    scrollFraction: isForward ? 0 : 1,
    origin: state.origin + sign * (context.viewport.width + SPREAD_GAP),
    isOverview: false,
  };
}

/** One page or spread at a time, in a horizontal row. */
export const pageAdapter = {
  isPaged: true,
  getAdjacentState,
  computeLayout(state, context) {
    const { pages, bounds } = layOutSpread(state, context);
    const adjacentPages = (['forward', 'backward'] as const).flatMap((direction) => {
      const adjacentState = getAdjacentState(state, direction, context);
      return adjacentState ? layOutSpread(adjacentState, context).pages : [];
    });
    const limits = { viewport: context.viewport, bounds, minScale: 1 };
    return {
      pages: [...pages, ...adjacentPages],
      limits,
      initialCamera: getScrolledCamera(bounds, state.scrollFraction, limits),
      focusRect: null,
    };
  },
  describeProgress(state, camera, context) {
    const { pageIndex } = state;
    const pageIndices = findSpread(pageIndex, context);
    const readPageCount = Math.max(...pageIndices) + 1;
    const { bounds } = layOutSpread(state, context);
    const isTall = isTallPage(pageIndex, context);
    const scrollFraction = isTall ? getScrollFraction(bounds, camera) : 0;
    const isBottomVisible =
      (bounds.y + bounds.height) * camera.scale + camera.y < context.viewport.height + 1;
    return {
      position: {
        pageIndex,
        panelIndex: scrollFraction > 0 ? null : state.panelIndex,
        scrollFraction,
      },
      pageIndices,
      panelCount: 0,
      readPageCount,
      isAtEnd: readPageCount === context.pageCount && (!isTall || isBottomVisible),
    };
  },
} satisfies ViewAdapter;

import { projectRect } from '../stage/camera';
import {
  estimateTotalHeight,
  getHeightRatio,
  getScrolledCamera,
  getScrollFraction,
  isTallPage,
} from './page-geometry';
import type { LayoutContext, PageFrame, ViewAdapter, ViewState } from './view-adapter';

/** In landscape, a strip as wide as the screen would show only a sliver of each panel. */
const MAX_WIDTH_TO_VIEWPORT_HEIGHT = 1.25;
/** Pages are laid out for this many viewport heights on each side of the anchor page. */
const LAYOUT_EXTENT = 2;

function createFrame(pageIndex: number, y: number, context: LayoutContext): PageFrame {
  const { viewport } = context;
  const width = Math.min(viewport.width, viewport.height * MAX_WIDTH_TO_VIEWPORT_HEIGHT);
  return {
    pageIndex,
    rect: {
      x: (viewport.width - width) / 2,
      y,
      width,
      height: width * getHeightRatio(pageIndex, context),
    },
  };
}

function getBottom({ rect }: PageFrame): number {
  return rect.y + rect.height;
}

/** Lists the pages after `start` until one reaches down to `y`. */
function listFramesBelow(start: PageFrame, y: number, context: LayoutContext): PageFrame[] {
  const frames: PageFrame[] = [];
  for (let frame = start; getBottom(frame) <= y && frame.pageIndex < context.pageCount - 1;) {
    frame = createFrame(frame.pageIndex + 1, getBottom(frame), context);
    frames.push(frame);
  }
  return frames;
}

/** Lists the pages before `start`, nearest first, until one reaches up to `y`. */
function listFramesAbove(start: PageFrame, y: number, context: LayoutContext): PageFrame[] {
  const frames: PageFrame[] = [];
  for (let frame = start; frame.rect.y > y && frame.pageIndex > 0;) {
    const { pageIndex, rect } = createFrame(frame.pageIndex - 1, frame.rect.y, context);
    frame = { pageIndex, rect: { ...rect, y: rect.y - rect.height } };
    frames.push(frame);
  }
  return frames;
}

/** Lists the pages between two layout coordinates, from the top. */
function listFramesBetween(
  state: ViewState,
  top: number,
  bottom: number,
  context: LayoutContext,
): [PageFrame, ...PageFrame[]] {
  const anchor = createFrame(state.pageIndex, state.origin, context);
  const first =
    listFramesAbove(anchor, top, context).pop() ??
    listFramesBelow(anchor, top, context).pop() ??
    anchor;
  return [first, ...listFramesBelow(first, bottom, context)];
}

/**
 * All pages in one column. A page's height is an estimate until it loads, so the column is laid out
 * from an anchor page on screen: a correction above or below it moves nothing that the user sees.
 */
export const stripAdapter: ViewAdapter = {
  isPaged: false,
  getAdjacentState: () => null,
  computeLayout(state, context) {
    const { viewport, pageCount } = context;
    const anchor = createFrame(state.pageIndex, state.origin, context);
    const below = listFramesBelow(
      anchor,
      getBottom(anchor) + LAYOUT_EXTENT * viewport.height,
      context,
    );
    const above = listFramesAbove(anchor, anchor.rect.y - LAYOUT_EXTENT * viewport.height, context);
    const first = above.at(-1) ?? anchor;
    const last = below.at(-1) ?? anchor;
    const top = first.rect.y - estimateTotalHeight(first.pageIndex, anchor.rect.width);
    const bottom =
      getBottom(last) + estimateTotalHeight(pageCount - 1 - last.pageIndex, anchor.rect.width);
    const limits = {
      viewport,
      bounds: { ...anchor.rect, y: top, height: bottom - top },
      minScale: 1,
    };
    return {
      pages: [anchor, ...below, ...above],
      limits,
      initialCamera: getScrolledCamera(anchor.rect, state.scrollFraction, limits),
      focusRect: null,
    };
  },
  followCamera(state, { y, scale }, context) {
    const frames = listFramesBetween(
      state,
      -y / scale,
      (context.viewport.height - y) / scale,
      context,
    );
    const { pageIndex, rect } =
      frames.find((frame) => context.getPageSize(frame.pageIndex)) ?? frames[0];
    return { ...state, pageIndex, origin: rect.y, panelIndex: null };
  },
  describeProgress(state, camera, context) {
    const { viewport, pageCount } = context;
    const bottom = (viewport.height - camera.y) / camera.scale;
    const frames = listFramesBetween(state, -camera.y / camera.scale, bottom, context);
    const last = frames.at(-1) ?? frames[0];
    const isAtEnd = last.pageIndex === pageCount - 1 && getBottom(last) < bottom + 1;
    const isHalfVisible = (frame: PageFrame): boolean => {
      const { y, height } = projectRect(frame.rect, camera);
      return y + height >= Math.min(height, viewport.height) / 2;
    };
    const { pageIndex, rect } = isAtEnd ? last : (frames.find(isHalfVisible) ?? last);
    const isTall = isTallPage(pageIndex, context);
    return {
      position: {
        pageIndex,
        panelIndex: pageIndex === state.pageIndex ? state.panelIndex : null,
        scrollFraction: isTall ? getScrollFraction(rect, camera) : 0,
      },
      pageIndices: [pageIndex],
      panelCount: 0,
      readPageCount:
        pageIndex + (isTall && !isAtEnd ? Math.min(1, (bottom - rect.y) / rect.height) : 1),
      isAtEnd,
    };
  },
};

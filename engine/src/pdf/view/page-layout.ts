import type { Rect, Size } from '@endleaf/contracts/geometry';

const PAGE_GAP = 8;

export interface LayoutParameters {
  /** Each page's height divided by its width. */
  heightRatios: readonly number[];
  viewportSize: Size;
  zoom: number;
  pixelRatio: number;
}

/** Positions of the pages in the scrolled content, in CSS pixels. */
export interface PageLayout {
  contentSize: Size;
  getPageRect(pageIndex: number): Rect;
  /** Returns the last page that starts at or above `y`. */
  findPageIndex(y: number): number;
}

/** Canvases are sharp only when their edges fall on device pixels. */
function snapLength(length: number, pixelRatio: number): number {
  return Math.floor(length * pixelRatio + 1e-6) / pixelRatio;
}

/** Stacks the pages. At zoom 1, each page has the width of the viewport. */
export function createContinuousLayout(parameters: LayoutParameters): PageLayout {
  const { heightRatios, viewportSize, zoom, pixelRatio } = parameters;
  const width = snapLength(viewportSize.width * zoom, pixelRatio);
  const gap = snapLength(PAGE_GAP, pixelRatio);
  const heights = heightRatios.map((ratio) => snapLength(Math.max(1, width * ratio), pixelRatio));
  const stackHeight = heights.reduce((sum, height) => sum + height + gap, -gap);
  let nextTop = snapLength(Math.max(0, viewportSize.height - stackHeight) / 2, pixelRatio);
  const tops = heights.map((height) => {
    const top = nextTop;
    nextTop += height + gap;
    return top;
  });
  return {
    contentSize: { width, height: Math.max(stackHeight, viewportSize.height) },
    getPageRect: (index) => ({ x: 0, y: tops[index] ?? 0, width, height: heights[index] ?? 0 }),
    findPageIndex: (y) =>
      Math.max(
        0,
        tops.findLastIndex((top) => top <= y),
      ),
  };
}

/** Centres one page, which fits the viewport at zoom 1. Its neighbours lie outside the content. */
export function createSinglePageLayout(
  { heightRatios, viewportSize, zoom, pixelRatio }: LayoutParameters,
  currentIndex: number,
): PageLayout {
  function fitPage(index: number): { rect: Rect; frame: Size } {
    const ratio = heightRatios[index] ?? 1;
    const fittedWidth = Math.min(viewportSize.width, viewportSize.height / ratio) * zoom;
    const width = snapLength(Math.max(1, fittedWidth), pixelRatio);
    const height = snapLength(Math.max(1, fittedWidth * ratio), pixelRatio);
    const frame = {
      width: Math.max(width, viewportSize.width),
      height: Math.max(height, viewportSize.height),
    };
    const x = snapLength((frame.width - width) / 2, pixelRatio);
    const y = snapLength((frame.height - height) / 2, pixelRatio);
    return { rect: { x, y, width, height }, frame };
  }
  const contentSize = fitPage(currentIndex).frame;
  return {
    contentSize,
    getPageRect(index) {
      const { rect, frame } = fitPage(index);
      const distance = (index > currentIndex ? contentSize.width : frame.width) + PAGE_GAP;
      return { ...rect, x: rect.x + (index - currentIndex) * distance };
    },
    findPageIndex: () => currentIndex,
  };
}

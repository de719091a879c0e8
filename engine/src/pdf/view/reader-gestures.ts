import {
  END_PULL_DISTANCE,
  MAX_PDF_ZOOM,
  snapPdfZoom,
} from '@endleaf/contracts/engine/pdf-locator';
import { clampValue, denormalizeRect, type Point } from '@endleaf/contracts/geometry';
import { measureDistance } from '../geometry';
import { findPageColumn } from '../text/text-column';
import type { DocumentViewport } from './document-viewport';
import type { DragHandler, GestureListeners } from './gesture-recognizer';
import type { TapTarget } from './page-overlay';
import type { PagePool } from './page-pool';
import type { ContentTransform } from './scroll-area';

/** Citation links are a few pixels wide, so a tap this close to a target hits it. */
const TAP_TOLERANCE = 10;
/** In the single-page layout, a tap within this fraction of either side turns the page. */
const EDGE_FRACTION = 0.15;
const DOUBLE_TAP_ZOOM = 2.5;
const COLUMN_ZOOM_RANGE = { min: 1.15, max: 5 };
const COLUMN_PADDING = 10;
const SWIPE = { minDistance: 24, minSpeed: 0.3, commitFraction: 0.25 };

export interface GestureActions {
  activateTarget(target: TapTarget | null): void;
  /** `dragOffset` is how far the finger has already moved the page. */
  turnPage(step: 1 | -1, dragOffset?: number): void;
  reportZoom(): void;
  reportEnd(): void;
}

/** Maps gestures to zooming, page turns and taps on links and highlights. */
export function createGestureListeners(
  viewport: DocumentViewport,
  pool: PagePool,
  actions: GestureActions,
): GestureListeners {
  const { area } = viewport;

  function findTapTarget(point: Point): TapTarget | null {
    let nearest: TapTarget | null = null;
    let nearestDistance = TAP_TOLERANCE;
    for (const target of pool.pages.flatMap((page) => page.overlay.listTapTargets())) {
      const distance = Math.min(...target.rects.map((rect) => measureDistance(point, rect)));
      if (distance < nearestDistance) [nearest, nearestDistance] = [target, distance];
    }
    return nearest;
  }

  /** Returns the zoom that fits the text column at `point`, and the screen x that centres it. */
  function fitColumn(point: Point): { zoom: number; x: number } | null {
    const { pageIndex, x, y } = viewport.findPagePoint(point);
    const text = pool.findPage(pageIndex)?.overlay.textLayer?.text;
    const fractions = text && findPageColumn(text, { x, y });
    if (!fractions) return null;
    const column = denormalizeRect(fractions, viewport.getSheetRect(pageIndex));
    const zoom = (area.viewport.width - 2 * COLUMN_PADDING) / column.width;
    if (zoom < COLUMN_ZOOM_RANGE.min || zoom > COLUMN_ZOOM_RANGE.max) return null;
    return { zoom, x: COLUMN_PADDING + (point.x - column.x) * zoom };
  }

  function applyZoom(zoom: number, start: ContentTransform, screenPoint: Point): void {
    viewport.zoomTo(zoom, start, screenPoint);
    actions.reportZoom();
  }

  function startSwipe(step: 1 | -1): DragHandler {
    let offset = 0;
    return {
      onMove({ x }) {
        offset = Math.sign(x) === step ? 0 : x;
        area.previewTransform(area.createTranslation(offset));
      },
      onEnd({ x }, durationMs) {
        const distance = -step * x;
        const isFlick = distance > SWIPE.minDistance && distance / durationMs > SWIPE.minSpeed;
        if (isFlick || distance > area.viewport.width * SWIPE.commitFraction)
          actions.turnPage(step, offset);
        else area.animateFrom(area.createTranslation(offset));
      },
    };
  }

  return {
    onImmediateTap(point) {
      const { isSinglePage, zoom } = viewport.getState();
      const offCenter = point.x / area.viewport.width - 0.5;
      const isAtEdge = Math.abs(offCenter) > 0.5 - EDGE_FRACTION;
      if (!isSinglePage || zoom > 1 || !isAtEdge || findTapTarget(point)) return false;
      actions.turnPage(offCenter > 0 ? 1 : -1);
      return true;
    },
    onTap: (point) => actions.activateTarget(findTapTarget(point)),
    onDoubleTap(point) {
      const start = area.createAnchor(point);
      if (viewport.getState().zoom > 1) return applyZoom(1, start, point);
      const { zoom, x } = fitColumn(start.contentPoint) ?? { zoom: DOUBLE_TAP_ZOOM, x: point.x };
      applyZoom(zoom, start, { x, y: point.y });
    },
    onPinchStart(startCenter) {
      const { zoom } = viewport.getState();
      let transform = area.createAnchor(startCenter);
      return {
        onMove(screenPoint, scale) {
          // The content follows a little past the limits, and springs back.
          const limitedScale = clampValue(scale, 0.8 / zoom, (1.2 * MAX_PDF_ZOOM) / zoom);
          transform = { ...transform, screenPoint, scale: limitedScale };
          area.previewTransform(transform);
        },
        onEnd() {
          applyZoom(snapPdfZoom(zoom * transform.scale), transform, transform.screenPoint);
        },
      };
    },
    onDragStart({ x, y }) {
      if (viewport.getState().isSinglePage) {
        const step = x < 0 ? 1 : -1;
        return Math.abs(x) > Math.abs(y) && !area.canScroll('x', step) ? startSwipe(step) : null;
      }
      if (area.canScroll('y', 1)) return null;
      return { onEnd: (translation) => translation.y < -END_PULL_DISTANCE && actions.reportEnd() };
    },
  };
}

import type { Point } from '@endleaf/contracts/geometry';
import { LINK_ATTRIBUTE } from '../epub/sanitize-section';
import { PaginatedRenderer } from '../renderers/paginated-renderer';
import type { Step } from '../renderers/renderer.types';
import { ScrolledRenderer } from '../renderers/scrolled-renderer';
import type { BookNavigator } from '../session/book-navigator';
import type { SectionView } from '../view/section-view';
import { type Drag, GestureRecognizer } from './gesture-recognizer';
import type { ImageViewer } from './image-viewer';
import { PanZoom } from './pan-zoom';

const TAP_ZONE_FRACTION = 0.3;
const MIN_SWIPE_DISTANCE = 30;
const MIN_ZOOMABLE_SIZE = 48;
const CLICK_DELAY_MS = 700;
/** Note markers are far smaller than a finger, so each gets a touch target of 44 by 44. */
const MARKER_TOUCH_RADIUS = 22;
const MAX_MARKER_LENGTH = 6;
const KEY_STEPS: Record<string, Step> = { PageDown: 1, ' ': 1, PageUp: -1 };

export interface PageInputOptions {
  stage: HTMLElement;
  navigator: BookNavigator;
  imageViewer: ImageViewer;
  hasSelection: () => boolean;
  clearSelection: () => void;
  /** Returns false when no highlight is at the point, which is in the view's coordinates. */
  pressHighlight: (view: SectionView, point: Point) => boolean;
  onLinkPress: (link: Element) => void;
  onToggleBars: () => void;
}

function findLink(view: SectionView, { x, y }: Point): Element | null {
  return view.document.elementFromPoint(x, y)?.closest(`[${LINK_ATTRIBUTE}]`) ?? null;
}

function findNearbyMarker(view: SectionView, { x, y }: Point): Element | null {
  const measureGap = (link: Element): number => {
    const { left, right, top, bottom } = link.getBoundingClientRect();
    return Math.max(Math.abs(x - (left + right) / 2), Math.abs(y - (top + bottom) / 2));
  };
  const markers = [...view.document.querySelectorAll(`[${LINK_ATTRIBUTE}]`)].filter(
    (link) =>
      link.textContent.length <= MAX_MARKER_LENGTH &&
      link.hasChildNodes() &&
      measureGap(link) <= MARKER_TOUCH_RADIUS,
  );
  return markers.sort((first, second) => measureGap(first) - measureGap(second))[0] ?? null;
}

/** Turns gestures and keys into page turns, zooming and presses on the book's content. */
export class PageInput {
  private readonly options: PageInputOptions;
  private readonly stageZoom: PanZoom;
  private readonly recognizer: GestureRecognizer;
  /** The state when the finger went down. A tap that ends a selection or a fling does nothing else. */
  private press = { hadSelection: false, wasScrolling: false, wasAtEnd: false };
  private lastTapTime = -Infinity;
  private wasEdgeTap = false;

  constructor(options: PageInputOptions) {
    this.options = options;
    this.stageZoom = new PanZoom(options.stage);
    this.recognizer = new GestureRecognizer({
      onPress: () => {
        const { renderer } = options.navigator;
        const isScrolled = renderer instanceof ScrolledRenderer;
        this.press = {
          hadSelection: options.hasSelection(),
          wasScrolling: isScrolled && renderer.isScrolling(),
          wasAtEnd: isScrolled && renderer.isAtEnd(),
        };
      },
      onTap: (point, view) => this.handleTap(point, view),
      onDrag: (drag) => this.handleDrag(drag),
      onDragEnd: (drag) => this.handleDragEnd(drag),
      onPinch: ({ center, movement, scaleFactor }) => {
        this.getZoom()?.panBy(movement);
        this.getZoom()?.zoomBy(scaleFactor, center);
      },
    });
    this.attachListeners();
  }

  /** Listens in the frame of `view`, or without one in the engine's document. */
  attachListeners(view?: SectionView): void {
    const target = view?.document ?? document;
    this.recognizer.attachListeners(view);
    target.addEventListener('keydown', (event) => this.handleKey(event));
    // Quick clicks at an edge turn pages. Elsewhere a double click selects a word.
    target.addEventListener(
      'mousedown',
      (event) => event.detail > 1 && this.wasEdgeTap && event.preventDefault(),
    );
    target.addEventListener('click', (event) => {
      const link = (event.target as Element).closest(`[${LINK_ATTRIBUTE}]`);
      if (!link) return;
      event.preventDefault();
      // A click without a tap comes from a keyboard or a screen reader.
      if (performance.now() - this.lastTapTime > CLICK_DELAY_MS) this.options.onLinkPress(link);
    });
    // Dragging a selection handle or moving the focus scrolls a frame, even with hidden overflow.
    target.addEventListener('scroll', () => target.defaultView?.scrollTo(0, 0));
    // Scrolling cancels pointer events, so a pull past the end of the book is read from touch events.
    let touchStartY = 0;
    const getTouchY = (event: TouchEvent): number => event.changedTouches[0]?.screenY ?? 0;
    target.addEventListener('touchstart', (event) => (touchStartY = getTouchY(event)), {
      passive: true,
    });
    target.addEventListener('touchend', (event) => {
      if (
        this.press.wasAtEnd &&
        !this.options.hasSelection() &&
        touchStartY - getTouchY(event) > 2 * MIN_SWIPE_DISTANCE
      )
        this.turnPage(1);
    });
  }

  resetZoom(): void {
    this.stageZoom.resetZoom();
  }

  private getPaginatedRenderer(): PaginatedRenderer | null {
    const { renderer } = this.options.navigator;
    return renderer instanceof PaginatedRenderer && !this.options.imageViewer.isOpen()
      ? renderer
      : null;
  }

  private getZoom(): PanZoom | null {
    if (this.options.imageViewer.isOpen()) return this.options.imageViewer.zoom;
    return this.getPaginatedRenderer()?.isFixedLayout() ? this.stageZoom : null;
  }

  private turnPage(step: Step): void {
    void this.options.navigator.turnPage(step);
  }

  private handleTap(point: Point, view: SectionView | undefined): void {
    const { imageViewer, hasSelection, clearSelection, pressHighlight, onLinkPress, onToggleBars } =
      this.options;
    this.lastTapTime = performance.now();
    if (imageViewer.isOpen()) return imageViewer.handleTap(point);
    if (this.press.hadSelection) return clearSelection();
    if (this.press.wasScrolling || hasSelection()) return;

    const framePoint = view?.getFramePoint(point) ?? point;
    const link = view && (findLink(view, framePoint) ?? findNearbyMarker(view, framePoint));
    if (link) return onLinkPress(link);
    if (view && pressHighlight(view, framePoint)) return;

    const renderer = this.getPaginatedRenderer();
    const centerDistance = innerWidth / 2 - point.x;
    this.wasEdgeTap = Math.abs(centerDistance) > innerWidth * (0.5 - TAP_ZONE_FRACTION);
    if (renderer && this.wasEdgeTap) return this.turnPage(renderer.getSwipeStep(centerDistance));

    const image = view?.document
      .elementFromPoint(framePoint.x, framePoint.y)
      ?.closest('img[src], svg');
    const isCover =
      view?.content.index === 0 && view.content.root.hasAttribute('data-endleaf-picture-page');
    const isZoomable =
      image &&
      !isCover &&
      !renderer?.isFixedLayout() &&
      Math.min(image.clientWidth, image.clientHeight) >= MIN_ZOOMABLE_SIZE;
    if (isZoomable) imageViewer.showImage(image);
    else onToggleBars();
  }

  private handleDrag({ translation, movement }: Drag): void {
    const zoom = this.getZoom();
    if (zoom?.isZoomed()) zoom.panBy(movement);
    else if (!this.options.hasSelection()) this.getPaginatedRenderer()?.dragPage(translation.x);
  }

  private handleDragEnd(drag: Drag | null): void {
    const renderer = this.getPaginatedRenderer();
    if (!renderer) return;
    const { x = 0, y = 0 } = drag?.translation ?? {};
    const isReversed = (drag?.movement.x ?? 0) * Math.sign(x) < -2;
    const isSwipe = Math.abs(x) >= Math.max(MIN_SWIPE_DISTANCE, Math.abs(y) / 2) && !isReversed;
    if (!isSwipe || this.stageZoom.isZoomed() || this.options.hasSelection())
      return renderer.releasePage();
    void this.options.navigator
      .turnPage(renderer.getSwipeStep(x))
      .finally(() => renderer.releasePage());
  }

  private handleKey(event: KeyboardEvent): void {
    const fingerDirection = { ArrowLeft: 1, ArrowRight: -1 }[event.key];
    const step = fingerDirection
      ? this.getPaginatedRenderer()?.getSwipeStep(fingerDirection)
      : KEY_STEPS[event.key];
    if (!step || event.shiftKey || this.options.imageViewer.isOpen()) return;
    event.preventDefault();
    this.turnPage(step);
  }
}

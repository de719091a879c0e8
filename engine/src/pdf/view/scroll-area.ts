import { clampValue, type Point, type Rect, type Size } from '@endleaf/contracts/geometry';
import { createBox } from './dom';

/** Browsers cap an element's height, so only a window of the content scrolls natively. */
const WINDOW_STEP = 200_000;
const WINDOW_HEIGHT = 3 * WINDOW_STEP;
const SETTLE_DELAY_MS = 120;
/** Above this speed, in pixels per millisecond, a page leaves the screen before it is drawn. */
const FLING_SPEED = 7;
const TRANSITION = { duration: 220, easing: 'cubic-bezier(0.2, 0, 0, 1)' };

/** Shows the content scaled about `contentPoint`, with that point at `screenPoint`. */
export interface ContentTransform {
  scale: number;
  contentPoint: Point;
  screenPoint: Point;
}

export interface ScrollListeners {
  /** Not called for a scroll that `scrollTo` or a resize causes. */
  onUserScroll(): void;
  onSettle(): void;
  onResize(): void;
}

/** A natively scrolled area. Positions are in CSS pixels from the top left of the whole content. */
export class ScrollArea {
  /** The parent of the pages. Its origin is `windowTop` below the top of the content. */
  readonly surface = createBox('surface');
  private readonly sizer = createBox('sizer', this.surface);
  readonly element = createBox('scroller', this.sizer);
  windowTop = 0;
  isScrolling = false;
  isFlinging = false;
  private size: Size;
  private contentSize: Size = { width: 0, height: 0 };
  private offset: Point = { x: 0, y: 0 };
  private scrolledAt = 0;
  private touchCount = 0;
  private settleTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners: ScrollListeners;

  constructor(listeners: ScrollListeners) {
    this.listeners = listeners;
    this.element.tabIndex = 0;
    document.body.append(this.element);
    this.size = this.measureSize() ?? { width: 1, height: 1 };
    this.element.addEventListener('scroll', (event) => this.handleScroll(event.timeStamp));
    for (const type of ['touchstart', 'touchend', 'touchcancel'] as const) {
      const countTouches = (event: TouchEvent): void => {
        this.touchCount = event.touches.length;
        if (this.isScrolling) this.scheduleSettle();
      };
      this.element.addEventListener(type, countTouches, { passive: true });
    }
    new ResizeObserver(() => this.detectResize()).observe(this.element);
  }

  get viewport(): Rect {
    return { x: this.offset.x, y: this.offset.y + this.windowTop, ...this.size };
  }

  canScroll(axis: 'x' | 'y', direction: number): boolean {
    const extent = axis === 'x' ? 'width' : 'height';
    const position = this.viewport[axis];
    return (direction < 0 ? position : this.contentSize[extent] - this.size[extent] - position) > 2;
  }

  scrollTo(contentSize: Size, position: Point): void {
    const x = clampValue(position.x, 0, contentSize.width - this.size.width);
    const y = clampValue(position.y, 0, contentSize.height - this.size.height);
    this.windowTop = Math.max(0, Math.floor(y / WINDOW_STEP) - 1) * WINDOW_STEP;
    this.resizeContent(contentSize);
    const { element } = this;
    const top = y - this.windowTop;
    if (Math.abs(element.scrollLeft - x) >= 0.5 || Math.abs(element.scrollTop - top) >= 0.5)
      element.scrollTo(x, top);
    this.offset = { x: element.scrollLeft, y: element.scrollTop };
  }

  /**
   * Keeps the screen still after the content above it grew by `deltaY`. During a scroll it moves
   * the window instead of the scroll offset, because setting the offset ends momentum on iOS.
   */
  compensateGrowth(contentSize: Size, deltaY: number): void {
    this.windowTop += deltaY;
    const isTopMisaligned = this.windowTop !== 0 && this.viewport.y < 3 * this.size.height;
    if (!this.isScrolling || isTopMisaligned) this.scrollTo(contentSize, this.readPosition());
    else this.resizeContent(contentSize);
  }

  /** Ends the scroll state, so that the pages of a jump are drawn at once. */
  stopScrolling(): void {
    clearTimeout(this.settleTimer);
    this.isScrolling = false;
    this.isFlinging = false;
  }

  /** Returns the identity transform about the content under `screenPoint`. */
  createAnchor(screenPoint: Point): ContentTransform {
    const { x, y } = this.viewport;
    return { scale: 1, contentPoint: { x: x + screenPoint.x, y: y + screenPoint.y }, screenPoint };
  }

  createTranslation(offsetX: number): ContentTransform {
    return { scale: 1, contentPoint: this.viewport, screenPoint: { x: offsetX, y: 0 } };
  }

  /** Shows a gesture's intermediate state without a new layout. */
  previewTransform(transform: ContentTransform): void {
    this.surface.getAnimations().forEach((animation) => animation.cancel());
    this.surface.style.transform = this.formatTransform(transform);
  }

  /** Ends a preview, and animates from `transform` to the layout. */
  animateFrom(transform: ContentTransform): void {
    this.surface.style.transform = '';
    if (matchMedia('(prefers-reduced-motion: reduce)').matches) return;
    this.surface.animate({ transform: [this.formatTransform(transform), 'none'] }, TRANSITION);
  }

  private formatTransform({ scale, contentPoint, screenPoint }: ContentTransform): string {
    const x = screenPoint.x + this.offset.x - scale * contentPoint.x;
    const y = screenPoint.y + this.offset.y - scale * (contentPoint.y - this.windowTop);
    return `translate(${x}px, ${y}px) scale(${scale})`;
  }

  private readPosition(): Point {
    return { x: this.element.scrollLeft, y: this.element.scrollTop + this.windowTop };
  }

  private resizeContent(contentSize: Size): void {
    this.contentSize = contentSize;
    this.sizer.style.width = `${contentSize.width}px`;
    this.sizer.style.height = `${Math.min(WINDOW_HEIGHT, contentSize.height - this.windowTop)}px`;
  }

  /** Returns null while the view is hidden. */
  private measureSize(): Size | null {
    const { width, height } = this.element.getBoundingClientRect();
    return width > 0 && height > 0 ? { width, height } : null;
  }

  /** Returns whether the size changed, or the view is hidden. */
  private detectResize(): boolean {
    const size = this.measureSize();
    if (size?.width === this.size.width && size.height === this.size.height) return false;
    this.size = size ?? { width: 1, height: 1 };
    if (size) this.listeners.onResize();
    return true;
  }

  private handleScroll(time: number): void {
    if (this.detectResize()) return;
    const { scrollLeft: x, scrollTop: y } = this.element;
    const distance = Math.hypot(x - this.offset.x, y - this.offset.y);
    if (distance < 1) return;
    this.isFlinging = this.isScrolling && distance / (time - this.scrolledAt) > FLING_SPEED;
    this.isScrolling = true;
    this.offset = { x, y };
    this.scrolledAt = time;
    this.scheduleSettle();
    this.listeners.onUserScroll();
  }

  private scheduleSettle(): void {
    clearTimeout(this.settleTimer);
    this.settleTimer = setTimeout(() => {
      this.isFlinging = false;
      this.isScrolling = this.touchCount > 0;
      if (!this.isScrolling) this.scrollTo(this.contentSize, this.readPosition());
      this.listeners.onSettle();
    }, SETTLE_DELAY_MS);
  }
}

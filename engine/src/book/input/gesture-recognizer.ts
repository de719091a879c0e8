import type { Point } from '@endleaf/contracts/geometry';
import type { SectionView } from '../view/section-view';

const TAP_SLOP = 10;
const MAX_TAP_DURATION_MS = 450;
const NATIVE_CONTROLS = 'audio, video, summary, button, input, select, textarea';

export interface Drag {
  /** The movement since the finger went down. */
  translation: Point;
  /** The movement since the previous event. */
  movement: Point;
}

/** All points are in window coordinates. */
export interface GestureHandlers {
  onPress(): void;
  onTap(point: Point, view: SectionView | undefined): void;
  onDrag(drag: Drag): void;
  /** `drag` is null when the browser or a second finger took over. */
  onDragEnd(drag: Drag | null): void;
  onPinch(pinch: { center: Point; movement: Point; scaleFactor: number }): void;
}

const subtractPoints = (end: Point, start: Point): Point => ({
  x: end.x - start.x,
  y: end.y - start.y,
});
const measureDistance = (first: Point, second: Point): number =>
  Math.hypot(first.x - second.x, first.y - second.y);

/** Recognises taps, drags and pinches across the engine's document and the section frames. */
export class GestureRecognizer {
  private readonly handlers: GestureHandlers;
  private readonly pointers = new Map<number, Point>();
  private press: { point: Point; time: number; drag?: Drag } | null = null;
  private wasTap = false;

  constructor(handlers: GestureHandlers) {
    this.handlers = handlers;
  }

  /** Listens in the frame of `view`, or without one in the engine's document. */
  attachListeners(view?: SectionView): void {
    const target = view?.document ?? document;
    const getPoint = ({ clientX: x, clientY: y }: PointerEvent): Point =>
      view?.getWindowRect({ x, y, width: 0, height: 0 }) ?? { x, y };
    target.addEventListener('pointerdown', (event) => this.handleDown(event, getPoint(event)));
    target.addEventListener('pointermove', (event) => this.handleMove(event, getPoint(event)));
    target.addEventListener('pointerup', (event) => this.handleUp(event, view));
    target.addEventListener('pointercancel', (event) => {
      this.pointers.delete(event.pointerId);
      this.cancelPress();
    });
    // Without this, a quick second tap selects a word, and a tap is followed by a click.
    target.addEventListener(
      'touchend',
      (event) => this.wasTap && event.cancelable && event.preventDefault(),
    );
    target.addEventListener('dragstart', (event) => event.preventDefault());
  }

  private cancelPress(): void {
    if (this.press?.drag) this.handlers.onDragEnd(null);
    this.press = null;
  }

  private handleDown(event: PointerEvent, point: Point): void {
    if (event.isPrimary) this.pointers.clear();
    this.cancelPress();
    this.wasTap = false;
    if (event.button !== 0 || (event.target as Element).closest(NATIVE_CONTROLS)) return;
    this.pointers.set(event.pointerId, point);
    if (this.pointers.size > 1) return;
    this.press = { point, time: event.timeStamp };
    this.handlers.onPress();
  }

  private handleMove(event: PointerEvent, point: Point): void {
    const previousPoint = this.pointers.get(event.pointerId);
    if (!previousPoint) return;
    this.pointers.set(event.pointerId, point);
    const movement = subtractPoints(point, previousPoint);
    const otherPoint = [...this.pointers.values()].find((candidate) => candidate !== point);
    if (otherPoint) {
      this.handlers.onPinch({
        center: { x: (point.x + otherPoint.x) / 2, y: (point.y + otherPoint.y) / 2 },
        movement: { x: movement.x / 2, y: movement.y / 2 },
        scaleFactor:
          measureDistance(point, otherPoint) /
          Math.max(1, measureDistance(previousPoint, otherPoint)),
      });
    } else if (
      this.press &&
      (this.press.drag || measureDistance(point, this.press.point) > TAP_SLOP)
    ) {
      // A mouse drag selects text.
      if (event.pointerType === 'mouse') return this.cancelPress();
      this.press.drag = { translation: subtractPoints(point, this.press.point), movement };
      this.handlers.onDrag(this.press.drag);
    }
  }

  private handleUp(event: PointerEvent, view: SectionView | undefined): void {
    const { press } = this;
    this.pointers.delete(event.pointerId);
    this.press = null;
    if (press?.drag) return this.handlers.onDragEnd(press.drag);
    if (!press || event.timeStamp - press.time > MAX_TAP_DURATION_MS) return;
    this.wasTap = true;
    this.handlers.onTap(press.point, view);
  }
}

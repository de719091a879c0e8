import type { Point } from '@endleaf/contracts/geometry';
import { getSelectedRange } from './dom';

const DOUBLE_TAP_INTERVAL_MS = 260;
const MAX_TAP_DISTANCE = 40;
const DRAG_THRESHOLD = 8;

export interface PinchHandler {
  onMove(center: Point, scale: number): void;
  onEnd(): void;
}

export interface DragHandler {
  /** Present when the drag replaces native scrolling. */
  onMove?(translation: Point): void;
  /** `translation` is zero when the system cancelled the drag. */
  onEnd(translation: Point, durationMs: number): void;
}

export interface GestureListeners {
  /** Returns true if it handled the tap, which then does not wait for a second tap. */
  onImmediateTap(point: Point): boolean;
  onTap(point: Point): void;
  onDoubleTap(point: Point): void;
  onPinchStart(center: Point): PinchHandler;
  onDragStart(translation: Point): DragHandler | null;
}

function isNearPoint(first: Point, second: Point): boolean {
  return Math.hypot(first.x - second.x, first.y - second.y) < MAX_TAP_DISTANCE;
}

function recognizeTaps(element: HTMLElement, listeners: GestureListeners): void {
  let pendingTap: { point: Point; timer: ReturnType<typeof setTimeout> } | null = null;
  let pressPoint: Point | null = null;
  let hadSelection = false;
  let isSecondTap = false;

  element.addEventListener('pointerdown', ({ clientX, clientY }) => {
    pressPoint = { x: clientX, y: clientY };
    hadSelection = getSelectedRange() !== null;
    isSecondTap = pendingTap !== null && isNearPoint(pressPoint, pendingTap.point);
    if (isSecondTap) clearTimeout(pendingTap?.timer);
    pendingTap = null;
  });
  // A double tap zooms, and must not also select a word.
  element.addEventListener('mousedown', (event) => event.detail > 1 && event.preventDefault());
  // Unlike `pointerup`, `click` is not sent for a touch that stops a fling or starts a selection.
  element.addEventListener('click', ({ clientX: x, clientY: y }) => {
    const point = { x, y };
    // A mouse also clicks at the end of a drag that selects text.
    const isDrag = pressPoint !== null && !isNearPoint(point, pressPoint);
    pressPoint = null;
    if (isDrag) return;
    if (hadSelection) return document.getSelection()?.removeAllRanges();
    if (getSelectedRange()) return;
    if (isSecondTap) return listeners.onDoubleTap(point);
    if (listeners.onImmediateTap(point)) return;
    const timer = setTimeout(() => {
      if (pendingTap?.timer === timer) pendingTap = null;
      listeners.onTap(point);
    }, DOUBLE_TAP_INTERVAL_MS);
    pendingTap = { point, timer };
  });
}

function measureTouches({ 0: first, 1: second = first }: TouchList): Point & { span: number } {
  if (!first || !second) return { x: 0, y: 0, span: 0 };
  return {
    x: (first.clientX + second.clientX) / 2,
    y: (first.clientY + second.clientY) / 2,
    span: Math.max(1, Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY)),
  };
}

/** Uses touch events, because pointer events end when native scrolling begins. */
function recognizeMovements(element: HTMLElement, listeners: GestureListeners): void {
  let start = { x: 0, y: 0, span: 0, time: 0 };
  let translation: Point = { x: 0, y: 0 };
  let pinch: PinchHandler | null = null;
  let drag: DragHandler | null = null;
  let canStartDrag = false;

  function endGesture(event: TouchEvent): void {
    const isCompleted = event.type === 'touchend';
    pinch?.onEnd();
    drag?.onEnd(isCompleted ? translation : { x: 0, y: 0 }, event.timeStamp - start.time);
    [pinch, drag, canStartDrag] = [null, null, false];
  }

  function startGesture(event: TouchEvent): void {
    endGesture(event);
    start = { ...measureTouches(event.touches), time: event.timeStamp };
    canStartDrag = event.touches.length === 1;
    if (event.touches.length === 2) pinch = listeners.onPinchStart(start);
  }

  function continueGesture(event: TouchEvent): void {
    const current = measureTouches(event.touches);
    translation = { x: current.x - start.x, y: current.y - start.y };
    if (canStartDrag && Math.hypot(translation.x, translation.y) > DRAG_THRESHOLD) {
      canStartDrag = false;
      drag = getSelectedRange() ? null : listeners.onDragStart(translation);
    }
    pinch?.onMove(current, current.span / start.span);
    drag?.onMove?.(translation);
    if ((pinch || drag?.onMove) && event.cancelable) event.preventDefault();
  }

  element.addEventListener('touchstart', startGesture, { passive: true });
  element.addEventListener('touchmove', continueGesture, { passive: false });
  element.addEventListener('touchend', endGesture);
  element.addEventListener('touchcancel', endGesture);
}

export function recognizeGestures(element: HTMLElement, listeners: GestureListeners): void {
  recognizeTaps(element, listeners);
  recognizeMovements(element, listeners);
}

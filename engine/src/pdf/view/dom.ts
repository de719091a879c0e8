import type { Rect, Size } from '@endleaf/contracts/geometry';

export function createBox(className: string, ...children: Node[]): HTMLDivElement {
  const element = document.createElement('div');
  element.className = className;
  element.append(...children);
  return element;
}

/** Positions `element` in pixels, or in fractions of its parent. */
export function positionElement<Target extends HTMLElement>(
  element: Target,
  rect: Rect,
  unit: 'pixels' | 'fractions',
): Target {
  const formatLength = (value: number): string =>
    unit === 'pixels' ? `${value}px` : `${value * 100}%`;
  element.style.left = formatLength(rect.x);
  element.style.top = formatLength(rect.y);
  element.style.width = formatLength(rect.width);
  element.style.height = formatLength(rect.height);
  return element;
}

export function createCanvas({ width, height }: Size): HTMLCanvasElement {
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(width);
  canvas.height = Math.ceil(height);
  return canvas;
}

export function getCanvasContext(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  const context = canvas.getContext('2d');
  if (!context)
    throw new Error(`2D context unavailable: width=${canvas.width}, height=${canvas.height}`);
  return context;
}

/** WebKit counts a canvas against its memory limit until it is collected or resized to nothing. */
export function releaseCanvas(canvas: HTMLCanvasElement): void {
  canvas.remove();
  canvas.width = 0;
  canvas.height = 0;
}

export function getSelectedRange(): Range | null {
  const selection = document.getSelection();
  return selection && !selection.isCollapsed ? selection.getRangeAt(0) : null;
}

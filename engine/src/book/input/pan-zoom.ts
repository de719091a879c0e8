import { clampValue, type Point } from '@endleaf/contracts/geometry';

const MAX_SCALE = 6;

/** Zooms an element that is positioned in the window, and keeps its original area covered. */
export class PanZoom {
  private readonly element: HTMLElement;
  private scale = 1;
  private translation: Point = { x: 0, y: 0 };

  constructor(element: HTMLElement) {
    this.element = element;
  }

  isZoomed(): boolean {
    return this.scale > 1.02;
  }

  /** Keeps the content under `center`, a point in window coordinates, where it is. */
  zoomBy(scaleFactor: number, center: Point): void {
    const scale = clampValue(this.scale * scaleFactor, 1, MAX_SCALE);
    const growth = scale / this.scale - 1;
    this.scale = scale;
    this.panBy({
      x: (this.translation.x + this.element.offsetLeft - center.x) * growth,
      y: (this.translation.y + this.element.offsetTop - center.y) * growth,
    });
  }

  panBy(movement: Point): void {
    const clampAxis = (value: number, size: number): number =>
      clampValue(value, size * (1 - this.scale), 0);
    const x = clampAxis(this.translation.x + movement.x, this.element.offsetWidth);
    const y = clampAxis(this.translation.y + movement.y, this.element.offsetHeight);
    this.translation = { x, y };
    this.element.style.transform = `translate(${x}px, ${y}px) scale(${this.scale})`;
  }

  resetZoom(): void {
    this.scale = 1;
    this.translation = { x: 0, y: 0 };
    this.element.style.transform = '';
  }
}

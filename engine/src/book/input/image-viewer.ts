import type { BookLabels } from '@endleaf/contracts/engine/book';
import type { Point } from '@endleaf/contracts/geometry';
import { PanZoom } from './pan-zoom';

const DOUBLE_TAP_INTERVAL_MS = 280;
const DOUBLE_TAP_SCALE = 2.5;

/** Shows one illustration over the page. A double tap zooms, and a single tap closes. */
export class ImageViewer {
  readonly zoom: PanZoom;
  private readonly dialog = document.body.appendChild(document.createElement('dialog'));
  private readonly canvas = this.dialog.appendChild(document.createElement('figure'));
  private readonly onOpenChange: (isOpen: boolean) => void;
  private closeTimerId = 0;

  constructor(labels: BookLabels, onOpenChange: (isOpen: boolean) => void) {
    this.onOpenChange = onOpenChange;
    this.zoom = new PanZoom(this.canvas);
    this.dialog.ariaLabel = labels.imageViewer;
    const closeButton = this.dialog.appendChild(document.createElement('button'));
    closeButton.ariaLabel = labels.closeImage;
    closeButton.innerHTML =
      '<svg viewBox="0 0 24 24" aria-hidden="true"><path d="M6 6l12 12M18 6L6 18"/></svg>';
    closeButton.onclick = () => this.closeImage();
    this.dialog.onclose = () => onOpenChange(false);
  }

  isOpen(): boolean {
    return this.dialog.open;
  }

  /** `source` is an `img` or `svg` element of a section. */
  showImage(source: Element): void {
    const bitmap = source.querySelector(':scope > image:only-child');
    const { width, height } = (bitmap ?? source).getBoundingClientRect();
    const image = new Image();
    image.alt = source.getAttribute('alt') ?? '';
    image.src =
      source.getAttribute('src') ??
      bitmap?.getAttribute('href') ??
      `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(source))}`;
    const setAspectRatio = (): void =>
      image.style.setProperty(
        '--aspect-ratio',
        String(image.naturalWidth / image.naturalHeight || width / height),
      );
    setAspectRatio();
    image.onload = setAspectRatio;
    this.canvas.replaceChildren(image);
    this.zoom.resetZoom();
    this.dialog.showModal();
    this.onOpenChange(true);
  }

  closeImage(): void {
    clearTimeout(this.closeTimerId);
    this.closeTimerId = 0;
    this.dialog.close();
    this.canvas.replaceChildren();
  }

  handleTap(point: Point): void {
    if (this.closeTimerId === 0) {
      this.closeTimerId = window.setTimeout(() => this.closeImage(), DOUBLE_TAP_INTERVAL_MS);
      return;
    }
    clearTimeout(this.closeTimerId);
    this.closeTimerId = 0;
    if (this.zoom.isZoomed()) this.zoom.resetZoom();
    else this.zoom.zoomBy(DOUBLE_TAP_SCALE, point);
  }
}

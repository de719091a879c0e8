import type { ViewRect } from '@endleaf/contracts/engine/reader';
import type { Point } from '@endleaf/contracts/geometry';
import type { SectionContent } from '../model/book.types';
import type { TextSpan } from '../model/section-text';
import type { PageLayout } from './page-layout';

/**
 * One section in its own frame. Distances run along the reading direction from the start of the
 * section, and page N of a paginated section starts at N times `pageLength`.
 */
export abstract class SectionView {
  readonly content: SectionContent;
  readonly frame = document.createElement('iframe');
  readonly document: Document;
  pageCount = 1;
  pageLength = 1;
  /** The size that the section occupies on the stage. */
  width = 0;
  height = 0;

  constructor(content: SectionContent, stage: HTMLElement, title: string) {
    this.content = content;
    this.frame.title = title;
    this.frame.dataset.sectionIndex = String(content.index);
    // WebKit delivers no events to a frame without allow-scripts: https://webkit.org/b/218086
    this.frame.setAttribute('sandbox', 'allow-same-origin allow-scripts');
    this.frame.setAttribute('scrolling', 'no');
    // Screen readers follow the document order.
    const nextFrame = [...stage.querySelectorAll('iframe')].find(
      ({ dataset }) => Number(dataset.sectionIndex) > content.index,
    );
    stage.insertBefore(this.frame, nextFrame ?? null);
    // The frame's initial document inherits the Content Security Policy, and needs no navigation.
    this.document = this.frame.contentDocument as Document;
    this.document.open();
    this.document.write('<!doctype html><html></html>');
    this.document.close();
  }

  /** Call once the content's styles are rewritten, because the frame applies them at once. */
  mountContent(): void {
    this.document.documentElement.replaceWith(this.content.root);
  }

  abstract applyLayout(layout: PageLayout): void;

  /** Shows a page, displaced sideways by `shift` pixels during a swipe. */
  abstract showPage(pageIndex: number, shift: number): void;

  abstract measureOffset(offset: number): number;

  /** Returns the text between two distances. */
  abstract findSpan(startDistance: number, endDistance: number): TextSpan;

  setVisible(isVisible: boolean): void {
    this.frame.style.visibility = isVisible ? 'visible' : '';
  }

  /** Converts a rectangle in the frame to window coordinates. */
  getWindowRect({ x, y, width, height }: ViewRect): ViewRect {
    const { origin, scale } = this.getTransform();
    return {
      x: origin.x + x * scale,
      y: origin.y + y * scale,
      width: width * scale,
      height: height * scale,
    };
  }

  /** Converts a point in window coordinates to the frame's. */
  getFramePoint({ x, y }: Point): Point {
    const { origin, scale } = this.getTransform();
    return { x: (x - origin.x) / scale, y: (y - origin.y) / scale };
  }

  protected setFrameBounds({ x, y, width, height }: ViewRect): void {
    Object.assign(this.frame.style, {
      left: `${x}px`,
      top: `${y}px`,
      width: `${width}px`,
      height: `${height}px`,
    });
  }

  private getTransform(): { origin: Point; scale: number } {
    const rect = this.frame.getBoundingClientRect();
    return { origin: rect, scale: rect.width / this.frame.offsetWidth || 1 };
  }
}

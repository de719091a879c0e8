import type { TextSpan } from '../model/section-text';
import type { PageLayout } from './page-layout';
import {
  applyReflowableStyles,
  installReflowableStyles,
  type PublisherTraits,
} from './reflowable-styles';
import { SectionView } from './section-view';
import { TextGeometry } from './text-geometry';

export class ReflowableView extends SectionView {
  private traits: PublisherTraits | undefined;
  private hasPages = true;
  private readonly geometry = new TextGeometry(this.content, (rect) => this.projectRect(rect));

  applyLayout(layout: PageLayout): void {
    const { stageWidth, stageHeight } = layout;
    const isPaginated = layout.appearance.flow === 'paginated';
    const setFrameSize = (width: number, height: number): void => {
      [this.width, this.height] = [width, height];
      this.setFrameBounds({ x: Math.floor((stageWidth - width) / 2), y: 0, width, height });
    };
    if (!this.traits) setFrameSize(layout.textFrameWidth, stageHeight);
    this.traits ??= installReflowableStyles(this.content);
    const { isVertical } = this.traits;
    setFrameSize(isVertical ? stageWidth : layout.textFrameWidth, stageHeight);
    if (!isPaginated || !this.content.root.style.transform) this.showPage(0, 0);
    applyReflowableStyles(this.content, this.traits, layout, this.width);

    this.hasPages = isPaginated || isVertical;
    this.pageLength = isVertical ? stageHeight : this.width;
    this.pageCount = this.hasPages
      ? Math.floor(this.geometry.measureEnd() / this.pageLength) + 1
      : 1;
    if (!isPaginated)
      setFrameSize(
        this.width,
        isVertical ? this.pageCount * stageHeight : this.content.root.offsetHeight,
      );
  }

  showPage(pageIndex: number, shift: number): void {
    const distance = pageIndex * this.pageLength;
    const [x, y] = this.traits?.isVertical
      ? [0, -distance]
      : [this.traits?.isRightToLeft ? distance : -distance, 0];
    // A 3D transform moves the page on the compositor, which is worth its memory only during a swipe.
    this.content.root.style.transform =
      shift === 0 ? `translate(${x}px, ${y}px)` : `translate3d(${x + shift}px, ${y}px, 0)`;
  }

  measureOffset(offset: number): number {
    if (offset <= this.geometry.findOffset(0)) return 0;
    return this.geometry.measureOffset(offset)?.distance ?? this.geometry.measureEnd();
  }

  findSpan(startDistance: number, endDistance: number): TextSpan {
    // All text of a page has the distance of the page's start, and counts when most of the page is in view.
    const tolerance = this.hasPages ? this.pageLength / 2 : 1;
    return {
      start: this.geometry.findOffset(startDistance - tolerance),
      end: this.geometry.findOffset(endDistance - tolerance),
    };
  }

  private projectRect({ left, right, top, width, height }: DOMRect): number {
    if (!this.hasPages) return top;
    // Glyphs can hang into the margin, and a box can overflow its column, so this samples just inside the leading edge.
    const inset = Math.min(8, (this.traits?.isVertical ? height : width) / 2);
    const edge = this.traits?.isVertical
      ? top
      : this.traits?.isRightToLeft
        ? this.width - right
        : left;
    return Math.floor((edge + inset) / this.pageLength) * this.pageLength;
  }
}

import type { TextSpan } from '../model/section-text';
import type { PageLayout } from './page-layout';
import { SectionView } from './section-view';

/** A pre-paginated page, scaled to fit the stage or its half of a spread. */
export class FixedView extends SectionView {
  private layout: PageLayout | undefined;
  private side: 'left' | 'right' | 'center' = 'center';

  applyLayout(layout: PageLayout): void {
    this.layout = layout;
    const isPaginated = layout.appearance.flow === 'paginated';
    const side = isPaginated ? this.side : 'center';
    const { stageWidth, stageHeight } = layout;
    const [width, height] = this.findPageSize() ?? [stageWidth, stageHeight];
    const scale = Math.min(stageWidth / (side === 'center' ? 1 : 2) / width, stageHeight / height);
    const x = stageWidth / 2 - width * scale * { left: 1, center: 0.5, right: 0 }[side];
    this.setFrameBounds({ x, y: (stageHeight - height * scale) / 2, width, height });
    Object.assign(this.frame.style, { scale: String(scale), translate: '', background: 'white' });
    Object.assign(this.content.root.style, {
      overflow: 'hidden',
      touchAction: isPaginated ? 'none' : 'pan-y',
      webkitTextSizeAdjust: 'none',
    });
    this.content.body.style.margin ||= '0';
    this.width = stageWidth;
    this.height = this.pageLength = Math.ceil(height * scale);
  }

  setSide(side: FixedView['side']): void {
    if (side === this.side) return;
    this.side = side;
    if (this.layout) this.applyLayout(this.layout);
  }

  showPage(_pageIndex: number, shift: number): void {
    this.frame.style.translate = `${shift}px`;
  }

  measureOffset(): number {
    return 0;
  }

  findSpan(): TextSpan {
    return { start: 0, end: this.content.text.value.length };
  }

  private findPageSize(): [number, number] | undefined {
    const viewport =
      this.document.querySelector('meta[name="viewport"]')?.getAttribute('content') ?? '';
    const getViewportValue = (name: string): number =>
      Number(new RegExp(`${name}\\s*=\\s*([\\d.]+)`).exec(viewport)?.[1]);
    const viewBox = this.document.querySelector('svg')?.viewBox.baseVal;
    const image = this.document.querySelector('img');
    const candidates: [number, number][] = [
      [getViewportValue('width'), getViewportValue('height')],
      [viewBox?.width ?? 0, viewBox?.height ?? 0],
      [image?.naturalWidth ?? 0, image?.naturalHeight ?? 0],
    ];
    return candidates.find(([width, height]) => width > 0 && height > 0);
  }
}

import type { TextSelection } from '@endleaf/contracts/engine/reader';
import type { BookProgress } from '../model/book-progress';
import type { SectionView } from '../view/section-view';
import { getVisibleBounds } from './span-rects';

const SETTLE_DELAY_MS = 180;

/** Reports the selection once it stops changing, and reports none while its handles move. */
export class SelectionTracker {
  private readonly progress: BookProgress;
  private readonly onChange: (selection: TextSelection | null) => void;
  private selectedView: SectionView | null = null;
  private isReported = false;
  private timerId = 0;

  constructor(progress: BookProgress, onChange: (selection: TextSelection | null) => void) {
    this.progress = progress;
    this.onChange = onChange;
  }

  attachListeners(view: SectionView): void {
    view.document.addEventListener('selectionchange', () => {
      if (view.document.getSelection()?.type === 'Range') {
        if (view !== this.selectedView) this.clearSelection();
        this.selectedView = view;
      } else if (view === this.selectedView) {
        this.selectedView = null;
      }
      this.scheduleReport();
    });
  }

  hasSelection(): boolean {
    return this.selectedView?.frame.isConnected ?? false;
  }

  clearSelection(): void {
    this.selectedView?.document.getSelection()?.removeAllRanges();
    this.selectedView = null;
    this.scheduleReport();
  }

  /** Call also after the selected text has moved on screen. */
  scheduleReport(): void {
    clearTimeout(this.timerId);
    if (this.isReported) this.onChange(null);
    this.isReported = false;
    const view = this.selectedView;
    if (view) this.timerId = window.setTimeout(() => this.reportSelection(view), SETTLE_DELAY_MS);
  }

  private reportSelection(view: SectionView): void {
    const selection = view.document.getSelection();
    if (selection?.type !== 'Range') return;
    const { content } = view;
    const { start, end } = content.text.getSpan(selection.getRangeAt(0));
    const selectedText = content.text.value.slice(start, end);
    const span = {
      start: end - selectedText.trimStart().length,
      end: start + selectedText.trimEnd().length,
    };
    const quote = content.text.getQuote(span);
    if (quote === '') return;
    const position = { content, offset: span.start };
    this.isReported = true;
    this.onChange({
      locator: content.createLocator(span),
      quote,
      percent: this.progress.getPercent(position),
      sectionLabel: this.progress.getSectionLabel(position),
      rect: getVisibleBounds(view, span),
    });
  }
}

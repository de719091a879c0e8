import type { TextSelection } from '@endleaf/contracts/engine/reader';
import { splitSentences } from '../../speech/split-sentences';
import type { BookProgress } from '../model/book-progress';
import type { TextSpan } from '../model/section-text';
import { PaginatedRenderer } from '../renderers/paginated-renderer';
import type { SectionView } from '../view/section-view';
import type { BookNavigator } from './book-navigator';
import { getVisibleBounds } from './span-rects';

const SETTLE_DELAY_MS = 180;
const SENTENCE_SEARCH_LENGTH = 2000;

export interface SelectionTrackerOptions {
  navigator: BookNavigator;
  progress: BookProgress;
  onChange: (selection: TextSelection | null) => void;
}

/** Returns the selected span without its surrounding white space. */
function getSelectedSpan({ document, content: { text } }: SectionView): TextSpan | null {
  const selection = document.getSelection();
  if (selection?.type !== 'Range') return null;
  const { start, end } = text.getSpan(selection.getRangeAt(0));
  const selectedText = text.value.slice(start, end);
  return {
    start: end - selectedText.trimStart().length,
    end: start + selectedText.trimEnd().length,
  };
}

/** Returns the first sentence end after `offset`, or `offset` when no word follows. */
function findSentenceEnd(text: string, offset: number): number {
  const followingText = text.slice(offset, offset + SENTENCE_SEARCH_LENGTH);
  const sentence = splitSentences(followingText).find(({ start, end }) =>
    /[\p{L}\p{N}]/u.test(followingText.slice(start, end)),
  );
  return offset + followingText.slice(0, sentence?.end ?? 0).trimEnd().length;
}

/** Reports the selection once it stops changing, and reports none while its handles move. */
export class SelectionTracker {
  private readonly options: SelectionTrackerOptions;
  private selectedView: SectionView | null = null;
  private isReported = false;
  private timerId = 0;

  constructor(options: SelectionTrackerOptions) {
    this.options = options;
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
    if (this.isReported) this.options.onChange(null);
    this.isReported = false;
    const view = this.selectedView;
    if (view) this.timerId = window.setTimeout(() => this.reportSelection(view), SETTLE_DELAY_MS);
  }

  async extendSelection(): Promise<void> {
    const view = this.selectedView;
    const span = view && getSelectedSpan(view);
    if (!view || !span) return;
    const { text } = view.content;
    if (this.findExtension(view, span) === 'nextPage') await this.options.navigator.turnPage(1);
    const range = text.createRange({ ...span, end: findSentenceEnd(text.value, span.end) });
    if (!range) return;
    view.document
      .getSelection()
      ?.setBaseAndExtent(
        range.startContainer,
        range.startOffset,
        range.endContainer,
        range.endOffset,
      );
  }

  private findExtension({ content }: SectionView, span: TextSpan): TextSelection['extension'] {
    const { renderer } = this.options.navigator;
    if (!(renderer instanceof PaginatedRenderer)) return undefined;
    const pageSpan = renderer.listVisibleSpans().find((visible) => visible.content === content);
    const sentenceEnd = findSentenceEnd(content.text.value, span.end);
    if (!pageSpan || sentenceEnd === span.end) return undefined;
    if (sentenceEnd > pageSpan.end) return 'nextPage';
    return span.start < pageSpan.start ? 'nextSentence' : undefined;
  }

  private reportSelection(view: SectionView): void {
    const { progress, onChange } = this.options;
    const { content } = view;
    const span = getSelectedSpan(view);
    const quote = span && content.text.getQuote(span);
    if (!span || !quote) return;
    const position = { content, offset: span.start };
    this.isReported = true;
    onChange({
      locator: content.createLocator(span),
      quote,
      percent: progress.getPercent(position),
      sectionLabel: progress.getSectionLabel(position),
      rect: getVisibleBounds(view, span),
      extension: this.findExtension(view, span),
    });
  }
}

import type { PdfMatch } from '@endleaf/contracts/engine/pdf';
import { MAX_LISTED_MATCH_COUNT } from '@endleaf/contracts/limits';
import type { PdfSource } from '../pdf-source';
import { type PageText, readPageText } from './text-runs';
import { findPageMatches } from './text-search';

/** Pages are requested in batches, so that the parser does not idle between round trips. */
const BATCH_PAGE_COUNT = 4;
const REPORT_INTERVAL_MS = 150;
const MAX_CACHED_RUN_COUNT = 200_000;

/** Searches page by page. The extracted text is kept, because each keystroke is a new query. */
export class DocumentSearch {
  private readonly source: PdfSource;
  private readonly pageCount: number;
  private readonly cachedPages = new Map<number, PageText>();
  private cachedRunCount = 0;

  constructor(source: PdfSource, pageCount: number) {
    this.source = source;
    this.pageCount = pageCount;
  }

  async findMatches(
    pattern: RegExp,
    signal: AbortSignal,
    reportMatches: (matches: PdfMatch[]) => Promise<void>,
  ): Promise<void> {
    const pendingMatches: PdfMatch[] = [];
    let remainingCount = MAX_LISTED_MATCH_COUNT;
    let reportedAt = -Infinity;
    for (let start = 0; start < this.pageCount && remainingCount > 0; start += BATCH_PAGE_COUNT) {
      const length = Math.min(BATCH_PAGE_COUNT, this.pageCount - start);
      const pages = await Promise.all(
        Array.from({ length }, (_, offset) => this.loadPage(start + offset)),
      );
      if (signal.aborted) return;
      const matches = pages.flatMap((page) => (page ? findPageMatches(page, pattern) : []));
      pendingMatches.push(...matches.slice(0, remainingCount).map(({ match }) => match));
      remainingCount -= matches.length;
      if (pendingMatches.length > 0 && performance.now() - reportedAt > REPORT_INTERVAL_MS) {
        await reportMatches(pendingMatches.splice(0));
        reportedAt = performance.now();
      }
    }
    if (pendingMatches.length > 0) await reportMatches(pendingMatches);
  }

  /** Returns null for a page that fails to parse. */
  private async loadPage(pageIndex: number): Promise<PageText | null> {
    const cachedPage = this.cachedPages.get(pageIndex);
    if (cachedPage) return cachedPage;
    const page = await this.source.readPage(pageIndex, readPageText).catch(() => null);
    if (page && this.cachedRunCount < MAX_CACHED_RUN_COUNT) {
      this.cachedPages.set(pageIndex, page);
      this.cachedRunCount += page.runs.length;
    }
    return page;
  }
}

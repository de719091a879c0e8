import type { PageRequest } from './page-cache';

interface PageWindowOptions<Value> {
  /** Never rejects: a failure is a value too. */
  loadValue: (request: PageRequest) => Promise<Value>;
  disposeValue?: (value: Value) => void;
  onLoad: () => void;
}

/** Holds one value per page for a moving set of pages, and cancels or disposes the others. */
export class PageWindow<Value> {
  private readonly options: PageWindowOptions<Value>;
  private readonly slots = new Map<number, { controller: AbortController; value?: Value }>();

  constructor(options: PageWindowOptions<Value>) {
    this.options = options;
  }

  getValue(pageIndex: number): Value | undefined {
    return this.slots.get(pageIndex)?.value;
  }

  /**
   * Keeps the values of `retainedIndices` only, and starts loading `requestedIndices`, a subset in
   * descending priority.
   */
  setPages(retainedIndices: readonly number[], requestedIndices = retainedIndices): void {
    for (const [pageIndex, { controller, value }] of this.slots) {
      if (retainedIndices.includes(pageIndex)) continue;
      this.slots.delete(pageIndex);
      controller.abort();
      if (value !== undefined) this.options.disposeValue?.(value);
    }
    for (const [rank, pageIndex] of requestedIndices.entries()) {
      if (!this.slots.has(pageIndex)) void this.loadSlot(pageIndex, -rank);
    }
  }

  private async loadSlot(pageIndex: number, priority: number): Promise<void> {
    const controller = new AbortController();
    this.slots.set(pageIndex, { controller });
    const value = await this.options.loadValue({ pageIndex, priority, signal: controller.signal });
    if (controller.signal.aborted) return this.options.disposeValue?.(value);
    this.slots.set(pageIndex, { controller, value });
    this.options.onLoad();
  }
}

/** Lists `pageIndex`, then the pages after it, then the pages before it, nearest first. */
export function listNearbyPages({
  pageIndex,
  pageCount,
  aheadCount,
  behindCount,
}: Record<'pageIndex' | 'pageCount' | 'aheadCount' | 'behindCount', number>): number[] {
  return [
    ...Array.from({ length: aheadCount + 1 }, (_, distance) => pageIndex + distance),
    ...Array.from({ length: behindCount }, (_, distance) => pageIndex - distance - 1),
  ].filter((index) => index >= 0 && index < pageCount);
}

import { clampValue } from '@endleaf/contracts/geometry';
import type { JumpTarget } from '../reading-mode';

export interface ComicPosition {
  pageIndex: number;
  panelIndex: number | null;
  /** The fraction of a tall page's height that lies above the viewport. */
  scrollFraction: number;
}

/** Reads `12`, `12:3` and `12@0.25`, and the page number that starts any PDF locator. */
export function parseLocator(locator: string, pageCount: number): ComicPosition {
  const [, page = 1, panel, fraction = 0] = /^(\d+)(?::([1-9]\d*)|@(0\.\d+))?/.exec(locator) ?? [];
  return {
    pageIndex: clampValue(Number(page) - 1, 0, pageCount - 1),
    panelIndex: panel === undefined ? null : Number(panel) - 1,
    scrollFraction: Number(fraction),
  };
}

export function formatLocator({ pageIndex, panelIndex, scrollFraction }: ComicPosition): string {
  if (panelIndex !== null) return `${pageIndex + 1}:${panelIndex + 1}`;
  const fraction = Math.floor(scrollFraction * 10_000) / 10_000;
  return fraction > 0 ? `${pageIndex + 1}@${fraction}` : String(pageIndex + 1);
}

export function resolveJumpTarget(target: JumpTarget, pageCount: number): ComicPosition {
  if ('locator' in target) return parseLocator(target.locator, pageCount);
  const pageIndex =
    'pageIndex' in target ? target.pageIndex : Math.round((target.percent / 100) * pageCount) - 1;
  return {
    pageIndex: clampValue(pageIndex, 0, pageCount - 1),
    panelIndex: null,
    scrollFraction: 0,
  };
}

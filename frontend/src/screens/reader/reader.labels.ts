import type { ReaderLocation } from '@endleaf/contracts/engine/reader';
import { i18n } from '../../shared/i18n/i18n';
import type { OpenedDocument } from './modes/reading-mode';

type PageList = Pick<NonNullable<OpenedDocument['pages']>, 'count' | 'labels'>;

const t = i18n.getFixedT(null, 'reader');

export function getPageLabel(pageIndex: number, pages: PageList | undefined): string {
  return pages?.labels?.[pageIndex] || String(pageIndex + 1);
}

/** Resolves typed text to a page index: a printed label first, then a page number. */
export function findPageIndex(text: string, pages: PageList): number | null {
  const query = text.normalize('NFKC').trim().toLowerCase();
  if (query === '') return null;
  const labelIndex = pages.labels?.findIndex((label) => label.toLowerCase() === query) ?? -1;
  if (labelIndex >= 0) return labelIndex;
  const pageNumber = /^\d+$/.test(query) ? Number(query) : 0;
  return pageNumber >= 1 && pageNumber <= pages.count ? pageNumber - 1 : null;
}

export function describePagePosition(pageIndex: number, pages: PageList): string {
  const values = {
    label: getPageLabel(pageIndex, pages),
    number: pageIndex + 1,
    pageCount: pages.count,
  };
  return t(values.label === String(values.number) ? 'pageOfCount' : 'labelledPageOfCount', values);
}

export function describePercent(percent: number): string {
  return t('percent', { percent: Math.round(percent) });
}

export function describeDuration(totalMinutes: number): string {
  const minutes = Math.max(1, Math.round(totalMinutes));
  return minutes < 60
    ? t('minutes', { minutes })
    : t('hoursAndMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

/** Returns the page and chapter of a location, such as "Page 12 · Methods". */
export function describeSection(
  { sectionLabel, pageIndex }: Pick<ReaderLocation, 'sectionLabel' | 'pageIndex'>,
  openedDocument: OpenedDocument | null,
): string {
  const pageLabel =
    pageIndex === undefined
      ? ''
      : t('page', { label: getPageLabel(pageIndex, openedDocument?.pages) });
  return [...new Set([pageLabel, sectionLabel])].filter(Boolean).join(' · ');
}

import type { ReaderLocation } from '@endleaf/contracts/engine/reader';
import { i18n } from '../../../../shared/i18n/i18n';
import type { ViewProgress } from './adapters/view-adapter';
import { formatLocator, parseLocator } from './comic-locator';

const t = i18n.getFixedT(null, 'comic');

function describePanel({ position, panelCount }: ViewProgress): string {
  return panelCount === 0
    ? ''
    : t('panel', { panelNumber: (position.panelIndex ?? 0) + 1, panelCount });
}

/** Returns the accessible name of what is on screen, such as "Page 3, Panel 2 of 6". */
export function describeView(progress: ViewProgress): string {
  const [firstNumber = 1, secondNumber] = progress.pageIndices.map((pageIndex) => pageIndex + 1);
  const pageLabel =
    secondNumber === undefined
      ? t('page', { pageNumber: firstNumber })
      : t('spread', { firstNumber, secondNumber });
  return [pageLabel, describePanel(progress)].filter(Boolean).join(', ');
}

export function createLocation(
  progress: ViewProgress,
  { pageCount, bookmarkLocators }: { pageCount: number; bookmarkLocators: readonly string[] },
): ReaderLocation {
  const { position, pageIndices, panelCount, readPageCount, isAtEnd } = progress;
  const isOnScreen = (locator: string): boolean => {
    const { pageIndex, panelIndex } = parseLocator(locator, pageCount);
    return (
      pageIndices.includes(pageIndex) &&
      (panelCount === 0 || panelIndex === null || panelIndex === position.panelIndex)
    );
  };
  return {
    locator: formatLocator(position),
    percent: (readPageCount / pageCount) * 100,
    sectionLabel: describePanel(progress),
    pageIndex: position.pageIndex,
    visibleBookmarkLocators: bookmarkLocators.filter(isOnScreen),
    isAtEnd,
  };
}

import type { LibraryEntry } from '../../domain/library/library-query';
import { i18n } from '../../i18n/i18n';

// `useTranslation` copies the i18n instance on every mount, which is too slow for list cells.
const t = i18n.getFixedT(null, 'library');

export type EntryProgressValues = Pick<LibraryEntry, 'percent' | 'readStatus' | 'format'>;

/** An unread item has its format instead of a percentage. */
export function describeProgress({ percent, readStatus, format }: EntryProgressValues): string {
  if (readStatus === 'unread') return format.toUpperCase();
  return readStatus === 'finished' ? t('finishedBadge') : `${Math.round(percent)}%`;
}

export function describeSeries({ series, seriesIndex, volumeCount }: LibraryEntry): string | null {
  if (volumeCount > 1) return t('volumeCount', { count: volumeCount });
  return series === null || seriesIndex === null ? series : `${series} #${seriesIndex}`;
}

/** Returns the accessible name of an entry's cell. */
export function describeEntry(entry: LibraryEntry): string {
  const { title, authorLine, percent, readStatus, syncState } = entry;
  const progress =
    readStatus === 'reading'
      ? t('percentRead', { percent: Math.round(percent) })
      : t(`readStatuses.${readStatus}`);
  return [
    title,
    authorLine,
    describeSeries(entry),
    progress,
    syncState !== 'local' && t(`syncStates.${syncState}`),
  ]
    .filter(Boolean)
    .join(', ');
}

import type { LibraryEntry } from '../../domain/library/library-query';
import { i18n } from '../../i18n/i18n';
import type { ItemLayout } from '../../services/library/library.preferences';

// `useTranslation` copies the i18n instance on every mount, which is too slow for list cells.
const t = i18n.getFixedT(null, 'library');

export type EntryProgressValues = Pick<LibraryEntry, 'percent' | 'readStatus' | 'format'>;

/** An unread item has its format instead of a percentage. */
export function describeProgress({ percent, readStatus, format }: EntryProgressValues): string {
  if (readStatus === 'unread') return format.toUpperCase();
  return readStatus === 'finished' ? t('finishedBadge') : `${Math.round(percent)}%`;
}

/** Returns null for an item without a series, and for one whose title is the same text. */
function describeSeries({ title, series, seriesIndex, volumeCount }: LibraryEntry): string | null {
  if (volumeCount > 1) return t('volumeCount', { count: volumeCount });
  const text = series === null || seriesIndex === null ? series : `${series} #${seriesIndex}`;
  return text === title ? null : text;
}

/** A grid cell has room for one value. The series identifies a comic better than its writer does. */
export function describeSubtitle(entry: LibraryEntry, layout: ItemLayout): string {
  const values = [describeSeries(entry), entry.authorLine].filter(Boolean);
  if (layout === 'list') return values.join(' · ');
  return values.at(entry.kind === 'comic' ? 0 : -1) ?? '';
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

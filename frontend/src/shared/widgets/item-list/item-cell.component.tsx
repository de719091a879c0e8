import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/app-text/app-text.component';
import { Touchable } from '../../components/touchable/touchable.component';
import type { LibraryEntry } from '../../domain/library/library-query';
import type { ItemLayout } from '../../services/library/library.preferences';
import { EntryCover } from './entry-cover.component';
import { EntryProgress } from './entry-progress.component';
import { ROW_COVER_WIDTH, useItemCellStyles } from './item-cell.styles';

interface ItemCellProps extends LibraryEntry {
  layout: ItemLayout;
  width: number;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: (entry: LibraryEntry) => void;
  onLongPress?: (entry: LibraryEntry) => void;
}

function describeSeries(
  t: TFunction<'library'>,
  { series, seriesIndex, volumeCount }: LibraryEntry,
): string | null {
  if (volumeCount > 1) return t('volumeCount', { count: volumeCount });
  return series === null || seriesIndex === null
    ? series
    : t('seriesPosition', { series, index: seriesIndex });
}

export const ItemCell = memo(function ItemCell({
  layout,
  width,
  isSelected,
  onPress,
  onLongPress,
  ...entry
}: ItemCellProps): ReactElement {
  const { t } = useTranslation('library');
  const styles = useItemCellStyles();
  const { title, authorLine, percent, readStatus, syncState } = entry;
  const isGrid = layout === 'grid';
  const seriesText = describeSeries(t, entry);
  const labelParts = [
    title,
    authorLine,
    seriesText,
    readStatus === 'reading'
      ? t('percentRead', { percent: Math.round(percent) })
      : t(`readStatuses.${readStatus}`),
    syncState !== 'local' && t(`syncStates.${syncState}`),
  ];
  const progress = (
    <EntryProgress percent={percent} readStatus={readStatus} format={entry.format} />
  );
  return (
    <Touchable
      testID="item-cell"
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(entry)}
      onLongPress={onLongPress && (() => onLongPress(entry))}
      style={[isGrid ? styles.gridCell : styles.rowCell, { width }]}
    >
      <EntryCover entry={entry} width={isGrid ? width : ROW_COVER_WIDTH} isSelected={isSelected} />
      <View style={isGrid ? styles.gridText : styles.rowText}>
        {isGrid && progress}
        <AppText testID="cell-title" variant={isGrid ? 'captionBold' : 'heading'} numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {isGrid ? authorLine || seriesText : [seriesText, authorLine].filter(Boolean).join(' · ')}
        </AppText>
        {!isGrid && progress}
      </View>
    </Touchable>
  );
});

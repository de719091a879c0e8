import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/app-text/app-text.component';
import { Touchable } from '../../components/touchable/touchable.component';
import type { LibraryEntry } from '../../domain/library/library-query';
import type { ItemLayout } from '../../services/library/library.preferences';
import { EntryCover } from './entry-cover.component';
import { EntryProgress } from './entry-progress.component';
import { describeEntry, describeSubtitle } from './entry-text';
import { ROW_COVER_WIDTH, useItemCellStyles } from './item-cell.styles';
import { useTouchedValue } from './touched-value.hooks';

interface ItemCellProps extends LibraryEntry {
  layout: ItemLayout;
  width: number;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: (entry: LibraryEntry) => void;
  onLongPress?: (entry: LibraryEntry) => void;
}

export const ItemCell = memo(function ItemCell({
  layout,
  width,
  isSelected,
  onPress,
  onLongPress,
  ...entry
}: ItemCellProps): ReactElement {
  const styles = useItemCellStyles();
  const { title, percent, readStatus } = entry;
  const { touchHandlers, getTouchedValue } = useTouchedValue(entry);
  const isGrid = layout === 'grid';
  const progress = (
    <EntryProgress percent={percent} readStatus={readStatus} format={entry.format} />
  );
  return (
    <Touchable
      testID="item-cell"
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={describeEntry(entry)}
      {...touchHandlers}
      onPress={() => onPress(getTouchedValue())}
      onLongPress={onLongPress && (() => onLongPress(getTouchedValue()))}
      style={[isGrid ? styles.gridCell : styles.rowCell, { width }]}
    >
      <EntryCover entry={entry} width={isGrid ? width : ROW_COVER_WIDTH} isSelected={isSelected} />
      <View style={isGrid ? styles.gridText : styles.rowText}>
        {isGrid && progress}
        <AppText testID="cell-title" variant={isGrid ? 'captionBold' : 'heading'} numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {describeSubtitle(entry, layout)}
        </AppText>
        {!isGrid && progress}
      </View>
    </Touchable>
  );
});

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/app-text/app-text.component';
import { ProgressBar } from '../../components/progress-bar/progress-bar.component';
import type { LibraryEntry } from '../../domain/library/library-query';
import { useItemCellStyles } from './item-cell.styles';

/** A thin bar with the percentage. An unread item has its format there instead. */
export const EntryProgress = memo(function EntryProgress({
  percent,
  readStatus,
  format,
}: Pick<LibraryEntry, 'percent' | 'readStatus' | 'format'>): ReactElement {
  const { t } = useTranslation('library');
  const styles = useItemCellStyles();
  const isFinished = readStatus === 'finished';
  const text = readStatus === 'unread' ? format.toUpperCase() : `${Math.round(percent)}%`;
  return (
    <View style={styles.progress}>
      <View style={styles.progressBar}>
        <ProgressBar percent={percent} height={3} color={isFinished ? 'success' : 'accent'} />
      </View>
      <AppText variant="badge" color={isFinished ? 'success' : 'textSecondary'}>
        {isFinished ? t('finishedBadge') : text}
      </AppText>
    </View>
  );
});

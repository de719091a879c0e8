import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/app-text/app-text.component';
import { describeProgress, type EntryProgressValues } from './entry-text';
import { useItemCellStyles } from './item-cell.styles';

/** `ProgressBar` measures itself and holds animated values, which is too slow for recycled cells. */
const ProgressTrack = memo(function ProgressTrack({
  percent,
  isFinished,
}: {
  percent: number;
  isFinished: boolean;
}): ReactElement {
  const styles = useItemCellStyles();
  return (
    <View style={styles.progressTrack}>
      <View
        style={[isFinished ? styles.finishedFill : styles.progressFill, { width: `${percent}%` }]}
      />
    </View>
  );
});

export const EntryProgress = memo(function EntryProgress(
  values: EntryProgressValues,
): ReactElement {
  const styles = useItemCellStyles();
  const isFinished = values.readStatus === 'finished';
  return (
    <View style={styles.progress}>
      <ProgressTrack percent={values.percent} isFinished={isFinished} />
      <AppText variant="badge" color={isFinished ? 'success' : 'textSecondary'}>
        {describeProgress(values)}
      </AppText>
    </View>
  );
});

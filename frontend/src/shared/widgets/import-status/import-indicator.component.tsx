import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/app-text/app-text.component';
import { ToolbarButton } from '../../components/button/toolbar-button.component';
import { ProgressBar } from '../../components/progress-bar/progress-bar.component';
import { Touchable } from '../../components/touchable/touchable.component';
import { useAppDispatch, useAppSelector } from '../../context/store.hooks';
import { importSheetOpened } from '../../services/import/import.actions';
import { resultDismissed, selectHasUnseenResult } from '../../services/import/import.slice';
import { useAppTheme } from '../../theme/theme';
import { useImportStatus } from './import-status.hooks';
import { useImportIndicatorStyles } from './import-indicator.styles';

/** Shows an unfinished import, and then its result until the user has seen it. */
export function ImportIndicator(): ReactElement | null {
  const { t } = useTranslation('importing');
  const styles = useImportIndicatorStyles();
  const { colors, sizes } = useAppTheme();
  const dispatch = useAppDispatch();
  const status = useImportStatus();
  const hasUnseenResult = useAppSelector(selectHasUnseenResult);
  const isPending = status !== null && status.summary.counts.pending > 0;
  if (!status || !(isPending || hasUnseenResult)) return null;
  return (
    <View style={styles.card}>
      <Touchable
        testID="import-indicator"
        style={styles.content}
        onPress={() => dispatch(importSheetOpened())}
      >
        <View style={styles.row}>
          <View style={styles.text}>
            <AppText variant="label" color={status.phase === 'storageFull' ? 'danger' : 'text'}>
              {status.headline}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {status.remainingText ?? status.resultText}
            </AppText>
          </View>
          {isPending && <ChevronRight size={sizes.iconSmall} color={colors.textSecondary} />}
        </View>
        {isPending && <ProgressBar percent={status.percent} />}
      </Touchable>
      {!isPending && (
        <ToolbarButton
          icon={X}
          label={t('queue.dismiss')}
          color="textSecondary"
          onPress={() => dispatch(resultDismissed())}
        />
      )}
    </View>
  );
}

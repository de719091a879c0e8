import FolderLock from 'lucide-react-native/icons/folder-lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { Button } from '../../../shared/components/button/button.component';
import { StatusView } from '../../../shared/components/status-view/status-view.component';
import { useAppDispatch } from '../../../shared/context/store.hooks';
import {
  pickerRequested,
  selectionCancelled,
  selectionConfirmed,
} from '../../../shared/services/import/import.actions';
import type { SelectionStep } from '../../../shared/services/import/import.slice';
import { useAppTheme } from '../../../shared/theme/theme';
import { useImportStyles } from '../import.styles';
import { SelectionConfirmation } from './selection-confirmation.component';

export function SelectionStepView({ step }: { step: SelectionStep }): ReactElement {
  const { t } = useTranslation(['importing', 'common']);
  const styles = useImportStyles();
  const { colors } = useAppTheme();
  const dispatch = useAppDispatch();
  const cancelButton = (
    <Button
      variant="secondary"
      label={t('common:cancel')}
      onPress={() => dispatch(selectionCancelled())}
    />
  );

  if (step.name === 'failed') {
    return (
      <StatusView
        icon={step.reason === 'accessDenied' ? FolderLock : TriangleAlert}
        title={t(`selection.${step.reason}.title`)}
        message={t(`selection.${step.reason}.message`)}
      >
        <Button label={t('chooseFiles')} onPress={() => dispatch(pickerRequested('files'))} />
        {cancelButton}
      </StatusView>
    );
  }
  return (
    <View style={styles.stack}>
      {step.name === 'confirming' ? (
        <SelectionConfirmation
          summary={step.summary}
          onConfirm={(options) => dispatch(selectionConfirmed(options))}
        />
      ) : (
        <View style={styles.scanning}>
          <ActivityIndicator aria-hidden size="large" color={colors.accent} />
          <AppText variant="heading">{t('selection.scanning')}</AppText>
          <AppText variant="detail" color="textSecondary">
            {t('selection.found', { count: step.fileCount })}
          </AppText>
        </View>
      )}
      {cancelButton}
    </View>
  );
}

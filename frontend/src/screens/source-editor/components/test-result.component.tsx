import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { SourceFailureText } from '../../../shared/components/source-failure/source-failure.component';
import type { Source } from '../../../shared/domain/sources/source';
import { useAppTheme } from '../../../shared/theme/theme';
import { useSourceEditorStyles } from '../source-editor.styles';

export function TestResult({ type, failure }: Pick<Source, 'type' | 'failure'>): ReactElement {
  const { t } = useTranslation('sources');
  const styles = useSourceEditorStyles();
  const { colors, sizes } = useAppTheme();
  const Icon = failure ? CircleAlert : CircleCheck;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.result}>
      <Icon size={sizes.icon} color={failure ? colors.danger : colors.success} />
      <View style={styles.resultText}>
        {failure ? (
          <SourceFailureText type={type} failure={failure} variant="detail" />
        ) : (
          <AppText variant="detail">{t('editor.testPassed')}</AppText>
        )}
      </View>
    </View>
  );
}

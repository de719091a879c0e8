import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';
import { Button } from '../../shared/components/button/button.component';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';
import type { Source } from '../../shared/domain/sources/source';
import { DiscardGuard } from '../../shared/widgets/discard-guard/discard-guard.component';
import { RemoveServerButton } from './components/remove-server-button.component';
import { SourceFields } from './components/source-fields.component';
import { TestResult } from './components/test-result.component';
import { useSourceEditor } from './source-editor.hooks';
import { useSourceEditorStyles } from './source-editor.styles';

export function SourceEditorScreen({
  route,
}: StaticScreenProps<{ source?: Source }>): ReactElement {
  const { source = null } = route.params;
  const { t } = useTranslation(['sources', 'common']);
  const navigation = useNavigation();
  const styles = useSourceEditorStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const { form, result, pendingAction, submitForm, ...editor } = useSourceEditor(source);
  return (
    <ScreenLayout
      title={t(source ? 'editor.editTitle' : 'editor.addTitle')}
      onBack={navigation.goBack}
      isScrollable
      scrollViewProps={{
        ref: scrollViewRef,
        onContentSizeChange: () => result && scrollViewRef.current?.scrollToEnd(),
      }}
    >
      <SourceFields form={form} savedSource={source} onSubmit={() => submitForm('save')} />
      <View style={styles.actions}>
        {result && <TestResult type={form.getValues('type')} failure={result.failure} />}
        <Button
          variant="secondary"
          icon={PlugZap}
          label={t('editor.test')}
          isBusy={pendingAction === 'test'}
          disabled={pendingAction !== null}
          onPress={() => submitForm('test')}
        />
        <Button
          label={t(result?.failure ? 'editor.saveAnyway' : 'common:save')}
          isBusy={pendingAction === 'save'}
          disabled={pendingAction !== null}
          onPress={() => submitForm('save')}
        />
        {source && <RemoveServerButton name={source.name} onRemove={editor.removeServer} />}
      </View>
      <DiscardGuard hasUnsavedChanges={editor.hasUnsavedChanges} />
    </ScreenLayout>
  );
}

import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../shared/components/app-text/app-text.component';
import { Button } from '../../shared/components/button/button.component';
import { OptionChips } from '../../shared/components/chip/option-chips.component';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';
import { FormTextField } from '../../shared/components/text-field/form-text-field.component';
import { DiscardGuard } from '../../shared/widgets/discard-guard/discard-guard.component';
import { type EditedCollection, useCollectionEditor } from './collection-editor.hooks';
import { useCollectionEditorStyles } from './collection-editor.styles';
import { RuleList } from './components/rule-list.component';
import { RulePreview } from './components/rule-preview.component';

export function CollectionEditorScreen({
  route,
}: StaticScreenProps<{ collection?: EditedCollection }>): ReactElement {
  const { collection } = route.params;
  const { t } = useTranslation(['collections', 'common']);
  const styles = useCollectionEditorStyles();
  const navigation = useNavigation();
  const { control, hasUnsavedChanges, submitForm } = useCollectionEditor(collection);
  const { field, fieldState } = useController({ control, name: 'smart' });
  return (
    <ScreenLayout
      isScrollable
      title={t(collection ? 'edit' : 'create')}
      onBack={navigation.goBack}
      actions={<Button variant="text" label={t('common:save')} onPress={() => submitForm()} />}
    >
      <View style={styles.form}>
        <FormTextField control={control} name="name" label={t('editor.name')} enterKeyHint="done" />
        {!collection && (
          <OptionChips
            label={t('editor.type')}
            options={[true, false]}
            value={field.value}
            getOptionLabel={(isSmart) => t(isSmart ? 'editor.smart' : 'editor.manual')}
            onChange={field.onChange}
          />
        )}
        <AppText variant="detail" color="textSecondary">
          {t(field.value ? 'editor.smartHint' : 'editor.manualHint')}
        </AppText>
        {field.value && (
          <>
            <RuleList control={control} emptyErrorMessage={fieldState.error?.message} />
            <RulePreview control={control} />
          </>
        )}
      </View>
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </ScreenLayout>
  );
}

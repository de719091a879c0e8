import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { OptionChips } from '../../../shared/components/chip/option-chips.component';
import { FormTextField } from '../../../shared/components/text-field/form-text-field.component';
import { type Source, SOURCE_TYPES } from '../../../shared/domain/sources/source';
import { parseSourceAddress } from '../../../shared/domain/sources/source-address';
import { canReuseSecrets } from '../../../shared/services/sources/sources.service';
import type { SourceForm } from '../source-editor.hooks';
import { useSourceEditorStyles } from '../source-editor.styles';
import { MAX_NAME_LENGTH } from '../source-form';

const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

interface SourceFieldsProps {
  form: SourceForm;
  savedSource: Source | null;
  onSubmit: () => void;
}

export function SourceFields({ form, savedSource, onSubmit }: SourceFieldsProps): ReactElement {
  const { t } = useTranslation('sources');
  const styles = useSourceEditorStyles();
  const { control, setFocus } = form;
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const [addressText, username] = useWatch({ control, name: ['address', 'username'] });
  const address = parseSourceAddress(addressText);
  const hasSavedPassword =
    savedSource?.username && username && address && canReuseSecrets(savedSource, address);
  return (
    <View style={styles.form}>
      <View>
        <OptionChips
          label={t('editor.type')}
          options={SOURCE_TYPES}
          value={type}
          getOptionLabel={(option) => t(`types.${option}.name`)}
          onChange={setType}
        />
        <AppText variant="caption" color="textSecondary">
          {t(`types.${type}.description`)}
        </AppText>
      </View>
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="address"
        label={t('editor.address')}
        placeholder={t(`types.${type}.addressExample`)}
        hint={t(`types.${type}.addressHint`)}
        inputMode="url"
        onSubmitEditing={() => setFocus('username')}
      />
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="username"
        label={t('editor.username')}
        placeholder={t('editor.optional')}
        autoComplete="username"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="password"
        label={t('editor.password')}
        placeholder={t(hasSavedPassword ? 'editor.passwordSaved' : 'editor.optional')}
        hint={t('editor.passwordHint')}
        autoComplete="current-password"
        secureTextEntry
        onSubmitEditing={() => setFocus('name')}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.nameExample')}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={() => onSubmit()}
      />
    </View>
  );
}

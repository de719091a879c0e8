import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SwitchRow } from '../../components/list-row/switch-row.component';
import { PromptDialog } from '../../components/modal/prompt-dialog.component';
import { FormTextField } from '../../components/text-field/form-text-field.component';

export interface PasswordEntry {
  password: string;
  isRemembered: boolean;
}

export function PdfPasswordDialog({
  title,
  onSubmit,
  onCancel,
}: {
  title: string;
  /** Resolves to whether the password is correct. */
  onSubmit: (entry: PasswordEntry) => Promise<boolean>;
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation('pdf');
  const [isVisible, setIsVisible] = useState(true);
  const { control, handleSubmit, setError, formState } = useForm<PasswordEntry>({
    defaultValues: { password: '', isRemembered: false },
    resolver: zodResolver(
      z.object({ password: z.string().min(1, t('password.missing')), isRemembered: z.boolean() }),
    ),
  });
  const rememberField = useController({ control, name: 'isRemembered' }).field;
  const submitForm = handleSubmit(async (entry) => {
    if (await onSubmit(entry)) return;
    setError('password', { message: t('password.incorrect') }, { shouldFocus: true });
  });

  return (
    <PromptDialog
      isVisible={isVisible}
      title={t('password.title')}
      message={t('password.message', { title })}
      confirmLabel={t('password.unlock')}
      isBusy={formState.isSubmitting}
      onConfirm={() => void submitForm()}
      onCancel={() => setIsVisible(false)}
      onHidden={onCancel}
    >
      <FormTextField
        control={control}
        name="password"
        label={t('password.field')}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      <SwitchRow
        label={t('password.remember')}
        value={rememberField.value}
        onValueChange={rememberField.onChange}
      />
    </PromptDialog>
  );
}

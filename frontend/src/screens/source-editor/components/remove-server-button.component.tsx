import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button/button.component';
import { useConfirmation } from '../../../shared/components/modal/confirmation.hooks';
import { PromptDialog } from '../../../shared/components/modal/prompt-dialog.component';

interface RemoveServerButtonProps {
  name: string;
  onRemove: () => void;
}

export function RemoveServerButton({ name, onRemove }: RemoveServerButtonProps): ReactElement {
  const { t } = useTranslation('sources');
  const { requestConfirmation, dialogProps } = useConfirmation(onRemove);
  return (
    <>
      <Button variant="danger" label={t('editor.remove')} onPress={requestConfirmation} />
      <PromptDialog
        {...dialogProps}
        title={t('editor.removeTitle')}
        message={t('editor.removeMessage', { name })}
        confirmLabel={t('editor.removeConfirm')}
        isDestructive
      />
    </>
  );
}

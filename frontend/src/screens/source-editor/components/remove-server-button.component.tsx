import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button/button.component';
import { useActionAfterHide } from '../../../shared/components/modal/modal.hooks';
import { PromptDialog } from '../../../shared/components/modal/prompt-dialog.component';

interface RemoveServerButtonProps {
  name: string;
  onRemove: () => void;
}

export function RemoveServerButton({ name, onRemove }: RemoveServerButtonProps): ReactElement {
  const { t } = useTranslation('sources');
  const [isConfirming, setIsConfirming] = useState(false);
  const { closeThenRun, runPendingAction } = useActionAfterHide(() => setIsConfirming(false));
  return (
    <>
      <Button variant="danger" label={t('editor.remove')} onPress={() => setIsConfirming(true)} />
      <PromptDialog
        isVisible={isConfirming}
        title={t('editor.removeTitle')}
        message={t('editor.removeMessage', { name })}
        confirmLabel={t('editor.removeConfirm')}
        isDestructive
        onConfirm={() => closeThenRun(onRemove)}
        onCancel={() => setIsConfirming(false)}
        onHidden={runPendingAction}
      />
    </>
  );
}

import { useState } from 'react';
import { useActionAfterHide } from './modal.hooks';
import type { PromptDialogProps } from './prompt-dialog.component';

interface Confirmation {
  requestConfirmation: () => void;
  dialogProps: Pick<PromptDialogProps, 'isVisible' | 'onConfirm' | 'onCancel' | 'onHidden'>;
}

/** Calls `onConfirmed` once the user has confirmed a `PromptDialog` and it is hidden. */
export function useConfirmation(onConfirmed: () => void): Confirmation {
  const [isVisible, setIsVisible] = useState(false);
  const closeDialog = (): void => setIsVisible(false);
  const { closeThenRun, runPendingAction } = useActionAfterHide(closeDialog);
  return {
    requestConfirmation: () => setIsVisible(true),
    dialogProps: {
      isVisible,
      onConfirm: () => closeThenRun(onConfirmed),
      onCancel: closeDialog,
      onHidden: runPendingAction,
    },
  };
}

import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActionAfterHide } from '../../components/modal/modal.hooks';
import { PromptDialog } from '../../components/modal/prompt-dialog.component';

/** Asks before the user leaves a screen with unsaved input, by any back control. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const { closeThenRun, runPendingAction } = useActionAfterHide(() => setBlockedAction(null));
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  return (
    <PromptDialog
      isVisible={blockedAction !== null}
      title={t('discardTitle')}
      message={t('discardMessage')}
      confirmLabel={t('discard')}
      cancelLabel={t('keepEditing')}
      isDestructive
      onConfirm={() => closeThenRun(() => blockedAction && navigation.dispatch(blockedAction))}
      onHidden={runPendingAction}
      onCancel={() => setBlockedAction(null)}
    />
  );
}

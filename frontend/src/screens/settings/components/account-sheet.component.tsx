import CircleUser from 'lucide-react-native/icons/circle-user';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../shared/components/list-row/list-row.component';
import { BottomSheet } from '../../../shared/components/modal/bottom-sheet.component';
import { useActionAfterHide } from '../../../shared/components/modal/modal.hooks';
import { PromptDialog } from '../../../shared/components/modal/prompt-dialog.component';
import { useServices } from '../../../shared/context/services.context';
import { useAppDispatch } from '../../../shared/context/store.hooks';
import { deleteAccount, signOut } from '../../../shared/services/account/account.thunks';
import { noticeShown } from '../../../shared/services/notices/notices.slice';

interface AccountSheetProps {
  isVisible: boolean;
  email: string;
  onClose: () => void;
}

export function AccountSheet({ isVisible, email, onClose }: AccountSheetProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices().adapters;
  const { closeThenRun, runPendingAction } = useActionAfterHide(onClose);
  const [deletionState, setDeletionState] = useState<'idle' | 'confirming' | 'deleting'>('idle');

  function handleSignOut(): void {
    onClose();
    dispatch(signOut()).catch((error: unknown) => crashReporter.reportError(error));
  }

  async function confirmDeletion(): Promise<void> {
    setDeletionState('deleting');
    const message = await dispatch(deleteAccount()).then(
      () => t('accountDeleted'),
      () => t('errors.deletionFailed'),
    );
    setDeletionState('idle');
    dispatch(noticeShown({ message }));
  }

  return (
    <>
      <BottomSheet
        isVisible={isVisible}
        title={t('accountTitle')}
        onClose={onClose}
        onHidden={runPendingAction}
      >
        <ListRow icon={CircleUser} label={email} />
        <ListRow
          icon={LogOut}
          label={t('signOut')}
          description={t('signOutDescription')}
          trailing={null}
          onPress={handleSignOut}
        />
        <ListRow
          icon={UserX}
          label={t('deleteAccount')}
          description={t('deleteAccountDescription')}
          isDestructive
          trailing={null}
          onPress={() => closeThenRun(() => setDeletionState('confirming'))}
        />
      </BottomSheet>
      <PromptDialog
        isVisible={deletionState !== 'idle'}
        title={t('deleteAccountTitle')}
        message={t('deleteAccountMessage')}
        confirmLabel={t('common:delete')}
        isDestructive
        isBusy={deletionState === 'deleting'}
        onConfirm={() => void confirmDeletion()}
        onCancel={() => setDeletionState('idle')}
      />
    </>
  );
}

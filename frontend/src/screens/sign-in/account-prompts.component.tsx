import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptDialog } from '../../shared/components/modal/prompt-dialog.component';
import { useAppDispatch, useAppSelector } from '../../shared/context/store.hooks';
import {
  selectAccount,
  selectRejectedEmail,
  signInPrompted,
} from '../../shared/services/account/account.slice';
import { syncPreferences } from '../../shared/services/sync/sync.preferences';
import {
  accountSwitchConfirmed,
  selectSyncActivity,
  selectSyncLink,
} from '../../shared/services/sync/sync.slice';

/** Opens sign-in after a 401, and asks before a library is uploaded to a different account. */
export function AccountPrompts(): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const rejectedEmail = useAppSelector(selectRejectedEmail);
  const email = useAppSelector((state) => selectAccount(state)?.email ?? '');
  const previousEmail = useAppSelector((state) => selectSyncLink(state)?.email ?? '');
  const isConfirming = useAppSelector(
    (state) => selectSyncActivity(state).phase === 'awaitingConfirmation',
  );

  useEffect(() => {
    if (rejectedEmail === null) return;
    dispatch(signInPrompted());
    navigation.navigate('SignIn', { expiredEmail: rejectedEmail });
  }, [dispatch, navigation, rejectedEmail]);

  return (
    <PromptDialog
      isVisible={isConfirming}
      title={t('switchAccount.title')}
      message={t('switchAccount.message', { email, previousEmail })}
      confirmLabel={t('switchAccount.confirm')}
      cancelLabel={t('switchAccount.cancel')}
      onConfirm={() => dispatch(accountSwitchConfirmed())}
      onCancel={() => dispatch(syncPreferences.createChangeAction({ isEnabled: false }))}
    />
  );
}

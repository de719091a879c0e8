import { selectNetworkState } from '../../store/network.slice';
import type { RootState } from '../../store/root-reducer';
import { selectAccount, selectIsSubscribed } from '../account/account.slice';
import { syncPreferences } from './sync.preferences';
import { selectSyncActivity } from './sync.slice';

export function selectIsSyncEnabled(state: RootState): boolean {
  return selectIsSubscribed(state) && syncPreferences.selectValues(state).isEnabled;
}

/** Returns the account to sync with, or null whenever no sync request may be sent. */
export function selectSyncUserId(state: RootState): string | null {
  if (!selectIsSyncEnabled(state) || !selectNetworkState(state).isOnline) return null;
  return selectAccount(state)?.userId ?? null;
}

export function selectCanPull(state: RootState): boolean {
  return (
    selectSyncUserId(state) !== null && selectSyncActivity(state).phase !== 'awaitingConfirmation'
  );
}

export function selectCanUploadFiles(state: RootState): boolean {
  return (
    !selectNetworkState(state).isMetered || syncPreferences.selectValues(state).allowsMeteredUploads
  );
}

import type { VerifyCodeRequest } from '@endleaf/contracts/api/auth';
import type { SyncRecord } from '@endleaf/contracts/sync/sync-record';
import type { AppDispatch } from '@endleaf/frontend/src/shared/context/store.hooks';
import { storeSyncRecords } from '@endleaf/frontend/src/shared/database/repositories/sync-record.repository';
import { signIn } from '@endleaf/frontend/src/shared/services/account/account.thunks';
import {
  selectIsPullPending,
  selectSyncActivity,
  syncRequested,
} from '@endleaf/frontend/src/shared/services/sync/sync.slice';
import type { AppRuntime } from '@endleaf/frontend/src/shared/store/start-runtime';
import { billingControls } from '../adapters/billing/billing.controls';
import { fetchMailbox, setBackendControls, setUsedBytes } from '../backend/backend-controls';

interface BackendAutomation {
  billingControls: typeof billingControls;
  fetchMailbox: typeof fetchMailbox;
  setBackendControls: typeof setBackendControls;
  setUsedBytes: typeof setUsedBytes;
  /** Points the app at another server until the page reloads. */
  setBackendUrl(backendUrl: string): void;
  signIn(request: VerifyCodeRequest): Promise<void>;
  /** Stores one batch of generated records. */
  storeRecords(records: SyncRecord[]): Promise<void>;
  /** Requests an exchange of records, and resolves when it has succeeded. */
  syncRecords(): Promise<void>;
}

export function createBackendAutomation({ services, store }: AppRuntime): BackendAutomation {
  const dispatch = store.dispatch as AppDispatch;
  return {
    billingControls,
    fetchMailbox,
    setBackendControls,
    setUsedBytes,
    setBackendUrl: (backendUrl) => void (services.configuration.backendUrl = backendUrl),
    signIn: (request) => dispatch(signIn(request)),
    storeRecords: (records) =>
      services.database.write((context) => storeSyncRecords(context, records)),
    syncRecords() {
      dispatch(syncRequested());
      return new Promise((resolve) => {
        const unsubscribe = store.subscribe(() => {
          const state = store.getState();
          if (selectIsPullPending(state) || selectSyncActivity(state).phase !== 'idle') return;
          unsubscribe();
          resolve();
        });
      });
    },
  };
}

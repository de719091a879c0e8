import type { Store } from '@reduxjs/toolkit';
import type { Item } from '../../domain/item';
import { selectNetworkState } from '../../store/network.slice';
import type { RootState } from '../../store/root-reducer';
import { selectAccount, sessionRejected, subscriptionLapsed } from '../account/account.slice';
import { BackendError, type BackendErrorCode } from '../account/backend-error';
import { downloadItemFile } from './files/downloads';
import type { TransferContext } from './sync-context';
import { selectCanPull } from './sync.selectors';
import { selectIsPullPending, syncRequested } from './sync.slice';

/** A slow server delays opening a book by at most this long. */
const PULL_TIMEOUT_MS = 2500;

export type DownloadBlocker =
  'signedOut' | 'unsubscribed' | 'offline' | 'notUploaded' | 'deviceFull' | 'failed';

const BLOCKERS_BY_ERROR_CODE: Partial<Record<BackendErrorCode, DownloadBlocker>> = {
  unauthorized: 'signedOut',
  subscriptionRequired: 'unsubscribed',
  notFound: 'notUploaded',
};

function pullLatestRecords(store: Store<RootState>): Promise<void> {
  if (!selectCanPull(store.getState())) return Promise.resolve();
  store.dispatch(syncRequested());
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, PULL_TIMEOUT_MS);
    const unsubscribe = store.subscribe(
      () => selectIsPullPending(store.getState()) || stopWaiting(),
    );
    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

export function selectDownloadBlocker(state: RootState): DownloadBlocker | null {
  const account = selectAccount(state);
  if (!selectNetworkState(state).isOnline) return 'offline';
  if (!account) return 'signedOut';
  return account.tier === 'free' ? 'unsubscribed' : null;
}

interface PrepareOptions {
  store: Store<RootState>;
  item: Pick<Item, 'id' | 'fileHash' | 'fileUri' | 'sizeBytes'>;
  /** First called with 0, when a download begins. */
  onProgress: (transferredBytes: number) => void;
}

async function ensureItemFile(
  context: TransferContext,
  { store, item, onProgress }: PrepareOptions,
): Promise<DownloadBlocker | null> {
  const { fileStorage, crashReporter } = context.services.adapters;
  try {
    if ((await fileStorage.getFileSize({ path: item.fileUri })) !== null) return null;
    const blocker = selectDownloadBlocker(store.getState());
    if (blocker) return blocker;
    if ((await fileStorage.getFreeBytes()) < item.sizeBytes) return 'deviceFull';
    onProgress(0);
    await downloadItemFile(context, { item, onProgress });
    return null;
  } catch (error) {
    if (!(error instanceof BackendError)) {
      crashReporter.reportError(error);
      return 'failed';
    }
    if (error.code === 'unauthorized') store.dispatch(sessionRejected());
    if (error.code === 'subscriptionRequired') store.dispatch(subscriptionLapsed());
    return BLOCKERS_BY_ERROR_CODE[error.code] ?? 'failed';
  }
}

/** Brings an item's file and newest position to this device. Returns null when it can be opened. */
export async function prepareItem(
  context: TransferContext,
  options: PrepareOptions,
): Promise<DownloadBlocker | null> {
  const [blocker] = await Promise.all([
    ensureItemFile(context, options),
    pullLatestRecords(options.store),
  ]);
  return blocker;
}

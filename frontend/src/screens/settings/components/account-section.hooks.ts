import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../shared/context/services.context';
import { useAppSelector } from '../../../shared/context/store.hooks';
import { selectAccount, selectIsSubscribed } from '../../../shared/services/account/account.slice';
import { selectIsSyncEnabled } from '../../../shared/services/sync/sync.selectors';
import { selectSyncActivity, selectSyncLink } from '../../../shared/services/sync/sync.slice';
import { selectNetworkState } from '../../../shared/store/network.slice';

function useLastSyncText(): string | null {
  const { t } = useTranslation('account');
  const { clock } = useServices().adapters;
  const link = useAppSelector(selectSyncLink);
  const userId = useAppSelector((state) => selectAccount(state)?.userId);
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, millisecondsInMinute);
    return () => clearInterval(timer);
  }, []);

  if (!link || link.lastSyncAt === null || link.userId !== userId) return null;
  const now = clock.getTime();
  if (now - link.lastSyncAt < millisecondsInMinute) return t('status.lastSyncedNow');
  return t('status.lastSynced', {
    distance: formatDistanceStrict(link.lastSyncAt, now, { addSuffix: true }),
  });
}

function useActivityText(): string | null {
  const { t } = useTranslation('account');
  const isEnabled = useAppSelector(selectIsSyncEnabled);
  const { isOnline } = useAppSelector(selectNetworkState);
  const { phase, remainingUploadCount, uploadBlocker, rejectedRecordCount } =
    useAppSelector(selectSyncActivity);
  if (!isEnabled) return t('status.off');
  if (!isOnline) return t('status.offline');
  if (phase === 'failed') return t('status.failed');
  if (remainingUploadCount > 0) return t('status.uploading', { count: remainingUploadCount });
  if (uploadBlocker) return t(`status.${uploadBlocker}`);
  return rejectedRecordCount > 0 ? t('status.recordRejected') : null;
}

/** Returns the text under the sync toggle: what sync is doing, and when it last finished. */
export function useSyncDescription(): string {
  const { t } = useTranslation('account');
  const isSubscribed = useAppSelector(selectIsSubscribed);
  const lines = [useActivityText(), useLastSyncText()].filter(Boolean);
  return isSubscribed ? lines.join('\n') || t('status.syncing') : t('status.unsubscribed');
}

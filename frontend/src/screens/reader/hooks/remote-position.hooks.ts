import type { ReaderLocation } from '@endleaf/contracts/engine/reader';
import type { ReadingPosition } from '@endleaf/contracts/reading';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useLatestValue } from '../../../shared/context/latest-value.hooks';
import { useServices } from '../../../shared/context/services.context';
import { useAppStore } from '../../../shared/context/store.hooks';
import { getReadingPosition } from '../../../shared/database/queries/progress.queries';
import {
  noticeDismissed,
  noticeShown,
  selectCurrentNotice,
} from '../../../shared/services/notices/notices.slice';
import {
  remotePositionAccepted,
  selectAcceptedPosition,
} from '../../../shared/services/sync/sync.slice';

/** The same page starts slightly earlier in another device's layout. */
const SAME_PAGE_TOLERANCE_PERCENT = 0.5;

interface RemotePositionOptions {
  itemId: string;
  /** The position that was stored when the reader opened. It is never offered. */
  storedPosition: ReadingPosition | null;
  location: ReaderLocation | null;
  onAccept: (locator: string) => void;
}

function isSamePage(position: ReadingPosition, location: ReaderLocation | null): boolean {
  if (!location) return false;
  const difference = location.percent - position.percent;
  return (
    position.locator === location.locator ||
    (difference >= 0 && difference < SAME_PAGE_TOLERANCE_PERCENT)
  );
}

/**
 * Offers a position that arrives from another device while an item is open. The offer holds the
 * position, because a deferred local save can replace the stored one before the user accepts.
 */
export function useRemotePositionOffer({ itemId, ...options }: RemotePositionOptions): void {
  const { t } = useTranslation('account', { keyPrefix: 'remotePosition' });
  const { adapters, database, deviceId } = useServices();
  const store = useAppStore();
  const latestOptions = useLatestValue(options);

  useEffect(() => {
    let knownUpdatedAt = latestOptions.current.storedPosition?.updatedAt;
    let offer: { position: ReadingPosition; noticeId: string } | null = null;
    let isMounted = true;

    async function offerStoredPosition(): Promise<void> {
      const position = await getReadingPosition(database.db, { itemId });
      if (!isMounted || !position?.locator || position.deviceId === deviceId) return;
      if (position.updatedAt === knownUpdatedAt) return;
      knownUpdatedAt = position.updatedAt;
      if (isSamePage(position, latestOptions.current.location)) return;
      const { payload } = store.dispatch(
        noticeShown({
          message: t('message', { percent: Math.round(position.percent) }),
          button: { label: t('accept'), action: remotePositionAccepted(position) },
        }),
      );
      offer = { position, noticeId: payload.id };
    }

    const unsubscribeFunctions = [
      database.subscribe((topics) => {
        // Only a local change is queued for sync.
        if (topics.includes('progress') && !topics.includes('sync'))
          offerStoredPosition().catch((error: unknown) =>
            adapters.crashReporter.reportError(error),
          );
      }),
      store.subscribe(() => {
        if (offer?.position !== selectAcceptedPosition(store.getState())) return;
        const { locator } = offer.position;
        offer = null;
        latestOptions.current.onAccept(locator);
      }),
    ];
    return () => {
      isMounted = false;
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      if (offer && offer.noticeId === selectCurrentNotice(store.getState())?.id)
        store.dispatch(noticeDismissed());
    };
  }, [adapters, database, deviceId, itemId, latestOptions, store, t]);
}

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services.context';
import { useAppDispatch, useAppSelector } from '../../context/store.hooks';
import { getReadingPosition } from '../../database/queries/progress.queries';
import { noticeDismissed, noticeShown } from '../../services/notices/notices.slice';
import {
  remotePositionAccepted,
  selectAcceptedPositionCount,
} from '../../services/sync/sync.slice';

/**
 * Offers a position that arrives from another device while an item is open. Returns a key that
 * changes when the user accepts, so that the keyed reader reopens at the stored position.
 */
export function useRemotePositionKey(itemId: string): number {
  const { t } = useTranslation('account', { keyPrefix: 'remotePosition' });
  const { adapters, database, deviceId } = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    let knownUpdatedAt: number | undefined;
    let isOffered = false;
    async function checkPosition({ canOffer }: { canOffer: boolean }): Promise<void> {
      const position = await getReadingPosition(database.db, { itemId }).catch((error: unknown) =>
        adapters.crashReporter.reportError(error),
      );
      if (
        !position?.locator ||
        position.deviceId === deviceId ||
        position.updatedAt === knownUpdatedAt
      )
        return;
      knownUpdatedAt = position.updatedAt;
      if (!canOffer) return;
      isOffered = true;
      const button = { label: t('accept'), action: remotePositionAccepted() };
      dispatch(
        noticeShown({ message: t('message', { percent: Math.floor(position.percent) }), button }),
      );
    }

    void checkPosition({ canOffer: false });
    return database.subscribe((topics) => {
      if (!topics.includes('progress')) return;
      // Only a local change is queued for sync. It replaces the position that was offered.
      if (!topics.includes('sync')) {
        void checkPosition({ canOffer: true });
      } else if (isOffered) {
        isOffered = false;
        dispatch(noticeDismissed());
      }
    });
  }, [adapters, database, deviceId, dispatch, itemId, t]);

  return useAppSelector(selectAcceptedPositionCount);
}

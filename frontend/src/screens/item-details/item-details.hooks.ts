import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActionAfterHide } from '../../shared/components/modal/modal.hooks';
import type { PromptDialogProps } from '../../shared/components/modal/prompt-dialog.component';
import { useDatabaseWrite } from '../../shared/context/database-write.hooks';
import { useServices } from '../../shared/context/services.context';
import { useAppDispatch, useAppSelector } from '../../shared/context/store.hooks';
import { deleteItem, setMetadataLock } from '../../shared/database/repositories/item.repository';
import type { LookupState } from '../../shared/database/schema/organizer.schema';
import type { Item } from '../../shared/domain/item';
import { useGetLookupStateQuery } from '../../shared/services/lookup/lookup.api';
import { refreshItemMetadata } from '../../shared/services/metadata/refresh-metadata';
import { replaceCover } from '../../shared/services/metadata/replace-cover';
import { noticeShown } from '../../shared/services/notices/notices.slice';
import { selectIsOrganizingEnabled } from '../../shared/services/organizer/organizer.selectors';
import { selectNetworkState } from '../../shared/store/network.slice';

interface ItemDeletion {
  /** The item being deleted. It stays on screen until the screen has closed. */
  item: Item | undefined;
  requestDeletion: (item: Item) => void;
  dialogProps: Pick<PromptDialogProps, 'isVisible' | 'onConfirm' | 'onCancel' | 'onHidden'>;
}

export function useItemDeletion(): ItemDeletion {
  const { t } = useTranslation('itemDetails');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const writeDatabase = useDatabaseWrite();
  const [item, setItem] = useState<Item>();
  const [isVisible, setIsVisible] = useState(false);
  const { closeThenRun, runPendingAction } = useActionAfterHide(() => setIsVisible(false));

  async function confirmDeletion(): Promise<void> {
    const isDeleted =
      item && (await writeDatabase((context) => deleteItem(context, { itemId: item.id })));
    closeThenRun(() => {
      if (!isDeleted) return setItem(undefined);
      navigation.goBack();
      dispatch(noticeShown({ message: t('deleted') }));
    });
  }

  return {
    item,
    requestDeletion(requestedItem) {
      setItem(requestedItem);
      setIsVisible(true);
    },
    dialogProps: {
      isVisible,
      onConfirm: confirmDeletion,
      onCancel() {
        setItem(undefined);
        setIsVisible(false);
      },
      onHidden: runPendingAction,
    },
  };
}

type MetadataTask = 'refresh' | 'cover';

interface MetadataControls {
  runningTask: MetadataTask | null;
  refreshState: LookupState | 'idle' | 'locked' | 'offline';
  refreshMetadata: () => void;
  chooseCover: () => void;
  setLock: (isLocked: boolean) => void;
}

export function useMetadataControls({ id: itemId, metadataLocked }: Item): MetadataControls {
  const { t } = useTranslation('itemDetails');
  const services = useServices();
  const dispatch = useAppDispatch();
  const writeDatabase = useDatabaseWrite();
  const { isOnline } = useAppSelector(selectNetworkState);
  const canLookUp =
    useAppSelector(selectIsOrganizingEnabled) && services.configuration.backendUrl !== null;
  const { currentData: lookupState } = useGetLookupStateQuery({ itemId }, { skip: !canLookUp });
  const [runningTask, setRunningTask] = useState<MetadataTask | null>(null);

  /** Shows the message that `outcome` resolves to. */
  async function trackTask(task: MetadataTask, outcome: Promise<string | null>): Promise<void> {
    setRunningTask(task);
    const message = await outcome;
    setRunningTask(null);
    if (message) dispatch(noticeShown({ message }));
  }

  const unlockedState = lookupState === 'queued' && !isOnline ? 'offline' : (lookupState ?? 'idle');
  return {
    runningTask,
    refreshState: metadataLocked ? 'locked' : unlockedState,
    refreshMetadata: () =>
      trackTask(
        'refresh',
        dispatch(refreshItemMetadata({ itemId })).then(
          () => t('refreshed'),
          () => t('refreshFailed'),
        ),
      ),
    chooseCover: () =>
      trackTask(
        'cover',
        replaceCover(services, { itemId }).then(
          (isReplaced) => (isReplaced ? t('coverReplaced') : null),
          () => t('coverFailed'),
        ),
      ),
    setLock: (isLocked) =>
      writeDatabase((context) => setMetadataLock(context, { itemId, isLocked })),
  };
}

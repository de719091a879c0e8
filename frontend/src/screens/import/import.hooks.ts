import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useActionAfterHide } from '../../shared/components/modal/modal.hooks';
import { useAppDispatch, useAppSelector } from '../../shared/context/store.hooks';
import { selectionCancelled } from '../../shared/services/import/import.actions';
import { useGetImportSummaryQuery } from '../../shared/services/import/import.api';
import {
  importSheetClosed,
  incomingItemChanged,
  selectIncomingItemId,
  type SelectionStep,
  selectIsSheetOpen,
  selectSelectionStep,
} from '../../shared/services/import/import.slice';

export interface ImportSheetControls {
  isVisible: boolean;
  hasJobs: boolean;
  selectionStep: SelectionStep | null;
  closeSheet: () => void;
  handleHidden: () => void;
  showLibrary: () => void;
  showSources: () => void;
  showItem: (itemId: string) => void;
}

export function useImportSheet(): ImportSheetControls {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const incomingItemId = useAppSelector(selectIncomingItemId);
  const { hasJobs } = useGetImportSummaryQuery(undefined, {
    selectFromResult: ({ data }) => ({ hasJobs: Object.values(data?.counts ?? {}).some(Boolean) }),
  });

  function closeSheet(): void {
    dispatch(importSheetClosed());
    dispatch(selectionCancelled());
  }
  const { closeThenRun, runPendingAction } = useActionAfterHide(closeSheet);

  const openIncomingItem = useEffectEvent((itemId: string) => {
    dispatch(incomingItemChanged(null));
    closeThenRun(() => navigation.navigate('Reader', { itemId }));
  });
  useEffect(() => {
    if (incomingItemId !== null) openIncomingItem(incomingItemId);
  }, [incomingItemId]);

  return {
    isVisible: useAppSelector(selectIsSheetOpen),
    selectionStep: useAppSelector(selectSelectionStep),
    hasJobs,
    closeSheet,
    handleHidden: runPendingAction,
    showLibrary: () =>
      closeThenRun(() => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true })),
    showSources: () => closeThenRun(() => navigation.navigate('Sources', undefined, { pop: true })),
    showItem: (itemId) => closeThenRun(() => navigation.navigate('ItemDetails', { itemId })),
  };
}

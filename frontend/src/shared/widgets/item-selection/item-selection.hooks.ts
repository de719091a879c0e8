import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHardwareBack } from '../../context/hardware-back.hooks';
import { useServices } from '../../context/services.context';
import { useAppDispatch } from '../../context/store.hooks';
import { listItemIds } from '../../database/queries/library.queries';
import type { LibraryQuery } from '../../domain/library/library-query';
import { noticeDismissed, noticeShown } from '../../services/notices/notices.slice';

const NO_IDS: ReadonlySet<string> = new Set();

export interface ItemSelection {
  isSelecting: boolean;
  /** In the order in which the user selected them. */
  selectedIds: ReadonlySet<string>;
  /** Enters selection mode with nothing selected. */
  startSelection: () => void;
  endSelection: () => void;
  toggleItem: (item: { id: string }) => void;
  selectAll: (query: LibraryQuery) => void;
}

export function useItemSelection(): ItemSelection {
  const { t } = useTranslation();
  const { database, adapters } = useServices();
  const dispatch = useAppDispatch();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const actions = useMemo<Omit<ItemSelection, 'isSelecting' | 'selectedIds'>>(
    () => ({
      startSelection() {
        // A notice would cover the bulk actions.
        dispatch(noticeDismissed());
        setSelectedIds(NO_IDS);
      },
      endSelection: () => setSelectedIds(null),
      toggleItem: ({ id }) =>
        setSelectedIds((previousIds) => {
          const ids = new Set(previousIds);
          return ids.delete(id) ? ids : ids.add(id);
        }),
      selectAll(query) {
        listItemIds(database.db, { ...query, now: adapters.clock.getTime() }).then(
          (itemIds) => setSelectedIds((previousIds) => previousIds && new Set(itemIds)),
          () => dispatch(noticeShown({ message: t('loadFailedTitle') })),
        );
      },
    }),
    [adapters, database, dispatch, t],
  );
  useHardwareBack(selectedIds && actions.endSelection);
  return useMemo(
    () => ({ ...actions, isSelecting: selectedIds !== null, selectedIds: selectedIds ?? NO_IDS }),
    [actions, selectedIds],
  );
}

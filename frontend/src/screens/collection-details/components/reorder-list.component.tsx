import { type ReactElement, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { ListRow } from '../../../shared/components/list-row/list-row.component';
import { BottomSheet } from '../../../shared/components/modal/bottom-sheet.component';
import { PagedList } from '../../../shared/components/paged-list/paged-list.component';
import { useDatabaseWrite } from '../../../shared/context/database-write.hooks';
import { moveCollectionItem } from '../../../shared/database/repositories/collection.repository';
import type { ItemListModel } from '../../../shared/widgets/item-list/item-list.hooks';
import { ListToolbar } from '../../../shared/widgets/item-list/list-toolbar.component';
import { type DragState, ReorderRow } from './reorder-row.component';

export function ReorderList({
  collectionId,
  list,
}: {
  collectionId: string;
  list: ItemListModel;
}): ReactElement | null {
  const { t } = useTranslation('collections');
  const writeDatabase = useDatabaseWrite();
  const { page, rowHeight } = list;
  const drag = useSharedValue<DragState | null>(null);
  const [menu, setMenu] = useState({ isOpen: false, itemId: '', title: '', index: 0 });
  const closeMenu = (): void => setMenu({ ...menu, isOpen: false });
  // Dropped rows keep their offsets until the page has the new order.
  useLayoutEffect(() => drag.set(null), [drag, page]);
  if (!page) return null;

  async function moveItem(itemId: string, targetIndex: number): Promise<void> {
    if (
      !(await writeDatabase((context) =>
        moveCollectionItem(context, { collectionId, itemId, targetIndex }),
      ))
    )
      drag.set(null);
  }

  const lastIndex = page.totalCount - 1;
  const moves = [
    ['top', 0],
    ['up', Math.max(0, menu.index - 1)],
    ['down', Math.min(lastIndex, menu.index + 1)],
    ['bottom', lastIndex],
  ] as const;
  return (
    <>
      <PagedList
        page={page}
        columnCount={1}
        rowHeight={rowHeight}
        onVisibleIndexChange={list.onVisibleIndexChange}
        header={<ListToolbar text={t('reorder.hint')} />}
        renderEntry={(entry, index) => (
          <ReorderRow
            entry={entry}
            index={index}
            lastIndex={lastIndex}
            rowHeight={rowHeight}
            drag={drag}
            onDrop={(targetIndex) => moveItem(entry.id, targetIndex)}
            onPress={() => setMenu({ isOpen: true, itemId: entry.id, title: entry.title, index })}
          />
        )}
      />
      <BottomSheet isVisible={menu.isOpen} title={menu.title} onClose={closeMenu}>
        {moves.map(([name, targetIndex]) => (
          <ListRow
            key={name}
            label={t(`reorder.${name}`)}
            trailing={null}
            disabled={targetIndex === menu.index}
            onPress={() => {
              closeMenu();
              void moveItem(menu.itemId, targetIndex);
            }}
          />
        ))}
      </BottomSheet>
    </>
  );
}

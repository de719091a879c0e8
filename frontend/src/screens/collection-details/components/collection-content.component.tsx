import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button/button.component';
import { ToolbarButton } from '../../../shared/components/button/toolbar-button.component';
import { ScreenLayout } from '../../../shared/components/screen-layout/screen-layout.component';
import { StatusView } from '../../../shared/components/status-view/status-view.component';
import { useDatabaseWrite } from '../../../shared/context/database-write.hooks';
import { useHardwareBack } from '../../../shared/context/hardware-back.hooks';
import { usePreferences } from '../../../shared/context/preferences.hooks';
import type { CollectionDetails } from '../../../shared/database/queries/collection.queries';
import { removeCollectionItems } from '../../../shared/database/repositories/collection.repository';
import { createCollectionQuery } from '../../../shared/domain/library/collection';
import { libraryPreferences } from '../../../shared/services/library/library.preferences';
import { ItemList } from '../../../shared/widgets/item-list/item-list.component';
import { useItemList } from '../../../shared/widgets/item-list/item-list.hooks';
import { ListToolbar } from '../../../shared/widgets/item-list/list-toolbar.component';
import { BulkActionToolbar } from '../../../shared/widgets/item-selection/bulk-action-toolbar.component';
import { useItemSelection } from '../../../shared/widgets/item-selection/item-selection.hooks';
import { SelectionButtons } from '../../../shared/widgets/item-selection/selection-buttons.component';
import { CollectionHeader } from './collection-header.component';
import { FacetActions } from './facet-actions.component';
import { ItemPickerSheet } from './item-picker.sheet';
import { ReorderList } from './reorder-list.component';
import { UserCollectionActions } from './user-collection-actions.component';

export function CollectionContent({ collection }: { collection: CollectionDetails }): ReactElement {
  const { t } = useTranslation(['collections', 'library', 'common']);
  const navigation = useNavigation();
  const writeDatabase = useDatabaseWrite();
  const { source, key, itemCount } = collection;
  const query = createCollectionQuery(collection);
  const isManual = query.sort === 'manual';
  const selection = useItemSelection();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isReordering, setIsReordering] = useState(false);
  const endReordering = useCallback(() => setIsReordering(false), []);
  useHardwareBack(isReordering ? endReordering : null);
  const { layout } = usePreferences(libraryPreferences).values;
  const list = useItemList({
    query,
    layout: source === 'series' || isReordering ? 'list' : layout,
  });

  if (isReordering) {
    return (
      <ScreenLayout
        title={t('reorder.start')}
        onBack={endReordering}
        actions={<Button variant="text" label={t('common:done')} onPress={endReordering} />}
      >
        <ReorderList collectionId={key} list={list} />
      </ScreenLayout>
    );
  }

  async function removeSelectedItems(): Promise<void> {
    const itemIds = [...selection.selectedIds];
    if (
      await writeDatabase((context) =>
        removeCollectionItems(context, { collectionId: key, itemIds }),
      )
    )
      selection.endSelection();
  }

  if (selection.isSelecting) {
    const count = selection.selectedIds.size;
    return (
      <ScreenLayout
        isFullWidth
        title={t('library:selection.title', { count })}
        onBack={selection.endSelection}
        actions={list.page && <SelectionButtons selection={selection} page={list.page} />}
      >
        <ItemList list={list} selection={selection} />
        {isManual && (
          <Button
            variant="text"
            label={t('removeItems')}
            disabled={count === 0}
            onPress={removeSelectedItems}
          />
        )}
        <BulkActionToolbar selection={selection} />
      </ScreenLayout>
    );
  }

  const header = (
    <>
      <CollectionHeader collection={collection} />
      {itemCount > 0 && (
        <ListToolbar text={t('library:itemCount', { count: itemCount })}>
          {isManual && (
            <ToolbarButton
              icon={Plus}
              label={t('addItems')}
              color="textSecondary"
              onPress={() => setIsPickerOpen(true)}
            />
          )}
          {isManual && itemCount > 1 && (
            <ToolbarButton
              icon={ArrowUpDown}
              label={t('reorder.start')}
              color="textSecondary"
              onPress={() => setIsReordering(true)}
            />
          )}
          <ToolbarButton
            icon={CircleCheck}
            label={t('library:selection.start')}
            color="textSecondary"
            onPress={selection.startSelection}
          />
        </ListToolbar>
      )}
    </>
  );
  const emptyState = (
    <StatusView
      icon={Layers}
      title={t('emptyTitle')}
      message={t(isManual ? 'emptyManual' : 'emptySmart')}
    >
      {isManual && <Button label={t('addItems')} onPress={() => setIsPickerOpen(true)} />}
    </StatusView>
  );
  const userSource = isManual ? 'manual' : 'smart';
  return (
    <ScreenLayout
      isFullWidth
      title={t(`sources.${source === 'user' ? userSource : source}`)}
      onBack={navigation.goBack}
      actions={
        source === 'user' ? (
          <UserCollectionActions collection={collection} />
        ) : (
          <FacetActions collection={{ ...collection, source }} />
        )
      }
    >
      <ItemList list={list} selection={selection} header={header} emptyState={emptyState} />
      {isManual && (
        <ItemPickerSheet
          isVisible={isPickerOpen}
          collectionId={key}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}

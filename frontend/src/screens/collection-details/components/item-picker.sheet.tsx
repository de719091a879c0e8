import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/button/button.component';
import { BottomSheet } from '../../../shared/components/modal/bottom-sheet.component';
import { usePagedListStyles } from '../../../shared/components/paged-list/paged-list.styles';
import { StatusView } from '../../../shared/components/status-view/status-view.component';
import { SearchField } from '../../../shared/components/text-field/search-field.component';
import { useDatabaseWrite } from '../../../shared/context/database-write.hooks';
import { addCollectionItems } from '../../../shared/database/repositories/collection.repository';
import type { LibraryQuery } from '../../../shared/domain/library/library-query';
import { SIZES } from '../../../shared/theme/tokens';
import { ItemList } from '../../../shared/widgets/item-list/item-list.component';
import { useItemList } from '../../../shared/widgets/item-list/item-list.hooks';
import {
  type ItemSelection,
  useItemSelection,
} from '../../../shared/widgets/item-selection/item-selection.hooks';

function CandidateList({
  collectionId,
  selection,
}: {
  collectionId: string;
  selection: ItemSelection;
}): ReactElement {
  const { t } = useTranslation(['library', 'collections']);
  const styles = usePagedListStyles();
  const [searchText, setSearchText] = useState('');
  const query: LibraryQuery = {
    filter: { searchText: searchText.trim(), excludedCollectionId: collectionId },
    sort: 'title',
  };
  const list = useItemList({ query, layout: 'list', maxWidth: SIZES.maxContentWidth });
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <ItemList
        list={list}
        selection={{ ...selection, isSelecting: true }}
        emptyState={
          <StatusView
            icon={SearchX}
            title={t('noMatchesTitle')}
            message={t('collections:noCandidates')}
          />
        }
      />
    </>
  );
}

/** Lets the user choose, from the items that a manual collection lacks, those to add. */
export function ItemPickerSheet({
  isVisible,
  collectionId,
  onClose,
}: {
  isVisible: boolean;
  collectionId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('collections');
  const writeDatabase = useDatabaseWrite();
  const selection = useItemSelection();
  const itemIds = [...selection.selectedIds];

  async function addItems(): Promise<void> {
    if (await writeDatabase((context) => addCollectionItems(context, { collectionId, itemIds })))
      onClose();
  }

  return (
    <BottomSheet
      isTall
      isVisible={isVisible}
      title={t('addItems')}
      onClose={onClose}
      onHidden={selection.endSelection}
      footer={
        <Button
          label={t('addCount', { count: itemIds.length })}
          disabled={itemIds.length === 0}
          onPress={addItems}
        />
      }
    >
      <CandidateList collectionId={collectionId} selection={selection} />
    </BottomSheet>
  );
}

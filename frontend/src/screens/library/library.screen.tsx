import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import LibraryBig from 'lucide-react-native/icons/library-big';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../shared/components/app-text/app-text.component';
import { Button } from '../../shared/components/button/button.component';
import { ToolbarButton } from '../../shared/components/button/toolbar-button.component';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';
import { StatusView } from '../../shared/components/status-view/status-view.component';
import { SearchField } from '../../shared/components/text-field/search-field.component';
import { Touchable } from '../../shared/components/touchable/touchable.component';
import { useAppDispatch } from '../../shared/context/store.hooks';
import { importSheetOpened } from '../../shared/services/import/import.actions';
import { useListLibraryItemsQuery } from '../../shared/services/library/library.api';
import { ItemCover } from '../../shared/widgets/item-cover/item-cover.component';
import { ImportIndicator } from './components/import-indicator.component';

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [searchText, setSearchText] = useState('');
  const { data: items } = useListLibraryItemsQuery({ searchText });
  return (
    <ScreenLayout
      title={t('title')}
      actions={
        <>
          <ToolbarButton
            icon={NotebookPen}
            label={t('notes')}
            onPress={() => navigation.navigate('Notes')}
          />
          <ToolbarButton
            icon={Plus}
            label={t('import')}
            onPress={() => dispatch(importSheetOpened())}
          />
        </>
      }
    >
      <ImportIndicator />
      <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      <AppText>{t('itemCount', { count: items?.length ?? 0 })}</AppText>
      {items?.length === 0 ? (
        <StatusView icon={LibraryBig} title={t('emptyTitle')} message={t('emptyMessage')}>
          <Button label={t('importFiles')} onPress={() => dispatch(importSheetOpened())} />
        </StatusView>
      ) : (
        <FlashList
          data={items}
          numColumns={3}
          renderItem={({ item }) => (
            <Touchable
              testID="item-cell"
              onPress={() => navigation.navigate('Reader', { itemId: item.id })}
              onLongPress={() => navigation.navigate('ItemDetails', { itemId: item.id })}
            >
              <ItemCover item={item} width={110} />
              <AppText testID="cell-title" variant="label" numberOfLines={2}>
                {item.title}
              </AppText>
              <AppText variant="caption">{item.authors.join(', ')}</AppText>
              <AppText variant="caption">{`${Math.round(item.percent)}%`}</AppText>
            </Touchable>
          )}
        />
      )}
    </ScreenLayout>
  );
}

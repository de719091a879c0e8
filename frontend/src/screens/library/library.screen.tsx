import { useNavigation } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../shared/components/button/button.component';
import { ToolbarButton } from '../../shared/components/button/toolbar-button.component';
import { useListMetrics } from '../../shared/components/paged-list/list-metrics.hooks';
import { usePagedListStyles } from '../../shared/components/paged-list/paged-list.styles';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';
import { StatusView } from '../../shared/components/status-view/status-view.component';
import { SearchField } from '../../shared/components/text-field/search-field.component';
import { useAppDispatch } from '../../shared/context/store.hooks';
import { importSheetOpened } from '../../shared/services/import/import.actions';
import { ImportIndicator } from '../../shared/widgets/import-status/import-indicator.component';
import { BulkActionToolbar } from '../../shared/widgets/item-selection/bulk-action-toolbar.component';
import { SelectionButtons } from '../../shared/widgets/item-selection/selection-buttons.component';
import { LibraryList } from './components/library-list.component';
import { useLibrary } from './library.hooks';
import { useLibraryStyles } from './library.styles';

/** From this width the controls share two rows, which leaves room for covers in landscape. */
const MIN_WIDE_CONTENT_WIDTH = 600;

const MemoizedImportIndicator = memo(ImportIndicator);

const HeaderButtons = memo(function HeaderButtons(): ReactElement {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return (
    <>
      <ToolbarButton
        icon={NotebookPen}
        label={t('notes')}
        onPress={() => navigation.navigate('Notes')}
      />
      <ToolbarButton
        icon={Plus}
        label={t('import')}
        color="accent"
        onPress={() => dispatch(importSheetOpened())}
      />
    </>
  );
});

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation('library');
  const styles = useLibraryStyles();
  const listStyles = usePagedListStyles();
  const dispatch = useAppDispatch();
  const { filters, isLibraryEmpty, ...listProps } = useLibrary();
  const { list, selection, changeFilters } = listProps;
  const { isSelecting } = selection;
  const { contentWidth, fontScale } = useListMetrics();
  const isWide = contentWidth >= MIN_WIDE_CONTENT_WIDTH * fontScale;
  const searchField = list.page && !isLibraryEmpty && (
    <View style={isWide ? styles.headerSearch : listStyles.search}>
      <SearchField
        label={t('search')}
        value={filters.searchText}
        onChangeText={(searchText) => changeFilters({ searchText })}
      />
    </View>
  );
  return (
    <ScreenLayout
      isFullWidth
      title={isSelecting ? t('selection.title', { count: selection.selectedIds.size }) : t('title')}
      actions={
        <>
          {isWide && searchField}
          {isSelecting && list.page ? (
            <SelectionButtons selection={selection} page={list.page} />
          ) : (
            <HeaderButtons />
          )}
        </>
      }
    >
      <MemoizedImportIndicator />
      {isLibraryEmpty && !list.isError ? (
        <StatusView icon={LibraryBig} title={t('emptyTitle')} message={t('emptyMessage')}>
          <Button label={t('importFiles')} onPress={() => dispatch(importSheetOpened())} />
        </StatusView>
      ) : (
        <>
          {!isWide && searchField}
          <LibraryList
            isWide={isWide}
            kind={filters.kind}
            readStatus={filters.readStatus}
            {...listProps}
          />
        </>
      )}
      {isSelecting && <BulkActionToolbar selection={selection} />}
    </ScreenLayout>
  );
}

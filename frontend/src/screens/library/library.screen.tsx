import { useNavigation } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../shared/components/button/button.component';
import { ToolbarButton } from '../../shared/components/button/toolbar-button.component';
import { usePagedListStyles } from '../../shared/components/paged-list/paged-list.styles';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';
import { StatusView } from '../../shared/components/status-view/status-view.component';
import { SearchField } from '../../shared/components/text-field/search-field.component';
import { useAppDispatch, useAppSelector } from '../../shared/context/store.hooks';
import { importSheetOpened, rescanRequested } from '../../shared/services/import/import.actions';
import { selectIsRescanning } from '../../shared/services/import/import.slice';
import { ItemList } from '../../shared/widgets/item-list/item-list.component';
import { BulkActionToolbar } from '../../shared/widgets/item-selection/bulk-action-toolbar.component';
import { SelectionButtons } from '../../shared/widgets/item-selection/selection-buttons.component';
import { ContinueReading } from './components/continue-reading.component';
import { ImportIndicator } from './components/import-indicator.component';
import { KindChips } from './components/kind-chips.component';
import { LibraryToolbar } from './components/library-toolbar.component';
import { NoteMatches } from './components/note-matches.component';
import { NO_FILTERS, useLibrary } from './library.hooks';

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation('library');
  const styles = usePagedListStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { filters, changeFilters, list, selection, startedEntries, isLibraryEmpty } = useLibrary();
  const isRescanning = useAppSelector(selectIsRescanning);
  const { isSelecting } = selection;
  const { filter } = list.query;

  const header = (
    <>
      <KindChips kind={filters.kind} onChange={changeFilters} />
      {!isSelecting && filter.searchText ? <NoteMatches filter={filter} /> : null}
      {!isSelecting && startedEntries && <ContinueReading entries={startedEntries} />}
      <LibraryToolbar
        itemCount={list.page?.itemCount ?? 0}
        readStatus={filters.readStatus}
        onChange={changeFilters}
        onSelect={isSelecting ? undefined : selection.startSelection}
      />
    </>
  );
  const emptyState = (
    <StatusView
      icon={SearchX}
      title={t('noMatchesTitle')}
      message={t(filter.searchText ? 'noSearchMatches' : 'noFilterMatches')}
    >
      <Button
        variant="secondary"
        label={t('showEverything')}
        onPress={() => changeFilters(NO_FILTERS)}
      />
    </StatusView>
  );
  const actions = isSelecting ? (
    <SelectionButtons selection={selection} list={list} />
  ) : (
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

  return (
    <ScreenLayout
      title={isSelecting ? t('selection.title', { count: selection.selectedIds.size }) : t('title')}
      actions={actions}
    >
      <ImportIndicator />
      {isLibraryEmpty ? (
        <StatusView icon={LibraryBig} title={t('emptyTitle')} message={t('emptyMessage')}>
          <Button label={t('importFiles')} onPress={() => dispatch(importSheetOpened())} />
        </StatusView>
      ) : (
        <>
          {list.page && (
            <View style={styles.search}>
              <SearchField
                label={t('search')}
                value={filters.searchText}
                onChangeText={(searchText) => changeFilters({ searchText })}
              />
            </View>
          )}
          <ItemList
            list={list}
            selection={selection}
            header={header}
            emptyState={emptyState}
            isRefreshing={isRescanning}
            onRefresh={() => dispatch(rescanRequested())}
          />
        </>
      )}
      {isSelecting && <BulkActionToolbar selection={selection} />}
    </ScreenLayout>
  );
}

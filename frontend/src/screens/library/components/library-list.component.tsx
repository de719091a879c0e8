import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/button/button.component';
import { StatusView } from '../../../shared/components/status-view/status-view.component';
import { useAppDispatch, useAppSelector } from '../../../shared/context/store.hooks';
import { rescanRequested } from '../../../shared/services/import/import.actions';
import { selectIsRescanning } from '../../../shared/services/import/import.slice';
import { ItemList } from '../../../shared/widgets/item-list/item-list.component';
import { ListToolbar } from '../../../shared/widgets/item-list/list-toolbar.component';
import { type LibraryFilters, type LibraryModel, NO_FILTERS } from '../library.hooks';
import { useLibraryStyles } from '../library.styles';
import { ContinueReading } from './continue-reading.component';
import { KindChips } from './kind-chips.component';
import { NoteMatches } from './note-matches.component';
import { ViewButtons } from './view-buttons.component';
import { ViewOptionsSheet } from './view-options.sheet';

type LibraryListProps = Omit<LibraryModel, 'filters' | 'isLibraryEmpty'> &
  Omit<LibraryFilters, 'searchText'> & { isWide: boolean };

/** No property depends on the typed text, so a keystroke renders the list once, with its results. */
export const LibraryList = memo(function LibraryList({
  isWide,
  kind,
  readStatus,
  changeFilters,
  list,
  selection,
  startedEntries,
}: LibraryListProps): ReactElement {
  const { t } = useTranslation('library');
  const styles = useLibraryStyles();
  const dispatch = useAppDispatch();
  const isRescanning = useAppSelector(selectIsRescanning);
  const [areOptionsVisible, setAreOptionsVisible] = useState(false);
  const showOptions = useCallback(() => setAreOptionsVisible(true), []);
  const hideOptions = useCallback(() => setAreOptionsVisible(false), []);
  const { isSelecting } = selection;
  const { page } = list;
  const statusSuffix = readStatus === 'all' ? '' : ` · ${t(`readStatuses.${readStatus}`)}`;
  const toolbar = page && (
    <ListToolbar text={`${t('itemCount', { count: page.itemCount })}${statusSuffix}`}>
      <ViewButtons
        isFiltered={readStatus !== 'all'}
        onShowOptions={showOptions}
        onSelect={isSelecting ? undefined : selection.startSelection}
      />
    </ListToolbar>
  );
  const header = page && (
    <>
      <View style={styles.controlRow}>
        <KindChips kind={kind} onChange={changeFilters} />
        {isWide && toolbar}
      </View>
      {!isSelecting && page.noteMatches.length > 0 && <NoteMatches notes={page.noteMatches} />}
      {!isSelecting && startedEntries && <ContinueReading entries={startedEntries} />}
      {isWide ? <View style={styles.gridSpacer} /> : toolbar}
    </>
  );
  const emptyState = (
    <StatusView
      icon={SearchX}
      title={t('noMatchesTitle')}
      message={t(page?.query.filter.searchText ? 'noSearchMatches' : 'noFilterMatches')}
    >
      <Button
        variant="secondary"
        label={t('showEverything')}
        onPress={() => changeFilters(NO_FILTERS)}
      />
    </StatusView>
  );
  return (
    <>
      <ItemList
        list={list}
        selection={selection}
        header={header}
        emptyState={emptyState}
        isRefreshing={isRescanning}
        onRefresh={() => dispatch(rescanRequested())}
      />
      {/* A rotation remounts the toolbar, so the sheet is not part of it. */}
      <ViewOptionsSheet
        isVisible={areOptionsVisible}
        readStatus={readStatus}
        onChange={changeFilters}
        onClose={hideOptions}
      />
    </>
  );
});

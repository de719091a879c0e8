import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/button/button.component';
import { ToolbarButton } from '../../../shared/components/button/toolbar-button.component';
import { ScreenLayout } from '../../../shared/components/screen-layout/screen-layout.component';
import { SearchField } from '../../../shared/components/text-field/search-field.component';
import type { Source } from '../../../shared/domain/sources/source';
import {
  createDirectoryEntry,
  isDownloadable,
  type SourceEntry,
} from '../../../shared/domain/sources/source-entry';
import { ImportIndicator } from '../../../shared/widgets/import-status/import-indicator.component';
import { useEntrySelection } from '../entry-selection.hooks';
import { useSourceBrowserStyles } from '../source-browser.styles';
import type { SourceBrowserParameters } from '../source-browser.types';
import { useSourceDownloads } from '../source-downloads.hooks';
import { useSourceListing } from '../source-listing.hooks';
import { BreadcrumbBar } from './breadcrumb-bar.component';
import { EntryDetailsSheet } from './entry-details.sheet';
import { EntryList } from './entry-list.component';
import { ListingStatus } from './listing-status.component';
import { ListingToolbar } from './listing-toolbar.component';

interface SourceBrowserProps {
  source: Source;
  parameters: SourceBrowserParameters;
}

export function SourceBrowser({ source, parameters }: SourceBrowserProps): ReactElement {
  const { t } = useTranslation(['sources', 'common']);
  const styles = useSourceBrowserStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const listing = useSourceListing(source, parameters);
  const selection = useEntrySelection();
  const { downloadFile, downloadEntries } = useSourceDownloads(source);
  const [detailedEntry, setDetailedEntry] = useState<SourceEntry | null>(null);
  const { entries = [], searchUrl } = listing;
  const { selectedEntries } = selection;
  const pathTitles = [source.name, ...parameters.breadcrumbs.map(({ title }) => title)];
  const title = pathTitles.at(-1) ?? '';

  function openEntry(entry: SourceEntry): void {
    if (entry.directoryUrl === undefined) return setDetailedEntry(entry);
    const breadcrumbs = [
      ...parameters.breadcrumbs,
      { title: entry.title, url: entry.directoryUrl },
    ];
    // A second tap during the transition must not push a second screen.
    if (navigation.isFocused())
      navigation.dispatch(
        StackActions.push('SourceBrowser', { ...parameters, breadcrumbs, searchUrl }),
      );
  }

  const downloadAll = (): void =>
    downloadEntries(
      listing.url
        ? [createDirectoryEntry(listing.query || title, listing.url)]
        : entries.filter(isDownloadable),
    );

  return (
    <ScreenLayout
      title={selectedEntries ? t('browser.selectedCount', { count: selectedEntries.size }) : title}
      onBack={selectedEntries ? selection.endSelection : navigation.goBack}
      actions={
        selectedEntries ? (
          <Button variant="text" label={t('common:cancel')} onPress={selection.endSelection} />
        ) : (
          entries.length > 0 && (
            <ToolbarButton
              icon={ListChecks}
              label={t('browser.select')}
              onPress={() => selection.selectEntries([])}
            />
          )
        )
      }
    >
      {pathTitles.length > 1 && (
        <BreadcrumbBar
          titles={pathTitles}
          onNavigateUp={(levelCount) => navigation.dispatch(StackActions.pop(levelCount))}
        />
      )}
      {(entries.length > 0 || listing.searchText !== '' || listing.query !== '') && (
        <View style={styles.inset}>
          <SearchField
            label={t(searchUrl ? 'browser.search' : 'browser.filter')}
            value={listing.searchText}
            onChangeText={listing.setSearchText}
          />
        </View>
      )}
      {entries.length > 0 || (listing.entries && listing.hasNextPage) ? (
        <EntryList
          key={listing.query}
          source={source}
          entries={entries}
          listing={listing}
          selection={selection}
          onOpenEntry={openEntry}
          onDownloadFile={downloadFile}
          header={
            <ListingToolbar
              entries={entries}
              hasNextPage={listing.hasNextPage}
              selection={selection}
              onDownloadAll={downloadAll}
            />
          }
        />
      ) : (
        <ListingStatus source={source} listing={listing} />
      )}
      {isFocused && !selectedEntries && <ImportIndicator />}
      {selectedEntries && (
        <View style={styles.selectionBar}>
          <Button
            icon={Download}
            label={t('browser.downloadSelected')}
            disabled={selectedEntries.size === 0}
            onPress={() => {
              downloadEntries([...selectedEntries.values()]);
              selection.endSelection();
            }}
          />
        </View>
      )}
      {detailedEntry && (
        <EntryDetailsSheet
          source={source}
          entry={detailedEntry}
          onDownloadFile={downloadFile}
          onHidden={() => setDetailedEntry(null)}
        />
      )}
    </ScreenLayout>
  );
}

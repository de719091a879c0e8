import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, View } from 'react-native';
import type { Source } from '../../../shared/domain/sources/source';
import type { SourceEntry } from '../../../shared/domain/sources/source-entry';
import { useAppTheme } from '../../../shared/theme/theme';
import { useSourceBrowserStyles } from '../source-browser.styles';
import { createStateRequest, type DownloadStateRequest } from '../source-downloads.hooks';
import type { SourceListing } from '../source-listing.hooks';
import { EntryRow, type EntryRowProps } from './entry-row.component';
import { ListingFailure } from './listing-status.component';

/** This many neighbouring rows share one query for their download states. */
const STATE_CHUNK_SIZE = 30;

interface EntryListProps extends Pick<
  EntryRowProps,
  'selection' | 'onOpenEntry' | 'onDownloadFile'
> {
  source: Source;
  entries: SourceEntry[];
  listing: SourceListing;
  header: ReactElement;
}

export function EntryList({
  source,
  entries,
  listing,
  header,
  ...rowProps
}: EntryListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useSourceBrowserStyles();
  const { colors } = useAppTheme();
  const getStateRequest = useMemo(() => {
    const requests: Record<number, DownloadStateRequest> = {};
    return (index: number) => {
      const start = index - (index % STATE_CHUNK_SIZE);
      return (requests[start] ??= createStateRequest(
        source,
        entries.slice(start, start + STATE_CHUNK_SIZE),
      ));
    };
  }, [entries, source]);

  // An empty list never reaches its end, but a filter may match entries of a later page.
  useEffect(() => {
    if (entries.length === 0) listing.loadNextPage();
  });

  const failureView = listing.failure && (
    <View style={styles.listStatus}>
      <ListingFailure source={source} listing={listing} />
    </View>
  );
  return (
    <FlashList
      data={entries}
      keyExtractor={({ id }) => id}
      getItemType={({ directoryUrl }) => (directoryUrl ? 'directory' : 'publication')}
      renderItem={({ item, index }) => (
        <EntryRow
          sourceId={source.id}
          entry={item}
          stateRequest={getStateRequest(index)}
          {...rowProps}
        />
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={listing.loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          refreshing={listing.isRefreshing}
          tintColor={colors.accent}
          onRefresh={listing.refreshListing}
        />
      }
      ListHeaderComponent={
        <>
          {!listing.isNextPageFailure && failureView}
          {header}
        </>
      }
      ListFooterComponent={
        listing.isNextPageFailure ? (
          failureView
        ) : (
          <View style={styles.listStatus}>
            {listing.hasNextPage && !listing.failure && (
              <ActivityIndicator aria-label={t('loading')} color={colors.accent} />
            )}
          </View>
        )
      }
    />
  );
}

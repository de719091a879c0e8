import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import SearchX from 'lucide-react-native/icons/search-x';
import ServerOff from 'lucide-react-native/icons/server-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/button/button.component';
import { SourceFailureText } from '../../../shared/components/source-failure/source-failure.component';
import {
  LoadingView,
  StatusView,
} from '../../../shared/components/status-view/status-view.component';
import type { Source } from '../../../shared/domain/sources/source';
import { useSourceBrowserStyles } from '../source-browser.styles';
import type { SourceListing } from '../source-listing.hooks';

interface ListingStatusProps {
  source: Source;
  listing: SourceListing;
}

export function ListingFailure({ source, listing }: ListingStatusProps): ReactElement | null {
  const { t } = useTranslation(['sources', 'common']);
  const styles = useSourceBrowserStyles();
  const navigation = useNavigation();
  if (!listing.failure) return null;
  return (
    <View role="alert" style={styles.failure}>
      <SourceFailureText
        type={source.type}
        failure={listing.failure}
        color="textSecondary"
        style={styles.centeredText}
      />
      <Button style={styles.retryButton} label={t('common:retry')} onPress={listing.retryRequest} />
      {listing.failure !== 'offline' && (
        <Button
          variant="text"
          label={t('editor.editTitle')}
          onPress={() => navigation.navigate('SourceEditor', { source })}
        />
      )}
    </View>
  );
}

/** The state of a listing that has no entries to show. */
export function ListingStatus({ source, listing }: ListingStatusProps): ReactElement {
  const { t } = useTranslation('sources');
  if (listing.failure) {
    const isOffline = listing.failure === 'offline';
    return (
      <StatusView
        icon={isOffline ? WifiOff : ServerOff}
        title={t(isOffline ? 'browser.offlineTitle' : 'browser.failedTitle')}
      >
        <ListingFailure source={source} listing={listing} />
      </StatusView>
    );
  }
  if (!listing.entries || listing.isRefreshing) return <LoadingView />;
  return listing.query ? (
    <StatusView
      icon={SearchX}
      title={t('browser.noResultsTitle')}
      message={t('browser.noResultsMessage')}
    />
  ) : (
    <StatusView
      icon={FolderOpen}
      title={t('browser.emptyTitle')}
      message={t('browser.emptyMessage')}
    >
      <Button variant="secondary" label={t('browser.refresh')} onPress={listing.refreshListing} />
    </StatusView>
  );
}

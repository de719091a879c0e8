import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { ToolbarButton } from '../../shared/components/button/toolbar-button.component';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';
import { useAppDispatch, useAppSelector } from '../../shared/context/store.hooks';
import { rescanRequested } from '../../shared/services/import/import.actions';
import { useListWatchedDirectoriesQuery } from '../../shared/services/import/import.api';
import { selectIsRescanning } from '../../shared/services/import/import.slice';
import { useAppTheme } from '../../shared/theme/theme';
import { ServerList } from './components/server-list.component';
import { WatchedDirectoryList } from './components/watched-directory-list.component';

export function SourcesScreen(): ReactElement {
  const { t } = useTranslation('importing');
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const dispatch = useAppDispatch();
  const isRescanning = useAppSelector(selectIsRescanning);
  const { data: directories = [] } = useListWatchedDirectoriesQuery();
  const requestRescan = (): void => void dispatch(rescanRequested());
  return (
    <ScreenLayout
      title={t('sources')}
      onBack={() => navigation.goBack()}
      actions={
        directories.length > 0 && (
          <ToolbarButton
            icon={RefreshCw}
            label={t('watched.rescan')}
            disabled={isRescanning}
            onPress={requestRescan}
          />
        )
      }
      isScrollable
      scrollViewProps={{
        refreshControl: (
          <RefreshControl
            refreshing={isRescanning}
            tintColor={colors.accent}
            onRefresh={requestRescan}
          />
        ),
      }}
    >
      <ServerList />
      <WatchedDirectoryList />
    </ScreenLayout>
  );
}
